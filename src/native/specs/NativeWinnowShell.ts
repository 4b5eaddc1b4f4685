import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** The native side of services/shell.ts and services/time.ts. */
export interface Spec extends TurboModule {
    /** Says that there is something for `takeHandovers`. It is silent until that has been called once. */
    readonly onHandover: CodegenTypes.EventEmitter<void>;
    takeHandovers(): Promise<CodegenTypes.UnsafeObject[]>;
    openDefaultBrowserSettings(): Promise<void>;
    openInApp(url: string, packageName: string | null): Promise<boolean>;
    tick(): void;
    setKeyboardLearning(allowed: boolean): void;
    sinceBoot(): number;
    /** Resolves from another thread, and so behind whatever is waiting for the JavaScript thread. */
    roundTrip(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WinnowShell');
