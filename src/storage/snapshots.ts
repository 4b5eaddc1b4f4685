import * as v from 'valibot';
import { fromSections, type Snapshot, SNAPSHOT_FORMAT, toSections } from '../core/filters/snapshot';
import type { Crypto } from '../services/crypto';
import type { Database, Sql, SqlRow, SqlStatement, SqlValue } from '../services/storage';
import { storageFaultOf } from './faults';
import { upsert, validRows } from './rows';

const BytesOrNull = v.custom<ArrayBuffer | null>(value => typeof value === 'object');
const SectionRow = v.object({ name: v.string(), text: v.string(), index: BytesOrNull });

const TABLES: SqlStatement[] = [
    ['CREATE TABLE IF NOT EXISTS sources (listId TEXT PRIMARY KEY, text TEXT NOT NULL)'],
    [
        `CREATE TABLE IF NOT EXISTS sections (
            listId TEXT, name TEXT, format INTEGER, text TEXT, bytes BLOB, PRIMARY KEY (listId, name)
        )`,
    ],
    ['CREATE TABLE IF NOT EXISTS checksums (listId TEXT PRIMARY KEY, checksum TEXT NOT NULL)'],
];

/** Lists' texts and compiled forms, in a database of their own that can be thrown away: all of it can be fetched again. */
export class SnapshotsRepository {
    private readonly database: Database;
    private hasTables = false;

    constructor(
        sql: Sql,
        private readonly crypto: Crypto,
    ) {
        this.database = sql.open('filters.db');
    }

    /** Null if there is none, or it is incomplete or of another format. */
    async load(listId: string): Promise<Snapshot | null> {
        const sql = 'SELECT name, text, bytes AS "index" FROM sections WHERE listId = ? AND format = ?';
        return fromSections(validRows(await this.read(sql, [listId, SNAPSHOT_FORMAT]), SectionRow));
    }

    async loadSource(listId: string): Promise<string | null> {
        const [row] = await this.read('SELECT text FROM sources WHERE listId = ?', [listId]);
        return typeof row?.text === 'string' ? row.text : null;
    }

    /** Whether a snapshot is still as it was saved. The first page waits for `load`, and need not for this. */
    async isIntact(listId: string): Promise<boolean> {
        const [row] = await this.read('SELECT checksum FROM checksums WHERE listId = ?', [listId]);
        return row?.checksum === (await this.checksumOf(listId));
    }

    async save(listId: string, source: string, snapshot: Snapshot): Promise<void> {
        const sections = toSections(snapshot).map(({ name, text, index }) =>
            upsert('sections', 'listId, name', { listId, name, format: SNAPSHOT_FORMAT, text, bytes: index }),
        );
        await this.write([upsert('sources', 'listId', { listId, text: source }), ...sections]);
        await this.write([upsert('checksums', 'listId', { listId, checksum: await this.checksumOf(listId) })]);
    }

    remove(listId: string): Promise<void> {
        const tables = ['sources', 'sections', 'checksums'];
        return this.write(tables.map(table => [`DELETE FROM ${table} WHERE listId = ?`, [listId]]));
    }

    /** SQLite spells the bytes out and the phone hashes them, both off the JavaScript thread. */
    private async checksumOf(listId: string): Promise<string> {
        const sql = 'SELECT name || text || hex(bytes) AS content FROM sections WHERE listId = ? ORDER BY name';
        const digests: string[] = [];
        for (const { content } of await this.read(sql, [listId])) {
            digests.push(await this.crypto.sha256OfText(String(content)));
        }
        return digests.join();
    }

    private read(sql: string, parameters: SqlValue[]): Promise<SqlRow[]> {
        return this.despiteDamage(() => this.database.query(sql, parameters));
    }

    private write(statements: SqlStatement[]): Promise<void> {
        return this.despiteDamage(() => this.database.transact(statements));
    }

    /** Whichever call meets damage starts the file anew. A full disk is no reason to. */
    private async despiteDamage<Result>(call: () => Promise<Result>): Promise<Result> {
        try {
            return await this.withTables(call);
        } catch (error) {
            if (storageFaultOf(error) !== 'damaged') {
                throw error;
            }
            this.hasTables = false;
            await this.database.destroy();
            return this.withTables(call);
        }
    }

    private async withTables<Result>(call: () => Promise<Result>): Promise<Result> {
        if (!this.hasTables) {
            await this.database.transact(TABLES);
            this.hasTables = true;
        }
        return call();
    }
}
