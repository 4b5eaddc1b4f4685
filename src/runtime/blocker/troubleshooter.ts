import { hostOf } from '../../core/address/url';
import { findCulprits } from '../../core/blocker/findCulprits';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
import { Watched } from '../watched';

/** Something that the app did to a page, and that may have broken it. */
export interface Suspect {
    /** The same across reloads, and unlike any other suspect's. */
    id: string;
    /** What `excuse` saves, as the user is to read it. */
    remedy: string;
    /** Saves the narrowest exception that keeps it off this site. */
    excuse(): Promise<void>;
}

/** A feature that can break pages. */
export interface SuspectSource {
    /** Those that have acted on the page's current document. */
    find(page: LivePage): Promise<Suspect[]>;
    /** Keeps just these from acting in this one tab, from its next load on. */
    suspend(page: LivePage, ids: string[]): Promise<void>;
    /** The address to load in place of a reload, where the suspects had a say in it. */
    revisedAddress?(page: LivePage): string | null;
}

export interface Diagnosis {
    tabId: string;
    stage: 'preparing' | 'asking' | 'concluded';
    /** Counted from 1. */
    trial: number;
    /** Of the culprits, once concluded. There are none if the page never worked. */
    remedies: string[];
}

interface Accused extends Suspect {
    source: SuspectSource;
}

interface Inquiry {
    page: LivePage;
    host: string;
    accused: Map<string, Accused>;
    search: Generator<Accused[], Accused[], boolean>;
    suspended: Accused[];
}

/** Finds what breaks a page, by reloading it with some suspects suspended and asking the user whether it works. */
export class Troubleshooter extends Watched<Diagnosis | null> {
    private inquiry: Inquiry | null = null;

    constructor(
        private readonly web: Web,
        private readonly sources: SuspectSource[],
    ) {
        super(null);
        // What is suspended for one site must not stay so for the next, whose requests can overtake its commit.
        web.navigator.events.on('admitted', ({ page, url }) => {
            if (page === this.inquiry?.page && hostOf(url) !== this.inquiry.host) {
                void this.end();
            }
        });
        web.pages.events.on(
            'committed',
            page => page === this.inquiry?.page && hostOf(page.current.origin) !== this.inquiry.host && this.end(),
        );
        web.pages.events.on('released', page => page === this.inquiry?.page && this.end());
    }

    async start(page: LivePage): Promise<void> {
        await this.end();
        const accused = new Map<string, Accused>();
        const search = findCulprits(() => Array.from(accused.values()));
        this.inquiry = { page, host: hostOf(page.current.origin), accused, search, suspended: [] };
        await this.advance(this.inquiry, false);
    }

    async answer(works: boolean): Promise<void> {
        if (this.inquiry && this.value?.stage === 'asking') {
            await this.advance(this.inquiry, works);
        }
    }

    async saveRemedies(): Promise<void> {
        for (const culprit of (this.value?.stage === 'concluded' && this.inquiry?.suspended) || []) {
            await culprit.excuse();
        }
        await this.stop();
    }

    /** Puts everything back in force, and reloads the page so that nothing that was let in stays. */
    async stop(): Promise<void> {
        const { inquiry } = this;
        await this.end();
        if (inquiry && inquiry.suspended.length > 0) {
            await this.reload(inquiry.page);
        }
    }

    private reload(page: LivePage): Promise<void> {
        const { tabId: id, incognito } = page;
        const url = this.sources.map(source => source.revisedAddress?.(page)).find(Boolean);
        return url ? this.web.navigator.open({ id, incognito }, url) : this.web.port.commands.reload(id);
    }

    private async end(): Promise<void> {
        const { inquiry } = this;
        if (inquiry) {
            this.inquiry = null;
            this.set(null);
            await this.suspend(inquiry.page, []);
        }
    }

    private async advance(inquiry: Inquiry, works: boolean): Promise<void> {
        const { tabId } = inquiry.page;
        const trial = (this.value?.trial ?? 0) + 1;
        this.set({ tabId, trial, stage: 'preparing', remedies: [] });
        try {
            await this.gather(inquiry);
            const { done, value: suspects } = inquiry.search.next(works);
            await this.reloadWithout(inquiry, suspects);
            if (inquiry === this.inquiry) {
                const remedies = done ? suspects.map(({ remedy }) => remedy) : [];
                this.set({ tabId, trial, stage: done ? 'concluded' : 'asking', remedies });
            }
        } catch (error) {
            await this.stop();
            throw error;
        }
    }

    private async gather({ page, accused }: Inquiry): Promise<void> {
        for (const source of this.sources) {
            const unknown = (await source.find(page)).filter(({ id }) => !accused.has(id));
            unknown.forEach(suspect => accused.set(suspect.id, { ...suspect, source }));
        }
    }

    /** The user can end the inquiry during any wait. */
    private async reloadWithout(inquiry: Inquiry, suspects: Accused[]): Promise<void> {
        if (inquiry === this.inquiry && suspects.length + inquiry.suspended.length > 0) {
            inquiry.suspended = suspects;
            await this.suspend(inquiry.page, suspects);
            await (inquiry === this.inquiry && this.reload(inquiry.page));
        }
    }

    private async suspend(page: LivePage, suspects: Accused[]): Promise<void> {
        const idsOf = (source: SuspectSource): string[] =>
            suspects.filter(suspect => suspect.source === source).map(({ id }) => id);
        await Promise.all(this.sources.map(source => source.suspend(page, idsOf(source))));
    }
}
