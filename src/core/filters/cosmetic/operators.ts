import type { Action, Step } from './protocol';
import { selectorProblem } from './selector';
import type { Call } from './selectorParts';
import { isHarmlessStyle } from './style';
import { isTextPattern } from './textPattern';

/** Gives null for an argument that makes no sense. */
type Operator = (argument: string) => Step[] | null;

const COUNT = /^[1-9]\d{0,5}$/;

function unquoted(argument: string): string {
    const quoted = /^(["'])(.*)\1$/.exec(argument.trim());
    return quoted ? quoted[2].replace(/\\(["'])/g, '$1') : argument.trim();
}

function withText(op: 'text' | 'path' | 'media' | 'xpath'): Operator {
    return argument => {
        const text = unquoted(argument);
        return text !== '' && (op === 'xpath' || isTextPattern(text)) ? [{ op, text }] : null;
    };
}

function withCount(op: 'up' | 'minText'): Operator {
    return argument => (COUNT.test(argument) ? [{ op, count: Number(argument) }] : null);
}

function withSelector(op: 'closest' | 'shadow'): Operator {
    return selector => (selectorProblem(selector) ? null : [{ op, selector }]);
}

function matchesCss(argument: string): Step[] | null {
    const [, pseudo, name, value] = /^\s*(?:(before|after)\s*,\s*)?([\w-]+)\s*:(.+)$/.exec(argument) ?? [];
    return name && isTextPattern(value.trim())
        ? [{ op: 'css', pseudo: pseudo ? `::${pseudo}` : null, name, value: value.trim() }]
        : null;
}

function matchesAttr(argument: string): Step[] | null {
    const [, ...sides] = /^("[^"]+"|\/.+?\/|[^=]+)(?:=(.+))?$/.exec(argument) ?? [];
    const [name, value] = sides.map((side = '') => unquoted(side));
    return name && isTextPattern(name) && isTextPattern(value) ? [{ op: 'attr', name, value }] : null;
}

/** The operators that CSS lacks, in uBlock Origin's, AdGuard's and Adblock Plus's spellings. */
export const OPERATORS = new Map<string, Operator>([
    ['has-text', withText('text')],
    ['contains', withText('text')],
    ['-abp-contains', withText('text')],
    ['matches-attr', matchesAttr],
    ['matches-css', matchesCss],
    ['matches-css-before', argument => matchesCss(`before,${argument}`)],
    ['matches-css-after', argument => matchesCss(`after,${argument}`)],
    ['matches-media', withText('media')],
    ['matches-path', withText('path')],
    ['min-text-length', withCount('minText')],
    ['nth-ancestor', withCount('up')],
    ['others', argument => (argument === '' ? [{ op: 'others' }] : null)],
    ['shadow', withSelector('shadow')],
    ['upward', argument => (/^\d/.test(argument) ? withCount('up') : withSelector('closest'))(argument)],
    ['watch-attr', () => []],
    ['xpath', withText('xpath')],
]);

export function isAction({ name }: Call): boolean {
    return /^(style|remove(-attr|-class)?)$/.test(name);
}

/** Null for an argument that makes no sense, or could do harm. */
export function actionOf({ name, argument }: Call): Action | null {
    if (name === 'style') {
        return isHarmlessStyle(argument) ? { type: name, argument: argument.trim() } : null;
    }
    const pattern = unquoted(argument);
    const isSound = (name === 'remove') === (pattern === '') && isTextPattern(pattern);
    return isSound ? { type: name as Action['type'], argument: pattern } : null;
}
