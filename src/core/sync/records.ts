import type * as v from 'valibot';
import type { Work } from '../work';
import { LargeMap } from './largeMap';

export const CATEGORIES = ['bookmarks', 'history', 'settings', 'userscripts'] as const;
export type Category = (typeof CATEGORIES)[number];

export const TOMBSTONE_LIFE_MS = 30 * 24 * 60 * 60 * 1000;

export interface Stamped {
    id: string;
    updatedAt: number;
}

export interface Tombstone extends Stamped {
    deleted: true;
}

export type SyncRecord<Item extends Stamped = Stamped> = Item | Tombstone;
export type RecordsById<Item extends Stamped> = LargeMap<SyncRecord<Item>>;

/** The version of a record that this device and Drive last had in common. */
export interface Agreement {
    id: string;
    /** Its `updatedAt` in the file, by Drive's clock. */
    stamp: number;
    /** What `markOf` gave for the device's own copy. Any other mark is an edit. */
    mark: number | string;
}

export type Ledger = LargeMap<Agreement>;

/** The two ids differ where a record was joined to its twin. */
export interface Arrival<Item> {
    before: Item | undefined;
    after: Item;
}

export type Removal<Item> = Item & { deletedAt: number };

/** What a merge asks of the device. It names records as they were read: one edited since is to be left alone. */
export interface Changes<Item> {
    arrivals: Arrival<Item>[];
    removals: Removal<Item>[];
}

/** What the device has of one category, stamped by its own clock. */
export interface Holdings<Item extends Stamped> {
    records: SyncRecord<Item>[];
    /** Whether a record was cleared from this device alone. `isKnown` if this very version has been here. */
    shuns?(item: Item, isKnown: boolean): boolean;
}

/** What is particular to the records of one category. */
export interface Rules<Item extends Stamped> {
    /** A record that fails it stays in the file, for the newer version that may have written it, but is not taken. */
    schema: v.GenericSchema<unknown, Item>;
    /** Records that were made on two devices are twins if they have this, and any parent, in common. */
    identityOf(item: Item): string;
    parentOf?(item: Item): string | null;
    /** For records that can change while their `updatedAt` does not. */
    markOf?(item: Item): number | string;
    /** What to keep of two rival versions, the winner's successor first. Without it, that is the winner alone. */
    settle?(winner: Item, loser: Item): Item[];
    /** Mends what no device did, but the merge of two did. `joined` gives the id that took each twin's place. */
    repair?(records: RecordsById<Item>, joined: Map<string, string>): Work<void>;
}

export const RECORDS_PER_STEP = 100;

export function isLive<Item extends Stamped>(record: SyncRecord<Item> | undefined): record is Item {
    return record !== undefined && !('deleted' in record && record.deleted);
}

export function markOf<Item extends Stamped>(item: Item, rules: Rules<Item>): number | string {
    return rules.markOf?.(item) ?? item.updatedAt;
}

/** Whether the device has made, edited or deleted this record since it last agreed with Drive. */
export function isUnsent<Item extends Stamped>(record: SyncRecord<Item>, ledger: Ledger, rules: Rules<Item>): boolean {
    const agreed = ledger.get(record.id);
    return isLive(record) ? markOf(record, rules) !== agreed?.mark : agreed !== undefined;
}

export function* visitEach<Value>(values: Value[], visit: (value: Value) => unknown): Work<void> {
    for (let start = 0; start < values.length; start += RECORDS_PER_STEP) {
        values.slice(start, start + RECORDS_PER_STEP).forEach(visit);
        yield;
    }
}

export function* indexById<Value extends { id: string }>(values: Value[]): Work<LargeMap<Value>> {
    const index = new LargeMap<Value>();
    yield* visitEach(values, value => index.set(value.id, value));
    return index;
}
