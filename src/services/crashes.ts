export interface Crashes {
    /** Hears each error and rejection that nothing caught. If the app is to end, it briefly waits for the listener. */
    onUncaught(listener: (error: unknown) => Promise<void>): void;
}
