import * as v from 'valibot';
import { fromSections, type Snapshot, SNAPSHOT_FORMAT, toSections } from '../core/filters/snapshot';
import type { Database, Sql } from '../services/storage';
import { upsert, validRows } from './rows';

const FILE = 'filters.db';

const BytesOrNull = v.custom<ArrayBuffer | null>(value => typeof value === 'object');
const SectionRow = v.object({ name: v.string(), text: v.string(), index: BytesOrNull });

async function withTables(database: Database): Promise<Database> {
    await database.transact([
        ['CREATE TABLE IF NOT EXISTS sources (listId TEXT PRIMARY KEY, text TEXT NOT NULL)'],
        [
            `CREATE TABLE IF NOT EXISTS sections (
                listId TEXT, name TEXT, format INTEGER, text TEXT, bytes BLOB, PRIMARY KEY (listId, name)
            )`,
        ],
    ]);
    return database;
}

/** Lists' texts and compiled forms, in a database of their own that can be thrown away: all of it can be fetched again. */
export class SnapshotsRepository {
    private database: Promise<Database>;

    constructor(private readonly sql: Sql) {
        const database = sql.open(FILE);
        this.database = withTables(database).catch(() => this.replace(database));
    }

    /** Null if there is none, or it is damaged or of another format. */
    async load(listId: string): Promise<Snapshot | null> {
        const sql = 'SELECT name, text, bytes AS "index" FROM sections WHERE listId = ? AND format = ?';
        const database = await this.database;
        try {
            return fromSections(validRows(await database.query(sql, [listId, SNAPSHOT_FORMAT]), SectionRow));
        } catch {
            this.database = this.replace(database);
            return null;
        }
    }

    async loadSource(listId: string): Promise<string | null> {
        const [row] = await (await this.database).query('SELECT text FROM sources WHERE listId = ?', [listId]);
        return typeof row?.text === 'string' ? row.text : null;
    }

    async save(listId: string, source: string, snapshot: Snapshot): Promise<void> {
        const sections = toSections(snapshot).map(({ name, text, index }) =>
            upsert('sections', 'listId, name', { listId, name, format: SNAPSHOT_FORMAT, text, bytes: index }),
        );
        await (await this.database).transact([upsert('sources', 'listId', { listId, text: source }), ...sections]);
    }

    async remove(listId: string): Promise<void> {
        const database = await this.database;
        await database.transact([
            ['DELETE FROM sources WHERE listId = ?', [listId]],
            ['DELETE FROM sections WHERE listId = ?', [listId]],
        ]);
    }

    private async replace(damaged: Database): Promise<Database> {
        await damaged.destroy();
        return withTables(this.sql.open(FILE));
    }
}
