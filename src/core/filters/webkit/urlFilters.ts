import parseRegex, { type Repetition, type Token, types } from 'ret';
import { escapeForRegex, hostOfPattern, isHostPattern, isRegexPattern, wildcardsOf } from '../network/pattern';
import { branchesOf, type Characters, charactersOf, isLookaround } from '../regex/syntax';

// WebKit's regexes have no alternatives, counts, class escapes or lookarounds, and one of them fails the whole list.

const HOST_START = '^[^:]+://([^:/]+\\.)?';
const SEPARATOR = '[^a-zA-Z0-9_.%-]';
/** Stands in for the list of public suffixes. */
const ANY_SUFFIX = '([a-z][a-z][a-z]?\\.)?[a-z]+';
const SPELLING_LIMIT = 64;
const LENGTH_LIMIT = 1000;
/** In a pattern that can start anywhere, each further round can double WebKit's automaton. */
const FLOATING_ROUND_LIMIT = 8;
const URL_CHARACTERS = Array.from({ length: 94 }, (_, i) => String.fromCharCode(33 + i));

/** Matches the URLs of a host or a `name.*`, and of its subdomains. */
export function hostFilter(name: string): string {
    const host = name.endsWith('*') ? escapeForRegex(name.slice(0, -1)) + ANY_SUFFIX : escapeForRegex(name);
    return `${HOST_START}${host}[:/]`;
}

/** The `url-filter`s that together match what a pattern does. There are none if WebKit cannot be told it. */
export function urlFiltersOf(pattern: string, matchCase: boolean): string[] {
    if (isHostPattern(pattern)) {
        return [hostFilter(hostOfPattern(pattern) ?? '')];
    }
    if (isRegexPattern(pattern)) {
        const spellings = spellBranches(branchesOf(parseRegex(pattern.slice(1, -1))), !matchCase);
        return spellings.every(isAcceptable) ? spellings.map(spelling => spelling || '.*') : [];
    }
    const { start, pieces, reachesEnd } = wildcardsOf(pattern);
    const body = pieces
        .filter((piece, i) => piece !== '' || (i === 0 ? start !== '' : i === pieces.length - 1 && reachesEnd))
        .map(piece => piece.split('^').map(escapeForRegex).join(SEPARATOR))
        .join('.*');
    const filter = ['', '^', HOST_START][start.length] + (body || '.*');
    const atTheEnd = body.endsWith(SEPARATOR) && body !== SEPARATOR ? [`${filter.slice(0, -SEPARATOR.length)}$`] : [];
    return [reachesEnd ? `${filter}$` : filter, ...atTheEnd];
}

function isAcceptable(spelling: string): boolean {
    const shape = spelling.replace(/\\.|\[(?:\\.|[^\]\\])*\]/g, found => (found[0] === '[' ? '.' : 'x'));
    const floating = shape[0] === '^' ? (/\.[*+](.*)/.exec(spelling.replace(/\\./g, 'x'))?.[1] ?? '') : spelling;
    const rounds =
        floating
            .replace(/\\./g, '')
            .replace(/\[.*?\]/g, '.')
            .split('.').length - 1;
    return !/.\^|\$.|^[$^]+$/.test(shape) && rounds <= FLOATING_ROUND_LIMIT;
}

// Each of these gives every way to spell its part, or none if it cannot be done.

function spellBranches(branches: Token[][], ignoreCase: boolean): string[] {
    const spelt = branches.map(tokens => inSequence(tokens.map(token => spell(token, ignoreCase))));
    return spelt.some(spellings => spellings.length === 0) ? [] : spelt.flat();
}

function inSequence(parts: string[][]): string[] {
    return parts.reduce(
        (starts, ends) => {
            const fits =
                starts.length * ends.length <= SPELLING_LIMIT && starts.every(start => start.length <= LENGTH_LIMIT);
            return fits ? starts.flatMap(start => ends.map(end => start + end)) : [];
        },
        [''],
    );
}

function spell(token: Token, ignoreCase: boolean): string[] {
    switch (token.type) {
        case types.CHAR:
            return token.value > 32 && token.value < 127 ? [escapeForRegex(String.fromCharCode(token.value))] : [];
        case types.SET:
            return spellCharacters(charactersOf(token, ignoreCase));
        case types.POSITION:
            return token.value === '^' || token.value === '$' ? [token.value] : [];
        case types.GROUP:
            return isLookaround(token) ? [] : spellBranches(branchesOf(token), ignoreCase);
        case types.REPETITION:
            return spellRepetition(token, ignoreCase);
        default:
            return [];
    }
}

function spellRepetition({ value, min, max }: Repetition, ignoreCase: boolean): string[] {
    const once = spell(value, ignoreCase);
    const rounds = max === Infinity ? min + 1 : max;
    if (rounds > LENGTH_LIMIT || once.length === 0 || once.includes('') || (once.length > 1 && max === Infinity)) {
        return [];
    }
    const unit = value.type === types.CHAR || value.type === types.SET ? once[0] : `(${once[0]})`;
    const further = once.length > 1 ? ['', ...once] : [unit + (max === Infinity ? '*' : '?')];
    return inSequence(Array.from({ length: rounds }, (_, round) => (round < min ? once : further)));
}

function spellCharacters(characters: Characters): string[] {
    const members = URL_CHARACTERS.filter(character => (characters >> BigInt(character.charCodeAt(0))) & 1n);
    if (members.length === URL_CHARACTERS.length) {
        return ['.'];
    }
    const list = members
        .join('')
        .replace(/[-[\\\]^]/g, '\\$&')
        .replace(/0\d{8}9|A[A-Z]{24}Z|a[a-z]{24}z/g, run => `${run[0]}-${run[run.length - 1]}`);
    return list ? [`[${list}]`] : [];
}
