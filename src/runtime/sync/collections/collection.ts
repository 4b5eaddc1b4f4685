import type { Changes, Holdings, Ledger, Rules, Stamped } from '../../../core/sync/records';

/** The device's side of one category. */
export interface Collection<Item extends Stamped = Stamped> {
    rules: Rules<Item>;
    /** Tombstones are read last, or a record that is deleted in between would seem never to have been here. */
    read(ledger: Ledger): Promise<Holdings<Item>>;
    receive(changes: Changes<Item>): Promise<void>;
    /** For a collection that is too large to read only to find out. */
    hasUnsent?(): Promise<boolean>;
    /** The listener may also be called when nothing that syncs has changed. */
    watch(listener: () => void): void;
}
