import { originOf, parseUrl } from '../../core/address/url';
import { includesOf } from '../../core/filters/directives';
import { LIST_SIZE_LIMIT, type ListFailure } from '../../core/filters/list';
import type { Http } from '../../services/http';
import { fetchFollowing, type FetchOptions, readText, TooLargeError } from '../http';

export type FetchedList = { text: string; etag: string | null } | { failure: ListFailure } | 'unchanged';

interface ListFile {
    url: string;
    text: string;
    etag: string | null;
}

/** A captive portal answers every address with its own page. U+FFFD stands for bytes that are no text. */
const NOT_A_LIST = /^\s*(<|\{\s*"|\ufffd)|\0/;
const FILE_LIMIT = 100;

class Unusable extends Error {
    constructor(readonly reason: ListFailure | 'unchanged') {
        super(reason);
    }
}

/** Fetches one list with the files that it includes, within one limit for them all. */
class ListFetch {
    private readonly asked = new Set<string>();
    private room = LIST_SIZE_LIMIT;

    constructor(private readonly http: Http) {}

    async whole(options: FetchOptions): Promise<ListFile> {
        const file = await this.file(options);
        const origin = originOf(file.url);
        const beforeHop = async (url: string): Promise<Record<string, string>> => {
            if (originOf(url) !== origin) {
                throw new Unusable('status');
            }
            return {};
        };
        const pieces: string[] = [];
        let copied = 0;
        for (const { path, start, end } of includesOf(file.text)) {
            const url = parseUrl(path, file.url)?.href ?? '';
            if (originOf(url) === origin) {
                const included = this.asked.has(url) ? '' : (await this.whole({ url, beforeHop })).text;
                pieces.push(file.text.slice(copied, start), included);
                copied = end;
            }
        }
        // The first file's etag says nothing of the others.
        return copied === 0 ? file : { ...file, text: pieces.join('') + file.text.slice(copied), etag: null };
    }

    private async file(options: FetchOptions): Promise<ListFile> {
        if (this.asked.add(options.url).size > FILE_LIMIT) {
            throw new Unusable('tooLarge');
        }
        const { url, status, headers, body } = await fetchFollowing(this.http, options);
        const isTooLarge = Number(headers['content-length']) > this.room;
        if (status !== 200 || isTooLarge) {
            body.close();
            throw new Unusable(status === 304 && options.headers ? 'unchanged' : isTooLarge ? 'tooLarge' : 'status');
        }
        const text = await readText(body, this.room);
        if (NOT_A_LIST.test(text.slice(0, 1024))) {
            throw new Unusable('notAList');
        }
        this.room -= text.length;
        return { url, text, etag: headers.etag ?? null };
    }
}

/** A list fails whole if a file that it includes does, since that file may hold the exceptions to the rest. */
export async function fetchList(http: Http, url: string, knownEtag: string | null): Promise<FetchedList> {
    try {
        const options = knownEtag === null ? { url } : { url, headers: { 'If-None-Match': knownEtag } };
        const { text, etag } = await new ListFetch(http).whole(options);
        return /\S/.test(text) ? { text, etag } : { failure: 'empty' };
    } catch (error) {
        if (error instanceof Unusable) {
            return error.reason === 'unchanged' ? error.reason : { failure: error.reason };
        }
        return { failure: error instanceof TooLargeError ? 'tooLarge' : 'network' };
    }
}
