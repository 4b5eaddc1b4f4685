/** A long job that yields wherever it can be paused, about every millisecond, and returns its result. */
export type Work<Result> = Generator<void, Result, void>;

/** Runs a job to its end with no pause: for small inputs, tools and tests. */
export function finish<Result>(work: Work<Result>): Result {
    for (;;) {
        const step = work.next();
        if (step.done) {
            return step.value;
        }
    }
}
