import type { ListOffer } from '../core/filters/list';

export const LIST_CATALOGUE: ListOffer[] = [
    { name: 'EasyList', sourceUrl: 'https://easylist.to/easylist/easylist.txt', enabled: true },
    { name: 'EasyPrivacy', sourceUrl: 'https://easylist.to/easylist/easyprivacy.txt', enabled: true },
];
