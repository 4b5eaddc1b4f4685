import { createNanoEvents } from 'nanoevents';
import * as v from 'valibot';
import { hostOf } from '../../core/address/url';
import { type Bookmark, positionAt } from '../../core/library/bookmark';
import type { Arrival, Changes } from '../../core/sync/records';
import type { Database, SqlStatement, SqlValue } from '../../services/storage';
import { Flag, upsert, validRows } from '../rows';
import { DROP_UNUSED_ICONS } from './siteIcons';
import { bury, buryUnedited, lookupColumns, matching, type Stretch, writeInBatches } from './statements';

const BookmarkRow = v.object({
    id: v.string(),
    parentId: v.nullable(v.string()),
    isFolder: Flag,
    title: v.string(),
    url: v.nullable(v.string()),
    position: v.number(),
    createdAt: v.number(),
    updatedAt: v.number(),
});
const COLUMNS = Object.keys(BookmarkRow.entries).join();
const READ_BATCH = 300;

/** The ids of one bookmark and of all that is inside it. */
const SUBTREE = `WITH RECURSIVE subtree (id) AS (
    VALUES (?) UNION SELECT bookmarks.id FROM bookmarks JOIN subtree ON parentId = subtree.id
) SELECT id FROM subtree`;

function store({ before, after }: Arrival<Bookmark>): SqlStatement {
    const row = { ...after, ...lookupColumns(after), isFolder: Number(after.isFolder) };
    const columns = `(${Object.keys(row).join()})`;
    const values = Object.values(row);
    const slots = `(${values.map(() => '?').join()})`;
    return before
        ? [
              `UPDATE OR IGNORE bookmarks SET ${columns} = ${slots} WHERE id = ? AND updatedAt = ?`,
              [...values, before.id, before.updatedAt],
          ]
        : [`INSERT INTO bookmarks ${columns} VALUES ${slots} ON CONFLICT DO NOTHING`, values];
}

export class BookmarksRepository {
    readonly events = createNanoEvents<{ changed: () => void }>();

    constructor(private readonly database: Database) {}

    async get(id: string | null): Promise<Bookmark | null> {
        return (await this.select('WHERE id = ?', [id]))[0] ?? null;
    }

    async withUrl(url: string): Promise<Bookmark | null> {
        return (await this.select('WHERE host = ? AND url = ? LIMIT 1', [hostOf(url), url]))[0] ?? null;
    }

    /** A folder's content, its folders first. */
    inFolder(parentId: string | null, { offset, limit }: Stretch): Promise<Bookmark[]> {
        const clauses = 'WHERE parentId IS ? ORDER BY isFolder DESC, position LIMIT ? OFFSET ?';
        return this.select(clauses, [parentId, limit, offset]);
    }

    search(query: string, stretch: Stretch): Promise<Bookmark[]> {
        return this.select(...matching('bookmarks', query, stretch));
    }

    recent(limit: number): Promise<Bookmark[]> {
        return this.select('WHERE isFolder = 0 ORDER BY createdAt DESC LIMIT ?', [limit]);
    }

    folders(): Promise<Bookmark[]> {
        return this.selectMany('isFolder = 1');
    }

    all(): Promise<Bookmark[]> {
        return this.selectMany('TRUE');
    }

    /** Stores bookmarks exactly as given, each in place of any that has its id. */
    async put(bookmarks: Bookmark[]): Promise<void> {
        await writeInBatches(this.database, bookmarks, bookmark => [
            upsert('bookmarks', 'id', { ...bookmark, ...lookupColumns(bookmark) }),
        ]).finally(() => this.events.emit('changed'));
    }

    /** Takes what a merge found. A bookmark that was edited or deleted in the meantime is left as it is. */
    async receive({ arrivals, removals }: Changes<Bookmark>): Promise<void> {
        await writeInBatches(this.database, arrivals, arrival => [store(arrival)]);
        await writeInBatches(this.database, removals, removal => buryUnedited('bookmarks', removal));
        await this.write(removals.length > 0 ? [DROP_UNUSED_ICONS] : []);
    }

    edit(id: string, page: Pick<Bookmark, 'title' | 'url'>, now: number): Promise<void> {
        const { host, terms } = lookupColumns(page);
        const sql = `UPDATE bookmarks SET title = ?, url = ?, host = ?, terms = ?, updatedAt = max(?, updatedAt + 1)
                     WHERE id = ?`;
        return this.write([[sql, [page.title, page.url, host, terms, now, id]]]);
    }

    /** Moves to the end of a folder. Nothing happens if that folder is gone, or is inside what is moved. */
    move(id: string, parentId: string | null, now: number): Promise<void> {
        const isAllowed = `EXISTS (SELECT 1 FROM bookmarks WHERE id = ?1 AND isFolder AND id NOT IN (${SUBTREE}))`;
        const sql = `UPDATE bookmarks SET parentId = ?1, position = ?2, updatedAt = max(?3, updatedAt + 1)
                     WHERE id = ?4 AND parentId IS NOT ?1 AND (?1 IS NULL OR ${isAllowed})`;
        return this.write([[sql, [parentId, positionAt(now), now, id, id]]]);
    }

    /** Deletes a bookmark, or a folder with all that is in it. Gives what was deleted. */
    async remove(id: string, now: number): Promise<Bookmark[]> {
        const removed = await this.selectMany(`id IN (${SUBTREE})`, [id]);
        await this.write([...bury('bookmarks', `id IN (${SUBTREE})`, [id], now), DROP_UNUSED_ICONS]);
        return removed;
    }

    private async write(statements: SqlStatement[]): Promise<void> {
        await this.database.transact(statements);
        this.events.emit('changed');
    }

    private async select(clauses: string, parameters: SqlValue[]): Promise<Bookmark[]> {
        const rows = await this.database.query(`SELECT ${COLUMNS} FROM bookmarks ${clauses}`, parameters);
        return validRows(rows, BookmarkRow);
    }

    /** Reads any number of rows, by position, without holding the thread. */
    private async selectMany(condition: string, parameters: SqlValue[] = []): Promise<Bookmark[]> {
        const sql = `SELECT group_concat(seq ORDER BY position) AS list FROM bookmarks WHERE ${condition}`;
        const [{ list }] = await this.database.query(sql, parameters);
        const seqs = typeof list === 'string' ? list.split(',') : [];
        const found: Bookmark[] = [];
        for (let start = 0; start < seqs.length; start += READ_BATCH) {
            const batch = seqs.slice(start, start + READ_BATCH).join();
            found.push(...(await this.select(`WHERE seq IN (${batch}) ORDER BY position`, [])));
        }
        return found;
    }
}
