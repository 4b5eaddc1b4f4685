import { setTimeout as delay } from 'node:timers/promises';
import type { Protocol } from 'devtools-protocol';
import * as v from 'valibot';
import type { LoadError } from '../../../src/services/webViewClient';
import type { Tab } from './tab';

const NAVIGATION_WAIT_MS = 250;
const STEP_WAIT_MS = 5000;

const LOAD_ERRORS: [RegExp, LoadError][] = [
    [/DISCONNECTED/, 'offline'],
    [/NAME_NOT_RESOLVED|NAME_RESOLUTION/, 'hostNotFound'],
    [/TIMED_OUT/, 'timeout'],
    [/SSL|CERT/, 'insecure'],
    [/CONNECTION|UNREACHABLE|EMPTY_RESPONSE/, 'unreachable'],
    [/TOO_MANY_REDIRECTS/, 'redirectLoop'],
];

const SavedState = v.pipe(v.string(), v.parseJson(), v.object({ urls: v.array(v.string()), index: v.number() }));

/** A tab's top documents: reports their progress, and keeps the back-and-forward list. */
export class Loads {
    /** While a saved history is rebuilt, its documents are empty and go unreported. */
    isRestoring = false;
    /** What the app asked for meanwhile. As on the phone, it takes the place of the restored page. */
    private afterRestoring: string | null = null;
    private stepLanded: (() => void) | null = null;
    /** Android asks no question about a load that the app began, a reload or a step through history. */
    private skipsQuestion = false;
    private isLoading = false;
    private hasShownPage = false;
    private lastError = '';
    private lastResponse: Protocol.Network.Response | null = null;
    /** Chromium starts a page with a blank entry in its history, and a web view does not. */
    private readonly firstIndex: number;

    constructor(
        private readonly tab: Tab,
        isPopup: boolean,
    ) {
        const { session, targetId } = tab;
        this.firstIndex = isPopup ? 0 : 1;
        const progress = (value: number): unknown => {
            this.isLoading = value < 1;
            return this.isRestoring || tab.notify('progressed', { progress: value });
        };
        session.on('Page.frameStartedLoading', ({ frameId }) => frameId === targetId && progress(0.1));
        session.on('Page.domContentEventFired', () => progress(0.8));
        session.on(
            'Page.frameStoppedLoading',
            ({ frameId }) => frameId === targetId && progress(1) && this.stepLanded?.(),
        );
        session.on('Page.frameNavigated', ({ frame }) => frame.id === targetId && this.reportCommit(frame));
        session.on('Page.navigatedWithinDocument', ({ frameId }) => frameId === targetId && this.reportHistory());
        session.on('Page.frameStartedNavigating', ({ frameId, navigationType }) => {
            this.skipsQuestion ||= frameId === targetId && /^(reload|restore|historyDifferent)/.test(navigationType);
        });
        session.on(
            'Network.loadingFailed',
            ({ type, errorText }) => type === 'Document' && (this.lastError = errorText),
        );
        session.on(
            'Network.responseReceived',
            ({ type, response }) => type === 'Document' && (this.lastResponse = response),
        );
    }

    async mayNavigate(url: string, method: string, isRedirect: boolean): Promise<boolean> {
        const isAsked = method === 'GET' && (isRedirect || !this.skipsQuestion);
        this.skipsQuestion = false;
        return !isAsked || this.askAbout(url, true, isRedirect);
    }

    load(url: string): void {
        if (this.isRestoring) {
            this.afterRestoring = url;
        } else {
            this.navigate(url);
        }
    }

    private navigate(url: string): void {
        // A blank document makes no request, which would leave the next one unasked.
        this.skipsQuestion = url.startsWith('http');
        void this.tab.session.offer('Page.navigate', { url });
    }

    stop(): void {
        this.isLoading = false;
        void this.tab.session.offer('Page.stopLoading');
    }

    /** What Android does when the user agent changes. */
    restartIfLoading(): void {
        if (this.isLoading) {
            void this.tab.session.offer('Page.reload');
        }
    }

    async step(by: number): Promise<void> {
        const { entries, index } = await this.history();
        const entry = entries[index + by];
        await (entry && this.tab.session.offer('Page.navigateToHistoryEntry', { entryId: entry.id }));
    }

    async saveState(): Promise<string | null> {
        const { entries, index } = await this.history();
        return entries[index] ? JSON.stringify({ urls: entries.map(entry => entry.url), index }) : null;
    }

    /** Chromium cannot be handed a history, so the tab is walked through it. */
    async restoreState(state: string): Promise<boolean> {
        const saved = v.safeParse(SavedState, state);
        if (!saved.success) {
            return false;
        }
        const { urls, index } = saved.output;
        this.isRestoring = true;
        for (const url of urls) {
            await this.land(() => this.navigate(url));
        }
        if (index < urls.length - 1) {
            await this.land(() => this.step(index - urls.length + 1));
        }
        this.isRestoring = false;
        await (this.afterRestoring ? this.navigate(this.afterRestoring) : this.tab.session.offer('Page.reload'));
        return true;
    }

    /** Chromium closes a pop-up that turns out to be a download, at times before it has told of the download. */
    reportClosing(): void {
        if (this.lastResponse && !this.hasShownPage) {
            this.reportDownload(this.lastResponse.url);
        }
        this.tab.notify('closeRequested', {});
    }

    reportDownload(url: string): void {
        const response = this.lastResponse?.url === url ? this.lastResponse : null;
        const header = (wanted: string): string | undefined =>
            Object.entries(response?.headers ?? {}).find(([name]) => name.toLowerCase() === wanted)?.[1];
        this.tab.notify('download', {
            url,
            contentDisposition: header('content-disposition') ?? '',
            mimeType: response?.mimeType ?? '',
            size: Number(header('content-length') ?? -1),
        });
    }

    async askAbout(url: string, isMainFrame: boolean, isRedirect: boolean): Promise<boolean> {
        const { allow } = await Promise.race([
            this.tab.ask('navigation', {
                url,
                method: 'GET',
                isMainFrame,
                isRedirect,
                hasGesture: this.tab.screen.hasGesture,
            }),
            delay(NAVIGATION_WAIT_MS, { allow: true }),
        ]);
        return allow;
    }

    private async land(go: () => unknown): Promise<void> {
        const landed = new Promise<void>(resolve => (this.stepLanded = resolve));
        go();
        await Promise.race([landed, delay(STEP_WAIT_MS, null, { ref: false })]);
    }

    private reportCommit({ url, urlFragment = '', unreachableUrl }: Protocol.Page.Frame): void {
        this.hasShownPage ||= url !== 'about:blank';
        if (this.isRestoring) {
            return;
        }
        this.tab.notify('committed', { url: unreachableUrl ?? url + urlFragment });
        if (unreachableUrl) {
            const error = LOAD_ERRORS.find(([pattern]) => pattern.test(this.lastError))?.[1] ?? 'other';
            this.tab.notify('failed', { url: unreachableUrl, error });
        }
        void this.reportHistory();
    }

    private async reportHistory(): Promise<void> {
        const { entries, index } = await this.history();
        if (entries[index] && !this.isRestoring) {
            this.tab.notify('historyChanged', {
                url: entries[index].url,
                canGoBack: index > 0,
                canGoForward: index < entries.length - 1,
            });
        }
    }

    /** Chromium refuses the question for a moment while a page changes process. */
    private async history(
        triesLeft: number = 20,
    ): Promise<{ entries: Protocol.Page.NavigationEntry[]; index: number }> {
        const history = await this.tab.session.offer('Page.getNavigationHistory');
        if (history) {
            return { entries: history.entries.slice(this.firstIndex), index: history.currentIndex - this.firstIndex };
        }
        return triesLeft > 0 ? delay(20).then(() => this.history(triesLeft - 1)) : { entries: [], index: -1 };
    }
}
