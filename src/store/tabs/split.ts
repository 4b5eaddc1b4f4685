import type { Thunk } from '../types';
import { selectActiveTab, selectTab } from './selectors';
import { tabs } from './slice';
import { activateTab, type NewTab, openTab } from './thunks';

/** Shows a tab beside the active one, and gives it the focus. */
export function splitWith(id: string): Thunk {
    return (dispatch, getState) => {
        const active = selectActiveTab(getState());
        if (active && active.id !== id && active.incognito === selectTab(getState(), id)?.incognito) {
            dispatch(tabs.actions.splitChanged([active.id, id]));
            dispatch(activateTab(id));
        }
    };
}

export function openInSplit(given: NewTab = {}): Thunk {
    return (dispatch, getState) => {
        const incognito = selectActiveTab(getState())?.incognito ?? false;
        const tab = dispatch(openTab({ incognito, ...given, inBackground: true }));
        if (tab) {
            dispatch(splitWith(tab.id));
        }
    };
}

export function focusPane(id: string): Thunk {
    return (dispatch, getState) => {
        const { split, activeId } = getState().tabs;
        if (id !== activeId && split?.includes(id)) {
            dispatch(activateTab(id));
        }
    };
}

/** The pane's tab stays open, and the other takes the whole screen. */
export function closePane(id: string): Thunk {
    return (dispatch, getState) => {
        const other = getState().tabs.split?.find(each => each !== id);
        if (other) {
            dispatch(activateTab(other));
            dispatch(tabs.actions.splitChanged(null));
        }
    };
}
