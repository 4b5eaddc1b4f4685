export const browser = [
    `CREATE TABLE settings (
        key TEXT PRIMARY KEY,
        value TEXT NOT NULL,
        updatedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE siteSettings (
        origin TEXT PRIMARY KEY,
        overrides TEXT NOT NULL,
        updatedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE tabs (
        id TEXT PRIMARY KEY,
        url TEXT NOT NULL,
        title TEXT NOT NULL,
        groupId TEXT,
        openerId TEXT,
        lastActive INTEGER NOT NULL
    )`,
    `CREATE TABLE tabStates (
        tabId TEXT PRIMARY KEY REFERENCES tabs ON DELETE CASCADE,
        state TEXT NOT NULL
    )`,
    // A state is saved a moment after its address. Were the app killed in between, the tab would wake a page behind.
    `CREATE TRIGGER tabMoved AFTER UPDATE OF url ON tabs WHEN new.url <> old.url BEGIN
        DELETE FROM tabStates WHERE tabId = new.id;
    END`,
    `CREATE TABLE filterLists (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        sourceUrl TEXT NOT NULL UNIQUE,
        enabled INTEGER NOT NULL,
        lastFetched INTEGER,
        ruleCount INTEGER NOT NULL,
        skippedCount INTEGER NOT NULL,
        etag TEXT,
        failure TEXT
    )`,
];
