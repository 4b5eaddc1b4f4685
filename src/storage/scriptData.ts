import * as v from 'valibot';
import type { ScriptHost } from '../core/userscripts/hosts';
import type { ValueChange } from '../core/userscripts/protocol';
import type { Database, SqlStatement } from '../services/storage';
import { Flag, upsert, validRows } from './rows';

const ValueRow = v.object({ scriptId: v.string(), key: v.string(), value: v.string() });
const HostRow = v.object({
    scriptId: v.string(),
    host: v.string(),
    ruling: v.nullable(v.picklist(['allowed', 'blocked'])),
    contacted: Flag,
});

/** What scripts gather as they run. None of it leaves the device. */
export class ScriptDataRepository {
    constructor(private readonly database: Database) {}

    async loadValues(): Promise<v.InferOutput<typeof ValueRow>[]> {
        return validRows(await this.database.query('SELECT * FROM scriptValues ORDER BY rowid'), ValueRow);
    }

    changeValues(scriptId: string, changes: ValueChange[]): Promise<void> {
        return this.database.transact(
            changes.map(([key, value]): SqlStatement => {
                return value === null
                    ? ['DELETE FROM scriptValues WHERE scriptId = ? AND key = ?', [scriptId, key]]
                    : upsert('scriptValues', 'scriptId, key', { scriptId, key, value });
            }),
        );
    }

    async loadHosts(): Promise<ScriptHost[]> {
        return validRows(await this.database.query('SELECT * FROM scriptHosts ORDER BY rowid'), HostRow);
    }

    saveHosts(hosts: ScriptHost[]): Promise<void> {
        return this.database.transact([
            ...hosts.map(host => upsert('scriptHosts', 'scriptId, host', host)),
            ['DELETE FROM scriptHosts WHERE ruling IS NULL AND NOT contacted'],
        ]);
    }
}
