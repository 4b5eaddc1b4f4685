export const blocker = [
    `CREATE TABLE customRules (
        id TEXT PRIMARY KEY,
        text TEXT NOT NULL,
        valid INTEGER NOT NULL,
        position INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL,
        deleted INTEGER NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE blockedCounts (
        day TEXT PRIMARY KEY,
        count INTEGER NOT NULL
    )`,
];
