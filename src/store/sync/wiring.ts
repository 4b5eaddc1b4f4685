import { needsUser } from '../../core/sync/status';
import { notice } from '../notice/slice';
import type { Wiring } from '../types';
import { sync } from './slice';

export function wireSync({ runtime, dispatch, t }: Wiring): void {
    sync.follow(runtime.sync.status, dispatch);
    runtime.sync.status.watch((now, before) => {
        if (needsUser(now) && !needsUser(before)) {
            dispatch(notice.actions.shown({ text: t('sync.needsYou') }));
        }
    });
}
