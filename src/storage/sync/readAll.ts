import type * as v from 'valibot';
import type { Database, SqlValue } from '../../services/storage';
import { validRows } from '../rows';

const READ_BATCH = 300;

/** Reads any number of rows without holding the thread. `select` has to give an `id`, and end in a WHERE clause. */
export async function readAll<Row>(
    database: Database,
    select: string,
    parameters: SqlValue[],
    schema: v.GenericSchema<unknown, Row>,
): Promise<Row[]> {
    const sql = `${select} AND id > ? ORDER BY id LIMIT ${READ_BATCH}`;
    const found: Row[] = [];
    let rows = await database.query(sql, [...parameters, '']);
    while (rows.length > 0) {
        found.push(...validRows(rows, schema));
        rows = rows.length < READ_BATCH ? [] : await database.query(sql, [...parameters, rows[READ_BATCH - 1].id]);
    }
    return found;
}
