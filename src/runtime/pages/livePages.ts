import { createNanoEvents } from 'nanoevents';
import uuid from 'react-native-uuid';
import { BLANK_URL, originOf } from '../../core/address/url';
import type { Profile } from '../../services/webView';
import { Watched } from '../watched';
import { LivePage, newVisit, type Opening } from './livePage';
import type { WebViewPort } from './port';

/** What the screen needs to mount one web view. */
export interface ViewSlot {
    /** New for each view, so that a tab's next view is never taken for its last. */
    key: string;
    tabId: string;
    profile: Profile;
    popupId: string | null;
}

interface Events {
    committed: (page: LivePage) => void;
    released: (page: LivePage) => void;
    incognitoEnded: () => void;
}

/** A page can give itself an address of megabytes, which the app would have to parse, draw and store. */
const PUSHED_URL_LIMIT = 65_536;

/** Knows which tabs have a web view, and what each of those shows. */
export class LivePages {
    readonly slots = new Watched<ViewSlot[]>([]);
    readonly events = createNanoEvents<Events>();
    private readonly pages = new Map<string, LivePage>();
    private incognitoProfile: string | null = null;
    private readonly viewCount = new Watched(0);

    constructor(private readonly port: WebViewPort) {
        port.on('attached', () => this.viewCount.set(this.viewCount.value + 1));
        port.on('detached', () => this.viewCount.set(this.viewCount.value - 1));
        port.on('committed', ({ tabId, url }) => this.commit(tabId, url));
        port.on('historyChanged', ({ tabId, url }) => {
            const page = this.pages.get(tabId);
            if (page && url.length <= PUSHED_URL_LIMIT && page.current.origin === originOf(url)) {
                page.current.url = url;
            }
        });
    }

    get(tabId: string): LivePage | undefined {
        return this.pages.get(tabId);
    }

    all(): LivePage[] {
        return Array.from(this.pages.values());
    }

    /** The profile whose cookies a tab of this kind uses. */
    profileFor(incognito: boolean): Profile {
        return incognito ? (this.incognitoProfile ??= `incognito-${uuid.v4()}`) : null;
    }

    /** Has the screen mount a web view for a tab that has none. */
    add(tabId: string, incognito: boolean, opening: Opening | null = null): LivePage {
        const page = new LivePage(tabId, this.profileFor(incognito), opening);
        const slot = { key: uuid.v4(), tabId, profile: page.profile, popupId: opening?.popupId ?? null };
        this.pages.set(tabId, page);
        this.slots.set([...this.slots.value, slot]);
        return page;
    }

    /** Unmounts a tab's web view, which ends its page. */
    release(tabId: string): void {
        const page = this.pages.get(tabId);
        if (page) {
            this.pages.delete(tabId);
            this.slots.set(this.slots.value.filter(slot => slot.tabId !== tabId));
            this.events.emit('released', page);
        }
    }

    /** A page runs on for a moment after its release, and can still store things. */
    whenReleasedAreGone(): Promise<void> {
        return new Promise(resolve => {
            const check = (): void => {
                if (this.viewCount.value <= this.all().filter(page => page.isAttached).length) {
                    stopWatching();
                    resolve();
                }
            };
            const stopWatching = this.viewCount.watch(check);
            check();
        });
    }

    /** For when the last incognito tab has closed. The web view wipes a profile again as its last view goes. */
    async endIncognito(): Promise<void> {
        this.incognitoProfile = null;
        this.events.emit('incognitoEnded');
        await this.port.commands.wipeProfiles();
    }

    private commit(tabId: string, url: string): void {
        const page = this.pages.get(tabId);
        // A pop-up's first, blank document is its opener's, whether or not the web view reports it.
        const isStillBlank = url === BLANK_URL && page?.opening && page.current.url === BLANK_URL && !page.pending;
        if (page && !isStillBlank) {
            page.current = page.pending?.origin === originOf(url) ? page.pending : newVisit(url);
            page.current.url = url;
            page.pending = null;
            this.events.emit('committed', page);
        }
    }
}
