import { nodeCrypto } from '../../dev/host/crypto';
import { createKeyValues } from '../../dev/host/keyValues';
import { Sqlite } from '../../dev/host/sqlite';
import { createStorage } from '../../src/storage';
import { scratchFolder } from './files';

/** The real repositories, on real SQLite files. */
export async function openStorage(folder = scratchFolder()) {
    const sql = new Sqlite(folder);
    const storage = createStorage({ crypto: nodeCrypto, sql, keyValues: createKeyValues(sql.open('key-values.db')) });
    await storage.prepare();
    return { storage, database: sql.open('winnow.db') };
}
