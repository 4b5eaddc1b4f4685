import { createHash, hash, pbkdf2, randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import type { Crypto } from '../../src/services/crypto';

export const nodeCrypto: Crypto = {
    randomHex: byteCount => randomBytes(byteCount).toString('hex'),
    sha256OfText: async text => hash('sha256', text),
    async sha256OfFile(path) {
        const digest = createHash('sha256');
        await pipeline(createReadStream(path, { highWaterMark: 256 * 1024 }), digest);
        return digest.digest('hex');
    },
    pbkdf2: async (secret, salt, rounds) => (await promisify(pbkdf2)(secret, salt, rounds, 20, 'sha1')).toString('hex'),
};
