import { hostOfNormalised, isInScope, namesOf } from '../hosts';
import { BLOCKING_SWITCHES, SUB_RESOURCES, TYPE_BITS } from '../requestTypes';
import type { Exclusions } from './exclusions';
import { compilePattern, isHostPattern, literalOf, type UrlTest } from './pattern';
import { type NetworkRule, patternOf } from './rule';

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

const always: UrlTest = () => true;

/**
 * A rule that a key has led to. Most are ruled out by their literal alone, so each is parsed only once a URL has that.
 * Until then its mask and rank rule out nothing.
 */
export class Candidate {
    mask = -1;
    rank = Infinity;
    readonly pattern: string;
    readonly literal: string;
    parsed: { rule: NetworkRule; verdict: Verdict; test: UrlTest | null } | null = null;

    constructor(
        private readonly text: string,
        private readonly listId: string,
        private readonly exclusions: Exclusions,
    ) {
        this.pattern = patternOf(text);
        this.literal = literalOf(this.pattern).toLowerCase();
    }

    fits(mask: number): boolean {
        if (this.mask === -1) {
            this.parse();
        }
        return (this.mask & mask) === mask;
    }

    /** Its rule, if that matches. */
    tryOn(probe: Probe): NetworkRule | null {
        const parsed = this.fits(probe.mask) ? this.parsed : null;
        if (parsed === null) {
            return null;
        }
        const { scope, targets, methods, matchCase } = parsed.rule.options;
        const matches =
            (scope === null || isInScope(scope, probe.pageNames)) &&
            (parsed.test ??= compilePattern(this.pattern, matchCase))?.(matchCase ? probe.url : probe.lowerUrl) &&
            (methods === null || isInScope(methods, [probe.method.toLowerCase()])) &&
            (targets === null || isInScope(targets, namesOf(hostOfNormalised(probe.lowerUrl))));
        return matches ? parsed.rule : null;
    }

    private parse(): void {
        const rule = this.exclusions.inForce(this.text);
        // Such a rule is only ever found under the request's own host, which proves its pattern.
        const hostOnly = isHostPattern(this.pattern);
        this.mask = rule ? maskOf(rule, hostOnly) : 0;
        if (rule) {
            const verdict = { blocked: !rule.isException, rule: this.text, listId: this.listId };
            this.rank = (rule.isException ? EXCEPTION : BLOCK) + (rule.options.important ? IMPORTANCE : 0);
            this.parsed = { rule, verdict, test: hostOnly ? always : null };
        }
    }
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
        const rule = candidate.tryOn(probe);
        if (rule !== null && probe.all !== null) {
            probe.all.add(rule);
        } else if (rule !== null && candidate.rank > rank) {
            best = candidate;
            rank = candidate.rank;
        }
    }
    return best;
}
