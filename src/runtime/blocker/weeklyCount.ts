import dayjs from 'dayjs';
import type { Services } from '../../services';
import type { BlockedCountsRepository } from '../../storage/blockedCounts';
import { Watched } from '../watched';
import type { Reports } from './reports';

const SAVE_AFTER_MS = 5000;

/** How many requests were blocked today and on the six days before. Incognito tabs are not counted. */
export class WeeklyCount extends Watched<number | null> {
    private unsaved = 0;

    constructor(
        private readonly repository: BlockedCountsRepository,
        private readonly services: Pick<Services, 'clock' | 'logger' | 'scheduler' | 'shell'>,
        reports: Reports,
    ) {
        super(null);
        reports.events.on('blocked', page => {
            if (!page.incognito && ++this.unsaved === 1) {
                services.scheduler.after(SAVE_AFTER_MS, () => this.refresh());
            }
        });
        services.shell.onForegroundChange(() => (this.unsaved > 0 || this.value !== null) && this.refresh());
    }

    /** Forgets whole days, from that of `since` on. */
    async clear(since: number = 0): Promise<void> {
        this.unsaved = 0;
        await this.repository.clearSince(dayjs(since).format('YYYY-MM-DD'));
        await this.refresh();
    }

    /** Stores what has been counted, and reads the total. */
    async refresh(): Promise<void> {
        const daysAgo = (days: number): string =>
            dayjs(this.services.clock.now()).subtract(days, 'day').format('YYYY-MM-DD');
        const count = this.unsaved;
        this.unsaved = 0;
        try {
            if (count > 0) {
                await this.repository.add(daysAgo(0), count, daysAgo(6));
            }
            this.set(await this.repository.totalSince(daysAgo(6)));
        } catch (error) {
            this.services.logger.error('The count of blocked requests could not be kept', error);
        }
    }
}
