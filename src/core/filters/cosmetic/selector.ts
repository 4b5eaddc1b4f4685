import { isTraversal, parse, type Selector, SelectorType } from 'css-what';
import type { Problem } from '../problems';

const PLAIN_PART = `(?:[.#][a-z_][\\w-]*|\\[[a-z][\\w-]*(?:[~^$*]?="[^"\\\\]*")?\\])`;
const PLAIN_COMPOUND = `(?:[a-z][a-z\\d-]*|${PLAIN_PART})${PLAIN_PART}*`;
/** Nine in ten selectors are of this shape, which needs no parser to be known as sound. */
const PLAIN = new RegExp(`^${PLAIN_COMPOUND}(?: (?:[>+~] )?${PLAIN_COMPOUND})*$`, 'i');
const STRINGS_AND_ESCAPES = /\\.|"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])*'/g;
/** Outside a string, these would end the selector and begin CSS of the rule's own. */
const BREAKS_OUT = /[{};@"'\\]|\/\*/;

const CSS_PSEUDO_CLASS = new RegExp(
    '^(not|is|where|has|root|scope|empty|link|any-link|visited|hover|active|focus(-within|-visible)?|target|lang|dir|' +
        'checked|disabled|enabled|defined|open|modal|required|(in)?valid|placeholder-shown|' +
        '(first|last|only|nth|nth-last)-(child|of-type))$',
);

export function isPlainSelector(selector: string): boolean {
    return PLAIN.test(selector);
}

/** Why a selector cannot go into a style sheet, or null if it can. */
export function selectorProblem(selector: string): Problem | null {
    if (isPlainSelector(selector)) {
        return null;
    }
    try {
        const list = parse(selector);
        const isSound = list.length > 0 && !list.some(parts => isTraversal(parts[0]));
        const staysInside = !BREAKS_OUT.test(selector.replace(STRINGS_AND_ESCAPES, ''));
        return listProblem(list) ?? (isSound && staysInside ? null : 'selector');
    } catch {
        return 'selector';
    }
}

function listProblem(list: Selector[][]): Problem | null {
    if (list.some(parts => isTraversal(parts[parts.length - 1]))) {
        return 'selector';
    }
    return list.flat().map(partProblem).find(Boolean) ?? null;
}

function partProblem(part: Selector): Problem | null {
    if (part.type !== SelectorType.Pseudo) {
        return null;
    }
    if (!CSS_PSEUDO_CLASS.test(part.name)) {
        return 'unsupported';
    }
    return Array.isArray(part.data) ? listProblem(part.data) : null;
}
