import * as v from 'valibot';
import { commonOriginOf } from './address/editions';
import { plainUrlOf } from './privacy/addresses';
import { PROTECTIONS } from './privacy/protections';

export const CHOICES = ['ask', 'allow', 'block'] as const;
export const DEVICE_PERMISSIONS = ['camera', 'microphone', 'location', 'protectedMedia'] as const;

const SiteSettingsSchema = v.object({
    ...v.entriesFromList(DEVICE_PERMISSIONS, v.picklist(CHOICES)),
    ...v.entriesFromList(PROTECTIONS, v.boolean()),
    popups: v.picklist(CHOICES),
    adblock: v.boolean(),
    desktop: v.boolean(),
});

/** Only what differs from the defaults is kept for an origin. */
export const SiteOverridesSchema = v.partial(SiteSettingsSchema);

export type SiteSettings = v.InferOutput<typeof SiteSettingsSchema>;
export type SiteOverrides = Partial<SiteSettings>;
export type OverridesByOrigin = Record<string, SiteOverrides | undefined>;

export interface AllSiteOverrides {
    saved: OverridesByOrigin;
    /** Choices made in incognito tabs. They lie over the saved ones there, and end with the last such tab. */
    incognito: OverridesByOrigin;
}

/** A site that got the camera or the location unasked in incognito would know who has come. */
function keptUnder(all: AllSiteOverrides, origin: string, incognito: boolean): SiteOverrides {
    const saved = { ...all.saved[origin] };
    if (!incognito) {
        return saved;
    }
    DEVICE_PERMISSIONS.filter(name => saved[name] === 'allow').forEach(name => delete saved[name]);
    return { ...saved, ...all.incognito[origin] };
}

/** `desktop` is kept under the origin that a site's editions have in common, and `httpsFirst` under the http one. */
export function overridesFor(all: AllSiteOverrides, origin: string, incognito: boolean): SiteOverrides {
    const { desktop = false } = keptUnder(all, commonOriginOf(origin), incognito);
    const { httpsFirst = true } = keptUnder(all, plainUrlOf(origin), incognito);
    return { ...keptUnder(all, origin, incognito), desktop, httpsFirst };
}
