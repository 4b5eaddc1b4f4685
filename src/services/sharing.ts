/** Passing text to other apps, and taking it from them. */
export interface Sharing {
    copy(text: string): Promise<void>;
    /** The phone tells the user of each read, so call it only on a tap. */
    paste(): Promise<string>;
    /** Opens the system's share sheet. */
    share(text: string): Promise<void>;
}
