import uuid from 'react-native-uuid';
import { destinationOf, destinationOfShared } from '../../core/address/input';
import { isWebUrl, NEW_TAB_URL } from '../../core/address/url';
import type { Tab } from '../../core/tabs/tab';
import type { Handover } from '../../services/shell';
import { notice } from '../notice/slice';
import { browserWanted } from '../overlay/slice';
import type { Thunk } from '../types';
import { selectActiveTab, selectTab, selectTabs } from './selectors';
import { tabs } from './slice';

export interface NewTab extends Partial<Omit<Tab, 'lastActive'>> {
    inBackground?: boolean;
}

export function activateTab(id: string): Thunk {
    return (dispatch, getState, { runtime, storage, services }) => {
        const tab = selectTab(getState(), id);
        if (!tab) {
            return;
        }
        if (isWebUrl(tab.url)) {
            runtime.web.navigator.wake(tab, tab.url, () => storage.tabs.loadState(id));
        }
        dispatch(tabs.actions.activated({ id, at: services.clock.now() }));
    };
}

/** Every tab starts here. Null if it was to be incognito, and this phone cannot keep one apart. */
export function openTab({ inBackground, ...given }: NewTab = {}): Thunk<Tab | null> {
    return (dispatch, _, { runtime, services, t }) => {
        if (given.incognito && !runtime.web.port.capabilities.profiles) {
            dispatch(notice.actions.shown({ text: t('tabs.incognito.unavailable') }));
            return null;
        }
        const blank = { url: NEW_TAB_URL, title: '', groupId: null, openerId: null, incognito: false };
        const tab = { id: uuid.v4(), ...blank, ...given, lastActive: services.clock.now() };
        dispatch(tabs.actions.added(tab));
        // A pop-up comes with its page already on the way.
        if (tab.url !== NEW_TAB_URL && !runtime.web.pages.get(tab.id)) {
            void runtime.web.navigator.open(tab, tab.url);
        }
        if (!inBackground) {
            dispatch(activateTab(tab.id));
        }
        return tab;
    };
}

export function openInBackground(given: NewTab): Thunk {
    return (dispatch, _, { t }) => {
        const tab = dispatch(openTab({ ...given, inBackground: true }));
        if (tab) {
            const run = (): void => {
                dispatch(activateTab(tab.id));
                dispatch(browserWanted());
            };
            dispatch(
                notice.actions.shown({ text: t('tabs.openedInBackground'), action: { label: t('tabs.show'), run } }),
            );
        }
    };
}

/** Shows `preferred` if there is such a tab, else the one last used, else a new one. */
function showBestTab(preferred: string | null): Thunk {
    return (dispatch, getState) => {
        const [latest] = [...selectTabs(getState())].sort((a, b) => b.lastActive - a.lastActive);
        const tab = selectTab(getState(), preferred) ?? latest;
        dispatch(tab ? activateTab(tab.id) : openTab());
    };
}

export function closeTabs(ids: string[]): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        const active = selectActiveTab(getState());
        const hasIncognito = (): boolean => selectTabs(getState()).some(tab => tab.incognito);
        const hadIncognito = hasIncognito();
        ids.forEach(id => runtime.web.pages.release(id));
        dispatch(tabs.actions.closed(ids));
        if (active && ids.includes(active.id)) {
            dispatch(showBestTab(active.openerId));
        }
        if (hadIncognito && !hasIncognito()) {
            await runtime.web.pages.endIncognito();
        }
    };
}

export function restoreTabs(): Thunk<Promise<void>> {
    return async (dispatch, _, { storage }) => {
        const stored = await storage.tabs.load();
        // What a page made for itself, such as a blob, ended with that page.
        const restorable = stored.tabs.map(tab => (isWebUrl(tab.url) ? tab : { ...tab, url: NEW_TAB_URL, title: '' }));
        dispatch(tabs.actions.restored(restorable));
        dispatch(showBestTab(stored.activeId));
    };
}

export function openHandover({ kind, text }: Handover): Thunk {
    return (dispatch, getState) => {
        if (text.trim() === '' || (kind === 'link' && !isWebUrl(text))) {
            return;
        }
        const url = (kind === 'text' ? destinationOfShared : destinationOf)(text, getState().settings.searchTemplate);
        dispatch(openTab({ url }));
        dispatch(browserWanted());
    };
}
