import * as v from 'valibot';
import type { Work } from '../work';
import { LargeMap } from './largeMap';
import {
    type Agreement,
    type Changes,
    type Holdings,
    isLive,
    isUnsent,
    type Ledger,
    markOf,
    type RecordsById,
    type Rules,
    type Stamped,
    type SyncRecord,
    TOMBSTONE_LIFE_MS,
    visitEach,
} from './records';
import { findTwins } from './twins';

export interface MergeInput<Item extends Stamped> {
    rules: Rules<Item>;
    local: Holdings<Item>;
    /** The file's records, stamped by Drive's clock. */
    remote: SyncRecord<Item>[];
    ledger: Ledger;
    /** Whether the file is a later state of the one that the ledger describes. Only then was what it lacks deleted. */
    isSameFile: boolean;
    /** By the device's clock. */
    now: number;
    /** How far Drive's clock is ahead of the device's. */
    skew: number;
}

export interface Merged<Item extends Stamped> extends Changes<Item> {
    /** What the file is to hold. */
    records: SyncRecord<Item>[];
    isFileOutdated: boolean;
    /** How many of the device's additions, edits and deletions the file gains. */
    sentCount: number;
    /** How many of the file's records failed their schema. */
    refusedCount: number;
    /** What the ledger is to gain once the file has been written, and once the device has been changed. */
    agreements: Record<'sent' | 'received', Agreement[]>;
    /** What the ledger is to lose. */
    forgottenIds: string[];
}

interface Held<Item> {
    /** The id that it is to have, which is its twin's if it has one. */
    id: string;
    own: Item;
    /** The merged record that is known to have the same content, which saves comparing the two. */
    copy?: Stamped;
}

/** Corrected clocks still differ a little, so an edit that answers another device's can be dated slightly ahead. */
const LEEWAY_MS = 5000;

function hasSameContent<Item extends Stamped>(own: Item, other: Item): boolean {
    const contentOf = (item: Item): string => JSON.stringify({ ...own, ...item, updatedAt: 0 });
    return contentOf(own) === contentOf(other);
}

class Merge<Item extends Stamped> {
    private readonly records: RecordsById<Item> = new LargeMap();
    /** The device's live records. */
    private readonly held = new LargeMap<Held<Item>>();
    private readonly newcomers: Item[] = [];
    private readonly joined = new Map<string, string>();
    private readonly result: Merged<Item> = {
        records: [],
        isFileOutdated: false,
        sentCount: 0,
        refusedCount: 0,
        arrivals: [],
        removals: [],
        agreements: { sent: [], received: [] },
        forgottenIds: [],
    };

    constructor(private readonly input: MergeInput<Item>) {}

    *run(): Work<Merged<Item>> {
        const { records, result } = this;
        const { rules, local, remote, ledger, now, skew } = this.input;
        const expiry = now + skew - TOMBSTONE_LIFE_MS;
        yield* visitEach(remote, each => (each.updatedAt > expiry || isLive(each)) && records.set(each.id, each));
        yield* visitEach(local.records, own => this.offer(own));
        yield* this.joinTwins();
        yield* rules.repair?.(records, this.joined) ?? [];

        result.records = records.values();
        yield* visitEach(result.records, record => isLive(record) && this.take(record));
        yield* visitEach(this.held.values(), ({ id, own }) => {
            const record = records.get(id);
            const deletedAt = record ? record.updatedAt - skew : own.updatedAt + 1;
            return isLive(record) || result.removals.push({ ...own, deletedAt });
        });
        yield* visitEach(ledger.values(), ({ id }) => isLive(records.get(id)) || result.forgottenIds.push(id));
        result.isFileOutdated = result.records.length !== remote.length;
        yield* visitEach(remote, each => (result.isFileOutdated ||= records.get(each.id) !== each));
        return result;
    }

    /** An edit is later than the version that it was made to, and no later than now, whatever the clock said then. */
    private stampOf(own: SyncRecord<Item>, isEdited: boolean): number {
        const { ledger, now, skew } = this.input;
        const agreed = ledger.get(own.id)?.stamp ?? 0;
        return isEdited ? Math.max(Math.round(Math.min(own.updatedAt, now + LEEWAY_MS) + skew), agreed + 1) : agreed;
    }

    /** Weighs one of the device's records against the file's. A tie goes to the file, so that all devices agree. */
    private offer(own: SyncRecord<Item>): void {
        const { rules, ledger, isSameFile } = this.input;
        const isEdited = !isLive(own) || isUnsent(own, ledger, rules);
        const updatedAt = this.stampOf(own, isEdited);
        const theirs = this.records.get(own.id);
        const wins = theirs ? updatedAt > theirs.updatedAt : isEdited || !isSameFile;
        if (!isLive(own)) {
            if (wins && isLive(theirs)) {
                this.send({ ...own, updatedAt });
            }
            return;
        }
        if (!isEdited && isSameFile && theirs?.updatedAt === updatedAt) {
            this.held.set(own.id, { id: own.id, own, copy: theirs });
            return;
        }
        const mine = { ...own, updatedAt };
        this.held.set(own.id, { id: own.id, own, copy: mine });
        if (wins) {
            this.send(mine);
        }
        if (wins && !isLive(theirs)) {
            this.newcomers.push(mine);
        }
        if (isEdited && isLive(theirs) && theirs.updatedAt !== ledger.get(own.id)?.stamp) {
            this.settle(mine, theirs);
        }
    }

    private send(record: SyncRecord<Item>): void {
        this.records.set(record.id, record);
        this.result.sentCount++;
    }

    /** For two versions of which neither was made from the other. */
    private settle(mine: Item, theirs: Item): void {
        const { rules } = this.input;
        const [winner, loser] = mine.updatedAt > theirs.updatedAt ? [mine, theirs] : [theirs, mine];
        const [successor, ...copies] =
            rules.settle && v.is(rules.schema, theirs) ? rules.settle(winner, loser) : [winner];
        this.records.set(successor.id, successor);
        copies.forEach(copy => this.records.get(copy.id) ?? this.records.set(copy.id, copy));
    }

    private *joinTwins(): Work<void> {
        const { records, held, newcomers } = this;
        const { rules } = this.input;
        const strangers: Item[] = [];
        yield* visitEach(newcomers.length > 0 ? records.values() : [], record => {
            return !held.get(record.id) && isLive(record) && v.is(rules.schema, record) && strangers.push(record);
        });
        yield* visitEach(strangers.length > 0 ? yield* findTwins(newcomers, strangers, rules) : [], ([mine, twin]) => {
            held.set(twin.id, { id: twin.id, own: held.get(mine.id)?.own ?? mine });
            held.delete(mine.id);
            records.delete(mine.id);
            this.joined.set(mine.id, twin.id);
            this.settle({ ...mine, id: twin.id }, twin);
        });
    }

    /** Works out what the device and its ledger have to do to match one merged record. */
    private take(record: Item): void {
        const { rules, local, ledger, skew } = this.input;
        const { id, updatedAt: stamp } = record;
        const agreed = ledger.get(id);
        const held = this.held.get(id);
        let own = held?.own;
        if (!own || !(record === held?.copy || hasSameContent(own, record))) {
            const { success, output } = v.safeParse(rules.schema, { ...record, updatedAt: stamp - skew });
            this.result.refusedCount += success ? 0 : 1;
            if (!success || (!own && local.shuns?.(output, agreed?.stamp === stamp))) {
                return;
            }
            this.result.arrivals.push({ before: own, after: output });
            own = output;
        }
        const mark = markOf(own, rules);
        if (agreed?.stamp !== stamp || agreed.mark !== mark) {
            this.result.agreements[own === held?.own ? 'sent' : 'received'].push({ id, stamp, mark });
        }
    }
}

/** Merges the device's records with a file's, by id. Of two versions of a record, the later wins. */
export function merge<Item extends Stamped>(input: MergeInput<Item>): Work<Merged<Item>> {
    return new Merge(input).run();
}

/** Merges two sets that share a clock and have no known past, so that nothing is deleted for being absent. */
export function unite<Item extends Stamped>(
    input: Pick<MergeInput<Item>, 'rules' | 'local' | 'remote' | 'now'>,
): Work<Merged<Item>> {
    return merge({ ...input, ledger: new LargeMap(), isSameFile: false, skew: 0 });
}
