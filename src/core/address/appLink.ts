import { isWebUrl, parseUrl } from './url';

/** All that another app is ever given of a link. */
export interface AppLink {
    url: string;
    scheme: string;
    /** The Android app that the page has in mind. The system still picks only a part of it that is open to the web. */
    packageName: string | null;
    /** The page to load if no app takes the link. */
    fallbackUrl: string | null;
}

const LENGTH_LIMIT = 65_536;
const SCHEME = /^[a-z][a-z\d+.-]*$/;
const PACKAGE_NAME = /^[a-z]\w*(\.[a-z]\w*)+$/i;
/** These reach the phone's files, run code, name a component, or mean something only inside a browser. */
const BARRED_SCHEMES =
    /^(about|android-app|blob|chrome|content|data|file|filesystem|intent|jar|javascript|view-source|winnow|wss?)$/;
const INTENT_FIELDS = '#Intent;';

function decoded(text: string): string {
    try {
        return decodeURIComponent(text);
    } catch {
        return '';
    }
}

/** Its component, selector, action, flags and extras are left behind. */
function readIntent(address: string): AppLink {
    const fieldsAt = address.lastIndexOf(INTENT_FIELDS);
    const fields = fieldsAt < 0 ? [] : address.slice(fieldsAt + INTENT_FIELDS.length).split(';');
    const field = (name: string): string =>
        decoded(fields.find(each => each.startsWith(`${name}=`))?.slice(name.length + 1) ?? '');

    const data = address.slice('intent:'.length, fieldsAt < 0 ? undefined : fieldsAt);
    const link = readPlain(field('scheme') ? `${field('scheme')}:${data}` : data);
    const fallback = [field('S.browser_fallback_url'), link.url].find(isWebUrl);
    return {
        ...link,
        packageName: PACKAGE_NAME.test(field('package')) ? field('package') : null,
        fallbackUrl: parseUrl(fallback ?? '')?.href ?? null,
    };
}

function readPlain(address: string): AppLink {
    const scheme = address.slice(0, Math.max(0, address.indexOf(':'))).toLowerCase();
    return { url: scheme + address.slice(scheme.length), scheme, packageName: null, fallbackUrl: null };
}

/** Null for an address that no other app may be given. */
export function appLinkOf(address: string): AppLink | null {
    if (address.length > LENGTH_LIMIT || isWebUrl(address)) {
        return null;
    }
    const link = /^intent:/i.test(address) ? readIntent(address) : readPlain(address);
    return SCHEME.test(link.scheme) && !BARRED_SCHEMES.test(link.scheme) ? link : null;
}
