import { latin1toString } from '@exodus/bytes/single-byte.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import decodeQR from 'qr/decode.js';

/** A camera's picture as one byte of brightness for each pixel. */
export interface GreyPicture {
    pixels: Uint8Array;
    /** Rows may be padded, and the last one cut short of its padding. */
    bytesPerRow: number;
}

/** The standard says Latin-1, but nearly every code holds UTF-8 without saying so. */
function textDecoder(bytes: Uint8Array): string {
    try {
        return utf8toString(bytes);
    } catch {
        return latin1toString(bytes);
    }
}

/** Null where the picture has no code that can be read. */
export function readQrCode({ pixels, bytesPerRow: width }: GreyPicture): string | null {
    const height = Math.floor(pixels.length / width);
    try {
        return decodeQR({ width, height, data: pixels.subarray(0, width * height) }, { format: 'I420', textDecoder });
    } catch {
        return null;
    }
}
