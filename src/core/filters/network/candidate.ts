import { isInScope, type Scope } from '../hosts';
import { compilePattern, literalOf, type UrlTest } from './pattern';
import type { NetworkRule } from './rule';

/** The rule that decided a request. */
export interface Verdict {
    blocked: boolean;
    rule: string;
    listId: string;
}

/** Of the rules that match a request, the one of the highest rank decides. */
export const BLOCK = 1;
export const EXCEPTION = 2;
export const IMPORTANT = 3;

/** Where the party bits stand in a mask, above the type bits. */
export const PARTY_SHIFT = 28;

/** A request, as rules are tried on it. */
export interface Probe {
    url: string;
    lowerUrl: string;
    /** Its type bit and its party bit. */
    mask: number;
    pageNames: string[];
}

/** A rule made ready to be tried, with its cheapest checks laid out flat. */
export interface Candidate {
    rank: number;
    mask: number;
    literal: string;
    scope: Scope | null;
    source: NetworkRule;
    /** Compiled the first time that all else fits. */
    test: UrlTest | null;
    verdict: Verdict;
}

const HOST_ONLY = /^\|\|\w[\w.-]*\w\^?$/;
const always: UrlTest = () => true;

export function toCandidate(source: NetworkRule, listId: string): Candidate {
    const { text, pattern, isException, options } = source;
    // Such a rule is only ever found under the request's own host, which proves its pattern.
    const hostOnly = HOST_ONLY.test(pattern);
    return {
        rank: (isException ? EXCEPTION : BLOCK) + (options.important ? IMPORTANT - BLOCK : 0),
        mask: options.types | (options.parties << PARTY_SHIFT),
        literal: hostOnly ? '' : literalOf(pattern).toLowerCase(),
        scope: options.scope,
        source,
        test: hostOnly ? always : null,
        verdict: { blocked: !isException, rule: text, listId },
    };
}

/** The matching candidate that outranks `best`, or else `best`. */
export function strongest(candidates: Candidate[], probe: Probe, best: Candidate | null): Candidate | null {
    const { mask, lowerUrl } = probe;
    let rank = best === null ? 0 : best.rank;
    for (let i = 0, count = candidates.length; i < count; i++) {
        const candidate = candidates[i];
        if (candidate.rank <= rank || (candidate.mask & mask) !== mask || lowerUrl.indexOf(candidate.literal) < 0) {
            continue;
        }
        if (candidate.scope !== null && !isInScope(candidate.scope, probe.pageNames)) {
            continue;
        }
        const { pattern, options } = candidate.source;
        candidate.test ??= compilePattern(pattern, options.matchCase);
        if (candidate.test(options.matchCase ? probe.url : lowerUrl)) {
            best = candidate;
            rank = candidate.rank;
        }
    }
    return best;
}
