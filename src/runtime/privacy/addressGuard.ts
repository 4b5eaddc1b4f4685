import { BLANK_URL, hostOf, originOf, withoutHash } from '../../core/address/url';
import { plainUrlOf, secureUrlOf, withoutTracking } from '../../core/privacy/addresses';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
import type { Navigation, PageFailure, Ruling } from '../pages/navigator';
import type { Protections } from './protections';

/** The last address of a tab that was not let through as it stood. */
interface Rewrite {
    asked: string;
    sent: string;
    isForm: boolean;
    /** Where the tab arrived, once it has. */
    landedAt: string | null;
}

/** What the user may open by http, now that https has failed. */
export interface PlainOffer {
    url: string;
    /** A form cannot be sent on, so its page has stayed. */
    isForm: boolean;
}

/** These would have stopped http too. */
const NO_FAULT_OF_HTTPS: PageFailure['reason'][] = ['offline', 'hostNotFound', 'blocked', 'crashed'];

/** Opens each top document by https and without tracking parameters, where those protections hold. */
export class AddressGuard {
    private readonly rewrites = new WeakMap<LivePage, Rewrite>();
    /** The http origins that the user has let through, until the app or incognito closes. */
    private readonly letThrough = { normal: new Set<string>(), incognito: new Set<string>() };

    constructor(
        private readonly web: Web,
        private readonly protections: Protections,
    ) {
        web.navigator.addRule(navigation => this.judge(navigation));
        web.pages.events.on('committed', page => this.land(page));
        web.pages.events.on('incognitoEnded', () => this.letThrough.incognito.clear());
    }

    plainOfferFor(tabId: string, { url, reason }: PageFailure): PlainOffer | null {
        const page = this.web.pages.get(tabId);
        const last = page && this.rewrites.get(page);
        const wasUpgraded = last && originOf(last.asked) !== originOf(url) && originOf(last.sent) === originOf(url);
        return wasUpgraded && !NO_FAULT_OF_HTTPS.includes(reason)
            ? { url: plainUrlOf(url), isForm: last.isForm }
            : null;
    }

    allowPlain(url: string, incognito: boolean): void {
        this.plainOrigins(incognito).add(originOf(url));
    }

    /** The address that led to the tab's document, before any protection changed it. */
    askedFor(page: LivePage): string | null {
        const last = this.rewrites.get(page);
        return last?.landedAt ? last.asked : null;
    }

    /** That address under the protections that hold now, if they make another of it. It is expected to load next. */
    revise(page: LivePage): string | null {
        const last = this.rewrites.get(page);
        const sent = last?.landedAt ? this.cleaned(page, this.upgraded(page, last.asked)) : null;
        if (!last || sent === null || sent === last.sent) {
            return null;
        }
        this.rewrites.set(page, { ...last, sent, landedAt: null });
        return sent;
    }

    private judge(navigation: Navigation): Ruling | null {
        const { page, url, method, isUnderWay, isHistoryStep } = navigation;
        const isForm = method !== 'GET';
        // A step through history, or a jump within the page, would become a new visit.
        const keepsParameters =
            isForm || isUnderWay || isHistoryStep || withoutHash(url) === withoutHash(page.current.url);
        const upgraded = this.upgraded(page, url);
        const sent = keepsParameters ? upgraded : this.cleaned(page, upgraded);
        const isSentBack = sent !== url && this.isSentBack(navigation, sent);
        if (sent === url || (isSentBack && upgraded === url)) {
            return null;
        }
        this.rewrites.set(page, { asked: url, sent, isForm, landedAt: null });
        return isForm || isSentBack
            ? { action: 'fail', failure: { url: sent, reason: 'insecure' } }
            : { action: 'redirect', url: sent };
    }

    /** Whether the site has answered the changed address by asking for the first one again. */
    private isSentBack({ page, byApp, isRedirect, isUnderWay, hasGesture }: Navigation, sent: string): boolean {
        const last = this.rewrites.get(page);
        if (byApp || isUnderWay || last?.sent !== sent) {
            return false;
        }
        return isRedirect ? page.pending?.url === sent : !hasGesture && last.landedAt === sent;
    }

    private land(page: LivePage): void {
        const last = this.rewrites.get(page);
        const { url } = page.current;
        // A redirect can pass through a blank document.
        if (!last || (url === BLANK_URL && last.landedAt === null)) {
            return;
        }
        if (last.landedAt === null && !last.isForm && hostOf(url) === hostOf(last.sent)) {
            last.landedAt = url;
        } else if (url !== last.landedAt) {
            this.rewrites.delete(page);
        }
    }

    private upgraded(page: LivePage, url: string): string {
        const origin = originOf(url);
        const isWanted = this.protections.holds('httpsFirst', page, origin);
        return isWanted && !this.plainOrigins(page.incognito).has(origin) ? secureUrlOf(url) : url;
    }

    private cleaned(page: LivePage, url: string): string {
        return this.protections.holds('cleanLinks', page, originOf(url)) ? withoutTracking(url) : url;
    }

    private plainOrigins(incognito: boolean): Set<string> {
        return this.letThrough[incognito ? 'incognito' : 'normal'];
    }
}
