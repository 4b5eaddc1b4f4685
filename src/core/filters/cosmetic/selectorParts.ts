/** A pseudo-class with an argument. `list` is there if the argument is made of selectors. */
export interface Call {
    name: string;
    argument: string;
    list?: Part[][];
}

/** A piece of plain CSS, or a call. A combinator is always a piece of its own. */
export type Part = string | Call;

const STRING = `"(?:\\\\.|[^"\\\\])*"|'(?:\\\\.|[^'\\\\])*'`;
const TOKEN = new RegExp(
    `^(?:\\\\[\\da-f]{1,6} ?|\\\\.|\\[(?:${STRING}|\\\\.|[^[\\]"'\\\\])*\\]|:[\\w-]+\\(|\\s*[>+~,]\\s*|\\s+|[\\w.#-]+|[^([])`,
    'i',
);
const QUOTED_ARGUMENT = new RegExp(`^(?:${STRING})(?=\\))`);
const TAKES_SELECTORS = /^(has|-abp-has|if|if-not|not|is|where)$/;
const DEPTH_LIMIT = 8;

export function isCombinator(part: Part | undefined): boolean {
    return typeof part === 'string' && /^[\s>+~]+$/.test(part);
}

/**
 * Cuts a selector list at its commas and calls. A CSS parser cannot: the argument of `:has-text(it's)` or `:xpath(..)`
 * is not CSS. Null if brackets do not match.
 */
export function splitSelector(text: string): Part[][] | null {
    let rest = text;

    function take(length: number): string {
        const taken = rest.slice(0, length);
        rest = rest.slice(length);
        return taken;
    }

    function readList(depth: number): Part[][] | null {
        const list: Part[][] = [[]];
        rest = rest.trimStart();
        while (rest !== '' && rest[0] !== ')') {
            const token = take(TOKEN.exec(rest)?.[0].length ?? 0);
            const part = token[0] === ':' && token.endsWith('(') ? readCall(token.slice(1, -1), depth) : token;
            if (!part) {
                return null;
            } else if (token.trim() === ',') {
                list.push([]);
            } else if (token.trim() !== '' || rest[0] !== ')') {
                list[list.length - 1].push(part);
            }
        }
        return list.some(parts => parts.length === 0) ? null : list;
    }

    function readCall(name: string, depth: number): Call | null {
        const before = rest;
        const list = TAKES_SELECTORS.test(name) ? depth < DEPTH_LIMIT && readList(depth + 1) : undefined;
        if (list === undefined) {
            take(QUOTED_ARGUMENT.exec(rest)?.[0].length ?? closingBracketIn(rest));
        }
        const argument = before.slice(0, before.length - rest.length);
        return list !== null && list !== false && take(1) === ')' ? { name, argument, list } : null;
    }

    const list = readList(0);
    return rest === '' ? list : null;
}

function closingBracketIn(text: string): number {
    const brackets = /\\.|[()]/g;
    let depth = 0;
    for (let found = brackets.exec(text); found; found = brackets.exec(text)) {
        if (found[0] === '(') {
            depth++;
        } else if (found[0] === ')' && depth-- === 0) {
            return found.index;
        }
    }
    return text.length;
}
