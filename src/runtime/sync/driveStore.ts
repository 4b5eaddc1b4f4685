import * as v from 'valibot';
import { SyncFailure } from '../../core/sync/status';
import type { Clock } from '../../services/time';
import { contentOf, type DriveApi } from './driveApi';
import type { Download, SyncStore } from './syncStore';

const LIST = '/drive/v3/files?spaces=appDataFolder&pageSize=1000';
const LISTED_FIELDS = 'nextPageToken,files(id,name,createdTime,md5Checksum,size)';
const JSON_TYPE = 'application/json; charset=UTF-8';
const BOUNDARY = 'winnow-part';
/** A plain upload takes 5 MB, and a character can take three bytes. */
const PLAIN_UPLOAD_LIMIT = 5_000_000 / 3;

const ListedFile = v.object({
    id: v.string(),
    name: v.string(),
    createdTime: v.string(),
    md5Checksum: v.optional(v.string(), ''),
    size: v.optional(v.string(), '0'),
});
const Page = v.object({ nextPageToken: v.nullish(v.string()), files: v.array(ListedFile) });
const Written = v.object({ md5Checksum: v.string() });

type Listed = v.InferOutput<typeof ListedFile>;

function byAge(a: Listed, b: Listed): number {
    return Date.parse(a.createdTime) - Date.parse(b.createdTime) || (a.id < b.id ? -1 : 1);
}

/** The app's hidden folder in Google Drive. Writes go through version 2 of the API, as 3 has no conditional one. */
export class DriveStore implements SyncStore {
    constructor(
        private readonly api: DriveApi,
        private readonly clock: Pick<Clock, 'now'>,
    ) {}

    async list(): ReturnType<SyncStore['list']> {
        const listed: Listed[] = [];
        for (let query = ''; ;) {
            const askedAt = this.clock.now();
            const answer = await this.api.send(`${LIST}&fields=${LISTED_FIELDS}${query}`);
            const { files, nextPageToken } = contentOf(answer, Page);
            // A file with no bytes is an upload that never finished. It has nothing to keep or to go by.
            listed.push(...files.filter(file => file.size !== '0'));
            if (!nextPageToken) {
                // The header was written at some time during the request, and is rounded down to a second.
                const margin = Math.round((this.clock.now() - askedAt + 1000) / 2);
                return {
                    files: listed.sort(byAge).map(({ id, name, md5Checksum }) => ({ id, name, checksum: md5Checksum })),
                    skew: Date.parse(answer.headers.date ?? '') + margin - this.clock.now() || 0,
                    margin,
                };
            }
            query = `&pageToken=${encodeURIComponent(nextPageToken)}`;
        }
    }

    /** The version is read first. Read after the content, it could vouch for a write that the content lacks. */
    async get(id: string): Promise<Download> {
        const { etag } = await this.api.ask(`/drive/v2/files/${id}?fields=etag`, v.object({ etag: v.string() }));
        const { text } = await this.api.send(`/drive/v3/files/${id}?alt=media`);
        if (text === '') {
            throw new SyncFailure('unreachable');
        }
        return { text, version: etag };
    }

    async create(name: string, text: string): Promise<void> {
        const parts = [JSON.stringify({ name, parents: ['appDataFolder'] }), text].map(
            part => `--${BOUNDARY}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${part}\r\n`,
        );
        await this.api.send('/upload/drive/v3/files?uploadType=multipart&fields=id', {
            method: 'POST',
            headers: { 'Content-Type': `multipart/related; boundary=${BOUNDARY}` },
            text: `${parts.join('')}--${BOUNDARY}--`,
        });
    }

    async put(id: string, version: string, text: string): Promise<string> {
        const path = `/upload/drive/v2/files/${id}?fields=md5Checksum&uploadType=`;
        const request = { method: 'PUT', headers: { 'If-Match': version, 'Content-Type': JSON_TYPE } } as const;
        const target =
            text.length <= PLAIN_UPLOAD_LIMIT
                ? `${path}media`
                : (await this.api.send(`${path}resumable`, { ...request, text: '{}' })).headers.location;
        return (await this.api.ask(target ?? '', Written, { ...request, text })).md5Checksum;
    }

    async remove(id: string, version: string): Promise<void> {
        await this.api.send(`/drive/v2/files/${id}`, { method: 'DELETE', headers: { 'If-Match': version } });
    }
}
