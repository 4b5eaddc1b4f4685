import { parseScope, type Scope } from '../hosts';
import type { Problem } from '../problems';
import { PAGE_SWITCHES, SUB_RESOURCES, TYPE_BITS } from '../requestTypes';

export const FIRST_PARTY = 1;
export const THIRD_PARTY = 2;
const ANY_PARTY = FIRST_PARTY | THIRD_PARTY;

/** What follows the `$` of a network rule. */
export interface RuleOptions {
    types: number;
    parties: number;
    scope: Scope | null;
    important: boolean;
    badfilter: boolean;
    matchCase: boolean;
}

export const NO_OPTIONS: RuleOptions = {
    types: SUB_RESOURCES,
    parties: ANY_PARTY,
    scope: null,
    important: false,
    badfilter: false,
    matchCase: false,
};

const TYPES = new Map(
    Object.entries({
        ...TYPE_BITS,
        css: TYPE_BITS.stylesheet,
        xhr: TYPE_BITS.xmlhttprequest,
        frame: TYPE_BITS.subdocument,
        beacon: TYPE_BITS.ping,
        doc: TYPE_BITS.document,
        ghide: TYPE_BITS.generichide,
        shide: TYPE_BITS.specifichide,
        elemhide: PAGE_SWITCHES,
        ehide: PAGE_SWITCHES,
        all: SUB_RESOURCES | TYPE_BITS.document | TYPE_BITS.popup,
    }),
);
const PARTIES = new Map([
    ['first-party', FIRST_PARTY],
    ['1p', FIRST_PARTY],
    ['third-party', THIRD_PARTY],
    ['3p', THIRD_PARTY],
]);
const FLAGS = new Map<string, 'important' | 'badfilter' | 'matchCase'>([
    ['important', 'important'],
    ['badfilter', 'badfilter'],
    ['match-case', 'matchCase'],
]);

export function parseOptions(text: string): RuleOptions | Problem {
    const options = { ...NO_OPTIONS };
    let wanted = 0;
    let unwanted = 0;
    for (const option of text.toLowerCase().split(',')) {
        const negated = option[0] === '~';
        const name = negated ? option.slice(1) : option;
        const type = TYPES.get(name);
        const party = PARTIES.get(name);
        const flag = FLAGS.get(option);
        if (type && negated) {
            unwanted |= type;
        } else if (type) {
            wanted |= type;
        } else if (party) {
            options.parties &= negated ? ~party : party;
        } else if (flag) {
            options[flag] = true;
        } else if (!options.scope && (option.startsWith('domain=') || option.startsWith('from='))) {
            options.scope = parseScope(option.slice(option.indexOf('=') + 1), '|');
            if (!options.scope) {
                return 'domain';
            }
        } else {
            return 'option';
        }
    }
    options.types = (wanted || SUB_RESOURCES) & ~unwanted;
    return options.types && options.parties ? options : 'option';
}
