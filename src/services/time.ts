import type { Unsubscribe } from './subscription';

export interface Clock {
    /** Milliseconds since 1970. The user can change this clock. */
    now(): number;
    /** Milliseconds since the phone started, sleep included. The user cannot change this one. */
    sinceBoot(): number;
}

export interface Scheduler {
    /** Lets waiting page requests and touches through. Also works in the background. */
    yield(): Promise<void>;
    /** Runs `task` once. Timers stand still while the app is in the background. */
    after(milliseconds: number, task: () => void): Unsubscribe;
}
