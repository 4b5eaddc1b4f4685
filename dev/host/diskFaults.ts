import { readFileSync, writeFileSync } from 'node:fs';
import { Database as Connection } from 'node-sqlite3-wasm';
import type { Database } from '../../src/services/storage';

const MOST_PAGES = 2 ** 30;

/** From now on the file cannot grow, and SQLite fails a write that needs it to as it does on a full disk. */
export async function fillDisk(database: Database): Promise<void> {
    await database.query('VACUUM');
    // SQLite raises a limit that is too low to the file's present size.
    await database.query('PRAGMA max_page_count = 1');
}

export async function freeDisk(database: Database): Promise<void> {
    await database.query(`PRAGMA max_page_count = ${MOST_PAGES}`);
}

/** Overwrites the first page of one table, in a database that is closed. */
export function damageTable(path: string, table: string): void {
    const connection = new Connection(path);
    const sql = 'SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?';
    const [page, size] = Object.values(connection.get(sql, table) ?? {}).map(Number);
    connection.close();
    writeFileSync(path, readFileSync(path).fill(0xff, (page - 1) * size, page * size));
}
