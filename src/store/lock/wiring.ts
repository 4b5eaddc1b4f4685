import type { Wiring } from '../types';
import { lock } from './slice';

export function wireLock({ runtime, dispatch }: Wiring): void {
    lock.follow(runtime.lock.phase, dispatch);
}
