import type { Unsubscribe } from './subscription';

export interface Battery {
    /** Null where the system does not say. */
    percent: number | null;
    isPluggedIn: boolean;
}

export interface Power {
    battery(): Promise<Battery>;
    onChange(listener: (battery: Battery) => void): Unsubscribe;
}
