import { isWebUrl, originOf, parseUrl } from '../core/address/url';
import type { Http, HttpBody, HttpHead, HttpRequest } from '../services/http';

export interface FetchOptions extends Partial<HttpRequest> {
    url: string;
    /** Called before each hop is sent. It can throw to refuse the hop, or give headers for that hop alone. */
    beforeHop?(url: string): Promise<Record<string, string>>;
    /** Called with each hop's answer, the last one too. */
    afterHop?(url: string, head: HttpHead): Promise<void>;
    /** Off, a redirect is given as the answer. */
    follows?: boolean;
    signal?: AbortSignal;
}

export interface HttpResponse extends HttpHead {
    /** Where the redirects ended. */
    url: string;
    body: HttpBody;
}

export class TooLargeError extends Error {}

const REDIRECTS = [301, 302, 303, 307, 308];
const HOP_LIMIT = 20;
const SILENCE_LIMIT_MS = 30_000;
/** Android's own would tell every server the phone's model. */
const OWN_AGENT = 'Mozilla/5.0 (compatible; Winnow)';

function namesAgent(headers: Record<string, string>): boolean {
    return Object.keys(headers).some(name => name.toLowerCase() === 'user-agent');
}

function without(headers: Record<string, string>, names: RegExp): Record<string, string> {
    return Object.fromEntries(Object.entries(headers).filter(([name]) => !names.test(name)));
}

function nextHop(request: HttpRequest, status: number, url: string): HttpRequest {
    const sameOrigin = originOf(url) === originOf(request.url);
    const headers = sameOrigin ? request.headers : without(request.headers, /^(authorization|cookie|host)$|api-key$/i);
    const becomesGet = status === 303 ? request.method !== 'HEAD' : status < 303 && request.method === 'POST';
    return becomesGet
        ? { url, method: 'GET', headers: without(headers, /^content-/i), timeout: request.timeout }
        : { ...request, url, headers };
}

/** Sends a request and follows its redirects. No credential follows one to another origin. Close the body after. */
export async function fetchFollowing(http: Http, options: FetchOptions): Promise<HttpResponse> {
    const { beforeHop, afterHop, follows = true, signal, ...given } = options;
    let request: HttpRequest = { method: 'GET', headers: {}, timeout: SILENCE_LIMIT_MS, ...given };
    for (let hop = 0; hop <= HOP_LIMIT && isWebUrl(request.url); hop++) {
        const headers = {
            ...(namesAgent(request.headers) ? {} : { 'User-Agent': OWN_AGENT }),
            ...request.headers,
            ...(await beforeHop?.(request.url)),
        };
        if (signal?.aborted) {
            throw new Error('The request was cancelled');
        }
        const exchange = http.send({ ...request, headers });
        signal?.addEventListener('abort', () => exchange.close());
        try {
            const head = await exchange.head;
            await afterHop?.(request.url, head);
            if (!follows || !REDIRECTS.includes(head.status) || head.headers.location === undefined) {
                return { ...head, url: request.url, body: exchange };
            }
            request = nextHop(request, head.status, parseUrl(head.headers.location, request.url)?.href ?? '');
        } catch (error) {
            exchange.close();
            throw error;
        }
        exchange.close();
    }
    throw new Error('The address redirects in a loop, or away from the web');
}

/** Reads a whole body and closes it. `limit` counts characters. */
export async function readText(body: HttpBody, limit: number): Promise<string> {
    const pieces: string[] = [];
    let length = 0;
    try {
        for (let piece = await body.readText(); piece !== null; piece = await body.readText()) {
            length += piece.length;
            if (length > limit) {
                throw new TooLargeError();
            }
            pieces.push(piece);
        }
        return pieces.join('');
    } finally {
        body.close();
    }
}
