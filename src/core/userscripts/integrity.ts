import { toBase64 } from '@exodus/bytes/base64.js';
import { md5, sha1 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Work } from '../work';

const ALGORITHMS = { md5, sha1, sha256, sha384, sha512 };
const CLAIM = /^(md5|sha1|sha256|sha384|sha512)[=-](.*)$/i;
const BYTES_PER_STEP = 1024;

/** Whether a file has every hash that the fragment of its address names, in hex or base64. */
export function* hasClaimedHashes(url: string, pieces: Uint8Array[]): Work<boolean> {
    const [, fragment = ''] = url.split('#');
    for (const claim of fragment.split(/[,;]/)) {
        const [, name, expected] = CLAIM.exec(claim.trim()) ?? [];
        if (!name) {
            continue;
        }
        const hash = ALGORITHMS[name.toLowerCase() as keyof typeof ALGORITHMS].create();
        for (const piece of pieces) {
            for (let start = 0; start < piece.length; start += BYTES_PER_STEP) {
                hash.update(piece.subarray(start, start + BYTES_PER_STEP));
                yield;
            }
        }
        const digest = hash.digest();
        const unpadded = expected.replace(/[=]{1,2}$/, '');
        if (expected.toLowerCase() !== bytesToHex(digest) && unpadded !== toBase64(digest, { padding: false })) {
            return false;
        }
    }
    return true;
}
