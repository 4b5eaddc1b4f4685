import { hostOfNormalised, isInScope, namesOf } from '../hosts';
import { BLOCKING_SWITCHES, SUB_RESOURCES, TYPE_BITS } from '../requestTypes';
import { compilePattern, isHostPattern, literalOf, type UrlTest } from './pattern';
import type { NetworkRule } from './rule';

/** The rule that decided a request. */
export interface Verdict {
    blocked: boolean;
    rule: string;
    listId: string;
}

/** Of the rules that match a request, the one of the highest rank decides. An important exception beats them all. */
export const BLOCK = 1;
const EXCEPTION = 2;
const IMPORTANCE = 2;

/**
 * A request's mask has a bit for its type, for its party, for what is asked about it, and for each kind of blocking
 * that its page has switched off. A rule fits if its own mask has them all.
 */
export const PARTY_SHIFT = 18;
export const ASKED_BITS = { verdict: 1 << 21, redirect: 1 << 22, removeparam: 1 << 23, urlskip: 1 << 24 };
export const SWITCHED_OFF_SHIFT = 9;

/** A request, as rules are tried on it. */
export interface Probe {
    url: string;
    lowerUrl: string;
    method: string;
    mask: number;
    pageNames: string[];
    /** Where all the rules that match are wanted, and not the strongest, they are gathered here. */
    all: Set<NetworkRule> | null;
}

/** A rule made ready to be tried, with its cheapest checks laid out flat. */
export interface Candidate {
    rank: number;
    mask: number;
    literal: string;
    source: NetworkRule;
    /** Compiled the first time that all else fits. */
    test: UrlTest | null;
    verdict: Verdict;
}

const always: UrlTest = () => true;

export function toCandidate(source: NetworkRule, listId: string): Candidate {
    const { text, pattern, isException, options } = source;
    // Such a rule is only ever found under the request's own host, which proves its pattern.
    const hostOnly = isHostPattern(pattern);
    return {
        rank: (isException ? EXCEPTION : BLOCK) + (options.important ? IMPORTANCE : 0),
        mask: maskOf(source, hostOnly),
        literal: hostOnly ? '' : literalOf(pattern).toLowerCase(),
        source,
        test: hostOnly ? always : null,
        verdict: { blocked: !isException, rule: text, listId },
    };
}

function maskOf({ isException, options }: NetworkRule, hostOnly: boolean): number {
    const { types, parties, effect, scope } = options;
    // With no type named, a whole host's rule covers its pages too, and any exception does.
    const pages = types === SUB_RESOURCES && !effect && (hostOnly || isException) ? TYPE_BITS.document : 0;
    const decides = !effect || (options.blocks && !isException);
    const asked = (decides ? ASKED_BITS.verdict : 0) | (effect ? ASKED_BITS[effect.kind] : 0);
    const ownSwitch = scope && scope.only.length > 0 ? TYPE_BITS.specificblock : TYPE_BITS.genericblock;
    const outlasts = isException || options.important ? BLOCKING_SWITCHES : BLOCKING_SWITCHES ^ ownSwitch;
    return types | pages | (parties << PARTY_SHIFT) | asked | (outlasts << SWITCHED_OFF_SHIFT);
}

/** The matching candidate that outranks `best`, or else `best`. */
export function strongest(candidates: Candidate[], probe: Probe, best: Candidate | null): Candidate | null {
    const { mask, lowerUrl } = probe;
    let rank = best === null ? 0 : best.rank;
    for (let i = 0, count = candidates.length; i < count; i++) {
        const candidate = candidates[i];
        if ((candidate.mask & mask) !== mask || candidate.rank <= rank || lowerUrl.indexOf(candidate.literal) < 0) {
            continue;
        }
        if (!matches(candidate, probe)) {
            continue;
        }
        if (probe.all === null) {
            best = candidate;
            rank = candidate.rank;
        } else {
            probe.all.add(candidate.source);
        }
    }
    return best;
}

function matches(candidate: Candidate, probe: Probe): boolean {
    const { pattern, options } = candidate.source;
    const { scope, targets, methods, matchCase } = options;
    if (scope !== null && !isInScope(scope, probe.pageNames)) {
        return false;
    }
    candidate.test ??= compilePattern(pattern, matchCase);
    return (
        candidate.test?.(matchCase ? probe.url : probe.lowerUrl) === true &&
        (methods === null || isInScope(methods, [probe.method.toLowerCase()])) &&
        (targets === null || isInScope(targets, namesOf(hostOfNormalised(probe.lowerUrl))))
    );
}
