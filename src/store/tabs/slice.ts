import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Split, splitShowing } from '../../core/tabs/split';
import type { Tab } from '../../core/tabs/tab';

export const tabsAdapter = createEntityAdapter<Tab>();

export const tabs = createSlice({
    name: 'tabs',
    initialState: tabsAdapter.getInitialState({ activeId: null as string | null, split: null as Split | null }),
    reducers: {
        restored: tabsAdapter.setAll,
        added: tabsAdapter.addOne,
        changed: tabsAdapter.updateOne,
        activated(state, { payload: { id, at } }: PayloadAction<{ id: string; at: number }>) {
            const { split, entities, activeId } = state;
            // The screen as a whole looks incognito or not, so the two kinds never share it.
            const fitsSplit = split && entities[split[0]].incognito === entities[id].incognito;
            state.split = fitsSplit ? splitShowing(split, activeId, id) : null;
            state.activeId = id;
            tabsAdapter.updateOne(state, { id, changes: { lastActive: at } });
        },
        splitChanged(state, { payload }: PayloadAction<Split | null>) {
            state.split = payload;
        },
        closed(state, { payload: ids }: PayloadAction<string[]>) {
            tabsAdapter.removeMany(state, ids);
            if (state.split?.some(id => ids.includes(id))) {
                state.split = null;
            }
            if (state.activeId !== null && ids.includes(state.activeId)) {
                state.activeId = null;
            }
        },
    },
});
