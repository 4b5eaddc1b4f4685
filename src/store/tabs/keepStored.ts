import { type EntityState, isAnyOf } from '@reduxjs/toolkit';
import { attempt } from '../notice/thunks';
import type { State, Wiring } from '../types';
import { selectActiveTab, selectShownIds } from './selectors';
import { tabGroups, tabs } from './slice';
import { photographShownTabs } from './thunks';

const STATE_SAVE_DELAY_MS = 500;

const isLoading = isAnyOf(tabs.actions.loaded, tabGroups.actions.loaded);

type Writer<Item> = (now: EntityState<Item, string>, before: EntityState<Item, string>) => Promise<void>;

/** Writes what differs between two states. What could not be written, as on a full disk, goes along with the next. */
function writerTo<Item>(save: (changed: Item[], removedIds: string[]) => Promise<void>): Writer<Item> {
    const owed = new Set<string>();
    return async (now, before) => {
        now.ids.forEach(id => now.entities[id] === before.entities[id] || owed.add(id));
        before.ids.forEach(id => now.entities[id] || owed.add(id));
        const ids = Array.from(owed);
        const changed = ids.filter(id => now.entities[id]).map(id => now.entities[id]);
        const removedIds = ids.filter(id => !now.entities[id]);
        owed.clear();
        try {
            await save(changed, removedIds);
        } catch (error) {
            ids.forEach(id => owed.add(id));
            throw error;
        }
    };
}

/** Writes each change as it happens, since the system gives no warning before it kills the app. */
export function keepStored({ runtime, storage, services, dispatch, getState, listen }: Wiring): void {
    const writeGroups = writerTo(storage.tabs.saveGroups.bind(storage.tabs));
    const writeTabs = writerTo(storage.tabs.save.bind(storage.tabs));

    async function writeChangesSince(before: State): Promise<void> {
        const now = getState();
        const active = selectActiveTab(now);
        const isOtherShown = now.tabs.activeId !== before.tabs.activeId || now.tabs.split !== before.tabs.split;
        await Promise.all([
            writeGroups(now.tabGroups, before.tabGroups),
            writeTabs(now.tabs, before.tabs),
            active && isOtherShown && storage.tabs.saveShown(active, now.tabs.split),
        ]);
    }

    listen({
        predicate: (action, now, before) =>
            (now.tabs !== before.tabs || now.tabGroups !== before.tabGroups) && !isLoading(action),
        effect: (_, { getOriginalState }) => writeChangesSince(getOriginalState()),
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
        void dispatch(attempt(() => writeChangesSince(getState())));
        if (!inForeground) {
            new Set([...unsaved, ...selectShownIds(getState())]).forEach(saveState);
            dispatch(photographShownTabs());
        }
    });
}
