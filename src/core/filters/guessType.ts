import type { RequestType } from './requestTypes';

const EXTENSIONS: [RequestType, string][] = [
    ['script', 'js mjs'],
    ['stylesheet', 'css'],
    ['font', 'woff woff2 ttf otf eot'],
    ['media', 'mp4 webm mp3 ogg m4a wav mov'],
    ['xmlhttprequest', 'json xml'],
];
const TYPE_BY_EXTENSION = new Map(
    EXTENSIONS.flatMap(([type, names]) => names.split(' ').map(name => [name, type] as const)),
);

/**
 * Android does not say what a request is for, so its headers and file name have to. `ping` is never guessed:
 * EasyPrivacy blocks every third-party one, so a wrong guess would break pages.
 */
export function guessType(url: string, headers: Record<string, string | undefined>): RequestType {
    const accept = headers.accept ?? '';
    if (accept.startsWith('image/')) {
        return 'image';
    }
    if (accept.startsWith('text/css')) {
        return 'stylesheet';
    }
    if (accept.startsWith('text/html,application/xhtml')) {
        return 'subdocument';
    }
    if (headers.range !== undefined) {
        return 'media';
    }
    const path = url.split('?', 1)[0];
    const byExtension = TYPE_BY_EXTENSION.get(path.slice(path.lastIndexOf('.') + 1).toLowerCase());
    const setByScript = headers.origin !== undefined || (accept !== '' && accept !== '*/*');
    return byExtension ?? (setByScript ? 'xmlhttprequest' : 'script');
}
