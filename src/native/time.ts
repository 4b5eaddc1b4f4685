import type { Clock, Scheduler } from '../services/time';
import NativeShell from './specs/NativeWinnowShell';

export const clock: Clock = {
    now: () => Date.now(),
    sinceBoot: () => NativeShell.sinceBoot(),
};

export const scheduler: Scheduler = {
    yield: () => NativeShell.roundTrip(),
    after(milliseconds, task) {
        const timer = setTimeout(task, milliseconds);
        return () => clearTimeout(timer);
    },
};
