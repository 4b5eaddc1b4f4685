import dayjs from 'dayjs';
import { decodeText } from '../../core/decodeText';
import { FILE_LIMIT, type SyncFile } from '../../core/sync/file';
import { CATEGORIES, type Category } from '../../core/sync/records';
import { SyncFailure } from '../../core/sync/status';
import { runInSlices } from '../../runtime/slices';
import { notice } from '../notice/slice';
import type { Thunk } from '../types';

export type BackupRefusal = 'damaged' | 'empty' | 'newer' | 'tooLarge';

export function connectSync(): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime, services, t }) => {
        const isOffline = (await services.network.connection()) === 'offline';
        const refusal = isOffline ? 'offline' : await runtime.sync.connect();
        if (refusal && refusal !== 'cancelled') {
            dispatch(notice.actions.shown({ text: t(`sync.notConnected.${refusal}`) }));
        }
    };
}

export function saveBackup(categories: Category[]): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime, services, t }) => {
        const text = await runtime.sync.backup.write(categories);
        const name = `winnow-backup-${dayjs(services.clock.now()).format('YYYY-MM-DD')}.json`;
        if (await services.documents.save(name, 'application/json', text)) {
            dispatch(notice.actions.shown({ text: t('sync.backup.saved') }));
        }
    };
}

/** Has the user pick a backup, and reads it. Null if they pick none. */
export function pickBackup(): Thunk<Promise<SyncFile | BackupRefusal | null>> {
    return async (_dispatch, _getState, { runtime, services }) => {
        const picked = await services.documents.pick(FILE_LIMIT);
        if (typeof picked === 'string') {
            return picked === 'cancelled' ? null : picked;
        }
        try {
            const file = await runtime.sync.backup.read(await runInSlices(decodeText(picked.base64), services));
            return CATEGORIES.some(category => file[category]?.length) ? file : 'empty';
        } catch (error) {
            if (error instanceof SyncFailure) {
                return error.problem === 'newer' ? 'newer' : 'damaged';
            }
            throw error;
        }
    };
}

export function mergeBackup(file: SyncFile, categories: Category[]): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime, t }) => {
        const { taken, refused } = await runtime.sync.backup.merge(file, categories);
        const remarks = [
            (taken > 0 || refused === 0) && t('sync.backup.merged', { count: taken }),
            refused > 0 && t('sync.backup.leftOut', { count: refused }),
        ];
        dispatch(notice.actions.shown({ text: remarks.filter(Boolean).join(' ') }));
    };
}
