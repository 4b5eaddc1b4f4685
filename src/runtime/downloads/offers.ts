import { createNanoEvents } from 'nanoevents';
import * as v from 'valibot';
import { BLANK_URL, isWebUrl, originOf } from '../../core/address/url';
import { assertSuccess, deniesRanges, lengthOf } from '../../core/downloads/answers';
import { type DownloadRequest, isMadeByPage } from '../../core/downloads/download';
import type { Failure } from '../../core/downloads/failure';
import { fileNameFrom, type NameClues } from '../../core/downloads/fileName';
import { askForPageFile, PIECE_BYTES } from '../../core/downloads/pageFiles';
import type { Services } from '../../services';
import type { WebViewEvents } from '../../services/webViewClient';
import type { Web } from '../pages';
import type { Sender } from '../pages/bridge';
import type { LivePage, Visit } from '../pages/livePage';
import type { Prompts } from '../prompts';
import { Watched } from '../watched';
import type { Downloads } from './downloads';
import { FormPosts } from './formPosts';
import { lackOfSpace } from './job';
import { PageFile } from './pageFile';

/** A download that waits for the user's consent. */
export interface Offer {
    id: number;
    /** It is shown only while this tab is. Null for an address that the user pasted. */
    tabId: string | null;
    request: DownloadRequest;
    clues: NameClues;
    totalBytes: number | null;
    /** True until the server says otherwise. */
    hasRanges: boolean;
    lackOfSpace: Failure | null;
}

export interface Choices {
    /** Left out if the user kept the suggested one. */
    name?: string;
    folderUri: string;
    connections: number;
}

interface Events {
    /** A page's offers were turned down so often that it gets to make no more. */
    silenced: () => void;
    /** A file came in answer to a form post, and could not be had again. */
    formLost: () => void;
}

const MOST_PER_TAB = 20;
const REFUSALS_PER_VISIT = 5;

const Name = v.pipe(v.string(), v.maxLength(1024));
const Link = v.object({ url: v.pipe(v.string(), v.maxLength(32_768)), name: Name });
const Announcement = v.object({
    id: v.number(),
    name: Name,
    type: Name,
    size: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});
const Piece = v.object({ id: v.number(), base64: v.pipe(v.string(), v.maxLength((PIECE_BYTES / 3) * 4)) });

function keyOf({ page, origin, channel }: Sender, id: number): string {
    return `${page.tabId} ${origin} ${channel} ${id}`;
}

/** What the setup sheet has still to ask about, oldest first. No page can save a file without it. */
export class DownloadOffers {
    readonly all = new Watched<Offer[]>([]);
    readonly events = createNanoEvents<Events>();
    private readonly lastLinks = new WeakMap<LivePage, v.InferOutput<typeof Link>>();
    private readonly refusals = new WeakMap<Visit, number>();
    private readonly filesByOffer = new Map<number, PageFile>();
    private readonly filesBySender = new Map<string, PageFile>();
    private readonly formPosts: FormPosts;
    private lastId = 0;

    constructor(
        private readonly web: Web,
        private readonly downloads: Downloads,
        prompts: Prompts,
        private readonly services: Pick<Services, 'files' | 'scheduler'>,
    ) {
        const { navigator, bridge, pages } = web;
        this.formPosts = new FormPosts(web, prompts, () => this.events.emit('formLost'));
        navigator.events.on('download', (download, byApp) => this.takeResponse(download, byApp));
        bridge.handle('download.link', Link, (link, { page }) => {
            this.lastLinks.set(page, link);
            this.formPosts.noteGet(page, link.url);
        });
        bridge.handle('download.file', Announcement, (file, sender) => this.takePageFile(file, sender));
        bridge.handle('download.piece', Piece, ({ id, base64 }, sender) =>
            this.filesBySender.get(keyOf(sender, id))?.receive(base64),
        );
        pages.events.on('committed', ({ tabId }) =>
            this.drop(offer => offer.tabId === tabId && this.filesByOffer.has(offer.id)),
        );
        pages.events.on('released', ({ tabId }) => this.drop(offer => offer.tabId === tabId));
        pages.events.on('incognitoEnded', () => this.drop(offer => offer.request.incognito));
    }

    /** Offers a link or an image of a tab's page. */
    async offerLink(tabId: string, url: string, name: string = ''): Promise<void> {
        const page = this.web.pages.get(tabId);
        if (isMadeByPage(url)) {
            await this.web.port.commands.run(tabId, askForPageFile({ url, name }));
        } else if (page && isWebUrl(url)) {
            this.addFor(page, { url, suggested: name }, null);
        }
    }

    offerAddress(url: string, incognito: boolean): void {
        this.add(null, { url, pageUrl: null, incognito }, { url }, null);
    }

    /** Learns what can be known of a file before it is fetched. */
    async examine(id: number, signal: AbortSignal): Promise<void> {
        const offer = this.all.value.find(each => each.id === id);
        if (offer) {
            // Signed addresses are often good for GET alone, and then the download's first answer tells.
            const known = await this.withHead(offer, signal).catch(() => offer);
            const examined = {
                ...known,
                lackOfSpace: await lackOfSpace(this.services.files, known.totalBytes ?? 0, 0),
            };
            this.all.set(this.all.value.map(each => (each.id === id ? examined : each)));
        }
    }

    /** Gives the new download's id. */
    async accept(
        { id, request, clues, totalBytes, hasRanges }: Offer,
        { name, folderUri, connections }: Choices,
    ): Promise<string> {
        const isKnown = clues.contentType !== undefined || Boolean(clues.suggested);
        const downloadId = await this.downloads.start(
            { ...request, name: name ?? (isKnown ? fileNameFrom(clues) : undefined) },
            { folderUri, connections: hasRanges ? connections : 1, totalBytes, pageFile: this.filesByOffer.get(id) },
        );
        this.filesByOffer.delete(id);
        this.drop(offer => offer.id === id);
        return downloadId;
    }

    /** Turns down all that a tab offers, so that one tap ends a flood. */
    decline({ tabId }: Offer): void {
        const count = this.drop(offer => offer.tabId === tabId);
        const page = tabId === null ? undefined : this.web.pages.get(tabId);
        if (page && !this.isSilenced(page)) {
            this.refusals.set(page.current, (this.refusals.get(page.current) ?? 0) + count);
            if (this.isSilenced(page)) {
                this.events.emit('silenced');
            }
        }
    }

    private async withHead(offer: Offer, signal: AbortSignal): Promise<Offer> {
        if (isMadeByPage(offer.request.url)) {
            return offer;
        }
        const answer = await this.downloads.rangesFor(offer.request).head(signal);
        answer.body.close();
        assertSuccess(answer);
        const { 'content-disposition': contentDisposition, 'content-type': contentType = '' } = answer.headers;
        return {
            ...offer,
            // An answer that the web view saw is of the file itself, so it counts for more.
            clues: offer.clues.contentType
                ? offer.clues
                : { ...offer.clues, contentDisposition, contentType, url: answer.url },
            totalBytes: offer.totalBytes ?? (lengthOf(answer) || null),
            hasRanges: !deniesRanges(answer),
        };
    }

    private isSilenced(page: LivePage): boolean {
        return (this.refusals.get(page.current) ?? 0) >= REFUSALS_PER_VISIT;
    }

    private mayOffer(page: LivePage): boolean {
        return (
            !this.isSilenced(page) && this.all.value.filter(({ tabId }) => tabId === page.tabId).length < MOST_PER_TAB
        );
    }

    private takeResponse(download: WebViewEvents['download'], byApp: boolean): void {
        const { tabId, url, contentDisposition, mimeType, size } = download;
        const { pages } = this.web;
        const own = pages.get(tabId);
        const opener = own?.opening && own.current.url === BLANK_URL ? pages.get(own.opening.openerId) : undefined;
        const page = opener ?? own;
        if (own && opener) {
            // It was opened for this link, and has nothing to show.
            this.web.popups.dismiss(own);
        }
        if (!own || !page || !this.mayOffer(page)) {
            return;
        }
        if (isMadeByPage(url)) {
            void this.offerLink(page.tabId, url);
        } else if (isWebUrl(url) && !this.formPosts.takeOver(download, own, page)) {
            const link = this.lastLinks.get(page);
            // As in any browser, a page may not rename another origin's file.
            const suggested = link?.url === url && originOf(url) === page.current.origin ? link.name : '';
            // Of a link with a `download` attribute, iOS reports nothing but the address.
            const answer = mimeType ? { contentDisposition, contentType: mimeType } : {};
            this.addFor(page, { url, suggested, ...answer }, size > 0 ? size : null, byApp);
        }
    }

    private takePageFile(
        { id, name, type, size }: v.InferOutput<typeof Announcement>,
        sender: Sender,
    ): Promise<boolean> | false {
        const key = keyOf(sender, id);
        // A sandboxed frame has no origin to show the user.
        if (!this.mayOffer(sender.page) || !isWebUrl(sender.origin) || this.filesBySender.has(key)) {
            return false;
        }
        const file: PageFile = new PageFile(size, this.services.scheduler, () => this.filesBySender.delete(key));
        const url = `blob:${sender.origin}`;
        const { tabId, incognito, current } = sender.page;
        const offerId = this.add(
            tabId,
            { url, pageUrl: current.url, incognito },
            { url, suggested: name, contentType: type },
            size,
        );
        this.filesByOffer.set(offerId, file);
        this.filesBySender.set(key, file);
        return file.wantsMore();
    }

    private addFor(page: LivePage, clues: NameClues, totalBytes: number | null, isTyped: boolean = false): void {
        const { tabId, incognito, current } = page;
        const waiting = this.all.value.filter(offer => offer.tabId === tabId);
        if (waiting.length < MOST_PER_TAB && !waiting.some(({ request }) => request.url === clues.url)) {
            // A blank or blob document is at home nowhere.
            const pageUrl = isTyped ? null : isWebUrl(current.url) ? current.url : BLANK_URL;
            this.add(tabId, { url: clues.url, pageUrl, incognito }, clues, totalBytes);
        }
    }

    private add(tabId: string | null, request: DownloadRequest, clues: NameClues, totalBytes: number | null): number {
        const id = ++this.lastId;
        this.all.set([
            ...this.all.value,
            { id, tabId, request, clues, totalBytes, hasRanges: true, lackOfSpace: null },
        ]);
        return id;
    }

    private drop(isChosen: (offer: Offer) => boolean): number {
        const chosen = this.all.value.filter(isChosen);
        if (chosen.length > 0) {
            this.all.set(this.all.value.filter(offer => !chosen.includes(offer)));
        }
        for (const { id } of chosen) {
            this.filesByOffer.get(id)?.close();
            this.filesByOffer.delete(id);
        }
        return chosen.length;
    }
}
