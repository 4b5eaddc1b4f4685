import type { Download, Version } from './download';
import { DownloadError } from './failure';
import { mayBeOfType } from './fileName';

/** A response's status, and its headers by lower-case name. */
export interface Answer {
    status: number;
    headers: Record<string, string | undefined>;
}

/** What the answer to a download's first request offers. */
export interface Opening {
    totalBytes: number | null;
    /** Where in the file this answer's body ends. */
    end: number;
    /** Null if the rest may not be fetched in ranges. */
    version: Version | null;
}

type KnownFile = Pick<Download, 'fileName' | 'totalBytes'>;

/** How servers turn down a Range header itself. An empty file has no range to give, so it earns a 416. */
const RANGE_REFUSALS = [400, 405, 406, 416, 501];

function isStrong(etag: string | null): etag is string {
    return etag !== null && !etag.startsWith('W/');
}

function encodingOf({ headers }: Answer): string {
    return headers['content-encoding']?.toLowerCase() || 'identity';
}

/** The length of the body as it will be saved. */
export function lengthOf(answer: Answer): number | null {
    const length = answer.headers['content-length'] ?? '';
    return /^\d{1,15}$/.test(length) && encodingOf(answer) === 'identity' ? Number(length) : null;
}

/** A date marks a version only once its second has passed, as the file could change again within it. */
function versionOf({ headers }: Answer): Version | null {
    const version = { etag: headers.etag || null, lastModified: headers['last-modified'] || null };
    const age = Date.parse(headers.date ?? '') - Date.parse(version.lastModified ?? '');
    return isStrong(version.etag) || age >= 1000 ? version : null;
}

/** The value for If-Range, which takes no weak tag, and a date only where there is no tag at all. */
export function ifRangeOf({ etag, lastModified }: Version): string | null {
    return isStrong(etag) ? etag : etag === null ? lastModified : null;
}

/** Some servers ignore If-Range, so every answer is compared too. */
function isSameVersion({ headers }: Answer, { etag, lastModified }: Version): boolean {
    if ((headers.etag || null) !== etag) {
        return false;
    }
    // A server that has accepted a date in If-Range need not repeat it.
    return isStrong(etag) || headers['last-modified'] === lastModified || (etag === null && !headers['last-modified']);
}

/** Many servers give ranges without saying so, and some say so and give none. Only a ranged GET settles that. */
export function deniesRanges({ headers }: Answer): boolean {
    return headers['accept-ranges']?.toLowerCase() === 'none';
}

export function assertSuccess({ status, headers }: Answer): void {
    if (status === 429 || status === 503) {
        const after = headers['retry-after'] ?? '';
        const wait = /^\d+$/.test(after) ? Number(after) * 1000 : Date.parse(after) - Date.parse(headers.date ?? '');
        throw new DownloadError({ reason: 'busy', status, retryAfterMs: wait || 0 });
    }
    if (status !== 200 && status !== 203 && status !== 206) {
        throw new DownloadError({ reason: status >= 500 || status === 408 ? 'server' : 'refused', status });
    }
}

/** A sign-in page, a Wi-Fi portal or an API's complaint comes with status 200, and must not pass for the file. */
function assertNoPage({ headers }: Answer, fileName: string): void {
    if (!headers['content-disposition'] && !mayBeOfType(fileName, headers['content-type'])) {
        throw new DownloadError({ reason: 'webPage' });
    }
}

function rangeOf(answer: Answer, from: number): { end: number; totalBytes: number } {
    const match = /^bytes[ =](\d{1,15})-(\d{1,15})\/(\d{1,15})$/i.exec(answer.headers['content-range'] ?? '') ?? [];
    const [first, last, totalBytes] = match.slice(1).map(Number);
    const end = last + 1;
    const fits = first === from && from < end && end <= totalBytes && (lengthOf(answer) ?? end - from) === end - from;
    // The ranges of an encoded body count encoded bytes.
    if (!fits || encodingOf(answer) !== 'identity') {
        throw new DownloadError({ reason: 'badRange' });
    }
    return { end, totalBytes };
}

/** Judges the answer to a request for the file from its first byte. It throws if the body must not be saved. */
export function judgeOpening(answer: Answer, askedForRange: boolean, fileName: string): Opening {
    if (askedForRange && RANGE_REFUSALS.includes(answer.status)) {
        throw new DownloadError({ reason: 'badRange' });
    }
    assertSuccess(answer);
    assertNoPage(answer, fileName);
    if (answer.status === 206) {
        const opening = { ...rangeOf(answer, 0), version: askedForRange ? versionOf(answer) : null };
        if (opening.version === null && opening.end < opening.totalBytes) {
            throw new DownloadError({ reason: 'badRange' });
        }
        return opening;
    }
    if (encodingOf(answer) !== 'identity' && (askedForRange || encodingOf(answer) !== 'gzip')) {
        throw new DownloadError({ reason: askedForRange ? 'badRange' : 'badAnswer' });
    }
    const totalBytes = lengthOf(answer);
    return { totalBytes, end: totalBytes ?? Infinity, version: null };
}

/** Judges the answer to a request for more of a known file, and gives where in the file its body ends. */
export function judgeRange(
    answer: Answer,
    from: number,
    { fileName, totalBytes }: KnownFile,
    version: Version,
): number {
    if (answer.status === 416 || answer.status === 412) {
        throw new DownloadError({ reason: 'changed' });
    }
    assertSuccess(answer);
    if (!isSameVersion(answer, version)) {
        assertNoPage(answer, fileName);
        throw new DownloadError({ reason: 'changed' });
    }
    const range = answer.status === 206 ? rangeOf(answer, from) : null;
    if (!range || range.totalBytes !== totalBytes) {
        throw new DownloadError({ reason: range ? 'changed' : 'badRange' });
    }
    return range.end;
}
