import { type DB, open, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { KeyValues, Sql, SqlRow } from '../services/storage';
import { fileSystem } from './onFirstUse';

/** The journal goes first: left behind, it would be taken for that of the next database of this name. */
async function moveDatabase(path: string, newName: string): Promise<void> {
    const folder = path.slice(0, path.lastIndexOf('/'));
    for (const suffix of ['-journal', '']) {
        if (await fileSystem().exists(path + suffix)) {
            await fileSystem().mv(path + suffix, `${folder}/${newName}${suffix}`);
        }
    }
}

export const sql: Sql = {
    open(name) {
        // op-sqlite starts a batch a moment later than a query, which could overtake it.
        const inOrder = new Mutex();
        let connection: DB | undefined;
        const connect = (): DB => (connection ??= open({ name }));

        function giveUpConnection(): DB {
            const last = connect();
            connection = undefined;
            return last;
        }

        return {
            query: (text, parameters) =>
                inOrder.runExclusive(async () => (await connect().execute(text, parameters)).rows as SqlRow[]),
            async transact(statements) {
                const batch = statements.map(([text, parameters]): SQLBatchTuple =>
                    parameters?.length ? [text, parameters] : [text],
                );
                await inOrder.runExclusive(() => (batch.length > 0 ? connect().executeBatch(batch) : undefined));
            },
            destroy: () => inOrder.runExclusive(() => giveUpConnection().delete()),
            moveTo: newName =>
                inOrder.runExclusive(() => {
                    const last = giveUpConnection();
                    const path = last.getDbPath();
                    last.close();
                    return moveDatabase(path, newName);
                }),
        };
    },
};

export function createKeyValues(): KeyValues {
    const storage = createAsyncStorage('winnow');
    return {
        get: key => storage.getItem(key),
        set: (key, value) => storage.setItem(key, value),
        remove: key => storage.removeItem(key),
        clear: () => storage.clear(),
    };
}
