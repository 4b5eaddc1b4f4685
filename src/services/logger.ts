export interface Logger {
    /** `what` is a fixed phrase: never a URL or anything else of the user's. */
    error(what: string, cause?: unknown): void;
}
