export const userscripts = [
    // The name, version, patterns and grants are read from the source. A deleted script keeps only its id and time.
    `CREATE TABLE userscripts (
        id TEXT PRIMARY KEY,
        enabled INTEGER NOT NULL DEFAULT 0,
        confirmed INTEGER NOT NULL DEFAULT 0,
        deleted INTEGER NOT NULL DEFAULT 0,
        updatedAt INTEGER NOT NULL,
        lastChecked INTEGER,
        checkFailed INTEGER NOT NULL DEFAULT 0,
        installUrl TEXT,
        source TEXT,
        assets TEXT
    )`,
    `CREATE TABLE scriptVersions (
        scriptId TEXT NOT NULL REFERENCES userscripts ON DELETE CASCADE ON UPDATE CASCADE,
        role TEXT NOT NULL CHECK (role IN ('previous', 'offered')),
        version TEXT NOT NULL,
        source TEXT NOT NULL,
        assets TEXT,
        PRIMARY KEY (scriptId, role)
    )`,
    `CREATE TABLE scriptValues (
        scriptId TEXT NOT NULL REFERENCES userscripts ON DELETE CASCADE ON UPDATE CASCADE,
        key TEXT NOT NULL,
        value TEXT NOT NULL,
        PRIMARY KEY (scriptId, key)
    )`,
    `CREATE TABLE scriptHosts (
        scriptId TEXT NOT NULL REFERENCES userscripts ON DELETE CASCADE ON UPDATE CASCADE,
        host TEXT NOT NULL,
        ruling TEXT,
        contacted INTEGER NOT NULL,
        PRIMARY KEY (scriptId, host)
    )`,
];
