import * as v from 'valibot';
import type { Work } from '../work';
import { CATEGORIES, type Category, RECORDS_PER_STEP, type SyncRecord } from './records';
import { SyncFailure } from './status';

/** How many times each device has written a file. */
export type WriteCounts = Record<string, number>;

/** A file in Drive has the records of one category, and a backup has those of several. */
export interface SyncFile extends Partial<Record<Category, SyncRecord[]>> {
    writes?: WriteCounts;
}

/** About 300,000 history entries. */
export const FILE_LIMIT_MB = 80;
export const FILE_LIMIT = FILE_LIMIT_MB * 1_000_000;

export const WriteCountsSchema = v.record(v.string(), v.number());

const FORMAT = 'winnow-sync';
const VERSION = 1;
const RECORD_START = '{"id":';
const CHARACTERS_PER_STEP = 30_000;

const Header = v.looseObject({
    format: v.literal(FORMAT),
    version: v.number(),
    writes: v.fallback(v.optional(WriteCountsSchema), undefined),
});

/** JSON with one record to a line, so that it can be read a piece at a time. */
export function* writeSyncFile(file: SyncFile): Work<string> {
    const pieces = [JSON.stringify({ format: FORMAT, version: VERSION, writes: file.writes }).slice(0, -1)];
    for (const category of CATEGORIES.filter(each => file[each])) {
        const records = file[category] ?? [];
        pieces.push(`,\n"${category}":[`);
        for (let start = 0; start < records.length; start += RECORDS_PER_STEP) {
            const lines = records.slice(start, start + RECORDS_PER_STEP).map(record => JSON.stringify(record));
            pieces.push(start === 0 ? '\n' : ',\n', lines.join(',\n'));
            yield;
        }
        pieces.push('\n]');
    }
    pieces.push('}\n');
    const text = pieces.join('');
    if (text.length > FILE_LIMIT) {
        throw new SyncFailure('tooLarge');
    }
    return text;
}

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        throw new SyncFailure('damaged');
    }
}

/** Parses the lines that each hold a whole record. What is left of the text has their indexes in their place. */
function* liftRecords(text: string, lifted: unknown[]): Work<string> {
    const rest: string[] = [];
    let run: string[] = [];
    let runStart = 0;
    for (let start = 0; start <= text.length;) {
        const end = text.indexOf('\n', start) + 1 || text.length + 1;
        const line = text.slice(start, end).trimEnd();
        const holdsRecord = line.startsWith(RECORD_START) && (line.endsWith('},') || line.endsWith('}'));
        if (run.length > 0 && (!holdsRecord || start - runStart > CHARACTERS_PER_STEP)) {
            const joined = run.join('');
            const comma = joined.endsWith(',') ? ',' : '';
            rest.push(lifted.length + comma);
            lifted.push(parseJson(`[${joined.slice(0, joined.length - comma.length)}]`));
            [run, runStart] = [[], start];
            yield;
        }
        (holdsRecord ? run : rest).push(line);
        start = end;
    }
    return rest.concat(run).join('\n');
}

function isRecord(value: unknown): value is SyncRecord {
    const { id, updatedAt }: Partial<SyncRecord> = Object(value);
    return typeof id === 'string' && Number.isSafeInteger(updatedAt);
}

/** Only each record's id and time are checked here. The rest is checked when the record is taken. */
export function* readSyncFile(text: string): Work<SyncFile> {
    const lifted: unknown[][] = [];
    const { success, output: content } = v.safeParse(Header, parseJson(yield* liftRecords(text, lifted)));
    if (!success || content.version > VERSION) {
        throw new SyncFailure(success ? 'newer' : 'damaged');
    }
    const file: SyncFile = { writes: content.writes };
    for (const category of CATEGORIES.filter(each => each in content)) {
        const listed = content[category];
        if (!Array.isArray(listed)) {
            throw new SyncFailure('damaged');
        }
        const records: SyncRecord[] = [];
        for (const entry of listed) {
            const run: unknown[] = (typeof entry === 'number' && lifted[entry]) || [entry];
            if (!run.every(isRecord)) {
                throw new SyncFailure('damaged');
            }
            records.push(...run);
            yield;
        }
        file[category] = records;
    }
    return file;
}

/** Whether a file has been through all the writes that were `seen`. If not, one of them was overwritten. */
export function descendsFrom(writes: WriteCounts, seen: WriteCounts): boolean {
    return Object.entries(seen).every(([writer, count]) => writes[writer] >= count);
}
