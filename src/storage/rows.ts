import * as v from 'valibot';
import type { SqlRow, SqlStatement, SqlValue } from '../services/storage';

export const Flag = v.pipe(
    v.number(),
    v.transform(flag => flag !== 0),
);

export function Json<Output>(schema: v.GenericSchema<unknown, Output>): v.GenericSchema<string, Output> {
    return v.pipe(v.string(), v.parseJson(), schema);
}

/** Checks each row as it is read, so that one bad record costs only itself. */
export function validRows<Output>(rows: SqlRow[], schema: v.GenericSchema<unknown, Output>): Output[] {
    return rows.flatMap(row => {
        const result = v.safeParse(schema, row);
        return result.success ? [result.output] : [];
    });
}

function toSqlValue(value: unknown): SqlValue {
    if (typeof value === 'boolean') {
        return Number(value);
    }
    const fits =
        value === null || typeof value === 'string' || typeof value === 'number' || value instanceof ArrayBuffer;
    return fits ? value : JSON.stringify(value);
}

/** Inserts a record, or updates it in its place. Its field names become column names, so they must be our own. */
export function upsert(table: string, key: string, record: object): SqlStatement {
    const columns = Object.keys(record);
    const updates = columns.map(column => `${column} = excluded.${column}`);
    return [
        `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
         ON CONFLICT (${key}) DO UPDATE SET ${updates.join()}`,
        Object.values(record).map(toSqlValue),
    ];
}
