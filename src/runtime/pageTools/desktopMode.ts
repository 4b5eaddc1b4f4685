import * as v from 'valibot';
import { BLANK_URL, originOf } from '../../core/address/url';
import { browserUserAgent } from '../../core/address/userAgent';
import { overridesFor } from '../../core/sites';
import desktopViewport from '../../generated/desktopViewport';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
import type { Navigation, Ruling } from '../pages/navigator';
import type { WantedScript } from '../pages/setup';
import type { Sites } from '../sites';

/** What a web view is set to, which is not always what its site wants. */
interface Mode {
    isDesktop: boolean;
    /** A load by the app would cut a sign-in window off from its opener, so such a window keeps the opener's mode. */
    needsOpener: boolean;
    /** The address that had to go out in the wrong mode, and is to be loaded again. */
    misdressedUrl: string | null;
    lastNewWindowLink: string | null;
}

const VIEWPORT: WantedScript = { id: 'desktopViewport', source: () => desktopViewport, origins: ['*'], world: 'page' };

/**
 * Gives each site the user agent and layout that it was last set to. Only WebKit lets the user agent be changed for a
 * load that has begun, and not for a redirect. Any other load is refused before it is sent, and begun anew.
 */
export function keepDesktopMode({ port, pages, setup, navigator, bridge }: Web, sites: Sites): void {
    const modes = new WeakMap<LivePage, Mode>();

    function modeOf(page: LivePage): Mode {
        const mode = modes.get(page) ?? {
            isDesktop: sites.of(page.upcoming.origin, page.incognito).desktop,
            needsOpener: page.opening !== null,
            misdressedUrl: null,
            lastNewWindowLink: null,
        };
        modes.set(page, mode);
        return mode;
    }

    function switchTo(page: LivePage, origin: string): void {
        const { desktop } = sites.of(origin, page.incognito);
        if (desktop !== modeOf(page).isDesktop) {
            // Android would start whatever is loading again.
            void port.commands.stop(page.tabId);
            modeOf(page).isDesktop = desktop;
        }
    }

    function isPlainLink({ opening, current }: LivePage, url: string): boolean {
        const opener = opening && current.url === BLANK_URL && pages.get(opening.openerId);
        return opener ? modeOf(opener).lastNewWindowLink === url : false;
    }

    function judge({ page, url, method, byApp, isRedirect, isUnderWay }: Navigation): Ruling | null {
        const mode = modeOf(page);
        const origin = originOf(url);
        mode.needsOpener &&= !byApp && !isPlainLink(page, url);
        if (origin === '' || mode.needsOpener || sites.of(origin, page.incognito).desktop === mode.isDesktop) {
            return null;
        }
        if (byApp) {
            switchTo(page, origin);
        } else if (port.capabilities.blocking === 'ruleLists' && !isRedirect) {
            mode.isDesktop = !mode.isDesktop;
        } else if (method === 'GET' && isUnderWay) {
            // Begun anew, a step through history would wipe out the steps ahead of it.
            mode.misdressedUrl = url;
        } else if (method === 'GET') {
            switchTo(page, origin);
            return { action: 'redirect', url };
        }
        return null;
    }

    navigator.addRule(judge);
    setup.add({
        scripts: page => (modeOf(page).isDesktop ? [VIEWPORT] : []),
        options(page) {
            const desktop = modeOf(page).isDesktop;
            return { desktop, userAgent: browserUserAgent(port.capabilities, desktop) };
        },
    });
    bridge.handle('page.newWindowLink', v.string(), (url, { page }) => {
        modeOf(page).lastNewWindowLink = url;
    });
    port.on('committed', async ({ tabId, url }) => {
        const page = pages.get(tabId);
        if (!page) {
            return;
        }
        const { misdressedUrl } = modeOf(page);
        modeOf(page).misdressedUrl = null;
        if (misdressedUrl === url) {
            switchTo(page, page.current.origin);
            await setup.apply(page);
            await port.commands.reload(tabId);
        } else if (modeOf(page).isDesktop) {
            await port.commands.run(tabId, desktopViewport);
        }
    });
    sites.watch((now, before) => {
        for (const page of pages.all()) {
            const { origin } = page.current;
            const [is, was] = [now, before].map(all => overridesFor(all, origin, page.incognito).desktop);
            if (is !== was) {
                switchTo(page, origin);
                void setup.apply(page);
            }
        }
    });
}
