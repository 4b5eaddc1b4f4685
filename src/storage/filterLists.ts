import * as v from 'valibot';
import { type FilterList, LIST_FAILURES } from '../core/filters/list';
import type { Database, KeyValues } from '../services/storage';
import { Flag, Json, upsert, validRows } from './rows';

const SEEDED_KEY = 'listsSeeded';

const Reason = v.picklist(LIST_FAILURES);
const ListRow = v.object({
    id: v.string(),
    name: v.string(),
    sourceUrl: v.string(),
    enabled: Flag,
    lastFetched: v.nullable(v.number()),
    ruleCount: v.number(),
    skippedCount: v.number(),
    etag: v.nullable(v.string()),
    failure: v.nullable(Json(v.object({ reason: Reason, at: v.number() }))),
});

export class FilterListsRepository {
    constructor(
        private readonly database: Database,
        private readonly keyValues: KeyValues,
    ) {}

    /** A new install gets `initial`, once: a user who removes every list is left with none. */
    async load(initial: () => FilterList[]): Promise<FilterList[]> {
        const rows = await this.database.query('SELECT * FROM filterLists ORDER BY rowid');
        if (rows.length > 0 || (await this.keyValues.get(SEEDED_KEY))) {
            return validRows(rows, ListRow);
        }
        const lists = initial();
        await this.save(...lists);
        await this.keyValues.set(SEEDED_KEY, 'yes');
        return lists;
    }

    save(...lists: FilterList[]): Promise<void> {
        return this.database.transact(lists.map(list => upsert('filterLists', 'id', list)));
    }

    async remove(id: string): Promise<void> {
        await this.database.query('DELETE FROM filterLists WHERE id = ?', [id]);
    }
}
