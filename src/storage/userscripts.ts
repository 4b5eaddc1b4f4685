import * as v from 'valibot';
import { parseHeader } from '../core/userscripts/header';
import type { Assets, Userscript } from '../core/userscripts/script';
import type { Database, SqlStatement } from '../services/storage';
import { Flag, Json, upsert, validRows } from './rows';

export type VersionRole = 'previous' | 'offered';

/** Code that is kept beside the installed one. */
export interface KeptVersion {
    version: string;
    source: string;
    assets: Assets | null;
}

/** Null drops the version of that role. */
export type KeptVersions = Partial<Record<VersionRole, KeptVersion | null>>;

const StoredAssets = Json(
    v.object({
        requires: v.array(v.string()),
        resources: v.array(v.object({ name: v.string(), mimeType: v.string(), base64: v.string() })),
    }),
);
const ScriptRow = v.object({
    id: v.string(),
    source: v.string(),
    assets: StoredAssets,
    installUrl: v.nullable(v.string()),
    enabled: Flag,
    confirmed: Flag,
    updatedAt: v.number(),
    lastChecked: v.nullable(v.number()),
    checkFailed: Flag,
    offeredVersion: v.nullable(v.string()),
    previousVersion: v.nullable(v.string()),
});
const VersionRow = v.object({ version: v.string(), source: v.string(), assets: v.nullable(StoredAssets) });

export class UserscriptsRepository {
    constructor(private readonly database: Database) {}

    async load(): Promise<Userscript[]> {
        const rows = await this.database.query(
            `SELECT *,
                (SELECT version FROM scriptVersions WHERE scriptId = id AND role = 'offered') AS offeredVersion,
                (SELECT version FROM scriptVersions WHERE scriptId = id AND role = 'previous') AS previousVersion
             FROM userscripts WHERE NOT deleted ORDER BY rowid`,
        );
        return validRows(rows, ScriptRow).flatMap(row => {
            const header = parseHeader(row.source);
            return 'refused' in header ? [] : { ...row, header };
        });
    }

    async loadVersion(scriptId: string, role: VersionRole): Promise<KeptVersion | undefined> {
        const sql = 'SELECT * FROM scriptVersions WHERE scriptId = ? AND role = ?';
        return validRows(await this.database.query(sql, [scriptId, role]), VersionRow)[0];
    }

    /** The code, which can run to megabytes, is written only if it is not that of `before`. */
    save(script: Userscript, before: Userscript | undefined, versions: KeptVersions): Promise<void> {
        const { id, source, assets, installUrl, enabled, confirmed, updatedAt, lastChecked, checkFailed } = script;
        const code = before?.source === source && before.assets === assets ? {} : { source, assets };
        const state = { installUrl, enabled, confirmed, updatedAt, lastChecked, checkFailed, deleted: false };
        return this.database.transact([
            upsert('userscripts', 'id', { id, ...state, ...code }),
            ...Object.entries(versions).map(([role, kept]): SqlStatement => {
                return kept
                    ? upsert('scriptVersions', 'scriptId, role', { scriptId: id, role, ...kept })
                    : ['DELETE FROM scriptVersions WHERE scriptId = ? AND role = ?', [id, role]];
            }),
        ]);
    }

    /** Its values, hosts and other versions follow it. */
    changeId(from: string, to: string): Promise<void> {
        return this.database.transact([
            ['DELETE FROM userscripts WHERE id = ?', [to]],
            ['UPDATE userscripts SET id = ? WHERE id = ?', [to, from]],
        ]);
    }

    /** Its values, hosts and other versions go with it. */
    remove(id: string, updatedAt: number): Promise<void> {
        return this.database.transact([
            ['DELETE FROM userscripts WHERE id = ?', [id]],
            upsert('userscripts', 'id', { id, updatedAt, deleted: true }),
        ]);
    }
}
