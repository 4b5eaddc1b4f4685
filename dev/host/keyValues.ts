import type { Database, KeyValues, SqlRow } from '../../src/services/storage';

/** Like async-storage on the phone, this keeps its values in an SQLite file. */
export function createKeyValues(database: Database): KeyValues {
    async function query(sql: string, ...parameters: string[]): Promise<SqlRow[]> {
        await database.query('CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT)');
        return database.query(sql, parameters);
    }

    return {
        async get(key) {
            const [row] = await query('SELECT value FROM entries WHERE key = ?', key);
            return row ? String(row.value) : null;
        },
        async set(key, value) {
            await query('INSERT OR REPLACE INTO entries VALUES (?, ?)', key, value);
        },
        async remove(key) {
            await query('DELETE FROM entries WHERE key = ?', key);
        },
        async clear() {
            await query('DELETE FROM entries');
        },
    };
}
