import type { Thunk } from '../types';
import { start } from './thunks';

export function startDespiteDamage(): Thunk<Promise<void>> {
    return (dispatch, _, { storage }) => dispatch(start(() => storage.file.overlookDamage()));
}

/** Sets damaged data aside, and starts with none. */
export function startAfresh(): Thunk<Promise<void>> {
    return (dispatch, _, { runtime, storage, services }) =>
        dispatch(
            start(async () => {
                await storage.file.setAside(services.clock.now());
                await storage.prepare();
                await runtime.lock.reinstate();
            }),
        );
}
