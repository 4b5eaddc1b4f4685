import dayjs from 'dayjs';

/** One address, however often it was visited. */
export interface HistoryEntry {
    id: string;
    url: string;
    title: string;
    /** The time of the last visit. */
    visitedAt: number;
    visitCount: number;
    updatedAt: number;
}

/** All that is kept of a time range having been cleared, so that no device or backup brings any of it back. */
export interface Clearing {
    id: string;
    /** When it was cleared, which is also where the range ends. */
    updatedAt: number;
    since: number;
}

export type ClearReach = 'device' | 'everywhere';

export const TIME_RANGES = ['hour', 'today', 'week', 'month', 'all'] as const;
export type TimeRange = (typeof TIME_RANGES)[number];

export function startOfRange(range: TimeRange, now: number): number {
    const moment = dayjs(now);
    const starts = {
        hour: moment.subtract(1, 'hour'),
        today: moment.startOf('day'),
        week: moment.subtract(7, 'day'),
        month: moment.subtract(4, 'week'),
        all: 0,
    };
    return starts[range].valueOf();
}
