export const privacy = [
    'CREATE TABLE usageCounts (name TEXT PRIMARY KEY, count INTEGER NOT NULL)',
    `CREATE TABLE faults (
        what TEXT NOT NULL,
        trace TEXT NOT NULL,
        count INTEGER NOT NULL,
        lastDay TEXT NOT NULL,
        UNIQUE (what, trace)
    )`,
];
