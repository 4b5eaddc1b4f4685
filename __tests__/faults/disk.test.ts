import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { damageTable, fillDisk, freeDisk } from '../../dev/host/diskFaults';
import { startAfresh, startDespiteDamage } from '../../src/store/launch/recovery';
import { start } from '../../src/store/launch/thunks';
import { eraseHistory } from '../../src/store/privacy/clearData';
import { selectTabs } from '../../src/store/tabs/selectors';
import { openTab } from '../../src/store/tabs/thunks';
import { scratchFolder } from '../support/files';
import { EXTRA_LIST, launchApp, settled } from './launchApp';
import { blocks, missingFrom, WRITES } from './writes';

const setAsideIn = folder => readdirSync(folder).filter(name => name.startsWith('winnow-damaged-'));

/** The folder of a phone on which every kind of write has been made. */
async function usedPhone() {
    const folder = scratchFolder();
    const app = await launchApp(folder);
    for (const { make } of Object.values(WRITES)) {
        await make(app);
    }
    app.kill();
    return folder;
}

describe('on a full disk', () => {
    test('a first start says so, and succeeds once there is room', async () => {
        const files = ['winnow.db', 'filters.db'];
        const app = await launchApp(scratchFolder(), ({ sql }) => Promise.all(files.map(f => fillDisk(sql.open(f)))));
        expect(app.getState().launch).toBe('diskFull');

        await Promise.all(files.map(name => freeDisk(app.sql.open(name))));
        await app.dispatch(start());
        expect([app.getState().launch, blocks(app, 'ads.localhost')]).toEqual(['ready', true]);
    });

    test('a later start has all of its data', async () => {
        const app = await launchApp(await usedPhone(), ({ database }) => fillDisk(database));
        expect([app.getState().launch, await missingFrom(app)]).toEqual(['ready', []]);
    });

    test('a tab that could not be stored is told of, and stored once there is room', async () => {
        const folder = scratchFolder();
        const app = await launchApp(folder);
        const url = `https://long.example/${'a'.repeat(50_000)}`;
        await fillDisk(app.database);
        app.dispatch(openTab({ url }));
        await settled();
        expect(app.getState().notice.text).toBe('That could not be saved: the phone is out of space.');

        await freeDisk(app.database);
        app.phone.set({ inForeground: false });
        await settled();
        app.kill();
        expect(selectTabs((await launchApp(folder)).getState()).map(tab => tab.url)).toContain(url);
    });
});

describe('damaged data', () => {
    test.each([
        ['is no database', bytes => bytes.fill('text', 0, 4096)],
        ['is cut short', bytes => bytes.subarray(0, 10_000)],
        ['has lost its schema', bytes => bytes.fill(0xff, 100, 4096)],
        ['has lost its tables', bytes => bytes.fill(0, 4096)],
    ])('that %s is left as it is until the user sets it aside', async (_, damage) => {
        const folder = await usedPhone();
        const path = join(folder, 'winnow.db');
        const damaged = damage(readFileSync(path));
        writeFileSync(path, damaged);

        const app = await launchApp(folder);
        await app.dispatch(start());
        expect([app.getState().launch, readFileSync(path).equals(damaged)]).toEqual(['damaged', true]);

        await app.dispatch(startAfresh());
        expect([app.getState().launch, blocks(app, 'ads.localhost')]).toEqual(['ready', true]);
        expect(setAsideIn(folder).map(name => readFileSync(join(folder, name)).equals(damaged))).toEqual([true]);
    });

    test('is no way around the app lock, and goes when all history is cleared', async () => {
        const folder = scratchFolder();
        const before = await launchApp(folder);
        await before.runtime.lock.setPin('246810');
        before.kill();
        damageTable(join(folder, 'winnow.db'), 'settings');

        const app = await launchApp(folder);
        await app.dispatch(startAfresh());
        expect(app.getState()).toMatchObject({ launch: 'ready', lock: 'locked' });

        await eraseHistory(app, { since: 1 }, 'device');
        expect(setAsideIn(folder)).toHaveLength(1);
        await eraseHistory(app, { since: 0 }, 'device');
        expect(setAsideIn(folder)).toEqual([]);
    });

    test('that shows only later is told of at once, and asked about at the next start', async () => {
        const folder = await usedPhone();
        damageTable(join(folder, 'winnow.db'), 'bookmarks');
        const app = await launchApp(folder);
        expect(app.getState().launch).toBe('ready');
        await expect(app.storage.bookmarks.all()).rejects.toThrow('malformed');
        expect(app.getState().notice.text).toMatch(/^Some of your data is damaged/);
        app.kill();

        const next = await launchApp(folder);
        expect(next.getState().launch).toBe('partlyDamaged');
        await next.dispatch(startDespiteDamage());
        expect([next.getState().launch, await missingFrom(next, ['a setting']), setAsideIn(folder)]).toEqual([
            'ready',
            [],
            [],
        ]);
    });

    test.each(['sources', 'sections'])('in the %s of filter lists is replaced by fetching them again', async table => {
        const folder = scratchFolder();
        (await launchApp(folder)).kill();
        damageTable(join(folder, 'filters.db'), table);

        const app = await launchApp(folder);
        expect(await app.runtime.lists.subscribe(EXTRA_LIST)).toBeNull();
        app.kill();
        const next = await launchApp(folder);
        expect(['ads.localhost', 'extra-ads.example'].map(host => blocks(next, host))).toEqual([true, true]);
    });
});
