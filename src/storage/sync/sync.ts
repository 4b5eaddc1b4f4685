import * as v from 'valibot';
import { WriteCountsSchema } from '../../core/sync/file';
import { type Agreement, type Category, TOMBSTONE_LIFE_MS, type Tombstone } from '../../core/sync/records';
import { type SyncMemory, SyncMemorySchema } from '../../core/sync/status';
import type { Database, KeyValues, SqlStatement } from '../../services/storage';
import type { Graveyard } from '../library/statements';
import { Json, upsert, validRows } from '../rows';
import { readAll } from './readAll';

const MEMORY_KEY = 'sync';
const LEDGER_BATCH = 1000;
const ADD_AGREEMENTS = `INSERT OR REPLACE INTO syncLedger (category, id, stamp, mark)
    SELECT ?, value ->> 'id', value ->> 'stamp', value ->> 'mark' FROM json_each(?)`;
const FORGET_IDS = 'DELETE FROM syncLedger WHERE category = ? AND id IN (SELECT value FROM json_each(?))';

const KnownFileRow = v.object({
    fileId: v.string(),
    checksum: v.string(),
    /** The name under which this device counts its writes. */
    writer: v.string(),
    writes: Json(WriteCountsSchema),
});
const AgreementRow = v.object({ id: v.string(), stamp: v.number(), mark: v.union([v.number(), v.string()]) });
const TombstoneRow = v.object({ id: v.string(), updatedAt: v.number(), deleted: v.optional(v.literal(true), true) });

export type KnownFile = v.InferOutput<typeof KnownFileRow>;

/** The rows of each place where tombstones are kept, and the category that they belong to. */
const TOMBSTONES = {
    bookmarks: ["tombstones WHERE category = 'bookmarks'", 'bookmarks'],
    history: ["tombstones WHERE category = 'history'", 'history'],
    historyOnDevice: ["tombstones WHERE category = 'historyOnDevice'", 'history'],
    customRules: ['customRules WHERE deleted', 'settings'],
    userscripts: ['userscripts WHERE deleted', 'userscripts'],
} satisfies Record<Graveyard | 'customRules' | 'userscripts', [string, Category]>;

/** The name under which a category's rows wait until their write is known to have arrived. */
function proposalsOf(category: Category): string {
    return `${category}, proposed`;
}

function idsAgreedIn(category: Category): string {
    return `(SELECT id FROM syncLedger WHERE category IN ('${category}', '${proposalsOf(category)}'))`;
}

/** What sync knows of the files in Drive, and of the records that were deleted on the device. */
export class SyncRepository {
    constructor(
        private readonly database: Database,
        private readonly keyValues: KeyValues,
    ) {}

    async loadMemory(): Promise<SyncMemory | null> {
        const { success, output } = v.safeParse(Json(SyncMemorySchema), await this.keyValues.get(MEMORY_KEY));
        return success ? output : null;
    }

    saveMemory({ account, syncedAt, lastChanges }: SyncMemory): Promise<void> {
        return this.keyValues.set(MEMORY_KEY, JSON.stringify({ account, syncedAt, lastChanges }));
    }

    knownFile(category: Category): Promise<KnownFile | undefined> {
        return this.fileUnder(category);
    }

    /** What the file became, if a write whose answer never came did arrive. */
    proposedFile(category: Category): Promise<KnownFile | undefined> {
        return this.fileUnder(proposalsOf(category));
    }

    /** Notes, before a write, what the ledger is to gain by it. */
    async propose(category: Category, file: KnownFile, agreements: Agreement[]): Promise<void> {
        await this.database.transact([
            ['DELETE FROM syncLedger WHERE category = ?', [proposalsOf(category)]],
            upsert('syncFiles', 'category', { category: proposalsOf(category), ...file }),
        ]);
        await this.inBatches(ADD_AGREEMENTS, proposalsOf(category), agreements);
    }

    /** For when the proposed write is known to have arrived. */
    confirm(category: Category): Promise<void> {
        return this.database.transact(
            ['syncLedger', 'syncFiles'].map(table => [
                `UPDATE OR REPLACE ${table} SET category = ? WHERE category = ?`,
                [category, proposalsOf(category)],
            ]),
        );
    }

    agreements(category: Category): Promise<Agreement[]> {
        const select = 'SELECT id, stamp, mark FROM syncLedger WHERE category = ?';
        return readAll(this.database, select, [category], AgreementRow);
    }

    /** The file is noted last, so a merge that is cut short is done again. */
    async agree(category: Category, file: KnownFile, agreements: Agreement[], forgottenIds: string[]): Promise<void> {
        await this.inBatches(ADD_AGREEMENTS, category, agreements);
        await this.inBatches(FORGET_IDS, category, forgottenIds);
        await this.database.transact([upsert('syncFiles', 'category', { category, ...file })]);
    }

    /** Whether anything differs from the ledger. It reads no record into JavaScript, however many there are. */
    async hasUnsent(category: 'bookmarks' | 'history'): Promise<boolean> {
        const isUnsent = `NOT EXISTS (
            SELECT 1 FROM syncLedger WHERE category = '${category}' AND id = own.id AND mark = own.updatedAt
        )`;
        const sources = [
            `${category} AS own WHERE ${isUnsent}`,
            `${TOMBSTONES[category][0]} AND id IN ${idsAgreedIn(category)}`,
            ...(category === 'history' ? [`historyClearings AS own WHERE reach = 'everywhere' AND ${isUnsent}`] : []),
        ];
        const sql = `${sources.map(source => `SELECT 1 FROM ${source}`).join(' UNION ALL ')} LIMIT 1`;
        return (await this.database.query(sql)).length > 0;
    }

    tombstones(place: keyof typeof TOMBSTONES): Promise<Tombstone[]> {
        return readAll(this.database, `SELECT id, updatedAt FROM ${TOMBSTONES[place][0]}`, [], TombstoneRow);
    }

    /**
     * Drops the tombstones that are 30 days old, but none whose record Drive may still have. It first brings back to
     * now whatever a clock that has since been corrected dated in the future.
     */
    purgeTombstones(now: number): Promise<void> {
        const redate = 'SET updatedAt = ?1 WHERE updatedAt > ?1';
        return this.database.transact([
            [`UPDATE tombstones ${redate}`, [now]],
            [`UPDATE historyClearings ${redate} AND id NOT IN ${idsAgreedIn('history')}`, [now]],
            ...Object.values(TOMBSTONES).map(([rows, category]): SqlStatement => {
                const sql = `DELETE FROM ${rows} AND updatedAt < ? AND id NOT IN ${idsAgreedIn(category)}`;
                return [sql, [now - TOMBSTONE_LIFE_MS]];
            }),
        ]);
    }

    private async fileUnder(name: string): Promise<KnownFile | undefined> {
        const rows = await this.database.query('SELECT * FROM syncFiles WHERE category = ?', [name]);
        return validRows(rows, KnownFileRow)[0];
    }

    private async inBatches(sql: string, name: string, items: unknown[]): Promise<void> {
        for (let start = 0; start < items.length; start += LEDGER_BATCH) {
            await this.database.query(sql, [name, JSON.stringify(items.slice(start, start + LEDGER_BATCH))]);
        }
    }
}
