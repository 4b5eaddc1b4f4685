import * as v from 'valibot';
import type { Clearing, HistoryEntry } from '../../library/history';
import type { Work } from '../../work';
import { isLive, type RecordsById, type Rules, visitEach } from '../records';
import { PageUrl, STAMPED, Whole } from './fields';

export type HistoryRecord = HistoryEntry | Clearing;

export function isClearing(record: HistoryRecord): record is Clearing {
    return 'since' in record && typeof record.since === 'number';
}

/** Whether a clearing takes an entry, or makes an earlier clearing needless. */
export function covers(clearing: Clearing, record: HistoryRecord): boolean {
    return isClearing(record)
        ? record.since >= clearing.since && record.updatedAt < clearing.updatedAt
        : record.visitedAt >= clearing.since && record.updatedAt <= clearing.updatedAt;
}

function* repair(records: RecordsById<HistoryRecord>): Work<void> {
    const clearings: Clearing[] = [];
    yield* visitEach(records.values(), record => isLive(record) && isClearing(record) && clearings.push(record));
    yield* visitEach(clearings.length > 0 ? records.values() : [], record => {
        return isLive(record) && clearings.some(clearing => covers(clearing, record)) && records.delete(record.id);
    });
}

/** The counts cannot be added up, since each may already hold some of the other's visits. */
function settle(winner: HistoryRecord, loser: HistoryRecord): HistoryRecord[] {
    return isClearing(winner) || isClearing(loser) || winner.visitCount >= loser.visitCount
        ? [winner]
        : [{ ...winner, visitCount: loser.visitCount, updatedAt: winner.updatedAt + 1 }];
}

export const HISTORY_RULES: Rules<HistoryRecord> = {
    schema: v.union([
        v.object({ ...STAMPED, url: PageUrl, title: v.string(), visitedAt: Whole, visitCount: Whole }),
        v.object({ ...STAMPED, since: v.number() }),
    ]),
    identityOf: record => (isClearing(record) ? record.id : record.url),
    settle,
    repair,
};
