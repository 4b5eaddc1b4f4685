import { combineReducers } from '@reduxjs/toolkit';
import { NO_OWN_RULES } from '../../core/blocker/customRules';
import type { FilterList } from '../../core/filters/list';
import type { Diagnosis } from '../../runtime/blocker/troubleshooter';
import { createMirror } from '../mirror';

export const filterLists = createMirror<FilterList[]>('filterLists', []);
export const fetching = createMirror<string[]>('fetchingLists', []);
export const customRules = createMirror('customRules', NO_OWN_RULES);
export const diagnosis = createMirror<Diagnosis | null>('diagnosis', null);
export const weeklyCount = createMirror<number | null>('weeklyCount', null);

export const blockerReducer = combineReducers({
    lists: filterLists.reducer,
    fetching: fetching.reducer,
    customRules: customRules.reducer,
    diagnosis: diagnosis.reducer,
    weeklyCount: weeklyCount.reducer,
});
