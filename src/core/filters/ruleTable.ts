import type { Work } from '../work';

/**
 * Rules as plain text, with a hash index of the keys that occur in them. Nothing is parsed or looped over when a
 * table is loaded: a rule is cut out of the text the first time that its key is asked for.
 *
 *     text    \n||ads.example^\n/banner/*$image\n
 *                 ^3              ^17
 *     index   bucket of "ads.example" → 3,  bucket of "banner" → 17
 *
 * The index is one array of 32-bit words: the bucket count, where each bucket starts, then the entries. An entry is
 * its key's offset in the text, and six more bits of the hash to spare most comparisons.
 */
export interface RuleTable {
    text: string;
    index: Uint32Array;
}

const TAG_BITS = 6;
const TAG_MASK = (1 << TAG_BITS) - 1;
const ENTRIES_PER_BUCKET = 3;
const ENTRIES_PER_STEP = 8192;

export function hashOf(key: string): number {
    let hash = 0;
    for (let i = key.length - 1; i >= 0; i--) {
        hash = (hash * 131 + key.charCodeAt(i)) & 0x3fffffff;
    }
    return hash;
}

/** The rules filed under `key`. `continuesKey` matches a character that would make it part of a longer key. */
export function rulesUnder(
    { text, index }: RuleTable,
    key: string,
    continuesKey: RegExp,
    hash: number = hashOf(key),
): string[] {
    const bucket = 1 + ((hash >>> TAG_BITS) % index[0]);
    const rules: string[] = [];
    // One damaged byte could make a bucket seem to hold billions.
    for (let at = index[bucket], end = Math.min(index[bucket + 1], index.length); at < end; at++) {
        if (((index[at] ^ hash) & TAG_MASK) !== 0) {
            continue;
        }
        const offset = index[at] >>> TAG_BITS;
        const after = offset + key.length;
        if (text.slice(offset, after).toLowerCase() === key && !continuesKey.test(text[after])) {
            rules.push(text.slice(text.lastIndexOf('\n', offset) + 1, text.indexOf('\n', after)));
        }
    }
    return rules;
}

/** Collects the rules of one table. */
export class RuleTableBuilder {
    private readonly blocks: string[] = [''];
    private rules: string[] = [];
    private readonly hashes: number[] = [];
    private readonly offsets: number[] = [];
    private length = 1;

    /** Files a rule under a key that stands in it at `position`. */
    add(rule: string, key: string, position: number): void {
        this.hashes.push(hashOf(key));
        this.offsets.push(this.length + position);
        this.length += rule.length + 1;
        if (this.rules.push(rule) === ENTRIES_PER_STEP) {
            this.closeBlock();
        }
    }

    /** Files a rule under each of the hosts that it lists, in this order, from `start` on. */
    addUnderHosts(rule: string, hosts: string[], start: number): void {
        let position = start;
        for (let i = 0; i < hosts.length - 1; i++) {
            this.hashes.push(hashOf(hosts[i]));
            this.offsets.push(this.length + position);
            position += hosts[i].length + 1;
        }
        this.add(rule, hosts[hosts.length - 1], position);
    }

    /** A counting sort, so that many rules under one key cost no more than any others. */
    *build(): Work<RuleTable> {
        const { hashes, offsets } = this;
        const buckets = Math.ceil(hashes.length / ENTRIES_PER_BUCKET) | 1;
        const index = new Uint32Array(buckets + 2 + hashes.length);
        yield* inSteps(hashes.length, i => index[1 + ((hashes[i] >>> TAG_BITS) % buckets)]++);
        index[0] = buckets + 2;
        yield* inSteps(buckets + 1, i => (index[i + 1] += index[i]));
        index[0] = buckets;
        yield* inSteps(hashes.length, done => {
            const i = hashes.length - 1 - done;
            index[--index[1 + ((hashes[i] >>> TAG_BITS) % buckets)]] =
                (offsets[i] << TAG_BITS) | (hashes[i] & TAG_MASK);
        });
        this.rules.push('');
        this.closeBlock();
        return { text: this.blocks.join('\n'), index };
    }

    private closeBlock(): void {
        this.blocks.push(this.rules.join('\n'));
        this.rules = [];
    }
}

function* inSteps(count: number, visit: (i: number) => void): Work<void> {
    const visitRange = (start: number, end: number): void => {
        for (let i = start; i < end; i++) {
            visit(i);
        }
    };
    for (let start = 0; start < count; start += ENTRIES_PER_STEP) {
        visitRange(start, Math.min(count, start + ENTRIES_PER_STEP));
        yield;
    }
}
