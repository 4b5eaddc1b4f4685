import { typedAddress } from '../address/input';
import { hostOf, isLocalHost, isWebUrl } from '../address/url';

const TRACKING_PARAMETERS = [
    'utm_[^=]*',
    'fbclid',
    'gclid',
    'dclid',
    'msclkid',
    'yclid',
    'mc_eid',
    'mkt_tok',
    'oly_anon_id',
    'oly_enc_id',
    '_openstat',
    'vero_conv',
    'vero_id',
    'wickedid',
    '__s',
    'rb_clickid',
    's_cid',
    'ml_subscriber',
    'ml_subscriber_hash',
    '_hsenc',
    '__hssc',
    '__hstc',
    '__hsfp',
    'hsCtaTracking',
];
const TRACKING_PAIR = new RegExp(`^(${TRACKING_PARAMETERS.join('|')})(=|$)`, 'i');

/** All else stays byte for byte, since a server may have signed it. */
export function withoutTracking(url: string): string {
    if (!isWebUrl(url)) {
        return url;
    }
    return url.replace(/^([^?#]*)\?([^#]+)/, (_, head: string, query: string) => {
        const kept = query.split('&').filter(pair => !TRACKING_PAIR.test(pair));
        return kept.length > 0 ? `${head}?${kept.join('&')}` : head;
    });
}

/** The address by https, unless it is a local one. */
export function secureUrlOf(url: string): string {
    return url.startsWith('http:') && !isLocalHost(hostOf(url)) ? url.replace('http', 'https') : url;
}

/** The http form of an address typed with no scheme, if HTTPS first would take it up and can then offer http. */
export function withSchemeLeftOpen(input: string): string | null {
    const guess = isWebUrl(input.trim()) ? null : typedAddress(input);
    return guess !== null && secureUrlOf(plainUrlOf(guess)) === guess ? plainUrlOf(guess) : null;
}

export function plainUrlOf(url: string): string {
    return url.replace(/^https:/, 'http:');
}
