import { Semaphore } from 'async-mutex';
import { isSameSite, originOf, parseUrl } from '../../core/address/url';
import type { Http } from '../../services/http';
import type { FetchOptions } from '../http';
import type { Web } from '../pages';
import { asTab } from '../pages/asTab';
import type { LivePage } from '../pages/livePage';
import { fetchPicture, mayFetchPicture, type PictureJudge } from '../pictures';
import type { Reader } from './reader';

interface Parts {
    web: Web;
    blocker: PictureJudge;
    reader: Pick<Reader, 'drawPicture'>;
}

const BYTE_LIMIT = 5_000_000;
const CHARACTERS_KEPT = 24_000_000;
const AT_ONCE = 4;

/** The pictures of one article, fetched as its tab would fetch them, and kept in memory until it is closed. */
export class ArticlePictures {
    private readonly page: LivePage | undefined;
    private readonly kept = new Map<string, Promise<string | null>>();
    private readonly connections = new Semaphore(AT_ONCE);
    private readonly closing = new AbortController();
    private characters = 0;

    constructor(
        private readonly parts: Parts,
        private readonly http: Http,
        private readonly tabId: string,
        private readonly pageUrl: string,
    ) {
        this.page = parts.web.pages.get(tabId);
    }

    /** A data URI, or null for a picture that is blocked, missing or too large. */
    load(src: string): Promise<string | null> {
        const picture = this.kept.get(src) ?? this.connections.runExclusive(() => this.find(src));
        this.kept.set(src, picture);
        return picture;
    }

    close(): void {
        this.closing.abort();
        this.kept.clear();
    }

    private async find(src: string): Promise<string | null> {
        const fetched = await fetchPicture(this.http, this.requestFor(src), BYTE_LIMIT).catch(() => null);
        const picture =
            fetched || this.closing.signal.aborted ? fetched : await this.parts.reader.drawPicture(this.tabId, src);
        this.characters += picture?.length ?? 0;
        if (this.characters > CHARACTERS_KEPT) {
            this.kept.clear();
            this.characters = 0;
        }
        return picture;
    }

    private requestFor(src: string): FetchOptions {
        const { page, pageUrl, tabId } = this;
        const { web, blocker } = this.parts;
        const tab = asTab(web.port, { profile: page?.profile ?? null, pageUrl });
        const isOpen = (): boolean => page !== undefined && web.pages.get(tabId) === page;
        // Third parties get and set no cookies, nor can one bounce a request back to the site with them.
        let isAtHome = true;
        return {
            url: src.startsWith('data:') ? src : (parseUrl(src)?.href ?? ''),
            signal: this.closing.signal,
            async beforeHop(url) {
                if (!isOpen() || !mayFetchPicture(blocker, url, originOf(pageUrl), page?.incognito === true)) {
                    throw new Error('The picture is blocked');
                }
                isAtHome &&= isSameSite(url, pageUrl);
                const { Cookie, ...others } = await tab.beforeHop(url);
                return isAtHome && Cookie ? { ...others, Cookie } : others;
            },
            async afterHop(url, head) {
                await (isAtHome && isOpen() && tab.afterHop(url, head));
            },
        };
    }
}
