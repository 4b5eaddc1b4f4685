import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A passing message at the foot of the screen. */
export interface Notice {
    text: string;
    action?: { label: string; run(): unknown };
}

export const notice = createSlice({
    name: 'notice',
    initialState: null as Notice | null,
    reducers: {
        shown: (_, { payload }: PayloadAction<Notice>) => payload,
        dismissed: () => null,
    },
});
