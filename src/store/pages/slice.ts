import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ViewSlot } from '../../runtime/pages/livePages';
import type { PageFailure } from '../../runtime/pages/navigator';
import type { Prompt } from '../../runtime/prompts';
import { createMirror } from '../mirror';

/** How a tab's page is doing. None of it is stored. */
export interface PageState {
    /** 1 when nothing is loading. */
    progress: number;
    canGoBack: boolean;
    canGoForward: boolean;
    /** What the user asked for, until it commits or ends. */
    requestedUrl: string | null;
    failure: PageFailure | null;
    blockedCount: number;
    iconUrl: string | null;
    /** The address of a pop-up that was kept shut, for as long as it is on offer. */
    withheldPopup: string | null;
}

export const IDLE_PAGE: PageState = {
    progress: 1,
    canGoBack: false,
    canGoForward: false,
    requestedUrl: null,
    failure: null,
    blockedCount: 0,
    iconUrl: null,
    withheldPopup: null,
};

export const pages = createSlice({
    name: 'pages',
    initialState: {} as Record<string, PageState | undefined>,
    reducers: {
        changed(state, { payload: { tabId, ...changes } }: PayloadAction<{ tabId: string } & Partial<PageState>>) {
            state[tabId] = Object.assign(state[tabId] ?? { ...IDLE_PAGE }, changes);
        },
        released(state, { payload: tabId }: PayloadAction<string>) {
            delete state[tabId];
        },
    },
});

export const views = createMirror<ViewSlot[]>('views', []);
export const prompts = createMirror<Prompt[]>('prompts', []);
