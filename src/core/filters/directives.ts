export type Platform = 'chromium' | 'webkit';

/** The words of a condition that are true. Lists take Winnow for uBlock Origin, whose syntax it reads. */
const TRUE_WORDS: Record<Platform, string[]> = {
    chromium: ['true', 'ext_ublock', 'env_mobile', 'env_chromium'],
    webkit: ['true', 'ext_ublock', 'env_mobile', 'env_safari'],
};
const CONDITION_LIMIT = 500;
const DIRECTIVE = /^!#(if|else|endif)\b(.*)/;
const INCLUDE = /^!#include\s/;
const PLATFORM_HINT = /^!\+.*?\b(NOT_)?PLATFORM\(([\w, ]*)\)/;

/** Follows a list's `!#if` sections and AdGuard's `!+ PLATFORM` hints, line by line. */
export class Conditions {
    /** Whether the next rule is meant for this platform. */
    hold = true;
    /** Null for a condition that cannot be read, of which neither branch is taken. */
    private readonly open: { isTrue: boolean | null; isReached: boolean }[] = [];

    constructor(private readonly platform: Platform) {}

    /** Takes every comment, and every other line for which `hold` was false. */
    read(line: string): void {
        const { open } = this;
        const [, keyword, condition] = DIRECTIVE.exec(line) ?? [];
        const innermost = open[open.length - 1];
        if (keyword === 'if') {
            open.push({ isTrue: evaluate(condition, TRUE_WORDS[this.platform]), isReached: this.isSectionTaken() });
        } else if (keyword === 'else' && innermost && innermost.isTrue !== null) {
            innermost.isTrue = !innermost.isTrue;
        } else if (keyword === 'endif') {
            open.pop();
        }
        const hint = PLATFORM_HINT.exec(line.slice(0, CONDITION_LIMIT));
        this.hold = this.isSectionTaken() && (!hint || hint[2].includes('ext_ublock') === !hint[1]);
    }

    private isSectionTaken(): boolean {
        const innermost = this.open[this.open.length - 1];
        return !innermost || (innermost.isReached && innermost.isTrue === true);
    }
}

/** The `!#include` lines of a list that some platform would reach, and where each of them stands. */
export function includesOf(text: string): { path: string; start: number; end: number }[] {
    const platforms = [new Conditions('chromium'), new Conditions('webkit')];
    const includes = [];
    for (let start = text.indexOf('!#'), end = 0; start >= 0; start = text.indexOf('!#', end)) {
        const [line] = text.slice(start, start + CONDITION_LIMIT).split(/[\r\n]/, 1);
        end = start + line.length;
        if (/(^|[\r\n])\s*$/.test(text.slice(Math.max(0, start - 8), start))) {
            platforms.forEach(conditions => conditions.read(line));
            if (isInclude(line) && platforms.some(conditions => conditions.hold)) {
                includes.push({ path: line.replace(INCLUDE, '').trim(), start, end });
            }
        }
    }
    return includes;
}

export function isInclude(line: string): boolean {
    return INCLUDE.test(line);
}

/** Turns each word into 0 or 1, then works the brackets out from the inside. */
function evaluate(condition: string, trueWords: string[]): boolean | null {
    if (condition.length > CONDITION_LIMIT) {
        return null;
    }
    let rest = `(${condition.replace(/\w+/g, word => (trueWords.includes(word) ? '1' : '0')).replace(/\s/g, '')})`;
    for (let before = ''; rest !== before;) {
        before = rest;
        rest = rest.replace(/\((!?[01](?:(?:&&|\|\|)!?[01])*)\)/g, (_, flat: string) =>
            flat.split('||').some(all => all.split('&&').every(term => term === '1' || term === '!0')) ? '1' : '0',
        );
    }
    return rest.length === 1 ? rest === '1' : null;
}
