export type PickedDocument = { name: string; base64: string } | 'cancelled' | 'tooLarge';

/** Files that the user chooses in the system's own dialogs. */
export interface Documents {
    /** A file of more than `byteLimit` is not read. */
    pick(byteLimit: number): Promise<PickedDocument>;
    /** False if the user cancelled. */
    save(name: string, mimeType: string, text: string): Promise<boolean>;
}
