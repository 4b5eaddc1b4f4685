import uuid from 'react-native-uuid';
import { type ClearReach, type HistoryEntry, startOfRange, type TimeRange } from '../../core/library/history';
import { notice } from '../notice/slice';
import { eraseHistory } from '../privacy/clearData';
import type { Thunk } from '../types';

export function deleteHistoryEntry(entry: HistoryEntry): Thunk<Promise<void>> {
    return async (dispatch, _, { storage: { history }, services: { clock }, t }) => {
        await history.remove([entry.id], clock.now());
        // Under a new id, since an entry that was deleted stays deleted on every device.
        const run = (): Promise<void> => history.put([{ ...entry, id: uuid.v4(), updatedAt: clock.now() }]);
        dispatch(notice.actions.shown({ text: t('history.deleted'), action: { label: t('common.undo'), run } }));
    };
}

export function clearHistory(range: TimeRange, reach: ClearReach, site?: string): Thunk<Promise<void>> {
    return async (dispatch, _, environment) => {
        const { services, t } = environment;
        await eraseHistory(environment, { since: startOfRange(range, services.clock.now()), site }, reach);
        dispatch(notice.actions.shown({ text: t('history.cleared') }));
    };
}
