import uuid from 'react-native-uuid';
import { keptPageOf } from '../../core/assistant/chat';
import type { AiModel } from '../../core/assistant/model';
import { copyPage, type PageCopy } from '../../core/assistant/pageCopy';
import { systemTextOf } from '../../core/assistant/prompts';
import type { Responder } from '../../runtime/assistant/chats';
import { notice } from '../notice/slice';
import { selectIsIncognito } from '../tabs/selectors';
import type { Thunk } from '../types';
import { selectOfferedPage, selectPageUrl, selectSheet, selectThread, selectUsesKeptPage } from './selectors';
import { changeSheet } from './sheet';

function responderFor(model: AiModel): Thunk<Responder> {
    return (_, getState, { services }) => {
        const { assistant, settings } = getState();
        const { promptId } = selectSheet(getState());
        const language = settings.assistantLanguage || `the language of the locale ${services.shell.language()}`;
        return { model, promptId, systemText: systemTextOf(promptId, assistant.prompts, language) };
    };
}

/** Null, with a notice, if the page has no text or is no longer the one that the user saw when they tapped. */
function copyShownPage(): Thunk<Promise<PageCopy | null>> {
    return async (dispatch, getState, { runtime, t }) => {
        const { activeId } = getState().tabs;
        const pageUrl = selectPageUrl(getState());
        const text = activeId === null ? null : await runtime.reader.textOf(activeId);
        const page = text && copyPage(text);
        if (page?.words && page.url === pageUrl && getState().tabs.activeId === activeId) {
            return page;
        }
        dispatch(notice.actions.shown({ text: t('assistant.noText') }));
        return null;
    };
}

function ask(model: AiModel, text: string, page: PageCopy | null): Thunk<Promise<boolean>> {
    return (dispatch, getState, { runtime }) => {
        const chatId = selectThread(getState())?.id ?? uuid.v4();
        const incognito = selectIsIncognito(getState());
        dispatch(changeSheet({ chatId }));
        return runtime.assistant.chats.ask({ chatId, incognito, text, page }, dispatch(responderFor(model)));
    };
}

function summarise(model: AiModel): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime, t }) => {
        const { activeId } = getState().tabs;
        const page = await dispatch(copyShownPage());
        const thread = page && (await runtime.assistant.chats.openAbout(page.url, selectIsIncognito(getState())));
        if (page && getState().tabs.activeId === activeId) {
            const chatId = thread?.id ?? null;
            dispatch(changeSheet({ pageUrl: page.url, chatId, promptId: 'summary', sendsPage: true }));
            await dispatch(ask(model, t('assistant.summaryQuestion'), page));
        }
    };
}

function send(model: AiModel): Thunk<Promise<void>> {
    return async (dispatch, getState) => {
        const state = getState();
        const { draft, sendsPage } = selectSheet(state);
        let page: PageCopy | null = null;
        if (sendsPage && selectOfferedPage(state) !== null) {
            page = selectUsesKeptPage(state) ? keptPageOf(selectThread(state)) : await dispatch(copyShownPage());
            if (!page) {
                return;
            }
        }
        const isAsked = draft.trim() !== '' && (await dispatch(ask(model, draft.trim(), page)));
        if (isAsked && selectSheet(getState()).draft === draft) {
            dispatch(changeSheet({ draft: '' }));
        }
    };
}

function retry(model: AiModel): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        const thread = selectThread(getState());
        await (thread && runtime.assistant.chats.retry(thread.id, dispatch(responderFor(model))));
    };
}

/** What the user can ask of a model. Nothing else sends a chat anywhere. */
export const ERRANDS = { summarise, send, retry };
export type Errand = keyof typeof ERRANDS;
