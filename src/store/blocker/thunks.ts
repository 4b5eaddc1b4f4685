import { reload } from '../pages/thunks';
import { selectActiveSite } from '../settings/selectors';
import type { Thunk } from '../types';

/** The page is reloaded, since what it has loaded or been refused cannot be undone. */
export function setSiteBlocking(adblock: boolean): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        const { origin, incognito } = selectActiveSite(getState());
        await runtime.sites.change(origin, incognito, { adblock });
        await runtime.web.setup.applyToAll();
        await dispatch(reload());
    };
}
