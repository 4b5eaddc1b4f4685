import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LaunchState = 'starting' | 'ready' | 'failed' | 'dataTooNew';

export const launch = createSlice({
    name: 'launch',
    initialState: 'starting' as LaunchState,
    reducers: { reached: (_, { payload }: PayloadAction<LaunchState>) => payload },
});
