export const sync = [
    // The file in Drive that each category was last merged with.
    `CREATE TABLE syncFiles (
        category TEXT PRIMARY KEY,
        fileId TEXT NOT NULL,
        checksum TEXT NOT NULL,
        writer TEXT NOT NULL,
        writes TEXT NOT NULL
    )`,
    // `mark` has no type, so that a number stays a number and a text stays a text.
    `CREATE TABLE syncLedger (
        category TEXT NOT NULL,
        id TEXT NOT NULL,
        stamp INTEGER NOT NULL,
        mark NOT NULL,
        PRIMARY KEY (category, id)
    ) WITHOUT ROWID`,
    // A record that takes the id of its twin is live under that id, whatever became of the twin here.
    ...['bookmarks', 'history'].map(
        table => `CREATE TRIGGER ${table}Joined AFTER UPDATE OF id ON ${table} BEGIN
            DELETE FROM tombstones WHERE category = '${table}' AND id = new.id;
        END`,
    ),
    `CREATE TABLE historyClearings (
        id TEXT PRIMARY KEY,
        since INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL,
        reach TEXT NOT NULL CHECK (reach IN ('device', 'everywhere'))
    )`,
];
