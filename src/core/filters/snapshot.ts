import type { CosmeticSections } from './cosmetic/compile';
import type { NetworkSections } from './network/compile';
import type { RuleTable } from './ruleTable';

/** Raise this when a list would compile differently. Stored snapshots of another format are compiled anew. */
export const SNAPSHOT_FORMAT = 2;

/** One list, compiled. */
export type Snapshot = NetworkSections & CosmeticSections;

export interface ActiveList {
    id: string;
    snapshot: Snapshot;
}

/** A part of a snapshot as SQLite holds it. Text and bytes both reach JavaScript with nothing left to decode. */
export interface StoredSection {
    name: string;
    text: string;
    index: ArrayBuffer | null;
}

const SECTION_KINDS: { [Name in keyof Snapshot]: Snapshot[Name] extends string ? 'lines' : 'table' } = {
    badfilters: 'lines',
    blockingSwitches: 'lines',
    byHost: 'table',
    byPage: 'table',
    byToken: 'table',
    tokens: 'lines',
    tokenExceptions: 'lines',
    unkeyed: 'lines',
    genericNames: 'lines',
    genericSelectors: 'lines',
    genericRules: 'lines',
    bySite: 'table',
};

export function linesOf(section: string): string[] {
    return section === '' ? [] : section.split('\n');
}

export function toSections(snapshot: Snapshot): StoredSection[] {
    return Object.entries(snapshot).map(([name, section]: [string, string | RuleTable]) =>
        typeof section === 'string'
            ? { name, text: section, index: null }
            : { name, text: section.text, index: section.index.buffer as ArrayBuffer },
    );
}

/** Null if a section is missing or cut short. */
export function fromSections(sections: StoredSection[]): Snapshot | null {
    const snapshot: Record<string, string | RuleTable> = {};
    for (const [name, kind] of Object.entries(SECTION_KINDS)) {
        const stored = sections.find(section => section.name === name);
        const section = stored && (kind === 'lines' ? stored.text : readTable(stored));
        if (section === undefined) {
            return null;
        }
        snapshot[name] = section;
    }
    return snapshot as unknown as Snapshot;
}

function readTable({ text, index: bytes }: StoredSection): RuleTable | undefined {
    if (!bytes || bytes.byteLength % 4 !== 0) {
        return undefined;
    }
    const index = new Uint32Array(bytes);
    return index[index[0] + 1] === index.length && text.endsWith('\n') ? { text, index } : undefined;
}
