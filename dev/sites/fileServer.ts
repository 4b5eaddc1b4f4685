import { createHash } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

/** A prime, so that bytes put at a wrong offset do not happen to be the right ones. */
const PERIOD = 1_048_573;

/** A file of any size that takes no room: noise that repeats, and differs by `seed`. */
export class SampleFile {
    private readonly noise: Buffer;

    constructor(
        readonly size: number,
        readonly seed: string = 'winnow',
    ) {
        this.noise = createHash('shake128', { outputLength: PERIOD }).update(seed).digest();
    }

    *pieces(start: number = 0, end: number = this.size, most: number = PERIOD): Generator<Buffer> {
        for (let at = start; at < end;) {
            const piece = this.noise.subarray(at % PERIOD).subarray(0, Math.min(end - at, most));
            at += piece.length;
            yield piece;
        }
    }

    sha256(): string {
        const digest = createHash('sha256');
        for (const piece of this.pieces()) {
            digest.update(piece);
        }
        return digest.digest('hex');
    }
}

/** An answer before it is sent, so that a test can spoil it. */
export interface Reply {
    file: SampleFile;
    status: number;
    /** Those that are undefined are left out. */
    headers: OutgoingHttpHeaders;
    start: number;
    end: number;
    bytesPerSecond?: number;
    /** Breaks off the body after so many bytes. */
    breakOff?: { after: number; by: 'reset' | 'stall' };
}

/** What a faultless server would answer. */
export function replyTo(
    { range, 'if-range': ifRange }: IncomingMessage['headers'],
    file: SampleFile,
    given: OutgoingHttpHeaders = {},
): Reply {
    const { size, seed } = file;
    const headers: OutgoingHttpHeaders = {
        'accept-ranges': 'bytes',
        'content-type': 'application/octet-stream',
        etag: `"${seed}"`,
        ...given,
    };
    const asked = /^bytes=(\d+)-(\d*)$/.exec(range ?? '');
    const isCurrent =
        ifRange === undefined ||
        (!String(ifRange).startsWith('W/') && [headers.etag, headers['last-modified']].includes(String(ifRange)));
    if (!asked || !isCurrent) {
        return { file, status: 200, headers: { ...headers, 'content-length': String(size) }, start: 0, end: size };
    }
    const [start, end] = [Number(asked[1]), Math.min(size, Number(asked[2] || size) + 1)];
    if (start >= end) {
        return { file, status: 416, headers: { ...headers, 'content-range': `bytes */${size}` }, start: 0, end: 0 };
    }
    const ranged = { 'content-length': String(end - start), 'content-range': `bytes ${start}-${end - 1}/${size}` };
    return { file, status: 206, headers: { ...headers, ...ranged }, start, end };
}

export async function sendReply(response: ServerResponse, reply: Reply): Promise<void> {
    const { file, status, headers, start, bytesPerSecond = Infinity, breakOff } = reply;
    const length = response.req.method === 'HEAD' ? 0 : reply.end - start;
    const closed = once(response, 'close');
    const began = performance.now();
    let sent = 0;
    response.writeHead(status, Object.fromEntries(Object.entries(headers).filter(([, value]) => value !== undefined)));
    response.flushHeaders();
    for (const piece of file.pieces(
        start,
        start + Math.min(length, breakOff?.after ?? length),
        Math.ceil(bytesPerSecond / 50),
    )) {
        sent += piece.length;
        const early = began + (sent * 1000) / bytesPerSecond - performance.now();
        await (early > 0 && sleep(early));
        if (response.destroyed) {
            return;
        }
        await Promise.race([new Promise(written => response.write(piece, written)), closed]);
    }
    if (sent === length) {
        response.end();
    } else if (breakOff?.by === 'reset') {
        response.destroy();
    }
}
