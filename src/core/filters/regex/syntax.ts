import { type Group, type Root, type SetToken, type Token, types } from 'ret';

/** A set of characters, one bit each. All that lie beyond ASCII share a bit. */
export type Characters = bigint;

const BEYOND_ASCII = 128;
export const ANY_CHARACTER = rangeOf(0, BEYOND_ASCII);
const CAPITALS = rangeOf(65, 90);

function rangeOf(from: number, to: number): Characters {
    return (2n << BigInt(Math.min(to, BEYOND_ASCII))) - (1n << BigInt(Math.min(from, BEYOND_ASCII)));
}

function inBothCases(characters: Characters): Characters {
    const capitals = (characters | (characters >> 32n)) & CAPITALS;
    return characters | capitals | (capitals << 32n);
}

export function charactersOf(token: SetToken, ignoreCase: boolean): Characters {
    if (token.type === types.SET) {
        const members = token.set.reduce((all, member) => all | charactersOf(member, ignoreCase), 0n);
        return token.not ? (ANY_CHARACTER ^ members) | rangeOf(BEYOND_ASCII, BEYOND_ASCII) : members;
    }
    if (token.type !== types.CHAR && token.type !== types.RANGE) {
        return ANY_CHARACTER;
    }
    const range = token.type === types.CHAR ? rangeOf(token.value, token.value) : rangeOf(token.from, token.to);
    return ignoreCase ? inBothCases(range) : range;
}

export function branchesOf({ options, stack = [] }: Root | Group): Token[][] {
    return options ?? [stack];
}

export function isLookaround({ followedBy, notFollowedBy }: Group): boolean {
    return Boolean(followedBy || notFollowedBy);
}
