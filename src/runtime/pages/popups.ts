import { createNanoEvents } from 'nanoevents';
import uuid from 'react-native-uuid';
import { BLANK_URL, originOf } from '../../core/address/url';
import type { Scheduler } from '../../services/time';
import type { Sites } from '../sites';
import type { LivePage, Opening } from './livePage';
import type { LivePages } from './livePages';
import type { Navigator } from './navigator';
import type { WebViewPort } from './port';

/** True closes the pop-up unseen. */
export type PopupVeto = (page: LivePage, opening: Opening, url: string) => boolean;

interface Events {
    /** The page is to become a tab. */
    admitted: (page: LivePage, opening: Opening, url: string) => void;
    /** The site's pop-up setting kept it shut. */
    withheld: (opening: Opening, url: string) => void;
    /** One that had become a tab has turned out to be unwanted, and is to close. */
    dismissed: (page: LivePage) => void;
}

/** A pop-up that names no address within this time is one that its opener means to fill in. */
const BLANK_AFTER_MS = 400;
/** Nobody waits for one that is to stay shut, and without its address it cannot be offered. */
const WITHHELD_BLANK_AFTER_MS = 4000;
const UNJUDGED_LIMIT = 2;

/** Android does not say where a pop-up leads. So each starts out of sight, and is judged on its first address. */
export class Popups {
    readonly events = createNanoEvents<Events>();
    private readonly unjudged = new Set<LivePage>();
    private readonly vetoes: PopupVeto[] = [];

    constructor(
        port: WebViewPort,
        private readonly pages: LivePages,
        navigator: Navigator,
        private readonly sites: Sites,
        scheduler: Scheduler,
    ) {
        port.answer('popup', ({ tabId, popupId, hasGesture }) => {
            const opener = pages.get(tabId);
            const alike = Array.from(this.unjudged).filter(({ opening }) => opening?.hasGesture === hasGesture);
            if (!opener || alike.length >= UNJUDGED_LIMIT) {
                return { allow: false };
            }
            const opening = { popupId, hasGesture, openerId: tabId, openerUrl: opener.current.url };
            this.unjudged.add(pages.add(uuid.v4(), opener.incognito, opening));
            return { allow: true };
        });
        port.on('attached', ({ tabId }) => {
            const page = pages.get(tabId);
            if (page?.opening) {
                const wait = this.isAllowed(page, page.opening) ? BLANK_AFTER_MS : WITHHELD_BLANK_AFTER_MS;
                scheduler.after(wait, () => this.judge(page, BLANK_URL));
            }
        });
        pages.events.on('released', page => this.unjudged.delete(page));
        navigator.addRule(({ page, url }) => (this.judge(page, url) ? null : { action: 'refuse' }));
    }

    dismiss(page: LivePage): void {
        this.events.emit('dismissed', page);
    }

    addVeto(veto: PopupVeto): void {
        this.vetoes.push(veto);
    }

    private isAllowed({ incognito }: LivePage, { openerUrl, hasGesture }: Opening): boolean {
        const choice = this.sites.of(originOf(openerUrl), incognito).popups;
        return choice === 'allow' || (choice === 'ask' && hasGesture);
    }

    /** Whether the page may go on. */
    private judge(page: LivePage, url: string): boolean {
        const { opening } = page;
        if (!opening || !this.unjudged.delete(page)) {
            return true;
        }
        const isVetoed = this.vetoes.some(veto => veto(page, opening, url));
        if (!isVetoed && this.isAllowed(page, opening)) {
            this.events.emit('admitted', page, opening, url);
            return true;
        }
        this.pages.release(page.tabId);
        if (!isVetoed) {
            this.events.emit('withheld', opening, url);
        }
        return false;
    }
}
