import * as v from 'valibot';
import type { Tab } from '../core/tabs/tab';
import type { Database, KeyValues, SqlStatement } from '../services/storage';
import { upsert, validRows } from './rows';

const ACTIVE_TAB_KEY = 'activeTab';

const TabRow = v.object({
    id: v.string(),
    url: v.string(),
    title: v.string(),
    groupId: v.nullable(v.string()),
    openerId: v.nullable(v.string()),
    lastActive: v.number(),
});

/** Normal tabs only: whatever is incognito is dropped here, before it can reach the disk. */
export class TabsRepository {
    constructor(
        private readonly database: Database,
        private readonly keyValues: KeyValues,
    ) {}

    async load(): Promise<{ tabs: Tab[]; activeId: string | null }> {
        const [rows, activeId] = await Promise.all([
            this.database.query('SELECT * FROM tabs ORDER BY rowid'),
            this.keyValues.get(ACTIVE_TAB_KEY),
        ]);
        return { tabs: validRows(rows, TabRow).map(row => ({ ...row, incognito: false })), activeId };
    }

    save(changed: Tab[], closedIds: string[]): Promise<void> {
        return this.database.transact([
            ...changed.flatMap(({ incognito, ...row }) => (incognito ? [] : [upsert('tabs', 'id', row)])),
            ...closedIds.map((id): SqlStatement => ['DELETE FROM tabs WHERE id = ?', [id]]),
        ]);
    }

    async saveActive(tab: Tab): Promise<void> {
        if (!tab.incognito) {
            await this.keyValues.set(ACTIVE_TAB_KEY, tab.id);
        }
    }

    /** A tab's back-and-forward list, as the web view wrote it. */
    async loadState(tabId: string): Promise<string | null> {
        const [row] = await this.database.query('SELECT state FROM tabStates WHERE tabId = ?', [tabId]);
        return typeof row?.state === 'string' ? row.state : null;
    }

    async saveState(tabId: string, state: string): Promise<void> {
        await this.database.query('INSERT OR REPLACE INTO tabStates SELECT id, ? FROM tabs WHERE id = ?', [
            state,
            tabId,
        ]);
    }
}
