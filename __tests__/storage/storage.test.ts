import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { NewerDatabaseError } from '../../src/storage/migrations';
import { compile } from '../core/filters/engineOf';
import { scratchFolder } from '../support/files';
import { openStorage } from '../support/openStorage';

const TAB = {
    id: 'a',
    url: 'https://a.example/',
    title: 'A',
    groupId: null,
    openerId: null,
    incognito: false,
    lastActive: 1,
    position: 1,
};

test('one bad setting costs only itself', async () => {
    const { storage, database } = await openStorage();
    await storage.settings.save({ theme: 'dark', accent: 'rose', blockingEnabled: false }, 1);
    await database.query(`UPDATE settings SET value = '{' WHERE key = 'accent'`);
    expect(await storage.settings.load()).toEqual({ theme: 'dark', blockingEnabled: false });
});

test('a database from a newer version is refused and left as it is', async () => {
    const { storage, database } = await openStorage();
    await database.query('PRAGMA user_version = 999');
    await expect(storage.prepare()).rejects.toBeInstanceOf(NewerDatabaseError);
    expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: 999 }]);
});

test('nothing of an incognito tab is stored', async () => {
    const { storage } = await openStorage();
    await storage.tabs.save([TAB, { ...TAB, id: 'secret', incognito: true }], []);
    await storage.tabs.saveKeepsake('secret', 'state', 'history');
    expect((await storage.tabs.load()).tabs).toEqual([TAB]);
    expect(await storage.tabs.loadKeepsake('secret', 'state')).toBeNull();
});

test('a tab that has moved on never wakes with the history of the page before', async () => {
    const { storage } = await openStorage();
    await storage.tabs.save([TAB], []);
    await storage.tabs.saveKeepsake('a', 'state', 'history');
    await storage.tabs.save([{ ...TAB, title: 'Renamed' }], []);
    expect(await storage.tabs.loadKeepsake('a', 'state')).toBe('history');
    await storage.tabs.save([{ ...TAB, url: 'https://b.example/' }], []);
    expect(await storage.tabs.loadKeepsake('a', 'state')).toBeNull();
});

test('a damaged database of compiled lists is started anew', async () => {
    const folder = scratchFolder();
    writeFileSync(join(folder, 'filters.db'), 'not a database'.repeat(100));
    const { storage } = await openStorage(folder);
    await storage.snapshots.save('list', '||a.example^', compile('||a.example^').snapshot);
    expect(await storage.snapshots.loadSource('list')).toBe('||a.example^');
});
