import { once } from 'node:events';
import { createApp } from 'google-drive-mock';
import { bookmark } from '../library/support';
import { createWorld, DAY, sync } from './world';

const LIST = 'GET /drive/v3/files';

function fileWith(...bookmarks) {
    return JSON.stringify({ format: 'winnow-sync', version: 1, bookmarks });
}

/** Has something happen once, just before the first request that matches. */
function before(phone, pattern, act) {
    const { intercept } = phone.outside;
    phone.outside.intercept = async ({ method, url }, send) => {
        if (pattern.test(`${method} ${url}`)) {
            phone.outside.intercept = intercept;
            await act();
        }
        return send();
    };
}

test('a sync with no changes is one request, also after a restart and after receiving', async () => {
    const { connected, openPhone, requestsDuring } = createWorld();
    const [a, b] = [await connected(), await connected({ clockError: DAY })];
    await a.add('tides');
    await a.visit('ferry');
    await a.install('Tidy');
    await a.customRules.append('##.ad');
    await a.settings.change({ theme: 'dark' });
    await a.sites.change('https://shop.org', false, { adblock: false });
    await sync(a, b);
    expect(b.status().lastChanges.tallies.settings).toEqual({ received: 3, deleted: 0, sent: 0 });
    b.close();
    const restarted = await openPhone({ folder: b.folder });
    await sync(restarted);
    expect(await requestsDuring(() => sync(a, restarted))).toEqual([LIST, LIST]);
});

test('a change is sent a moment later, and one made offline waits for the network across a restart', async () => {
    const { connected, openPhone, recordsOf, requestsDuring } = createWorld();
    const phone = await connected();
    await phone.add('tides');
    await phone.outside.timers.shift().task();
    expect(recordsOf('bookmarks')).toHaveLength(1);
    await phone.sites.change('https://shop.org', false, { camera: 'allow' });
    expect(await requestsDuring(phone.outside.timers.shift().task)).toEqual([]);

    phone.outside.connection = 'offline';
    await phone.add('ferry');
    await phone.outside.timers.shift().task();
    expect([phone.status().problem, phone.outside.timers]).toEqual(['offline', []]);
    phone.close();
    const { sync: restarted } = await openPhone({ folder: phone.folder });
    await new Promise(resolve => restarted.status.watch(({ isSyncing }) => isSyncing || resolve()));
    expect(recordsOf('bookmarks')).toHaveLength(2);
});

test.each([/alt=media/, /PUT/])('a write that comes in just before %s is kept', async moment => {
    const { connected } = createWorld();
    const [a, b] = [await connected(), await connected()];
    await a.add('tides');
    await b.add('ferry');
    before(a, moment, () => sync(b));
    await sync(a);
    expect(await (await connected()).tree()).toEqual(['tides', 'ferry']);
});

test('files of one name are folded into the oldest, from whichever page of the listing', async () => {
    const { connected, drive, pass } = createWorld();
    const { id } = drive.create('bookmarks.json', fileWith(bookmark('one', null, 'https://one.org/')));
    pass();
    drive.create(
        'bookmarks.json',
        fileWith(bookmark('two', null, 'https://two.org/', 1), bookmark('same', null, 'https://one.org/')),
    );
    drive.pageSize = 1;
    expect(await (await connected()).tree()).toEqual(['one', 'two']);
    expect(drive.named('bookmarks.json')).toMatchObject([{ id }]);
});

test.each([
    ['wiped', drive => drive.files.clear()],
    ['emptied', drive => drive.write(drive.named('bookmarks.json')[0], '')],
    ['put back to an earlier state', drive => drive.write(drive.named('bookmarks.json')[0], fileWith())],
])('a folder that is %s deletes nothing, and is filled again', async (_, harm) => {
    const { connected, drive } = createWorld();
    const [a, b] = [await connected(), await connected()];
    await a.add('tides');
    await sync(a);
    harm(drive);
    await b.add('ferry');
    await sync(b, a, b);
    expect([await a.tree(), await b.tree()]).toEqual(Array(2).fill(['tides', 'ferry']));
});

test.each([
    ['damaged', fileWith(bookmark('one')).slice(0, -9)],
    ['damaged', fileWith({ title: 'no id' })],
    ['damaged', '{"format":"winnow-sync","version":1}'],
    ['newer', '{"format":"winnow-sync","version":2,"writes":[],"bookmarks":{}}'],
])('a %s file is left as it is, and the other categories go on', async (problem, content) => {
    const { connected, drive, fileOf, recordsOf } = createWorld();
    const phone = await connected();
    drive.write(fileOf('bookmarks'), content);
    await phone.add('tides');
    await phone.install('Tidy');
    await sync(phone);
    expect(phone.status().fileProblems).toEqual({ bookmarks: problem });
    expect([fileOf('bookmarks').content, await phone.tree(), recordsOf('userscripts').length]).toEqual([
        content,
        ['tides'],
        1,
    ]);
});

test('a full Drive says so and keeps the change', async () => {
    const { connected, drive, recordsOf } = createWorld();
    const phone = await connected();
    drive.isFull = true;
    await phone.add('tides');
    await sync(phone);
    expect(phone.status().fileProblems).toEqual({ bookmarks: 'full' });
    drive.isFull = false;
    await sync(phone);
    expect([phone.status().fileProblems, recordsOf('bookmarks').length]).toEqual([{}, 1]);
});

test('a busy Drive is tried again at doubling intervals, and one that refuses is not', async () => {
    const { connected, drive } = createWorld();
    const phone = await connected();
    const busy = [{ status: 403, reason: 'userRateLimitExceeded' }, { status: 429 }, { status: 500 }, { status: 503 }];
    drive.refusals.push(...busy, ...busy);
    await phone.sync.syncNow();
    const seconds = [];
    for (const { delay, task } of phone.outside.timers) {
        seconds.push(Math.floor(delay / 1000));
        await task();
    }
    expect([seconds, phone.status().problem]).toEqual([[1, 2, 4, 8, 16, 32, 64, 64], null]);

    for (const [reason, problem] of Object.entries({ domainPolicy: 'refused', insufficientScopes: 'reconnect' })) {
        drive.refusals.push({ status: 403, reason });
        await phone.sync.syncNow();
        expect([phone.status().problem, phone.outside.timers.length]).toEqual([problem, seconds.length]);
    }
});

test('an expired token is replaced unnoticed, and withdrawn access asks to reconnect', async () => {
    const { connected, drive, pass, requestsDuring } = createWorld();
    const phone = await connected();
    pass(DAY);
    expect(await requestsDuring(() => sync(phone))).toEqual([LIST, 'POST /account/token', LIST]);
    drive.revoke();
    await phone.sync.syncNow();
    expect(phone.status().problem).toBe('reconnect');
    await sync(await phone.connect());
});

test('disconnecting stops a sync before it sends, and keeps the data', async () => {
    const { connected, recordsOf, requestsDuring } = createWorld();
    const phone = await connected();
    await phone.add('tides');
    let disconnecting;
    before(phone, /alt=media/, () => {
        disconnecting = phone.sync.disconnect();
    });
    await phone.sync.syncNow();
    await disconnecting;
    expect(await requestsDuring(() => sync(phone))).toEqual([]);
    expect([recordsOf('bookmarks'), await phone.tree(), phone.status().account]).toEqual([[], ['tides'], null]);
});

test('a file over 5 MB goes up, and a write that its upload overran is sent again', async () => {
    const { connected, fileOf } = createWorld();
    const [a, b] = [await connected(), await connected()];
    await a.install('Large', `// ${'潮'.repeat(2_000_000)}`);
    await b.install('Small');
    before(a, /upload_id/, () => sync(b));
    await sync(a, b, a);
    expect(Number(fileOf('userscripts').size)).toBeGreaterThan(6_000_000);
    expect([a, b].map(phone => phone.userscripts.installed.value.length)).toEqual([2, 2]);
});

test('the client also syncs through google-drive-mock, which someone else wrote', async () => {
    const server = createApp().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const google = {
        apiOrigin: `http://127.0.0.1:${server.address().port}`,
        signIn: async () => ({ email: 'ann' }),
        token: async () => 'valid-token',
    };
    try {
        const { openPhone } = createWorld();
        const services = { google, clock: { now: Date.now, sinceBoot: Date.now } };
        const [a, b] = [await openPhone({ services }), await openPhone({ services })];
        await a.add('tides');
        await b.add('ferry');
        before(a, /POST/, () => b.connect());
        await sync(await a.connect(), b);
        await a.add('isles');
        await b.remove('tides');
        before(a, /PUT/, () => sync(b));
        await sync(a, b);
        expect([await a.tree(), await b.tree()]).toEqual(Array(2).fill(['ferry', 'isles']));
        const listing = await fetch(`${google.apiOrigin}/drive/v3/files`, {
            headers: { Authorization: 'Bearer valid-token' },
        });
        expect((await listing.json()).files).toHaveLength(4);
    } finally {
        server.close().closeAllConnections();
    }
});
