import * as v from 'valibot';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const ACCENTS = ['teal', 'blue', 'violet', 'rose', 'orange', 'slate'] as const;

export type ThemeMode = (typeof THEME_MODES)[number];
export type Accent = (typeof ACCENTS)[number];

export const SearchTemplate = v.pipe(v.string(), v.regex(/^https?:\/\/[^\s/?#%]+[/?#]\S*%s/i));

/** What each setting may hold. The first values are in constants/defaults.ts. */
export const SettingsSchema = v.object({
    homePage: v.pipe(v.string(), v.regex(/^(https?:\/\/|about:(newtab|blank)$)/)),
    searchTemplate: SearchTemplate,
    theme: v.picklist(THEME_MODES),
    accent: v.picklist(ACCENTS),
    toolbar: v.array(v.string()),
    menu: v.array(v.string()),
    blockingEnabled: v.boolean(),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
