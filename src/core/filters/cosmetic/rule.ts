import { parseScope, type Scope } from '../hosts';
import type { Problem } from '../problems';
import { type Effect, parseEffect } from './effect';

export interface CosmeticRule {
    scope: Scope;
    isException: boolean;
    /** The rule from its marker on. */
    text: string;
    effect: Effect;
}

/** After a host, this extends a rule to all frames within that site's pages. */
export const AND_ITS_FRAMES = '>>';

const MARKER = /#@?(?:\$\??|[?%])?#/;
const HTML_FILTER = /^[^#|$^]*\$@?\$/;
const ONE_HOST = /^[a-z\d-]+(\.[a-z\d-]+)+$/;
const PATH_MODIFIER = /^\[\$path=(\/[^\],*|^]*)\](?!\[)/;
const EVERYWHERE: Scope = { only: [], except: [] };

/** Null if the line is not a cosmetic rule at all. */
export function parseCosmeticRule(line: string, trusted: boolean = false): CosmeticRule | Problem | null {
    const match = MARKER.exec(line);
    if (!match || line[0] === '|' || line[0] === '@') {
        return HTML_FILTER.test(line) ? 'unsupported' : null;
    }
    const marker = match[0];
    const hosts = line.slice(0, match.index);
    const body = line.slice(match.index + marker.length).trim();
    if (hosts.startsWith('[$')) {
        return parseWithModifier(hosts, marker, body);
    }
    const scope = parseSites(hosts);
    const isException = marker[1] === '@';
    // Any list may switch a trusted scriptlet off.
    const effect = parseEffect(marker, body, trusted || isException);
    if (typeof effect === 'string') {
        return effect;
    }
    if (effect.kind === 'scriptlets' && !isException && (hosts === '' || effect.calls.length === 0)) {
        return hosts === '' ? 'domain' : 'scriptlet';
    }
    return scope ? { scope, isException, text: marker + body, effect } : 'domain';
}

/** Of AdGuard's `[$...]` modifiers only `path` is understood, and only before a single selector. */
function parseWithModifier(start: string, marker: string, body: string): CosmeticRule | Problem {
    const [modifier, path] = PATH_MODIFIER.exec(start) ?? [];
    const rule =
        modifier && parseCosmeticRule(`${start.slice(modifier.length)}${marker}:matches-path(${path}) ${body}`);
    const effect = rule && typeof rule === 'object' ? rule.effect : null;
    return rule && effect?.kind === 'procedure' && effect.procedure.chains.length === 1 ? rule : 'unsupported';
}

function parseSites(hosts: string): Scope | null {
    if (ONE_HOST.test(hosts)) {
        return { only: [hosts], except: [] };
    }
    if (hosts === '' || hosts === '*') {
        return EVERYWHERE;
    }
    if (!hosts.includes(AND_ITS_FRAMES)) {
        return parseScope(hosts.startsWith('*,~') ? hosts.slice(2) : hosts, ',');
    }
    const scope: Scope = { only: [], except: [] };
    for (const entry of hosts.split(',')) {
        const suffix = entry.endsWith(AND_ITS_FRAMES) ? AND_ITS_FRAMES : '';
        const one = parseScope(entry.slice(0, entry.length - suffix.length), ',');
        if (!one || (suffix && entry.includes('/'))) {
            return null;
        }
        scope.only.push(...one.only.map(name => name + suffix));
        scope.except.push(...one.except.map(name => name + suffix));
    }
    return scope;
}

/** The exception that switches a hiding rule or a scriptlet off on one host. */
export function cosmeticException(rule: string, host: string): string {
    return `${host}#@${rule.slice(rule.search(MARKER) + 1)}`;
}

/** The rule that hides `selector` on a host, or null if it would do anything else. */
export function hidingRule(host: string, selector: string): string | null {
    const line = `${host}##${selector}`;
    const rule = host === '' || /[\r\n]/.test(line) ? null : parseCosmeticRule(line);
    return typeof rule === 'object' && rule?.effect.kind === 'hide' ? line : null;
}
