import { isSameSite } from './url';

const MOBILE_LABEL = /^(https?:\/\/(?:[^./]+\.)??)(?:m|mobile)\./;
const EDITION_LABEL = /^(https?:\/\/(?:[^./]+\.)??)(?:m|mobile|www)\./;

/** The label stays where it is the site's own name, as in mobile.de. */
function without(label: RegExp, url: string): string {
    const shorter = url.replace(label, '$1');
    return shorter !== url && isSameSite(shorter, url) ? shorter : url;
}

/** The address without the `m.` or `mobile.` that marks a site's edition for phones. */
export function desktopAddressOf(url: string): string {
    return without(MOBILE_LABEL, url);
}

/** The one origin that stands for a site's editions, which send visitors to each other by their user agent. */
export function commonOriginOf(origin: string): string {
    return without(EDITION_LABEL, origin);
}
