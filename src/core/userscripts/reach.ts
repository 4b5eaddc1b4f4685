import { hostOf, parseUrl } from '../address/url';
import { type Grant, grantsOf } from './grants';
import { declaredHosts, sitesOf } from './hosts';
import type { Draft } from './script';

/** What the user agrees to by installing a script. */
export interface Reach {
    sites: string[];
    grants: Grant[];
    hosts: string[];
    /** Where its libraries and resources come from. */
    suppliers: string[];
}

export function reachOf({ header, installUrl }: Draft): Reach {
    const files = [...header.requires, ...header.resources.map(resource => resource.url)];
    const suppliers = files
        .filter(url => !url.startsWith('data:'))
        .map(url => hostOf(parseUrl(url, installUrl ?? undefined)?.href ?? ''));
    return {
        sites: sitesOf(header),
        grants: grantsOf(header.grants),
        hosts: declaredHosts(header),
        suppliers: Array.from(new Set(suppliers.filter(Boolean))),
    };
}

/** What a new version asks for that the old one did not. Null if that is nothing. */
export function addedReach(before: Draft, after: Draft): Reach | null {
    const [old, fresh] = [reachOf(before), reachOf(after)];
    const added: Reach = {
        sites: fresh.sites.filter(site => !old.sites.includes(site)),
        grants: fresh.grants.filter(grant => !old.grants.includes(grant)),
        hosts: fresh.hosts.filter(host => !old.hosts.includes(host)),
        suppliers: fresh.suppliers.filter(host => !old.suppliers.includes(host)),
    };
    return Object.values(added).some(list => list.length > 0) ? added : null;
}
