import { hostOf, siteOf } from '../address/url';

const ASCII_NAME = /^([a-z\d_-]+(\.[a-z\d_-]+)*(\.\*)?|\[[\da-f:.]+\])$/;

/** The sites on which a rule applies, by host or by `name.*` for every suffix. */
export interface Scope {
    /** Empty means everywhere. */
    only: string[];
    except: string[];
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
    for (const entry of text.toLowerCase().split(separator)) {
        const trimmed = entry.trim();
        const negated = trimmed[0] === '~';
        const name = asciiName(negated ? trimmed.slice(1) : trimmed);
        if (name === null) {
            return null;
        }
        (negated ? scope.except : scope.only).push(name);
    }
    return scope;
}

export function isInScope({ only, except }: Scope, names: string[]): boolean {
    let included = only.length === 0;
    for (let i = 0; i < names.length; i++) {
        if (except.includes(names[i])) {
            return false;
        }
        included = included || only.includes(names[i]);
    }
    return included;
}

function asciiName(name: string): string | null {
    if (ASCII_NAME.test(name)) {
        return name;
    }
    const encoded = /[\s/:@?#\\%]/.test(name) ? '' : hostOf(`http://${name}`);
    return ASCII_NAME.test(encoded) ? encoded : null;
}
