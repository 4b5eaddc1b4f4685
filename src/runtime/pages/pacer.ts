import type { Services } from '../../services';

export type PacerTime = Pick<Services, 'clock' | 'scheduler'>;

/** Jobs run at once until they are this far ahead of their pace, which no ordinary page gets. */
const CREDIT_MS = 2000;
/** A job is charged four times what it took, which leaves three quarters of the thread to everything else. */
const CHARGE_FACTOR = 4;
const SHORTEST_WAIT_MS = 50;

/** Runs the jobs that one page causes, in order, and spreads them out when it causes too many. */
export class Pacer {
    private readonly waiting = new Map<string, () => void>();
    private paidUntil = 0;
    private isTimerSet = false;

    constructor(
        private readonly time: PacerTime,
        private readonly leastChargeMs: number,
    ) {}

    /** A job takes the place of one that waits under the same key. */
    add(key: string, job: () => void): void {
        this.waiting.set(key, job);
        this.runDue();
    }

    runAll(): void {
        const jobs = Array.from(this.waiting.values());
        this.waiting.clear();
        jobs.forEach(job => job());
    }

    private runDue(): void {
        const { clock } = this.time;
        for (const [key, job] of this.waiting) {
            const start = clock.sinceBoot();
            if (this.paidUntil - start > CREDIT_MS) {
                this.comeBackAfter(this.paidUntil - start - CREDIT_MS);
                return;
            }
            this.waiting.delete(key);
            job();
            const charge = Math.max(this.leastChargeMs, (clock.sinceBoot() - start) * CHARGE_FACTOR);
            this.paidUntil = Math.max(this.paidUntil, start) + charge;
        }
    }

    private comeBackAfter(milliseconds: number): void {
        if (!this.isTimerSet) {
            this.isTimerSet = true;
            this.time.scheduler.after(Math.max(milliseconds, SHORTEST_WAIT_MS), () => {
                this.isTimerSet = false;
                this.runDue();
            });
        }
    }
}
