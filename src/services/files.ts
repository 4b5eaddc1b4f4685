export interface SavedFile {
    uri: string;
    name: string;
}

export interface Space {
    free: number;
    /** Whether `publish` needs room for a second copy of the file, as it does on Android. */
    publishCopies: boolean;
}

/**
 * A download grows in a private part file, named by its id, and is published to a folder only once it is whole.
 * The empty folder URI is the phone's own Downloads.
 */
export interface Files {
    partPath(id: string): Promise<string>;
    /** The length of each part file, by id. */
    partSizes(): Promise<Record<string, number | undefined>>;
    /** Leaves an empty part file, whether or not there was one. */
    resetPart(id: string): Promise<void>;
    appendToPart(id: string, base64: string): Promise<void>;
    /** Settles once all that was written would outlast a loss of power. */
    flushPart(id: string): Promise<void>;
    /** Also removes whatever a `publish` that was cut short left behind. */
    removePart(id: string): Promise<void>;
    space(): Promise<Space>;
    /** Null if the user cancelled. Access to the folder lasts across restarts. */
    pickFolder(): Promise<SavedFile | null>;
    /** Rejects if the folder is gone, or no longer ours to use. */
    namesIn(folderUri: string): Promise<string[]>;
    /** Settles once a copy is safely in the folder. It replaces no file: the system may choose another name. */
    publish(id: string, folderUri: string, name: string): Promise<SavedFile>;
    open(folderUri: string, file: SavedFile): Promise<'opened' | 'missing' | 'noApp'>;
    /** A file that is already gone is no error. */
    remove(folderUri: string, file: SavedFile): Promise<void>;
}
