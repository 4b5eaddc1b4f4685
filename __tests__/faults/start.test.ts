import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchApp } from './launchApp';

let folder;
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'winnow-start-'))));
afterEach(() => rmSync(folder, { recursive: true }));

test('a job that fails after the first screen hides no other’s failure', async () => {
    const first = await launchApp(folder);
    await first.database.transact([['DROP TABLE downloads'], ['DROP TABLE models']]);
    first.kill();

    const { errors } = await launchApp(folder);
    expect(errors.join()).toContain('no such table: downloads');
    expect(errors.join()).toContain('no such table: models');
});

test('a feature cannot take over a question that another answers', async () => {
    const { runtime } = await launchApp(folder);
    expect(() => runtime.web.port.answer('permission', () => ({ allow: true }))).toThrow('has an answerer already');
});
