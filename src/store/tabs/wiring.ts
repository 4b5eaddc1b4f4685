import { BLANK_URL, NEW_TAB_URL } from '../../core/address/url';
import { TITLE_LIMIT } from '../../core/tabs/tab';
import { attempt } from '../notice/thunks';
import type { Wiring } from '../types';
import { selectActiveTab, selectTab, selectTabs } from './selectors';
import { tabs } from './slice';
import { closeTabs, openTab } from './thunks';

const STATE_SAVE_DELAY_MS = 500;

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
    port.on('closeRequested', ({ tabId }) => pages.get(tabId)?.opening && dispatch(closeTabs([tabId])));
    popups.events.on('admitted', ({ tabId: id, incognito }, { openerId }) => {
        const groupId = selectTab(getState(), openerId)?.groupId ?? null;
        dispatch(openTab({ id, url: BLANK_URL, incognito, openerId, groupId }));
    });
}

function keepStored({ runtime, storage, services, dispatch, getState, listen }: Wiring): void {
    listen({
        predicate: (action, now, before) => now.tabs !== before.tabs && !tabs.actions.restored.match(action),
        async effect(_, { getOriginalState }) {
            const [now, before] = [getState(), getOriginalState()];
            const active = selectActiveTab(now);
            await Promise.all([
                storage.tabs.save(
                    selectTabs(now).filter(tab => tab !== selectTab(before, tab.id)),
                    before.tabs.ids.filter(id => !selectTab(now, id)),
                ),
                active && active.id !== before.tabs.activeId && storage.tabs.saveActive(active),
            ]);
        },
    });

    const unsaved = new Set<string>();
    async function saveState(tabId: string): Promise<void> {
        unsaved.delete(tabId);
        const state = await runtime.web.port.commands.saveState(tabId);
        if (state !== null) {
            await storage.tabs.saveState(tabId, state);
        }
    }
    runtime.web.port.on('historyChanged', ({ tabId }) => {
        if (!unsaved.has(tabId) && selectTab(getState(), tabId)?.incognito === false) {
            unsaved.add(tabId);
            services.scheduler.after(STATE_SAVE_DELAY_MS, () => dispatch(attempt(() => saveState(tabId))));
        }
    });
}

export function wireTabs(wiring: Wiring): void {
    followPages(wiring);
    keepStored(wiring);
}
