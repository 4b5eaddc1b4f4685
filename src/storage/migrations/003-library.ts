/**
 * The search index of a table's `terms`, and the triggers that keep it true. It lists rows by `seq`, so a search
 * reads the newest matches and stops. With 'secure-delete', what is deleted leaves the index at once.
 */
function searchIndex(table: string): string[] {
    const index = `${table}Search`;
    const add = `INSERT INTO ${index} (rowid, terms) VALUES (new.seq, new.terms);`;
    const drop = `INSERT INTO ${index} (${index}, rowid, terms) VALUES ('delete', old.seq, old.terms);`;
    return [
        `CREATE VIRTUAL TABLE ${index} USING fts5 (
            terms, content = ${table}, content_rowid = seq,
            tokenize = ascii, prefix = '1 2 3', detail = none, columnsize = 0
        )`,
        `INSERT INTO ${index} (${index}, rank) VALUES ('secure-delete', 1)`,
        `CREATE TRIGGER ${table}Added AFTER INSERT ON ${table} BEGIN ${add} END`,
        `CREATE TRIGGER ${table}Removed AFTER DELETE ON ${table} BEGIN ${drop} END`,
        `CREATE TRIGGER ${table}Changed AFTER UPDATE ON ${table}
         WHEN new.seq <> old.seq OR new.terms <> old.terms BEGIN ${drop} ${add} END`,
    ];
}

/** A record that comes back, as by Undo, is no longer deleted. */
function revival(table: string): string {
    return `CREATE TRIGGER ${table}Revived AFTER INSERT ON ${table} BEGIN
        DELETE FROM tombstones WHERE category = '${table}' AND id = new.id;
    END`;
}

export const library = [
    // All that is left of a deleted record, so that other devices can be told of it.
    `CREATE TABLE tombstones (
        category TEXT NOT NULL,
        id TEXT NOT NULL,
        updatedAt INTEGER NOT NULL,
        PRIMARY KEY (category, id)
    ) WITHOUT ROWID`,

    `CREATE TABLE bookmarks (
        seq INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        parentId TEXT,
        isFolder INTEGER NOT NULL,
        title TEXT NOT NULL,
        url TEXT,
        position INTEGER NOT NULL,
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL,
        host TEXT NOT NULL,
        terms TEXT NOT NULL
    )`,
    'CREATE INDEX bookmarksByFolder ON bookmarks (parentId, isFolder DESC, position)',
    'CREATE INDEX bookmarksByAge ON bookmarks (isFolder, createdAt)',
    'CREATE INDEX bookmarksByAddress ON bookmarks (host, url)',
    ...searchIndex('bookmarks'),
    revival('bookmarks'),

    // `seq` is the time of the last visit, or the next free number after it.
    `CREATE TABLE history (
        seq INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        url TEXT NOT NULL UNIQUE,
        title TEXT NOT NULL,
        visitedAt INTEGER NOT NULL,
        visitCount INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL,
        host TEXT NOT NULL,
        terms TEXT NOT NULL
    )`,
    'CREATE INDEX historyByHost ON history (host)',
    'CREATE INDEX historyByVisits ON history (visitCount, terms) WHERE visitCount > 2',
    ...searchIndex('history'),
    revival('history'),

    `CREATE TABLE siteIcons (
        host TEXT PRIMARY KEY,
        fetchedAt INTEGER NOT NULL,
        dataUri TEXT NOT NULL
    )`,
];
