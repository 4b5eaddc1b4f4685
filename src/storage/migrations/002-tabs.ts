export const tabs = [
    'ALTER TABLE tabs ADD COLUMN position INTEGER NOT NULL DEFAULT 0',
    `CREATE TABLE tabGroups (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        color TEXT NOT NULL,
        position INTEGER NOT NULL
    )`,
    `CREATE TABLE tabThumbnails (
        tabId TEXT PRIMARY KEY REFERENCES tabs ON DELETE CASCADE,
        thumbnail TEXT NOT NULL
    )`,
    `CREATE TRIGGER thumbnailOutdated AFTER UPDATE OF url ON tabs WHEN new.url <> old.url BEGIN
        DELETE FROM tabThumbnails WHERE tabId = new.id;
    END`,
];
