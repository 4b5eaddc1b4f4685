import { createSelector } from '@reduxjs/toolkit';
import { hostOf } from '../../core/address/url';
import type { State } from '../types';

/** The origins on which blocking is off, by host. Choices made in incognito are not among them. */
export const selectAllowedSites = createSelector([(state: State) => state.sites.saved], saved =>
    Object.keys(saved)
        .filter(origin => saved[origin]?.adblock === false)
        .map(origin => ({ origin, order: `${hostOf(origin).replace(/^www\./, '')} ${origin}` }))
        .sort((a, b) => (a.order < b.order ? -1 : 1))
        .map(({ origin }) => origin),
);
