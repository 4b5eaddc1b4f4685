import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Split, splitShowing } from '../../core/tabs/split';
import type { Tab, TabGroup } from '../../core/tabs/tab';

function byPosition(a: Tab | TabGroup, b: Tab | TabGroup): number {
    return a.position - b.position;
}

export const tabsAdapter = createEntityAdapter<Tab>();
export const groupsAdapter = createEntityAdapter<TabGroup>({ sortComparer: byPosition });

export const tabGroups = createSlice({
    name: 'tabGroups',
    initialState: groupsAdapter.getInitialState(),
    reducers: { loaded: groupsAdapter.setAll, saved: groupsAdapter.setMany, removed: groupsAdapter.removeMany },
});

export const tabs = createSlice({
    name: 'tabs',
    initialState: tabsAdapter.getInitialState({ activeId: null as string | null, split: null as Split | null }),
    reducers: {
        /** It builds the state outright: through a draft, each of hundreds of tabs would slow the start. */
        loaded: (_, { payload }: PayloadAction<Tab[]>) => ({
            ids: payload.map(tab => tab.id),
            entities: Object.fromEntries(payload.map(tab => [tab.id, tab])),
            activeId: null,
            split: null,
        }),
        reopened(state, { payload }: PayloadAction<Tab[]>) {
            tabsAdapter.addMany(state, payload);
            const inOrder = Object.values(state.entities).sort(byPosition);
            state.ids = inOrder.map(tab => tab.id);
        },
        added: tabsAdapter.addOne,
        changed: tabsAdapter.updateOne,
        activated(state, { payload: { id, at } }: PayloadAction<{ id: string; at: number }>) {
            const { split, entities, activeId } = state;
            // The screen as a whole looks incognito or not, so the two kinds never share it.
            const fitsSplit = split && entities[split[0]].incognito === entities[id].incognito;
            state.split = fitsSplit ? splitShowing(split, activeId, id) : null;
            state.activeId = id;
            entities[id].lastActive = at;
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
    extraReducers: builder =>
        builder.addCase(tabGroups.actions.removed, (state, { payload: ids }) => {
            Object.values(state.entities)
                .filter(tab => tab.groupId !== null && ids.includes(tab.groupId))
                .forEach(tab => (tab.groupId = null));
        }),
});
