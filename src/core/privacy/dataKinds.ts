import { hostOf } from '../address/url';

/** These are the web view's, which knows no times and clears the other two along with `storage`. */
export const SITE_DATA_KINDS = ['storage', 'cookies', 'cache'] as const;
export const RECORD_KINDS = ['history', 'tabs', 'downloads', 'chats', 'siteSettings', 'counts'] as const;
export const DATA_KINDS = [...RECORD_KINDS, ...SITE_DATA_KINDS] as const;

export type DataKind = (typeof DATA_KINDS)[number];

/** What to clear. Without either field, that is everything. */
export interface ClearScope {
    since?: number;
    /** A registrable domain, with its subdomains. */
    site?: string;
}

export function isOfSite(url: string, site: string | undefined): boolean {
    return site === undefined || `.${hostOf(url)}`.endsWith(`.${site}`);
}
