import { NEW_TAB_URL } from '../../core/address/url';
import { backStep, openUrl } from '../pages/thunks';
import { selectActiveTab } from '../tabs/selectors';
import type { Thunk } from '../types';

/** Opens a page that a filter list has stopped. */
export function continueTo(url: string): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        runtime.blocker.letThrough(url, selectActiveTab(getState())?.incognito ?? false);
        await dispatch(openUrl(url));
    };
}

export function turnBack(): Thunk<unknown> {
    return (dispatch, getState) => dispatch(backStep(getState()) ?? openUrl(NEW_TAB_URL));
}
