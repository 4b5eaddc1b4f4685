import { createNanoEvents } from 'nanoevents';
import { BLANK_URL, isWebUrl, originOf, withoutHash } from '../../core/address/url';
import type { Verdict } from '../../core/filters/network/candidate';
import type { Tab } from '../../core/tabs/tab';
import type {
    LoadError,
    NavigationRequest,
    RequestAnswer,
    ResourceRequest,
    WebViewEvents,
} from '../../services/webViewClient';
import { type LivePage, newVisit, type Visit } from './livePage';
import type { LivePages } from './livePages';
import type { WebViewPort } from './port';
import { type NavigationParts, Redirects } from './redirects';
import type { PageSetup } from './setup';

/** Why a tab shows one of our own pages in place of `url`. */
export interface PageFailure {
    url: string;
    reason: LoadError | 'crashed' | 'blocked';
    /** The filter rule behind `blocked`. */
    verdict?: Verdict;
}

export interface Navigation extends Omit<NavigationRequest, 'tabId' | 'isMainFrame'> {
    page: LivePage;
    /** Whether the app itself asked for it: the address bar, a bookmark, a link from another app. */
    byApp: boolean;
    /** Whether the request has been made up already, headers and all. */
    isUnderWay?: boolean;
}

export type Ruling =
    { action: 'refuse' } | { action: 'redirect'; url: string } | { action: 'fail'; failure: PageFailure };

/** Null lets a navigation go on. One navigation is put to a rule up to twice, as it passes the web view's hooks. */
export type NavigationRule = (navigation: Navigation) => Ruling | null;

interface Events {
    /** The app has asked for a page. */
    requested: (tabId: string, url: string) => void;
    /** A navigation has passed every rule. As with a rule, one can be heard of twice. */
    admitted: (navigation: Navigation) => void;
    failed: (tabId: string, failure: PageFailure) => void;
    /** A load has ended in a file. */
    download: (download: WebViewEvents['download'], byApp: boolean) => void;
    /** A frame asks for a document. */
    frameRequested: (page: LivePage, url: string, method: string) => void;
    /** A page or one of its frames wants an address that no rule has taken and no web view can show. */
    unshowable: (navigation: Navigation) => void;
}

type TabRef = Pick<Tab, 'id' | 'incognito'>;

const FRAME_SCHEMES = /^(https?|about|blob|data):/i;
/** The web view cannot count the redirects that rules make. */
const REDIRECT_LIMIT = 12;

function isShowable(url: string): boolean {
    return isWebUrl(url) || url.startsWith('blob:') || withoutHash(url) === BLANK_URL;
}

/** Every top document passes through here, whether the app, a link or a redirect asks for it. */
export class Navigator {
    readonly events = createNanoEvents<Events>();
    private readonly rules: NavigationRule[] = [];
    private readonly firstSteps = new WeakMap<LivePage, () => Promise<void>>();
    private readonly redirectCounts = new WeakMap<LivePage, number>();
    private readonly redirects: Redirects;
    private readonly port: WebViewPort;
    private readonly pages: LivePages;
    private readonly setup: PageSetup;

    constructor(parts: NavigationParts) {
        const { port, pages, setup } = parts;
        this.port = port;
        this.pages = pages;
        this.setup = setup;
        this.redirects = new Redirects(parts, (page, url) => this.load(page, url));
        pages.events.on('committed', page => this.redirectCounts.delete(page));
        port.on('attached', ({ tabId }) => this.start(tabId));
        port.on('failed', ({ tabId, url, error }) => this.events.emit('failed', tabId, { url, reason: error }));
        port.on('download', download => {
            const page = pages.get(download.tabId);
            const byApp = page !== undefined && this.redirects.isByApp(page);
            void this.abandon(download.tabId);
            this.events.emit('download', download, byApp);
        });
        port.on('rendererGone', ({ tabId }) => {
            const url = pages.get(tabId)?.upcoming.url ?? BLANK_URL;
            pages.release(tabId);
            this.events.emit('failed', tabId, { url, reason: 'crashed' });
        });
        port.answer('navigation', request => this.judgeNavigation(request));
    }

    /** The first rule with a ruling decides. */
    addRule(rule: NavigationRule): void {
        this.rules.push(rule);
    }

    /** Loads an address in a tab, and gives the tab a web view first if it has none. */
    open(tab: TabRef, url: string): Promise<void> {
        return this.withView(tab, page => this.load(page, url));
    }

    /** The same for an address that a page chose. The server sees a visit from another site, and not a typed one. */
    openAsStranger(tab: TabRef, url: string): Promise<void> {
        return this.withView(tab, page => this.redirects.viaBlank(page, url));
    }

    /** Gives a tab its web view back, with its history if `savedState` has any. */
    wake(tab: TabRef, url: string, savedState: () => Promise<string | null>): void {
        if (this.pages.get(tab.id)) {
            return;
        }
        const page = this.pages.add(tab.id, tab.incognito);
        page.pending = newVisit(url);
        this.firstSteps.set(page, async () => {
            const state = await savedState();
            if (state === null || !(await this.port.commands.restoreState(tab.id, state))) {
                await this.load(page, url);
            }
        });
    }

    async stop(tabId: string): Promise<void> {
        await this.port.commands.stop(tabId);
        await this.abandon(tabId);
    }

    /** Shows why the document that was asked for will not come. */
    fail(page: LivePage, failure: PageFailure): void {
        this.events.emit('failed', page.tabId, failure);
        void this.abandon(page.tabId);
    }

    /** For a frame's document that is about to be fetched. */
    expectFrame(page: LivePage, visit: Visit, { url, method }: Pick<ResourceRequest, 'url' | 'method'>): void {
        this.setup.expectFrame(page, visit, originOf(url));
        this.events.emit('frameRequested', page, url, method);
    }

    /** On Android this is the only word of form posts, reloads and steps through history. */
    async judgeDocument(page: LivePage, { url, method, hasGesture }: ResourceRequest): Promise<RequestAnswer> {
        if (!this.admit({ page, url, method, hasGesture, isRedirect: false, byApp: false, isUnderWay: true })) {
            return { action: 'block' };
        }
        await this.setup.apply(page);
        return { action: 'allow' };
    }

    private judgeNavigation(request: NavigationRequest): { allow: boolean } | Promise<{ allow: boolean }> {
        const { tabId, isMainFrame, ...details } = request;
        const page = this.pages.get(tabId);
        if (page && !isMainFrame && !FRAME_SCHEMES.test(details.url)) {
            this.events.emit('unshowable', { page, ...details, byApp: false });
        }
        if (page && !isMainFrame && isWebUrl(details.url) && this.port.capabilities.blocking === 'ruleLists') {
            // With no request hook, this is the only chance to have a frame's scripts in place before it starts.
            this.expectFrame(page, page.current, details);
            return this.setup.apply(page).then(() => ({ allow: true }));
        }
        if (!isMainFrame) {
            return { allow: FRAME_SCHEMES.test(details.url) };
        }
        if (!page || !this.admit({ page, ...details, byApp: false })) {
            return { allow: false };
        }
        if (page.current.url === BLANK_URL) {
            // The new tab page would show until this commits.
            this.events.emit('requested', tabId, details.url);
        }
        const ready = this.setup.apply(page);
        // Android runs no command until it has this answer. It holds the document again in the request hook.
        return this.port.capabilities.blocking === 'requestHook'
            ? { allow: true }
            : ready.then(() => ({ allow: true }));
    }

    private async withView(tab: TabRef, step: (page: LivePage) => Promise<void>): Promise<void> {
        const page = this.pages.get(tab.id) ?? this.pages.add(tab.id, tab.incognito);
        if (page.isAttached) {
            await step(page);
        } else {
            this.firstSteps.set(page, () => step(page));
        }
    }

    private async start(tabId: string): Promise<void> {
        const page = this.pages.get(tabId);
        if (!page) {
            return;
        }
        if (page.isAttached) {
            // The system has built the screen anew, and the page was lost with the old view.
            this.pages.release(tabId);
            await this.open({ id: tabId, incognito: page.incognito }, page.current.url);
            return;
        }
        page.isAttached = true;
        await this.setup.apply(page);
        await this.firstSteps.get(page)?.();
    }

    private async load(page: LivePage, url: string): Promise<void> {
        this.firstSteps.delete(page);
        if (this.admit({ page, url, method: 'GET', hasGesture: true, isRedirect: false, byApp: true })) {
            this.events.emit('requested', page.tabId, url);
            await this.setup.apply(page);
            await this.port.commands.load(page.tabId, url);
        }
    }

    /** Carries out the rules' ruling. True if the navigation is to go on as it is. */
    private admit(navigation: Navigation): boolean {
        const { page, url } = navigation;
        if (this.redirects.hasReplaced(navigation)) {
            return false;
        }
        this.redirects.follow(navigation);
        const ruling = this.rules.reduce<Ruling | null>((found, rule) => found ?? rule(navigation), null);
        if (ruling?.action === 'redirect') {
            this.redirect(navigation, ruling.url);
        } else if (ruling?.action === 'fail') {
            this.fail(page, ruling.failure);
        } else if (!ruling && !isShowable(url)) {
            this.events.emit('unshowable', navigation);
        }
        if (ruling || !isShowable(url)) {
            return false;
        }
        const staysInDocument = url.includes('#') && withoutHash(url) === withoutHash(page.current.url);
        if (page.pending?.url !== url && !(staysInDocument && url !== page.current.url)) {
            page.pending = newVisit(url);
        }
        this.events.emit('admitted', navigation);
        return true;
    }

    private redirect(navigation: Navigation, url: string): void {
        const { page } = navigation;
        const count = (this.redirectCounts.get(page) ?? 0) + 1;
        this.redirectCounts.set(page, count);
        if (count > REDIRECT_LIMIT) {
            this.fail(page, { url, reason: 'redirectLoop' });
        } else if (isWebUrl(url)) {
            void this.redirects.carryOut(navigation, url);
        }
    }

    /** The document that was asked for will not come, so the tab is set up for the one that stays. */
    private async abandon(tabId: string): Promise<void> {
        const page = this.pages.get(tabId);
        if (page) {
            page.pending = null;
            this.redirectCounts.delete(page);
            this.redirects.forget(page);
            await this.setup.apply(page);
        }
    }
}
