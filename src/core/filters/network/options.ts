import { parseScope, type Scope } from '../hosts';
import type { Problem } from '../problems';
import { BLOCKING_SWITCHES, HIDING_SWITCHES, SUB_RESOURCES, TYPE_BITS } from '../requestTypes';

/** How the requested host stands to the page's. */
export const SAME_HOST = 1;
export const SAME_SITE = 2;
export const THIRD_PARTY = 4;
export const FIRST_PARTY = SAME_HOST | SAME_SITE;

/** What a rule does other than block. In an exception, no value means every effect of the kind. */
export interface Effect {
    kind: 'redirect' | 'removeparam' | 'urlskip';
    value: string;
}

/** What follows the `$` of a network rule. */
export interface RuleOptions {
    types: number;
    parties: number;
    /** The hosts of the pages. */
    scope: Scope | null;
    /** The hosts that are requested. */
    targets: Scope | null;
    methods: Scope | null;
    effect: Effect | null;
    /** False where the effect is all that the rule has. */
    blocks: boolean;
    important: boolean;
    badfilter: boolean;
    matchCase: boolean;
}

export const NO_OPTIONS: RuleOptions = noOptions();

const TYPES = new Map(
    Object.entries({
        ...TYPE_BITS,
        css: TYPE_BITS.stylesheet,
        xhr: TYPE_BITS.xmlhttprequest,
        frame: TYPE_BITS.subdocument,
        beacon: TYPE_BITS.ping,
        'object-subrequest': TYPE_BITS.object,
        doc: TYPE_BITS.document,
        ghide: TYPE_BITS.generichide,
        shide: TYPE_BITS.specifichide,
        elemhide: HIDING_SWITCHES,
        ehide: HIDING_SWITCHES,
        urlblock: BLOCKING_SWITCHES,
        all: SUB_RESOURCES | TYPE_BITS.document | TYPE_BITS.popup,
    }),
);
const PARTIES = new Map([
    ['first-party', FIRST_PARTY],
    ['1p', FIRST_PARTY],
    ['third-party', THIRD_PARTY],
    ['3p', THIRD_PARTY],
    ['strict-first-party', SAME_HOST],
    ['strict1p', SAME_HOST],
    ['strict-third-party', SAME_SITE | THIRD_PARTY],
    ['strict3p', SAME_SITE | THIRD_PARTY],
]);
const FLAGS = new Map<string, 'important' | 'badfilter' | 'matchCase'>([
    ['important', 'important'],
    ['badfilter', 'badfilter'],
    ['match-case', 'matchCase'],
]);
const NOTE_TO_READERS = /^(reason|_+)$/;
const BEYOND_REACH = (
    'app cname content cookie csp header hls inline-font inline-script ipaddress jsonprune network permissions ' +
    'referrerpolicy removeheader replace requestheader stealth uritransform urltransform xmlprune'
).split(' ');
const METHODS = /^(~?(connect|delete|get|head|options|patch|post|put)(\||$))+$/i;
/** A comma that neither is escaped nor stands inside a regex's `{1,3}`. */
const BETWEEN_OPTIONS = /(?<!\\),(?!\d*\})/;

function noOptions(): RuleOptions {
    return {
        types: SUB_RESOURCES,
        parties: FIRST_PARTY | THIRD_PARTY,
        scope: null,
        targets: null,
        methods: null,
        effect: null,
        blocks: true,
        important: false,
        badfilter: false,
        matchCase: false,
    };
}

export function splitOptions(text: string): string[] {
    return text.includes('/') ? text.split(BETWEEN_OPTIONS) : text.split(',');
}

export function parseOptions(text: string): RuleOptions | Problem {
    const options = noOptions();
    const written = splitOptions(text);
    let wanted = 0;
    let unwanted = 0;
    for (let i = 0; i < written.length; i++) {
        const option = written[i].toLowerCase();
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
        } else {
            const [key] = option.split('=', 1);
            const problem = readValue(options, key, written[i].slice(key.length + 1));
            if (problem) {
                return problem;
            }
        }
    }
    const changesAddress = options.effect !== null && options.effect.kind !== 'redirect';
    options.types = (wanted || (changesAddress ? TYPE_BITS.document : SUB_RESOURCES)) & ~unwanted;
    // Neither web view lets the app send a sub-resource to another address.
    if (changesAddress && !(options.types & TYPE_BITS.document)) {
        return 'unsupported';
    }
    return options.types && options.parties ? options : 'option';
}

function readValue(options: RuleOptions, name: string, value: string): Problem | null {
    switch (name) {
        case 'domain':
        case 'from':
            return setScope(options, 'scope', value);
        case 'to':
            return setScope(options, 'targets', value);
        case 'denyallow':
            return setScope(options, 'targets', value.replace(/^|\|/g, '$&~'));
        case 'method':
            return METHODS.test(value) ? setScope(options, 'methods', value) : 'option';
        case 'redirect':
        case 'rewrite':
            return setEffect(options, { kind: 'redirect', value }, true);
        case 'redirect-rule':
            return setEffect(options, { kind: 'redirect', value }, false);
        case 'empty':
        case 'mp4':
            return setEffect(options, { kind: 'redirect', value: name + value }, true);
        case 'removeparam':
        case 'queryprune':
            return setEffect(options, { kind: 'removeparam', value }, false);
        case 'urlskip':
            return setEffect(options, { kind: 'urlskip', value }, false);
        default:
            return NOTE_TO_READERS.test(name) ? null : BEYOND_REACH.includes(name) ? 'unsupported' : 'option';
    }
}

function setScope(options: RuleOptions, field: 'scope' | 'targets' | 'methods', value: string): Problem | null {
    if (options[field]) {
        return 'option';
    }
    options[field] = parseScope(value, '|');
    return options[field] ? null : 'domain';
}

function setEffect(options: RuleOptions, effect: Effect, blocks: boolean): Problem | null {
    if (options.effect) {
        return 'option';
    }
    options.effect = effect;
    options.blocks = blocks;
    return null;
}
