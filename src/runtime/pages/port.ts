import { createNanoEvents } from 'nanoevents';
import { isWebUrl } from '../../core/address/url';
import type { Logger } from '../../services/logger';
import type { Unsubscribe } from '../../services/subscription';
import type { WebView, WebViewCapabilities, WebViewCommands } from '../../services/webView';
import type { Answer, Question, QuestionKind, WebViewClient, WebViewEvents } from '../../services/webViewClient';

type Answerer<Kind extends QuestionKind> = (question: Question<Kind>) => Answer<Kind> | Promise<Answer<Kind>>;

/** What is said when nothing answers a question, or the answer fails. */
const SAFE_ANSWERS: { [Kind in QuestionKind]: (question: Question<Kind>) => Answer<Kind> } = {
    request: ({ isMainFrame }) => ({ action: isMainFrame ? 'allow' : 'block' }),
    navigation: ({ url }) => ({ allow: isWebUrl(url) }),
    popup: () => ({ allow: false }),
    permission: () => ({ allow: false }),
    dialog: ({ type }) => ({ allow: type === 'beforeunload', text: '' }),
    signIn: () => ({ allow: false, user: '', password: '' }),
    certificate: () => ({ allow: false }),
};

/** The app's one line to the web view: any number of listeners for an event, and one answerer for a question. */
export class WebViewPort implements WebViewClient {
    readonly commands: WebViewCommands;
    private readonly events = createNanoEvents();
    private readonly answerers: { [Kind in QuestionKind]?: Answerer<Kind> } = {};
    private known: WebViewCapabilities | null = null;

    constructor(
        private readonly webView: WebView,
        private readonly logger: Logger,
    ) {
        this.commands = webView.commands;
    }

    async open(): Promise<void> {
        this.webView.connect(this);
        this.known = await this.webView.capabilities();
    }

    get capabilities(): WebViewCapabilities {
        if (!this.known) {
            throw new Error('The web view is used before the app has started');
        }
        return this.known;
    }

    on<Kind extends keyof WebViewEvents>(kind: Kind, listener: (event: WebViewEvents[Kind]) => unknown): Unsubscribe {
        return this.events.on(kind, async (event: WebViewEvents[Kind]) => {
            try {
                await listener(event);
            } catch (error) {
                this.logger.error(`A listener for "${kind}" failed`, error);
            }
        });
    }

    answer<Kind extends QuestionKind>(kind: Kind, answerer: Answerer<Kind>): void {
        Object.assign(this.answerers, { [kind]: answerer });
    }

    notify<Kind extends keyof WebViewEvents>(kind: Kind, event: WebViewEvents[Kind]): void {
        this.events.emit(kind, event);
    }

    ask<Kind extends QuestionKind>(kind: Kind, question: Question<Kind>, give: (answer: Answer<Kind>) => void): void {
        const giveSafe = (error: unknown): void => {
            this.logger.error(`The answer to "${kind}" failed`, error);
            give(SAFE_ANSWERS[kind](question));
        };
        try {
            const answer = this.answerers[kind]?.(question) ?? SAFE_ANSWERS[kind](question);
            // A request waits for this, so an answer that is ready is not put through a promise.
            if (answer instanceof Promise) {
                answer.then(give, giveSafe);
            } else {
                give(answer);
            }
        } catch (error) {
            giveSafe(error);
        }
    }
}
