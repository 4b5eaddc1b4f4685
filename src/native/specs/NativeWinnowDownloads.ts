import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** The native side of services/files.ts, and the part of services/background.ts that no library has. */
export interface Spec extends TurboModule {
    partPath(partId: string): Promise<string>;
    partSizes(): Promise<CodegenTypes.UnsafeObject>;
    flushPart(partId: string): Promise<void>;
    removePart(partId: string): Promise<void>;
    freeSpace(): Promise<number>;
    namesIn(folderUri: string): Promise<string[]>;
    publish(partId: string, folderUri: string, fileName: string): Promise<CodegenTypes.UnsafeObject>;
    openFile(folderUri: string, fileUri: string, fileName: string): Promise<string>;
    removeFile(folderUri: string, fileUri: string): Promise<void>;
    keepAwake(isWanted: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WinnowDownloads');
