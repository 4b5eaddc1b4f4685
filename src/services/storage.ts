export type SqlValue = string | number | ArrayBuffer | null;
export type SqlRow = Record<string, SqlValue>;
export type SqlStatement = [sql: string, parameters?: SqlValue[]];

/** One SQLite file. Calls run one at a time, in the order made, and each string holds one statement. */
export interface Database {
    query(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
    /** Applies all of the statements or none. */
    transact(statements: SqlStatement[]): Promise<void>;
    /** Deletes the file. The next call finds an empty database. */
    destroy(): Promise<void>;
    /** Gives the file another name, without reading it. The next call finds an empty database. */
    moveTo(name: string): Promise<void>;
}

export interface Sql {
    open(name: string): Database;
}

/** For values of a few bytes. */
export interface KeyValues {
    get(key: string): Promise<string | null>;
    set(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
    clear(): Promise<void>;
}
