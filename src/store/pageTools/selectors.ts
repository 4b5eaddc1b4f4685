import { isWebUrl } from '../../core/address/url';
import type { Security } from '../../runtime/pageTools/connections';
import { selectPage, selectShownUrl } from '../pages/selectors';
import type { State } from '../types';

/** Nothing is claimed for an address that has not loaded, or has failed. */
export function selectSecurity(state: State): Security | undefined {
    return selectPage(state).failure ? undefined : state.connections[state.tabs.activeId ?? ''];
}

export function selectShowsSite(state: State): boolean {
    return selectSecurity(state) !== undefined;
}

export function selectHasWebAddress(state: State): boolean {
    return isWebUrl(selectShownUrl(state));
}
