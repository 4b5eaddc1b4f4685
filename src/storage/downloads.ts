import * as v from 'valibot';
import { type Download, DOWNLOAD_STATES } from '../core/downloads/download';
import { FAILURE_REASONS } from '../core/downloads/failure';
import type { Database, SqlRow, SqlStatement } from '../services/storage';
import { Flag, Json, upsert, validRows } from './rows';

const BATCH = 100;

const MaybeText = v.nullable(v.string());
const Figure = v.optional(v.number());

const DownloadRow = v.object({
    id: v.string(),
    url: v.string(),
    pageUrl: MaybeText,
    headers: Json(v.record(v.string(), v.string())),
    fileName: v.string(),
    isNameGuessed: Flag,
    folderUri: v.string(),
    totalBytes: v.nullable(v.number()),
    receivedBytes: v.number(),
    connections: v.pipe(v.number(), v.minValue(1)),
    state: v.picklist(DOWNLOAD_STATES),
    error: v.nullable(Json(v.object({ reason: v.picklist(FAILURE_REASONS), status: Figure, neededBytes: Figure }))),
    source: v.nullable(Json(v.object({ url: v.string(), etag: MaybeText, lastModified: MaybeText }))),
    segments: Json(v.array(v.object({ start: v.number(), next: v.number(), end: v.number() }))),
    fileUri: MaybeText,
    sha256: MaybeText,
    createdAt: v.number(),
    endedAt: v.nullable(v.number()),
});

export class DownloadsRepository {
    constructor(private readonly database: Database) {}

    /** Oldest first. They are read in batches, so that checking a long list does not hold up page requests. */
    async load(): Promise<Download[]> {
        const sql = `SELECT rowid AS place, * FROM downloads WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH}`;
        const downloads: Download[] = [];
        let rows: SqlRow[] = [];
        do {
            rows = await this.database.query(sql, [rows[BATCH - 1]?.place ?? 0]);
            downloads.push(...validRows(rows, DownloadRow).map(row => ({ ...row, incognito: false })));
        } while (rows.length === BATCH);
        return downloads;
    }

    /** Incognito downloads are left out. */
    async save(downloads: Download[]): Promise<void> {
        const statements = downloads.flatMap(({ incognito, ...row }) =>
            incognito ? [] : [upsert('downloads', 'id', row)],
        );
        await (statements.length > 0 && this.database.transact(statements));
    }

    async remove(ids: string[]): Promise<void> {
        const statements = ids.map((id): SqlStatement => ['DELETE FROM downloads WHERE id = ?', [id]]);
        await (statements.length > 0 && this.database.transact(statements));
    }
}
