import { hostOfNormalised, isInScope, namesOf, type Scope } from '../hosts';
import { FIRST_PARTY, THIRD_PARTY } from '../network/options';
import { hostOfPattern, isRegexPattern, literalOf } from '../network/pattern';
import type { NetworkRule } from '../network/rule';
import { type RequestType, SUB_RESOURCES, TYPE_BITS } from '../requestTypes';
import { hostFilter, urlFiltersOf } from './urlFilters';

// Where WebKit cannot be told a rule exactly, a blocking rule is made narrower and an exception wider.

type Trigger = Record<string, string | string[] | boolean>;

export interface ContentRule {
    trigger: Trigger;
    action: { type: 'block' | 'ignore-previous-rules' };
}

/** A rule list has no ranks: an exception undoes all that stands before it. So rules go in this order. */
export const TIERS = ['withHoles', 'generic', 'genericOff', 'specific', 'exception', 'important', 'lastWord'] as const;
export type Tier = (typeof TIERS)[number];

const BLOCK = { type: 'block' } as const;
const ALLOW = { type: 'ignore-previous-rules' } as const;
const ANY_URL: Trigger = { 'url-filter': '.*' };
const ALWAYS: Trigger[] = [{}];
const FRAMES: Trigger = { 'resource-type': ['document'], 'load-context': ['child-frame'] };
const RESOURCE_TYPES: [RequestType, string][] = [
    ['script', 'script'],
    ['image', 'image'],
    ['stylesheet', 'style-sheet'],
    ['xmlhttprequest', 'fetch'],
    ['font', 'font'],
    ['media', 'media'],
    ['ping', 'ping'],
    ['websocket', 'websocket'],
    ['other', 'other'],
];

/** These end each list. The app judges pages and pop-ups itself, so that it can say why and offer to go on. */
export const LEFT_TO_THE_APP: ContentRule[] = [
    { trigger: { ...ANY_URL, 'resource-type': ['document'], 'load-context': ['top-frame'] }, action: ALLOW },
    { trigger: { ...ANY_URL, 'resource-type': ['popup'] }, action: ALLOW },
];

/** Hands `add` the WebKit rules that stand for a network rule. */
export function convertRule(rule: NetworkRule, add: (tier: Tier, rule: ContentRule) => void): void {
    const { isException, options } = rule;
    const { scope, targets, effect, types } = options;
    if (effect && (isException || !options.blocks)) {
        return;
    }
    const emit = (tier: Tier, action: ContentRule['action'], ...choices: Trigger[][]): void =>
        combined(choices).forEach(trigger => add(tier, { trigger, action }));
    const urls = urlTriggersOf(rule);
    const kinds = combined([typeTriggersOf(types), partyTriggersOf(rule)]);
    const pages = pageTriggersOf(scope, isException);

    if (isException) {
        emit(options.important ? 'lastWord' : 'exception', ALLOW, urls, kinds, pages);
        if (types & TYPE_BITS.genericblock) {
            const tops = urls.map(url => ({ 'if-top-url': [String(url['url-filter'])] }));
            emit(types & TYPE_BITS.specificblock ? 'exception' : 'genericOff', ALLOW, [ANY_URL], scope ? pages : tops);
        }
        return;
    }
    // A trigger can name pages or leave some out, but not both, and it can leave out no hosts.
    const sparedPages = scope && scope.only.length > 0 ? scope.except : [];
    const sparedHosts = targets?.except ?? [];
    if (options.methods || [...sparedPages, ...sparedHosts].some(isRegexPattern)) {
        return;
    }
    if (sparedPages.length + sparedHosts.length === 0) {
        emit(options.important ? 'important' : scope?.only.length ? 'specific' : 'generic', BLOCK, urls, kinds, pages);
    } else {
        const sparedUrls = sparedHosts.map(name => ({ 'url-filter': hostFilter(name) }));
        emit('withHoles', BLOCK, urls, kinds, pages);
        emit('withHoles', ALLOW, urls, kinds, onPages('if', sparedPages));
        emit('withHoles', ALLOW, sparedUrls, kinds, pages);
    }
}

/** Every trigger that takes one from each list. */
function combined(choices: Trigger[][]): Trigger[] {
    return choices.reduce((all, next) =>
        next === ALWAYS ? all : all.flatMap(trigger => next.map(addition => ({ ...trigger, ...addition }))),
    );
}

function urlTriggersOf(rule: NetworkRule): Trigger[] {
    const { isException, pattern, options } = rule;
    const exact = urlFiltersOf(pattern, options.matchCase);
    const isWidened = exact.length === 0 && isException && options.scope?.only.length;
    const filters = isWidened ? urlFiltersOf(`*${literalOf(pattern)}`, options.matchCase) : exact;
    return withinTargets(filters, rule).map((filter): Trigger =>
        options.matchCase ? { 'url-filter': filter, 'url-filter-is-case-sensitive': true } : { 'url-filter': filter },
    );
}

function withinTargets(filters: string[], { isException, pattern, options: { targets } }: NetworkRule): string[] {
    if (!targets || targets.only.length === 0) {
        return filters;
    }
    const hosts = targets.only.filter(name => !isRegexPattern(name)).map(hostFilter);
    return filters.flatMap(filter => {
        if (filter[0] !== '^') {
            return hosts.flatMap(host => afterHost(host, filter));
        }
        const host = hostOfPattern(pattern) ?? hostOfNormalised(filter.replace(/\\/g, ''));
        return isException || isInScope(targets, namesOf(host)) ? filter : [];
    });
}

function afterHost(host: string, filter: string): string[] {
    // The slash that ends the host may be the one with which the filter begins.
    const atOnce = /^\/[^*?]/.test(filter) ? [host + filter.slice(1)] : [];
    return filter === '.*' ? [host] : [`${host}.*${filter}`, ...atOnce];
}

function typeTriggersOf(types: number): Trigger[] {
    if ((types & SUB_RESOURCES) === SUB_RESOURCES) {
        return ALWAYS;
    }
    const names = RESOURCE_TYPES.filter(([type]) => types & TYPE_BITS[type]).map(([, name]) => name);
    return [
        ...(names.length > 0 ? [{ 'resource-type': names }] : []),
        ...(types & TYPE_BITS.subdocument ? [FRAMES] : []),
    ];
}

function partyTriggersOf({ isException, options: { parties } }: NetworkRule): Trigger[] {
    const first = isException ? (parties & FIRST_PARTY) !== 0 : (parties & FIRST_PARTY) === FIRST_PARTY;
    const third = (parties & THIRD_PARTY) !== 0;
    if (first === third) {
        return first ? ALWAYS : [];
    }
    return [{ 'load-type': [first ? 'first-party' : 'third-party'] }];
}

function pageTriggersOf(scope: Scope | null, isException: boolean): Trigger[] {
    if (!scope) {
        return ALWAYS;
    }
    if (scope.only.length > 0) {
        return onPages(
            'if',
            scope.only.filter(name => !isRegexPattern(name)),
        );
    }
    return !scope.regexes ? onPages('unless', scope.except) : isException ? ALWAYS : [];
}

function onPages(condition: 'if' | 'unless', names: string[]): Trigger[] {
    if (names.some(name => name.endsWith('*'))) {
        return [{ [`${condition}-top-url`]: names.map(hostFilter) }];
    }
    return names.length > 0 ? [{ [`${condition}-domain`]: names.map(name => `*${name}`) }] : [];
}
