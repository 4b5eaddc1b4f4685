import uuid from 'react-native-uuid';
import { destinationOf, destinationOfShared } from '../../core/address/input';
import { BLANK_URL, isWebUrl, NEW_TAB_URL } from '../../core/address/url';
import type { Tab } from '../../core/tabs/tab';
import type { Handover } from '../../services/shell';
import { notice } from '../notice/slice';
import { attempt } from '../notice/thunks';
import { browserWanted } from '../overlay/slice';
import { pages } from '../pages/slice';
import type { State, Thunk } from '../types';
import { selectActiveTab, selectRecentTabs, selectShownIds, selectTab, selectTabs } from './selectors';
import { tabGroups, tabs } from './slice';

export interface NewTab extends Partial<Omit<Tab, 'lastActive' | 'position'>> {
    inBackground?: boolean;
}

/** Only a page in view can be pictured, so this comes before whatever hides it. Nothing waits for it. */
export function photographShownTabs(): Thunk {
    return (_, getState, { runtime, services }) => {
        for (const id of selectShownIds(getState())) {
            if (selectTab(getState(), id)?.url !== NEW_TAB_URL) {
                runtime.keepsakes
                    .renew(id, 'thumbnail')
                    .catch(error => services.logger.error('A tab could not be pictured', error));
            }
        }
    };
}

/** Gives a sleeping tab its web view and its history back. */
export function wakeTab(id: string): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime: { web, keepsakes } }) => {
        const tab = selectTab(getState(), id);
        if (!tab || web.pages.get(id)) {
            return;
        }
        dispatch(pages.actions.released(id));
        const savedState = (): Promise<string | null> => keepsakes.load(tab, 'state');
        if (isWebUrl(tab.url)) {
            web.navigator.wake(tab, tab.url, savedState);
        } else if ((await savedState()) !== null && selectTab(getState(), id)) {
            // The new tab page needs a web view only if there are pages to go back to.
            web.navigator.wake(tab, BLANK_URL, savedState);
        }
    };
}

export function activateTab(id: string): Thunk {
    return (dispatch, getState, { services }) => {
        if (!selectTab(getState(), id)) {
            return;
        }
        if (!selectShownIds(getState()).includes(id)) {
            dispatch(photographShownTabs());
        }
        void dispatch(attempt(wakeTab(id)));
        dispatch(tabs.actions.activated({ id, at: services.clock.now() }));
    };
}

/** Every tab starts here. Null if it was to be incognito, and this phone cannot keep one apart. */
export function openTab({ inBackground, ...given }: NewTab = {}): Thunk<Tab | null> {
    return (dispatch, getState, { runtime, services, t }) => {
        if (given.incognito && !runtime.web.port.capabilities.profiles) {
            dispatch(notice.actions.shown({ text: t('tabs.incognito.unavailable') }));
            return null;
        }
        const blank = { url: NEW_TAB_URL, title: '', groupId: null, openerId: null, incognito: false };
        const [last] = selectTabs(getState()).slice(-1);
        const position = (last?.position ?? 0) + 1;
        const tab = { id: uuid.v4(), ...blank, ...given, position, lastActive: services.clock.now() };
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

/** Activates a tab, and clears away whatever lies over the browser. */
export function showTab(id: string): Thunk {
    return dispatch => {
        dispatch(activateTab(id));
        dispatch(browserWanted());
    };
}

export function showNewTab(given: NewTab): Thunk {
    return dispatch => {
        if (dispatch(openTab(given))) {
            dispatch(browserWanted());
        }
    };
}

export function openInBackground(given: NewTab): Thunk {
    return (dispatch, _, { t }) => {
        const tab = dispatch(openTab({ ...given, inBackground: true }));
        if (tab) {
            const run = (): void => dispatch(showTab(tab.id));
            dispatch(
                notice.actions.shown({ text: t('tabs.openedInBackground'), action: { label: t('tabs.show'), run } }),
            );
        }
    };
}

/** The opener, else the other pane, else the tab last used. Closing a normal tab never uncovers an incognito one. */
function successorOf(state: State, active: Tab, closing: Set<string>): string | undefined {
    const recent = [...selectRecentTabs(state, active.incognito), ...selectRecentTabs(state, false)];
    const related = [active.openerId, ...selectShownIds(state)].map(id => selectTab(state, id));
    return [...related, ...recent].find(tab => tab && !closing.has(tab.id))?.id;
}

/** Closes tabs for good, with their history and thumbnails. The last one leaves the new tab page, with no tab. */
export function closeTabs(ids: string[]): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime: { web } }) => {
        const active = selectActiveTab(getState());
        const hasIncognito = (): boolean => selectTabs(getState()).some(tab => tab.incognito);
        const hadIncognito = hasIncognito();
        const successor = active && ids.includes(active.id) && successorOf(getState(), active, new Set(ids));
        ids.forEach(id => web.pages.release(id));
        // First, so that a pop-up in a pane hands that pane back to its opener.
        if (successor) {
            dispatch(activateTab(successor));
        }
        dispatch(tabs.actions.closed(ids));
        if (hadIncognito && !hasIncognito()) {
            const unjudgedPopups = web.pages.all().filter(page => page.incognito);
            unjudgedPopups.forEach(page => web.pages.release(page.tabId));
            await web.pages.endIncognito();
        }
    };
}

/** Only the tabs in view get a web view. The others start asleep. */
export function restoreTabs(): Thunk<Promise<void>> {
    return async (dispatch, getState, { storage }) => {
        const stored = await storage.tabs.load();
        // What a page made for itself, such as a blob, ended with that page.
        const restorable = stored.tabs.map(tab => (isWebUrl(tab.url) ? tab : { ...tab, url: NEW_TAB_URL, title: '' }));
        dispatch(tabGroups.actions.loaded(stored.groups));
        dispatch(tabs.actions.loaded(restorable));
        const shown = selectTab(getState(), stored.activeId) ?? selectRecentTabs(getState(), false)[0];
        const [first, second] = stored.paneIds.filter(id => selectTab(getState(), id));
        if (second && stored.paneIds.includes(shown.id)) {
            dispatch(tabs.actions.splitChanged([first, second]));
            stored.paneIds.forEach(id => dispatch(activateTab(id)));
        }
        dispatch(shown ? activateTab(shown.id) : openTab());
    };
}

export function openHandover({ kind, text }: Handover): Thunk {
    return (dispatch, getState) => {
        if (text.trim() === '' || (kind === 'link' && !isWebUrl(text))) {
            return;
        }
        const url = (kind === 'text' ? destinationOfShared : destinationOf)(text, getState().settings.searchTemplate);
        dispatch(showNewTab({ url }));
    };
}
