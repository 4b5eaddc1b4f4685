import type { Phone } from './support/phone';
import { arrivals, expect, serve, test } from './support/test';

const PNG = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
    'base64',
);

/** An assertion on the titles in the list, from the top. */
function expectListed(phone: Phone) {
    return expect.poll(() =>
        phone
            .control(/^More for /)
            .evaluateAll(buttons =>
                buttons
                    .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
                    .map(button => button.ariaLabel.replace('More for ', '')),
            ),
    );
}

test('history is grouped by day, searched, deleted from, and cleared by range and by site', async ({
    phone,
    sites,
}) => {
    serve(sites, 'tides', { '/': '<title>Tide tables</title>', '/june': '<title>Tides in June</title>' });
    serve(sites, 'bread', { '/': '<title>Sourdough, step by step</title>' });
    await phone.visit('tides.localhost');
    await phone.visit('bread.localhost');
    await phone.press('Skip 1 day');
    await phone.visit('tides.localhost/june');
    await phone.tap('Menu', 'History');
    await expectListed(phone).toEqual(['Tides in June', 'Sourdough, step by step', 'Tide tables']);
    await expect(phone.screen.getByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveCount(2);
    await phone.photograph('history');

    await phone.fill('Search history', 'TID');
    await expectListed(phone).toEqual(['Tides in June', 'Tide tables']);
    await phone.tap('More for Tide tables', 'Delete');
    await expectListed(phone).toEqual(['Tides in June']);
    await phone.tap('Undo', 'Clear search', 'Clear history');
    await phone.photograph('history-ranges');
    await phone.tap('Last hour', 'Clear');
    await expectListed(phone).toEqual(['Sourdough, step by step', 'Tide tables']);
    await phone.tap('More for Tide tables', 'Clear all from tides.localhost', 'Clear');
    await expectListed(phone).toEqual(['Sourdough, step by step']);

    await phone.loading(() => phone.tap('Sourdough, step by step'));
    await expect(phone.addressBar).toHaveValue('bread.localhost');
    await phone.tap('Menu', 'History', 'Clear history', 'All time', 'Clear');
    await expect(phone.text('No history')).toBeVisible();
    await phone.photograph('history-empty');
});

test('redirects, reloads, failures and floods add nothing, and a move within a page counts', async ({
    phone,
    sites,
}) => {
    sites.add('short', site => site.get('/', c => c.redirect('http://app.localhost/hop')));
    serve(sites, 'app', {
        '/hop': '<title>Hop</title><script>location.replace("/refresh")</script>',
        '/refresh': '<title>Refresh</title><meta http-equiv="refresh" content="0; url=/inbox">',
        '/inbox': `<title>Inbox</title>
            <button onclick="history.pushState(null, '', '/letter'); document.title = 'Letter'">Read</button>`,
        '/flood': `<title>Flood</title><script>
            for (let i = 0; i < 150; i++) history.pushState(null, '', '/flood/' + i);
            history.pushState(null, '', '/' + 'x'.repeat(1e6));
            document.title = 'F'.repeat(1e6);
        </script>`,
    });
    await phone.enter('short.localhost');
    await phone.page.expect('document.title').toBe('Inbox');
    await phone.reload();
    await phone.tap('Menu', 'History');
    await expectListed(phone).toEqual(['Inbox']);

    await phone.tap('Back');
    await phone.page.tap('button');
    await phone.page.expect('document.title').toBe('Letter');
    await phone.setNetwork('Offline');
    await phone.enter('forum.localhost');
    await expect(phone.text('You are offline')).toBeVisible();
    await phone.setNetwork('Wi-Fi');
    await phone.visit('app.localhost/flood');
    await phone.tap('Menu', 'History');
    await expectListed(phone).toEqual(['F'.repeat(300), 'Letter', 'Inbox']);
});

test('the address bar suggests history, bookmarks and tabs, and nothing of incognito', async ({ phone, sites }) => {
    serve(sites, 'isles', {
        '/walks': '<title>Skerry walks</title>',
        '/birds': '<title>Skerry birds</title>',
        '/boats': '<title>Skerry boats</title>',
        '/gift': '<title>Skerry gift</title>',
    });
    await phone.visit('isles.localhost/walks');
    await phone.visit('isles.localhost/birds');
    await phone.tap('Menu', 'Bookmark this page');
    await phone.visit('isles.localhost/boats');
    await phone.tap('Menu', 'Incognito');
    await phone.visit('isles.localhost/gift');
    await phone.tap('Menu', 'History');
    await expectListed(phone).toEqual(['Skerry boats', 'Skerry birds', 'Skerry walks']);
    await phone.tap('More for Skerry birds', 'Delete');
    await phone.loading(() => phone.tap('More for Skerry walks', 'Open in new tab'));

    await phone.addressBar.click();
    await expect(phone.addressBar).toHaveValue('http://isles.localhost/walks');
    await phone.photograph('address-untouched');
    await phone.addressBar.fill('sker');
    await expect(phone.control(/^Skerry/)).toHaveText([/boats/, /birds/, /walks/]);
    await phone.photograph('address-suggestions');
    await phone.tap('Skerry boats');
    await phone.page.expect('document.title').toBe('Skerry boats');
    expect(arrivals(sites, 'isles').filter(url => url.endsWith('boats'))).toHaveLength(1);

    await phone.addressBar.click();
    await phone.addressBar.fill('bir');
    await phone.tap('Edit the address of Skerry birds');
    await expect(phone.addressBar).toHaveValue('http://isles.localhost/birds');
    await phone.press('System Back');
    await expect(phone.addressBar).toHaveValue('isles.localhost');
    expect(arrivals(sites, 'search')).toEqual([]);

    await phone.tap('Menu', 'Bookmarks', 'More for Skerry birds', 'Copy link', 'Back');
    await phone.addressBar.click();
    await phone.tap('Paste and go');
    await phone.page.expect('document.title').toBe('Skerry birds');
});

test('an icon comes from the site, with no cookie, and never past the blocker or for incognito', async ({
    phone,
    sites,
}) => {
    const page = (name: string, icon: string) =>
        serve(sites, name, {
            '/': `<title>${name}</title><link rel="apple-touch-icon" href="http://cdn.localhost${icon}">`,
        });
    sites.add('cdn', site => {
        site.get('/', c => c.html('<title>cdn</title>', 200, { 'Set-Cookie': 'id=7' }));
        site.get('/good/:name', c => c.body(PNG));
        site.get('/moved', c => c.redirect('/good/plain'));
        site.get('/tracked', c => c.redirect('http://ads.localhost/icon.png'));
        site.get('/huge', c => c.body(Buffer.concat([PNG, Buffer.alloc(200_000)])));
    });
    await phone.visit('cdn.localhost');
    for (const name of ['tracked', 'huge', 'moved']) {
        await phone.visit(page(name, `/${name}`));
        await expect.poll(() => arrivals(sites, 'cdn')).toContain(`http://cdn.localhost/${name}`);
    }
    await phone.tap('Menu', 'Incognito');
    await phone.visit(page('secret', '/good/secret'));
    await phone.tap('Menu', 'Bookmark this page');
    await phone.reload();
    await phone.tap('Menu', 'History');
    await expect(phone.control('moved').getByTestId('site-icon')).toBeVisible();

    await phone.start();
    await phone.tap('Menu', 'History');
    await expect(phone.control('moved').getByTestId('site-icon')).toBeVisible();
    await expect(phone.control('huge')).toHaveText(/^H/);
    await expect(phone.control('tracked')).toHaveText(/^T/);
    await phone.photograph('history-icons');
    expect(arrivals(sites, 'ads')).toEqual([]);
    const fetched = sites.log.filter(({ url }) => url.includes('/good/'));
    expect(fetched.map(({ url, headers }) => [url, headers.cookie, headers.referer])).toEqual([
        ['http://cdn.localhost/good/plain', undefined, undefined],
    ]);
});
