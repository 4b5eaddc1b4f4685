import { combineReducers, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Thread } from '../../core/assistant/chat';
import type { AiModel } from '../../core/assistant/model';
import type { SystemPrompt } from '../../core/assistant/prompts';
import { createMirror } from '../mirror';

/** What the sheet shows. It outlives the sheet, so that closing it loses no typed text. */
export interface SheetState {
    /** The page that it was last opened over. */
    pageUrl: string | null;
    chatId: string | null;
    /** The model of the chat in view, until another is picked. */
    modelId: string | null;
    promptId: string | null;
    sendsPage: boolean;
    draft: string;
}

const BLANK: SheetState = { pageUrl: null, chatId: null, modelId: null, promptId: null, sendsPage: true, draft: '' };

export const models = createMirror<AiModel[]>('models', []);
export const systemPrompts = createMirror<SystemPrompt[]>('systemPrompts', []);
export const threads = createMirror<Thread[]>('threads', []);

export const sheets = createSlice({
    name: 'assistantSheets',
    initialState: { normal: BLANK, incognito: BLANK },
    reducers: {
        changed(state, { payload }: PayloadAction<{ incognito: boolean; changes: Partial<SheetState> }>) {
            const kind = payload.incognito ? 'incognito' : 'normal';
            state[kind] = { ...state[kind], ...payload.changes };
        },
        incognitoEnded(state) {
            state.incognito = BLANK;
        },
    },
});

export const assistant = combineReducers({
    models: models.reducer,
    prompts: systemPrompts.reducer,
    sheets: sheets.reducer,
    threads: threads.reducer,
});
