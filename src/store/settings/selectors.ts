import { createSelector } from '@reduxjs/toolkit';
import { SITE_DEFAULTS } from '../../constants/defaults';
import { originOf } from '../../core/address/url';
import { overridesFor } from '../../core/sites';
import { LAST_RESULT_ONLY } from '../lastResultOnly';
import { selectShownUrl } from '../pages/selectors';
import { selectActiveTab } from '../tabs/selectors';
import type { State } from '../types';

/** The site in the address bar, and its settings. The origin is empty where there is no site. */
export const selectActiveSite = createSelector(
    [(state: State) => state.sites, selectShownUrl, (state: State) => selectActiveTab(state)?.incognito ?? false],
    (all, url, incognito) => {
        const origin = originOf(url);
        return { origin, incognito, settings: { ...SITE_DEFAULTS, ...overridesFor(all, origin, incognito) } };
    },
    LAST_RESULT_ONLY,
);
