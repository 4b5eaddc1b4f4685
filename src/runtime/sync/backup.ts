import { readSyncFile, type SyncFile, writeSyncFile } from '../../core/sync/file';
import { LargeMap } from '../../core/sync/largeMap';
import { unite } from '../../core/sync/merge';
import { CATEGORIES, type Category, isLive, type SyncRecord, visitEach } from '../../core/sync/records';
import type { Work } from '../../core/work';
import type { Services } from '../../services';
import { runInSlices } from '../slices';
import type { Collections } from './collections';

/** How many of a backup's records were added or updated, and how many could not be read. */
export interface MergeCounts {
    taken: number;
    refused: number;
}

/** Leaves out tombstones and clearings: a backup never deletes. */
function* contentOf(records: SyncRecord[]): Work<SyncRecord[]> {
    const content: SyncRecord[] = [];
    yield* visitEach(records, record => isLive(record) && !('since' in record) && content.push(record));
    return content;
}

/** The records that sync would send, in one file that the user keeps. */
export class Backup {
    constructor(
        private readonly collections: Collections,
        private readonly time: Pick<Services, 'clock' | 'scheduler'>,
    ) {}

    async write(categories: Category[]): Promise<string> {
        const file: SyncFile = {};
        for (const category of categories) {
            const { records } = await this.collections[category].read(new LargeMap());
            file[category] = await runInSlices(contentOf(records), this.time);
        }
        return runInSlices(writeSyncFile(file), this.time);
    }

    /** Rejects with a `SyncFailure` if the text is no backup, or one from a newer version. */
    async read(text: string): Promise<SyncFile> {
        const file = await runInSlices(readSyncFile(text), this.time);
        for (const category of CATEGORIES) {
            file[category] = await runInSlices(contentOf(file[category] ?? []), this.time);
        }
        return file;
    }

    /** Adds what the device lacks, and updates what it has in an older version. */
    async merge(file: SyncFile, categories: Category[]): Promise<MergeCounts> {
        const counts = { taken: 0, refused: 0 };
        for (const category of categories) {
            const { taken, refused } = await this.mergeCategory(category, file[category] ?? []);
            counts.taken += taken;
            counts.refused += refused;
        }
        return counts;
    }

    private async mergeCategory(category: Category, remote: SyncRecord[]): Promise<MergeCounts> {
        const { rules, read, receive } = this.collections[category];
        const now = this.time.clock.now();
        const holdings = await read(new LargeMap());
        // A backup is for getting back what was deleted. Only history, once cleared, stays so.
        const revives = category !== 'history';
        const local = revives ? { records: holdings.records.filter(isLive) } : holdings;
        const deletedIds = new Set(
            revives ? holdings.records.filter(each => 'deleted' in each).map(({ id }) => id) : [],
        );
        const { arrivals, refusedCount } = await runInSlices(unite({ rules, local, remote, now }), this.time);
        for (const { after } of revives ? arrivals : []) {
            // It has to be later than its deletion, or the next sync would delete it again.
            after.updatedAt = deletedIds.has(after.id) ? now : after.updatedAt;
        }
        await receive({ arrivals, removals: [] });
        return { taken: arrivals.length, refused: refusedCount };
    }
}
