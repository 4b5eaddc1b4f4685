import { escapeAttribute, escapeText } from 'entities/escape';
import type { Work } from '../work';
import { type Bookmark, outline } from './bookmark';

const HEAD = [
    '<!DOCTYPE NETSCAPE-Bookmark-file-1>',
    '<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">',
    '<TITLE>Bookmarks</TITLE>',
    '<H1>Bookmarks</H1>',
    '<DL><p>',
];
const DEEPEST_INDENT = 16;

function indent(level: number): string {
    return '    '.repeat(Math.min(level, DEEPEST_INDENT));
}

/** The HTML file that other browsers import. Chrome reads it line by line, and wants the tags in capitals. */
export function* writeBookmarksFile(bookmarks: Bookmark[]): Work<string> {
    const lines = [...HEAD];
    let level = 1;

    function closeListsDownTo(wanted: number): void {
        while (level > wanted) {
            lines.push(`${indent(--level)}</DL><p>`);
        }
    }

    for (const { bookmark, depth } of outline(bookmarks)) {
        closeListsDownTo(depth + 1);
        const date = `ADD_DATE="${Math.floor(bookmark.createdAt / 1000)}"`;
        const title = escapeText(bookmark.title);
        if (bookmark.url === null) {
            lines.push(`${indent(level)}<DT><H3 ${date}>${title}</H3>`, `${indent(level++)}<DL><p>`);
        } else {
            lines.push(`${indent(level)}<DT><A HREF="${escapeAttribute(bookmark.url)}" ${date}>${title}</A>`);
        }
        yield;
    }
    closeListsDownTo(0);
    return `${lines.join('\n')}\n`;
}
