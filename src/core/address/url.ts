import { getDomain } from 'tldts';
import { URL } from 'whatwg-url-minimum';

export type Url = URL;

/** The address of a tab that shows the new tab page. */
export const NEW_TAB_URL = 'about:newtab';
export const BLANK_URL = 'about:blank';

const WEB_URL_HEAD = /^https?:\/\/[^\s/\\?#]+\//i;
const SUFFIX_OPTIONS = { allowPrivateDomains: true, extractHostname: false, validateHostname: false };
const LOCAL_NAME = /^[^.:]+$|\.(localhost|local|lan|home|internal|home\.arpa)$/;
const LOCAL_IPV4 = /^(10\.\d+|127\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const LOCAL_IPV6 = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;

export function parseUrl(text: string, base?: string): Url | null {
    return URL.parse(text, base);
}

/** Parses a web address only as far as its host and port. A page can make the rest megabytes long. */
export function parseUrlHead(text: string): Url | null {
    return parseUrl(WEB_URL_HEAD.exec(text)?.[0] ?? text);
}

export function isWebUrl(url: string): boolean {
    return /^https?:\/\//i.test(url);
}

/** Empty for anything but http(s). */
export function originOf(url: string): string {
    return (isWebUrl(url) && parseUrlHead(url)?.origin) || '';
}

export function hostOf(url: string): string {
    return parseUrlHead(url)?.hostname ?? '';
}

export function withoutHash(url: string): string {
    return url.split('#', 1)[0];
}

/** The registrable domain, or the host itself where it has none. */
export function siteOf(host: string): string {
    return getDomain(host, SUFFIX_OPTIONS) ?? host;
}

export function isSameSite(url: string, other: string): boolean {
    return siteOf(hostOf(url)) === siteOf(hostOf(other));
}

/** Whether a host is on this device or its own network, where certificates are rare. */
export function isLocalHost(host: string): boolean {
    return LOCAL_NAME.test(host) || LOCAL_IPV4.test(host) || LOCAL_IPV6.test(host);
}
