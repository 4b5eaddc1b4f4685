import { join } from 'node:path';
import type { HttpExchange } from '../../src/services/http';
import type { AppFunctions, HostApi } from '../protocol';
import { createCommands } from './chromium/commands';
import { Engine } from './chromium/engine';
import { nodeCrypto } from './crypto';
import { createFiles } from './files';
import { NodeHttp } from './http';
import { createKeyValues } from './keyValues';
import { chromiumReachFlags, type Reach } from './reach';
import { Sqlite } from './sqlite';

interface RunOptions {
    folder: string;
    chromium: string;
    reach: Reach;
}

function httpByHandle(http: NodeHttp): HostApi['http'] {
    const exchanges = new Map<string, HttpExchange>();
    const find = async (id: string): Promise<HttpExchange> =>
        exchanges.get(id) ?? Promise.reject(new Error('The exchange is closed'));
    return {
        send(id, request) {
            const exchange = http.send(request);
            exchanges.set(id, exchange);
            return exchange.head;
        },
        readText: async id => (await find(id)).readText(),
        readBase64: async id => (await find(id)).readBase64(),
        writeTo: async (id, ...args) => (await find(id)).writeTo(...args),
        async close(id) {
            exchanges.get(id)?.close();
            exchanges.delete(id);
        },
    };
}

/** What the host holds for one run of the app, and drops when the app is killed. */
export class AppRun {
    readonly api: HostApi;
    private readonly sqlite: Sqlite;
    private readonly http: NodeHttp;

    static async start(options: RunOptions, app: AppFunctions): Promise<AppRun> {
        const { chromium, folder, reach } = options;
        return new AppRun(
            options,
            await Engine.start(chromium, join(folder, 'web-view'), chromiumReachFlags(reach), app),
        );
    }

    private constructor(
        { folder, reach }: RunOptions,
        readonly engine: Engine,
    ) {
        const sqlite = (this.sqlite = new Sqlite(folder));
        const http = (this.http = new NodeHttp(reach));
        this.api = {
            commands: createCommands(engine),
            crypto: nodeCrypto,
            database: {
                query: (name, sql, parameters) => sqlite.open(name).query(sql, parameters ?? []),
                transact: (name, statements) => sqlite.open(name).transact(statements),
                destroy: name => sqlite.open(name).destroy(),
                moveTo: (name, newName) => sqlite.open(name).moveTo(newName),
            },
            files: createFiles(folder),
            http: httpByHandle(http),
            keyValues: createKeyValues(sqlite.open('key-values.db')),
            network: {
                async setOnline(isOnline) {
                    http.setOnline(isOnline);
                    engine.isOnline = isOnline;
                },
            },
            // Stands for the system's keystore, so it is no file of the app's.
            secrets: createKeyValues(sqlite.open('keystore.db')),
            views: {
                capabilities: () => engine.capabilities(),
                mount: (props, viewport) => engine.mount(props, viewport),
                unmount: tabId => engine.unmount(tabId),
                resize: async (tabId, viewport) => (await engine.whenMounted(tabId))?.screen.resize(viewport),
                input: async (tabId, input) => engine.tab(tabId)?.screen.input(input),
            },
        };
    }

    async kill(): Promise<void> {
        this.http.setOnline(false);
        this.sqlite.closeAll();
        await this.engine.close();
    }
}
