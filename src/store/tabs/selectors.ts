import { createSelector } from '@reduxjs/toolkit';
import type { Tab } from '../../core/tabs/tab';
import { LAST_RESULT_ONLY } from '../lastResultOnly';
import type { State } from '../types';
import { groupsAdapter, tabsAdapter } from './slice';

export const { selectAll: selectTabs } = tabsAdapter.getSelectors((state: State) => state.tabs);
export const { selectAll: selectGroups } = groupsAdapter.getSelectors((state: State) => state.tabGroups);

export function selectTab(state: State, id: string | null): Tab | undefined {
    return id === null ? undefined : state.tabs.entities[id];
}

export function selectActiveTab(state: State): Tab | undefined {
    return selectTab(state, state.tabs.activeId);
}

export function selectIsIncognito(state: State): boolean {
    return selectActiveTab(state)?.incognito ?? false;
}

export const selectTabsOfKind = createSelector(
    [selectTabs, (_: State, incognito: boolean) => incognito],
    (all, incognito) => all.filter(tab => tab.incognito === incognito),
);

/** The one last used comes first. */
export const selectRecentTabs = createSelector([selectTabsOfKind], all =>
    [...all].sort((a, b) => b.lastActive - a.lastActive),
);

/** The tabs in view: two in split view, else the active one. */
export const selectShownIds = createSelector(
    [(state: State) => state.tabs.split, (state: State) => state.tabs.activeId],
    (split, activeId): string[] => (split ? [...split] : activeId === null ? [] : [activeId]),
    LAST_RESULT_ONLY,
);
