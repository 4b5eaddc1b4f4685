import { createNanoEvents } from 'nanoevents';
import { DEMO_DEFAULTS } from '../../dev/app/demoDefaults';
import { Phone } from '../../dev/app/phone';
import { createStandIns } from '../../dev/app/standIns';
import { createGoogle } from '../../dev/app/standIns/google';
import { nodeCrypto } from '../../dev/host/crypto';
import { createFiles } from '../../dev/host/files';
import { NodeHttp } from '../../dev/host/http';
import { createKeyValues } from '../../dev/host/keyValues';
import { Sqlite } from '../../dev/host/sqlite';
import { startSites } from '../../dev/sites/startSites';
import { createApp } from '../../src/createApp';

// Jest puts Node's ArrayBuffer in place of the one that typed arrays have here, so a snapshot's bytes would not be one.
global.ArrayBuffer = new Uint32Array().buffer.constructor;

const CAPABILITIES = { blocking: 'requestHook', profiles: true, scriptsByOrigin: true, userAgent: 'wv Chrome/150.1' };

export const EXTRA_LIST = 'http://extra.localhost/list.txt';

const running = [];
let sites;
beforeAll(async () => {
    sites = await startSites();
    sites.add('extra', site => site.get('/list.txt', c => c.text('||extra-ads.example^\n')));
});
afterEach(() => running.splice(0).forEach(kill => kill()));
afterAll(() => sites.close());

/** The whole app on the files of `folder`, with no screen. The test speaks for the web view. */
export async function launchApp(folder, beforeStart = () => {}) {
    const phone = new Phone(1);
    const sql = new Sqlite(folder);
    const database = sql.open('winnow.db');
    const http = new NodeHttp({ sitesPort: sites.port, tls: sites.tls, loopbackOnly: true });
    const [errors, replies] = [[], []];
    const commands = { reply: async (_, data) => replies.push(JSON.parse(data)) };
    const host = {
        commands: new Proxy(commands, { get: (known, name) => known[name] ?? (async () => null) }),
        crypto: nodeCrypto,
        files: createFiles(folder),
        keyValues: createKeyValues(sql.open('key-values.db')),
        network: { setOnline() {} },
        secrets: createKeyValues(sql.open('keystore.db')),
        views: { capabilities: async () => CAPABILITIES },
    };

    function kill() {
        sql.closeAll();
        http.setOnline(false);
        // Timers stand still in the background.
        phone.conditions.watch(({ notification }) => notification && phone.set({ notification: '' }));
        phone.set({ inForeground: false });
    }

    running.push(kill);
    await beforeStart({ database, sql });
    const standIns = createStandIns({ host, pictures: createNanoEvents(), setClient() {} }, phone);
    const logger = { ...standIns.logger, error: (what, cause) => errors.push(`${what}: ${cause}`) };
    const services = { ...standIns, crashes: { onUncaught() {} }, google: createGoogle(http), http, logger, sql };
    const app = createApp(services, DEMO_DEFAULTS);
    await app.started;

    const { dispatch, getState } = app.store;
    const tell = (kind, event) => app.runtime.web.port.notify(kind, { tabId: getState().tabs.activeId, ...event });
    return { ...app, dispatch, getState, database, errors, kill, phone, replies, sql, tell };
}

/** Lets the writes that no call waits for, such as those of tabs, come to their end. */
export const settled = () => new Promise(setImmediate);
