import { keptPageOf, type Thread } from '../../core/assistant/chat';
import { linkToParagraph, type PageCopy } from '../../core/assistant/pageCopy';
import { notice } from '../notice/slice';
import { browserWanted, overlay } from '../overlay/slice';
import { selectIsIncognito } from '../tabs/selectors';
import { openTab } from '../tabs/thunks';
import type { Thunk } from '../types';
import { selectPageUrl, selectSheet } from './selectors';
import { sheets, type SheetState } from './slice';

export function changeSheet(changes: Partial<SheetState>): Thunk {
    return (dispatch, getState) => {
        dispatch(sheets.actions.changed({ incognito: selectIsIncognito(getState()), changes }));
    };
}

/** Puts a chat in the sheet once it is read, or a new one if there is none. */
function turnTo(reading: Promise<Thread | undefined> | undefined): Thunk<Promise<void>> {
    return async (dispatch, getState) => {
        const incognito = selectIsIncognito(getState());
        const pageUrl = selectPageUrl(getState());
        const thread = await reading;
        const { id: chatId = null, modelId = null, promptId = null } = thread ?? {};
        const sendsPage = !thread || keptPageOf(thread) !== null;
        dispatch(sheets.actions.changed({ incognito, changes: { pageUrl, chatId, modelId, promptId, sendsPage } }));
    };
}

/** Over the same page the sheet comes back as it was left. Over another it shows that page's chat. */
export function openAssistant(): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        const state = getState();
        const pageUrl = selectPageUrl(state);
        if (pageUrl !== selectSheet(state).pageUrl) {
            const { chats } = runtime.assistant;
            await dispatch(turnTo(pageUrl === null ? undefined : chats.openAbout(pageUrl, selectIsIncognito(state))));
        }
        dispatch(overlay.actions.opened({ kind: 'assistant' }));
    };
}

export function openChat(id: string): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime }) => {
        await dispatch(turnTo(runtime.assistant.chats.open(id)));
        dispatch(browserWanted());
        dispatch(overlay.actions.opened({ kind: 'assistant' }));
    };
}

export function chooseModel(id: string): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime }) => {
        dispatch(changeSheet({ modelId: id }));
        await runtime.settings.change({ assistantModelId: id });
    };
}

export function openFromChat(url: string): Thunk {
    return (dispatch, getState) => {
        dispatch(browserWanted());
        dispatch(openTab({ url, incognito: selectIsIncognito(getState()) }));
    };
}

/** Shows the paragraph that a reply cites: in the tab if that is on the page, else in a new one. */
export function showParagraph(page: PageCopy, index: number): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime, t }) => {
        const { activeId } = getState().tabs;
        if (activeId === null || page.url !== selectPageUrl(getState())) {
            dispatch(openFromChat(linkToParagraph(page, index)));
            return;
        }
        dispatch(overlay.actions.closed());
        if (!(await runtime.reader.reveal(activeId, { index, opening: page.openings[index] }))) {
            dispatch(notice.actions.shown({ text: t('assistant.paragraphGone') }));
        }
    };
}
