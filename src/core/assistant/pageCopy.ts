import { displayUrl } from '../address/display';
import { withoutHash } from '../address/url';

export const PAGE_LIMIT = 24_000;

/** A page as it was when a question was asked about it. */
export interface PageCopy {
    /** Stays on the device: an address can hold a token. */
    url: string;
    title: string;
    /** What the model is given. It is emptied once the chat has a newer copy. */
    text: string;
    /** How each paragraph begins, to find it again by. */
    openings: string[];
    words: number;
    isCut: boolean;
}

const TITLE_LENGTH = 200;
const OPENING_LENGTH = 60;
/** Chinese and Japanese put no spaces between words, and count their characters. */
const WORD = /[\u3040-\u9fff]|[^\s\u3000-\u9fff\uff00-\uff20]+/g;

/** Never ends on half a character, which some providers refuse. */
function startOf(text: string, length: number): string {
    return text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
}

export function titleFrom(text: string): string {
    return startOf(text, TITLE_LENGTH).replace(/\s+/g, ' ');
}

/** The address by which a page finds its chat. */
export function chatUrlOf(url: string): string {
    return displayUrl(withoutHash(url));
}

export function copyPage(page: { url: string; title: string; paragraphs: string[] }): PageCopy {
    const title = titleFrom(page.title);
    const openings: string[] = [];
    let text = title;
    let words = 0;
    let isCut = false;
    for (const paragraph of page.paragraphs) {
        const mark = `\n[¶${openings.length + 1}] `;
        const kept = startOf(paragraph, Math.max(0, PAGE_LIMIT - text.length - mark.length));
        isCut = kept.length < paragraph.length;
        if (kept !== '' || !isCut) {
            text += mark + kept;
            words += kept.match(WORD)?.length ?? 0;
            openings.push(startOf(paragraph, OPENING_LENGTH));
        }
        if (isCut) {
            break;
        }
    }
    // A page must not be able to close the tag that it is sent in.
    return { url: chatUrlOf(page.url), title, text: text.replace(/<(?=\s*\/\s*page)/gi, '‹'), openings, words, isCut };
}

/** An address that makes the web view scroll to a paragraph. A text fragment has to end on a whole word. */
export function linkToParagraph({ url, openings }: PageCopy, index: number): string {
    return `${url}#:~:text=${encodeURIComponent(openings[index].replace(/\s+\S*$/, '')).replace(/-/g, '%2D')}`;
}
