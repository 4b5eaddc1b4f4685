import { isWebUrl, parseUrl } from '../address/url';

const SUBSCRIBE_LINK = /^((abp|ubo|adguard):\/{0,2}subscribe|https:\/\/subscribe\.adblockplus\.org)\/?\?/i;

/** The address of the list that an `abp:subscribe` link offers, or null if it is no such link. */
export function offeredList(link: string): string | null {
    const location = SUBSCRIBE_LINK.test(link) && parseUrl(link)?.searchParams.get('location');
    return location && isWebUrl(location) ? (parseUrl(location)?.href ?? null) : null;
}
