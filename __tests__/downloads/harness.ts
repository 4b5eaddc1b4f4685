import { hash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Downloader } from '../../dev/host/downloader';
import { replyTo, SampleFile, sendReply } from '../../dev/sites/fileServer';
import { scratchFolder } from '../support/files';

export const FILE = new SampleFile(3_000_001, 'first');
export const CHANGED = new SampleFile(FILE.size, 'second');

const TIMES_AS_FAST = 25;
const cleanUps = [];

afterEach(() => cleanUps.splice(0).forEach(cleanUp => cleanUp()));

/** Serves FILE. `spoil` gets each faultless reply, and returns what is to differ, or null if it has answered itself. */
export async function serveFile(spoil = (_reply, _exchange) => undefined) {
    const requests = [];
    const server = createServer((request, response) => {
        const reply = replyTo(request.headers, FILE);
        const changes = spoil(reply, { request, response, count: requests.push(request) });
        if (changes !== null) {
            void sendReply(response, { ...reply, ...changes });
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    cleanUps.push(() => server.close().closeAllConnections());
    return { url: `http://127.0.0.1:${server.address().port}/file.zip`, requests };
}

export function withHeaders(reply, headers) {
    return { headers: { ...reply.headers, ...headers } };
}

/** A short page in place of the file. */
export function page(status, headers = {}) {
    return { status, headers: { 'content-type': 'text/html', ...headers }, start: 0, end: 500 };
}

/** Each answer hangs after its first bytes, so that a test can act in mid-download without racing it. */
export const HANGING = { breakOff: { after: 200_000, by: 'stall' } };

export async function until(condition) {
    for (const deadline = Date.now() + 60_000; !(await condition()); await sleep(5)) {
        if (Date.now() > deadline) {
            throw new Error(`Never true: ${condition}`);
        }
    }
}

/** The real runner, with its timers sped up. */
export class TestDownloader extends Downloader {
    delays = [];

    constructor(folder = scratchFolder()) {
        super(folder);
        const { after } = this.services.scheduler;
        this.services.scheduler.after = (delay, task) => this.delays.push(delay) && after(delay / TIMES_AS_FAST, task);
        cleanUps.push(() => this.kill());
    }

    async add(url, { connections = 4, ...request } = {}) {
        await this.start();
        return this.downloads.start({ url, pageUrl: null, incognito: false, ...request }, { connections });
    }

    async fetch(url, options = {}) {
        return this.downloads.settled(await this.add(url, options));
    }

    /** Starts a download, and waits until some of its bytes are recorded. */
    async begin(url, options = {}) {
        const id = await this.add(url, options);
        await until(() => this.downloads.find(id).receivedBytes > 0);
        return id;
    }

    async retry(id) {
        await this.downloads.resume(id);
        return this.downloads.settled(id);
    }

    async restart() {
        this.kill();
        return new TestDownloader(this.folder).start();
    }

    get parts() {
        return readdirSync(join(this.folder, 'parts'));
    }

    /** The hash of each file in the public folder, by name. */
    get saved() {
        const folder = join(this.folder, 'shared/Downloads');
        return Object.fromEntries(
            readdirSync(folder).map(name => [name, hash('sha256', readFileSync(join(folder, name)))]),
        );
    }

    expectSaved(download, file = FILE) {
        expect(download).toMatchObject({ state: 'done', error: null, totalBytes: file.size, sha256: file.sha256() });
        expect(this.saved).toEqual({ [download.fileName]: file.sha256() });
        expect(this.logged).toEqual([]);
    }
}
