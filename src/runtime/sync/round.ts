import uuid from 'react-native-uuid';
import { descendsFrom, readSyncFile, type SyncFile, type WriteCounts, writeSyncFile } from '../../core/sync/file';
import { merge, type Merged, unite } from '../../core/sync/merge';
import {
    type Category,
    type Holdings,
    indexById,
    isUnsent,
    type Ledger,
    type Stamped,
    type SyncRecord,
} from '../../core/sync/records';
import { type FileProblem, isFileProblem, SyncFailure, type Tally } from '../../core/sync/status';
import type { Work } from '../../core/work';
import type { Services } from '../../services';
import type { KnownFile, SyncRepository } from '../../storage/sync/sync';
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

/** Whether a copy is that file, in that state or a later one. */
function follows(copy: Copy, file: KnownFile | undefined): boolean {
    return copy.id === file?.fileId && descendsFrom(copy.writes, file.writes);
}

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
                return (await this.isUpToDate(category, files)) ? NOTHING : await this.mergeWith(category, files);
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

    private async isUpToDate(category: Category, files: StoredFile[]): Promise<boolean> {
        const known = await this.context.repository.knownFile(category);
        const isAsLeft = files.length === 1 && files[0].id === known?.fileId && files[0].checksum === known.checksum;
        return isAsLeft && !(await this.hasUnsent(category));
    }

    private async mergeWith(category: Category, files: StoredFile[]): Promise<Outcome> {
        const { store, collections, repository, time, mayGoOn } = this.context;
        const copies: Copy[] = [];
        for (const file of files) {
            copies.push(await this.download(category, file));
        }
        const [main, ...duplicates] = copies;
        if (follows(main, await repository.proposedFile(category))) {
            await repository.confirm(category);
        }

        const { rules, read, receive } = collections[category];
        const remote = await this.fold(category, copies);
        const isSameFile = follows(main, await repository.knownFile(category));
        const ledger = await this.loadLedger(category);
        const local = await read(ledger);
        const merging = merge({ rules, local, remote, ledger, isSameFile, now: time.clock.now(), skew: this.skew });
        const merged = await this.inSlices(merging);
        if (!mayGoOn(category, merged.removals, local)) {
            return 'held';
        }

        const file = await this.publish(category, main, merged, merged.isFileOutdated || duplicates.length > 0);
        if (merged.arrivals.length + merged.removals.length > 0) {
            await receive(merged);
        }
        await repository.agree(category, file, merged.agreements.received, merged.forgottenIds);
        for (const { id, version } of duplicates) {
            await store.remove(id, version);
        }
        return { received: merged.arrivals.length, deleted: merged.removals.length, sent: merged.sentCount };
    }

    /** Brings the file up to date, and notes in the ledger which of the device's records it now has. */
    private async publish(
        category: Category,
        main: Copy,
        merged: Merged<Stamped>,
        mustWrite: boolean,
    ): Promise<KnownFile> {
        const { store, repository } = this.context;
        const last = (await repository.proposedFile(category)) ?? (await repository.knownFile(category));
        const writer = last?.writer ?? uuid.v4();
        // With no checksum, a merge that is cut short after this is done again.
        const file = { fileId: main.id, checksum: '', writer, writes: main.writes };
        if (!mustWrite) {
            await repository.agree(category, file, merged.agreements.sent, []);
            return { ...file, checksum: main.checksum };
        }
        // No count is used twice, so that a write which arrives late cannot pass for this one.
        file.writes = { ...main.writes, [writer]: Math.max(main.writes[writer] ?? 0, last?.writes[writer] ?? 0) + 1 };
        const text = await this.textOf({ writes: file.writes, [category]: merged.records });
        await repository.propose(category, file, merged.agreements.sent);
        const checksum = await store.put(main.id, main.version, text);
        await repository.confirm(category);
        return { ...file, checksum };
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
        return this.inSlices(indexById(await this.context.repository.agreements(category)));
    }

    private textOf(file: SyncFile): Promise<string> {
        return this.inSlices(writeSyncFile(file));
    }

    private inSlices<Result>(work: Work<Result>): Promise<Result> {
        return runInSlices(work, this.context.time);
    }
}
