import { destinationOf } from '../../core/address/input';
import { BLANK_URL, NEW_TAB_URL } from '../../core/address/url';
import { withSchemeLeftOpen } from '../../core/privacy/addresses';
import { selectActiveTab, selectTab } from '../tabs/selectors';
import { openTab, wakeTab } from '../tabs/thunks';
import { closeActiveTab } from '../tabs/undo';
import type { State, Thunk } from '../types';
import { selectPage, selectShownUrl } from './selectors';
import { pages } from './slice';

/** Loads an address in the active tab. */
export function openUrl(url: string): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        const tab = selectActiveTab(getState());
        if (!tab) {
            dispatch(openTab({ url }));
        } else if (url !== NEW_TAB_URL) {
            await runtime.web.navigator.open(tab, url);
        } else if (selectShownUrl(getState()) !== NEW_TAB_URL) {
            await runtime.web.navigator.open(tab, BLANK_URL);
        }
    };
}

export function submitAddress(input: string): Thunk<Promise<void>> {
    return async (dispatch, getState) => {
        const { searchTemplate, httpsFirst } = getState().settings;
        if (input.trim() !== '') {
            await dispatch(openUrl((httpsFirst && withSchemeLeftOpen(input)) || destinationOf(input, searchTemplate)));
        }
    };
}

export function goHome(): Thunk<Promise<void>> {
    return (dispatch, getState) => dispatch(openUrl(getState().settings.homePage));
}

export function reload(): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        const { failure } = selectPage(getState());
        const tab = selectActiveTab(getState());
        if (failure?.reason === 'crashed' && failure.url === tab?.url) {
            await dispatch(wakeTab(tab.id));
        } else {
            await (failure ? dispatch(openUrl(failure.url)) : tab && runtime.web.port.commands.reload(tab.id));
        }
    };
}

export function stopLoading(): Thunk<Promise<void>> {
    return async (_, getState, { runtime }) => {
        const tabId = getState().tabs.activeId;
        await (tabId && runtime.web.navigator.stop(tabId));
    };
}

export function goForward(): Thunk<Promise<void>> {
    return async (_, getState, { runtime }) => {
        const tabId = getState().tabs.activeId;
        await (tabId && runtime.web.port.commands.goForward(tabId));
    };
}

/** What Back does now: uncover the page under an error, step through history, or return to the opener. */
export function backStep(state: State): Thunk<unknown> | null {
    const tab = selectActiveTab(state);
    const { failure, canGoBack } = selectPage(state);
    if (!tab) {
        return null;
    }
    if (failure && failure.url !== tab.url && failure.reason !== 'crashed') {
        return dispatch => dispatch(pages.actions.changed({ tabId: tab.id, failure: null }));
    }
    if (canGoBack) {
        return (_dispatch, _getState, { runtime }) => runtime.web.port.commands.goBack(tab.id);
    }
    return selectTab(state, tab.openerId) ? closeActiveTab() : null;
}
