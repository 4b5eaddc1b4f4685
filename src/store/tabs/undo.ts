import type { Tab, TabGroup } from '../../core/tabs/tab';
import { notice } from '../notice/slice';
import type { Thunk } from '../types';
import { selectActiveTab, selectGroups, selectTabs, selectTabsOfKind } from './selectors';
import { tabGroups, tabs } from './slice';
import { activateTab, closeTabs } from './thunks';

/**
 * What is closed leaves the disk at once, and lives on only in the notice that offers it back.
 * An incognito tab is not offered: closing it has to be the end of it.
 */
export function closeWithUndo(closing: Tab[], groups: TabGroup[] = [], text?: string): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime, t }) => {
        const wasActive = closing.find(tab => tab.id === getState().tabs.activeId);
        const offered = closing.filter(tab => !tab.incognito);
        const setAside = Promise.all(offered.map(tab => runtime.keepsakes.setAside(tab)));

        async function reopen(): Promise<void> {
            dispatch(tabGroups.actions.saved(groups));
            dispatch(tabs.actions.reopened(offered));
            await Promise.all((await setAside).map(putBack => putBack()));
            if (wasActive) {
                dispatch(activateTab(wasActive.id));
            }
        }

        const closed = dispatch(closeTabs(closing.map(tab => tab.id)));
        dispatch(tabGroups.actions.removed(groups.map(group => group.id)));
        if (offered.length + groups.length > 0) {
            const action = { label: t('common.undo'), run: reopen };
            dispatch(notice.actions.shown({ text: text ?? t('tabs.closed', { count: offered.length }), action }));
        }
        await Promise.all([closed, setAside]);
    };
}

export function closeActiveTab(): Thunk<Promise<void>> {
    return (dispatch, getState) => {
        const active = selectActiveTab(getState());
        return dispatch(closeWithUndo(active ? [active] : []));
    };
}

export function closeAll(incognito: boolean): Thunk<Promise<void>> {
    return (dispatch, getState) =>
        dispatch(closeWithUndo(selectTabsOfKind(getState(), incognito), incognito ? [] : selectGroups(getState())));
}

export function deleteGroup(group: TabGroup): Thunk<Promise<void>> {
    return (dispatch, getState, { t }) => {
        const members = selectTabs(getState()).filter(tab => tab.groupId === group.id);
        return dispatch(closeWithUndo(members, [group], t('tabs.group.deleted', { name: group.name })));
    };
}
