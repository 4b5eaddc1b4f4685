import { displayUrl } from '../address/display';
import { isWebUrl } from '../address/url';

/** Most servers refuse a longer address, so a page that has one made it up. */
export const URL_LIMIT = 8192;

/** An address as history and bookmarks keep it, with no user name or password. Null if they do not keep it. */
export function keptUrl(url: string): string | null {
    if (url.length > URL_LIMIT || !isWebUrl(url)) {
        return null;
    }
    return url.includes('@') ? displayUrl(url) : url;
}

/** An address as people type it: from its host on, and without "www". */
export function bareUrl(url: string): string {
    return url.replace(/^(https?:\/\/)?(www\.)?/i, '');
}
