export type UrlTest = (url: string) => boolean;

const HOST_START = '^[a-z][a-z\\d+.-]*://(?:[^/?#]*@)?(?![^/?#]*@)(?:[^/?#]*?\\.)??';
const SEPARATOR = '(?:[^\\w.%-]|$)';
const BARE_HOST = /^\|\|[\w.-]*\w$/;

export function isRegexPattern(pattern: string): boolean {
    return pattern.length > 2 && pattern[0] === '/' && pattern[pattern.length - 1] === '/';
}

/** A piece of text that every matching URL contains. Looking for it is far cheaper than running the pattern. */
export function literalOf(pattern: string): string {
    const pieces = isRegexPattern(pattern) ? regexLiterals(pattern.slice(1, -1)) : pattern.split(/[*^|]/);
    return pieces.reduce((longest, piece) => (piece.length > longest.length ? piece : longest), '');
}

/** Without `matchCase`, the test expects a URL in lower case. */
export function compilePattern(pattern: string, matchCase: boolean): UrlTest {
    if (isRegexPattern(pattern)) {
        const regex = new RegExp(pattern.slice(1, -1), matchCase ? '' : 'i');
        return url => regex.test(url);
    }
    // The parts between wildcards are found one after another. One regex with `.*` would backtrack without bound.
    const parts = partsOf(matchCase ? pattern : pattern.toLowerCase()).map(source => new RegExp(source, 'g'));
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

function partsOf(pattern: string): string[] {
    const whole = BARE_HOST.test(pattern) ? `${pattern}^` : pattern;
    const [, start, body, end] = /^(\|{0,2})(.*?)(\|?)$/.exec(whole) ?? ['', '', whole, ''];
    const parts = (start === '||' ? body.replace(/^\./, '') : body)
        .split('*')
        .map(part => part.replace(/[$()+.?[\\\]{|}]/g, '\\$&').replace(/\^/g, () => SEPARATOR));
    parts[0] = ['', '^', HOST_START][start.length] + parts[0];
    parts[parts.length - 1] += end && '$';
    return parts.filter(part => part !== '');
}

/** The runs of plain characters that lie outside every group, class and repetition. */
function regexLiterals(source: string): string[] {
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
