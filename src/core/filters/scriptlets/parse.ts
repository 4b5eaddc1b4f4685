import type { Problem } from '../problems';
import { SCRIPTLETS, type ScriptletName, type Signature } from './catalogue';

export interface ScriptletCall {
    name: ScriptletName;
    /** One for each parameter; empty where the rule gives none. */
    args: string[];
    /** The `name, value` pairs that follow them. */
    options: Record<string, string | undefined>;
}

export type Dialect = 'uBlock' | 'adGuard' | 'adblockPlus';

const BY_ALIAS = new Map(
    Object.entries<Signature>(SCRIPTLETS).flatMap(([name, { aliases = [] }]) =>
        [name, ...aliases].map(alias => [alias, name as ScriptletName]),
    ),
);

const CALL = { uBlock: /^\+js\((.*)\)$/, adGuard: /^\/\/scriptlet\((.*)\)$/ };
const ARGUMENT = /\s*(["'`])((?:\\.|(?!\1)[^\\])*)\1\s*,|((?:\\.|[^\\,])*),/g;
const SNIPPET_WORD = /'((?:\\.|[^\\'])*)'|;|[^\s;]+/g;

function unescaped(text: string, delimiter: string): string {
    return text.replace(/\\./g, pair => (pair[1] === delimiter ? delimiter : pair));
}

/** `a, 'b, c', d\, e` has three. */
function splitArguments(text: string): string[] {
    if (!/["'`\\]/.test(text)) {
        return text.split(',').map(argument => argument.trim());
    }
    return Array.from(`${text} ,`.matchAll(ARGUMENT), ([, quote, quoted, bare]) =>
        quote ? unescaped(quoted, quote) : unescaped(bare.trim(), ','),
    );
}

/** `first a 'b c'; second d` */
function splitSnippets(text: string): string[][] {
    const snippets: string[][] = [[]];
    for (const [word, quoted] of text.matchAll(SNIPPET_WORD)) {
        if (word === ';') {
            snippets.push([]);
        } else {
            snippets[snippets.length - 1].push((quoted ?? word).replace(/\\(['\\])/g, '$1'));
        }
    }
    return snippets.filter(words => words.length > 0);
}

function toCall([alias, ...given]: string[], dialect: Dialect, trusted: boolean): ScriptletCall | Problem {
    const name = BY_ALIAS.get(alias) ?? BY_ALIAS.get(alias.replace(/^(ubo|abp)-|\.js$/g, ''));
    if (!name) {
        return 'scriptlet';
    }
    if (name.startsWith('trusted-') && !trusted) {
        return 'untrusted';
    }
    const { parameters, options: known = [], adGuardDefaults = [] }: Signature = SCRIPTLETS[name];
    const args = parameters.map((_, i) => given[i] || (dialect === 'adGuard' && adGuardDefaults[i]) || '');
    const options: ScriptletCall['options'] = {};
    for (let i = parameters.length; i < given.length; i++) {
        if (known.includes(given[i])) {
            options[given[i]] = given[++i] ?? '';
        } else if (given[i] !== '') {
            return 'scriptlet';
        }
    }
    return parameters.every((accepts, i) => accepts(args[i])) ? { name, args, options } : 'scriptlet';
}

/** Reads what follows a scriptlet rule's marker. An empty result stands for every scriptlet, in an exception. */
export function parseScriptlets(body: string, dialect: Dialect, trusted: boolean): ScriptletCall[] | Problem {
    const inner = dialect === 'adblockPlus' ? body : CALL[dialect].exec(body)?.[1].trim();
    if (inner === undefined) {
        // AdGuard's marker can also be followed by raw script, which is never run.
        return dialect === 'adGuard' ? 'unsupported' : 'scriptlet';
    }
    const spelt = dialect === 'adblockPlus' ? splitSnippets(inner) : inner === '' ? [] : [splitArguments(inner)];
    const calls = spelt.map(words => toCall(words, dialect, trusted));
    return calls.find(call => typeof call === 'string') ?? (calls as ScriptletCall[]);
}
