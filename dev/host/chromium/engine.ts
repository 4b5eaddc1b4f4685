import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import type { Protocol } from 'devtools-protocol';
import type { PageViewProps, Profile, WebViewCapabilities } from '../../../src/services/webView';
import type { AppFunctions, Viewport } from '../../protocol';
import { type Chromium, launchChromium, type Session } from './cdp';
import { WITHOUT_BROWSER_FEATURES } from './features';
import { writePreferences } from './preferences';
import { Profiles } from './profiles';
import { interceptRequests } from './requests';
import { KnownOrigins } from './siteData';
import { Tab } from './tab';

const FLAGS = [
    '--headless',
    '--no-first-run',
    '--no-startup-window',
    '--disable-gpu',
    '--disable-dev-shm-usage',
    '--mute-audio',
    '--hide-scrollbars',
    '--force-device-scale-factor=2',
    '--password-store=basic',
    '--use-mock-keychain',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    // So that WebRTC has a local address to give away on a machine with no network.
    '--allow-loopback-in-peer-connection',
    // By itself Chromium is to contact nobody.
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-extensions',
    '--disable-breakpad',
    '--disable-sync',
    '--disable-quic',
    // As in Android's web view: frames share their page's process, the app judges pop-ups, and no page is kept for Back.
    '--disable-site-isolation-trials',
    '--disable-popup-blocking',
    '--disable-back-forward-cache',
    '--disable-auto-reload',
    WITHOUT_BROWSER_FEATURES,
    // Chromium refuses to sandbox itself as root.
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
];

const FRAME_NEWS_TRIES = 50;

/** Headless Chromium in the part of Android's web view. Each tab is a real top-level page. */
export class Engine {
    readonly profiles: Profiles;
    isOnline = true;
    private readonly mounted = new Map<string, Tab>();
    /** Pages that no view shows yet, held before their first script. */
    private readonly parked = new Map<string, Session>();
    private readonly workerContexts = new Map<string, string | undefined>();
    private readonly mounting = new Mutex();

    static async start(executable: string, folder: string, reachFlags: string[], app: AppFunctions): Promise<Engine> {
        writePreferences(folder);
        const chromium = launchChromium(executable, [...FLAGS, ...reachFlags, `--user-data-dir=${folder}`]);
        const engine = new Engine(chromium, app, new KnownOrigins(join(folder, 'origins.txt')));
        await chromium.browser.send('Target.setAutoAttach', {
            autoAttach: true,
            waitForDebuggerOnStart: true,
            flatten: true,
        });
        await interceptRequests(chromium.browser, engine, app);
        return engine;
    }

    private constructor(
        private readonly chromium: Chromium,
        private readonly app: AppFunctions,
        readonly origins: KnownOrigins,
    ) {
        const { browser } = chromium;
        this.profiles = new Profiles(browser);
        browser.on('Target.attachedToTarget', ({ sessionId, targetInfo }) =>
            this.adopt(chromium.session(sessionId), targetInfo),
        );
        browser.on('Target.detachedFromTarget', ({ targetId }) =>
            this.tabs()
                .find(tab => tab.targetId === targetId)
                ?.loads.reportClosing(),
        );
        browser.on('Browser.downloadWillBegin', async ({ frameId, url }) =>
            (await this.ownerOf(frameId)).tab?.loads.reportDownload(url),
        );
    }

    async capabilities(): Promise<WebViewCapabilities> {
        const { product } = await this.chromium.browser.send('Browser.getVersion');
        return {
            blocking: 'requestHook',
            profiles: true,
            isolatedWorlds: true,
            pageScripts: true,
            scriptsByOrigin: true,
            siteDataClearing: true,
            userAgent: `Mozilla/5.0 (Linux; Android 10; K; wv) Version/4.0 ${product.replace('Headless', '')} Mobile`,
            systemVersion: '16',
        };
    }

    tab(tabId: string): Tab | undefined {
        return this.mounted.get(tabId);
    }

    tabs(): Tab[] {
        return [...this.mounted.values()];
    }

    whenMounted(tabId: string): Promise<Tab | undefined> {
        return this.mounting.runExclusive(() => this.tab(tabId));
    }

    /** A frame's first request can overtake the news of the frame, which comes from another process. */
    async ownerOf(frameId: string): Promise<{ tab?: Tab; profile: Profile }> {
        for (let tries = 0; tries < FRAME_NEWS_TRIES && !this.workerContexts.has(frameId); tries++) {
            const tab = this.tabs().find(each => each.frameIds.has(frameId));
            if (tab) {
                return { tab, profile: tab.profile };
            }
            await delay(10);
        }
        return { profile: await this.profiles.nameOf(this.workerContexts.get(frameId)) };
    }

    mount({ tabId, profile, popupId }: Omit<PageViewProps, 'visible'>, viewport: Viewport): Promise<void> {
        return this.mounting.runExclusive(async () => {
            const targetId = popupId ?? (await this.createPage(profile));
            const session = this.parked.get(targetId);
            this.parked.delete(targetId);
            if (session) {
                const tab = new Tab({ tabId, profile, targetId, isPopup: popupId !== null }, session, this.app);
                this.mounted.set(tabId, tab);
                tab.screen.resize(viewport);
                tab.notify('attached', {});
            }
        });
    }

    unmount(tabId: string): Promise<void> {
        return this.mounting.runExclusive(async () => {
            const tab = this.tab(tabId);
            this.mounted.delete(tabId);
            await (tab && this.closePage(tab.targetId));
            tab?.notify('detached', {});
        });
    }

    /** Some commands exist only on a page, though they act on its whole profile. */
    async withBlankPage<Result>(profile: Profile, act: (session: Session) => Promise<Result>): Promise<Result> {
        const targetId = await this.createPage(profile);
        const session = this.parked.get(targetId) as Session;
        return act(session).finally(() => this.closePage(targetId));
    }

    close(): Promise<void> {
        this.mounted.clear();
        return this.chromium.close();
    }

    private async createPage(profile: Profile): Promise<string> {
        const browserContextId = await this.profiles.contextOf(profile);
        const options = { url: 'about:blank', browserContextId, newWindow: true };
        const { targetId } = await this.chromium.browser.send('Target.createTarget', options);
        // Its blank document has to be out of the way, or that load would be taken for the tab's first.
        const expression =
            "document.readyState === 'complete' || new Promise(loaded => (onload = () => setTimeout(loaded)))";
        await this.parked.get(targetId)?.send('Runtime.runIfWaitingForDebugger');
        await this.parked.get(targetId)?.offer('Runtime.evaluate', { expression, awaitPromise: true });
        return targetId;
    }

    private async closePage(targetId: string): Promise<void> {
        // A held pop-up holds its opener's script too.
        void this.parked.get(targetId)?.offer('Runtime.runIfWaitingForDebugger');
        this.parked.delete(targetId);
        await this.chromium.browser.offer('Target.closeTarget', { targetId });
    }

    private async adopt(
        session: Session,
        { type, targetId, openerId, browserContextId }: Protocol.Target.TargetInfo,
    ): Promise<void> {
        if (type !== 'page') {
            this.workerContexts.set(targetId, browserContextId);
            await session.offer('Runtime.runIfWaitingForDebugger');
            return;
        }
        this.parked.set(targetId, session);
        const opener = this.tabs().find(tab => tab.targetId === openerId);
        if (
            opener &&
            !(await opener.ask('popup', { popupId: targetId, hasGesture: opener.screen.spendGesture() })).allow
        ) {
            await this.closePage(targetId);
        }
    }
}
