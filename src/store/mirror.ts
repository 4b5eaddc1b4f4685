import { createSlice, type PayloadAction, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import type { Watched } from '../runtime/watched';

export interface Mirror<Value> {
    reducer: Reducer<Value>;
    follow(source: Watched<Value>, dispatch: (action: UnknownAction) => unknown): void;
}

/** A slice that shows a value which a runtime owns. Screens read it here, and change it through that runtime. */
export function createMirror<Value>(name: string, initialState: Value): Mirror<Value> {
    const { reducer, actions } = createSlice({
        name,
        initialState,
        reducers: { changed: (_, { payload }: PayloadAction<{ value: Value }>) => payload.value },
    });
    return {
        reducer,
        follow(source, dispatch) {
            dispatch(actions.changed({ value: source.value }));
            source.watch(value => dispatch(actions.changed({ value })));
        },
    };
}
