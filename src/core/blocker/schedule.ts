import type { FilterList } from '../filters/list';

export interface Circumstances {
    now: number;
    isUnmetered: boolean;
    /** The app has just started or joined a network, so what failed a moment ago may well work. */
    isFreshStart: boolean;
}

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const UPDATE_EVERY = 4 * 24 * HOUR;
const RETRY_UPDATE_AFTER = 6 * HOUR;
export const RETRY_FIRST_FETCH_AFTER = 5 * MINUTE;

/** Whether a list is to be fetched, given a connection. Only one that has no rules yet may use mobile data. */
export function isDue(
    { lastFetched, failure }: FilterList,
    { now, isUnmetered, isFreshStart }: Circumstances,
): boolean {
    // Either way round, or a date from a clock that was set wrong would put updates off for as long.
    const since = (then: number): number => Math.abs(now - then);
    const hasRested = (span: number): boolean => !failure || since(failure.at) >= span;
    if (lastFetched === null) {
        return isFreshStart || hasRested(RETRY_FIRST_FETCH_AFTER);
    }
    const isStale = failure !== null || since(lastFetched) >= UPDATE_EVERY;
    return isUnmetered && isStale && (hasRested(RETRY_UPDATE_AFTER) || (isFreshStart && failure?.reason === 'network'));
}
