export interface StoredFile {
    id: string;
    /** Several files can have one name. */
    name: string;
    /** Changes with the content. */
    checksum: string;
}

export interface Download {
    text: string;
    /** Names a state of the file that is no later than `text`. */
    version: string;
}

/** The folder that devices sync through. Each call can reject with a `SyncFailure`. */
export interface SyncStore {
    /** The files, oldest first, and how far the store's clock is ahead of the device's, to within `margin`. */
    list(): Promise<{ files: StoredFile[]; skew: number; margin: number }>;
    get(id: string): Promise<Download>;
    create(name: string, text: string): Promise<void>;
    /** Gives the new checksum. It is `overtaken` unless the file is still at `version`, and so is `remove`. */
    put(id: string, version: string, text: string): Promise<string>;
    remove(id: string, version: string): Promise<void>;
}
