import fc from 'fast-check';
import { decodeText } from '../../src/core/decodeText';
import { readSyncFile, writeSyncFile } from '../../src/core/sync/file';
import { CATEGORIES } from '../../src/core/sync/records';
import { isActive } from '../../src/core/userscripts/script';
import { finish } from '../../src/core/work';
import { bookmark } from '../library/support';
import { createWorld, DAY, sync } from './world';

const FILE = { bookmarks: Array.from({ length: 500 }, (_, i) => bookmark(`Ærø ${i}`)), history: [] };
const TEXT = finish(writeSyncFile(FILE));

async function mergeInto(phone, text) {
    return phone.sync.backup.merge(await phone.sync.backup.read(text), CATEGORIES);
}

test('a backup carries everything to a phone with no account, and merging it twice adds nothing', async () => {
    const { openPhone } = createWorld();
    const [a, b] = [await openPhone(), await openPhone()];
    await a.add('Trips');
    await a.add('ferry', 'Trips');
    await a.visit('tides');
    await a.install('Tidy');
    await a.settings.change({ theme: 'dark', downloadFolder: { uri: 'private', name: 'private' } });
    await b.add('Trips');
    const text = await a.sync.backup.write(CATEGORIES);
    expect(text).not.toMatch(/private/);

    await mergeInto(b, text);
    expect([await b.tree(), await b.visited(), b.settings.value.theme]).toEqual([
        ['Trips/', '  ferry'],
        ['tides'],
        'dark',
    ]);
    expect(b.userscripts.installed.value.map(isActive)).toEqual([false]);
    expect(await mergeInto(b, text)).toEqual({ taken: 0, refused: 0 });
});

test('it brings back a deleted bookmark for good, and undoes no later edit', async () => {
    const { connected, pass } = createWorld();
    const [a, b] = [await connected(), await connected()];
    await a.add('lost');
    await a.add('old');
    await sync(a, b);
    pass(90 * DAY);
    const text = await a.sync.backup.write(['bookmarks']);
    await b.remove('lost');
    await b.rename('old', 'new');
    await sync(b, a);
    pass();
    await mergeInto(a, text);
    await sync(a, b);
    expect([await a.tree(), await b.tree()]).toEqual(Array(2).fill(['lost', 'new']));
});

test('a backup deletes nothing, and its unfit records are counted and left out', async () => {
    const phone = await createWorld().openPhone();
    await phone.add('mine');
    await phone.visit('tides');
    const [{ id }] = await phone.storage.bookmarks.all();
    const updatedAt = phone.later();
    const file = {
        bookmarks: [
            { id, updatedAt, deleted: true },
            bookmark('bad', null, 'file:///notes.txt'),
            { ...bookmark('Untitled'), title: null },
            bookmark('inside', 'Untitled', 'https://inside.org/', 1),
            { ...bookmark('Loop', 'Loop'), 'x) --': 1 },
        ],
        history: [{ id: 'all', updatedAt, since: 0 }],
        userscripts: [{ id: 's', updatedAt, source: 'no header', installUrl: null, enabled: true }],
    };
    expect(await mergeInto(phone, finish(writeSyncFile(file)))).toEqual({ taken: 2, refused: 3 });
    expect([await phone.tree(), await phone.visited()]).toEqual([['Loop/', 'inside', 'mine'], ['tides']]);
});

test.each([
    ['as written', Buffer.from(TEXT)],
    ['with a byte order mark, CRLF and blank lines', Buffer.from(`\ufeff\n${TEXT}\n`.replaceAll('\n', ' \r\n\r\n'))],
    ['as UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['indented', Buffer.from(JSON.stringify(JSON.parse(TEXT), null, 2))],
    ['on one line', Buffer.from(JSON.stringify(JSON.parse(TEXT)))],
])('a file reads the same %s', (_, bytes) => {
    expect(finish(readSyncFile(finish(decodeText(bytes.toString('base64')))))).toEqual(FILE);
});

test('any text survives the file, and a file cut short anywhere is refused', () => {
    const titles = fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\n{"id":1},', '\u2028', '},')));
    const survives = fc.property(titles, fc.nat(), (texts, cut) => {
        const file = { bookmarks: texts.map(title => bookmark(title)) };
        const text = finish(writeSyncFile(file));
        expect(finish(readSyncFile(text))).toEqual(file);
        expect(() => finish(readSyncFile(text.slice(0, cut % (text.length - 1))))).toThrow('damaged');
    });
    fc.assert(survives, { seed: 10, numRuns: 200 });
});
