import { DEFAULTS } from '../src/constants/defaults';
import type { ListOffer } from '../src/core/filters/list';
import { CustomRules } from '../src/runtime/blocker/customRules';
import { listCompiler } from '../src/runtime/blocker/listCompiler';
import { FilterLists } from '../src/runtime/blocker/lists';
import { LiveSettings } from '../src/runtime/settings';
import { Sites } from '../src/runtime/sites';
import type { Owners } from '../src/runtime/sync/collections';
import { Sync, type SyncServices } from '../src/runtime/sync/sync';
import { InstalledScripts } from '../src/runtime/userscripts/installed';
import type { Database } from '../src/services/storage';
import { createStorage, type Storage } from '../src/storage';
import { createGoogle } from './app/standIns/google';
import { nodeCrypto } from './host/crypto';
import { createKeyValues } from './host/keyValues';
import { Sqlite } from './host/sqlite';

export interface HeadlessPhone extends Owners {
    sync: Sync;
    storage: Storage;
    database: Database;
    close(): void;
}

const ignore = (): (() => void) => () => {};

/** All that syncs, on real SQLite but with no screen or web view, for tests and benchmarks. No timer ever fires. */
export async function openHeadlessPhone(
    folder: string,
    given: Partial<SyncServices> & Pick<SyncServices, 'http'>,
    initialLists: ListOffer[] = [],
): Promise<HeadlessPhone> {
    const services: SyncServices = {
        clock: { now: Date.now, sinceBoot: () => performance.now() },
        crypto: nodeCrypto,
        google: createGoogle(given.http),
        logger: { error: (what, cause) => process.emitWarning(`${what}: ${cause}`) },
        network: { connection: async () => 'unmetered', onChange: ignore },
        scheduler: { yield: () => new Promise(setImmediate), after: ignore },
        shell: { onForegroundChange: ignore },
        ...given,
    };
    const sql = new Sqlite(folder);
    const database = sql.open('winnow.db');
    await database.query('PRAGMA synchronous = OFF');
    await database.query('PRAGMA journal_mode = MEMORY');
    const storage = createStorage({ ...services, sql, keyValues: createKeyValues(database) });
    await storage.prepare();

    const compile = listCompiler(services, () => 'chromium');
    const customRules = new CustomRules(storage.customRules, services.clock, compile);
    const installed = new InstalledScripts(storage.userscripts, services);
    const owners = {
        customRules,
        lists: new FilterLists(storage, services, compile, customRules, initialLists),
        settings: new LiveSettings(storage.settings, services.clock, DEFAULTS.settings),
        sites: new Sites(storage.sites, services.clock),
        userscripts: { installed, load: () => installed.load() },
    };
    await Promise.all(Object.values(owners).map(owner => owner.load()));
    const sync = new Sync(storage, owners, services);
    await sync.start();
    return { ...owners, sync, storage, database, close: () => sql.closeAll() };
}
