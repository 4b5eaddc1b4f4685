import { BLANK_URL, NEW_TAB_URL } from '../../core/address/url';
import { TITLE_LIMIT } from '../../core/tabs/tab';
import type { Wiring } from '../types';
import { keepStored } from './keepStored';
import { selectTab } from './selectors';
import { outliveRenderers, putIdleTabsToSleep } from './sleep';
import { tabs } from './slice';
import { closeTabs, openTab } from './thunks';

function followPages({ runtime, dispatch, getState }: Wiring): void {
    const { port, pages, popups } = runtime.web;

    pages.events.on('committed', ({ tabId: id, current: { url } }) => {
        // The new tab page lies over a blank document, which gives it a place in the tab's history.
        dispatch(tabs.actions.changed({ id, changes: { url: url === BLANK_URL ? NEW_TAB_URL : url, title: '' } }));
    });
    port.on('historyChanged', ({ tabId: id, url }) => {
        return (
            url !== BLANK_URL &&
            url === pages.get(id)?.current.url &&
            dispatch(tabs.actions.changed({ id, changes: { url } }))
        );
    });
    port.on('titleChanged', ({ tabId: id, title }) => {
        const isNewTab = selectTab(getState(), id)?.url === NEW_TAB_URL;
        dispatch(tabs.actions.changed({ id, changes: { title: isNewTab ? '' : title.slice(0, TITLE_LIMIT) } }));
    });
    popups.events.on('dismissed', ({ tabId }) => dispatch(closeTabs([tabId])));
    port.on('closeRequested', ({ tabId }) => pages.get(tabId)?.opening && dispatch(closeTabs([tabId])));
    popups.events.on('admitted', ({ tabId: id, incognito }, { openerId }) => {
        const groupId = selectTab(getState(), openerId)?.groupId ?? null;
        dispatch(openTab({ id, url: BLANK_URL, incognito, openerId, groupId }));
    });
}

export function wireTabs(wiring: Wiring): void {
    followPages(wiring);
    keepStored(wiring);
    outliveRenderers(wiring);
    putIdleTabsToSleep(wiring);
}
