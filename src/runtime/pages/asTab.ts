import { isSameSite, originOf } from '../../core/address/url';
import { browserUserAgent } from '../../core/address/userAgent';
import { followsLinks, pairOf } from '../../core/cookies';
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

/** Options for `fetchFollowing` that make a request a tab's own. Each hop gets the cookies that a link to it would. */
export function asTab(port: WebViewPort, tab: TabIdentity): Required<Pick<FetchOptions, 'beforeHop' | 'afterHop'>> {
    return {
        async beforeHop(url) {
            const cookies = await port.commands.cookies(tab.profile, url);
            const isAtHome = tab.pageUrl === null || isSameSite(url, tab.pageUrl);
            const headers = {
                'User-Agent': browserUserAgent(port.capabilities, tab.desktop ?? false),
                Cookie: (isAtHome ? cookies : cookies.filter(followsLinks)).map(pairOf).join('; '),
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
