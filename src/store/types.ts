import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import type { Runtime } from '../runtime';
import type { Services } from '../services';
import type { Storage } from '../storage';
import type { reducer } from './reducer';

/** Every thunk's extra argument. */
export interface Environment {
    runtime: Runtime;
    storage: Storage;
    services: Services;
    t: TFunction;
}

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, Environment, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, State, Environment, UnknownAction>;

/** What a domain is given to tie itself to the runtimes and to storage. */
export interface Wiring extends Environment {
    dispatch: Dispatch;
    getState(): State;
    listen: TypedStartListening<State, Dispatch>;
}
