import * as v from 'valibot';
import { type OverridesByOrigin, type SiteOverrides, SiteOverridesSchema } from '../core/sites';
import type { Database } from '../services/storage';
import { Json, upsert, validRows } from './rows';

const SiteRow = v.object({ origin: v.string(), overrides: Json(SiteOverridesSchema) });

export class SitesRepository {
    constructor(private readonly database: Database) {}

    async load(): Promise<OverridesByOrigin> {
        const rows = validRows(await this.database.query('SELECT * FROM siteSettings'), SiteRow);
        return Object.fromEntries(rows.map(({ origin, overrides }) => [origin, overrides]));
    }

    async changedSince(time: number): Promise<string[]> {
        const rows = await this.database.query('SELECT origin FROM siteSettings WHERE updatedAt >= ?', [time]);
        return rows.map(({ origin }) => String(origin));
    }

    remove(origins: string[]): Promise<void> {
        return this.database.transact(origins.map(origin => ['DELETE FROM siteSettings WHERE origin = ?', [origin]]));
    }

    save(origin: string, overrides: SiteOverrides | undefined, updatedAt: number): Promise<void> {
        return overrides
            ? this.database.transact([upsert('siteSettings', 'origin', { origin, overrides, updatedAt })])
            : this.remove([origin]);
    }
}
