import { NEW_TAB_URL } from '../core/address/url';
import type { ListOffer } from '../core/filters/list';
import type { Settings } from '../core/settings';
import type { SiteSettings } from '../core/sites';
import { LIST_CATALOGUE } from './listCatalogue';
import { SEARCH_ENGINES } from './searchEngines';

export interface Defaults {
    settings: Settings;
    lists: ListOffer[];
}

/** How a new install starts. */
export const DEFAULTS: Defaults = {
    settings: {
        homePage: NEW_TAB_URL,
        searchTemplate: SEARCH_ENGINES.DuckDuckGo,
        theme: 'system',
        accent: 'teal',
        textZoom: 100,
        toolbar: ['back', 'forward', 'tabs', 'menu', 'assistant', 'home'],
        menu: [
            'bookmarks',
            'history',
            'downloads',
            'reader',
            'readAloud',
            'desktop',
            'find',
            'split',
            'incognito',
            'scan',
            'siteSettings',
            'settings',
        ],
        linkMenu: [
            'openInNewTab',
            'openInBackground',
            'openInIncognito',
            'openInSplit',
            'copyLink',
            'shareLink',
            'downloadLink',
            'saveImage',
            'openImage',
            'copyImageAddress',
            'shareImage',
        ],
        newTabSections: ['shortcuts', 'bookmarks', 'blocked'],
        newTabTiles: [],
        syncCategories: ['bookmarks', 'settings', 'userscripts'],
        assistantModelId: null,
        assistantLanguage: '',
        blockingEnabled: true,
        blockThirdPartyCookies: true,
        httpsFirst: true,
        cleanLinks: true,
        privacyControl: true,
        webrtcPolicy: 'publicOnly',
        clearOnExit: [],
        downloadFolder: null,
        downloadConnections: 4,
        wifiOnly: false,
        lowBatteryPct: 15,
        lockEnabled: false,
        lockTimeoutSec: 60,
        lockUsesSensor: true,
        statsEnabled: true,
        readerTheme: 'app',
        readerFace: 'serif',
        readerSize: 18,
        speechSpeed: 1,
    },
    lists: Object.values(LIST_CATALOGUE).filter(list => list.enabled),
};

/** Under `ask`, a pop-up that the user tapped for opens without a question. */
export const SITE_DEFAULTS: SiteSettings = {
    camera: 'ask',
    microphone: 'ask',
    location: 'ask',
    protectedMedia: 'ask',
    popups: 'ask',
    adblock: true,
    desktop: false,
    blockThirdPartyCookies: true,
    httpsFirst: true,
    cleanLinks: true,
    privacyControl: true,
    limitWebRtc: true,
};
