import { hostOf, siteOf } from '../address/url';
import { type BoundedRegex, parseSlashedRegex } from './regex/bounded';

const ASCII_NAME = /^([a-z\d_-]+(\.[a-z\d_-]+)*(\.\*)?|\[[\da-f:.]+\])$/;

const NAME_LIMIT = 253;

/** The sites on which a rule applies: by host, by `name.*` for every suffix, or by `/regex/`. */
export interface Scope {
    /** Empty means everywhere. */
    only: string[];
    except: string[];
    /** The entries of both lists that are regexes, compiled. */
    regexes?: Map<string, BoundedRegex>;
}

/**
 * The host of a URL that the web view has already normalised. A full URL parser would cost more than all the rest
 * of a match.
 */
export function hostOfNormalised(url: string): string {
    const start = url.indexOf('://') + 3;
    if (start < 3) {
        return '';
    }
    const slash = url.indexOf('/', start);
    const authority = slash < 0 ? url.slice(start) : url.slice(start, slash);
    const host = authority.slice(authority.lastIndexOf('@') + 1);
    const colon = host.lastIndexOf(':');
    const name = colon > host.indexOf(']') ? host.slice(0, colon) : host;
    return name.endsWith('.') ? name.slice(0, -1) : name;
}

/** `a.b.org` gives itself, `b.org` and `org`. */
export function hostAndParents(host: string): string[] {
    const names = [host];
    for (let dot = host.indexOf('.'); dot >= 0; dot = host.indexOf('.', dot + 1)) {
        names.push(host.slice(dot + 1));
    }
    return names;
}

/** Every way in which a rule can name a host: its parents, then `a.b.*` and `b.*`. */
export function namesOf(host: string, site: string = siteOf(host)): string[] {
    const names = hostAndParents(host);
    const dot = site.indexOf('.');
    if (dot < 0) {
        return names;
    }
    const stem = host.slice(0, dot - site.length);
    return names.concat(hostAndParents(stem).map(name => `${name}.*`));
}

/** Reads `a.org|~b.a.org`. Null if any entry is not a host, since dropping it could widen the rule. */
export function parseScope(text: string, separator: string): Scope | null {
    const scope: Scope = { only: [], except: [] };
    const entries = text.includes('/') ? splitAroundRegexes(text, separator) : text.split(separator);
    for (let i = 0; i < entries.length; i++) {
        const trimmed = entries[i].trim();
        const negated = trimmed[0] === '~';
        const written = negated ? trimmed.slice(1) : trimmed;
        const regex = written[0] === '/' ? parseHostRegex(written) : null;
        const name = regex ? written : asciiName(written.toLowerCase());
        if (name === null) {
            return null;
        }
        if (regex) {
            (scope.regexes ??= new Map()).set(name, regex);
        }
        (negated ? scope.except : scope.only).push(name);
    }
    return scope;
}

/** Whether a rule can be filed under the sites of its scope, and found again by a host's names. */
export function isKeyed({ only, regexes }: Scope): boolean {
    return only.length > 0 && !regexes;
}

/** `hostNames` is what `namesOf` gives. */
export function isInScope({ only, except, regexes }: Scope, hostNames: string[]): boolean {
    const names = regexes ? hostNames.concat(regexesMatching(regexes, hostNames[0])) : hostNames;
    let included = only.length === 0;
    for (let i = 0; i < names.length; i++) {
        if (except.includes(names[i])) {
            return false;
        }
        included = included || only.includes(names[i]);
    }
    return included;
}

function regexesMatching(regexes: Map<string, BoundedRegex>, host: string): string[] {
    return Array.from(regexes).flatMap(([entry, regex]) => (regex.exec(host) ? entry : []));
}

function splitAroundRegexes(text: string, separator: string): string[] {
    const entry = new RegExp(`(?:\\s*~?/[^/]*/)?[^${separator}]*[${separator}]`, 'g');
    return (`${text}${separator}`.match(entry) ?? []).map(found => found.slice(0, -1));
}

/** One with a slash in it is meant for a path, and could match no host. AdGuard escapes the `|` of an alternative. */
function parseHostRegex(entry: string): BoundedRegex | null {
    return entry.indexOf('/', 1) === entry.length - 1 ? parseSlashedRegex(entry.replace(/\\\|/g, '|')) : null;
}

/** A lower-case host or `name.*` in punycode, or null if it is neither. */
export function asciiName(name: string): string | null {
    if (name.length > NAME_LIMIT) {
        return null;
    }
    if (ASCII_NAME.test(name)) {
        return name;
    }
    const encoded = /[\s/:@?#\\%]/.test(name) ? '' : hostOf(`http://${name}`);
    return ASCII_NAME.test(encoded) ? encoded : null;
}
