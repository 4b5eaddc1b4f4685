import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { parse } from 'content-disposition';
import mime from 'mime/lite';
import { isWebUrl, parseUrl } from '../address/url';

/** All that can name a file, the weightiest first. */
export interface NameClues {
    contentDisposition?: string;
    /** The link's `download` attribute. */
    suggested?: string;
    url: string;
    contentType?: string;
}

const KINDS = {
    archive: /\.(zip|7z|rar|tar|t?gz|bz2|xz|zst|iso|img|dmg|x?apk|exe|msi|deb|rpm|jar|bin)$/i,
    audio: /\.(mp3|m4[ab]|aac|flac|wav|og[ag]|opus)$/i,
    document: /\.(pdf|epub|docx?|xlsx?|pptx?|od[pst]|csv)$/i,
    image: /\.(jpe?g|png|gif|webp|avif|heic|svg|bmp|tiff?)$/i,
    video: /\.(mp4|m4v|mkv|webm|mov|avi|mpe?g)$/i,
};

export type FileKind = keyof typeof KINDS | 'other';

const UNNAMED = 'download';
/** File systems allow 255, and room is kept for a counter and a temporary ending. */
const MOST_BYTES = 200;
const EXTENSION = /(\.tar)?\.[a-z\d]{1,10}$/i;
/** These say nothing of the file that an address gives. */
const ADDRESS_ENDING = /\.(php|as[ph]x?|jsp|cgi|do|\d{4,}(v\d+)?)$/i;
/** Control characters, and the marks of direction that can make `gpj.apk` read as `kpa.jpg`. */
const INVISIBLE = /[^ -~\u00a0-\uffff]|[\u061c\u200b\u200e\u200f\u2028-\u202e\u2066-\u2069\ufeff]/g;

export function kindOf(fileName: string): FileKind {
    return (Object.keys(KINDS) as (keyof typeof KINDS)[]).find(kind => KINDS[kind].test(fileName)) ?? 'other';
}

function mediaTypeOf(contentType: string = ''): string {
    return contentType.split(';', 1)[0].trim().toLowerCase();
}

/** Servers mislabel files freely, so only the types in which they give excuses count against a name. */
export function mayBeOfType(fileName: string, contentType: string | undefined): boolean {
    switch (mediaTypeOf(contentType)) {
        case 'text/html':
            return !EXTENSION.test(fileName) || ADDRESS_ENDING.test(fileName) || /\.([sx]?html?|txt)$/i.test(fileName);
        case 'application/json':
            return kindOf(fileName) === 'other';
        default:
            return true;
    }
}

function splitName(name: string): [stem: string, extension: string] {
    const at = EXTENSION.exec(name)?.index ?? name.length;
    return [name.slice(0, at), name.slice(at)];
}

function percentDecoded(text: string, otherwise: string = text): string {
    try {
        return decodeURIComponent(text);
    } catch {
        return otherwise;
    }
}

/** A name that is safe in any folder: no path, nothing hidden, and not too long. Empty if nothing is left. */
export function cleanFileName(text: string): string {
    const lastPart = text.slice(Math.max(text.lastIndexOf('/'), text.lastIndexOf('\\')) + 1).slice(-1024);
    const [stem, extension] = splitName(
        lastPart
            .replace(INVISIBLE, '')
            .replace(/["*:<>?|]/g, '_')
            .replace(/\s+/g, ' ')
            .replace(/^[. ]+|[. ]+$/g, ''),
    );
    const kept = utf8fromStringLoose(stem).subarray(0, MOST_BYTES - extension.length);
    return utf8toStringLoose(kept).replace(/\ufffd/g, '_') + extension;
}

function nameInHeader(contentDisposition: string): string {
    // Read as parameters alone, since some servers leave out the type before them.
    const { filename = '', 'filename*': extended } = parse(`;${contentDisposition}`).parameters;
    // Many servers put UTF-8 into the plain parameter: percent-encoded, or raw, which then arrives as Latin-1.
    return extended ? filename : percentDecoded(percentDecoded(escape(filename), filename));
}

function extensionFor(type: string): string | null {
    // The library would give `mpga` and `bin`.
    if (type === 'audio/mpeg') {
        return 'mp3';
    }
    return type === 'application/octet-stream' ? null : mime.getExtension(type);
}

export function fileNameFrom({ contentDisposition = '', suggested = '', url, contentType }: NameClues): string {
    const given = cleanFileName(nameInHeader(contentDisposition)) || cleanFileName(suggested);
    const path = (isWebUrl(url) && parseUrl(url)?.pathname) || '';
    const name = given || cleanFileName(percentDecoded(path)) || UNNAMED;
    const fitting = extensionFor(mediaTypeOf(contentType));
    const hasEnding = EXTENSION.test(name) && (given !== '' || !ADDRESS_ENDING.test(name));
    return hasEnding || !fitting ? name : `${name}.${fitting}`;
}

/** Phones' shared folders ignore letter case. */
export function unusedName(name: string, taken: string[]): string {
    const used = new Set(taken.map(other => other.toLowerCase()));
    const [stem, extension] = splitName(name);
    let candidate = name;
    for (let count = 1; used.has(candidate.toLowerCase()); count++) {
        candidate = `${stem} (${count})${extension}`;
    }
    return candidate;
}
