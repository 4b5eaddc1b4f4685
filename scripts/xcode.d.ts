declare module 'xcode' {
    interface Project {
        parseSync(): Project;
        findPBXGroupKey(criteria: { name: string }): string;
        addHeaderFile(path: string, options: object, group: string): void;
        addSourceFile(path: string, options: object, group: string): void;
        writeSync(options: { omitEmptyValues: boolean }): string;
    }

    export function project(path: string): Project;
}
