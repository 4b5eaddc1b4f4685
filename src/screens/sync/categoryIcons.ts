import type { IconName } from '../../constants/icons';
import type { Category } from '../../core/sync/records';

export const CATEGORY_ICONS: Record<Category, IconName> = {
    bookmarks: 'bookmark',
    history: 'history',
    settings: 'settings',
    userscripts: 'code',
};
