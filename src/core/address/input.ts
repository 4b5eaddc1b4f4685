import { parse } from 'tldts';
import { BLANK_URL, isLocalHost, isWebUrl, parseUrl } from './url';

const AUTHORITY = /^(\[[\da-f:.]+\]|[^\s/?#:@\\]+)(:\d{1,5})?([/?#].*)?$/i;
const IP_ADDRESS = /^(\[.+\]|\d+\.\d+\.\d+\.\d+)$/;
const RESERVED_SUFFIX = /\.(test|example)$/;
const LONE_SURROGATE = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** `template` has `%s` where the terms go. */
function searchUrl(terms: string, template: string): string {
    return template.split('%s').join(encodeURIComponent(terms.replace(LONE_SURROGATE, '$1')));
}

/** The web address that typed text stands for, or null if it reads as something to search for. */
export function typedAddress(input: string): string | null {
    const text = input.trim();
    if (isWebUrl(text) || text === BLANK_URL) {
        return parseUrl(text)?.href ?? null;
    }
    const [, typedHost, port, path] = AUTHORITY.exec(text) ?? [];
    const url = typedHost ? parseUrl(`http://${text}`) : null;
    if (!url) {
        return null;
    }
    const host = url.hostname.replace(/\.$/, '');
    const isIp = IP_ADDRESS.test(host);
    // The URL standard reads "3.14" and "10:30" as IP addresses; people do not.
    const isAddress = isIp ? IP_ADDRESS.test(typedHost) : Boolean(port) || path === '/' || hasKnownSuffix(host);
    if (!isAddress) {
        return null;
    }
    const plain = port ? port !== ':443' : isIp || isLocalHost(host);
    return plain ? url.href : typedAddress(`https://${text}`);
}

/** Where the address bar goes. Only http(s) is ever opened, so a pasted `javascript:` is searched for. */
export function destinationOf(input: string, searchTemplate: string): string {
    return typedAddress(input) ?? searchUrl(input.trim(), searchTemplate);
}

/** Where text shared by another app goes: to the first link in it, if it has one. */
export function destinationOfShared(text: string, searchTemplate: string): string {
    const link = /https?:\/\/[^\s<>"]+/i.exec(text)?.[0];
    const closingPunctuation = link?.includes('(') ? /[.,;:!?]$/ : /\)?[.,;:!?]?$/;
    return destinationOf(link?.replace(closingPunctuation, '') ?? text, searchTemplate);
}

function hasKnownSuffix(host: string): boolean {
    if (!host.includes('.')) {
        return host === 'localhost';
    }
    const { isIcann, domainWithoutSuffix } = parse(host);
    const isRegistered = isIcann === true && domainWithoutSuffix !== '' && !host.startsWith('.');
    return isRegistered || isLocalHost(host) || RESERVED_SUFFIX.test(host);
}
