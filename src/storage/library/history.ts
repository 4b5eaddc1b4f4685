import { createNanoEvents } from 'nanoevents';
import uuid from 'react-native-uuid';
import * as v from 'valibot';
import type { Clearing, ClearReach, HistoryEntry } from '../../core/library/history';
import { queryWords, termsOf } from '../../core/library/terms';
import type { Arrival, Changes, Removal } from '../../core/sync/records';
import { type HistoryRecord, isClearing } from '../../core/sync/rules/history';
import type { Database, SqlStatement, SqlValue } from '../../services/storage';
import { validRows } from '../rows';
import { readAll } from '../sync/readAll';
import { DROP_UNUSED_ICONS } from './siteIcons';
import { bury, buryUnedited, lookupColumns, matching, type Stretch, writeInBatches } from './statements';

/** What to clear. Without either field, that is everything. */
export interface HistoryScope {
    /** Entries last visited at this time or later. */
    since?: number;
    /** Entries of this host and its subdomains. */
    site?: string;
}

const EntryRow = v.object({
    id: v.string(),
    url: v.string(),
    title: v.string(),
    visitedAt: v.number(),
    visitCount: v.number(),
    updatedAt: v.number(),
});
const ClearingRow = v.object({ id: v.string(), updatedAt: v.number(), since: v.number() });
const COLUMNS = Object.keys(EntryRow.entries).join();
const FAVOURITES = 300;
const FEW_ENTRIES = 100;
const REMOVAL_BATCH = 500;

const FREE_SEQ = `CASE WHEN ?4 NOT IN (SELECT seq FROM history) THEN ?4 ELSE (
    SELECT seq + 1 FROM history WHERE seq >= ?4 AND seq + 1 NOT IN (SELECT seq FROM history) ORDER BY seq LIMIT 1
) END`;

const ALL_COLUMNS = `(${COLUMNS}, host, terms, seq)`;
const ALL_VALUES = `?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ${FREE_SEQ}`;
const REBUILD_INDEX: SqlStatement = ["INSERT INTO historySearch (historySearch) VALUES ('rebuild')"];

function valuesOf(entry: HistoryEntry): SqlValue[] {
    const { host, terms } = lookupColumns(entry);
    return [
        entry.id,
        entry.url,
        entry.title,
        Math.round(entry.visitedAt),
        entry.visitCount,
        entry.updatedAt,
        host,
        terms,
    ];
}

function insert(entry: HistoryEntry, onConflict: string = ''): SqlStatement {
    return [`INSERT INTO history ${ALL_COLUMNS} VALUES (${ALL_VALUES}) ${onConflict}`, valuesOf(entry)];
}

function noteClearing({ id, since, updatedAt }: Clearing, reach: ClearReach): SqlStatement {
    const sql = 'INSERT OR REPLACE INTO historyClearings (id, since, updatedAt, reach) VALUES (?, ?, ?, ?)';
    return [sql, [id, since, updatedAt, reach]];
}

function store({ before, after }: Arrival<HistoryRecord>): SqlStatement {
    if (isClearing(after)) {
        return noteClearing(after, 'everywhere');
    }
    if (before) {
        const sql = `UPDATE OR IGNORE history SET ${ALL_COLUMNS} = (${ALL_VALUES}) WHERE id = ?9 AND updatedAt = ?10`;
        return [sql, [...valuesOf(after), before.id, before.updatedAt]];
    }
    const isUncleared = 'NOT EXISTS (SELECT 1 FROM historyClearings WHERE since <= ?4 AND updatedAt >= ?6)';
    const sql = `INSERT INTO history ${ALL_COLUMNS} SELECT ${ALL_VALUES} WHERE ${isUncleared} ON CONFLICT DO NOTHING`;
    return [sql, valuesOf(after)];
}

function drop(removal: Removal<HistoryRecord>): SqlStatement[] {
    return 'since' in removal
        ? [['DELETE FROM historyClearings WHERE id = ?', [removal.id]]]
        : buryUnedited('history', removal);
}

/** Scrubbing one entry's words from the search index is slow. For many, it is quicker to rebuild the index after. */
function unscrubbed(deletion: SqlStatement[]): SqlStatement[] {
    return [
        ["INSERT INTO historySearch (historySearch, rank) VALUES ('secure-delete', 0)"],
        ...deletion,
        ["INSERT INTO historySearch (historySearch, rank) VALUES ('secure-delete', 1)"],
    ];
}

export class HistoryRepository {
    readonly events = createNanoEvents<{ changed: () => void; erased: () => void }>();

    constructor(private readonly database: Database) {}

    /** Newest first. */
    list({ offset, limit }: Stretch): Promise<HistoryEntry[]> {
        return this.select('ORDER BY seq DESC LIMIT ? OFFSET ?', [limit, offset]);
    }

    search(query: string, stretch: Stretch): Promise<HistoryEntry[]> {
        return this.select(...matching('history', query, stretch));
    }

    all(): Promise<HistoryEntry[]> {
        return readAll(this.database, `SELECT ${COLUMNS} FROM history WHERE TRUE`, [], EntryRow);
    }

    clearings(reach: ClearReach): Promise<Clearing[]> {
        return readAll(this.database, 'SELECT * FROM historyClearings WHERE reach = ?', [reach], ClearingRow);
    }

    /** The matches among the most visited pages, however long ago that was. */
    searchFavourites(query: string, limit: number): Promise<HistoryEntry[]> {
        const starts = queryWords(query).map(word => ` ${word}`);
        const favourites = `SELECT seq, terms FROM history WHERE visitCount > 2 ORDER BY visitCount DESC LIMIT ${FAVOURITES}`;
        const matches = starts.map(() => 'instr(terms, ?)').join(' AND ') || 'FALSE';
        return this.select(`WHERE seq IN (SELECT seq FROM (${favourites}) WHERE ${matches} LIMIT ?)`, [
            ...starts,
            limit,
        ]);
    }

    /** `id` is used only if the address is new. A page with no title yet keeps the one that it had. */
    addVisit(visit: Pick<HistoryEntry, 'id' | 'url' | 'title' | 'visitedAt'>): Promise<void> {
        const countAgain = `ON CONFLICT (url) DO UPDATE SET
            seq = excluded.seq, visitedAt = excluded.visitedAt, visitCount = visitCount + 1,
            updatedAt = max(excluded.updatedAt, updatedAt + 1),
            title = iif(excluded.title = '', title, excluded.title),
            terms = iif(excluded.title = '', terms, excluded.terms)`;
        return this.write([insert({ ...visit, visitCount: 1, updatedAt: visit.visitedAt }, countAgain)]);
    }

    /** It never adds an entry, so a page that is still open cannot bring back one that was cleared. */
    retitle(url: string, title: string, now: number): Promise<void> {
        const sql = `UPDATE history SET title = ?1, terms = ?2, updatedAt = max(?3, updatedAt + 1)
                     WHERE url = ?4 AND title <> ?1`;
        return this.write([[sql, [title, termsOf({ title, url }), now, url]]]);
    }

    /** Stores entries exactly as given, each in place of any that has its id or its address. */
    async put(entries: HistoryEntry[]): Promise<void> {
        await writeInBatches(this.database, entries, entry => [
            ['DELETE FROM history WHERE id = ? OR url = ?', [entry.id, entry.url]],
            insert(entry),
        ]).finally(() => this.events.emit('changed'));
    }

    /** Takes what a merge found. An entry that was visited, deleted or cleared in the meantime is left as it is. */
    async receive({ arrivals, removals }: Changes<HistoryRecord>): Promise<void> {
        const isLarge = removals.length > FEW_ENTRIES;
        for (let start = 0; start < removals.length; start += REMOVAL_BATCH) {
            const deletion = removals.slice(start, start + REMOVAL_BATCH).flatMap(drop);
            await this.database.transact(isLarge ? unscrubbed(deletion) : deletion);
        }
        if (removals.length > 0) {
            await this.erase(isLarge ? [REBUILD_INDEX] : []);
        }
        await writeInBatches(this.database, arrivals, arrival => [store(arrival)]);
        this.events.emit('changed');
    }

    remove(ids: string[], now: number): Promise<void> {
        return this.erase(bury('history', 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)], now));
    }

    async clear({ since = 0, site }: HistoryScope, now: number, reach: ClearReach = 'device'): Promise<void> {
        const condition = `seq >= ? AND visitedAt >= ?${site === undefined ? '' : " AND substr('.' || host, ?) = ?"}`;
        const parameters = [since, since, ...(site === undefined ? [] : [-site.length - 1, `.${site}`])];
        const beyondFew = `SELECT 1 FROM history WHERE ${condition} LIMIT 1 OFFSET ${FEW_ENTRIES}`;
        const isLarge = (await this.database.query(beyondFew, parameters)).length > 0;
        // Other devices are told of a range as a whole. A site must go unnamed, so they get its entries' tombstones.
        const sendsTombstones = site !== undefined && reach === 'everywhere';
        const deletion = bury(sendsTombstones ? 'history' : 'historyOnDevice', condition, parameters, now);
        if (site === undefined) {
            deletion.push(
                ["DELETE FROM historyClearings WHERE since >= ? AND reach = 'device'", [since]],
                noteClearing({ id: uuid.v4(), since, updatedAt: now }, reach),
            );
        }
        await this.erase(isLarge ? [...unscrubbed(deletion), REBUILD_INDEX] : deletion);
    }

    private async erase(statements: SqlStatement[]): Promise<void> {
        await this.write([...statements, DROP_UNUSED_ICONS]);
        this.events.emit('erased');
    }

    private async write(statements: SqlStatement[]): Promise<void> {
        await this.database.transact(statements);
        this.events.emit('changed');
    }

    private async select(clauses: string, parameters: SqlValue[]): Promise<HistoryEntry[]> {
        return validRows(await this.database.query(`SELECT ${COLUMNS} FROM history ${clauses}`, parameters), EntryRow);
    }
}
