import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { withInput } from '../../core/bridge';
import {
    type Article,
    type PageText,
    paragraphsOf,
    type PictureRequest,
    type Place,
    type ReaderRequest,
} from '../../core/reader/article';
import { checkExtract } from '../../core/reader/checkExtract';
import drawingScript from '../../generated/drawPicture';
import readerScript from '../../generated/reader';
import type { Services } from '../../services';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
import { inlinePicture } from '../pictures';
import { runInSlices } from '../slices';

interface Question {
    page: LivePage;
    settle(answer: unknown): void;
}

const PATIENCE_MS = 10_000;
const Answer = v.object({ ticket: v.string(), answer: v.unknown() });

/** Reads a tab's article, by a script that is sent to the page only when it is asked for. */
export class Reader {
    private readonly waiting = new Map<string, Question>();

    constructor(
        private readonly web: Web,
        private readonly time: Pick<Services, 'clock' | 'scheduler'>,
    ) {
        web.bridge.handle('reader.answer', Answer, ({ ticket, answer }, { page, isMainFrame }) => {
            const question = this.waiting.get(ticket);
            if (isMainFrame && question?.page === page) {
                question.settle(answer);
            }
        });
        const giveUp = (page: LivePage): void =>
            this.waiting.forEach(question => question.page === page && question.settle(null));
        web.pages.events.on('committed', giveUp);
        web.pages.events.on('released', giveUp);
    }

    /** Null if the tab shows no web page, moves on, or gives no sound answer. */
    async articleOf(tabId: string): Promise<Article | null> {
        const url = this.web.pages.get(tabId)?.current.url ?? '';
        const extract = await runInSlices(checkExtract(await this.ask(tabId, readerScript, {})), this.time);
        return extract && { ...extract, url };
    }

    /** The article's text or, where there is none, all that the page shows. */
    async textOf(tabId: string): Promise<PageText | null> {
        const article = await this.articleOf(tabId);
        if (!article) {
            return null;
        }
        const { url, title, language, isArticle, blocks } = article;
        return { url, title, language, isArticle, paragraphs: paragraphsOf(blocks) };
    }

    /** Scrolls the page to a paragraph of its text and marks it. False if the page no longer has it. */
    async reveal(tabId: string, place: Place): Promise<boolean> {
        return (await this.ask(tabId, readerScript, { place })) === true;
    }

    /** Has the page draw a picture that it shows. This serves for SVG and AVIF, which the app does not decode. */
    async drawPicture(tabId: string, src: string): Promise<string | null> {
        const answer = await this.ask(tabId, drawingScript, { src });
        return typeof answer === 'string' ? inlinePicture(answer) : null;
    }

    private ask(tabId: string, script: string, request: ReaderRequest | PictureRequest): Promise<unknown> {
        const page = this.web.pages.get(tabId);
        if (!page?.current.origin) {
            return Promise.resolve(null);
        }
        return new Promise(resolve => {
            const ticket = uuid.v4();
            const settle = (answer: unknown): void => {
                cancelTimer();
                this.waiting.delete(ticket);
                resolve(answer);
            };
            const cancelTimer = this.time.scheduler.after(PATIENCE_MS, () => settle(null));
            this.waiting.set(ticket, { page, settle });
            this.web.port.commands.run(tabId, withInput(script, { ticket, request })).catch(() => settle(null));
        });
    }
}
