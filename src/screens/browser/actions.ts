import type { NavigationProp } from '@react-navigation/native';
import type { IconName } from '../../constants/icons';
import { isWebUrl } from '../../core/address/url';
import { openAssistant } from '../../store/assistant/sheet';
import { bookmarkPage, selectBookmarkableUrl } from '../../store/library/bookmarks';
import { overlay } from '../../store/overlay/slice';
import { selectPage } from '../../store/pages/selectors';
import { backStep, goForward, goHome } from '../../store/pages/thunks';
import { selectHasWebAddress, selectShowsSite } from '../../store/pageTools/selectors';
import { findInPage, sharePage, toggleDesktopSite } from '../../store/pageTools/thunks';
import { selectActiveSite } from '../../store/settings/selectors';
import { addShortcutToPage } from '../../store/shortcuts/thunks';
import { selectActiveTab, selectIsIncognito } from '../../store/tabs/selectors';
import { tabs } from '../../store/tabs/slice';
import { openTab, photographShownTabs } from '../../store/tabs/thunks';
import { closeActiveTab } from '../../store/tabs/undo';
import type { Dispatch, Environment, State } from '../../store/types';
import type { Routes } from '../routes';

export interface ActionContext extends Environment {
    state: State;
    dispatch: Dispatch;
    navigation: Pick<NavigationProp<Routes>, 'navigate'>;
}

export interface BrowserAction {
    icon: IconName;
    isEnabled?(state: State): boolean;
    /** For an action that switches something on and off. */
    isActive?(state: State): boolean;
    run(context: ActionContext): unknown;
}

function readerAction(icon: IconName, aloud: boolean): BrowserAction {
    return {
        icon,
        isEnabled: selectShowsSite,
        run: ({ state, navigation }) => navigation.navigate('Reader', { tabId: state.tabs.activeId ?? '', aloud }),
    };
}

const REGISTRY = {
    back: {
        icon: 'back',
        isEnabled: state => backStep(state) !== null,
        run({ state, dispatch }) {
            const step = backStep(state);
            return step && dispatch(step);
        },
    },
    forward: {
        icon: 'forward',
        isEnabled: state => selectPage(state).canGoForward,
        run: ({ dispatch }) => dispatch(goForward()),
    },
    home: { icon: 'home', run: ({ dispatch }) => dispatch(goHome()) },
    assistant: { icon: 'assistant', run: ({ dispatch }) => dispatch(openAssistant()) },
    menu: { icon: 'menu', run: ({ dispatch }) => dispatch(overlay.actions.opened({ kind: 'menu' })) },
    tabs: {
        icon: 'tabs',
        run({ dispatch, navigation }) {
            dispatch(photographShownTabs());
            navigation.navigate('Tabs');
        },
    },
    newTab: {
        icon: 'newTab',
        run: ({ state, dispatch }) => dispatch(openTab({ incognito: selectIsIncognito(state) })),
    },
    closeTab: {
        icon: 'close',
        isEnabled: state => state.tabs.activeId !== null,
        run: ({ dispatch }) => dispatch(closeActiveTab()),
    },
    split: {
        icon: 'split',
        isEnabled: state => state.tabs.activeId !== null,
        isActive: state => state.tabs.split !== null,
        run: ({ state, dispatch }) =>
            dispatch(state.tabs.split ? tabs.actions.splitChanged(null) : overlay.actions.opened({ kind: 'split' })),
    },
    shortcut: {
        icon: 'shortcuts',
        isEnabled: state => isWebUrl(selectActiveTab(state)?.url ?? ''),
        run: ({ dispatch }) => dispatch(addShortcutToPage()),
    },
    incognito: { icon: 'incognito', run: ({ dispatch }) => dispatch(openTab({ incognito: true })) },
    share: { icon: 'share', isEnabled: selectHasWebAddress, run: ({ dispatch }) => dispatch(sharePage()) },
    desktop: {
        icon: 'desktop',
        isEnabled: selectHasWebAddress,
        isActive: state => selectActiveSite(state).settings.desktop,
        run: ({ dispatch }) => dispatch(toggleDesktopSite()),
    },
    reader: readerAction('reader', false),
    readAloud: readerAction('speak', true),
    find: { icon: 'find', isEnabled: selectShowsSite, run: ({ dispatch }) => dispatch(findInPage()) },
    textSize: { icon: 'textSize', run: ({ dispatch }) => dispatch(overlay.actions.opened({ kind: 'textSize' })) },
    scan: { icon: 'scan', run: ({ navigation }) => navigation.navigate('Scanner') },
    downloads: { icon: 'download', run: ({ navigation }) => navigation.navigate('Downloads') },
    bookmarks: { icon: 'bookmark', run: ({ navigation }) => navigation.navigate('Bookmarks') },
    addBookmark: {
        icon: 'star',
        isEnabled: state => selectBookmarkableUrl(state) !== null,
        run: ({ dispatch, navigation }) => dispatch(bookmarkPage(id => navigation.navigate('EditBookmark', { id }))),
    },
    history: { icon: 'history', run: ({ navigation }) => navigation.navigate('History') },
    search: { icon: 'search', run: ({ dispatch }) => dispatch(overlay.actions.opened({ kind: 'address' })) },
    blocker: { icon: 'shield', run: ({ navigation }) => navigation.navigate('Blocker') },
    siteSettings: {
        icon: 'sliders',
        run({ state, navigation }) {
            const { origin, incognito } = selectActiveSite(state);
            return origin
                ? navigation.navigate('SiteSettings', { origin, incognito })
                : navigation.navigate('SiteList');
        },
    },
    clearData: { icon: 'delete', run: ({ navigation }) => navigation.navigate('ClearData') },
    settings: { icon: 'settings', run: ({ navigation }) => navigation.navigate('Settings') },
} satisfies Record<string, BrowserAction>;

export type ActionId = keyof typeof REGISTRY;

/** Everything that the toolbar and the menu can hold. Each is labelled by `browser.actions`. */
export const ACTIONS: Record<ActionId, BrowserAction> = REGISTRY;
