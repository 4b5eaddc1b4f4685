import { NEW_TAB_URL } from '../../core/address/url';
import type { Prompt } from '../../runtime/prompts';
import { selectTab } from '../tabs/selectors';
import type { State } from '../types';
import { IDLE_PAGE, type PageState } from './slice';

export function selectPage(state: State, tabId: string | null = state.tabs.activeId): PageState {
    return (tabId !== null && state.pages[tabId]) || IDLE_PAGE;
}

/** The address of what the user sees. One that is still loading counts only where no other page is in view. */
export function selectUrlShownIn(state: State, tabId: string | null): string {
    const { failure, requestedUrl } = selectPage(state, tabId);
    const url = selectTab(state, tabId)?.url ?? NEW_TAB_URL;
    return failure?.url ?? (url === NEW_TAB_URL ? (requestedUrl ?? url) : url);
}

export function selectShownUrl(state: State): string {
    return selectUrlShownIn(state, state.tabs.activeId);
}

export function selectIsLoading(state: State): boolean {
    return selectPage(state).progress < 1;
}

/** Only the focused page may ask. A dialog cannot wait for that, so the other pane's is shown rather than lost. */
export function selectMayShow({ tabs }: State, { tabId, kind }: Prompt): boolean {
    return tabId === tabs.activeId || (kind === 'dialog' && Boolean(tabs.split?.includes(tabId)));
}

export function selectPrompt(state: State): Prompt | undefined {
    return state.prompts.find(prompt => selectMayShow(state, prompt));
}
