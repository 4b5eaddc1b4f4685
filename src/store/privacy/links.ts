import { displayUrl } from '../../core/address/display';
import { originOf } from '../../core/address/url';
import { withoutTracking } from '../../core/privacy/addresses';
import { copyText } from '../notice/thunks';
import { selectIsIncognito } from '../tabs/selectors';
import type { Thunk } from '../types';

/** An address as others are to get it: with no password, and no tracking unless its site is excepted. */
function outgoing(url: string): Thunk<string> {
    return (_, getState, { runtime }) => {
        const site = runtime.sites.of(originOf(url), selectIsIncognito(getState()));
        return displayUrl(getState().settings.cleanLinks && site.cleanLinks ? withoutTracking(url) : url);
    };
}

export function copyLink(url: string): Thunk<Promise<void>> {
    return dispatch => dispatch(copyText(dispatch(outgoing(url))));
}

export function shareLink(url: string): Thunk<Promise<void>> {
    return (dispatch, _, { services }) => services.sharing.share(dispatch(outgoing(url)));
}
