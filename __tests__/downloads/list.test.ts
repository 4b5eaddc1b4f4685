import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { replyTo } from '../../dev/sites/fileServer';
import { CHANGED, FILE, HANGING, page, serveFile, TestDownloader, until, withHeaders } from './harness';

/** A download that hangs midway until `letThrough` is called. */
async function midway(options = {}) {
    let isHanging = true;
    const { url, requests } = await serveFile(() => isHanging && HANGING);
    const app = new TestDownloader();
    const id = await app.begin(url, options);
    const letThrough = () => (isHanging = false);
    return { app, id, url, requests, letThrough, state: () => app.downloads.find(id).state };
}

const timesStarted = requests => requests.filter(({ headers }) => !headers['if-range']).length;

test('a download that was running goes on after a restart, from the bytes that it holds', async () => {
    const { app, id, requests, letThrough } = await midway();
    letThrough();
    const next = await app.restart();
    next.expectSaved(await next.downloads.settled(id));
    expect(timesStarted(requests)).toBe(1);
});

test('with Wi-Fi only, leaving Wi-Fi closes the connections, and returning goes on', async () => {
    const { app, id, requests, letThrough, state } = await midway();
    app.connection.set('metered');
    expect(state()).toBe('running');
    app.settings.set({ ...app.settings.value, wifiOnly: true });
    expect(state()).toBe('waitingWifi');
    await until(() => requests.every(({ socket }) => socket.destroyed));
    letThrough();
    app.connection.set('unmetered');
    app.expectSaved(await app.downloads.settled(id));
    expect(timesStarted(requests)).toBe(1);
});

test('a low battery pauses until it has 5 points more or is charging, also across a restart', async () => {
    const { app, id, state } = await midway();
    const steps = [
        [16, false],
        [15, false],
        [19, false],
        [20, false],
        [16, false],
        [3, false],
        [3, true],
        [null, false],
        [10, false],
    ];
    const isPaused = steps.map(([percent, isPluggedIn]) => {
        app.battery.set({ percent, isPluggedIn });
        return state() === 'pausedBattery';
    });
    expect(isPaused).toEqual([false, true, true, false, false, true, false, false, true]);
    app.kill();
    const next = new TestDownloader(app.folder);
    next.battery.set({ percent: 18, isPluggedIn: false });
    expect((await next.start()).downloads.find(id).state).toBe('pausedBattery');
});

test('neither Wi-Fi, a charger nor a restart resumes what the user paused', async () => {
    const { app, id, state } = await midway();
    app.connection.set('offline');
    expect(state()).toBe('queued');
    await app.downloads.pause(id);
    app.battery.set({ percent: 5, isPluggedIn: false });
    app.battery.set({ percent: 5, isPluggedIn: true });
    app.connection.set('unmetered');
    expect(state()).toBe('paused');
    expect((await app.restart()).downloads.find(id).state).toBe('paused');
});

test('three downloads run at once, and the next starts when one is removed with its part', async () => {
    const { app, id, url } = await midway();
    await Promise.all([app.add(url), app.add(url), app.add(url), app.add(url)]);
    const states = () => app.downloads.all.value.map(({ state }) => state);
    expect(states()).toEqual(['running', 'running', 'running', 'queued', 'queued']);
    await app.downloads.remove(id);
    expect(states()).toEqual(['running', 'running', 'running', 'queued']);
    expect(app.parts).not.toContain(id);
});

test('files of one name are numbered, also when they finish together', async () => {
    const { url } = await serveFile(reply =>
        withHeaders(reply, { 'content-disposition': 'attachment; filename="../Maps.tar.gz"' }),
    );
    const app = await new TestDownloader().start();
    await Promise.all([app.fetch(url), app.fetch(url), app.fetch(url)]);
    expect(Object.keys(app.saved).sort()).toEqual(['Maps (1).tar.gz', 'Maps (2).tar.gz', 'Maps.tar.gz']);
});

test('an expired link is replaced without losing bytes, and a link to another file is turned down', async () => {
    let hasExpired = false;
    const { url, requests } = await serveFile((_, { request }) => {
        const byQuery = { fresh: {}, other: replyTo(request.headers, CHANGED) };
        return byQuery[request.url.split('?')[1]] ?? (hasExpired ? page(410) : HANGING);
    });
    const app = new TestDownloader();
    const id = await app.begin(url);
    await app.downloads.pause(id);
    hasExpired = true;
    const failed = await app.retry(id);
    expect(failed.error).toEqual({ reason: 'refused', status: 410 });
    expect(await app.downloads.replaceLink(id, `${url}?other`)).toEqual({ reason: 'changed' });
    expect(app.downloads.find(id)).toEqual(failed);
    expect(await app.downloads.replaceLink(id, `${url}?fresh`)).toBeNull();
    app.expectSaved(await app.downloads.settled(id));
    expect(timesStarted(requests)).toBe(1);
});

test('a folder that is gone fails a download before any request, and Downloads can take it instead', async () => {
    const { url, requests } = await serveFile();
    const app = new TestDownloader();
    app.settings.set({ ...app.settings.value, downloadFolder: { uri: 'Documents', name: 'Documents' } });
    rmSync(join(app.folder, 'shared/Documents'), { recursive: true });
    const { id, error } = await app.fetch(url);
    expect([error, requests]).toEqual([{ reason: 'folder' }, []]);
    await app.downloads.resume(id, { folderUri: '' });
    app.expectSaved(await app.downloads.settled(id));
});

test('a script’s credentials reach no host that the link redirects to, and are not kept once it is done', async () => {
    const mirror = await serveFile(() => ({ bytesPerSecond: 2_000_000 }));
    const { url, requests } = await serveFile(() => page(302, { location: mirror.url }));
    const app = new TestDownloader();
    app.expectSaved(await app.fetch(url, { headers: { Authorization: 'Bearer secret', range: 'bytes=9-' } }));
    expect(requests[0].headers.authorization).toBe('Bearer secret');
    expect(mirror.requests.length).toBeGreaterThan(1);
    expect(mirror.requests.filter(({ headers }) => headers.authorization)).toEqual([]);
    expect((await app.repository.load())[0].headers).toEqual({});
});

describe('an incognito download', () => {
    test('leaves only its file', async () => {
        const app = new TestDownloader();
        app.expectSaved(await app.fetch((await serveFile()).url, { incognito: true }));
        expect(readFileSync(join(app.folder, 'winnow.db'), 'latin1')).not.toContain('file.zip');
        app.downloads.forgetIncognito();
        expect(app.downloads.all.value).toEqual([]);
        expect(app.saved).toEqual({ 'file.zip': FILE.sha256() });
    });

    test('leaves no part after a crash', async () => {
        const { app } = await midway({ incognito: true });
        expect(app.parts).toHaveLength(1);
        const next = await app.restart();
        expect([next.parts, next.downloads.all.value]).toEqual([[], []]);
    });

    test('is cancelled when incognito ends', async () => {
        const { app, requests } = await midway({ incognito: true });
        app.downloads.forgetIncognito();
        await until(() => app.parts.length === 0 && requests.every(({ socket }) => socket.destroyed));
        expect(app.saved).toEqual({});
    });
});

test('a long list is read whole and in order', async () => {
    const app = new TestDownloader();
    const first = await app.fetch((await serveFile()).url);
    const others = Array.from({ length: 250 }, (_, i) => ({ ...first, id: `${1000 - i}` }));
    await app.repository.save(others);
    expect((await app.restart()).downloads.all.value).toEqual([first, ...others]);
});

test('clearing by site or by time forgets finished entries, and keeps their files and the unfinished ones', async () => {
    const { app, id } = await midway();
    const { url } = await serveFile();
    const fetchAt = async (time, pageUrl) => {
        app.services.clock.now = () => time;
        return (await app.fetch(url, { pageUrl })).id;
    };
    const old = await fetchAt(1000, 'https://maps.example/');
    await fetchAt(2000, 'https://www.ferries.example/');
    const recent = await fetchAt(3000, null);
    const stored = async () => (await app.repository.load()).map(download => download.id);

    await app.downloads.clear({ site: 'ferries.example' });
    expect(await stored()).toEqual([id, old, recent]);
    await app.downloads.clear({ from: 2500 });
    expect(await stored()).toEqual([id, old]);
    expect(Object.keys(app.saved)).toHaveLength(3);
});
