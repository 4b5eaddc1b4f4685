import { createNanoEvents } from 'nanoevents';
import uuid from 'react-native-uuid';
import type { ClearReach } from '../../core/library/history';
import { keptUrl } from '../../core/library/page';
import { TITLE_LIMIT } from '../../core/tabs/tab';
import type { Services } from '../../services';
import type { Unsubscribe } from '../../services/subscription';
import type { HistoryRepository, HistoryScope } from '../../storage/library/history';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
import type { Navigation } from '../pages/navigator';

/** A tab's time at one address. */
interface Stay {
    url: string;
    title: string;
    since: number;
    isLoaded: boolean;
    /** Whether it is in the history, or has no need to be. */
    isCounted: boolean;
    retitlesLeft: number;
    /** How many more entries its document may add. */
    entriesLeft: number;
    /** Set while there is something to write. */
    cancelWrite: Unsubscribe | null;
}

/** An address that a page leaves by itself sooner than this was only a step on the way. */
const SETTLE_MS = 1000;
const ENTRIES_PER_DOCUMENT = 500;
const RETITLES_PER_STAY = 5;

/** Decides what counts as a visit, and writes it to the history. A page can cause one write a second at most. */
export class Visits {
    readonly events = createNanoEvents<{ recorded: (page: LivePage) => void }>();
    private readonly stays = new Map<LivePage, Stay>();
    /** Pages whose next document the user has asked for through the app. */
    private readonly asked = new WeakSet<LivePage>();
    private readonly awake = new WeakSet<LivePage>();

    constructor(
        { port, pages, navigator }: Web,
        private readonly history: HistoryRepository,
        private readonly services: Pick<Services, 'clock' | 'scheduler' | 'shell' | 'logger'>,
    ) {
        const inTab = (tabId: string, act: (page: LivePage, stay: Stay) => unknown): unknown => {
            const page = pages.get(tabId);
            const stay = page && this.stays.get(page);
            return page && stay && act(page, stay);
        };
        navigator.addRule(navigation => this.depart(navigation));
        navigator.events.on('failed', (tabId, { url }) =>
            inTab(tabId, (page, stay) => stay.url === keptUrl(url) && this.drop(page)),
        );
        pages.events.on('committed', page => page.incognito || this.arrive(page));
        pages.events.on('released', page => {
            void this.write(page);
            this.drop(page);
        });
        // Timers stand still in the background, where the app can be killed.
        services.shell.onForegroundChange(inForeground => inForeground || this.flush());
        port.on('historyChanged', ({ tabId }) => inTab(tabId, (page, stay) => this.moveWithin(page, stay)));
        port.on('titleChanged', ({ tabId, title }) => inTab(tabId, (page, stay) => this.retitle(page, stay, title)));
        port.on('progressed', ({ tabId, progress }) => inTab(tabId, (_, stay) => (stay.isLoaded ||= progress >= 1)));
    }

    /** Writes the visits that are still settling, so that the history is whole. */
    async flush(): Promise<void> {
        await Promise.all(Array.from(this.stays.keys(), page => this.write(page)));
    }

    /** Clears history, along with the visits that would have been written a moment later. */
    async clear(scope: HistoryScope, reach: ClearReach = 'device'): Promise<void> {
        await this.flush();
        await this.history.clear(scope, this.services.clock.now(), reach);
    }

    /** A page that the user chooses to leave was visited, however briefly. */
    private depart({ page, byApp, hasGesture }: Navigation): null {
        if (byApp) {
            this.asked.add(page);
        }
        // A redirect can inherit the tap that led to it, but it does not wait for its page to load.
        if (byApp || (hasGesture && this.stays.get(page)?.isLoaded)) {
            void this.write(page);
        }
        return null;
    }

    private arrive(page: LivePage): void {
        const url = keptUrl(page.current.url);
        const wasAsked = this.asked.delete(page);
        const isWaking = !this.awake.has(page) && !wasAsked && !page.opening;
        const isReload = url === this.stays.get(page)?.url && !wasAsked;
        this.awake.add(page);
        if (url === null) {
            this.drop(page);
        } else if (!isReload) {
            this.begin(page, {
                url,
                title: '',
                isLoaded: false,
                isCounted: isWaking,
                entriesLeft: ENTRIES_PER_DOCUMENT,
            });
        }
    }

    private moveWithin(page: LivePage, stay: Stay): void {
        const url = keptUrl(page.current.url);
        if (url !== null && url !== stay.url) {
            this.begin(page, { ...stay, url, isCounted: stay.entriesLeft <= 0 });
        }
    }

    private retitle(page: LivePage, stay: Stay, title: string): void {
        stay.title = title.slice(0, TITLE_LIMIT);
        if (stay.retitlesLeft > 0 && title !== '') {
            this.writeSoon(page, stay);
        }
    }

    private begin(page: LivePage, start: Omit<Stay, 'since' | 'retitlesLeft' | 'cancelWrite'>): void {
        const stay = { ...start, since: this.services.clock.now(), retitlesLeft: RETITLES_PER_STAY, cancelWrite: null };
        this.drop(page);
        this.stays.set(page, stay);
        if (!stay.isCounted) {
            this.writeSoon(page, stay);
        }
    }

    private drop(page: LivePage): void {
        this.stays.get(page)?.cancelWrite?.();
        this.stays.delete(page);
    }

    private writeSoon(page: LivePage, stay: Stay, waitsLeft: number = 10): void {
        stay.cancelWrite ??= this.services.scheduler.after(SETTLE_MS, () => {
            // A page that is already on its way out stays for as long as the next server takes to answer.
            if (page.pending && waitsLeft > 0) {
                stay.cancelWrite = null;
                this.writeSoon(page, stay, waitsLeft - 1);
            } else {
                void this.write(page);
            }
        });
    }

    private async write(page: LivePage): Promise<void> {
        const stay = this.stays.get(page);
        if (!stay?.cancelWrite) {
            return;
        }
        const { url, title, since, isCounted } = stay;
        stay.cancelWrite();
        stay.cancelWrite = null;
        stay.isCounted = true;
        try {
            if (isCounted) {
                stay.retitlesLeft--;
                await this.history.retitle(url, title, this.services.clock.now());
            } else {
                stay.entriesLeft--;
                await this.history.addVisit({ id: uuid.v4(), url, title, visitedAt: since });
                this.events.emit('recorded', page);
            }
        } catch (error) {
            this.services.logger.error('A visit could not be recorded', error);
        }
    }
}
