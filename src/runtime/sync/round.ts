import uuid from 'react-native-uuid';
import { descendsFrom, readSyncFile, type SyncFile, type WriteCounts, writeSyncFile } from '../../core/sync/file';
import { merge, unite } from '../../core/sync/merge';
import {
    type Category,
    type Holdings,
    isUnsent,
    type Ledger,
    type Stamped,
    type SyncRecord,
    visitEach,
} from '../../core/sync/records';
import { type FileProblem, isFileProblem, SyncFailure, type Tally } from '../../core/sync/status';
import type { Work } from '../../core/work';
import type { Services } from '../../services';
import type { SyncRepository } from '../../storage/sync/sync';
import { runInSlices } from '../slices';
import type { Collections } from './collections';
import type { StoredFile, SyncStore } from './syncStore';

export interface RoundContext {
    store: SyncStore;
    collections: Collections;
    repository: SyncRepository;
    time: Pick<Services, 'clock' | 'scheduler'>;
    /** Asked before anything is written. If not, the category is `held` and left as it is. */
    mayGoOn(category: Category, removals: Stamped[], local: Holdings<Stamped>): boolean;
    report(category: Category, outcome: Outcome): void;
}

export type Outcome = Tally | FileProblem | 'held';

interface Copy extends StoredFile {
    version: string;
    writes: WriteCounts;
    records: SyncRecord[];
}

const NOTHING: Tally = { received: 0, deleted: 0, sent: 0 };
const ATTEMPTS = 4;
/** A listing that took longer, as when the app was suspended during it, says too little about the clock. */
const WIDEST_MARGIN_MS = 20_000;

/** One sync, from listing the folder until each category has been merged with its file. */
export class Round {
    private skew = 0;

    constructor(private readonly context: RoundContext) {}

    async run(categories: Category[]): Promise<void> {
        const { store, report } = this.context;
        const pending = new Set(categories);
        for (let attempt = 0; pending.size > 0; attempt++) {
            if (attempt === ATTEMPTS) {
                throw new SyncFailure('overtaken');
            }
            const { files, skew, margin } = await store.list();
            if (margin > WIDEST_MARGIN_MS) {
                continue;
            }
            this.skew = Math.abs(skew) > margin ? skew : 0;
            for (const category of pending) {
                const outcome = await this.attempt(category, files);
                if (outcome) {
                    pending.delete(category);
                    report(category, outcome);
                }
            }
        }
    }

    async hasUnsent(category: Category): Promise<boolean> {
        const collection = this.context.collections[category];
        if (collection.hasUnsent) {
            return collection.hasUnsent();
        }
        const ledger = await this.loadLedger(category);
        return (await collection.read(ledger)).records.some(record => isUnsent(record, ledger, collection.rules));
    }

    /** Null if the folder has to be listed again. */
    private async attempt(category: Category, listed: StoredFile[]): Promise<Outcome | null> {
        const name = `${category}.json`;
        const files = listed.filter(file => file.name === name);
        try {
            if (files.length > 0) {
                return await this.mergeWith(category, files);
            }
            // It starts empty because another device may be making one too, and only the older will be kept.
            await this.context.store.create(name, await this.textOf({ [category]: [] }));
            return null;
        } catch (error) {
            const problem = error instanceof SyncFailure ? error.problem : 'failed';
            if (problem === 'overtaken' || isFileProblem(problem)) {
                return problem === 'overtaken' ? null : problem;
            }
            throw error;
        }
    }

    private async mergeWith(category: Category, files: StoredFile[]): Promise<Outcome> {
        const { store, collections, repository, time, mayGoOn } = this.context;
        const known = await repository.knownFile(category);
        const isAsLeft = files.length === 1 && files[0].id === known?.fileId && files[0].checksum === known.checksum;
        if (isAsLeft && !(await this.hasUnsent(category))) {
            return NOTHING;
        }

        const copies: Copy[] = [];
        for (const file of files) {
            copies.push(await this.download(category, file));
        }
        const [main, ...duplicates] = copies;
        const remote = await this.fold(category, copies);
        const { rules, read, receive } = collections[category];
        const ledger = await this.loadLedger(category);
        const local = await read(ledger);
        const isSameFile = main.id === known?.fileId && descendsFrom(main.writes, known.writes);
        const merging = merge({ rules, local, remote, ledger, isSameFile, now: time.clock.now(), skew: this.skew });
        const merged = await this.inSlices(merging);
        if (!mayGoOn(category, merged.removals, local)) {
            return 'held';
        }

        const writer = known?.writer ?? uuid.v4();
        let { checksum, writes } = main;
        if (merged.isFileOutdated || duplicates.length > 0) {
            writes = { ...writes, [writer]: Math.max(writes[writer] ?? 0, known?.writes[writer] ?? 0) + 1 };
            const text = await this.textOf({ writes, [category]: merged.records });
            checksum = await store.put(main.id, main.version, text);
        }
        if (merged.arrivals.length + merged.removals.length > 0) {
            await receive(merged);
        }
        const file = { fileId: main.id, checksum, writer, writes };
        await repository.agree(category, file, merged.agreements, merged.forgottenIds);
        for (const { id, version } of duplicates) {
            await store.remove(id, version);
        }
        return { received: merged.arrivals.length, deleted: merged.removals.length, sent: merged.sentCount };
    }

    private async download(category: Category, file: StoredFile): Promise<Copy> {
        const { text, version } = await this.context.store.get(file.id);
        const { [category]: records, writes = {} } = await this.inSlices(readSyncFile(text));
        if (!records) {
            throw new SyncFailure('damaged');
        }
        return { ...file, version, writes, records };
    }

    /** The records of all the files of one name. */
    private async fold(category: Category, [main, ...duplicates]: Copy[]): Promise<SyncRecord[]> {
        const { rules } = this.context.collections[category];
        const now = this.context.time.clock.now() + this.skew;
        let remote = main.records;
        for (const local of duplicates) {
            remote = (await this.inSlices(unite({ rules, local, remote, now }))).records;
        }
        return remote;
    }

    private async loadLedger(category: Category): Promise<Ledger> {
        const ledger: Ledger = new Map();
        const agreements = await this.context.repository.agreements(category);
        await this.inSlices(visitEach(agreements, agreement => ledger.set(agreement.id, agreement)));
        return ledger;
    }

    private textOf(file: SyncFile): Promise<string> {
        return this.inSlices(writeSyncFile(file));
    }

    private inSlices<Result>(work: Work<Result>): Promise<Result> {
        return runInSlices(work, this.context.time);
    }
}
