import { hostOf } from '../../core/address/url';
import { queryWords, termsOf } from '../../core/library/terms';
import type { Removal, Stamped } from '../../core/sync/records';
import type { Database, SqlStatement, SqlValue } from '../../services/storage';

type Table = 'bookmarks' | 'history';

/** The category of a tombstone. Those of history that was cleared from this device alone are never sent. */
export type Graveyard = Table | 'historyOnDevice';

/** A stretch of a long list. */
export interface Stretch {
    offset: number;
    limit: number;
}

/** As many records as can be prepared for the database in a few milliseconds. */
const WRITE_BATCH = 50;

/** The columns that are worked out from a record, to find it by. */
export function lookupColumns(page: { title: string; url: string | null }): { host: string; terms: string } {
    return { host: hostOf(page.url ?? ''), terms: termsOf(page) };
}

/** The clauses that pick a stretch of a query's matches, newest first. */
export function matching(table: Table, query: string, { offset, limit }: Stretch): [string, SqlValue[]] {
    // Words hold only letters and digits, so nothing that is typed can be taken for the index's own syntax.
    const prefixes = queryWords(query).map(word => `"${word}"*`);
    const found = `SELECT rowid FROM ${table}Search (?) ORDER BY rowid DESC LIMIT ? OFFSET ?`;
    return [`WHERE seq IN (${found}) ORDER BY seq DESC`, [prefixes.join(' ') || '""', limit, offset]];
}

/** Deletes the rows that meet a condition, and leaves a tombstone for each. */
export function bury(graveyard: Graveyard, condition: string, parameters: SqlValue[], now: number): SqlStatement[] {
    const table = graveyard === 'bookmarks' ? 'bookmarks' : 'history';
    return [
        [
            `INSERT OR REPLACE INTO tombstones (category, id, updatedAt)
             SELECT '${graveyard}', id, max(?, updatedAt + 1) FROM ${table} WHERE ${condition}`,
            [now, ...parameters],
        ],
        [`DELETE FROM ${table} WHERE ${condition}`, parameters],
    ];
}

/** Deletes a record that another device has deleted, unless it has been edited here since it was read. */
export function buryUnedited(table: Table, removal: Removal<Stamped>): SqlStatement[] {
    return bury(table, 'id = ? AND updatedAt = ?', [removal.id, removal.updatedAt], removal.deletedAt);
}

/** Writes any number of records, in order, without holding the thread. Each batch is a transaction of its own. */
export async function writeInBatches<Item>(
    database: Database,
    items: Item[],
    statementsFor: (item: Item) => SqlStatement[],
): Promise<void> {
    for (let start = 0; start < items.length; start += WRITE_BATCH) {
        await database.transact(items.slice(start, start + WRITE_BATCH).flatMap(statementsFor));
    }
}
