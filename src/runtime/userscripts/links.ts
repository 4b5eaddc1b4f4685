import { BLANK_URL, isSameSite, withoutHash } from '../../core/address/url';
import { draftOf, ScriptRefusal } from '../../core/userscripts/script';
import type { Web } from '../pages';
import { asTab } from '../pages/asTab';
import type { LivePage } from '../pages/livePage';
import type { Navigation } from '../pages/navigator';
import type { Userscripts } from '.';
import { type Fetching, fetchSource } from './fetching';

const SCRIPT_LINK = /^https?:\/\/[^/?#]+\/[^?#]*\.user\.js($|[?#])/i;

/** Puts a link to a `.user.js` up for review. If it leads to a page, as those of code hosts do, that is shown. */
export function offerLinkedScripts({ navigator, port, pages }: Web, scripts: Userscripts, services: Fetching): void {
    const foundToBePages = new WeakMap<LivePage, Set<string>>();

    async function offer({ page, url, byApp }: Navigation): Promise<void> {
        const { origin, url: pageUrl } = page.current;
        const tab = asTab(port, { profile: page.profile, pageUrl: byApp ? null : pageUrl });
        const hops = new Set<string>();

        /** The fetch is unseen, and no server is told who began it, so another site's link gets no cookies at all. */
        async function beforeHop(hop: string): Promise<Record<string, string>> {
            hops.add(withoutHash(hop));
            const { Cookie, ...others } = await tab.beforeHop(hop);
            const isAtHome = byApp || Array.from(hops).every(each => isSameSite(each, origin));
            return isAtHome && Cookie ? { ...others, Cookie } : others;
        }

        try {
            const source = await fetchSource(services, { ...tab, url, beforeHop });
            // A page is not to swap the code under the user's finger.
            scripts.review.set(scripts.review.value ?? draftOf(source, withoutHash(url)));
        } catch (error) {
            if (error instanceof ScriptRefusal && !['webPage', 'status', 'unreachable'].includes(error.reason)) {
                scripts.events.emit('refused', error);
            } else if (pages.get(page.tabId) === page) {
                foundToBePages.set(page, hops);
                const inTab = { id: page.tabId, incognito: page.incognito };
                await (byApp ? navigator.open(inTab, url) : navigator.openAsStranger(inTab, url));
            }
        }
    }

    pages.events.on('committed', page => page.current.url !== BLANK_URL && foundToBePages.delete(page));
    navigator.addRule(navigation => {
        const { page, url, method, hasGesture, isRedirect } = navigation;
        const isAskedFor = (hasGesture || isRedirect) && method === 'GET' && SCRIPT_LINK.test(url);
        if (!isAskedFor || foundToBePages.get(page)?.has(withoutHash(url))) {
            return null;
        }
        void offer(navigation);
        return { action: 'refuse' };
    });
}
