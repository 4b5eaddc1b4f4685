import * as v from 'valibot';
import { originOf, withoutHash } from '../../core/address/url';
import { fileNameFrom } from '../../core/downloads/fileName';
import { type FormAnswer, isAttachment } from '../../core/downloads/formAnswer';
import type { WebViewEvents } from '../../services/webViewClient';
import type { Web } from '../pages';
import type { LivePage, Visit } from '../pages/livePage';
import type { Prompts } from '../prompts';

/** A form that a page has posted. Its frame waits to hear whether it is to send it again. */
interface Post {
    url: string;
    frameOrigin: string;
    reply(expected: FormAnswer | null): void;
}

const ADDRESSES_KEPT = 50;

const Submission = v.object({ url: v.pipe(v.string(), v.maxLength(32_768)), isPost: v.boolean() });

/**
 * Takes over the downloads that answer a form post, since a GET of the same address could bring any other file. No web
 * view gives a download's method or body, so the page posts again. That can repeat an order, so the user decides.
 */
export class FormPosts {
    /** Where the top document that is on its way was posted to. */
    private readonly postingTo = new WeakMap<LivePage, string>();
    /** Where a document and its frames have posted to. With blocking off, Android tells nothing of a frame's loads. */
    private readonly addresses = new WeakMap<Visit, string[]>();
    private readonly lastPosts = new WeakMap<LivePage, Post>();

    constructor(
        { navigator, bridge, pages }: Web,
        private readonly prompts: Prompts,
        private readonly onLost: () => void,
    ) {
        navigator.events.on('admitted', ({ page, url, method, isRedirect }) => {
            if (method === 'GET') {
                this.noteGet(page, url);
            } else if (!isRedirect || !this.postingTo.has(page)) {
                this.postingTo.set(page, withoutHash(url));
            }
        });
        navigator.events.on('frameRequested', (page, url, method) =>
            method === 'GET' ? this.forget(page, url) : this.remember(page, url),
        );
        pages.events.on('committed', page => {
            this.postingTo.delete(page);
            this.takePost(page)?.reply(null);
        });
        pages.events.on('released', page => this.takePost(page)?.reply(null));
        bridge.handle('download.form', Submission, ({ url, isPost }, { page, origin }) =>
            isPost ? this.keepPost(page, url, origin) : this.forget(page, url),
        );
        bridge.handle('download.formLost', v.null(), onLost);
    }

    noteGet(page: LivePage, url: string): void {
        this.postingTo.delete(page);
        this.forget(page, url);
    }

    /** Whether a download in `target` answers a post. `source` has the form, and differs if `target` is its pop-up. */
    takeOver(download: WebViewEvents['download'], target: LivePage, source: LivePage): boolean {
        // Android reports no 307 redirect, so a top document's post counts wherever it has ended.
        const postedTo =
            this.postingTo.get(target) ?? this.addressesOf(source).find(url => url === withoutHash(download.url));
        const post = postedTo ? this.takePost(source, postedTo) : undefined;
        this.postingTo.delete(target);
        // A page cannot read another origin's answer, and is not to learn its name.
        if (post && [post.url, download.url].every(url => originOf(url) === post.frameOrigin)) {
            void this.offerToRepeat(source, post, download);
        } else if (postedTo) {
            post?.reply(null);
            this.onLost();
        }
        return postedTo !== undefined;
    }

    private async offerToRepeat({ tabId }: LivePage, post: Post, download: WebViewEvents['download']): Promise<void> {
        const { url, contentDisposition, mimeType: type } = download;
        const name = fileNameFrom({ url, contentDisposition, contentType: type });
        const consent = await this.prompts.ask('resendForm', tabId, { name, origin: originOf(post.url) });
        post.reply(consent && { name, type, isAttachment: isAttachment(contentDisposition) });
    }

    private keepPost(page: LivePage, url: string, frameOrigin: string): Promise<FormAnswer | null> {
        this.takePost(page)?.reply(null);
        this.remember(page, url);
        return new Promise(reply => this.lastPosts.set(page, { url: withoutHash(url), frameOrigin, reply }));
    }

    private remember(page: LivePage, url: string): void {
        this.addresses.set(page.current, [...this.addressesOf(page), withoutHash(url)].slice(-ADDRESSES_KEPT));
    }

    private forget(page: LivePage, url: string): void {
        this.addresses.set(
            page.current,
            this.addressesOf(page).filter(each => each !== withoutHash(url)),
        );
        this.takePost(page, url)?.reply(null);
    }

    private addressesOf(page: LivePage): string[] {
        return this.addresses.get(page.current) ?? [];
    }

    /** The page's last post, unless it went elsewhere than `url`. */
    private takePost(page: LivePage, url?: string): Post | undefined {
        const post = this.lastPosts.get(page);
        const isMeant = url === undefined || post?.url === withoutHash(url);
        return isMeant && this.lastPosts.delete(page) ? post : undefined;
    }
}
