import dayjs from 'dayjs';
import { type Counter, FAULT_LIMIT, type Report } from '../core/diagnostics/report';
import { traceOf } from '../core/diagnostics/trace';
import type { Services } from '../services';
import type { DiagnosticsRepository } from '../storage/diagnostics';

const SAVE_AFTER_MS = 5000;

/** Gathers usage counts and faults, and stores them in batches. Nothing here sends them anywhere. */
export class Diagnostics {
    private unsaved: Report | null = null;
    private isAllowed = (): boolean => false;

    constructor(
        private readonly repository: DiagnosticsRepository,
        private readonly services: Pick<Services, 'clock' | 'crashes' | 'logger' | 'scheduler' | 'shell'>,
    ) {
        services.shell.onForegroundChange(inForeground => inForeground || this.save());
        services.crashes.onUncaught(error => {
            services.logger.error('An error was not caught', error);
            return this.save();
        });
    }

    /** Nothing is gathered until this is called. */
    gatherWhile(isAllowed: () => boolean): void {
        this.isAllowed = isAllowed;
    }

    count(name: Counter): void {
        if (this.isAllowed()) {
            const { counts } = this.batch();
            counts[name] = (counts[name] ?? 0) + 1;
        }
    }

    record(what: string, cause: unknown): void {
        if (this.isAllowed()) {
            const batch = this.batch();
            const trace = traceOf(cause);
            const same = batch.faults.find(fault => fault.what === what && fault.trace === trace);
            const others = batch.faults.filter(fault => fault !== same).slice(0, FAULT_LIMIT - 1);
            const lastDay = dayjs(this.services.clock.now()).format('YYYY-MM-DD');
            batch.faults = [{ what, trace, count: (same?.count ?? 0) + 1, lastDay }, ...others];
        }
    }

    async save(): Promise<void> {
        const batch = this.unsaved;
        this.unsaved = null;
        if (batch) {
            // Logging this failure would only make another fault that cannot be stored.
            await this.repository.add(batch).catch(() => {});
        }
    }

    clear(): Promise<void> {
        this.unsaved = null;
        return this.repository.clear();
    }

    private batch(): Report {
        if (!this.unsaved) {
            this.unsaved = { counts: {}, faults: [] };
            this.services.scheduler.after(SAVE_AFTER_MS, () => this.save());
        }
        return this.unsaved;
    }
}
