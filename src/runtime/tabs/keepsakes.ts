import { createNanoEvents } from 'nanoevents';
import type { Tab } from '../../core/tabs/tab';
import type { Keepsake, TabsRepository } from '../../storage/tabs';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';

type TabRef = Pick<Tab, 'id' | 'incognito'>;

const THUMBNAIL_PIXELS = 360;

/** What a tab keeps of its page for when it has no web view: on the disk or, if it is incognito, in memory. */
export class Keepsakes {
    readonly events = createNanoEvents<{ saved: (tabId: string, kind: Keepsake, value: string) => void }>();
    private readonly incognito = new Map<string, Partial<Record<Keepsake, string>>>();
    /** Their web views still hold history that has been cleared. */
    private readonly forgotten = new WeakSet<LivePage>();

    constructor(
        private readonly web: Pick<Web, 'port' | 'pages'>,
        private readonly repository: TabsRepository,
    ) {
        web.pages.events.on('committed', page => this.incognito.delete(page.tabId));
        web.pages.events.on('incognitoEnded', () => this.incognito.clear());
    }

    async load(tab: TabRef, kind: Keepsake): Promise<string | null> {
        return tab.incognito
            ? (this.incognito.get(tab.id)?.[kind] ?? null)
            : this.repository.loadKeepsake(tab.id, kind);
    }

    /** Asks the tab's web view, if it has one. Only a page in view gives a thumbnail. */
    async renew(tabId: string, kind: Keepsake): Promise<void> {
        const { port, pages } = this.web;
        const page = pages.get(tabId);
        if (!page) {
            return;
        }
        const visit = page.current;
        const { commands } = port;
        const value = await (kind === 'state' ? commands.saveState(tabId) : commands.capture(tabId, THUMBNAIL_PIXELS));
        const mayKeep = kind !== 'state' || !this.forgotten.has(page);
        if (value && mayKeep && pages.get(tabId)?.current === visit) {
            await this.save({ id: tabId, incognito: page.incognito }, kind, value);
        }
    }

    /** Of all normal tabs, since only the web view can tell which pages a state names. */
    forgetAll(): Promise<void> {
        this.web.pages.all().forEach(page => page.incognito || this.forgotten.add(page));
        return this.repository.clearKeepsakes();
    }

    /** Call it just before a tab is closed. Gives the way to put its keepsakes back, should it be reopened. */
    async setAside(tab: TabRef): Promise<() => Promise<unknown>> {
        const page = this.web.pages.get(tab.id);
        const [liveState, keptState, thumbnail] = await Promise.all([
            page && !this.forgotten.has(page) ? this.web.port.commands.saveState(tab.id) : null,
            this.load(tab, 'state'),
            this.load(tab, 'thumbnail'),
        ]);
        const state = liveState ?? keptState;
        return () =>
            Promise.all([state && this.save(tab, 'state', state), thumbnail && this.save(tab, 'thumbnail', thumbnail)]);
    }

    private async save({ id, incognito }: TabRef, kind: Keepsake, value: string): Promise<void> {
        if (incognito) {
            this.incognito.set(id, { ...this.incognito.get(id), [kind]: value });
        } else {
            await this.repository.saveKeepsake(id, kind, value);
        }
        this.events.emit('saved', id, kind, value);
    }
}
