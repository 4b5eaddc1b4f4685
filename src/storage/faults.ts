export type StorageFault = 'diskFull' | 'damaged';

const DISK_FULL = /disk is full|ENOSPC|No space left/;
const DAMAGED =
    /disk image is malformed|not a database|malformed database schema|unsupported file format|fts5: corrupt/;

/** Goes by SQLite's own sentences, which every binding passes on. */
export function storageFaultOf(error: unknown): StorageFault | null {
    const text = String(error);
    if (DISK_FULL.test(text)) {
        return 'diskFull';
    }
    return DAMAGED.test(text) ? 'damaged' : null;
}
