import { combineReducers } from '@reduxjs/toolkit';
import type { Activity, Download } from '../../core/downloads/download';
import type { Offer } from '../../runtime/downloads/offers';
import { createMirror } from '../mirror';

export const downloadList = createMirror<Download[]>('downloadList', []);
export const downloadActivity = createMirror<Record<string, Activity | undefined>>('downloadActivity', {});
export const downloadOffers = createMirror<Offer[]>('downloadOffers', []);

export const downloads = combineReducers({
    all: downloadList.reducer,
    activity: downloadActivity.reducer,
    offers: downloadOffers.reducer,
});
