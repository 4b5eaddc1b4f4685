import { desktopAddressOf } from '../../core/address/editions';
import { selectShownUrl } from '../pages/selectors';
import { openUrl, reload } from '../pages/thunks';
import { shareLink } from '../privacy/links';
import { selectActiveSite } from '../settings/selectors';
import type { Thunk } from '../types';

export function toggleDesktopSite(): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        const { origin, incognito, settings } = selectActiveSite(getState());
        const url = selectShownUrl(getState());
        const wantedUrl = settings.desktop ? url : desktopAddressOf(url);
        await runtime.sites.change(origin, incognito, { desktop: !settings.desktop });
        await runtime.web.setup.applyToAll();
        await dispatch(wantedUrl === url ? reload() : openUrl(wantedUrl));
    };
}

export function sharePage(): Thunk<Promise<void>> {
    return (dispatch, getState) => dispatch(shareLink(selectShownUrl(getState())));
}

export function findInPage(): Thunk<Promise<void>> {
    return (_, getState, { runtime }) => runtime.pageTools.finder.open(getState().tabs.activeId ?? '');
}
