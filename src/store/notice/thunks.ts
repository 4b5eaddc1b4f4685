import { storageFaultOf } from '../../storage/faults';
import type { Thunk } from '../types';
import { notice } from './slice';

export function reportFailure(error: unknown): Thunk {
    return (dispatch, _, { services, t }) => {
        services.logger.error('An action failed', error);
        dispatch(notice.actions.shown({ text: t(`common.${storageFaultOf(error) ?? 'failed'}`) }));
    };
}

export function copyText(text: string): Thunk<Promise<void>> {
    return async (dispatch, _, { services, t }) => {
        await services.sharing.copy(text);
        dispatch(notice.actions.shown({ text: t('common.copied') }));
    };
}

/** Runs what the user asked for, and tells them if it failed. Gives whether it worked. */
export function attempt(action: Thunk<unknown>): Thunk<Promise<boolean>> {
    return async dispatch => {
        try {
            await dispatch(action);
            return true;
        } catch (error) {
            dispatch(reportFailure(error));
            return false;
        }
    };
}
