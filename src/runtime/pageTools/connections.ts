import { hostOf, originOf } from '../../core/address/url';
import type { Web } from '../pages';
import type { LivePage, Visit } from '../pages/livePage';
import { Watched } from '../watched';

/** `mixed` is a secure page with parts that are not, and `unverified` one whose certificate the user let pass. */
export type Security = 'secure' | 'mixed' | 'unverified' | 'plain';

/** Android remembers a certificate that was let pass by profile and host, and then does not ask again. */
function keyOf({ profile }: LivePage, url: string): string {
    return `${profile} ${hostOf(url)}`;
}

/** Refuses bad certificates, and knows, by tab, how the document in it arrived. One with no site has no entry. */
export class Connections extends Watched<Record<string, Security | undefined>> {
    /** They last until the app ends. An incognito profile's name is never used again. */
    private readonly exceptions = new Set<string>();
    private readonly refusedOrigins = new WeakMap<LivePage, string>();
    private readonly mixed = new WeakSet<Visit>();

    constructor(private readonly web: Web) {
        super({});
        const { port, pages } = web;
        port.answer('certificate', ({ tabId, url }) => {
            const page = pages.get(tabId);
            return { allow: page !== undefined && this.judge(page, url) };
        });
        port.on('mixedContent', ({ tabId }) => {
            const page = pages.get(tabId);
            return page && this.markMixed(page);
        });
        pages.events.on('committed', page => this.publish(page));
        pages.events.on('released', ({ tabId }) =>
            this.set(Object.fromEntries(Object.entries(this.value).filter(([id]) => id !== tabId))),
        );
    }

    /** Whether it was the certificate that failed. Nothing can be done about a failed handshake. */
    canOverrule(tabId: string, url: string): boolean {
        const page = this.web.pages.get(tabId);
        return page !== undefined && this.refusedOrigins.get(page) === originOf(url);
    }

    async overrule(tabId: string, url: string): Promise<void> {
        const page = this.web.pages.get(tabId);
        if (page) {
            this.exceptions.add(keyOf(page, url));
            this.refusedOrigins.delete(page);
            await this.web.navigator.open({ id: tabId, incognito: page.incognito }, url);
        }
    }

    private judge(page: LivePage, url: string): boolean {
        const document = page.pending?.origin === originOf(url) ? page.pending : null;
        const isExcepted = this.exceptions.has(keyOf(page, url));
        if (isExcepted && !document) {
            this.markMixed(page);
        } else if (document && !isExcepted) {
            this.refusedOrigins.set(page, document.origin);
            this.web.navigator.fail(page, { url: document.url, reason: 'insecure' });
        }
        return isExcepted;
    }

    private markMixed(page: LivePage): void {
        if (!this.mixed.has(page.current)) {
            this.mixed.add(page.current);
            this.publish(page);
        }
    }

    private securityOf(page: LivePage): Security | undefined {
        const { origin } = page.current;
        if (!origin.startsWith('https:')) {
            return origin === '' ? undefined : 'plain';
        }
        if (this.exceptions.has(keyOf(page, origin))) {
            return 'unverified';
        }
        return this.mixed.has(page.current) ? 'mixed' : 'secure';
    }

    private publish(page: LivePage): void {
        this.set({ ...this.value, [page.tabId]: this.securityOf(page) });
    }
}
