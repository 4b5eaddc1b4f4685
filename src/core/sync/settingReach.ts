import type { Settings } from '../settings';

/** Which settings may leave the device, in sync or in a backup. The others are not taken from a file either. */
const SETTING_REACH: Record<keyof Settings, 'shared' | 'device'> = {
    accent: 'shared',
    assistantLanguage: 'shared',
    assistantModelId: 'device',
    blockingEnabled: 'shared',
    blockThirdPartyCookies: 'shared',
    cleanLinks: 'shared',
    clearOnExit: 'device',
    downloadConnections: 'shared',
    downloadFolder: 'device',
    homePage: 'shared',
    httpsFirst: 'shared',
    linkMenu: 'shared',
    lockEnabled: 'device',
    lockTimeoutSec: 'device',
    lockUsesSensor: 'device',
    lowBatteryPct: 'shared',
    menu: 'shared',
    newTabSections: 'shared',
    newTabTiles: 'shared',
    privacyControl: 'shared',
    searchTemplate: 'shared',
    statsEnabled: 'device',
    syncCategories: 'device',
    textZoom: 'shared',
    readerTheme: 'shared',
    readerFace: 'shared',
    readerSize: 'device',
    speechSpeed: 'device',
    theme: 'shared',
    toolbar: 'shared',
    webrtcPolicy: 'shared',
    wifiOnly: 'shared',
};

export function isSharedSetting(key: string): key is keyof Settings {
    return SETTING_REACH[key as keyof Settings] === 'shared';
}
