import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** The native side of services/http.ts. */
export interface Spec extends TurboModule {
    send(exchangeId: string, request: CodegenTypes.UnsafeObject): Promise<CodegenTypes.UnsafeObject>;
    readText(exchangeId: string): Promise<string | null>;
    readBase64(exchangeId: string): Promise<string | null>;
    writeTo(exchangeId: string, path: string, offset: number, limit: number): Promise<number>;
    close(exchangeId: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WinnowHttp');
