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
 * The token to file a lower-case pattern under: the least used of those that must stand whole in a matching URL.
 * `/ads/banner` has only `ads`, as the URL could go on with `banners`.
 */
export function rarestToken(pattern: string, uses: Map<string, number>): { token: string; position: number } | null {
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
