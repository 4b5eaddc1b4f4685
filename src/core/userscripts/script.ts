import { isWebUrl, parseUrl } from '../address/url';
import { type Header, type HeaderRefusal, parseHeader } from './header';

/** For a script, and again for all that it requires. */
export const SCRIPT_SIZE_LIMIT = 10 * 1024 * 1024;

/** What a script's @require and @resource lines named when it was installed. */
export interface Assets {
    requires: string[];
    resources: { name: string; mimeType: string; base64: string }[];
}

export const NO_ASSETS: Assets = { requires: [], resources: [] };

/** All of a script that may leave the device. */
export interface SharedScript {
    id: string;
    source: string;
    installUrl: string | null;
    enabled: boolean;
    updatedAt: number;
}

export interface Userscript extends SharedScript {
    header: Header;
    assets: Assets;
    /** False for code that came from another device, until the user has reviewed it on this one. */
    confirmed: boolean;
    lastChecked: number | null;
    checkFailed: boolean;
    /** The version of an update that waits for the user. */
    offeredVersion: string | null;
    /** The version that can be restored. It is empty if that one named none. */
    previousVersion: string | null;
}

export type Code = Pick<Userscript, 'header' | 'source' | 'assets'>;

/** Code that could be installed. */
export interface Draft {
    source: string;
    header: Header;
    installUrl: string | null;
    /** The script that it is to replace, whatever its name now is. */
    scriptId?: string;
    /** Given where they need not be fetched. */
    assets?: Assets;
}

export type RefusalReason =
    HeaderRefusal['refused'] | 'tooLarge' | 'unreachable' | 'status' | 'webPage' | 'wrongHash' | 'nameTaken';

/** Why a script cannot be installed. `url` is that of the file at fault, if that is not the script itself. */
export class ScriptRefusal extends Error {
    constructor(
        readonly reason: RefusalReason,
        readonly url: string | null = null,
    ) {
        super(`The script was refused: ${reason}`);
    }
}

export function draftOf(source: string, installUrl: string | null): Draft {
    if (source.length > SCRIPT_SIZE_LIMIT) {
        throw new ScriptRefusal('tooLarge');
    }
    // A page that shows a script's code has its header in it too.
    if (/^\s*</.test(source.slice(0, 1024))) {
        throw new ScriptRefusal('webPage');
    }
    const header = parseHeader(source);
    if ('refused' in header) {
        throw new ScriptRefusal(header.refused);
    }
    return { source, header, installUrl };
}

export function isSameScript(a: Header, b: Header): boolean {
    return a.name === b.name && a.namespace === b.namespace;
}

export function isActive(script: Userscript): boolean {
    return script.enabled && script.confirmed;
}

/** Where to ask for the newest version, and where to get its code. Null for a script that is never checked. */
export function updateUrlsOf({ header, installUrl }: Draft): { check: string; download: string } | null {
    const resolve = (url: string | null): string | undefined => {
        const href = url === null ? undefined : parseUrl(url, installUrl ?? undefined)?.href;
        return href && isWebUrl(href) ? href : undefined;
    };
    const download = resolve(header.downloadUrl) ?? installUrl ?? resolve(header.updateUrl);
    return download && header.version !== '' && header.downloadUrl !== 'none'
        ? { check: resolve(header.updateUrl) ?? download, download }
        : null;
}
