import * as v from 'valibot';
import { hostOf } from '../../../core/address/url';
import { pairOf } from '../../../core/cookies';
import type { WebViewPort } from '../../pages/port';
import type { Runs } from '../runs';
import type { HostAccess } from './access';
import { Destination } from './requests';

const Word = v.pipe(v.string(), v.regex(/^[^;\r\n\0]*$/));
const Query = v.object({ url: Destination, name: v.optional(v.string()) });
const Cookie = v.object({
    url: Destination,
    name: v.pipe(Word, v.excludes('=')),
    value: v.optional(Word, ''),
    domain: v.optional(Word),
    path: v.optional(Word, '/'),
    secure: v.optional(v.boolean()),
    httpOnly: v.optional(v.boolean()),
    /** In seconds since 1970. */
    expirationDate: v.optional(v.number()),
});

function asHeader(cookie: v.InferOutput<typeof Cookie>): string {
    const { name, value, domain, path, secure, httpOnly, expirationDate } = cookie;
    const expires = expirationDate !== undefined && `Expires=${new Date(expirationDate * 1000).toUTCString()}`;
    const flags = [domain && `Domain=${domain}`, secure && 'Secure', httpOnly && 'HttpOnly', expires];
    return [`${name}=${value}`, `Path=${path}`, ...flags].filter(Boolean).join('; ');
}

/** GM_cookie, for the hosts that the script may contact. Only a cookie's name and value are known on every phone. */
export function serveCookies({ commands }: WebViewPort, runs: Runs, access: HostAccess): void {
    runs.handle('listCookies', ['cookie'], Query, async (query, run) => {
        await access.require(run, query.url);
        const cookies = (await commands.cookies(run.sender.page.profile, query.url)).map(cookie => {
            const [name, ...value] = pairOf(cookie).split('=');
            return { name, value: value.join('='), domain: hostOf(query.url) };
        });
        return cookies.filter(({ name }) => name === (query.name ?? name));
    });
    runs.handle('setCookie', ['cookie'], Cookie, async (cookie, run) => {
        await access.require(run, cookie.url);
        await commands.storeCookie(run.sender.page.profile, cookie.url, asHeader(cookie));
    });
}
