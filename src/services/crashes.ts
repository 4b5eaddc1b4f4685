export interface Crashes {
    /** The versions of the app and the system, without which a stack trace cannot be read. */
    versions(): string;
    /** Hears each error and rejection that nothing caught. If the app is to end, it briefly waits for the listener. */
    onUncaught(listener: (error: unknown) => Promise<void>): void;
}
