export interface OngoingWork {
    /** What the system's settings call this kind of notification. */
    channel: string;
    title: string;
    text: string;
    /** From 0 to 100. Work that is only `waiting` lets the phone sleep. */
    progress: number | 'unknown' | 'waiting';
}

/** Keeps the app and its timers running out of view: on Android behind a notification, on iOS for half a minute. */
export interface Background {
    /** Begins the hold, or updates its notification. */
    hold(work: OngoingWork): Promise<void>;
    release(): Promise<void>;
}
