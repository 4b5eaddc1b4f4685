import { createNanoEvents } from 'nanoevents';
import { type JudgedRequest, Report, type RequestGroup } from '../../core/blocker/report';
import type { Scheduler } from '../../services/time';
import type { LivePage, Visit } from '../pages/livePage';
import type { LivePages } from '../pages/livePages';

interface Events {
    /** A tab's report has changed, or been replaced by the next page's. */
    counted: (tabId: string, blockedCount: number) => void;
    blocked: (page: LivePage) => void;
}

const BATCH_MS = 100;

/** Each page's report. Counts go out in batches, so that no request waits for the screen. */
export class Reports {
    readonly events = createNanoEvents<Events>();
    private readonly byVisit = new WeakMap<Visit, Report>();
    private readonly unannounced = new Set<LivePage>();

    constructor(
        private readonly pages: LivePages,
        private readonly scheduler: Scheduler,
    ) {
        pages.events.on('committed', page => this.announce(page));
        pages.events.on('released', page => this.unannounced.delete(page));
    }

    of(visit: Visit): Report {
        const report = this.byVisit.get(visit) ?? new Report();
        this.byVisit.set(visit, report);
        return report;
    }

    groupsIn(tabId: string): RequestGroup[] {
        const page = this.pages.get(tabId);
        return page ? this.of(page.current).groups() : [];
    }

    /** For every request that was judged, blocked or not. Without a `frameUrl` it counts as the top frame's. */
    record(page: LivePage, visit: Visit, request: Omit<JudgedRequest, 'frameUrl'> & { frameUrl?: string }): void {
        const { url, type, verdict, frameUrl = `${visit.origin}/` } = request;
        this.of(visit).add({ url, type, verdict, frameUrl });
        if (verdict?.blocked) {
            this.events.emit('blocked', page);
        }
        if (this.unannounced.size === 0) {
            this.scheduler.after(BATCH_MS, () => this.unannounced.forEach(each => this.announce(each)));
        }
        this.unannounced.add(page);
    }

    private announce(page: LivePage): void {
        this.unannounced.delete(page);
        this.events.emit('counted', page.tabId, this.of(page.current).blockedCount);
    }
}
