import { originOf } from '../../core/address/url';
import type { Platform } from '../../core/filters/directives';
import { FilterEngine } from '../../core/filters/engine';
import { guessType } from '../../core/filters/guessType';
import { hostOfNormalised } from '../../core/filters/hosts';
import type { RequestAnswer, ResourceRequest } from '../../services/webViewClient';
import type { Web } from '../pages';
import type { LivePage, Visit } from '../pages/livePage';
import type { LiveSettings } from '../settings';
import type { Sites } from '../sites';
import { Watched } from '../watched';
import type { FilterLists } from './lists';
import type { Reports } from './reports';
import { RuleLists, type RuleListServices } from './ruleLists';
import { answerWith } from './substitutes';

const ALLOW: RequestAnswer = { action: 'allow' };
const BLOCK: RequestAnswer = { action: 'block' };

export function platformOf({ port }: Web): Platform {
    return port.capabilities.blocking === 'ruleLists' ? 'webkit' : 'chromium';
}

/** Gives each sub-resource its verdict, or has WebKit do so. Neither Redux nor React is on this path. */
export class Blocker {
    /** Replaced whole when the lists change; the old one answers until then. */
    readonly engine = new Watched(new FilterEngine([]));
    private readonly trialEngines = new WeakMap<LivePage, FilterEngine>();
    private readonly hostsLetThrough = { normal: new Set<string>(), incognito: new Set<string>() };
    private ruleLists: RuleLists | null = null;

    constructor(
        private readonly web: Web,
        lists: Pick<FilterLists, 'active'>,
        private readonly reports: Reports,
        private readonly settings: LiveSettings,
        private readonly sites: Sites,
        private readonly services: RuleListServices,
    ) {
        lists.active.watch(active => this.engine.set(new FilterEngine(active)));
        web.setup.add({ options: page => ({ filtering: this.needsFiltering(page) }) });
        web.pages.events.on('incognitoEnded', () => this.hostsLetThrough.incognito.clear());
    }

    /** For once the lists are loaded, and before any page is. */
    async start(): Promise<void> {
        if (platformOf(this.web) === 'webkit') {
            this.ruleLists ??= new RuleLists(this.web, this.engine, this.services);
            await this.ruleLists.load();
        }
    }

    /** Resolves once the present rules hold for the next load. On iOS they may have to be compiled first. */
    async settled(): Promise<void> {
        await this.ruleLists?.update();
        await this.web.setup.applyToAll();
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
        await this.ruleLists?.tryOut(page, this.trialEngines.get(page));
        await this.web.setup.apply(page);
    }

    /** Lets the pages of a blocked host open, until the app or incognito closes. */
    letThrough(url: string, incognito: boolean): void {
        this.hostsLetThrough[incognito ? 'incognito' : 'normal'].add(hostOfNormalised(url));
    }

    isLetThrough(url: string, incognito: boolean): boolean {
        return this.hostsLetThrough[incognito ? 'incognito' : 'normal'].has(hostOfNormalised(url));
    }

    /** `page` is missing for a service worker's request, whose referrer is then all that names its site. */
    judge(request: ResourceRequest, page: LivePage | undefined): RequestAnswer {
        const { url, headers } = request;
        const incognito = request.profile !== null;
        const visit = page?.visitFrom(headers.referer);
        const topOrigin = visit?.origin ?? originOf(headers.referer ?? '');
        const frameUrl = frameUrlOf(visit, headers.referer);
        const type = guessType(url, headers);
        // A preflight stands for the request that is to follow it.
        const method = headers['access-control-request-method'] ?? request.method;

        const engine = this.engineFor(page);
        const isOn = this.isOnFor(topOrigin, incognito);
        const found = isOn ? engine.match(url, frameUrl, type, method) : null;
        const isSpared = found !== null && url.startsWith(`${topOrigin}/`) && this.isLetThrough(url, incognito);
        const verdict = isSpared ? null : found;
        if (page && visit && isOn) {
            this.reports.record(page, visit, { url, type, verdict, frameUrl });
        }
        if (verdict?.blocked) {
            const substitute = engine.substituteFor(url, frameUrl, type, method);
            return substitute ? answerWith(substitute, request) : BLOCK;
        }
        if (page && visit && type === 'subdocument') {
            this.web.navigator.expectFrame(page, visit, request);
        }
        return ALLOW;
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
