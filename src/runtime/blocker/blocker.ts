import { originOf } from '../../core/address/url';
import type { Platform } from '../../core/filters/compileList';
import { FilterEngine } from '../../core/filters/engine';
import { guessType } from '../../core/filters/guessType';
import type { RequestAnswer, ResourceRequest } from '../../services/webViewClient';
import type { Web } from '../pages';
import type { LivePage, Visit } from '../pages/livePage';
import type { LiveSettings } from '../settings';
import type { Sites } from '../sites';
import { Watched } from '../watched';
import type { FilterLists } from './lists';
import type { Reports } from './reports';

const ALLOW: RequestAnswer = { action: 'allow' };
const BLOCK: RequestAnswer = { action: 'block' };

export function platformOf({ port }: Web): Platform {
    return port.capabilities.blocking === 'ruleLists' ? 'webkit' : 'chromium';
}

/** Gives each sub-resource its verdict. Neither Redux nor React is on this path. */
export class Blocker {
    /** Replaced whole when the lists change; the old one answers until then. */
    readonly engine = new Watched(new FilterEngine([]));
    private readonly trialEngines = new WeakMap<LivePage, FilterEngine>();

    constructor(
        private readonly web: Web,
        lists: FilterLists,
        private readonly reports: Reports,
        private readonly settings: LiveSettings,
        private readonly sites: Sites,
    ) {
        lists.active.watch(active => this.engine.set(new FilterEngine(active)));
        web.setup.add({ options: page => ({ filtering: this.needsFiltering(page) }) });
    }

    /** The switch of the site in the address bar covers every frame in it, and beats every rule. */
    isOnFor(origin: string, incognito: boolean): boolean {
        return this.settings.value.blockingEnabled && this.sites.of(origin, incognito).adblock;
    }

    /** The engine that answers for a tab, which is the shared one unless rules are left out there. */
    engineFor(page: LivePage | undefined): FilterEngine {
        return (page && this.trialEngines.get(page)) ?? this.engine.value;
    }

    /** Keeps some rules from applying in one tab. Resolves when the tab can be reloaded. No rules end the trial. */
    async leaveOut(page: LivePage, rules: string[]): Promise<void> {
        if (rules.length > 0) {
            this.trialEngines.set(page, new FilterEngine(this.engine.value.lists, new Set(rules)));
        } else {
            this.trialEngines.delete(page);
        }
        await this.web.setup.apply(page);
    }

    /** `page` is missing for a service worker's request, whose referrer is then all that names its site. */
    judge({ url, headers, profile }: ResourceRequest, page: LivePage | undefined): RequestAnswer {
        const { referer } = headers;
        const visit = page?.visitFrom(referer);
        const type = guessType(url, headers);
        const isOn = this.isOnFor(visit?.origin ?? originOf(referer ?? ''), profile !== null);
        const verdict = isOn ? this.engineFor(page).match(url, frameUrlOf(visit, referer), type) : null;
        if (page && visit && verdict?.blocked) {
            this.reports.record(page, visit, { url, type, verdict });
        } else if (page && visit && type === 'subdocument') {
            this.web.setup.expectFrame(page, visit, originOf(url));
        }
        return verdict?.blocked ? BLOCK : ALLOW;
    }

    private needsFiltering({ upcoming, current, incognito }: LivePage): boolean {
        // The page that is being left still makes requests, and the hook can tell them from the next one's.
        const guardsCurrent = this.web.port.capabilities.blocking === 'requestHook' && current.origin !== '';
        return this.isOnFor(upcoming.origin, incognito) || (guardsCurrent && this.isOnFor(current.origin, incognito));
    }
}

/** The referrer names the frame that asks, unless it is a style sheet on some other host, or is missing. */
function frameUrlOf(visit: Visit | undefined, referer: string = ''): string {
    const isFrame = !visit || visit.frameOrigins.has(referer.slice(0, referer.indexOf('/', 8)));
    return isFrame ? referer : `${visit.origin}/`;
}
