import { etag } from 'hono/etag';
import { startSites } from '../../../dev/sites/startSites';
import { LIST_CATALOGUE } from '../../../src/constants/listCatalogue';
import { LIST_SIZE_LIMIT, STARTER_LIST_ID } from '../../../src/core/filters/list';
import { openLists } from './openLists';

const OFFER = { name: 'Offer', sourceUrl: 'http://rules.localhost/list.txt', enabled: true };
let sites;

beforeAll(async () => (sites = await startSites()));
afterAll(() => sites.close());

const answerWith = (...handlers) => sites.add('rules', site => site.get('*', ...handlers));
const open = options => openLists({ sitesPort: sites.port, offers: [OFFER], ...options });

async function openFetched() {
    answerWith(etag(), c => c.text('! Title: Mine\n||old.example^\n##['));
    const app = await open();
    await app.lists.updateAll();
    return { ...app, id: app.lists.all.value[0].id, list: () => app.lists.all.value[0] };
}

test('the starter list blocks before any list is fetched, and has no line that is skipped', async () => {
    const { lists, blocks } = await open();
    expect(blocks('ad.doubleclick.net')).toBe(true);
    expect(await lists.skippedIn(STARTER_LIST_ID)).toEqual([]);
    await lists.setEnabled(STARTER_LIST_ID, false);
    expect(blocks('ad.doubleclick.net')).toBe(false);
});

test('an unchanged list is confirmed by its etag, and not compiled again', async () => {
    const { lists, list, id, time, compile } = await openFetched();
    expect(list()).toMatchObject({ name: 'Mine', ruleCount: 1, skippedCount: 1 });
    expect(await lists.skippedIn(id)).toEqual([{ text: '##[', problem: 'selector' }]);
    compile.mockClear();
    time.now += 1000;
    await lists.update(id);
    expect(sites.log.at(-1).headers['if-none-match']).toBe(list().etag);
    expect(list().lastFetched).toBe(time.now);
    expect(compile).not.toHaveBeenCalled();
});

function cutOff(announcedLength) {
    return ({ env: { outgoing } }) => {
        outgoing
            .writeHead(200, { 'Content-Length': announcedLength })
            .write('||new.example^\n', () => outgoing.socket?.end());
        return new Promise(() => {});
    };
}

test.each([
    ['an error status', 'status', c => c.text('||new.example^', 503)],
    ['an empty body', 'empty', c => c.text('\n')],
    ['a captive portal', 'notAList', c => c.html('<!doctype html>\n<h1>Sign in</h1>\nnew.example')],
    ['bytes that are no text', 'notAList', c => c.body(Buffer.from('\xff\xfe\n||new.example^', 'latin1'))],
    ['comments alone', 'notAList', c => c.text('! Moved elsewhere')],
    ['a cut-off body', 'network', cutOff(1000)],
    ['an announced 50 MB', 'tooLarge', cutOff(LIST_SIZE_LIMIT + 1)],
    ['an unannounced 50 MB', 'tooLarge', c => c.body(new Blob(['||new.example^\n'.repeat(3_400_000)]).stream())],
])('%s is a failure with its date, and the old rules stay, also after a restart', async (_, reason, handler) => {
    const { lists, list, id, time, storage, blocks } = await openFetched();
    const { lastFetched } = list();
    answerWith(handler);
    time.now += 1000;
    expect(await lists.update(id)).toBe(reason);
    const restarted = await open({ storage });
    expect(restarted.lists.all.value[0]).toMatchObject({ lastFetched, failure: { reason, at: time.now } });
    expect([blocks('old.example'), restarted.blocks('old.example'), blocks('new.example')]).toEqual([
        true,
        true,
        false,
    ]);
});

test.each([
    ['outdated', 'UPDATE sections SET format = 0'],
    ['cut short', 'UPDATE sections SET bytes = substr(bytes, 1, length(bytes) - 4)'],
    ['short of a section', 'DELETE FROM sections WHERE rowid = 1'],
])('a snapshot that is %s is rebuilt from the stored text, with no fetch', async (_, damage) => {
    const { storage, id } = await openFetched();
    expect(await storage.snapshots.load(id)).not.toBeNull();
    await (await storage.snapshots.database).query(damage);
    expect(await storage.snapshots.load(id)).toBeNull();
    answerWith(c => c.notFound());
    expect((await open({ storage })).blocks('old.example')).toBe(true);
    expect(await storage.snapshots.load(id)).not.toBeNull();
});

test('a snapshot with one letter changed is rebuilt after the start, and a sound one is left alone', async () => {
    const { storage } = await openFetched();
    await storage.snapshots.database.query("UPDATE sections SET text = replace(text, 'old.example', 'odd.example')");
    const { lists, blocks, compile } = await open({ storage });
    expect(blocks('old.example')).toBe(false);
    await lists.mendDamaged();
    expect(blocks('old.example')).toBe(true);
    expect(lists.all.value[0].etag).toBeNull();

    compile.mockClear();
    await lists.mendDamaged();
    expect(compile).not.toHaveBeenCalled();
});

test('a list whose text is lost too is fetched whole, whatever its etag was', async () => {
    const { storage, id } = await openFetched();
    await storage.snapshots.remove(id);
    const { lists, blocks } = await open({ storage });
    expect(lists.all.value[0]).toMatchObject({ lastFetched: null, ruleCount: 0 });
    await lists.update(id);
    expect(blocks('old.example')).toBe(true);
});

test.each([
    ['removed', (lists, id) => lists.remove(id)],
    ['switched off', (lists, id) => lists.setEnabled(id, false)],
])('a list that is %s during its update stays so', async (_, change) => {
    const { lists, id, storage, blocks } = await openFetched();
    answerWith(c => change(lists, id).then(() => c.text('||new.example^')));
    await lists.update(id);
    expect([blocks('new.example'), (await open({ storage })).blocks('new.example')]).toEqual([false, false]);
});

test('an address that is added twice at once gives one list', async () => {
    answerWith(c => c.text('||new.example^'));
    const { lists } = await open({ offers: [] });
    expect(await Promise.all([lists.subscribe(OFFER.sourceUrl), lists.subscribe(OFFER.sourceUrl)])).toEqual([
        null,
        null,
    ]);
    expect(lists.all.value.filter(list => list.sourceUrl === OFFER.sourceUrl)).toHaveLength(1);
});

test('of all lists only uBlock’s four are trusted, whatever another calls itself', async () => {
    const impostor = { ...OFFER, name: 'uBlock filters', trusted: true };
    const { lists, storage } = await open({ offers: [...Object.values(LIST_CATALOGUE), impostor] });
    const trusted = [];
    for (const { id, sourceUrl } of lists.all.value) {
        await storage.snapshots.save(id, '||a.example^', lists.active.value[0].snapshot);
        trusted.push(...((await lists.sourceOf(id)).trusted ? [sourceUrl] : []));
    }
    const files = ['filters', 'privacy', 'unbreak', 'quick-fixes'];
    expect(trusted).toEqual(files.map(file => `https://ublockorigin.github.io/uAssets/filters/${file}.min.txt`));
});
