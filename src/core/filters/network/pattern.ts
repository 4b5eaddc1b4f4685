import { boundedRegex } from '../regex/bounded';

export type UrlTest = (url: string) => boolean;

export const WILDCARD = /[*^|]/;

const HOST_START = '^[a-z][a-z\\d+.-]*://(?:[^/?#]*@)?(?![^/?#]*@)(?:[^/?#]*?\\.)??';
const SEPARATOR = '(?:[^\\w.%-]|$)';
const BARE_HOST = /^\|\|[\w.-]*\w$/;

const AFTER_HOST = /^\|\|[\w.-]*([^\w.-]...*)/;
const ONE_PIECE = /^[*^|]{0,3}([^*^|]*)[*^|]{0,3}$/;
const HOST_ONLY = /^\|\|\w[\w.-]*\w\^?$/;
const WHOLE_HOST = /^\|\|((?:[\w-][\w.-]*)?\w)(?:[\^/:]|$)/;
/** With none of these, a regex that matches the start of a URL matches the URL. */
const LOOKS_AHEAD = /\$|\\b|\(\?!/i;

/** A pattern that is not a regex, taken apart. */
export interface Wildcards {
    /** `|` for the start of the URL, `||` for that of a host, or nothing. */
    start: string;
    /** What stands between the asterisks. */
    pieces: string[];
    reachesEnd: boolean;
}

export function isHostPattern(pattern: string): boolean {
    return HOST_ONLY.test(pattern);
}

/** The host that every matching URL has, or has a subdomain of. */
export function hostOfPattern(pattern: string): string | undefined {
    return WHOLE_HOST.exec(pattern)?.[1].toLowerCase();
}

export function escapeForRegex(text: string): string {
    return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}

export function isRegexPattern(pattern: string): boolean {
    return pattern.length > 2 && pattern[0] === '/' && pattern[pattern.length - 1] === '/';
}

/** A piece of text that every matching URL contains. Looking for it is far cheaper than running the pattern. */
export function literalOf(pattern: string): string {
    if (isRegexPattern(pattern)) {
        return longestOf(regexLiterals(pattern.slice(1, -1)));
    }
    // The host is how most rules were found, so it would rule nothing out.
    const rest = pattern[0] === '|' ? (AFTER_HOST.exec(pattern)?.[1] ?? pattern) : pattern;
    return ONE_PIECE.exec(rest)?.[1] ?? longestOf(rest.split(WILDCARD));
}

function longestOf(pieces: string[]): string {
    return pieces.reduce((longest, piece) => (piece.length > longest.length ? piece : longest), '');
}

/** Without `matchCase`, the test expects a URL in lower case. Null for a regex that is faulty or could hang. */
export function compilePattern(pattern: string, matchCase: boolean): UrlTest | null {
    if (isRegexPattern(pattern)) {
        const regex = boundedRegex(pattern.slice(1, -1), matchCase ? '' : 'i');
        const end = LOOKS_AHEAD.test(pattern) ? undefined : regex?.reach;
        return regex && (url => regex.exec(url.slice(0, end)) !== null);
    }
    const text = matchCase ? pattern : pattern.toLowerCase();
    if (!WILDCARD.test(text)) {
        return url => url.includes(text);
    }
    // The parts between wildcards are found one after another. One regex with `.*` would backtrack without bound.
    const parts = partsOf(text).map(source => new RegExp(source, 'g'));
    return url => {
        let position = 0;
        for (let i = 0; i < parts.length; i++) {
            parts[i].lastIndex = position;
            if (!parts[i].test(url)) {
                return false;
            }
            position = parts[i].lastIndex;
        }
        return true;
    };
}

export function wildcardsOf(pattern: string): Wildcards {
    const whole = BARE_HOST.test(pattern) ? `${pattern}^` : pattern;
    const [, start, body, end] = /^(\|{0,2})(.*?)(\|?)$/.exec(whole) ?? ['', '', whole, ''];
    return { start, pieces: (start === '||' ? body.replace(/^\./, '') : body).split('*'), reachesEnd: end !== '' };
}

function partsOf(pattern: string): string[] {
    const { start, pieces, reachesEnd } = wildcardsOf(pattern);
    const parts = pieces.map(piece => piece.split('^').map(escapeForRegex).join(SEPARATOR));
    parts[0] = ['', '^', HOST_START][start.length] + parts[0];
    parts[parts.length - 1] += reachesEnd ? '$' : '';
    return parts.filter(part => part !== '');
}

/** The runs of plain characters that lie outside every group, class and repetition. */
export function regexLiterals(source: string): string[] {
    const runs = [''];
    let depth = 0;
    for (const atom of source.match(/\\(?:x..|u....|c.|k<.*?>|\d+|.)|\[(?:\\.|[^\]\\])*\]|\{[\d,]+\}|./g) ?? []) {
        depth += atom === '(' ? 1 : atom === ')' ? -1 : 0;
        if (depth === 0 && atom === '|') {
            return [];
        }
        if (depth === 0 && /^([\w/:=&%,;-]|\\\W)$/.test(atom)) {
            runs[runs.length - 1] += atom[atom.length - 1];
            continue;
        }
        if (/^[*?{]/.test(atom)) {
            runs[runs.length - 1] = runs[runs.length - 1].slice(0, -1);
        }
        runs.push('');
    }
    return runs;
}
