import uuid from 'react-native-uuid';
import type { TabGroup } from '../../core/tabs/tab';
import type { Thunk } from '../types';
import { selectGroups, selectTab } from './selectors';
import { tabGroups, tabs } from './slice';

/** Null takes the tab out of its group. */
export function moveToGroup(id: string, groupId: string | null): Thunk {
    return (dispatch, getState) => {
        if (selectTab(getState(), id)?.incognito === false) {
            dispatch(tabs.actions.changed({ id, changes: { groupId } }));
        }
    };
}

export function createGroup(look: Pick<TabGroup, 'name' | 'color'>, tabIds: string[]): Thunk {
    return (dispatch, getState) => {
        const position = Math.max(0, ...selectGroups(getState()).map(group => group.position)) + 1;
        const group = { ...look, id: uuid.v4(), position };
        dispatch(tabGroups.actions.saved([group]));
        tabIds.forEach(id => dispatch(moveToGroup(id, group.id)));
    };
}
