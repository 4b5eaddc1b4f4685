export const downloads = [
    `CREATE TABLE downloads (
        id TEXT PRIMARY KEY,
        url TEXT NOT NULL,
        pageUrl TEXT,
        headers TEXT NOT NULL,
        fileName TEXT NOT NULL,
        isNameGuessed INTEGER NOT NULL,
        folderUri TEXT NOT NULL,
        totalBytes INTEGER,
        receivedBytes INTEGER NOT NULL,
        connections INTEGER NOT NULL,
        state TEXT NOT NULL,
        error TEXT,
        source TEXT,
        segments TEXT NOT NULL,
        fileUri TEXT,
        sha256 TEXT,
        createdAt INTEGER NOT NULL,
        endedAt INTEGER
    )`,
];
