import { type DB, open, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { KeyValues, Sql, SqlRow } from '../services/storage';

export const sql: Sql = {
    open(name) {
        // op-sqlite starts a batch a moment later than a query, which could overtake it.
        const inOrder = new Mutex();
        let connection: DB | undefined;
        const connect = (): DB => (connection ??= open({ name }));
        return {
            query: (text, parameters) =>
                inOrder.runExclusive(async () => (await connect().execute(text, parameters)).rows as SqlRow[]),
            async transact(statements) {
                const batch = statements.map(([text, parameters]): SQLBatchTuple =>
                    parameters?.length ? [text, parameters] : [text],
                );
                await inOrder.runExclusive(() => (batch.length > 0 ? connect().executeBatch(batch) : undefined));
            },
            destroy: () => inOrder.runExclusive(() => connect().delete()),
        };
    },
};

export function createKeyValues(): KeyValues {
    const storage = createAsyncStorage('winnow');
    return {
        get: key => storage.getItem(key),
        set: (key, value) => storage.setItem(key, value),
        remove: key => storage.removeItem(key),
    };
}
