import fs from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { scratchFolder } from '../support/files';
import { launchApp } from './launchApp';
import { blocks, missingFrom, WRITES } from './writes';

const KILLS_PER_WRITE = 3;
const dice = fc.sample(fc.noBias(fc.nat()), { seed: 11, numRuns: 10_000 }).values();

// This build of SQLite takes its own lock for another writer's, and so would never roll back a journal that it finds.
const { accessSync } = fs;
beforeAll(() => {
    jest.spyOn(fs, 'accessSync').mockImplementation((path, mode) => accessSync(/\.lock$/.test(path) ? '' : path, mode));
});
afterAll(() => jest.restoreAllMocks());

function imageOf(folder) {
    const names = fs.readdirSync(folder).filter(name => /\.db(-journal)?$/.test(name));
    return names.map(name => [name, fs.readFileSync(join(folder, name))]);
}

/**
 * What the disk would hold had the app been killed at random points of `act`: between any two of SQLite's own writes
 * to a file, so also with a transaction half applied.
 */
async function imagesDuring(folder, act) {
    const { writeSync } = fs;
    const images = [];
    let count = 0;
    const spy = jest.spyOn(fs, 'writeSync').mockImplementation((...args) => {
        const place = count < KILLS_PER_WRITE ? count : dice.next().value % (count + 1);
        count++;
        if (place < KILLS_PER_WRITE) {
            images[place] = imageOf(folder);
        }
        return writeSync(...args);
    });
    await act().finally(() => spy.mockRestore());
    expect(images).toHaveLength(KILLS_PER_WRITE);
    return images;
}

async function restartOn(image) {
    const folder = scratchFolder();
    image.forEach(([name, bytes]) => fs.writeFileSync(join(folder, name), bytes));
    const app = await launchApp(folder);
    expect([app.getState().launch, app.errors]).toEqual(['ready', []]);
    for (const name of ['winnow.db', 'filters.db']) {
        expect(await app.sql.open(name).query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    }
    expect(blocks(app, 'ads.localhost')).toBe(true);
    return app;
}

test('an app that is killed during any write starts again, has all that it acknowledged, and can redo the rest', async () => {
    const folder = scratchFolder();
    let app;
    for (const image of await imagesDuring(folder, async () => (app = await launchApp(folder)))) {
        (await restartOn(image)).kill();
    }

    const acknowledged = [];
    for (const [name, { make }] of Object.entries(WRITES)) {
        const cutShort = await imagesDuring(folder, () => make(app));
        const justAfter = imageOf(folder);
        for (const image of [...cutShort, justAfter]) {
            const restarted = await restartOn(image);
            expect([name, await missingFrom(restarted, acknowledged)]).toEqual([name, []]);
            await (image !== justAfter && make(restarted));
            expect(await missingFrom(restarted, [name])).toEqual([]);
            restarted.kill();
        }
        acknowledged.push(name);
    }
    expect(app.errors).toEqual([]);
}, 400_000);
