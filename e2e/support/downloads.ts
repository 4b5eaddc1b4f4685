import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Phone } from './phone';
import { expect } from './test';

export const sha256 = (bytes: string | Buffer) => hash('sha256', bytes);

/** The hash of each file in one of the phone's folders, by name. */
export function expectSaved(phone: Phone, folderName = 'Downloads') {
    const folder = join(phone.device.folder, 'shared', folderName);
    return expect.poll(() =>
        Object.fromEntries(readdirSync(folder).map(name => [name, sha256(readFileSync(join(folder, name)))])),
    );
}
