import type { ValueUpdate } from '../../core/userscripts/protocol';
import { bare } from '../bare';
import type { Line } from './line';
import { forEach, keys, listOf, mapValues, soon } from './natives';

type Json = string | undefined;
type Settle = (isStored: boolean) => void;

/** A script's values in one document. A write shows at once, and goes to the app with the others of its turn. */
export class ValueStore {
    onChange: (key: string, before: Json, after: Json, isRemote: boolean) => void = () => {};
    /** The least revision that holds all that this document has seen and written. */
    leastRevision = 0;
    private revision = -1;
    private readonly entries = bare<Record<string, Json>>({});
    /** The revision of this document's last write to each key. News that is older than that is out of date. */
    private readonly writtenAt = bare<Record<string, { revision: number } | undefined>>({});
    private unsent: { changes: Record<string, Json>; waiting: Settle[]; revision: number } | null = null;

    constructor(
        private readonly line: Line,
        initial: ValueUpdate | null,
    ) {
        if (initial) {
            this.take(initial, true);
        }
        line.listen<ValueUpdate>('values', update => this.take(update, false));
    }

    /** Fetches the values, unless those here are the newest. */
    refresh(then?: () => void): void {
        this.line.ask<ValueUpdate | null>('readValues', this.revision, whole => {
            if (whole) {
                this.take(whole, true);
            }
            then?.();
        });
    }

    keys(): string[] {
        return keys(this.entries);
    }

    read(key: string): Json {
        return this.entries[key];
    }

    /** Undefined deletes a key. */
    write(changes: Record<string, Json>, settle?: Settle): void {
        if (!this.unsent) {
            const batch = (this.unsent = { changes: bare({}), waiting: bare<Settle[]>([]), revision: Infinity });
            soon(() => this.send(batch));
        }
        const { unsent } = this;
        if (settle) {
            unsent.waiting[unsent.waiting.length] = settle;
        }
        forEach(keys(changes), key => {
            unsent.changes[key] = changes[key];
            this.writtenAt[key] = unsent;
            this.put(key, changes[key], false);
        });
    }

    private send(batch: NonNullable<ValueStore['unsent']>): void {
        const settle = (isStored: boolean, revision: number): void => {
            batch.revision = revision;
            this.reach(revision);
            forEach(batch.waiting, each => each(isStored));
        };
        this.unsent = null;
        this.leastRevision++;
        this.line.ask<number>(
            'writeValues',
            listOf(batch.changes, (json, key) => [key, json ?? null]),
            revision => settle(true, revision),
            () => {
                this.line.report('A value could not be stored');
                settle(false, 0);
            },
        );
    }

    private take({ revision, changes }: ValueUpdate, isWhole: boolean): void {
        if (revision < this.revision || (revision === this.revision && !isWhole)) {
            return;
        }
        const news = isWhole ? mapValues(this.entries, (): Json => undefined) : bare<Record<string, Json>>({});
        forEach(changes, change => (news[change[0]] = change[1] ?? undefined));
        this.revision = revision;
        this.reach(revision);
        forEach(keys(news), key => (this.writtenAt[key]?.revision ?? 0) <= revision && this.put(key, news[key], true));
    }

    private reach(revision: number): void {
        this.leastRevision = revision > this.leastRevision ? revision : this.leastRevision;
    }

    private put(key: string, json: Json, isRemote: boolean): void {
        const before = this.entries[key];
        if (json === undefined) {
            delete this.entries[key];
        } else {
            this.entries[key] = json;
        }
        if (json !== before) {
            this.onChange(key, before, json, isRemote);
        }
    }
}
