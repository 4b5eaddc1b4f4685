import type { Bookmark } from '../../core/library/bookmark';
import type { Removal } from '../../core/sync/records';
import { isMassDeletion } from '../../core/sync/rules/bookmarks';
import type { SyncStatus } from '../../core/sync/status';
import type { BookmarksRepository } from '../../storage/library/bookmarks';

const TITLES_SHOWN = 3;

/** Holds back a sync that would delete many bookmarks, until the user has chosen. */
export class DeletionGuard {
    private held: Removal<Bookmark>[] = [];
    private approvedIds = new Set<string>();

    constructor(private readonly bookmarks: BookmarksRepository) {}

    get question(): SyncStatus['heldDeletion'] {
        const titles = this.held.slice(0, TITLES_SHOWN).map(({ title, url }) => title || (url ?? ''));
        return this.held.length > 0 ? { count: this.held.length, titles } : null;
    }

    allows(removals: Removal<Bookmark>[], outOf: number): boolean {
        const unapproved = removals.filter(({ id }) => !this.approvedIds.has(id));
        this.held = isMassDeletion(unapproved.length, outOf) ? unapproved : [];
        return this.held.length === 0;
    }

    approve(): void {
        this.held.splice(0).forEach(({ id }) => this.approvedIds.add(id));
    }

    /** Makes each of them later than its deletion, so that the other devices get it back. */
    keep(now: number): Promise<void> {
        const arrivals = this.held.splice(0).map(({ deletedAt, ...before }) => {
            return { before, after: { ...before, updatedAt: Math.max(now, deletedAt + 1) } };
        });
        return this.bookmarks.receive({ arrivals, removals: [] });
    }

    reset(): void {
        this.held = [];
        this.approvedIds.clear();
    }
}
