import { createNanoEvents } from 'nanoevents';
import { type AppLink, appLinkOf } from '../../core/address/appLink';
import { BLANK_URL } from '../../core/address/url';
import type { Shell } from '../../services/shell';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
import type { Navigation } from '../pages/navigator';
import type { Prompts } from '../prompts';

interface Events {
    /** No app on the phone takes the link. */
    unclaimed: () => void;
    /** The tab was opened for nothing but the link. */
    spent: (tabId: string) => void;
}

/** Hands `mailto:`, `tel:` and the like to other apps: only after a tap, and only after a question. */
export class OtherApps {
    readonly events = createNanoEvents<Events>();
    /** Pages whose load began with a tap. It still counts after a redirect, as when a sign-in returns to its app. */
    private readonly tapped = new WeakSet<LivePage>();
    private readonly asking = new WeakSet<LivePage>();

    constructor(
        private readonly web: Web,
        private readonly prompts: Prompts,
        private readonly shell: Shell,
    ) {
        web.navigator.addRule(({ page, hasGesture, isRedirect, isUnderWay }) => {
            if (hasGesture) {
                this.tapped.add(page);
            } else if (!isRedirect && !isUnderWay) {
                this.tapped.delete(page);
            }
            return null;
        });
        web.pages.events.on('committed', page => this.tapped.delete(page));
        web.navigator.events.on('unshowable', navigation => this.offer(navigation));
    }

    private async offer({ page, url, hasGesture, isRedirect }: Navigation): Promise<void> {
        const link = appLinkOf(url);
        const opening = page.current.url === BLANK_URL ? page.opening : null;
        const followsTap = this.tapped.delete(page) && isRedirect;
        if (!link || !(hasGesture || followsTap || opening?.hasGesture) || this.asking.has(page)) {
            return;
        }
        this.asking.add(page);
        const { origin } = isRedirect ? page.upcoming : page.current;
        const answer = await this.prompts.ask('openApp', page.tabId, { origin, link });
        this.asking.delete(page);
        const fallbackUrl = answer && (await this.open(link));
        if (fallbackUrl && this.web.pages.get(page.tabId) === page) {
            await this.web.navigator.openAsStranger({ id: page.tabId, incognito: page.incognito }, fallbackUrl);
        } else if (opening && page.current.url === BLANK_URL) {
            this.events.emit('spent', page.tabId);
        }
    }

    /** Gives the page to load in the app's place, if any. */
    private async open({ url, packageName, fallbackUrl }: AppLink): Promise<string | null> {
        if (await this.shell.openInApp(url, packageName)) {
            return null;
        }
        if (!fallbackUrl) {
            this.events.emit('unclaimed');
        }
        return fallbackUrl;
    }
}
