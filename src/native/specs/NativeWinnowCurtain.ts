import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** The native side of services/curtain.ts. */
export interface Spec extends TurboModule {
    setHiddenFromSwitcher(hidden: boolean): void;
    setSealed(viewId: string, isSealed: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WinnowCurtain');
