import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** The native side of services/crypto.ts. */
export interface Spec extends TurboModule {
    randomHex(byteCount: number): string;
    sha256OfText(text: string): Promise<string>;
    sha256OfFile(path: string): Promise<string>;
    pbkdf2(secret: string, salt: string, rounds: number): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WinnowCrypto');
