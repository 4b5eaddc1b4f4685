import { toRegExp } from '../../core/filters/cosmetic/textPattern';
import { isFoundIn, textOf } from './builtIns';

export type Matcher = (value: unknown) => boolean;

const STACK_FRAME = /^\s*(?:at )?(.*?)[ (@]*((?:https?|blob):\S+?|<anonymous>):(\d+):\d+\)?$/;

/** An empty pattern matches anything. */
export function matching(pattern: string, whole: boolean = false): Matcher {
    const regex = toRegExp(pattern, { whole });
    return value => pattern === '' || isFoundIn(regex, textOf(value));
}

/** The same, where a leading `!` turns the pattern round. */
export function matchingOrNot(pattern: string): Matcher {
    const isNegated = pattern[0] === '!';
    const matches = matching(isNegated ? pattern.slice(1) : pattern);
    return value => matches(value) !== isNegated;
}

/** The callers, spelt as lists expect: the page's own scripts as `inlineScript`, made-up ones as `injectedScript`. */
export function describeCallers(ownFrames: number): string {
    const page = location.href.split('#')[0];
    const lines = (new Error().stack ?? '').replace(/^Error\n/, '').split('\n');
    const frames = lines.slice(ownFrames + 1).flatMap(line => {
        const [, name, url, row] = STACK_FRAME.exec(line) ?? [];
        const source = url === page ? 'inlineScript' : url === '<anonymous>' ? 'injectedScript' : url;
        return url ? `${name} ${source}:${row}:1`.trim() : [];
    });
    return [`stackDepth:${frames.length}`, ...frames].join('\t');
}
