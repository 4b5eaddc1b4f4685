import { originOf } from '../../core/address/url';
import { browserUserAgent } from '../../core/address/userAgent';
import type { Profile } from '../../services/webView';
import type { FetchOptions } from '../http';
import type { WebViewPort } from './port';

export interface TabIdentity {
    profile: Profile;
    /** The page on whose behalf the request is made, if any. */
    pageUrl: string | null;
    desktop?: boolean;
}

/** A browser's default policy: the whole address at home, the origin elsewhere, and nothing on a step down to http. */
function referrerFor(url: string, pageUrl: string): string {
    const origin = originOf(pageUrl);
    if (origin === '' || (origin.startsWith('https:') && !url.startsWith('https:'))) {
        return '';
    }
    return origin + (origin === originOf(url) ? pageUrl.replace(/^\w+:\/\/[^/]*|#.*/g, '') : '/');
}

/** Options for `fetchFollowing` that make a request a tab's own. Each hop gets only the cookies for its own address. */
export function asTab(port: WebViewPort, tab: TabIdentity): Required<Pick<FetchOptions, 'beforeHop' | 'afterHop'>> {
    return {
        async beforeHop(url) {
            const headers = {
                'User-Agent': browserUserAgent(port.capabilities, tab.desktop ?? false),
                Cookie: await port.commands.cookieHeader(tab.profile, url),
                Referer: referrerFor(url, tab.pageUrl ?? ''),
            };
            return Object.fromEntries(Object.entries(headers).filter(([, value]) => value !== ''));
        },
        async afterHop(url, { headers }) {
            for (const cookie of headers['set-cookie']?.split('\n') ?? []) {
                await port.commands.storeCookie(tab.profile, url, cookie);
            }
        },
    };
}
