import { createNanoEvents } from 'nanoevents';
import { openHeadlessPhone } from '../../dev/headlessPhone';
import { NodeHttp } from '../../dev/host/http';
import { FakeDrive } from '../../dev/sites/drive/fakeDrive';
import { serveDrive } from '../../dev/sites/drive/serveDrive';
import { startSites } from '../../dev/sites/startSites';
import { CATEGORIES } from '../../src/core/sync/records';
import { draftOf } from '../../src/core/userscripts/script';
import { drawn } from '../library/support';
import { scratchFolder } from '../support/files';
import { script } from '../support/userscript';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

let sites;
beforeAll(async () => {
    sites = await startSites();
});
afterAll(() => sites.close());

/** An empty Drive behind real HTTP, a clock that moves only when told to, and a way to make phones. */
export function createWorld() {
    let time = Date.UTC(2027, 0, 1);
    const drive = new FakeDrive(() => time);
    const pass = (milliseconds = MINUTE) => (time += milliseconds);
    sites.add('drive', site => serveDrive(site, drive));

    async function openPhone({ clockError = 0, folder = scratchFolder(), lists = [], services = {} } = {}) {
        const http = new NodeHttp({ sitesPort: sites.port, loopbackOnly: true });
        const events = createNanoEvents();
        const outside = { clockError, connection: 'unmetered', timers: [], errors: [], intercept: (_, go) => go() };
        const now = () => time + outside.clockError;
        const later = () => pass() + outside.clockError;

        function send(request) {
            // A handshake for each request would take most of these tests' time.
            const url = request.url.replace('https:', 'http:');
            let exchange;
            const head = (async () =>
                outside.intercept(request, () => (exchange = http.send({ ...request, url })).head))();
            return {
                head,
                readText: () => exchange.readText(),
                readBase64: () => exchange.readBase64(),
                close: () => exchange?.close(),
            };
        }

        const phone = await openHeadlessPhone(
            folder,
            {
                http: { send },
                clock: { now, sinceBoot: () => performance.now() },
                logger: { error: (_, cause) => outside.errors.push(cause) },
                network: { connection: async () => outside.connection, onChange: hear => events.on('network', hear) },
                scheduler: { yield: async () => {}, after: (delay, task) => outside.timers.push({ delay, task }) },
                shell: { onForegroundChange: hear => events.on('foreground', hear) },
                ...services,
            },
            lists,
        );
        const { bookmarks, history } = phone.storage;
        const idOf = async title => (await bookmarks.all()).find(each => each.title === title)?.id ?? null;
        return {
            ...phone,
            folder,
            events,
            outside,
            later,
            status: () => phone.sync.status.value,
            async connect(syncCategories = [...CATEGORIES]) {
                await phone.settings.change({ syncCategories });
                await phone.sync.connect();
                await phone.sync.syncNow();
                return this;
            },
            /** A title with a capital makes a folder. */
            async add(title, parent = null) {
                const [isFolder, at] = [/^[A-Z]/.test(title), later()];
                const page = { id: `b${time}`, title, isFolder, url: isFolder ? null : `https://${title}.org/` };
                await bookmarks.put([
                    { ...page, parentId: await idOf(parent), position: time, createdAt: at, updatedAt: at },
                ]);
            },
            async rename(from, title) {
                const { id, url } = await bookmarks.get(await idOf(from));
                await bookmarks.edit(id, { title, url }, later());
            },
            move: async (title, parent) => bookmarks.move(await idOf(title), await idOf(parent), later()),
            remove: async title => bookmarks.remove(await idOf(title), later()),
            tree: async () => drawn(await bookmarks.all()).map(line => line.replace(/ https:.*/, '')),
            visit: name =>
                history.addVisit({ visitedAt: later(), id: `h${time}`, url: `https://${name}.org/`, title: name }),
            visited: async () => (await history.all()).map(({ title }) => title).sort(),
            install(name, body = '') {
                pass();
                return phone.userscripts.installed.install(draftOf(script(name, ['match *://a.org/*'], body), null));
            },
        };
    }

    return {
        drive,
        sites,
        pass,
        openPhone,
        connected: async options => (await openPhone(options)).connect(),
        fileOf: category => drive.named(`${category}.json`)[0],
        recordsOf: category => JSON.parse(drive.named(`${category}.json`)[0].content)[category],
        async requestsDuring(act) {
            sites.log.length = 0;
            await act();
            return sites.log.map(({ method, url }) => `${method} ${new URL(url).pathname.replace(/\/\w{40}$/, '')}`);
        },
    };
}

/** Syncs the phones one after another, and expects no trouble. */
export async function sync(...phones) {
    for (const phone of phones) {
        await phone.sync.syncNow();
        expect([phone.outside.errors, phone.status().problem]).toEqual([[], null]);
    }
}
