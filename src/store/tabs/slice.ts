import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tab } from '../../core/tabs/tab';

export const tabsAdapter = createEntityAdapter<Tab>();

export const tabs = createSlice({
    name: 'tabs',
    initialState: tabsAdapter.getInitialState({ activeId: null as string | null }),
    reducers: {
        restored: tabsAdapter.setAll,
        added: tabsAdapter.addOne,
        changed: tabsAdapter.updateOne,
        activated(state, { payload: { id, at } }: PayloadAction<{ id: string; at: number }>) {
            state.activeId = id;
            tabsAdapter.updateOne(state, { id, changes: { lastActive: at } });
        },
        closed(state, { payload: ids }: PayloadAction<string[]>) {
            tabsAdapter.removeMany(state, ids);
            if (state.activeId !== null && ids.includes(state.activeId)) {
                state.activeId = null;
            }
        },
    },
});
