import type { Work } from '../../work';
import { isKeyed } from '../hosts';
import type { Problem } from '../problems';
import { BLOCKING_SWITCHES } from '../requestTypes';
import { type RuleTable, RuleTableBuilder } from '../ruleTable';
import { hostOfPattern } from './pattern';
import { inAscii, type NetworkRule, parseNetworkRule, problemOf, rememberingOptions } from './rule';
import { keyOf } from './tokens';

/** Each network rule is in one of these, the first that fits. The plain strings hold one entry a line. */
export interface NetworkSections {
    badfilters: string;
    /** Exceptions that switch blocking off for a page. They are in another section too. */
    blockingSwitches: string;
    /** By the host that is requested. */
    byHost: RuleTable;
    /** By the hosts of the pages on which the rule applies. */
    byPage: RuleTable;
    byToken: RuleTable;
    /** The keys of `byToken`, and its exceptions once more. */
    tokens: string;
    tokenExceptions: string;
    unkeyed: string;
}

const NOT_ASCII = /[^\0-~]/;
const SCOPE_OPTION = /([$,](?:domain|from)=)[^,]*/i;

/** Sorts a list's network rules into their sections. */
export class NetworkCompiler {
    private readonly byHost = new RuleTableBuilder();
    private readonly byPage = new RuleTableBuilder();
    private readonly byToken = new RuleTableBuilder();
    private readonly tokenUses = new Map<string, number>();
    private readonly tokenExceptions: string[] = [];
    private readonly unkeyed: string[] = [];
    private readonly badfilters: string[] = [];
    private readonly blockingSwitches: string[] = [];
    private readonly readOptions = rememberingOptions();

    constructor(private readonly trusted: boolean) {}

    /** For a line that is known to be `||host^`, as most are. */
    addHostRule(line: string): void {
        this.byHost.add(line, line.slice(2, -1), 2);
    }

    add(line: string): Problem | null {
        const rule = parseNetworkRule(NOT_ASCII.test(line) ? inAscii(line) : line, this.readOptions);
        if (typeof rule === 'string') {
            return rule;
        }
        const problem = problemOf(rule, this.trusted);
        if (!problem) {
            this.file(rule);
        }
        return problem;
    }

    *build(): Work<NetworkSections> {
        return {
            badfilters: this.badfilters.join('\n'),
            blockingSwitches: this.blockingSwitches.join('\n'),
            byHost: yield* this.byHost.build(),
            byPage: yield* this.byPage.build(),
            byToken: yield* this.byToken.build(),
            tokens: Array.from(this.tokenUses.keys()).join('\n'),
            tokenExceptions: this.tokenExceptions.join('\n'),
            unkeyed: this.unkeyed.join('\n'),
        };
    }

    private file(rule: NetworkRule): void {
        const { text, pattern, isException } = rule;
        const { badfilter, scope, types } = rule.options;
        const patternStart = isException ? 2 : 0;
        if (badfilter) {
            this.badfilters.push(text);
            return;
        }
        if (types & BLOCKING_SWITCHES) {
            this.blockingSwitches.push(text);
        }
        const host = hostOfPattern(pattern);
        if (host) {
            this.byHost.add(text, host, patternStart + 2);
            return;
        }
        if (scope && isKeyed(scope)) {
            const hosts = scope.only.concat(scope.except.map(name => `~${name}`)).join('|');
            const optionsStart = patternStart + pattern.length;
            const options = text.slice(optionsStart).replace(SCOPE_OPTION, (_, name: string) => name + hosts);
            const hostsStart = optionsStart + options.indexOf(`=${hosts}`) + 1;
            this.byPage.addUnderHosts(text.slice(0, optionsStart) + options, scope.only, hostsStart);
            return;
        }
        const key = keyOf(rule, this.tokenUses);
        if (!key) {
            this.unkeyed.push(text);
            return;
        }
        this.byToken.add(text, key.token, key.position);
        this.tokenUses.set(key.token, (this.tokenUses.get(key.token) ?? 0) + 1);
        if (isException) {
            this.tokenExceptions.push(text);
        }
    }
}
