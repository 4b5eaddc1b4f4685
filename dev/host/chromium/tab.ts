import type { Profile, TabOptions } from '../../../src/services/webView';
import type { Answer, Question, QuestionKind, WebViewEvents } from '../../../src/services/webViewClient';
import type { AppFunctions } from '../../protocol';
import type { Session } from './cdp';
import { Loads } from './loads';
import { Screen } from './screen';
import { Scripts } from './scripts';

interface Identity {
    tabId: string;
    profile: Profile;
    /** Also the id of the top frame. */
    targetId: string;
    isPopup: boolean;
}

/** One mounted web view. */
export class Tab {
    readonly tabId: string;
    readonly profile: Profile;
    readonly targetId: string;
    /** Its frames and dedicated workers. */
    readonly frameIds: Set<string>;
    readonly loads: Loads;
    readonly screen: Screen;
    readonly scripts: Scripts;
    filtering = true;
    private userAgent: string | null = null;

    constructor(
        { tabId, profile, targetId, isPopup }: Identity,
        readonly session: Session,
        private readonly app: AppFunctions,
    ) {
        this.tabId = tabId;
        this.profile = profile;
        this.targetId = targetId;
        this.frameIds = new Set([targetId]);
        // A page answers nothing while it is held, so none of this can be waited for.
        void session.offer('Page.enable');
        void session.offer('Runtime.enable');
        void session.offer('Network.enable', { maxTotalBufferSize: 0 });
        void session.offer('Security.enable');
        void session.offer('Security.setOverrideCertificateErrors', { override: true });
        void session.offer('Target.setAutoAttach', { autoAttach: true, waitForDebuggerOnStart: false, flatten: true });
        void session.offer('Emulation.setGeolocationOverride', { latitude: 58.98, longitude: -2.96, accuracy: 20 });
        this.loads = new Loads(this, isPopup);
        this.screen = new Screen(session, picture => app.paint(tabId, picture));
        this.scripts = new Scripts(this);

        session.on('Page.frameAttached', ({ frameId }) => this.frameIds.add(frameId));
        session.on(
            'Target.attachedToTarget',
            ({ targetInfo }) => targetInfo.type === 'worker' && this.frameIds.add(targetInfo.targetId),
        );
        session.on('Inspector.targetCrashed', () => this.notify('rendererGone', {}));
        session.on('Page.javascriptDialogOpening', async ({ url, type, message, defaultPrompt = '' }) => {
            const { allow, text } = await this.ask('dialog', { url, type, message, text: defaultPrompt });
            await session.offer('Page.handleJavaScriptDialog', { accept: allow, promptText: text });
        });
        session.on('Security.certificateError', async ({ eventId, requestURL }) => {
            const { allow } = await this.ask('certificate', { url: requestURL });
            await session.offer('Security.handleCertificateError', { eventId, action: allow ? 'continue' : 'cancel' });
        });
    }

    notify<Kind extends keyof WebViewEvents>(kind: Kind, event: Omit<WebViewEvents[Kind], 'tabId'>): void {
        this.app.notify(kind, { ...event, tabId: this.tabId } as WebViewEvents[Kind]);
    }

    ask<Kind extends QuestionKind>(kind: Kind, question: Omit<Question<Kind>, 'tabId'>): Promise<Answer<Kind>> {
        return this.app.ask(kind, { ...question, tabId: this.tabId } as Question<Kind>);
    }

    configure({ filtering, userAgent, desktop, thirdPartyCookies, privacyControl, textZoom }: TabOptions): void {
        const { session } = this;
        this.filtering = filtering;
        const platform = desktop ? 'Linux' : 'Android';
        const userAgentMetadata = { platform, mobile: !desktop, platformVersion: '', architecture: '', model: '' };
        void session.offer('Emulation.setUserAgentOverride', { userAgent, userAgentMetadata });
        this.scripts.zoomText(textZoom);
        void session.offer('Network.setCookieControls', { enableThirdPartyCookieRestriction: !thirdPartyCookies });
        void session.offer('Network.setExtraHTTPHeaders', { headers: privacyControl ? { 'Sec-GPC': '1' } : {} });
        void session.offer('Runtime.runIfWaitingForDebugger');
        if (userAgent !== (this.userAgent ?? userAgent)) {
            this.loads.restartIfLoading();
        }
        this.userAgent = userAgent;
    }
}
