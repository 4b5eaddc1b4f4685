import { type EntityState, isAnyOf } from '@reduxjs/toolkit';
import { attempt } from '../notice/thunks';
import type { Wiring } from '../types';
import { selectActiveTab, selectShownIds } from './selectors';
import { tabGroups, tabs } from './slice';
import { photographShownTabs } from './thunks';

const STATE_SAVE_DELAY_MS = 500;

const isLoading = isAnyOf(tabs.actions.loaded, tabGroups.actions.loaded);

function difference<Item>(
    now: EntityState<Item, string>,
    before: EntityState<Item, string>,
): [changed: Item[], removedIds: string[]] {
    return [
        now.ids.filter(id => now.entities[id] !== before.entities[id]).map(id => now.entities[id]),
        before.ids.filter(id => !now.entities[id]),
    ];
}

/** Writes each change as it happens, since the system gives no warning before it kills the app. */
export function keepStored({ runtime, storage, services, dispatch, getState, listen }: Wiring): void {
    listen({
        predicate: (action, now, before) =>
            (now.tabs !== before.tabs || now.tabGroups !== before.tabGroups) && !isLoading(action),
        async effect(_, { getOriginalState }) {
            const [now, before] = [getState(), getOriginalState()];
            const active = selectActiveTab(now);
            await Promise.all([
                storage.tabs.saveGroups(...difference(now.tabGroups, before.tabGroups)),
                storage.tabs.save(...difference(now.tabs, before.tabs)),
                active && active.id !== before.tabs.activeId && storage.tabs.saveActive(active),
            ]);
        },
    });

    const unsaved = new Set<string>();
    function saveState(tabId: string): void {
        unsaved.delete(tabId);
        void dispatch(attempt(() => runtime.keepsakes.renew(tabId, 'state')));
    }
    runtime.web.port.on('historyChanged', ({ tabId }) => {
        if (!unsaved.has(tabId)) {
            unsaved.add(tabId);
            services.scheduler.after(STATE_SAVE_DELAY_MS, () => saveState(tabId));
        }
    });
    // A state also holds how far its page is scrolled, of which there is no event.
    services.shell.onForegroundChange(inForeground => {
        if (!inForeground) {
            new Set([...unsaved, ...selectShownIds(getState())]).forEach(saveState);
            dispatch(photographShownTabs());
        }
    });
}
