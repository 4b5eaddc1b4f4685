import * as v from 'valibot';

const TRIES = 5;
const WAIT_MS = 30_000;

export const MissesSchema = v.object({ count: v.number(), lastAt: v.number() });

/** The wrong PINs since the last right one. Its time, like all here, counts from when the phone started. */
export type Misses = v.InferOutput<typeof MissesSchema>;

export const NO_MISSES: Misses = { count: 0, lastAt: 0 };

/** How many more wrong PINs bring a wait. Zero when the last one did. */
export function triesLeft({ count }: Misses): number {
    return count === 0 ? TRIES : (TRIES - (count % TRIES)) % TRIES;
}

export function waitLeft(misses: Misses, now: number): number {
    // A clock that went back means that the phone was restarted, and only the time since then has surely passed.
    const passed = now < misses.lastAt ? now : now - misses.lastAt;
    return triesLeft(misses) === 0 ? Math.max(0, WAIT_MS - passed) : 0;
}
