import { browserUserAgent } from '../../core/address/userAgent';
import { guardedByOrigin, isOriginRule } from '../../core/originGuard';
import everyPage from '../../generated/everyPage';
import type { PageScript, TabOptions } from '../../services/webView';
import type { Sites } from '../sites';
import type { LivePage, Visit } from './livePage';
import type { LivePages } from './livePages';
import type { WebViewPort } from './port';

/** A script whose id changes whenever its source does, so that the source is built only when it has to be sent. */
export interface WantedScript extends Omit<PageScript, 'source'> {
    source(): string;
}

/** A feature's say in how a tab is set up for `page.upcoming`. It is asked often, so it has to be cheap. */
export interface SetupSource {
    scripts?(page: LivePage): WantedScript[];
    options?(page: LivePage): Partial<TabOptions>;
}

interface Applied {
    scriptIds: string[];
    options: string;
    done: Promise<unknown>;
}

/** It never changes, so it is always the first to run. */
const EVERY_PAGE: WantedScript = { id: 'everyPage', source: () => everyPage, origins: ['*'], world: 'page' };
const FRAME_ORIGIN_LIMIT = 32;

/** Keeps each web view's scripts and options as the features want them, and sends only what changed. */
export class PageSetup {
    private readonly sources: SetupSource[] = [];
    private readonly applied = new WeakMap<LivePage, Applied>();

    constructor(
        private readonly port: WebViewPort,
        private readonly pages: LivePages,
        sites: Sites,
    ) {
        pages.events.on('committed', page => this.apply(page));
        sites.watch(() => this.applyToAll());
    }

    add(source: SetupSource): void {
        this.sources.push(source);
    }

    /** Registers scripts for a frame that is about to load. They may come too late for it. */
    expectFrame(page: LivePage, visit: Visit, origin: string): void {
        if (origin && !visit.frameOrigins.has(origin) && visit.frameOrigins.size < FRAME_ORIGIN_LIMIT) {
            visit.frameOrigins.add(origin);
            void this.apply(page);
        }
    }

    async applyToAll(): Promise<void> {
        await Promise.all(this.pages.all().map(page => this.apply(page)));
    }

    async apply(page: LivePage): Promise<void> {
        if (!page.isAttached) {
            return;
        }
        const { commands } = this.port;
        const before = this.applied.get(page);
        const wanted = [EVERY_PAGE, ...this.sources.flatMap(source => source.scripts?.(page) ?? [])];
        const scriptIds = wanted.map(script => script.id);
        const added = wanted
            .filter(script => !before?.scriptIds.includes(script.id))
            .map(script => this.prepare(script));
        const removed = before?.scriptIds.filter(id => !scriptIds.includes(id)) ?? [];
        const options = this.optionsFor(page);
        const done = Promise.all([
            before?.done,
            added.length + removed.length > 0 && commands.changeScripts(page.tabId, added, removed),
            JSON.stringify(options) !== before?.options && commands.configure(page.tabId, options),
        ]).then(() => undefined);
        this.applied.set(page, { scriptIds, options: JSON.stringify(options), done: done.catch(() => undefined) });
        await done;
    }

    private prepare(script: WantedScript): PageScript {
        // One host that Android's grammar cannot spell would otherwise cost the tab all of its scripts.
        const origins = script.origins.filter(isOriginRule);
        const source = script.source();
        return {
            ...script,
            origins,
            source: this.port.capabilities.scriptsByOrigin ? source : guardedByOrigin(source, origins),
        };
    }

    private optionsFor(page: LivePage): TabOptions {
        const base: TabOptions = {
            filtering: true,
            ruleLists: [],
            userAgent: browserUserAgent(this.port.capabilities, false),
            desktop: false,
            thirdPartyCookies: false,
            privacyControl: false,
            textZoom: 100,
        };
        return Object.assign(base, ...this.sources.map(source => source.options?.(page)));
    }
}
