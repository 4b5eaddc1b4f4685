import { bare } from '../bare';
import { apply } from './natives';

const { ArrayBuffer: Buffer, Uint8Array: Bytes, TextDecoder: Decoder } = globalThis;
const { charCodeAt } = String.prototype;
const { decode } = Decoder.prototype;

/** Gives one character for each byte. */
export const fromBase64 = atob.bind(window);

export function toBuffer(binary: string): ArrayBuffer {
    const buffer = new Buffer(binary.length);
    const bytes = new Bytes(buffer);
    for (let i = 0; i < binary.length; i++) {
        bytes[i] = apply(charCodeAt, binary, [i]);
    }
    return buffer;
}

/** Decodes a text piece by piece; an empty piece ends it. An unknown charset is taken for UTF-8, as XHR does. */
export function textDecoder(charset: string = 'utf-8'): (binary: string) => string {
    let decoder: TextDecoder;
    try {
        decoder = new Decoder(charset);
    } catch {
        decoder = new Decoder();
    }
    return binary => apply(decode, decoder, [toBuffer(binary), bare({ stream: binary !== '' })]);
}
