import * as v from 'valibot';
import type { Arrival, Changes, Removal } from '../../core/sync/records';
import { type RuleRecord, settingId, type SettingRecord, type SettingsRecord } from '../../core/sync/rules/settings';
import { isSharedSetting } from '../../core/sync/settingReach';
import type { Database, SqlStatement } from '../../services/storage';
import { Json, upsert, validRows } from '../rows';

const SettingRow = v.object({ updatedAt: v.number(), key: v.string(), value: Json(v.unknown()) });
const RuleRow = v.object({ id: v.string(), updatedAt: v.number(), text: v.string(), position: v.number() });

/** Makes an upsert leave alone a row that does not meet the condition. */
function onlyIf([sql, parameters = []]: SqlStatement, condition: string, updatedAt?: number): SqlStatement {
    return [`${sql} WHERE ${condition}`, [...parameters, updatedAt ?? null]];
}

function store({ before, after }: Arrival<SettingsRecord>): SqlStatement[] {
    const { id, updatedAt } = after;
    if (after.kind === 'setting') {
        const row = { key: after.key, value: JSON.stringify(after.value), updatedAt };
        return [onlyIf(upsert('settings', 'key', row), 'updatedAt = ?', before?.updatedAt)];
    }
    if (after.kind === 'rule') {
        const row = { id, text: after.text, position: after.position, valid: true, deleted: false, updatedAt };
        return [
            ['DELETE FROM customRules WHERE id = ? AND id <> ?', [before?.id ?? null, id]],
            onlyIf(upsert('customRules', 'id', row), 'iif(deleted, NULL, updatedAt) IS ?', before?.updatedAt),
        ];
    }
    return [];
}

function remove(record: Removal<SettingsRecord>): SqlStatement[] {
    const { id, updatedAt, deletedAt } = record;
    if (record.kind === 'setting') {
        return [['DELETE FROM settings WHERE key = ? AND updatedAt = ?', [record.key, updatedAt]]];
    }
    const bury = `UPDATE customRules SET deleted = 1, text = '', updatedAt = ? WHERE id = ?`;
    return record.kind === 'rule' ? [[bury, [deletedAt, id]]] : [];
}

/** The settings that may leave the device, and the custom rules, as records to sync. */
export class SharedSettingsRepository {
    constructor(private readonly database: Database) {}

    async load(): Promise<(SettingRecord | RuleRecord)[]> {
        const settings = validRows(await this.database.query('SELECT * FROM settings'), SettingRow);
        const rules = await this.database.query('SELECT * FROM customRules WHERE NOT deleted ORDER BY position');
        return [
            ...settings
                .filter(({ key }) => isSharedSetting(key))
                .map((row): SettingRecord => ({ id: settingId(row.key), kind: 'setting', ...row })),
            ...validRows(rules, RuleRow).map((row): RuleRecord => ({ ...row, kind: 'rule' })),
        ];
    }

    /** Records of the other kinds are passed over. */
    receive({ arrivals, removals }: Changes<SettingsRecord>): Promise<void> {
        return this.database.transact([...removals.flatMap(remove), ...arrivals.flatMap(store)]);
    }
}
