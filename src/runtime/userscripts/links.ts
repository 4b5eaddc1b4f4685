import { withoutHash } from '../../core/address/url';
import { draftOf, ScriptRefusal } from '../../core/userscripts/script';
import type { Web } from '../pages';
import { asTab } from '../pages/asTab';
import type { LivePage } from '../pages/livePage';
import type { Userscripts } from '.';
import { type Fetching, fetchSource } from './fetching';

const SCRIPT_LINK = /^https?:\/\/[^/?#]+\/[^?#]*\.user\.js($|[?#])/i;

/** Puts a link to a `.user.js` up for review. If it leads to a page, as those of code hosts do, that is shown. */
export function offerLinkedScripts({ navigator, port, pages }: Web, scripts: Userscripts, services: Fetching): void {
    const foundToBePages = new WeakMap<LivePage, Set<string>>();

    async function offer(page: LivePage, url: string): Promise<void> {
        const tab = asTab(port, { profile: page.profile, pageUrl: page.current.url });
        const hops = new Set<string>();
        try {
            const source = await fetchSource(services, {
                ...tab,
                url,
                beforeHop: hop => hops.add(withoutHash(hop)) && tab.beforeHop(hop),
            });
            // A page is not to swap the code under the user's finger.
            scripts.review.set(scripts.review.value ?? draftOf(source, withoutHash(url)));
        } catch (error) {
            if (error instanceof ScriptRefusal && !['webPage', 'status', 'unreachable'].includes(error.reason)) {
                scripts.events.emit('refused', error);
            } else if (pages.get(page.tabId) === page) {
                foundToBePages.set(page, hops);
                await navigator.open({ id: page.tabId, incognito: page.incognito }, url);
            }
        }
    }

    pages.events.on('committed', page => foundToBePages.delete(page));
    navigator.addRule(({ page, url, method, hasGesture, isRedirect }) => {
        const isAskedFor = (hasGesture || isRedirect) && method === 'GET' && SCRIPT_LINK.test(url);
        if (!isAskedFor || foundToBePages.get(page)?.has(withoutHash(url))) {
            return null;
        }
        void offer(page, url);
        return { action: 'refuse' };
    });
}
