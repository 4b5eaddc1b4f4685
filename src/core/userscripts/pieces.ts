import { toBase64 } from '@exodus/bytes/base64.js';
import type { Work } from '../work';

/** A multiple of three, so that no step but the last is padded. */
const BYTES_PER_STEP = 12_288;

/** One base64 text for a file that arrived in pieces. */
export function* joinAsBase64(pieces: Uint8Array[]): Work<string> {
    const bytes = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
    let filled = 0;
    for (const piece of pieces) {
        bytes.set(piece, filled);
        filled += piece.length;
    }
    const encoded: string[] = [];
    for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
        encoded.push(toBase64(bytes.subarray(start, start + BYTES_PER_STEP)));
        yield;
    }
    return encoded.join('');
}
