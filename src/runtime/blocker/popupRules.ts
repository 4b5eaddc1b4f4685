import * as v from 'valibot';
import { BLANK_URL } from '../../core/address/url';
import type { Verdict } from '../../core/filters/network/candidate';
import type { Clock } from '../../services/time';
import type { Web } from '../pages';
import type { LivePage, Opening } from '../pages/livePage';
import type { Navigation } from '../pages/navigator';
import type { Blocker } from './blocker';
import type { Reports } from './reports';

/** For this long after a pop-up opens, where it and its opener go by themselves is put down to the same tap. */
const AFTERMATH_MS = 5000;

/** Such a rule is about where a pop-up leads. The others mostly stop every pop-up of some site. */
function namesHost(verdict: Verdict): boolean {
    return verdict.rule.startsWith('||');
}

/** Closes the pop-ups that rules name, and keeps a page that has just opened one from turning into an ad itself. */
export function applyPopupRules(web: Web, blocker: Blocker, reports: Reports, clock: Pick<Clock, 'sinceBoot'>): void {
    const pressedLinks = new WeakMap<LivePage, string>();
    const openedAt = new WeakMap<LivePage, number>();
    const openedAnotherAt = new WeakMap<LivePage, number>();
    const isRecent = (at: number = -Infinity): boolean => clock.sinceBoot() - at < AFTERMATH_MS;

    function stops(opener: LivePage, url: string, type: 'popup' | 'popunder', onlyByHost: boolean = false): boolean {
        const visit = opener.current;
        if (!blocker.isOnFor(visit.origin, opener.incognito)) {
            return false;
        }
        const verdict = blocker.engineFor(opener).match(url, visit.url, type);
        if (!verdict?.blocked || ((onlyByHost || pressedLinks.get(opener) === url) && !namesHost(verdict))) {
            return false;
        }
        reports.record(opener, visit, { url, type, verdict });
        return true;
    }

    function isUnwantedPopup(page: LivePage, { openerId }: Opening, url: string): boolean {
        const opener = web.pages.get(openerId);
        if (!opener || stops(opener, url, 'popup')) {
            return opener !== undefined;
        }
        if (!openedAt.has(page)) {
            // Wherever a link that the user chose leads on to is wanted too.
            openedAt.set(page, pressedLinks.get(opener) === url ? -Infinity : clock.sinceBoot());
            openedAnotherAt.set(opener, clock.sinceBoot());
        }
        return false;
    }

    function isLateAd({ page, url, hasGesture, isRedirect }: Navigation): boolean {
        const isByItself = !hasGesture || isRedirect || page.current.url === BLANK_URL;
        return !!page.opening && isByItself && isRecent(openedAt.get(page)) && isUnwantedPopup(page, page.opening, url);
    }

    function isPopunder({ page, url }: Navigation): boolean {
        return isRecent(openedAnotherAt.get(page)) && (stops(page, url, 'popunder') || stops(page, url, 'popup', true));
    }

    web.bridge.handle('requests.linkPressed', v.string(), (url, { page }) => {
        pressedLinks.set(page, url);
    });
    web.popups.addVeto(isUnwantedPopup);
    web.navigator.addRule(navigation => {
        if (navigation.byApp) {
            openedAt.set(navigation.page, -Infinity);
            openedAnotherAt.delete(navigation.page);
            return null;
        }
        if (isLateAd(navigation)) {
            web.popups.dismiss(navigation.page);
            return { action: 'refuse' };
        }
        return isPopunder(navigation) ? { action: 'refuse' } : null;
    });
}
