import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { Database as Connection } from 'node-sqlite3-wasm';
import type { Database, Sql, SqlRow, SqlValue } from '../../src/services/storage';

/** A database is its file and, in the middle of a write, a journal beside it. */
const SUFFIXES = ['-journal', ''];

function run(connection: Connection, sql: string, parameters: SqlValue[] = []): SqlRow[] {
    const bound = parameters.map(value => (typeof value === 'object' && value ? new Uint8Array(value) : value));
    const rows: Record<string, unknown>[] = connection.all(sql, bound);
    for (const row of rows) {
        for (const [column, value] of Object.entries(row)) {
            if (typeof value === 'object' && value) {
                row[column] = (value as Uint8Array).slice().buffer;
            }
        }
    }
    return rows as SqlRow[];
}

/** Real SQLite files in a folder. */
export class Sqlite implements Sql {
    private readonly connections = new Map<string, Connection>();
    private isClosed = false;

    constructor(private readonly folder: string) {}

    open(name: string): Database {
        const path = join(this.folder, name);
        return {
            query: async (sql, parameters) => run(this.connect(path), sql, parameters),
            transact: async statements => {
                const connection = this.connect(path);
                connection.exec('BEGIN');
                try {
                    statements.forEach(([sql, parameters]) => run(connection, sql, parameters ?? []));
                    connection.exec('COMMIT');
                } finally {
                    if (connection.inTransaction) {
                        connection.exec('ROLLBACK');
                    }
                }
            },
            destroy: async () => {
                this.disconnect(path);
                SUFFIXES.forEach(suffix => rmSync(path + suffix, { force: true }));
            },
            moveTo: async newName => {
                this.disconnect(path);
                for (const suffix of SUFFIXES.filter(each => existsSync(path + each))) {
                    renameSync(path + suffix, join(this.folder, newName + suffix));
                }
            },
        };
    }

    /** As when the app is killed: whatever it still tries to write is lost. */
    closeAll(): void {
        this.isClosed = true;
        this.connections.forEach(connection => connection.close());
        this.connections.clear();
    }

    private disconnect(path: string): void {
        this.connect(path).close();
        this.connections.delete(path);
    }

    private connect(path: string): Connection {
        if (this.isClosed) {
            throw new Error('The app has been killed');
        }
        let connection = this.connections.get(path);
        if (!connection) {
            // This build of SQLite locks with a folder, which a killed host leaves behind.
            rmSync(`${path}.lock`, { recursive: true, force: true });
            connection = new Connection(path);
            this.connections.set(path, connection);
        }
        return connection;
    }
}
