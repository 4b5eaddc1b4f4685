import * as v from 'valibot';
import { ACCENTS } from '../core/settings';
import type { Split } from '../core/tabs/split';
import type { Tab, TabGroup } from '../core/tabs/tab';
import type { Database, KeyValues, SqlStatement } from '../services/storage';
import { upsert, validRows } from './rows';

const ACTIVE_TAB_KEY = 'activeTab';
const SPLIT_KEY = 'splitTabs';

/** These are large, so each has a table of its own and is read only when it is needed. */
const KEEPSAKE_TABLES = { state: 'tabStates', thumbnail: 'tabThumbnails' };

/** A tab's back-and-forward list as the web view wrote it, or its picture as a data URI. */
export type Keepsake = keyof typeof KEEPSAKE_TABLES;

const TabRow = v.object({
    id: v.string(),
    url: v.string(),
    title: v.string(),
    groupId: v.nullable(v.string()),
    openerId: v.nullable(v.string()),
    incognito: v.optional(v.literal(false), false),
    lastActive: v.number(),
    position: v.number(),
});

const GroupRow = v.object({
    id: v.string(),
    name: v.string(),
    color: v.fallback(v.picklist(ACCENTS), ACCENTS[0]),
    position: v.number(),
});

function deletions(table: string, ids: string[]): SqlStatement[] {
    return ids.map(id => [`DELETE FROM ${table} WHERE id = ?`, [id]]);
}

/** Normal tabs only: whatever is incognito is dropped here, before it can reach the disk. */
export class TabsRepository {
    constructor(
        private readonly database: Database,
        private readonly keyValues: KeyValues,
    ) {}

    async load(): Promise<{ tabs: Tab[]; groups: TabGroup[]; activeId: string | null; paneIds: string[] }> {
        const [tabs, groups, activeId, split] = await Promise.all([
            this.database.query('SELECT * FROM tabs ORDER BY position'),
            this.database.query('SELECT * FROM tabGroups ORDER BY position'),
            this.keyValues.get(ACTIVE_TAB_KEY),
            this.keyValues.get(SPLIT_KEY),
        ]);
        return {
            tabs: validRows(tabs, TabRow),
            groups: validRows(groups, GroupRow),
            activeId,
            paneIds: split?.split(',') ?? [],
        };
    }

    save(changed: Tab[], closedIds: string[]): Promise<void> {
        return this.write([
            ...changed.flatMap(({ incognito, ...row }) => (incognito ? [] : [upsert('tabs', 'id', row)])),
            ...deletions('tabs', closedIds),
        ]);
    }

    saveGroups(changed: TabGroup[], removedIds: string[]): Promise<void> {
        return this.write([
            ...changed.map(group => upsert('tabGroups', 'id', group)),
            ...deletions('tabGroups', removedIds),
        ]);
    }

    async saveShown(active: Tab, split: Split | null): Promise<void> {
        if (!active.incognito) {
            await Promise.all([
                this.keyValues.set(ACTIVE_TAB_KEY, active.id),
                this.keyValues.set(SPLIT_KEY, split?.join() ?? ''),
            ]);
        }
    }

    async loadKeepsake(tabId: string, kind: Keepsake): Promise<string | null> {
        const sql = `SELECT ${kind} AS value FROM ${KEEPSAKE_TABLES[kind]} WHERE tabId = ?`;
        const [row] = await this.database.query(sql, [tabId]);
        return typeof row?.value === 'string' ? row.value : null;
    }

    /** Does nothing for a tab that is not stored. */
    async saveKeepsake(tabId: string, kind: Keepsake, value: string): Promise<void> {
        const sql = `INSERT OR REPLACE INTO ${KEEPSAKE_TABLES[kind]} SELECT id, ? FROM tabs WHERE id = ?`;
        await this.database.query(sql, [value, tabId]);
    }

    clearKeepsakes(): Promise<void> {
        return this.write(Object.values(KEEPSAKE_TABLES).map(table => [`DELETE FROM ${table}`]));
    }

    clear(): Promise<void> {
        return this.write([['DELETE FROM tabs'], ['DELETE FROM tabGroups']]);
    }

    private async write(statements: SqlStatement[]): Promise<void> {
        if (statements.length > 0) {
            await this.database.transact(statements);
        }
    }
}
