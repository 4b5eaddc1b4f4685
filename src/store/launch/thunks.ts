import { NewerDatabaseError } from '../../storage/migrations';
import { attempt } from '../notice/thunks';
import { clearAfterExit } from '../privacy/clearData';
import { openHandover, restoreTabs } from '../tabs/thunks';
import type { Thunk } from '../types';
import { launch } from './slice';

export function start(): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime, services }) => {
        try {
            await runtime.start();
            await dispatch(attempt(clearAfterExit()));
            await dispatch(restoreTabs());
        } catch (error) {
            services.logger.error('The app could not start', error);
            dispatch(launch.actions.reached(error instanceof NewerDatabaseError ? 'dataTooNew' : 'failed'));
            return;
        }
        dispatch(launch.actions.reached('ready'));
        services.shell.onHandover(async handover => {
            await runtime.lock.whenOpen();
            await dispatch(attempt(openHandover(handover)));
        });
        await services.scheduler.yield();
        await dispatch(attempt(() => runtime.catchUp()));
    };
}
