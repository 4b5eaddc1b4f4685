import { createSelector } from '@reduxjs/toolkit';
import { isWebUrl } from '../../core/address/url';
import { keptPageOf, type Thread } from '../../core/assistant/chat';
import type { AiModel } from '../../core/assistant/model';
import { chatUrlOf } from '../../core/assistant/pageCopy';
import { LAST_RESULT_ONLY } from '../lastResultOnly';
import { selectShownUrl } from '../pages/selectors';
import { selectShowsSite } from '../pageTools/selectors';
import { selectActiveTab, selectIsIncognito } from '../tabs/selectors';
import type { State } from '../types';
import type { SheetState } from './slice';

export function selectSheet(state: State): SheetState {
    return state.assistant.sheets[selectIsIncognito(state) ? 'incognito' : 'normal'];
}

export function selectThread(state: State): Thread | undefined {
    const { chatId } = selectSheet(state);
    return state.assistant.threads.find(thread => thread.id === chatId);
}

export function selectModel(state: State): AiModel | undefined {
    const { models } = state.assistant;
    const withId = (id: string | null): AiModel | undefined => models.find(model => model.id === id);
    return withId(selectSheet(state).modelId) ?? withId(state.settings.assistantModelId) ?? models[0];
}

/** The page in view, as its chat would name it. Null where no site shows. */
export const selectPageUrl = createSelector(
    [selectShownUrl, selectShowsSite],
    (url, showsSite) => (showsSite && isWebUrl(url) ? chatUrlOf(url) : null),
    LAST_RESULT_ONLY,
);

/** A chat keeps to one page. Away from that page, the copy that it kept stands in. */
export function selectUsesKeptPage(state: State): boolean {
    const pageUrl = selectThread(state)?.pageUrl ?? null;
    return pageUrl !== null && pageUrl !== selectPageUrl(state);
}

/** The name of the page that can go with the next question, if any can. */
export function selectOfferedPage(state: State): string | null {
    const live = { url: selectPageUrl(state), title: selectActiveTab(state)?.title };
    const page = selectUsesKeptPage(state) ? keptPageOf(selectThread(state)) : live;
    return page?.url ? page.title || page.url : null;
}
