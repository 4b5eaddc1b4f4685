import { fromBase64 } from '@exodus/bytes/base64.js';
import { getBOMEncoding, TextDecoder as Decoder } from '@exodus/bytes/encoding-lite.js';
import type { Work } from './work';

const CHARACTERS_PER_STEP = 16_384;

/** The text of a file as a browser would read it: UTF-8, or the UTF-16 that a byte order mark announces. */
export function* decodeText(base64: string): Work<string> {
    const decoder = new Decoder(getBOMEncoding(fromBase64(base64.slice(0, 4))) ?? 'utf-8');
    const pieces: string[] = [];
    for (let start = 0; start < base64.length; start += CHARACTERS_PER_STEP) {
        pieces.push(decoder.decode(fromBase64(base64.slice(start, start + CHARACTERS_PER_STEP)), { stream: true }));
        yield;
    }
    return pieces.join('') + decoder.decode();
}
