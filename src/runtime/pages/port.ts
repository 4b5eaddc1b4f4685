import { createNanoEvents } from 'nanoevents';
import { isWebUrl } from '../../core/address/url';
import type { Services } from '../../services';
import type { Unsubscribe } from '../../services/subscription';
import type { WebViewCapabilities, WebViewCommands } from '../../services/webView';
import type { Answer, Question, QuestionKind, WebViewClient, WebViewEvents } from '../../services/webViewClient';
import { Pacer } from './pacer';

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

/** Each new title or address is drawn and stored, so a page that floods them has only its latest heard, this often. */
const CHANGE_PACE_MS = 200;

/** The app's one line to the web view: any number of listeners for an event, and one answerer for a question. */
export class WebViewPort implements WebViewClient {
    readonly commands: WebViewCommands;
    private readonly events = createNanoEvents();
    private readonly answerers: { [Kind in QuestionKind]?: Answerer<Kind> } = {};
    private readonly pacers = new Map<string, Pacer>();
    private known: WebViewCapabilities | null = null;

    constructor(private readonly services: Pick<Services, 'clock' | 'logger' | 'scheduler' | 'webView'>) {
        this.commands = services.webView.commands;
        this.on('committed', ({ tabId }) => this.endDocument(tabId));
    }

    async open(): Promise<void> {
        this.services.webView.connect(this);
        this.known = await this.services.webView.capabilities();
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
                this.services.logger.error(`A listener for "${kind}" failed`, error);
            }
        });
    }

    answer<Kind extends QuestionKind>(kind: Kind, answerer: Answerer<Kind>): void {
        if (this.answerers[kind]) {
            throw new Error(`The question "${kind}" has an answerer already`);
        }
        Object.assign(this.answerers, { [kind]: answerer });
    }

    notify<Kind extends keyof WebViewEvents>(kind: Kind, event: WebViewEvents[Kind]): void {
        const { tabId } = event;
        if (tabId !== null && (kind === 'titleChanged' || kind === 'historyChanged')) {
            const pacer = this.pacers.get(tabId) ?? new Pacer(this.services, CHANGE_PACE_MS);
            this.pacers.set(tabId, pacer);
            pacer.add(kind, () => this.events.emit(kind, event));
        } else {
            this.events.emit(kind, event);
        }
    }

    /** Tells what was held back of a tab's document, so that it is not taken for news of the next. */
    endDocument(tabId: string): void {
        this.pacers.get(tabId)?.runAll();
        this.pacers.delete(tabId);
    }

    ask<Kind extends QuestionKind>(kind: Kind, question: Question<Kind>, give: (answer: Answer<Kind>) => void): void {
        const giveSafe = (error: unknown): void => {
            this.services.logger.error(`The answer to "${kind}" failed`, error);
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
