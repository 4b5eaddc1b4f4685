import type { Work } from '../core/work';
import type { Clock, Scheduler } from '../services/time';

interface Time {
    clock: Pick<Clock, 'sinceBoot'>;
    scheduler: Pick<Scheduler, 'yield'>;
}

const SLICE_MS = 8;

/** Runs a long job in slices, so that page requests and touches are answered in between. */
export async function runInSlices<Result>(work: Work<Result>, { clock, scheduler }: Time): Promise<Result> {
    for (;;) {
        const deadline = clock.sinceBoot() + SLICE_MS;
        do {
            const step = work.next();
            if (step.done) {
                return step.value;
            }
        } while (clock.sinceBoot() < deadline);
        await scheduler.yield();
    }
}
