import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { readText } from '../../src/runtime/http';
import { scratchFolder } from './files';

const BYTES = randomBytes(700_000);
const TEXT = 'a€😀'.repeat(60_000);

const ROUTES = {
    '/text': response => response.end(TEXT),
    '/bytes': response => response.end(BYTES),
    '/zipped': response => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(TEXT)),
    '/moved': response => response.writeHead(302, { Location: '/text', 'Set-Cookie': ['a=1', 'b=2'] }).end(),
    '/missing': response => response.writeHead(404).end('Not here'),
    '/cut': response => response.writeHead(200, { 'Content-Length': 100 }).write('half', () => response.socket.end()),
    '/stalled': response => response.write('first'),
    '/echo': async (response, request) => {
        const body = (await buffer(request)).toString('hex');
        response.end(JSON.stringify({ method: request.method, headers: request.headers, body }));
    },
};

/** What services/http.ts promises, as tests that each implementation has to pass against the same server. */
export function describeHttpContract(getHttp) {
    const server = createServer((request, response) => ROUTES[request.url](response, request));
    beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
    afterAll(() => server.close().closeAllConnections());

    async function open(path, options = {}) {
        const url = `http://127.0.0.1:${server.address().port}${path}`;
        const body = getHttp().send({ url, method: 'GET', headers: {}, timeout: 20_000, ...options });
        return { ...(await body.head), body };
    }

    const textOf = async (path, options) => readText((await open(path, options)).body, Infinity);

    async function bytesOf(body) {
        const pieces = [];
        for (let piece = await body.readBase64(); piece !== null; piece = await body.readBase64()) {
            pieces.push(Buffer.from(piece, 'base64'));
        }
        return Buffer.concat(pieces);
    }

    test('text arrives whole, wherever the pieces cut its characters', async () => {
        expect(await textOf('/text')).toBe(TEXT);
    });

    test('gzip is undone, unless the caller chose the encoding', async () => {
        expect(await textOf('/zipped')).toBe(TEXT);
        const { body } = await open('/zipped', { headers: { 'Accept-Encoding': 'identity' } });
        expect((await bytesOf(body)).equals(gzipSync(TEXT))).toBe(true);
    });

    test('a redirect is not followed, and its cookies are shown but not kept', async () => {
        expect(await open('/moved')).toMatchObject({
            status: 302,
            headers: { location: '/text', 'set-cookie': 'a=1\nb=2' },
        });
        expect(JSON.parse(await textOf('/echo')).headers).not.toHaveProperty('cookie');
    });

    test('the method, headers and body are sent as given', async () => {
        const request = { method: 'PUT', headers: { 'X-Note': 'hello' }, body: { data: 'AP8=', encoding: 'base64' } };
        expect(JSON.parse(await textOf('/echo', request))).toMatchObject({
            method: 'PUT',
            headers: { 'x-note': 'hello' },
            body: '00ff',
        });
    });

    test('an error has its body, and the answer to HEAD has none', async () => {
        expect(await textOf('/missing')).toBe('Not here');
        expect(await textOf('/zipped', { method: 'HEAD' })).toBe('');
    });

    test('bytes are written at their offset, never past the limit, and the rest of the file is kept', async () => {
        const path = join(scratchFolder(), 'part');
        writeFileSync(path, 'kept');
        const { body } = await open('/bytes');
        for (let offset = 4, count = 1; count > 0; offset += count) {
            count = await body.writeTo(path, offset, 100_001);
            expect(count).toBeLessThanOrEqual(100_001);
        }
        expect(readFileSync(path).equals(Buffer.concat([Buffer.from('kept'), BYTES]))).toBe(true);
    });

    test('a body that is cut short fails', async () => {
        await expect(textOf('/cut')).rejects.toBeDefined();
    });

    test('a piece is given as it arrives, and silence then times out', async () => {
        const { body } = await open('/stalled', { timeout: 1500 });
        expect(await body.readText()).toBe('first');
        await expect(body.readText()).rejects.toBeDefined();
    });

    test('a closed exchange does not pass for one that has ended', async () => {
        const { body } = await open('/stalled');
        await body.readText();
        await body.close();
        await expect(body.readText()).rejects.toBeDefined();
    });
}
