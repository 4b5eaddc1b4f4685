export const assistant = [
    `CREATE TABLE models (
        id TEXT PRIMARY KEY,
        provider TEXT NOT NULL,
        baseUrl TEXT NOT NULL,
        modelName TEXT NOT NULL,
        label TEXT NOT NULL,
        keyRef TEXT NOT NULL
    )`,
    'CREATE TABLE systemPrompts (id TEXT PRIMARY KEY, name TEXT NOT NULL, systemText TEXT NOT NULL)',
    `CREATE TABLE chats (
        id TEXT PRIMARY KEY,
        pageUrl TEXT,
        host TEXT NOT NULL,
        title TEXT NOT NULL,
        modelId TEXT NOT NULL,
        promptId TEXT,
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL
    )`,
    'CREATE INDEX chatsByTime ON chats (updatedAt)',
    `CREATE TABLE messages (
        id TEXT PRIMARY KEY,
        chatId TEXT NOT NULL REFERENCES chats ON DELETE CASCADE,
        role TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        status TEXT NOT NULL,
        problem TEXT,
        text TEXT NOT NULL,
        reasoning TEXT NOT NULL,
        page TEXT
    )`,
    'CREATE INDEX messagesByChat ON messages (chatId)',
];
