import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { type IToken, tokenize, type TokenKind } from 'html5parser';
import { TITLE_LIMIT } from '../tabs/tab';
import type { Work } from '../work';

/** A link or folder of a bookmarks file. A folder comes before its content. */
export interface FileEntry {
    parent: FileEntry | null;
    title: string;
    /** As the file has it. Null for a folder. */
    href: string | null;
    createdAt: number | null;
}

const SIGNATURE = /<!DOCTYPE\s+NETSCAPE-Bookmark-file/i;
const SIGNATURE_WITHIN = 4096;
const CHARACTERS_PER_STEP = 2048;
const LONGEST_ENTRY = 1_000_000;
/** Most of a file is these, and none is needed. */
const INLINE_ICONS = / ICON="data:[^"]*"/g;

/** The library declares these as a const enum, which cannot be imported under Babel. The type holds them to its values. */
const KIND: Omit<typeof TokenKind, 'OpenTagEnd' | 'Whitespace'> = {
    Literal: 0,
    OpenTag: 1,
    CloseTag: 3,
    AttrValueEq: 5,
    AttrValueNq: 6,
    AttrValueSq: 7,
    AttrValueDq: 8,
};

/** Browsers count seconds. Some other tools count milliseconds or microseconds, which only adds digits. */
function timeOf(digits: string): number | null {
    return /^[1-9]\d*$/.test(digits) ? Number(digits.slice(0, 10)) * 1000 : null;
}

/**
 * The format leaves most tags unclosed, so no tree is built. Three tags say it all: A is a link, H3 names a folder,
 * and the DL after it holds that folder's content.
 */
class Collector {
    readonly entries: FileEntry[] = [];
    private readonly lists: (FileEntry | null)[] = [];
    private heading: FileEntry | null = null;
    private current: FileEntry | null = null;
    /** The last bare word in a tag, and the attribute that it became if an equals sign followed. */
    private word = '';
    private attribute = '';

    take({ type, value }: IToken): void {
        if (type === KIND.OpenTag) {
            this.open(value);
        } else if (type === KIND.CloseTag) {
            this.close(value.trim());
        } else if (type === KIND.Literal && this.current) {
            this.current.title += value;
        } else if (type === KIND.AttrValueEq) {
            this.attribute = this.word;
        } else if (type === KIND.AttrValueNq) {
            this.word = value.toLowerCase();
            this.assign(value);
        } else if (type === KIND.AttrValueDq || type === KIND.AttrValueSq) {
            this.assign(value.slice(1, -1));
        }
    }

    close(tag: string): void {
        this.endEntry(tag);
        if (tag === 'dl') {
            this.lists.pop();
            this.heading = null;
        }
    }

    private open(tag: string): void {
        const parent = this.lists[this.lists.length - 1] ?? null;
        this.endEntry(tag);
        if (tag === 'a' || tag === 'h3') {
            this.current = { parent, title: '', href: tag === 'a' ? '' : null, createdAt: null };
            this.entries.push(this.current);
            this.heading = tag === 'h3' ? this.current : null;
        } else if (tag === 'dl') {
            this.lists.push(this.heading ?? parent);
            this.heading = null;
        }
    }

    private assign(value: string): void {
        if (this.attribute === 'href' && this.current?.href === '') {
            this.current.href = decodeHTMLAttribute(value).trim();
        } else if (this.attribute === 'add_date' && this.current) {
            this.current.createdAt = timeOf(value);
        }
        this.attribute = '';
    }

    private endEntry(tag: string): void {
        if (this.current && /^(a|h3|d[dlt])$/.test(tag)) {
            const title = decodeHTML(this.current.title).replace(/[ \t\r\n]+/g, ' ');
            this.current.title = title.trim().slice(0, TITLE_LIMIT);
            this.current = null;
        }
    }
}

/** Reads the HTML file that browsers export their bookmarks as. Null if the text is anything else. */
export function* readBookmarksFile(html: string): Work<FileEntry[] | null> {
    if (!SIGNATURE.test(html.slice(0, SIGNATURE_WITHIN))) {
        return null;
    }
    const collector = new Collector();
    // The tokenizer cannot pause, so it is given a few whole entries at a time.
    const nextEntry = /<(DT|\/DL)\b/gi;
    for (let start = 0, end = 0; start < html.length; start = end) {
        nextEntry.lastIndex = start + CHARACTERS_PER_STEP;
        end = nextEntry.exec(html)?.index ?? html.length;
        if (end - start > LONGEST_ENTRY) {
            return null;
        }
        tokenize(html.slice(start, end).replace(INLINE_ICONS, '')).forEach(token => collector.take(token));
        yield;
    }
    collector.close('dl');
    return collector.entries;
}
