/** The lines of a text that are being edited, and all that stands around them. */
export interface Excerpt {
    before: string;
    shown: string;
    after: string;
    /** Counted from 1. */
    firstLine: number;
}

/** A phone lays out all of an input's text at each key, so an input gets no more than this. */
export const EXCERPT_LINES = 400;

function startOfLine(text: string, from: number, linesToPass: number): number {
    let start = from;
    for (let passed = 0; passed < linesToPass; passed++) {
        start = text.indexOf('\n', start) + 1;
        if (start === 0) {
            return -1;
        }
    }
    return start;
}

/** The excerpt that starts at a line, or the first one if the text has no such line. */
export function excerptFrom(text: string, firstLine: number): Excerpt {
    const start = startOfLine(text, 0, firstLine - 1);
    if (start < 0 || firstLine < 1) {
        return excerptFrom(text, 1);
    }
    const next = startOfLine(text, start, EXCERPT_LINES);
    const end = next < 0 ? text.length : next - (text[next - 2] === '\r' ? 2 : 1);
    return { before: text.slice(0, start), shown: text.slice(start, end), after: text.slice(end), firstLine };
}

export function wholeOf({ before, shown, after }: Excerpt): string {
    return before + shown + after;
}
