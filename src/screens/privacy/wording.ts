import type { TFunction } from 'i18next';
import type { IconName } from '../../constants/icons';
import { type Protection, PROTECTIONS } from '../../core/privacy/protections';
import type { SiteOverrides, SiteSettings } from '../../core/sites';

export const SETTING_ICONS: Record<keyof SiteSettings, IconName> = {
    camera: 'camera',
    microphone: 'microphone',
    location: 'location',
    protectedMedia: 'video',
    popups: 'popup',
    adblock: 'shield',
    desktop: 'desktop',
    blockThirdPartyCookies: 'cookie',
    httpsFirst: 'lock',
    cleanLinks: 'link',
    privacyControl: 'globe',
    limitWebRtc: 'connections',
};

function isProtection(name: string): name is Protection {
    return PROTECTIONS.some(protection => protection === name);
}

export function nameOfSetting(setting: keyof SiteSettings, t: TFunction): string {
    return isProtection(setting) ? t(`privacy.protections.names.${setting}`) : t(`privacy.sites.names.${setting}`);
}

export function overridesInWords(overrides: SiteOverrides, t: TFunction): string {
    return Object.entries(overrides)
        .map(([setting, value]) =>
            t('privacy.sites.override', {
                name: nameOfSetting(setting as keyof SiteSettings, t),
                value:
                    typeof value === 'string'
                        ? t(`privacy.sites.choices.${value}`)
                        : t(value ? 'common.on' : 'common.off'),
            }),
        )
        .join(' · ');
}

/** A remedy for a broken page is a protection to lift, or else a filter rule, which is shown as written. */
export function remedyInWords(remedy: string, t: TFunction): string {
    return isProtection(remedy) ? t('privacy.protections.lifted', { name: nameOfSetting(remedy, t) }) : remedy;
}
