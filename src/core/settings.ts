import * as v from 'valibot';
import { DOWNLOAD_SETTINGS } from './downloads/rules';
import { LOCK_SETTINGS } from './lock/rules';
import { DATA_KINDS } from './privacy/dataKinds';
import { PROTECTION_SETTINGS } from './privacy/protections';
import { READER_SETTINGS } from './reader/settings';
import { CATEGORIES } from './sync/records';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const ACCENTS = ['teal', 'blue', 'violet', 'rose', 'orange', 'slate'] as const;
/** In percent. */
export const TEXT_ZOOMS = [70, 80, 90, 100, 110, 125, 150, 175, 200];

export type Accent = (typeof ACCENTS)[number];

export const SearchTemplate = v.pipe(v.string(), v.regex(/^https?:\/\/[^\s/?#%]+[/?#]\S*%s/i));

export const SHORTCUT_LIMIT = 48;

const ShortcutSchema = v.object({ title: v.string(), url: v.pipe(v.string(), v.regex(/^https?:\/\//)) });

/** A tile of the new tab page. */
export type Shortcut = v.InferOutput<typeof ShortcutSchema>;

/** What each setting may hold. The first values are in constants/defaults.ts. */
export const SettingsSchema = v.object({
    homePage: v.pipe(v.string(), v.regex(/^(https?:\/\/|about:(newtab|blank)$)/)),
    searchTemplate: SearchTemplate,
    theme: v.picklist(THEME_MODES),
    accent: v.picklist(ACCENTS),
    textZoom: v.picklist(TEXT_ZOOMS),
    toolbar: v.array(v.string()),
    menu: v.array(v.string()),
    linkMenu: v.array(v.string()),
    newTabSections: v.array(v.string()),
    newTabTiles: v.pipe(v.array(ShortcutSchema), v.maxLength(SHORTCUT_LIMIT)),
    syncCategories: v.array(v.picklist(CATEGORIES)),
    assistantModelId: v.nullable(v.string()),
    /** As the user typed it. Empty stands for the phone's. */
    assistantLanguage: v.string(),
    blockingEnabled: v.boolean(),
    clearOnExit: v.array(v.picklist(DATA_KINDS)),
    ...PROTECTION_SETTINGS,
    statsEnabled: v.boolean(),
    ...DOWNLOAD_SETTINGS,
    ...LOCK_SETTINGS,
    ...READER_SETTINGS,
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
