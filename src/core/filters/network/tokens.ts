import { isRegexPattern, regexLiterals, WILDCARD } from './pattern';
import type { NetworkRule } from './rule';

interface Key {
    token: string;
    position: number;
}

/** A token is a run of letters and digits. */
export const BETWEEN_TOKENS = /[^a-z\d]+/;

/** Found in so many URLs that a rule filed under one would be tried on most requests. */
const COMMON = new Set(
    (
        'http https www com net org js css html php jpg jpeg png gif svg webp json min img image images static ' +
        'assets content media cdn api wp uploads files v1 v2 id'
    ).split(' '),
);

/**
 * The text that a pattern has around a token, as far as the slashes on both sides: `/cdn.ads.org/` for `ads` in
 * `://cdn.ads.org/a.js`. Empty where that cannot be told.
 */
export function surroundingsOf(token: string, pattern: string): string {
    const lower = pattern.toLowerCase();
    const at = lower.indexOf(token);
    const end = lower.indexOf('/', at) + 1 || lower.length;
    const text = lower.slice(Math.max(0, lower.lastIndexOf('/', at)), end);
    return at < 0 || at !== lower.lastIndexOf(token) || isRegexPattern(pattern) || WILDCARD.test(text) ? '' : text;
}

/** The token to file a rule under, and where it stands in the rule. */
export function keyOf({ text, pattern, isException, options }: NetworkRule, uses: Map<string, number>): Key | null {
    const isRegex = isRegexPattern(pattern);
    const inPattern = isRegex ? null : rarestToken(pattern.toLowerCase(), uses);
    if (inPattern) {
        inPattern.position += isException ? 2 : 0;
        return inPattern;
    }
    const { kind, value = '' } = options.effect ?? {};
    const literals = isRegex ? regexLiterals(pattern.slice(1, -1)) : [];
    const parameter = kind === 'removeparam' && /^[\w-]+$/.test(value) ? `&${value}=` : '';
    const token = rarestToken([...literals, parameter].join('*').toLowerCase(), uses)?.token;
    return token ? { token, position: text.toLowerCase().search(`${token}(?![a-z\\d])`) } : null;
}

/**
 * The least used of a lower-case pattern's tokens, among those that must stand whole in a matching URL.
 * `/ads/banner` has only `ads`, as the URL could go on with `banners`.
 */
function rarestToken(pattern: string, uses: Map<string, number>): Key | null {
    const tokens = pattern.split(BETWEEN_TOKENS);
    let best = null;
    let bestCost = Infinity;
    let end = 0;
    for (let i = 0; i < tokens.length - 1; i++) {
        const token = tokens[i];
        const position = pattern.indexOf(token, end);
        end = position + token.length;
        if (i === 0 || pattern[position - 1] === '*' || pattern[end] === '*') {
            continue;
        }
        const cost = (uses.get(token) ?? 0) + (COMMON.has(token) ? 1000 : 0) + 24 / token.length;
        if (cost < bestCost) {
            best = { token, position };
            bestCost = cost;
        }
    }
    return best;
}
