import type { ListOffer } from '../core/filters/list';

export const LIST_GROUPS = ['ads', 'privacy', 'annoyances', 'regions'] as const;

export interface CatalogueEntry extends ListOffer {
    group: (typeof LIST_GROUPS)[number];
    trusted?: boolean;
}

const EASYLIST = 'https://easylist.to';
const EASYLIST_REGIONS = 'https://easylist-downloads.adblockplus.org';
const UBLOCK = 'https://ublockorigin.github.io/uAssets';

function ublock(name: string, file: string, group: CatalogueEntry['group']): CatalogueEntry {
    return { name, sourceUrl: `${UBLOCK}/filters/${file}.min.txt`, group, enabled: true, trusted: true };
}

function optional(name: string, sourceUrl: string, group: CatalogueEntry['group']): CatalogueEntry {
    return { name, sourceUrl, group, enabled: false };
}

/** The lists that we suggest. A new install has those that are `enabled`. */
export const LIST_CATALOGUE = {
    easyList: { name: 'EasyList', sourceUrl: `${EASYLIST}/easylist/easylist.txt`, group: 'ads', enabled: true },
    easyPrivacy: {
        name: 'EasyPrivacy',
        sourceUrl: `${EASYLIST}/easylist/easyprivacy.txt`,
        group: 'privacy',
        enabled: true,
    },
    ublock: ublock('uBlock filters', 'filters', 'ads'),
    ublockPrivacy: ublock('uBlock privacy', 'privacy', 'privacy'),
    ublockUnbreak: ublock('uBlock unbreak', 'unbreak', 'ads'),
    ublockQuickFixes: ublock('uBlock quick fixes', 'quick-fixes', 'ads'),
    mobile: optional('AdGuard Mobile Ads', 'https://filters.adtidy.org/extension/ublock/filters/11.txt', 'ads'),
    cookies: optional('Cookie notices', `${UBLOCK}/thirdparties/easylist-cookies.txt`, 'annoyances'),
    china: optional('EasyList China', `${EASYLIST_REGIONS}/easylistchina.txt`, 'regions'),
    germany: optional('EasyList Germany', `${EASYLIST}/easylistgermany/easylistgermany.txt`, 'regions'),
    france: optional('Liste FR', `${EASYLIST_REGIONS}/liste_fr.txt`, 'regions'),
} satisfies Record<string, CatalogueEntry>;

export type CatalogueKey = keyof typeof LIST_CATALOGUE;

export function catalogueEntryAt(sourceUrl: string): CatalogueEntry | undefined {
    return Object.values(LIST_CATALOGUE).find(entry => entry.sourceUrl === sourceUrl);
}
