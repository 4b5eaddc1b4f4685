import type { NetworkRule } from './rule';
import { EVEN_IF_BLOCKED, parseParameterTest, parseSkip, withoutParameters } from './rewrites';
import { parseRedirect, type Substitute } from './substitutes';

// Each function here takes all the rules of one kind of effect that match a request.

const IMPORTANT_PRIORITY = 1e6;

function valueOf({ options }: NetworkRule): string {
    return options.effect?.value ?? '';
}

/** The rules that no exception cancels. `meaningOf` makes two spellings of a value equal. */
function standing(rules: NetworkRule[], meaningOf: (value: string) => unknown = String): NetworkRule[] {
    const cancels = (exception: NetworkRule, rule: NetworkRule): boolean =>
        (exception.options.important || !rule.options.important) &&
        (valueOf(exception) === '' || meaningOf(valueOf(exception)) === meaningOf(valueOf(rule)));
    const exceptions = rules.filter(rule => rule.isException);
    return rules.filter(rule => !rule.isException && !exceptions.some(exception => cancels(exception, rule)));
}

export function chooseSubstitute(rules: NetworkRule[]): Substitute | null {
    const [first] = standing(rules, value => parseRedirect(value)?.substitute)
        .flatMap(rule => {
            const redirect = parseRedirect(valueOf(rule));
            const bonus = rule.options.important ? IMPORTANT_PRIORITY : 0;
            return redirect ? { ...redirect, priority: redirect.priority + bonus } : [];
        })
        .sort((a, b) => b.priority - a.priority);
    return first && first.substitute !== 'none' ? first.substitute : null;
}

export function removeParameters(url: string, rules: NetworkRule[]): string {
    const tests = standing(rules).map(valueOf).map(parseParameterTest);
    return withoutParameters(url, parameter => tests.some(test => test?.(parameter)));
}

/** Where a link through a tracker leads, if a rule can tell. */
export function skipToDestination(url: string, rules: NetworkRule[], isBlocked: boolean): string | null {
    const values = standing(rules)
        .map(valueOf)
        .filter(value => !isBlocked || value.split(' ').includes(EVEN_IF_BLOCKED));
    return values.map(value => parseSkip(value)?.(url)).find(found => found && found !== url) ?? null;
}
