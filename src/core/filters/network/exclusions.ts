import type { Scope } from '../hosts';
import { type ActiveList, linesOf } from '../snapshot';
import { type NetworkRule, parseNetworkRule, rememberingOptions } from './rule';

const ANY_URL = /^(\*?|\|https?:\/\/)$/;

/** A rule up to its first `$`: cheap to find, and the same in a rule and in its `badfilter`. */
function stemOf(text: string): string {
    const dollar = text.indexOf('$');
    return dollar < 0 ? text : text.slice(0, text[dollar - 1] === '*' && dollar <= 3 ? dollar - 1 : dollar);
}

function sorted(scope: Scope | null): unknown {
    return scope && [[...scope.only].sort(), [...scope.except].sort()];
}

/** Equal for two rules that differ only in spelling, in `badfilter` or in `domain`. */
function identityOf({ pattern, options }: NetworkRule): string {
    const lists = { scope: null, targets: sorted(options.targets), methods: sorted(options.methods) };
    return JSON.stringify([pattern || '*', { ...options, ...lists, badfilter: false }]);
}

/** What is left of a rule. One that blocks all on a list of sites can be withdrawn from some of them. */
function afterBadfilter(rule: NetworkRule | null, badfilter: NetworkRule): NetworkRule | null {
    if (!rule || identityOf(rule) !== identityOf(badfilter)) {
        return rule;
    }
    const { scope } = rule.options;
    const withdrawn = badfilter.options.scope;
    if (!ANY_URL.test(rule.pattern) || scope?.except.length !== 0 || withdrawn?.except.length !== 0) {
        return JSON.stringify(sorted(scope)) === JSON.stringify(sorted(withdrawn)) ? null : rule;
    }
    const only = scope.only.filter(name => !withdrawn.only.includes(name));
    return only.length > 0 ? { ...rule, options: { ...rule.options, scope: { ...scope, only } } } : null;
}

/** Knows which rules of the lists are not to apply: those that a `badfilter` names, and those left out for a trial. */
export class Exclusions {
    private readonly badfilters = new Map<string, string[]>();
    private readonly readOptions = rememberingOptions();

    constructor(
        lists: ActiveList[],
        private readonly leftOut: ReadonlySet<string>,
    ) {
        for (const text of lists.flatMap(list => linesOf(list.snapshot.badfilters))) {
            const alike = this.badfilters.get(stemOf(text)) ?? [];
            this.badfilters.set(stemOf(text), alike);
            alike.push(text);
        }
    }

    /** The rule as it is to apply, if it is. */
    inForce(text: string): NetworkRule | null {
        const rule = this.leftOut.has(text) ? null : this.parse(text);
        const badfilters = this.badfilters.get(stemOf(text));
        return badfilters ? badfilters.flatMap(each => this.parse(each) ?? []).reduce(afterBadfilter, rule) : rule;
    }

    private parse(text: string): NetworkRule | null {
        const rule = parseNetworkRule(text, this.readOptions);
        return typeof rule === 'string' ? null : rule;
    }
}
