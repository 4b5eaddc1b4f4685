import type { Database, SqlStatement } from '../../services/storage';
import { browser } from './001-browser';
import { tabs } from './002-tabs';
import { library } from './003-library';
import { blocker } from './004-blocker';
import { userscripts } from './005-userscripts';
import { downloads } from './006-downloads';
import { assistant } from './007-assistant';
import { privacy } from './008-privacy';
import { sync } from './009-sync';

/** The database's `user_version` counts how many of these it has had. A released one never changes. */
const MIGRATIONS: string[][] = [browser, tabs, library, blocker, userscripts, downloads, assistant, privacy, sync];

export class NewerDatabaseError extends Error {}

export async function migrate(database: Database): Promise<void> {
    const [{ user_version: stored }] = await database.query('PRAGMA user_version');
    const applied = Number(stored);
    if (applied > MIGRATIONS.length) {
        throw new NewerDatabaseError();
    }
    if (applied < MIGRATIONS.length) {
        const statements = [...MIGRATIONS.slice(applied).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
        await database.transact(statements.map((sql): SqlStatement => [sql]));
    }
}
