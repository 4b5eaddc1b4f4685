import * as v from 'valibot';
import { commonOriginOf } from './address/editions';

const Choice = v.picklist(['ask', 'allow', 'block']);

const SiteSettingsSchema = v.object({
    camera: Choice,
    microphone: Choice,
    location: Choice,
    protectedMedia: Choice,
    popups: Choice,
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

/** `desktop` is kept under the origin that a site's editions have in common. */
export function overridesFor(all: AllSiteOverrides, origin: string, incognito: boolean): SiteOverrides {
    const common = commonOriginOf(origin);
    const { desktop = false } = { ...all.saved[common], ...(incognito && all.incognito[common]) };
    return { ...all.saved[origin], ...(incognito && all.incognito[origin]), desktop };
}
