import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { originOf, parseUrl } from '../../../core/address/url';
import type { ResponseHead } from '../../../core/userscripts/protocol';
import type { Http, HttpBody } from '../../../services/http';
import { fetchFollowing, type FetchOptions, type HttpResponse } from '../../http';
import { asTab } from '../../pages/asTab';
import type { WebViewPort } from '../../pages/port';
import { Address, type Run, type Runs } from '../runs';
import type { HostAccess } from './access';

interface Transfer {
    cancelling: AbortController;
    body?: HttpBody;
}

const HeaderValue = v.pipe(v.string(), v.regex(/^[^\r\n\0]*$/));
export const RequestHeaders = v.record(v.pipe(v.string(), v.regex(/^[\w!#$%&'*+.^`|~-]+$/)), HeaderValue);
/** Spelt anew, so that the host which is checked is the one that the phone's own parser finds. */
export const Destination = v.pipe(
    Address,
    v.transform(url => parseUrl(url)?.href ?? ''),
);
const Request = v.object({
    id: v.number(),
    url: Destination,
    method: v.pipe(
        v.string(),
        v.toUpperCase(),
        v.picklist(['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE', 'OPTIONS']),
    ),
    headers: RequestHeaders,
    body: v.optional(v.object({ data: v.string(), encoding: v.picklist(['utf8', 'base64']), type: HeaderValue })),
    /** `user:password`. */
    login: v.optional(v.string()),
    cookie: HeaderValue,
    anonymous: v.boolean(),
    follows: v.boolean(),
});
type ScriptRequest = v.InferOutput<typeof Request>;

/** The page keeps the script's own time limit. This one only frees a connection that has died. */
const SILENCE_LIMIT_MS = 600_000;
const SET_BY_TRANSPORT = /^(content-length|transfer-encoding|connection|accept-encoding|host)$/;

function inLowerCase(headers: Record<string, string>): Record<string, string> {
    const entries = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
    return Object.fromEntries(entries.filter(([name]) => !SET_BY_TRANSPORT.test(name)));
}

function optionsFor(request: ScriptRequest, run: Run, port: WebViewPort, access: HostAccess): FetchOptions {
    const { url, method, login, anonymous, follows } = request;
    const body = method === 'GET' || method === 'HEAD' ? undefined : request.body;
    const { cookie: cookieHeader, ...headers } = inLowerCase(request.headers);
    const tab = asTab(port, { profile: run.sender.page.profile, pageUrl: null });
    return {
        url,
        method,
        follows,
        headers: {
            accept: '*/*',
            ...(login && { authorization: `Basic ${toBase64(utf8fromStringLoose(login))}` }),
            ...(body?.type && { 'content-type': body.type }),
            ...headers,
        },
        ...(body && { body: { data: body.data, encoding: body.encoding } }),
        timeout: SILENCE_LIMIT_MS,
        async beforeHop(hop) {
            await access.require(run, hop);
            const { cookie: fromJar, 'user-agent': agent } = inLowerCase(await tab.beforeHop(hop));
            const own = originOf(hop) === originOf(url) ? [cookieHeader, request.cookie] : [];
            const cookie = [!anonymous && fromJar, ...own].filter(Boolean).join('; ');
            return { ...(!('user-agent' in headers) && { 'User-Agent': agent }), ...(cookie && { cookie }) };
        },
        afterHop: anonymous ? undefined : tab.afterHop,
    };
}

function headOf({ status, url, headers }: HttpResponse): ResponseHead {
    const lines = Object.entries(headers).flatMap(([name, values = '']) =>
        values.split('\n').map(value => `${name}: ${value}\r\n`),
    );
    const size = headers['content-encoding'] ? 0 : Number(headers['content-length']) || 0;
    return { status, url, headers: lines.join(''), contentType: headers['content-type'] ?? '', size };
}

/** GM_xmlhttpRequest. The page pulls the body piece by piece and decodes it, so none of it is held here. */
export function serveRequests(port: WebViewPort, runs: Runs, access: HostAccess, http: Http): void {
    const transfers = new WeakMap<Run, Map<number, Transfer>>();

    function close(run: Run, id: number): void {
        transfers.get(run)?.get(id)?.cancelling.abort();
        transfers.get(run)?.delete(id);
    }

    runs.handle('request', ['xmlhttpRequest'], Request, async (request, run): Promise<ResponseHead> => {
        const transfer: Transfer = { cancelling: new AbortController() };
        transfers.set(run, (transfers.get(run) ?? new Map<number, Transfer>()).set(request.id, transfer));
        const options = { ...optionsFor(request, run, port, access), signal: transfer.cancelling.signal };
        const response = await fetchFollowing(http, options);
        transfer.body = response.body;
        return headOf(response);
    });
    runs.handle('readBody', [], v.number(), (id, run) => transfers.get(run)?.get(id)?.body?.readBase64());
    runs.handle('closeRequest', [], v.number(), (id, run) => close(run, id));
    runs.events.on('ended', run => transfers.get(run)?.forEach((_, id) => close(run, id)));
}
