import { once } from 'node:events';
import { closeSync, constants, openSync, writeSync } from 'node:fs';
import { type IncomingMessage, request as plainRequest } from 'node:http';
import { request as secureRequest } from 'node:https';
import { pipeline } from 'node:stream';
import { StringDecoder } from 'node:string_decoder';
import { createGunzip } from 'node:zlib';
import type { Http, HttpExchange, HttpHead, HttpRequest } from '../../src/services/http';
import { addressFor, authorityFor, type Reach } from './reach';

const WRITE_SPELL_MS = 250;

class NodeExchange implements HttpExchange {
    readonly head: Promise<HttpHead>;
    private readonly closing = new AbortController();
    private readonly decoder = new StringDecoder();
    private chunks: AsyncIterator<Buffer> | null = null;
    private leftover: Buffer | null = null;

    constructor(request: HttpRequest, reach: Reach, offline: AbortSignal) {
        this.head = this.start(request, reach, AbortSignal.any([this.closing.signal, offline]));
    }

    async readText(): Promise<string | null> {
        const chunk = await this.take(Infinity);
        return chunk ? this.decoder.write(chunk) : this.decoder.end() || null;
    }

    async readBase64(): Promise<string | null> {
        return (await this.take(Infinity))?.toString('base64') ?? null;
    }

    async writeTo(path: string, offset: number, limit: number): Promise<number> {
        // Handing each chunk to the thread pool costs more than writing it.
        const file = openSync(path, constants.O_WRONLY + constants.O_CREAT);
        const deadline = performance.now() + WRITE_SPELL_MS;
        let written = 0;
        try {
            do {
                const chunk = await this.take(limit - written);
                if (!chunk) {
                    break;
                }
                const bytesWritten = writeSync(file, chunk, 0, chunk.length, offset + written);
                if (bytesWritten < chunk.length) {
                    throw new Error('ENOSPC: no space left on device');
                }
                written += bytesWritten;
            } while (written < limit && performance.now() < deadline);
            return written;
        } finally {
            closeSync(file);
        }
    }

    close(): void {
        this.closing.abort();
    }

    private async start(
        { url, method, headers, body, timeout }: HttpRequest,
        reach: Reach,
        signal: AbortSignal,
    ): Promise<HttpHead> {
        signal.throwIfAborted();
        const target = new URL(url);
        const unzips = !Object.keys(headers).some(name => name.toLowerCase() === 'accept-encoding');
        const outgoing = (target.protocol === 'https:' ? secureRequest : plainRequest)({
            ...addressFor(target, reach),
            ca: authorityFor(target, reach),
            path: target.pathname + target.search,
            headers: { Host: target.host, ...(unzips && { 'Accept-Encoding': 'gzip' }), ...headers },
            method,
            timeout,
            signal,
            // A socket that is aborted on its way back to Node's pool raises an error that nothing can catch.
            agent: false,
        });
        outgoing.on('timeout', () => outgoing.destroy(new Error('Timed out')));
        outgoing.end(body && Buffer.from(body.data, body.encoding));

        const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
        outgoing.on('error', error => response.destroy(error));
        const hasBody = method !== 'HEAD' && response.statusCode !== 204 && response.statusCode !== 304;
        const isZipped = unzips && hasBody && response.headers['content-encoding']?.toLowerCase() === 'gzip';
        this.chunks = (isZipped ? pipeline(response, createGunzip(), () => {}) : response)[Symbol.asyncIterator]();
        const joined = Object.entries(response.headersDistinct).map(([name, values]) => [
            name,
            values?.join(name === 'set-cookie' ? '\n' : ', '),
        ]);
        return { status: response.statusCode ?? 0, headers: Object.fromEntries(joined) };
    }

    private async take(limit: number): Promise<Buffer | null> {
        await this.head;
        this.closing.signal.throwIfAborted();
        const chunk: Buffer | undefined = this.leftover ?? (await this.chunks?.next())?.value;
        this.leftover = chunk && chunk.length > limit ? chunk.subarray(limit) : null;
        return chunk?.subarray(0, limit) ?? null;
    }
}

/** The HTTP service on Node. */
export class NodeHttp implements Http {
    private connection = new AbortController();

    constructor(private readonly reach: Reach) {}

    send(request: HttpRequest): HttpExchange {
        return new NodeExchange(request, this.reach, this.connection.signal);
    }

    /** Going offline also breaks the exchanges that are under way. */
    setOnline(isOnline: boolean): void {
        if (!isOnline) {
            this.connection.abort(new Error('The network is unreachable'));
        } else if (this.connection.signal.aborted) {
            this.connection = new AbortController();
        }
    }
}
