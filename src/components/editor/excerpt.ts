/** The part of a text that is being edited, and all that stands around it. */
export interface Excerpt {
    before: string;
    shown: string;
    after: string;
    /** Counted from 1. */
    firstLine: number;
}

// A phone lays out all of an input's text at each key, so an input starts with no more than this.
export const LINE_LIMIT = 400;
export const CHARACTER_LIMIT = 30_000;

/** At the end of a line, unless one line is over the limit by itself, as minified code is. */
function endFrom(text: string, start: number): number {
    const most = text
        .slice(start, start + CHARACTER_LIMIT)
        .split('\n', LINE_LIMIT)
        .join('\n');
    if (start + most.length === text.length) {
        return text.length;
    }
    const isCut = text[start + most.length] !== '\n' && most.includes('\n');
    const end = start + (isCut ? most.lastIndexOf('\n') : most.length);
    return /[\r\ud800-\udbff]/.test(text.charAt(end - 1)) ? end - 1 : end;
}

function startAfter(text: string, end: number): number {
    return end + (/^\r?\n/.exec(text.slice(end, end + 2))?.[0].length ?? 0);
}

function excerptFrom(text: string, start: number): Excerpt {
    const end = endFrom(text, start);
    const before = text.slice(0, start);
    return { before, shown: text.slice(start, end), after: text.slice(end), firstLine: before.split('\n').length };
}

export function excerptAround(text: string, offset: number): Excerpt {
    let start = 0;
    for (let end = endFrom(text, 0); end < Math.min(offset, text.length); end = endFrom(text, start)) {
        start = startAfter(text, end);
    }
    return excerptFrom(text, start);
}

export function excerptWithLine(text: string, line: number): Excerpt {
    return excerptAround(text, line > 1 ? text.split('\n', line - 1).join('\n').length + 1 : 0);
}

export function wholeOf({ before, shown, after }: Excerpt): string {
    return before + shown + after;
}

export function earlier(excerpt: Excerpt): Excerpt {
    return excerptAround(wholeOf(excerpt), excerpt.before.length - 2);
}

export function later(excerpt: Excerpt): Excerpt {
    const text = wholeOf(excerpt);
    return excerptFrom(text, startAfter(text, text.length - excerpt.after.length));
}

/** Its ends stay where they are while the user types, and move only after a large paste. */
export function withShown(excerpt: Excerpt, shown: string): Excerpt {
    const edited = { ...excerpt, shown };
    const isOvergrown = shown.length > 2 * CHARACTER_LIMIT || shown.split('\n').length > 2 * LINE_LIMIT;
    return isOvergrown ? excerptFrom(wholeOf(edited), excerpt.before.length) : edited;
}
