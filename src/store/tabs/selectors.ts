import type { Tab } from '../../core/tabs/tab';
import type { State } from '../types';
import { tabsAdapter } from './slice';

export const { selectAll: selectTabs } = tabsAdapter.getSelectors((state: State) => state.tabs);

export function selectTab(state: State, id: string | null): Tab | undefined {
    return id === null ? undefined : state.tabs.entities[id];
}

export function selectActiveTab(state: State): Tab | undefined {
    return selectTab(state, state.tabs.activeId);
}

export function selectIsIncognito(state: State): boolean {
    return selectActiveTab(state)?.incognito ?? false;
}
