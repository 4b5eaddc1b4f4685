import * as v from 'valibot';
import { type Settings, SettingsSchema } from '../core/settings';
import type { Database } from '../services/storage';
import { Json, upsert, validRows } from './rows';

/** Only what the user has changed is stored, key by key. */
export class SettingsRepository {
    constructor(private readonly database: Database) {}

    async load(): Promise<Partial<Settings>> {
        const rows = await this.database.query('SELECT key, value FROM settings');
        const entries = Object.entries<v.GenericSchema>(SettingsSchema.entries).flatMap(([key, schema]) => {
            const own = rows.filter(row => row.key === key);
            return validRows(own, v.object({ value: Json(schema) })).map(({ value }) => [key, value]);
        });
        return Object.fromEntries(entries);
    }

    save(changes: Partial<Settings>, updatedAt: number): Promise<void> {
        return this.database.transact(
            Object.entries(changes).map(([key, value]) =>
                upsert('settings', 'key', { key, value: JSON.stringify(value), updatedAt }),
            ),
        );
    }
}
