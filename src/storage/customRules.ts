import * as v from 'valibot';
import type { CustomRule } from '../core/blocker/customRules';
import type { Database, SqlStatement } from '../services/storage';
import { Flag, upsert, validRows } from './rows';

const RuleRow = v.object({
    id: v.string(),
    text: v.string(),
    valid: Flag,
    position: v.number(),
    updatedAt: v.number(),
});

export class CustomRulesRepository {
    constructor(private readonly database: Database) {}

    async load(): Promise<CustomRule[]> {
        const sql = 'SELECT * FROM customRules WHERE NOT deleted ORDER BY position, updatedAt, id';
        return validRows(await this.database.query(sql), RuleRow);
    }

    /** A removed rule leaves a tombstone without its text, from which other devices learn of the removal. */
    save(changed: CustomRule[], removed: CustomRule[], now: number): Promise<void> {
        const bury = `UPDATE customRules SET deleted = 1, text = '', updatedAt = ? WHERE id = ?`;
        return this.database.transact([
            ...changed.map(rule => upsert('customRules', 'id', rule)),
            ...removed.map(({ id }): SqlStatement => [bury, [now, id]]),
        ]);
    }
}
