import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageFault } from '../../storage/faults';

/** `partlyDamaged` is for data that opens, but in which the last run met damage. */
export type LaunchState = 'starting' | 'ready' | 'failed' | 'dataTooNew' | 'partlyDamaged' | StorageFault;

export const launch = createSlice({
    name: 'launch',
    initialState: 'starting' as LaunchState,
    reducers: { reached: (_, { payload }: PayloadAction<LaunchState>) => payload },
});
