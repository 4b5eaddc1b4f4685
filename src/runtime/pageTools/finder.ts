import * as v from 'valibot';
import type { FindRequest, FindResult } from '../../core/find';
import findScript from '../../generated/find';
import type { Web } from '../pages';
import type { Sender } from '../pages/bridge';
import type { Visit } from '../pages/livePage';
import { Watched } from '../watched';

export interface Search {
    tabId: string;
    query: string;
    /** Null until the page has answered. */
    result: FindResult | null;
}

const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const Found = v.object({ query: v.string(), position: Count, count: Count });

/** Find in page: one search at a time, which ends with its document. */
export class Finder extends Watched<Search | null> {
    /** The channel of the find script, in each document that has been sent it. */
    private readonly channels = new WeakMap<Visit, string>();

    constructor(private readonly web: Web) {
        super(null);
        web.bridge.handle('find.ready', v.null(), (_, sender) => {
            if (this.isSearched(sender)) {
                this.channels.set(sender.page.current, sender.channel);
                this.step(0);
            }
        });
        web.bridge.handle('find.found', Found, ({ query, ...result }, sender) => {
            if (this.isSearched(sender) && this.value?.query === query) {
                this.set({ ...this.value, result });
            }
        });
        web.pages.events.on('committed', ({ tabId }) => tabId === this.value?.tabId && this.close());
        web.pages.events.on('released', ({ tabId }) => tabId === this.value?.tabId && this.close());
    }

    async open(tabId: string): Promise<void> {
        const page = this.web.pages.get(tabId);
        if (page && this.value?.tabId !== tabId) {
            this.close();
            this.set({ tabId, query: '', result: null });
            await (this.channels.has(page.current) || this.web.port.commands.run(tabId, findScript));
        }
    }

    search(query: string): void {
        if (this.value) {
            this.set({ ...this.value, query, result: query === '' ? null : this.value.result });
            this.step(0);
        }
    }

    step(step: number): void {
        const request: FindRequest = { query: this.value?.query ?? '', step };
        const isFindScript = (sender: Sender): boolean =>
            this.isSearched(sender) && sender.channel === this.channels.get(sender.page.current);
        this.web.bridge.push(isFindScript, 'find', request);
    }

    close(): void {
        this.search('');
        this.set(null);
    }

    private isSearched({ page, isMainFrame }: Sender): boolean {
        return isMainFrame && page.tabId === this.value?.tabId;
    }
}
