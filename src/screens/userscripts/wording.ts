import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { timeAgo } from '../../core/dates';
import { ANY_HOST } from '../../core/userscripts/hosts';
import { updateUrlsOf, type Userscript } from '../../core/userscripts/script';

export function versionInWords(version: string, t: TFunction): string {
    return version === '' ? t('userscripts.noVersion') : t('userscripts.version', { version });
}

export function sitesInWords(sites: string[], t: TFunction, most: number = sites.length): string {
    const named = sites.slice(0, most).join(', ');
    if (sites.includes(ANY_HOST)) {
        return t('userscripts.allSites');
    }
    return sites.length > most ? t('userscripts.moreSites', { sites: named, count: sites.length - most }) : named;
}

/** How the last check for updates went. */
export function checkInWords(script: Userscript, now: number, t: TFunction): string {
    const version = versionInWords(script.header.version, t);
    if (!updateUrlsOf(script)) {
        return t('userscripts.state.local', { version });
    }
    if (script.lastChecked === null) {
        return version;
    }
    return script.checkFailed
        ? t('userscripts.state.checkFailed', { date: dayjs(script.lastChecked).format('D MMM') })
        : t('userscripts.state.checked', { version, when: timeAgo(script.lastChecked, now) });
}
