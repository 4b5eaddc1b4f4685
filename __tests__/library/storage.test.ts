import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { hasWords, queryWords, termsOf } from '../../src/core/library/terms';
import { scratchFolder } from '../support/files';
import { openStorage } from '../support/openStorage';
import { ALL, bookmark, drawn, entry } from './support';

const urlsOf = entries => entries.map(({ url }) => url);

describe('history', () => {
    test('a second visit moves the entry to the top, counts, and keeps its id and title', async () => {
        const { history } = (await openStorage()).storage;
        await history.addVisit({ id: 'a', url: 'https://a.org/', title: 'Alpha', visitedAt: 10 });
        await history.addVisit({ id: 'b', url: 'https://b.org/', title: 'Beta', visitedAt: 10 });
        await history.addVisit({ id: 'c', url: 'https://a.org/', title: '', visitedAt: 11 });
        expect(await history.list(ALL)).toMatchObject([
            { id: 'a', title: 'Alpha', visitedAt: 11, visitCount: 2 },
            { id: 'b', visitCount: 1 },
        ]);
        expect(urlsOf(await history.search('alp', ALL))).toEqual(['https://a.org/']);
    });

    test.each([
        ['FERR nig', 'The night ferry', 'https://a.org/'],
        ['creme', 'Crème brûlée', 'https://a.org/'],
        ['МОСК', 'Погода в Москве', 'https://a.org/'],
        ['天気', '今日の東京の天気予報', 'https://a.org/'],
        ['報', '天気予報', 'https://a.org/'],
        ['서우', '서울 날씨', 'https://a.org/'],
        ['münch', '', 'https://de.wiki.org/M%C3%BCnchen'],
        ['https://www.tides.exa', '', 'http://tides.example/today'],
    ])('"%s" finds "%s" at %s', async (query, title, url) => {
        const { history } = (await openStorage()).storage;
        await history.put([entry(url, title), entry('https://www.other.net/', 'Other', 5)]);
        expect(urlsOf(await history.search(query, ALL))).toEqual([url]);
    });

    test('whatever is typed, the index finds what a plain scan finds', async () => {
        const { history } = (await openStorage()).storage;
        const unit = fc.constantFrom(...'aAbé東京 "*-:(%_\0', 'OR', ' NOT ', '\ud83d');
        const entries = fc
            .sample(fc.string({ unit }), { seed: 1, numRuns: 100 })
            .map((title, i) => entry(`https://x.y/${i}`, title, 1000 - i));
        await history.put(entries);
        const agrees = fc.asyncProperty(fc.string({ unit, maxLength: 5 }), async query => {
            const words = queryWords(query);
            const scanned = entries.filter(each => words.length > 0 && hasWords(termsOf(each), words));
            expect(urlsOf(await history.search(query, ALL))).toEqual(urlsOf(scanned));
        });
        await fc.assert(agrees, { seed: 2, numRuns: 300 });
    });

    test('a much visited page is found behind any number of newer matches', async () => {
        const { history } = (await openStorage()).storage;
        const newer = Array.from({ length: 100 }, (_, i) => entry(`https://news.org/${i}`, 'Tide', 100 + i));
        await history.put([entry('https://tides.org/', 'Tables', 1, 40), ...newer]);
        expect(urlsOf(await history.searchFavourites('tid', 5))).toEqual(['https://tides.org/']);
    });

    test('clearing a site takes its subdomains and no look-alike, and leaves only an id and a time', async () => {
        const { storage, database } = await openStorage();
        const hosts = ['shop.org', 'm.shop.org:8080', 'workshop.org', 'shop.org.uk'];
        await storage.history.put(hosts.map((host, i) => ({ ...entry(`https://${host}/`, '', 9 - i), id: `${i}` })));
        await storage.history.clear({ site: 'shop.org' }, 50, 'everywhere');
        expect(urlsOf(await storage.history.list(ALL))).toEqual(['https://workshop.org/', 'https://shop.org.uk/']);
        expect(await database.query('SELECT category, id, updatedAt FROM tombstones')).toEqual([
            { category: 'history', id: '0', updatedAt: 50 },
            { category: 'history', id: '1', updatedAt: 50 },
        ]);
    });

    test.each([
        ['a site', { site: 'zqxsecret.org' }, 200, 100],
        ['a long range', { since: 10_000 }, 2400, 1200],
        ['everything', {}, 1200, 0],
    ])('clearing %s leaves no byte of it in the file', async (_, scope, length, left) => {
        const folder = scratchFolder();
        const { storage, database } = await openStorage(folder);
        const traces = () => readFileSync(join(folder, 'winnow.db'), 'latin1').match(/zqx\w*|qxsecret|qxtitle/g) ?? [];
        const entries = Array.from({ length }, (__, i) => {
            const n = (i * 7919) % 3001;
            return i % 2
                ? entry(`https://s${n % 97}.zqxsecret.org/${n}`, `w${n}zqxtitle`, 10_000 + n, 1 + (n % 9))
                : entry(`https://s${n % 97}.plain.org/${n}`, `w${n}plain`, n, 1 + (n % 9));
        });
        await storage.history.put(entries);
        await storage.siteIcons.save('s1.zqxsecret.org', 'data:zqxicon', 1);
        expect(traces()).toContain('zqxicon');

        await storage.history.clear(scope, 20_000);
        expect(traces()).toEqual([]);
        expect(await storage.history.search('plain', ALL)).toHaveLength(left);
        await database.query("INSERT INTO historySearch (historySearch, rank) VALUES ('integrity-check', 1)");
    });

    test('an icon is kept only while its host is in the history or the bookmarks', async () => {
        const { history, bookmarks, siteIcons } = (await openStorage()).storage;
        await siteIcons.save('a.org', 'icon', 1);
        expect(await siteIcons.load('a.org')).toBeNull();
        await history.put([entry('https://a.org/')]);
        await bookmarks.put([bookmark('kept', null, 'https://a.org/x')]);
        await siteIcons.save('a.org', 'icon', 1);
        await history.clear({}, 2);
        expect(await siteIcons.load('a.org')).toBe('icon');
        await bookmarks.remove('kept', 3);
        expect(await siteIcons.load('a.org')).toBeNull();
    });
});

describe('bookmarks', () => {
    const TREE = [bookmark('trips'), bookmark('isles', 'trips'), bookmark('ferry', 'isles', 'https://ferry.org/')];

    test('a folder cannot be moved into itself, its own content, a link or a folder that is gone', async () => {
        const { bookmarks } = (await openStorage()).storage;
        await bookmarks.put([...TREE, bookmark('link', null, 'https://a.org/', 1)]);
        for (const target of ['trips', 'isles', 'link', 'gone']) {
            await bookmarks.move('trips', target, 2000);
        }
        await bookmarks.move('link', 'isles', 2000);
        await bookmarks.move('ferry', null, 2000);
        expect(drawn(await bookmarks.all())).toEqual([
            'trips/',
            '  isles/',
            '    link https://a.org/',
            'ferry https://ferry.org/',
        ]);
    });

    test('deleting a folder leaves a tombstone for all inside, until they are put back', async () => {
        const { storage, database } = await openStorage();
        await storage.bookmarks.put(TREE);
        const removed = await storage.bookmarks.remove('isles', 2000);
        expect(await storage.bookmarks.search('ferry', ALL)).toEqual([]);
        expect(await database.query('SELECT id FROM tombstones')).toEqual([{ id: 'ferry' }, { id: 'isles' }]);
        await storage.bookmarks.put(removed);
        expect(await storage.bookmarks.search('ferry', ALL)).toEqual([TREE[2]]);
        expect(await database.query('SELECT id FROM tombstones')).toEqual([]);
    });

    test('a change is stamped later than the last, also when the clock was put back', async () => {
        const { bookmarks } = (await openStorage()).storage;
        await bookmarks.put(TREE);
        await bookmarks.edit('ferry', { title: 'Boat', url: 'https://boat.org/' }, 5);
        expect(await bookmarks.search('boat', ALL)).toMatchObject([{ id: 'ferry', updatedAt: 1001 }]);
        expect(await bookmarks.withUrl('https://ferry.org/')).toBeNull();
    });
});
