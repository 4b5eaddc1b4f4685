import parseRegex, { type Repetition, type Token, types } from 'ret';
import { ANY_CHARACTER, branchesOf, type Characters, charactersOf, isLookaround } from './syntax';

/** A regex that is sure to finish soon. It finds nothing in a text too long for that. */
export interface BoundedRegex {
    exec(text: string): RegExpExecArray | null;
    /** The longest text that it looks at. */
    reach: number;
}

/** The most that a part of a regex can make a backtracking engine do. */
interface Cost {
    /** In how many ways it can match and get on to what follows. */
    ways: number;
    steps: number;
}

/** A few hundredths of a second on a phone. The bound is loose: real texts take a tiny part of it. */
const STEP_LIMIT = 4_000_000;
const SOURCE_LIMIT = 2000;
const REACHES = [4096, 2048, 1024, 512, 256, 128];
/** It is reached only once, when the match is already certain. */
const IDLE_ENDING = /(?<!\\)\.\*$/;
const END_OF_TEXT = ANY_CHARACTER + 1n;
const ONE_STEP: Cost = { ways: 1, steps: 1 };

/**
 * Bounds the work on a text of a given length. A choice costs nothing where the next character settles it: `\d+/` can
 * end in only one place, and `.+/` in as many as the text is long.
 */
class Estimate {
    constructor(
        private readonly length: number,
        private readonly ignoreCase: boolean,
    ) {}

    /** `next` is what the rest of the regex can begin with, and is empty where nothing is left to fail. */
    ofBranches(branches: Token[][], next: Characters): Cost {
        let seen = 0n;
        const total = { ways: 0, steps: 0 };
        for (const branch of branches) {
            const first = this.firstOfSequence(branch, next);
            const { ways, steps } = this.ofSequence(branch, next);
            total.ways = seen & first ? total.ways + ways : Math.max(total.ways, ways);
            total.steps += steps;
            seen |= first;
        }
        return total;
    }

    private ofSequence(tokens: Token[], next: Characters): Cost {
        return tokens.reduceRight((rest, token) => {
            const { ways, steps } = this.ofToken(token, next);
            next = this.firstOf(token, next);
            return { ways: ways * rest.ways, steps: steps + ways * rest.steps };
        }, ONE_STEP);
    }

    private ofToken(token: Token, next: Characters): Cost {
        switch (token.type) {
            case types.GROUP:
                return isLookaround(token)
                    ? { ways: 1, steps: this.ofBranches(branchesOf(token), 0n).steps }
                    : this.ofBranches(branchesOf(token), next);
            case types.REPETITION:
                return this.ofRepetition(token, next);
            case types.REFERENCE:
                return { ways: 1, steps: this.length };
            default:
                return ONE_STEP;
        }
    }

    private ofRepetition({ min, max, value }: Repetition, next: Characters): Cost {
        const first = this.firstOf(value, next);
        const once = this.ofToken(value, max > 1 ? first | next : next);
        const rounds = Math.min(max, min + this.length);
        const endings = first & next ? rounds - min + 1 : 1;
        return { ways: once.ways ** rounds * endings, steps: once.ways ** (rounds - 1) * rounds * once.steps };
    }

    private firstOfSequence(tokens: Token[], next: Characters): Characters {
        return tokens.reduceRight((after, token) => this.firstOf(token, after), next);
    }

    private firstOf(token: Token, next: Characters): Characters {
        if (token.type === types.CHAR || token.type === types.SET) {
            return charactersOf(token, this.ignoreCase);
        }
        if (token.type === types.REPETITION) {
            return this.firstOf(token.value, next) | (token.min === 0 ? next : 0n);
        }
        if (token.type === types.GROUP && !isLookaround(token)) {
            return branchesOf(token).reduce((all, branch) => all | this.firstOfSequence(branch, next), 0n);
        }
        return token.type === types.POSITION && token.value === '$' ? END_OF_TEXT : END_OF_TEXT | ANY_CHARACTER;
    }
}

function reachOf({ source, ignoreCase, multiline }: RegExp): number | undefined {
    const branches = branchesOf(parseRegex(source.replace(IDLE_ENDING, '')));
    const isAnchored = !multiline && branches.every(([first]) => first?.type === types.POSITION && first.value === '^');
    return REACHES.find(
        length =>
            new Estimate(length, ignoreCase).ofBranches(branches, 0n).steps * (isAnchored ? 1 : length) <= STEP_LIMIT,
    );
}

/** Null if the source is no regex, or is one like `(a+)+$`, which can run for hours on a short text. */
export function boundedRegex(source: string, flags: string = ''): BoundedRegex | null {
    try {
        const regex = new RegExp(source, flags);
        const reach = source.length <= SOURCE_LIMIT && reachOf(regex);
        return reach ? { reach, exec: text => (text.length > reach ? null : regex.exec(text)) } : null;
    } catch {
        return null;
    }
}

/** For a regex between slashes, with `i` or no flag after them. */
export function parseSlashedRegex(text: string): BoundedRegex | null {
    const match = /^\/(.+)\/(i?)$/.exec(text);
    return match && boundedRegex(match[1], match[2]);
}
