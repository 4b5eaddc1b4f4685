export type SqlValue = string | number | ArrayBuffer | null;
export type SqlRow = Record<string, SqlValue>;
export type SqlStatement = [sql: string, parameters?: SqlValue[]];

/** One SQLite file. Calls run one at a time, in the order made, and each string holds one statement. */
export interface Database {
    query(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
    /** Applies all of the statements or none. */
    transact(statements: SqlStatement[]): Promise<void>;
    /** Closes the database and deletes its file. */
    destroy(): Promise<void>;
}

export interface Sql {
    open(name: string): Database;
}

/** For values of a few bytes. */
export interface KeyValues {
    get(key: string): Promise<string | null>;
    set(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
}
