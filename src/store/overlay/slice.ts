import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What lies over the browser screen, one at a time. */
export type Overlay =
    | { kind: 'address' }
    | { kind: 'assistant' }
    | { kind: 'menu' }
    | { kind: 'report' }
    | { kind: 'split' }
    | { kind: 'textSize' };

/** Something is to be shown in the browser, so every screen and sheet above it has to go. */
export const browserWanted = createAction('browserWanted');

export const overlay = createSlice({
    name: 'overlay',
    initialState: null as Overlay | null,
    reducers: {
        opened: (_, { payload }: PayloadAction<Overlay>) => payload,
        closed: () => null,
    },
    extraReducers: builder => builder.addCase(browserWanted, () => null),
});
