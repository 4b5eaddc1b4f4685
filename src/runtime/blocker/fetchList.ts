import { LIST_SIZE_LIMIT, type ListFailure } from '../../core/filters/list';
import type { Http } from '../../services/http';
import { fetchFollowing, readText, TooLargeError } from '../http';

export type FetchedList = { text: string; etag: string | null } | { failure: ListFailure } | 'unchanged';

/** A captive portal answers every address with its own page. */
const NOT_A_LIST = /^\s*(<|\{\s*")|\0/;

export async function fetchList(http: Http, url: string, etag: string | null): Promise<FetchedList> {
    try {
        const { status, headers, body } = await fetchFollowing(http, {
            url,
            headers: etag === null ? {} : { 'If-None-Match': etag },
        });
        const isTooLarge = Number(headers['content-length']) > LIST_SIZE_LIMIT;
        if (status !== 200 || isTooLarge) {
            body.close();
            return status === 304 && etag !== null ? 'unchanged' : { failure: isTooLarge ? 'tooLarge' : 'status' };
        }
        const text = await readText(body, LIST_SIZE_LIMIT);
        if (!/\S/.test(text)) {
            return { failure: 'empty' };
        }
        return NOT_A_LIST.test(text.slice(0, 1024)) ? { failure: 'notAList' } : { text, etag: headers.etag ?? null };
    } catch (error) {
        return { failure: error instanceof TooLargeError ? 'tooLarge' : 'network' };
    }
}
