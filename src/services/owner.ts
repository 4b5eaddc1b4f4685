export type Sensor = 'fingerprint' | 'face';

export interface OwnerQuestion {
    title: string;
    cancelLabel: string;
}

/** The phone's own ways to tell that its owner holds it. No call rejects. */
export interface Owner {
    /** Null where there is none, or nobody is enrolled. */
    sensor(): Promise<Sensor | null>;
    hasScreenLock(): Promise<boolean>;
    /** False if the user cancels, or the system gives up. */
    confirm(by: 'sensor' | 'screenLock', question: OwnerQuestion): Promise<boolean>;
}
