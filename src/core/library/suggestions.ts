import type { Tab } from '../tabs/tab';
import type { Bookmark } from './bookmark';
import type { HistoryEntry } from './history';
import { bareUrl } from './page';

export type Suggestion = { url: string; title: string } & (
    { source: 'history' | 'bookmark' } | { source: 'tab'; tabId: string }
);

/** What matches the typed text, by source. */
export interface Matches {
    history: HistoryEntry[];
    bookmarks: Bookmark[];
    tabs: Pick<Tab, 'id' | 'url' | 'title'>[];
}

export const SUGGESTION_LIMIT = 8;

const WEEK_MS = 7 * 24 * 3_600_000;
/** One point is worth a doubling of the visits. */
const POINTS = { typedAddress: 8, frontPage: 3, tab: 5, bookmark: 4, justVisited: 2 };

function pointsForVisits({ visitCount, visitedAt }: HistoryEntry, now: number): number {
    return Math.log2(1 + visitCount) + POINTS.justVisited / (1 + Math.max(0, now - visitedAt) / WEEK_MS);
}

/** Someone who types the start of an address most likely wants that site, and its front page above all. */
function pointsForAddress(url: string, typed: string): number {
    const bare = bareUrl(url).toLowerCase();
    if (!bare.startsWith(typed)) {
        return 0;
    }
    return POINTS.typedAddress + (bare.indexOf('/') === bare.length - 1 ? POINTS.frontPage : 0);
}

/** The best matches first. An address comes once, with the points of all its sources, as a tab if it is open. */
export function rankSuggestions(query: string, { history, bookmarks, tabs }: Matches, now: number): Suggestion[] {
    const typed = bareUrl(query.trim()).toLowerCase();
    const byUrl = new Map<string, { suggestion: Suggestion; points: number }>();

    function add(suggestion: Suggestion, points: number): void {
        const earlier = byUrl.get(suggestion.url)?.points ?? pointsForAddress(suggestion.url, typed);
        byUrl.set(suggestion.url, { suggestion, points: earlier + points });
    }

    history.forEach(entry =>
        add({ source: 'history', url: entry.url, title: entry.title }, pointsForVisits(entry, now)),
    );
    bookmarks.forEach(({ url, title }) => url !== null && add({ source: 'bookmark', url, title }, POINTS.bookmark));
    tabs.forEach(({ id, url, title }) => add({ source: 'tab', tabId: id, url, title }, POINTS.tab));
    return Array.from(byUrl.values())
        .sort((a, b) => b.points - a.points)
        .slice(0, SUGGESTION_LIMIT)
        .map(({ suggestion }) => suggestion);
}
