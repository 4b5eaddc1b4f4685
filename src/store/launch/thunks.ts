import { storageFaultOf } from '../../storage/faults';
import { NewerDatabaseError } from '../../storage/migrations';
import { notice } from '../notice/slice';
import { attempt } from '../notice/thunks';
import { clearAfterExit } from '../privacy/clearData';
import { openHandover, restoreTabs } from '../tabs/thunks';
import type { Thunk } from '../types';
import { launch } from './slice';

/** `mend` is the user's answer to whatever stopped the last try. */
export function start(mend?: () => Promise<void>): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime, storage, services, t }) => {
        try {
            await mend?.();
            if (await storage.file.wasFoundDamaged()) {
                dispatch(launch.actions.reached('partlyDamaged'));
                return;
            }
            await runtime.start();
            await dispatch(attempt(clearAfterExit()));
            await dispatch(restoreTabs());
        } catch (error) {
            services.logger.error('The app could not start', error);
            const cause = error instanceof NewerDatabaseError ? 'dataTooNew' : storageFaultOf(error);
            dispatch(launch.actions.reached(cause ?? 'failed'));
            return;
        }
        dispatch(launch.actions.reached('ready'));
        storage.file.watchForDamage(() => dispatch(notice.actions.shown({ text: t('common.damaged') })));
        services.shell.onHandover(async handover => {
            await runtime.lock.whenOpen();
            await dispatch(attempt(openHandover(handover)));
        });
        await services.scheduler.yield();
        await Promise.all(runtime.catchUp().map(job => dispatch(attempt(() => job))));
    };
}
