import { createSelector } from '@reduxjs/toolkit';
import { hasEnded } from '../../core/downloads/download';
import type { Offer } from '../../runtime/downloads/offers';
import type { State } from '../types';

/** The unfinished ones in their order in the queue, then the others with the latest first. */
export const selectDownloads = createSelector([(state: State) => state.downloads.all], all => [
    ...all.filter(download => !hasEnded(download)),
    ...all.filter(hasEnded).sort((a, b) => (b.endedAt ?? 0) - (a.endedAt ?? 0)),
]);

export function selectDownloadSpeed(state: State): number {
    return Object.values(state.downloads.activity).reduce((sum, activity) => sum + (activity?.bytesPerSecond ?? 0), 0);
}

export function selectOffer(state: State, tabId: string | null): Offer | undefined {
    return state.downloads.offers.find(offer => offer.tabId === tabId);
}
