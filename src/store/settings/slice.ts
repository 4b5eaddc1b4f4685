import { DEFAULTS } from '../../constants/defaults';
import type { AllSiteOverrides } from '../../core/sites';
import { createMirror } from '../mirror';

export const settings = createMirror('settings', DEFAULTS.settings);
export const sites = createMirror<AllSiteOverrides>('sites', { saved: {}, incognito: {} });
