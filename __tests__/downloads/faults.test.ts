import { hash } from 'node:crypto';
import { truncateSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { replyTo, SampleFile } from '../../dev/sites/fileServer';
import { CHANGED, FILE, HANGING, page, serveFile, TestDownloader, until, withHeaders } from './harness';

const LONG_AGO = 'Thu, 08 Jan 2015 10:00:00 GMT';
const GZIPPED = gzipSync(Buffer.concat([...FILE.pieces()]));
const reset = after => ({ breakOff: { after, by: 'reset' } });

/** Spoils the later ranges. The first answer hangs, or it would fetch the whole file by itself. */
function laterRanges(spoil) {
    return (reply, exchange) => {
        const { range } = exchange.request.headers;
        return range === 'bytes=0-' ? HANGING : range && spoil(reply, exchange);
    };
}

function alwaysGzipped(_, { request, response }) {
    const range = request.headers.range && { 'content-range': `bytes 0-${GZIPPED.length - 1}/${GZIPPED.length}` };
    response
        .writeHead(range ? 206 : 200, {
            'content-encoding': 'gzip',
            'content-length': GZIPPED.length,
            etag: '"z"',
            ...range,
        })
        .end(GZIPPED);
    return null;
}

describe('the file has the right hash when the server', () => {
    test.each([
        ['has no fault', () => {}],
        ['answers 200 to every Range', () => replyTo({}, FILE)],
        ['answers 200 to later ranges only', laterRanges(() => replyTo({}, FILE))],
        ['refuses a Range header', (_, { request }) => request.headers.range && page(400)],
        [
            'sends another range than was asked for',
            laterRanges(({ start }) => replyTo({ range: `bytes=${start - 7}-` }, FILE)),
        ],
        [
            'sends the whole file under a Content-Range',
            laterRanges(reply => ({
                ...withHeaders(reply, { 'content-length': FILE.size }),
                start: 0,
                end: FILE.size,
            })),
        ],
        ['leaves out Content-Range', laterRanges(reply => withHeaders(reply, { 'content-range': undefined }))],
        [
            'does not know the total',
            reply => withHeaders(reply, { 'content-range': reply.headers['content-range']?.replace(/\d+$/, '*') }),
        ],
        [
            'sends shorter ranges than were asked for',
            ({ start, end }) => replyTo({ range: `bytes=${start}-${Math.min(end - 1, start + 99_999)}` }, FILE),
        ],
        ['sends longer ranges than were asked for', ({ start }) => replyTo({ range: `bytes=${start}-` }, FILE)],
        [
            'ends ranges early and tidily',
            reply => ({
                ...withHeaders(reply, { 'content-length': undefined }),
                end: Math.min(reply.end, reply.start + 400_000),
            }),
        ],
        ['gzips though told not to', alwaysGzipped],
        ['gives no length', () => ({ ...replyTo({}, FILE), headers: {} })],
        [
            'gives no length, and resets twice',
            (_, { count }) => ({ ...replyTo({}, FILE), headers: {}, ...(count < 3 && reset(2_000_000)) }),
        ],
        ['resets every connection after 150 kB', () => ({ ...reset(150_000), bytesPerSecond: 2_000_000 })],
        ['fails with 502 at first', (_, { count }) => count < 4 && page(502)],
        [
            'sends an error page for every third request',
            (_, { count }) => (count % 3 === 0 ? page(500) : { bytesPerSecond: 4_000_000 }),
        ],
        ['honours a link only once', (_, { count }) => (count > 1 ? page(410) : { bytesPerSecond: 8_000_000 })],
        [
            'tags the file anew in each answer',
            (_, { request, count }) => ({
                ...replyTo(request.headers, FILE, { etag: `"${count}"` }),
                ...(request.headers.range && HANGING),
            }),
        ],
    ])('%s', async (_, spoil) => {
        const app = new TestDownloader();
        app.expectSaved(await app.fetch((await serveFile(spoil)).url));
        await until(() => app.parts.length === 0);
    });
});

test.each([0, 1, 65_536, 131_073])('a file of %d bytes is saved', async size => {
    const [app, file] = [new TestDownloader(), new SampleFile(size)];
    const { url } = await serveFile((_, { request }) => replyTo(request.headers, file));
    app.expectSaved(await app.fetch(url, { connections: 16 }), file);
});

test('a .gz file that is called gzip-encoded is saved as it is', async () => {
    const app = new TestDownloader();
    await app.fetch((await serveFile(alwaysGzipped)).url, { name: 'charts.tar.gz' });
    expect(app.saved).toEqual({ 'charts.tar.gz': hash('sha256', GZIPPED) });
});

test.each([1, 4, 16])('%d connections share the file equally', async connections => {
    const { url, requests } = await serveFile(() => ({ breakOff: { after: 1000, by: 'stall' } }));
    const app = new TestDownloader();
    const id = await app.add(url, { connections });
    await until(() => requests.length === connections && app.downloads.activity.value[id].segments.length > 0);
    const { segments, openConnections } = app.downloads.activity.value[id];
    expect(openConnections).toBe(connections);
    expect(segments.map(({ start, end }) => Math.round((end - start) / 100))).toEqual(
        Array(connections).fill(30_000 / connections),
    );
    expect(requests.slice(1).map(({ headers }) => headers['if-range'])).toEqual(Array(connections - 1).fill('"first"'));
});

test('connections that finish take over most of a slow one’s share', async () => {
    const { url, requests } = await serveFile((_, { count }) => count === 1 && { bytesPerSecond: 50_000 });
    const app = new TestDownloader();
    app.expectSaved(await app.fetch(url));
    const starts = requests.slice(1).map(({ headers }) => Number(/\d+/.exec(headers.range)));
    expect(Math.min(...starts)).toBeLessThan(FILE.size / 4 - 200_000);
});

describe('a file that changes midway is fetched anew when the server', () => {
    test.each([
        ['honours If-Range', (headers, file) => replyTo(headers, file)],
        ['ignores If-Range', ({ range }, file) => replyTo({ range }, file)],
        [
            'gives only a date',
            (headers, file) =>
                replyTo(headers, file, {
                    etag: undefined,
                    'last-modified': file === FILE ? LONG_AGO : LONG_AGO.replace('10:', '11:'),
                }),
        ],
        [
            'keeps one weak tag',
            (headers, file) =>
                replyTo(headers, file, {
                    etag: 'W/"x"',
                    'last-modified': file === FILE ? LONG_AGO : LONG_AGO.replace('10:', '11:'),
                }),
        ],
        ['gives no way to tell', (headers, file) => replyTo(headers, file, { etag: undefined })],
    ])('%s', async (_, reply) => {
        const { url } = await serveFile((__, { request, count }) =>
            count === 1 ? { ...reply(request.headers, FILE), ...reset(500_000) } : reply(request.headers, CHANGED),
        );
        const app = new TestDownloader();
        app.expectSaved(await app.fetch(url), CHANGED);
    });
});

test('a file that shrinks while its download is paused leaves none of its old bytes', async () => {
    const smaller = new SampleFile(1000, FILE.seed);
    let hasShrunk = false;
    const { url } = await serveFile((_, { request }) => (hasShrunk ? replyTo(request.headers, smaller) : HANGING));
    const app = new TestDownloader();
    const id = await app.begin(url);
    await app.downloads.pause(id);
    hasShrunk = true;
    app.expectSaved(await app.retry(id), smaller);
});

test('a weak tag with a date still gives ranges, and is never sent in If-Range', async () => {
    const { url, requests } = await serveFile((_, { request }) => ({
        ...replyTo(request.headers, FILE, { etag: 'W/"x"', 'last-modified': LONG_AGO }),
        bytesPerSecond: 1_000_000,
    }));
    const app = new TestDownloader();
    app.expectSaved(await app.fetch(url));
    expect(requests.length).toBeGreaterThanOrEqual(4);
    expect(requests.filter(({ headers }) => headers['if-range'] || !headers.range)).toEqual([]);
});

test('a stalled connection is given up and its range asked for again', async () => {
    const { url } = await serveFile((_, { count }) => count <= 4 && HANGING);
    const app = new TestDownloader();
    const { send } = app.services.http;
    app.services.http.send = request => send({ ...request, timeout: request.timeout / 10 });
    app.expectSaved(await app.fetch(url));
});

test('a 429 lowers the number of connections, and Retry-After is obeyed', async () => {
    const { url, requests } = await serveFile((_, { count }) =>
        count <= 2 ? HANGING : page(429, { 'retry-after': '7' }),
    );
    const app = new TestDownloader();
    const id = await app.add(url, { connections: 8 });
    await until(() => requests.length >= 8 && app.downloads.activity.value[id].openConnections === 2);
    const [asked, timers] = [requests.length, app.delays.length];
    await until(() => app.delays.length > timers + 40);
    expect(app.delays).toContain(7000);
    expect(requests).toHaveLength(asked);
    expect(app.downloads.activity.value[id].openConnections).toBe(2);
});

describe('nothing is saved, the reason is given, and Retry then works, when the server', () => {
    test.each([
        ['answers 404', () => page(404), { reason: 'refused', status: 404 }],
        ['keeps answering 500', () => page(500), { reason: 'server', status: 500 }],
        ['keeps answering 429', () => page(429), { reason: 'busy', status: 429 }],
        ['sends a web page with status 200', () => page(200), { reason: 'webPage' }],
        [
            'turns to a sign-in page midway',
            (_, { count }) => (count === 1 ? reset(500_000) : page(200)),
            { reason: 'webPage' },
        ],
        [
            'never gets to the end of a file that cannot be resumed',
            () => ({ ...replyTo({}, FILE), ...reset(2_000_000) }),
            { reason: 'network' },
        ],
        ['sends a part, whatever is asked for', () => replyTo({ range: 'bytes=5-' }, FILE), { reason: 'badRange' }],
        [
            'uses an encoding that was not asked for',
            reply => withHeaders(reply, { 'content-encoding': 'br' }),
            { reason: 'badAnswer' },
        ],
    ])('%s', async (_, spoil, error) => {
        let isMended = false;
        const { url } = await serveFile((...exchange) => isMended || spoil(...exchange));
        const app = new TestDownloader();
        const download = await app.fetch(url);
        expect(download).toMatchObject({ state: 'failed', error });
        expect(app.saved).toEqual({});
        isMended = true;
        app.expectSaved(await app.retry(download.id));
    });
});

test('no kind of file is replaced by a Wi-Fi portal or a JSON error, and a page that changes is still saved', async () => {
    const html = { 'content-type': 'text/html' };
    const afterReset = later =>
        serveFile((_, exchange) => (exchange.count === 1 ? reset(500_000) : later(exchange.request.headers)));
    const app = new TestDownloader();
    const portal = await app.fetch((await afterReset(() => page(200))).url, { name: 'island.mbtiles' });
    const complaint = await app.fetch((await afterReset(() => page(200, { 'content-type': 'application/json' }))).url);
    expect([portal.error, complaint.error]).toEqual([{ reason: 'webPage' }, { reason: 'webPage' }]);
    const { url } = await afterReset(headers => replyTo(headers, CHANGED, html));
    app.expectSaved(await app.fetch(url, { name: 'manual.html' }), CHANGED);
});

test('ranges go to where the link led, and the link is asked again once that has expired', async () => {
    let signature = 0;
    const { url, requests } = await serveFile((reply, { request }) => {
        if (request.url === '/file.zip') {
            return page(302, { location: `/signed/${++signature}/file.zip` });
        }
        return (
            request.url.startsWith('/signed/1/') &&
            (reply.start === 0 && requests.length === 2 ? reset(500_000) : page(403))
        );
    });
    const app = new TestDownloader();
    app.expectSaved(await app.fetch(url));
    expect(requests.slice(1, 5).map(request => request.url)).toEqual(Array(4).fill('/signed/1/file.zip'));
});

test('a file too large for the phone is refused before a byte of it is written', async () => {
    const app = new TestDownloader();
    app.services.files.space = async () => ({ free: 5_000_000, publishCopies: true });
    const { id, error } = await app.fetch((await serveFile()).url);
    expect(error).toEqual({ reason: 'noSpace', neededBytes: 2 * FILE.size });
    expect(await app.services.files.partSizes()).toEqual({ [id]: 0 });
});

test('a disk that fills up midway fails the download, and Retry goes on from the bytes held', async () => {
    const { url, requests } = await serveFile();
    const app = new TestDownloader();
    const { send } = app.services.http;
    let room = 1_000_000;
    app.services.http.send = request => {
        const exchange = send(request);
        const writeTo = exchange.writeTo.bind(exchange);
        return Object.assign(exchange, {
            async writeTo(path, offset, limit) {
                const count = await writeTo(path, offset, limit);
                return (room -= count) < 0
                    ? Promise.reject(new Error('write failed: ENOSPC (No space left on device)'))
                    : count;
            },
        });
    };
    const { id, error } = await app.fetch(url, { connections: 1 });
    expect(error.reason).toBe('noSpace');
    expect(app.saved).toEqual({});
    room = Infinity;
    app.expectSaved(await app.retry(id));
    expect(requests.map(({ headers }) => headers.range)).toEqual(['bytes=0-', expect.stringMatching(/^bytes=\d{6}-/)]);
});

test('a part file that has lost bytes is not trusted', async () => {
    let isHanging = true;
    const app = new TestDownloader();
    const id = await app.begin((await serveFile(() => isHanging && HANGING)).url);
    await app.downloads.pause(id);
    truncateSync(await app.services.files.partPath(id), 1000);
    isHanging = false;
    app.expectSaved(await app.retry(id));
});

/** Kills the app just before its `steps`th dealing with the network, the disk or the database. */
function killAfter(app, steps) {
    return new Promise(resolve => {
        for (const owner of [app.services.files, app.services.http, app.repository]) {
            for (const method of ['resetPart', 'flushPart', 'publish', 'removePart', 'send', 'save'].filter(
                name => name in owner,
            )) {
                const original = owner[method].bind(owner);
                owner[method] = (...args) => {
                    if (--steps === 0) {
                        resolve(app.kill());
                        throw new Error('Killed');
                    }
                    return original(...args);
                };
            }
        }
    });
}

test('an app that is killed at any points, while the file changes back and forth, saves one whole version', async () => {
    const life = fc.record({ steps: fc.integer({ min: 1, max: 24 }), file: fc.constantFrom(FILE, FILE, CHANGED) });
    const property = fc.asyncProperty(fc.array(life, { minLength: 3, maxLength: 6 }), async lives => {
        let current = null;
        const { url } = await serveFile((_, { request }) =>
            current ? { ...replyTo(request.headers, current), bytesPerSecond: 1_500_000 } : HANGING,
        );
        let app = new TestDownloader();
        const id = await app.begin(url);
        for (const { steps, file } of lives) {
            current = file;
            app = await app.restart();
            await Promise.race([killAfter(app, steps), app.downloads.settled(id)]);
        }
        app = await app.restart();
        const { state, fileName, sha256 } = await app.downloads.settled(id);
        expect(state).toBe('done');
        expect(app.saved[fileName]).toBe(sha256);
        expect([FILE.sha256(), CHANGED.sha256()]).toEqual(expect.arrayContaining(Object.values(app.saved)));
    });
    await fc.assert(property, { seed: 9, numRuns: 10, endOnFailure: true });
});
