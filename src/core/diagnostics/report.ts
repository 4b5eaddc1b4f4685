export const COUNTERS = ['launches', 'tabsOpened', 'pagesLoaded', 'pagesFailed', 'pagesCrashed'] as const;

/** How many different faults are kept. */
export const FAULT_LIMIT = 50;

export type Counter = (typeof COUNTERS)[number];

/** One thing that went wrong, however often. */
export interface Fault {
    /** The app's own fixed phrase for it. */
    what: string;
    trace: string;
    count: number;
    /** Written `YYYY-MM-DD`. The time of day would say when the user was browsing. */
    lastDay: string;
}

export interface Report {
    counts: Partial<Record<Counter, number>>;
    /** The latest comes first. */
    faults: Fault[];
}

/** What is shared. It is for developers, so it is not translated. */
export function reportText({ counts, faults }: Report, heading: string): string {
    return [
        heading,
        COUNTERS.map(name => `${name}: ${counts[name] ?? 0}`).join('\n'),
        ...faults.map(({ what, trace, count, lastDay }) => `${what} (${count}x, last on ${lastDay})\n${trace}`.trim()),
    ].join('\n\n');
}
