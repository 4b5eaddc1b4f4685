import { parse } from 'tldts';
import { hostOf } from '../address/url';
import type { Header } from './header';
import { type Pattern, patternTest } from './patterns';

/** Among a script's approved hosts, this stands for all. */
export const ANY_HOST = '*';

/** A host that a script has contacted, or that the user has ruled on for it. */
export interface ScriptHost {
    scriptId: string;
    host: string;
    ruling: 'allowed' | 'blocked' | null;
    contacted: boolean;
}

function isPublicSuffix(name: string): boolean {
    const { isIcann, publicSuffix } = parse(name);
    return isIcann === true && publicSuffix === name;
}

export function addressTest(url: string): (pattern: Pattern) => boolean {
    return patternTest(url, isPublicSuffix);
}

/** The hosts of a script's @connect lines, along with `self` and `*`. A whole top-level domain does not count. */
export function declaredHosts({ connects }: Pick<Header, 'connects'>): string[] {
    const hosts = connects.map(line =>
        line === ANY_HOST ? line : hostOf(`http://${line.replace(/^([\w*]+:\/\/)?(\*\.)?/, '')}`),
    );
    return Array.from(new Set(hosts.filter(host => host !== '' && !isPublicSuffix(host))));
}

/** A domain covers its subdomains. `*` covers nothing: it only lets the user allow every host at once. */
export function isDeclared(declared: string[], host: string, pageHost: string): boolean {
    return declared.some(each => each !== ANY_HOST && `.${host}`.endsWith(`.${each === 'self' ? pageHost : each}`));
}

/** Where a script runs, as short as it can be said: `*` alone if that is everywhere. */
export function sitesOf({ scope }: Header): string[] {
    const sites = scope.included.map(pattern => ('host' in pattern ? pattern.host.replace(/^\*\./, '') : pattern.text));
    return sites.includes(ANY_HOST) ? [ANY_HOST] : Array.from(new Set(sites));
}
