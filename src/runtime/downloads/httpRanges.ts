import { ifRangeOf } from '../../core/downloads/answers';
import type { DownloadRequest, Source } from '../../core/downloads/download';
import type { Http } from '../../services/http';
import { fetchFollowing, type FetchOptions, type HttpResponse } from '../http';

/** The requests that can be made for one file. Aborting the signal closes the answer. */
export interface HttpRanges {
    head(signal: AbortSignal): Promise<HttpResponse>;
    /** With no Range header. */
    whole(unzip: boolean, signal: AbortSignal): Promise<HttpResponse>;
    /** The range from the first byte to the last. */
    opening(signal: AbortSignal): Promise<HttpResponse>;
    /** The bytes from `from` up to `end`, if the file is still that of `source`. */
    range(source: Source, from: number, end: number, signal: AbortSignal): Promise<HttpResponse>;
}

export type Hops = Required<Pick<FetchOptions, 'beforeHop' | 'afterHop'>>;

const STALL_MS = 20_000;
const UNENCODED = { 'Accept-Encoding': 'identity' };
/** A script's own headers may not change which bytes come. */
const RESERVED = /^(range|accept-encoding|if-.*)$/i;

export function createHttpRanges(http: Http, request: DownloadRequest, tab: Hops): HttpRanges {
    const own = Object.entries(request.headers ?? {}).filter(([name]) => !RESERVED.test(name));
    const ownNames = own.map(([name]) => name.toLowerCase());

    async function beforeHop(url: string): Promise<Record<string, string>> {
        const ofTab = Object.entries(await tab.beforeHop(url));
        return Object.fromEntries(ofTab.filter(([name]) => !ownNames.includes(name.toLowerCase())));
    }

    function send(options: Partial<FetchOptions>): Promise<HttpResponse> {
        const headers = { ...Object.fromEntries(own), ...options.headers };
        return fetchFollowing(http, { url: request.url, timeout: STALL_MS, ...tab, ...options, beforeHop, headers });
    }

    return {
        head: signal => send({ method: 'HEAD', headers: UNENCODED, signal }),
        whole: (unzip, signal) => send({ headers: unzip ? {} : UNENCODED, signal }),
        opening: signal => send({ headers: { ...UNENCODED, Range: 'bytes=0-' }, signal }),
        range(source, from, end, signal) {
            const validator = ifRangeOf(source);
            return send({
                // Only following the redirects again keeps a script's credentials from the host where they end.
                url: own.length > 0 ? request.url : source.url,
                headers: {
                    ...UNENCODED,
                    Range: `bytes=${from}-${end - 1}`,
                    ...(validator && { 'If-Range': validator }),
                },
                signal,
            });
        },
    };
}
