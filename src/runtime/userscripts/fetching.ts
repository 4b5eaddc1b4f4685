import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { parseUrl, withoutHash } from '../../core/address/url';
import { decodeText } from '../../core/decodeText';
import { hasClaimedHashes } from '../../core/userscripts/integrity';
import { joinAsBase64 } from '../../core/userscripts/pieces';
import { type Assets, type Draft, SCRIPT_SIZE_LIMIT, ScriptRefusal } from '../../core/userscripts/script';
import type { Services } from '../../services';
import { fetchFollowing, type FetchOptions } from '../http';
import { runInSlices } from '../slices';

export type Fetching = Pick<Services, 'http' | 'clock' | 'scheduler'>;

interface FetchedFile {
    mimeType: string;
    pieces: Uint8Array[];
    size: number;
}

const DATA_URL = /^data:([^,]*?)(;base64)?,/i;

async function fetchFile({ http }: Fetching, options: FetchOptions, limit: number): Promise<FetchedFile> {
    const { status, headers, body } = await fetchFollowing(http, options);
    try {
        if (status !== 200 || Number(headers['content-length']) > limit) {
            throw new ScriptRefusal(status === 200 ? 'tooLarge' : 'status');
        }
        const file: FetchedFile = { mimeType: headers['content-type'] ?? '', pieces: [], size: 0 };
        for (let piece = await body.readBase64(); piece !== null; piece = await body.readBase64()) {
            const bytes = fromBase64(piece);
            file.pieces.push(bytes);
            file.size += bytes.length;
            if (file.size > limit) {
                throw new ScriptRefusal('tooLarge');
            }
        }
        return file;
    } finally {
        body.close();
    }
}

function inlineFile(url: string): FetchedFile | null {
    const [start, mimeType, isBase64] = DATA_URL.exec(url) ?? [];
    if (!start) {
        return null;
    }
    const content = decodeURIComponent(withoutHash(url).slice(start.length));
    const bytes = isBase64 ? fromBase64(content) : utf8fromString(content);
    return { mimeType, pieces: [bytes], size: bytes.length };
}

function refusalFor(error: unknown, url: string | null): ScriptRefusal {
    return new ScriptRefusal(error instanceof ScriptRefusal ? error.reason : 'unreachable', url);
}

export async function fetchSource(services: Fetching, options: FetchOptions): Promise<string> {
    try {
        const { pieces } = await fetchFile(services, options, SCRIPT_SIZE_LIMIT);
        return await runInSlices(decodeText(await runInSlices(joinAsBase64(pieces), services)), services);
    } catch (error) {
        throw refusalFor(error, null);
    }
}

/** Gets all that a script requires, or throws a refusal that names the file at fault. */
export async function fetchAssets(services: Fetching, { header, installUrl }: Draft): Promise<Assets> {
    const assets: Assets = { requires: [], resources: [] };
    let room = SCRIPT_SIZE_LIMIT;

    async function get(written: string): Promise<{ mimeType: string; base64: string }> {
        try {
            const url = withoutHash(parseUrl(written, installUrl ?? undefined)?.href ?? '');
            const { mimeType, pieces, size } = inlineFile(written) ?? (await fetchFile(services, { url }, room));
            room -= size;
            if (!(await runInSlices(hasClaimedHashes(written, pieces), services))) {
                throw new ScriptRefusal('wrongHash');
            }
            return { mimeType: mimeType.split(';')[0], base64: await runInSlices(joinAsBase64(pieces), services) };
        } catch (error) {
            throw refusalFor(error, written);
        }
    }

    for (const url of header.requires) {
        const code = await runInSlices(decodeText((await get(url)).base64), services);
        if (/^\s*<(!doctype|html)/i.test(code.slice(0, 1024))) {
            throw new ScriptRefusal('webPage', url);
        }
        assets.requires.push(code);
    }
    for (const { name, url } of header.resources) {
        assets.resources.push({ name, ...(await get(url)) });
    }
    return assets;
}
