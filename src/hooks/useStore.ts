import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { attempt } from '../store/notice/thunks';
import type { Dispatch, State, Thunk } from '../store/types';

export const useAppSelector = useSelector.withTypes<State>();
export const useAppDispatch = useDispatch.withTypes<Dispatch>();

/** Runs a thunk or any other function for the user, who is told if it fails. Gives whether it worked. */
export function useAttempt(): (action: Thunk<unknown>) => Promise<boolean> {
    const dispatch = useAppDispatch();
    return useCallback(action => dispatch(attempt(action)), [dispatch]);
}
