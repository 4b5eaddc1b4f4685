import type { Bookmark } from '../../../core/library/bookmark';
import { indexById } from '../../../core/sync/records';
import { BOOKMARK_RULES } from '../../../core/sync/rules/bookmarks';
import { covers, HISTORY_RULES, type HistoryRecord, isClearing } from '../../../core/sync/rules/history';
import type { Services } from '../../../services';
import type { Storage } from '../../../storage';
import { runInSlices } from '../../slices';
import type { Collection } from './collection';

export function bookmarkCollection({ bookmarks, sync }: Storage): Collection<Bookmark> {
    return {
        rules: BOOKMARK_RULES,
        read: async () => ({ records: [await bookmarks.all(), await sync.tombstones('bookmarks')].flat() }),
        receive: changes => bookmarks.receive(changes),
        hasUnsent: () => sync.hasUnsent('bookmarks'),
        watch: listener => bookmarks.events.on('changed', listener),
    };
}

export function historyCollection(
    { history, sync }: Storage,
    time: Pick<Services, 'clock' | 'scheduler'>,
): Collection<HistoryRecord> {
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
        hasUnsent: () => sync.hasUnsent('history'),
        watch: listener => history.events.on('changed', listener),
    };
}
