import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { RequestType } from '../src/core/filters/requestTypes';

export interface RecordedRequest {
    url: string;
    frameUrl: string;
    type: RequestType;
    blocked: boolean;
}

/** The folder of public lists, requests and articles that docs/development.md describes, if there is one. */
export const PUBLIC_DATA = process.env.WINNOW_DATA;

export const PUBLIC_LISTS = [
    'easylist',
    'easyprivacy',
    'easylist-cookie',
    'ubo-filters',
    'ubo-privacy',
    'ubo-unbreak',
    'ubo-quick-fixes',
    'adguard-mobile',
];

function readPacked(path: string): string {
    if (!PUBLIC_DATA) {
        throw new Error('Set WINNOW_DATA to the folder of public data. See docs/development.md.');
    }
    return gunzipSync(readFileSync(join(PUBLIC_DATA, path))).toString();
}

export function readPublicList(name: string): string {
    return readPacked(`lists/${name}.txt.gz`);
}

export function readRecordedRequests(): RecordedRequest[] {
    const lines = readPacked('requests.jsonl.gz').trim().split('\n');
    return lines.map(line => JSON.parse(line));
}

export function readArticlePages(): string[] {
    return readdirSync(join(PUBLIC_DATA ?? '', 'articles/html')).map(file => readPacked(`articles/html/${file}`));
}
