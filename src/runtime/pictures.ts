import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { hostOf, isLocalHost } from '../core/address/url';
import type { Http, HttpBody } from '../services/http';
import type { Blocker } from './blocker/blocker';
import { fetchFollowing, type FetchOptions } from './http';

export type PictureJudge = Pick<Blocker, 'isOnFor' | 'engine'>;

const INLINE_IMAGE = /^data:image\/[\w.+-]+;base64,/i;
const NOT_BASE64 = /[^A-Za-z\d+/=]/;

/** How each kind of picture begins, in base64. Servers label them wrongly too often to be believed. */
const SIGNATURES = { png: 'iVBORw0KGg', 'x-icon': 'AAABA', jpeg: '/9j/', gif: 'R0lGOD', webp: 'UklGR' };

function dataUriOf(base64: string): string | null {
    const kind = Object.entries(SIGNATURES).find(([, signature]) => base64.startsWith(signature));
    return kind ? `data:image/${kind[0]};base64,${base64}` : null;
}

/** Each piece is encoded as it comes, in whole groups of three bytes, so that a large picture holds nothing up. */
async function readPicture(body: HttpBody, byteLimit: number): Promise<string | null> {
    const encoded: string[] = [];
    let leftOver: Uint8Array = new Uint8Array(0);
    let length = 0;
    for (let piece = await body.readBase64(); piece !== null; piece = await body.readBase64()) {
        const bytes = concatBytes(leftOver, fromBase64(piece));
        length += bytes.length - leftOver.length;
        if (length > byteLimit) {
            return null;
        }
        const whole = bytes.length - (bytes.length % 3);
        encoded.push(toBase64(bytes.subarray(0, whole)));
        leftOver = bytes.subarray(whole);
    }
    return dataUriOf([...encoded, toBase64(leftOver)].join(''));
}

/** A page's data URI, if it holds a picture that the phone can draw. */
export function inlinePicture(uri: string): string | null {
    const base64 = uri.replace(INLINE_IMAGE, '');
    return NOT_BASE64.test(base64) ? null : dataUriOf(base64);
}

/** A picture as a data URI, or null if the address holds none within the limit. It rejects if the request fails. */
export async function fetchPicture(http: Http, options: FetchOptions, byteLimit: number): Promise<string | null> {
    if (options.url.startsWith('data:')) {
        return inlinePicture(options.url);
    }
    const { status, body } = await fetchFollowing(http, { ...options, headers: { Accept: 'image/png,image/*' } });
    try {
        return status === 200 ? await readPicture(body, byteLimit) : null;
    } finally {
        body.close();
    }
}

/** A page gets nothing through the app that the web view would refuse it. */
export function mayFetchPicture(blocker: PictureJudge, url: string, origin: string, incognito: boolean): boolean {
    const stepsDown = origin.startsWith('https:') && !url.startsWith('https:');
    const reachesInside = isLocalHost(hostOf(url)) && !isLocalHost(hostOf(origin));
    const verdict = blocker.isOnFor(origin, incognito) && blocker.engine.value.match(url, `${origin}/`, 'image');
    return !stepsDown && !reachesInside && !(verdict && verdict.blocked);
}
