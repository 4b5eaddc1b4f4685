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
            if (!opener || this.unjudged.size >= UNJUDGED_LIMIT) {
                return { allow: false };
            }
            const opening = { popupId, hasGesture, openerId: tabId, openerUrl: opener.current.url };
            this.unjudged.add(pages.add(uuid.v4(), opener.incognito, opening));
            return { allow: true };
        });
        port.on('attached', ({ tabId }) => {
            const page = pages.get(tabId);
            return page?.opening && scheduler.after(BLANK_AFTER_MS, () => this.judge(page, BLANK_URL));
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

    /** Whether the page may go on. */
    private judge(page: LivePage, url: string): boolean {
        const { opening } = page;
        if (!opening || !this.unjudged.delete(page)) {
            return true;
        }
        const choice = this.sites.of(originOf(opening.openerUrl), page.incognito).popups;
        const isVetoed = this.vetoes.some(veto => veto(page, opening, url));
        if (!isVetoed && (choice === 'allow' || (choice === 'ask' && opening.hasGesture))) {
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
