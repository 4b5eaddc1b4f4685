import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { withInput } from '../../core/bridge';
import { type Article, type PageText, paragraphsOf, type Place, type ReaderRequest } from '../../core/reader/article';
import { checkExtract } from '../../core/reader/checkExtract';
import readerScript from '../../generated/reader';
import type { Services } from '../../services';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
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
        const extract = await runInSlices(checkExtract(await this.ask(tabId)), this.time);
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
        return (await this.ask(tabId, place)) === true;
    }

    private async ask(tabId: string, place?: Place): Promise<unknown> {
        const page = this.web.pages.get(tabId);
        if (!page?.current.origin) {
            return null;
        }
        const request: ReaderRequest = { ticket: uuid.v4(), place };
        const cancel = this.time.scheduler.after(PATIENCE_MS, () => this.waiting.get(request.ticket)?.settle(null));
        try {
            return await new Promise((settle, reject) => {
                this.waiting.set(request.ticket, { page, settle });
                this.web.port.commands.run(tabId, withInput(readerScript, request)).catch(reject);
            });
        } finally {
            cancel();
            this.waiting.delete(request.ticket);
        }
    }
}
