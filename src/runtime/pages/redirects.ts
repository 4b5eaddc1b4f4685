import * as v from 'valibot';
import { BLANK_URL, hostOf, isSameSite } from '../../core/address/url';
import { withInput } from '../../core/bridge';
import type { RedirectOrder } from '../../core/redirect';
import redirectScript from '../../generated/redirect';
import type { Unsubscribe } from '../../services/subscription';
import type { Scheduler } from '../../services/time';
import type { PageBridge } from './bridge';
import type { LivePage } from './livePage';
import type { LivePages } from './livePages';
import type { Navigation } from './navigator';
import type { WebViewPort } from './port';
import type { PageSetup } from './setup';

export interface NavigationParts {
    port: WebViewPort;
    pages: LivePages;
    setup: PageSetup;
    bridge: PageBridge;
    scheduler: Scheduler;
}

/** A navigation, with the hops by which servers have sent it on. */
interface Journey extends Pick<RedirectOrder, 'firstUrl' | 'keptToHost'> {
    byApp: boolean;
}

/** A redirect that a document has yet to carry out. */
interface Detour {
    from: string;
    to: string;
    isViaBlank: boolean;
    stopWaiting?: Unsubscribe;
}

/** A document that runs no scripts, such as a PDF, never answers. */
const ANSWER_WAIT_MS = 3000;

/**
 * Sends a navigation to another address without raising its standing with the server. A load by the app counts as
 * typed, and carries SameSite=Strict cookies, so what a page began is begun anew by the top document. No web view says
 * which frame or window began it. So that document goes to its own site only if it did, and a blank one goes otherwise.
 */
export class Redirects {
    private readonly journeys = new WeakMap<LivePage, Journey>();
    private readonly detours = new WeakMap<LivePage, Detour>();

    constructor(
        private readonly parts: NavigationParts,
        private readonly load: (page: LivePage, url: string) => Promise<void>,
    ) {
        parts.bridge.handle('page.redirecting', v.boolean(), async (isGoing, { page, isMainFrame }) => {
            const detour = this.detours.get(page);
            if (isMainFrame && detour && !detour.isViaBlank) {
                detour.stopWaiting?.();
                await (isGoing || this.viaBlank(page, detour.to));
            }
        });
        parts.pages.events.on('committed', page => {
            const detour = this.detours.get(page);
            this.forget(page);
            if (detour?.isViaBlank && page.current.url === BLANK_URL) {
                void this.order(page, detour.to);
            }
        });
        parts.pages.events.on('released', page => this.forget(page));
    }

    /** Android sends a navigation on if its question is answered late. This knows it again in the request hook. */
    hasReplaced({ page, url, isUnderWay }: Navigation): boolean {
        return isUnderWay === true && url === this.detours.get(page)?.from && url !== page.current.url;
    }

    follow({ page, url, method, byApp, isRedirect }: Navigation): void {
        const journey = this.journeys.get(page);
        if (!(url === BLANK_URL && this.detours.get(page)?.isViaBlank)) {
            this.endDetour(page);
        }
        if (journey && isRedirect) {
            journey.keptToHost &&= hostOf(url) === hostOf(journey.firstUrl);
        } else if (byApp || url !== journey?.firstUrl || method !== 'GET') {
            this.journeys.set(page, { byApp, firstUrl: url, keptToHost: !isRedirect });
        }
    }

    /** Whether the app began the navigation that is on its way. */
    isByApp(page: LivePage): boolean {
        return this.journeys.get(page)?.byApp === true;
    }

    async carryOut({ page, url: from }: Navigation, to: string): Promise<void> {
        if (this.isByApp(page)) {
            return this.load(page, to);
        }
        const detour: Detour = { from, to, isViaBlank: false };
        this.detours.set(page, detour);
        await this.parts.setup.apply(page);
        if (this.detours.get(page) === detour) {
            detour.stopWaiting = this.parts.scheduler.after(ANSWER_WAIT_MS, () => this.viaBlank(page, to));
            await this.order(page, to);
        }
    }

    /** A blank document is a stranger to every site, and gives up its place in the history. */
    viaBlank(page: LivePage, to: string): Promise<void> {
        const from = this.detours.get(page)?.from ?? to;
        this.endDetour(page);
        this.detours.set(page, { from, to, isViaBlank: true });
        return this.load(page, BLANK_URL);
    }

    forget(page: LivePage): void {
        this.journeys.delete(page);
        this.endDetour(page);
    }

    private endDetour(page: LivePage): void {
        this.detours.get(page)?.stopWaiting?.();
        this.detours.delete(page);
    }

    private order(page: LivePage, url: string): Promise<void> {
        const { origin, url: shownUrl } = page.current;
        const { firstUrl = url, keptToHost = false } = this.journeys.get(page) ?? {};
        const order: RedirectOrder = {
            url,
            firstUrl,
            keptToHost: keptToHost && hostOf(url) === hostOf(firstUrl),
            strangerOrigin: shownUrl === BLANK_URL ? 'null' : isSameSite(origin, url) ? null : origin,
        };
        return this.parts.port.commands.run(page.tabId, withInput(redirectScript, order));
    }
}
