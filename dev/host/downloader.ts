import { DEFAULTS } from '../../src/constants/defaults';
import { type DownloadServices, Downloads } from '../../src/runtime/downloads/downloads';
import { Watched } from '../../src/runtime/watched';
import type { Connection } from '../../src/services/network';
import type { Battery } from '../../src/services/power';
import { DownloadsRepository } from '../../src/storage/downloads';
import { migrate } from '../../src/storage/migrations';
import { nodeCrypto } from './crypto';
import { createFiles } from './files';
import { NodeHttp } from './http';
import { Sqlite } from './sqlite';

/** The app's download runner with no screen or web view, on real files, SQLite and loopback HTTP. */
export class Downloader {
    readonly settings = new Watched(DEFAULTS.settings);
    readonly connection = new Watched<Connection>('unmetered');
    readonly battery = new Watched<Battery>({ percent: 80, isPluggedIn: false });
    readonly logged: unknown[] = [];
    readonly services: DownloadServices;
    readonly repository: DownloadsRepository;
    readonly downloads: Downloads;
    private readonly sqlite: Sqlite;
    private readonly http = new NodeHttp({ sitesPort: 0, loopbackOnly: true });

    constructor(readonly folder: string) {
        const { connection, battery, http } = this;
        this.sqlite = new Sqlite(folder);
        this.repository = new DownloadsRepository(this.sqlite.open('winnow.db'));
        this.services = {
            clock: { now: Date.now, sinceBoot: () => performance.now() },
            crypto: { ...nodeCrypto },
            files: { ...createFiles(folder), pickFolder: async () => null },
            http: { send: request => http.send(request) },
            logger: { error: (_, cause) => this.logged.push(cause) },
            network: { connection: async () => connection.value, onChange: listener => connection.watch(listener) },
            power: { battery: async () => battery.value, onChange: listener => battery.watch(listener) },
            scheduler: {
                yield: async () => {},
                after(milliseconds, task) {
                    const timer = setTimeout(task, milliseconds);
                    return () => clearTimeout(timer);
                },
            },
        };
        const noCookies = { beforeHop: async () => ({}), afterHop: async () => {} };
        this.downloads = new Downloads(this.services, this.repository, this.settings, () => noCookies);
    }

    async start(): Promise<this> {
        await migrate(this.sqlite.open('winnow.db'));
        await this.downloads.load();
        return this;
    }

    /** As when the app is killed: nothing more is stored or fetched, and no call for a file returns. */
    kill(): void {
        const { files, scheduler } = this.services;
        this.sqlite.closeAll();
        this.http.setOnline(false);
        scheduler.after = () => () => {};
        Object.keys(files).forEach(method => Object.assign(files, { [method]: () => new Promise(() => {}) }));
    }
}
