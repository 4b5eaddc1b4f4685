import type { Bookmark } from '../../../core/library/bookmark';
import { indexById } from '../../../core/sync/records';
import { BOOKMARK_RULES } from '../../../core/sync/rules/bookmarks';
import { covers, HISTORY_RULES, type HistoryRecord, isClearing } from '../../../core/sync/rules/history';
import type { Services } from '../../../services';
import type { Storage } from '../../../storage';
import { runInSlices } from '../../slices';
import type { Collection } from './collection';

/** Finding nothing takes a look at every record, so that answer is kept until something changes. */
function unsentCheck(check: () => Promise<boolean>, watch: Collection['watch']): () => Promise<boolean> {
    let [revision, sentRevision] = [1, 0];
    watch(() => revision++);
    return async () => {
        const checked = revision;
        const hasUnsent = checked !== sentRevision && (await check());
        sentRevision = hasUnsent ? sentRevision : checked;
        return hasUnsent;
    };
}

export function bookmarkCollection({ bookmarks, sync }: Storage): Collection<Bookmark> {
    const watch: Collection['watch'] = listener => bookmarks.events.on('changed', listener);
    return {
        rules: BOOKMARK_RULES,
        read: async () => ({ records: [await bookmarks.all(), await sync.tombstones('bookmarks')].flat() }),
        receive: changes => bookmarks.receive(changes),
        hasUnsent: unsentCheck(() => sync.hasUnsent('bookmarks'), watch),
        watch,
    };
}

export function historyCollection(
    { history, sync }: Storage,
    time: Pick<Services, 'clock' | 'scheduler'>,
): Collection<HistoryRecord> {
    const watch: Collection['watch'] = listener => history.events.on('changed', listener);
    return {
        rules: HISTORY_RULES,
        async read() {
            const live: HistoryRecord[] = await history.all();
            const others = [await history.clearings('everywhere'), await sync.tombstones('history')];
            const ownClearings = await history.clearings('device');
            const cleared = await runInSlices(indexById(await sync.tombstones('historyOnDevice')), time);
            return {
                records: [live, ...others].flat(),
                shuns(record, isKnown) {
                    const at = cleared.get(record.id)?.updatedAt;
                    const isCleared = at !== undefined && (isKnown || record.updatedAt <= at);
                    return isCleared || (!isClearing(record) && ownClearings.some(each => covers(each, record)));
                },
            };
        },
        receive: changes => history.receive(changes),
        hasUnsent: unsentCheck(() => sync.hasUnsent('history'), watch),
        watch,
    };
}
