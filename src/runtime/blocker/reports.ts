import { createNanoEvents } from 'nanoevents';
import type { Verdict } from '../../core/filters/network/candidate';
import type { RequestType } from '../../core/filters/requestTypes';
import type { Scheduler } from '../../services/time';
import type { LivePage, Visit } from '../pages/livePage';
import type { LivePages } from '../pages/livePages';

export interface BlockedRequest {
    url: string;
    type: RequestType;
    verdict: Verdict;
}

export interface Report {
    count: number;
    /** The first so many: a page that retries without end must not fill the memory. */
    requests: BlockedRequest[];
}

const REQUEST_LIMIT = 500;
const BATCH_MS = 100;

/** What was blocked on each page. Counts go out in batches, so that no request waits for the screen. */
export class Reports {
    readonly events = createNanoEvents<{ counted: (tabId: string, count: number) => void }>();
    private readonly byVisit = new WeakMap<Visit, Report>();
    private readonly unannounced = new Set<LivePage>();

    constructor(
        pages: LivePages,
        private readonly scheduler: Scheduler,
    ) {
        pages.events.on('committed', page => this.announce(page));
        pages.events.on('released', page => this.unannounced.delete(page));
    }

    of(visit: Visit): Report {
        const report = this.byVisit.get(visit) ?? { count: 0, requests: [] };
        this.byVisit.set(visit, report);
        return report;
    }

    record(page: LivePage, visit: Visit, request: BlockedRequest): void {
        const report = this.of(visit);
        if (++report.count <= REQUEST_LIMIT) {
            report.requests.push(request);
        }
        if (this.unannounced.size === 0) {
            this.scheduler.after(BATCH_MS, () => this.unannounced.forEach(each => this.announce(each)));
        }
        this.unannounced.add(page);
    }

    private announce(page: LivePage): void {
        this.unannounced.delete(page);
        this.events.emit('counted', page.tabId, this.of(page.current).count);
    }
}
