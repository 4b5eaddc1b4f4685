import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { decodeText } from '../../src/core/decodeText';
import { planImport } from '../../src/core/library/planImport';
import { readBookmarksFile } from '../../src/core/library/readBookmarksFile';
import { writeBookmarksFile } from '../../src/core/library/writeBookmarksFile';
import { finish } from '../../src/core/work';
import { CHROME, FIREFOX, SAFARI } from './exports';
import { bookmark, drawn } from './support';

const SIGNATURE = '<!DOCTYPE NETSCAPE-Bookmark-file-1>';

function imported(file, existing = []) {
    const entries = finish(readBookmarksFile(finish(decodeText(Buffer.from(file).toString('base64')))));
    return entries && finish(planImport(entries, existing, 1_800_000_000_000, randomUUID));
}

test("Chrome's file keeps its folders, names and dates, and loses its bookmarklet", () => {
    const { additions, counts } = imported(CHROME);
    expect(drawn(additions)).toEqual([
        'Bookmarks bar/',
        '  Tide tables & charts https://tides.example/?port=1&copy=2',
        '  Recipes/',
        "    Crème brûlée, Anna's way 🍮 https://recipes.example/creme",
        '  Later/',
        '東京の天気 https://tenki.example/',
    ]);
    expect(additions[1].createdAt).toBe(1_700_000_001_000);
    expect(counts).toEqual({ added: 3, known: 0, skipped: 1, garbled: 0 });
});

test("Firefox's descriptions, separators and saved searches are passed over", () => {
    expect(drawn(imported(FIREFOX).additions)).toEqual([
        'Погода https://a.example/?x=1&y=2',
        'Bookmarks Toolbar/',
        '  <b> café https://b.example/',
    ]);
});

test("Safari's file needs no outer list, and a page can be in two of its folders", () => {
    expect(drawn(imported(SAFARI).additions)).toEqual([
        'Favourites/',
        '  الطقس https://a.example/',
        'Loose https://b.example/',
        'Reading List/',
        '  Twice https://a.example/',
    ]);
});

test.each([
    ['with a byte order mark and CRLF', `\ufeff${CHROME.replace(/\n/g, '\r\n')}`],
    ['as UTF-16', Buffer.from(`\ufeff${CHROME}`, 'utf16le')],
    ['on one line', CHROME.replace(/\n\s*/g, '')],
    ['in lower case', CHROME.replace(/<[!/]?[A-Z\d]+|[A-Z_]+=/g, tag => tag.toLowerCase())],
    ['with single quotes', CHROME.replace(/"/g, "'")],
    ['under a note', `From my laptop\n\n${CHROME}`],
    ['without its end', CHROME.slice(0, CHROME.lastIndexOf('</A>'))],
])('a file saved %s gives the same bookmarks', (_, file) => {
    expect(drawn(imported(file).additions)).toEqual(drawn(imported(CHROME).additions));
});

test('names that were not saved as UTF-8 are counted, so that the user can be told', () => {
    const file = Buffer.from(`${SIGNATURE}<DT><A HREF="https://a.org/">Café</A>`, 'latin1');
    expect(imported(file).counts).toMatchObject({ added: 1, garbled: 1 });
});

test.each(['', '{"roots":{}}', '<!doctype html><a href="https://a.org/">A page</a>'])('%j is refused', file => {
    expect(imported(file)).toBeNull();
});

test('a second import adds nothing, also after its bookmarks were moved and their folder renamed', () => {
    const first = imported(CHROME).additions;
    const tidied = first.map(each =>
        each.title === 'Recipes' ? { ...each, title: 'Food' } : { ...each, parentId: each.url ? null : each.parentId },
    );
    expect(imported(CHROME, first)).toMatchObject({ additions: [], counts: { added: 0, known: 3 } });
    expect(imported(CHROME, tidied).additions).toEqual([]);
});

test('what is new in a file joins the folder that is there', () => {
    const first = imported(CHROME).additions;
    const { additions } = imported(CHROME.replace('/creme', '/flan'), first);
    expect(additions).toMatchObject([{ url: 'https://recipes.example/flan', parentId: first[2].id }]);
});

test('folders nested 20,000 deep are read and written', () => {
    const { additions } = imported(
        `${SIGNATURE}${'<DT><H3>F</H3><DL>'.repeat(20_000)}<DT><A HREF="http://a.org/">A</A>`,
    );
    expect(imported(finish(writeBookmarksFile(additions))).additions).toHaveLength(20_001);
});

test('any tree comes back from its own export as it was', () => {
    const unit = fc.constantFrom(...'a<>&"\'é東🍮', '&amp;', '</A>', '<DT>', 'x y', '&copy');
    const node = fc.record({ title: fc.string({ unit }), isFolder: fc.boolean(), parent: fc.nat() });
    const survives = fc.property(fc.array(node, { maxLength: 60, size: 'max' }), nodes => {
        const folders = [null];
        const tree = nodes.map(({ title, isFolder, parent }, i) => {
            const url = isFolder ? null : `https://a.org/${i}?a&amp;b&copy`;
            const made = { ...bookmark(`${i}`, folders[parent % folders.length], url), title: `${i}${title}` };
            folders.push(...(isFolder ? [made.id] : []));
            return made;
        });
        expect(drawn(imported(finish(writeBookmarksFile(tree))).additions)).toEqual(drawn(tree));
    });
    fc.assert(survives, { seed: 5, numRuns: 50 });
});
