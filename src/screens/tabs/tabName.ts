import type { TFunction } from 'i18next';
import { displayOrigin } from '../../core/address/display';
import { NEW_TAB_URL } from '../../core/address/url';
import type { Tab } from '../../core/tabs/tab';

export function tabName({ title, url }: Pick<Tab, 'title' | 'url'>, t: TFunction): string {
    return url === NEW_TAB_URL ? t('tabs.untitled') : title.trim() || displayOrigin(url);
}
