import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Http, HttpBody } from '../../services/http';
import { fetchFollowing, type FetchOptions } from '../http';

const BYTE_LIMIT = 128 * 1024;
const INLINE_IMAGE = /^data:image\/[\w.+-]+;base64,([a-z\d+/]+=*)$/i;

/** How each kind of picture begins, in base64. Servers label icons wrongly too often to be believed. */
const SIGNATURES = { png: 'iVBORw0KGg', 'x-icon': 'AAABA', jpeg: '/9j/', gif: 'R0lGOD', webp: 'UklGR' };

function dataUriOf(base64: string): string | null {
    const kind = Object.entries(SIGNATURES).find(([, signature]) => base64.startsWith(signature));
    return kind ? `data:image/${kind[0]};base64,${base64}` : null;
}

async function readPicture(body: HttpBody): Promise<string | null> {
    const bytes = new Uint8Array(BYTE_LIMIT);
    let length = 0;
    for (let piece = await body.readBase64(); piece !== null; piece = await body.readBase64()) {
        const more = fromBase64(piece);
        if (length + more.length > BYTE_LIMIT) {
            return null;
        }
        bytes.set(more, length);
        length += more.length;
    }
    return dataUriOf(toBase64(bytes.subarray(0, length)));
}

/** An icon as a data URI, or null if the address holds no small picture. It rejects if the request fails. */
export async function fetchIcon(http: Http, options: FetchOptions): Promise<string | null> {
    if (options.url.startsWith('data:')) {
        return dataUriOf(INLINE_IMAGE.exec(options.url)?.[1] ?? '');
    }
    const { status, body } = await fetchFollowing(http, { ...options, headers: { Accept: 'image/png,image/*' } });
    try {
        return status === 200 ? await readPicture(body) : null;
    } finally {
        body.close();
    }
}
