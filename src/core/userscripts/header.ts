import { parseInclude, parseMatch } from './parsePattern';
import type { Pattern, Scope } from './patterns';

const RUN_ATS = ['document-start', 'document-body', 'document-end', 'document-idle', 'context-menu'] as const;

export type RunAt = (typeof RUN_ATS)[number];

/** What a script says of itself between `==UserScript==` and `==/UserScript==`. */
export interface Header {
    text: string;
    name: string;
    namespace: string;
    version: string;
    description: string;
    author: string;
    /** The next four are as written; `scope` has what they mean. */
    matches: string[];
    includes: string[];
    excludes: string[];
    grants: string[];
    scope: Scope;
    connects: string[];
    requires: string[];
    resources: { name: string; url: string }[];
    runAt: RunAt;
    /** The world that the script asks for, if it does. */
    world: 'page' | 'isolated' | null;
    updateUrl: string | null;
    downloadUrl: string | null;
    /** Patterns that are left out of `scope`, since they cannot be used. */
    skipped: Entry[];
}

export interface HeaderRefusal {
    refused: 'noHeader' | 'unclosedHeader' | 'noName' | 'noSites';
    /** Counted from 1, here and below. */
    line: number;
}

interface Entry {
    key: string;
    value: string;
    line: number;
}

const OPENING = /^[ \t\ufeff]*\/\/[ \t]*==UserScript==/im;
const CLOSING = /[=]=\/UserScript==/i;
const ENTRY = /^\/\/\s*@(\S+)/;
const LINE_BREAK = /\r\n?|\n/;
const HEADER_LIMIT = 500_000;
const WORLDS = new Map<string, Header['world']>([
    ['page', 'page'],
    ['raw', 'page'],
    ['javascript', 'page'],
    ['content', 'isolated'],
    ['dom', 'isolated'],
]);

function entriesOf(text: string, firstLine: number): Map<string, Entry[]> {
    const byKey = new Map<string, Entry[]>();
    text.split(LINE_BREAK).forEach((untrimmed, index) => {
        const line = untrimmed.trim();
        const [start, name] = ENTRY.exec(line) ?? [];
        if (start) {
            const key = name.toLowerCase();
            const entries = byKey.get(key) ?? [];
            entries.push({ key, value: line.slice(start.length).trim(), line: firstLine + index });
            byKey.set(key, entries);
        }
    });
    return byKey;
}

function headerOf(text: string, firstLine: number): Header {
    const byKey = entriesOf(text, firstLine);
    const skipped: Entry[] = [];
    const entries = (key: string): Entry[] => byKey.get(key)?.filter(entry => entry.value !== '') ?? [];
    const all = (key: string): string[] => Array.from(new Set(entries(key).map(entry => entry.value)));
    const first = (key: string): string => entries(key)[0]?.value ?? '';
    const patterns = (key: string, parse: (value: string) => Pattern | null): Pattern[] =>
        entries(key).flatMap(entry => {
            const pattern = parse(entry.value);
            if (!pattern) {
                skipped.push(entry);
            }
            return pattern ?? [];
        });

    return {
        text,
        name: first('name'),
        namespace: first('namespace'),
        version: first('version'),
        description: first('description:en') || first('description'),
        author: first('author'),
        matches: all('match'),
        includes: all('include'),
        excludes: [...all('exclude'), ...all('exclude-match')],
        grants: all('grant'),
        scope: {
            included: [...patterns('match', parseMatch), ...patterns('include', parseInclude)],
            excluded: [...patterns('exclude-match', parseMatch), ...patterns('exclude', parseInclude)],
            noFrames: byKey.has('noframes') && first('noframes') !== 'false',
        },
        connects: all('connect'),
        requires: all('require'),
        resources: all('resource').flatMap(value => {
            const [name, url] = value.split(/\s+/);
            return url ? { name, url } : [];
        }),
        runAt: RUN_ATS.find(runAt => runAt === first('run-at').toLowerCase()) ?? 'document-idle',
        world: WORLDS.get((first('inject-into') || first('sandbox')).toLowerCase()) ?? null,
        updateUrl: first('updateurl') || null,
        downloadUrl: first('downloadurl') || null,
        skipped,
    };
}

/** Reads the header as it stands. The file at an @updateURL may hold little more than a version. */
export function readHeader(source: string): (Header & { line: number }) | HeaderRefusal {
    const start = source.slice(0, HEADER_LIMIT).search(OPENING);
    if (start < 0) {
        return { refused: 'noHeader', line: 1 };
    }
    const line = source.slice(0, start).split(LINE_BREAK).length;
    const rest = source.slice(start, start + HEADER_LIMIT);
    const closing = CLOSING.exec(rest);
    return closing
        ? { ...headerOf(rest.slice(0, closing.index + closing[0].length).trim(), line), line }
        : { refused: 'unclosedHeader', line };
}

/** The header of a script that can be installed, or why it cannot. */
export function parseHeader(source: string): Header | HeaderRefusal {
    const header = readHeader(source);
    if ('refused' in header) {
        return header;
    }
    if (header.name === '') {
        return { refused: 'noName', line: header.line };
    }
    return header.scope.included.length > 0
        ? header
        : { refused: 'noSites', line: header.skipped[0]?.line ?? header.line };
}
