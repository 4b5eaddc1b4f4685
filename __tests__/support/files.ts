import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const scratchFolders = [];

afterAll(() => scratchFolders.forEach(folder => rmSync(folder, { recursive: true, force: true })));

/** An empty folder that lasts until the test file ends. */
export function scratchFolder() {
    const folder = mkdtempSync(join(tmpdir(), 'winnow-test-'));
    scratchFolders.push(folder);
    return folder;
}

export function filesUnder(folder, pattern) {
    const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
    return names.filter(name => pattern.test(name)).map(name => join(folder, name));
}
