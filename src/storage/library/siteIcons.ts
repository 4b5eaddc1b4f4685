import type { Database, SqlStatement } from '../../services/storage';

function isRemembered(host: string): string {
    return `(EXISTS (SELECT 1 FROM history WHERE host = ${host}) OR EXISTS (SELECT 1 FROM bookmarks WHERE host = ${host}))`;
}

export const DROP_UNUSED_ICONS: SqlStatement = [`DELETE FROM siteIcons WHERE NOT ${isRemembered('siteIcons.host')}`];

/** An icon tells of a visit, so a host has one only for as long as it is in the history or the bookmarks. */
export class SiteIconsRepository {
    constructor(private readonly database: Database) {}

    async load(host: string): Promise<string | null> {
        const [row] = await this.database.query('SELECT dataUri FROM siteIcons WHERE host = ?', [host]);
        return typeof row?.dataUri === 'string' ? row.dataUri : null;
    }

    /** Whether an icon would be kept for a host that has had none since `since`. */
    async wants(host: string, since: number): Promise<boolean> {
        const isFresh = 'EXISTS (SELECT 1 FROM siteIcons WHERE host = ?1 AND fetchedAt >= ?2)';
        const sql = `SELECT 1 WHERE ${isRemembered('?1')} AND NOT ${isFresh}`;
        return (await this.database.query(sql, [host, since])).length > 0;
    }

    async save(host: string, dataUri: string, now: number): Promise<void> {
        const sql = `INSERT OR REPLACE INTO siteIcons SELECT ?1, ?2, ?3 WHERE ${isRemembered('?1')}`;
        await this.database.query(sql, [host, now, dataUri]);
    }
}
