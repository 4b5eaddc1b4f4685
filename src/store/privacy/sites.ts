import { shallowEqual } from 'react-redux';
import { isWebUrl, originOf } from '../../core/address/url';
import type { PlainOffer } from '../../runtime/privacy/addressGuard';
import { notice } from '../notice/slice';
import { selectPage } from '../pages/selectors';
import { pages } from '../pages/slice';
import { openUrl, reload } from '../pages/thunks';
import { selectActiveSite } from '../settings/selectors';
import { selectActiveTab } from '../tabs/selectors';
import { openTab } from '../tabs/thunks';
import type { Thunk } from '../types';

export function continueWithoutHttps({ url, isForm }: PlainOffer, always: boolean): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime, t }) => {
        const tab = selectActiveTab(getState());
        if (!tab) {
            return;
        }
        if (always) {
            await runtime.sites.change(originOf(url), tab.incognito, { httpsFirst: false });
        } else {
            runtime.privacy.addresses.allowPlain(url, tab.incognito);
        }
        if (isForm) {
            dispatch(pages.actions.changed({ tabId: tab.id, failure: null }));
            dispatch(notice.actions.shown({ text: t('privacy.plain.sendAgain') }));
        } else {
            await dispatch(openUrl(url));
        }
    };
}

/** Gives what to call when the editing is over. A reload could lose typed text, so it is only offered. */
export function offerReloadAfterChanges(): Thunk<() => void> {
    return (dispatch, getState, { t }) => {
        const before = selectActiveSite(getState());
        return () => {
            const { origin, settings } = selectActiveSite(getState());
            if (origin === before.origin && !shallowEqual(settings, before.settings)) {
                const action = { label: t('privacy.sites.reload'), run: () => dispatch(reload()) };
                dispatch(notice.actions.shown({ text: t('privacy.sites.needsReload'), action }));
            }
        };
    };
}

export function dismissWithheldPopup(): Thunk {
    return (dispatch, getState) => {
        const tabId = getState().tabs.activeId;
        if (tabId !== null) {
            dispatch(pages.actions.changed({ tabId, withheldPopup: null }));
        }
    };
}

export function openWithheldPopup(always: boolean): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        const opener = selectActiveTab(getState());
        const url = selectPage(getState()).withheldPopup ?? '';
        const { origin, incognito } = selectActiveSite(getState());
        dispatch(dismissWithheldPopup());
        await (always && runtime.sites.change(origin, incognito, { popups: 'allow' }));
        if (opener && isWebUrl(url)) {
            const tab = dispatch(openTab({ incognito, openerId: opener.id, groupId: opener.groupId }));
            await (tab && runtime.web.navigator.openAsStranger(tab, url));
        }
    };
}
