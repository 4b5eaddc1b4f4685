/** One of a host's first two labels, with at least two more after it. */
function labelPattern(names: string): RegExp {
    return new RegExp(`^(https?://(?:[^./]+\\.)??)(?:${names})\\.(?=[^./]+\\.[^./])`);
}

const MOBILE_LABEL = labelPattern('m|mobile');
const EDITION_LABEL = labelPattern('m|mobile|www');

/** The address without the `m.` or `mobile.` that marks a site's edition for phones. */
export function desktopAddressOf(url: string): string {
    return url.replace(MOBILE_LABEL, '$1');
}

/** The one origin that stands for a site's editions, which send visitors to each other by their user agent. */
export function commonOriginOf(origin: string): string {
    return origin.replace(EDITION_LABEL, '$1');
}
