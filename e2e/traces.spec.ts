import { addModels, expectReplies } from './support/assistant';
import { expectAt, expectFilesNaming } from './support/privacy';
import { NEWS, openInNewTab } from './support/tabs';
import { expect, test } from './support/test';
import { grants, install, reported, script } from './support/userscripts';

const MARKER = 'zq7marker';
const MARKED = `http://${MARKER}.localhost/${MARKER}`;
const ALL_STORES = 'cookie local indexed caches worker etag';
/** The web view's own files are not overwritten, so what it keeps is tested through a page. Downloads are the user's. */
const NOT_OURS = { except: /^(web-view|shared)\// };
const ICON = 'data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';

/** A site that remembers a visitor in every way that it can, once `remember` is called. */
function serveRemembering(sites, name: string) {
    let visitors = 0;
    const page = `<!doctype html><meta name="viewport" content="width=device-width"><title>${name}</title>
        <link rel="icon" href="${ICON}"><img src="http://ads.localhost/banner.png">
        <h1><a href="/file.zip" download>File</a></h1>
        <script>
            async function remember() {
                document.cookie = 'seen=${name}; max-age=9999';
                localStorage.seen = '${name}';
                await new Promise(done => (indexedDB.open('${name}').onsuccess = ({ target }) => done(target.result.close())));
                await (await caches.open('${name}')).put('/kept', new Response('${name}'));
                await navigator.serviceWorker.register('/worker.js');
                await navigator.serviceWorker.ready;
                await (await fetch('/tag', { headers: { Remember: 'yes' } })).text();
            }
            async function recall() {
                const kept = {
                    cookie: document.cookie,
                    local: localStorage.seen,
                    indexed: (await indexedDB.databases()).length,
                    caches: (await caches.keys()).length,
                    worker: (await navigator.serviceWorker.getRegistrations()).length,
                    etag: await (await fetch('/tag')).text(),
                };
                return Object.keys(kept).filter(store => kept[store]).join(' ');
            }
        </script>`;
    sites.add(name, site => {
        site.get('/worker.js', c => c.body('', 200, { 'Content-Type': 'text/javascript' }));
        site.get('/file.zip', c => c.body('File', 200, { 'Content-Type': 'application/zip' }));
        site.get('/tag', c => {
            const tag = c.req.header('Remember') ? `"${++visitors}"` : c.req.header('If-None-Match');
            return c.text(tag ?? '', 200, { 'Cache-Control': 'no-cache', ...(tag && { ETag: tag }) });
        });
        site.get('*', c => c.html(page));
    });
}

/** Has the marked site leave something with every feature that keeps anything. */
async function browseMarkedSite(phone, sites) {
    serveRemembering(sites, MARKER);
    await phone.visit(MARKED);
    await phone.page.evaluate('remember()');
    await phone.visit(`${MARKED}/second`);
    await phone.page.expect('recall()').toBe(ALL_STORES);
    await phone.page.tap('a');
    await phone.tap('Download');
    await expectFilesNaming(phone, 'file.zip').toContain('shared/Downloads/file.zip');
    await phone.tap('Menu', 'Site settings', 'Location', 'Block', 'Desktop site', 'HTTPS first', 'Back', 'Tabs');
    await expect(phone.control(MARKER).locator('img[src^="data:image/jpeg"]')).toHaveCount(1);
    await phone.tap('Back');
}

async function summarise(phone) {
    await addModels(phone, {});
    await phone.tap('Assistant', 'Summarise page');
    await expectReplies(phone, 1);
    await phone.press('System Back');
}

async function clear(phone, ...taps: string[]) {
    await phone.tap(...taps, 'Clear now');
    await phone.photograph('clear-question');
    await phone.tap('Clear');
    await expect(phone.text('The data was cleared')).toBeVisible();
}

test('incognito leaves no byte on the phone and nothing with the site, also after a crash', async ({
    phone,
    sites,
}) => {
    const counter = `GM_setValue(location.host, GM_getValue(location.host, 0) + 1);
        document.documentElement.dataset.visits = GM_getValue(location.host)`;
    await install(phone, sites, script('Counter', ['match http://*/*', ...grants('getValue setValue')], counter));
    serveRemembering(sites, 'usual');
    await phone.visit('usual.localhost');
    await phone.page.evaluate('remember()');

    await phone.tap('Menu', 'Incognito');
    await phone.visit('usual.localhost');
    await phone.page.expect('recall()').toBe('');
    await browseMarkedSite(phone, sites);
    await reported(phone.page, 'visits').toBe(2);
    await summarise(phone);
    await phone.press('Leave the app');
    await phone.press('Return to the app');
    await expectFilesNaming(phone, MARKER).toEqual([]);

    await phone.tap('Tabs', 'More', 'Close all tabs');
    await phone.control('New incognito tab').first().click();
    await phone.visit(MARKED);
    await phone.page.expect('recall()').toBe('');
    await phone.page.expect('navigator.userAgent').toContain('Mobile');
    await reported(phone.page, 'visits').toBe(1);
    await phone.page.evaluate('remember()');

    await phone.start();
    await phone.page.expect('recall()').toBe(ALL_STORES);
    await expectFilesNaming(phone, 'usual.localhost').toContain('winnow.db');
    await expectFilesNaming(phone, MARKER).toEqual([]);
    await expectFilesNaming(phone, 'file.zip', { except: /^web-view/ }).toEqual(['shared/Downloads/file.zip']);
    await phone.tap('Menu', 'Incognito');
    await phone.visit(MARKED);
    await phone.page.expect('recall()').toBe('');
});

test('Clear data leaves no byte of what it clears, and nothing with the site', async ({ phone, sites }) => {
    await phone.visit('news.localhost');
    await browseMarkedSite(phone, sites);
    await summarise(phone);
    await expectFilesNaming(phone, MARKER, NOT_OURS).toEqual(['winnow.db']);
    await phone.page.evaluate('setInterval(() => (localStorage.seen = document.cookie = "seen=again"), 10)');
    await phone.tap('Menu', 'Settings', 'Clear data');
    await phone.photograph('clear-data');
    await clear(phone, 'Downloads list', 'Assistant chats', 'Permissions and exceptions', 'Count of blocked requests');
    await expectFilesNaming(phone, MARKER, NOT_OURS).toEqual([]);
    await expectFilesNaming(phone, 'data:image/', { except: /^(?!winnow)/ }).toEqual([]);

    await phone.tap('Back', 'Back');
    await expect(phone.addressBar).toBeVisible();
    await expect(phone.text('This week')).toHaveCount(0);
    await phone.visit(MARKED);
    await phone.page.expect('recall()').toBe('');
});

test('clearing one site, one kind or one hour spares the rest', async ({ phone, sites }) => {
    serveRemembering(sites, 'usual');
    await phone.visit('usual.localhost');
    await phone.page.evaluate('remember()');
    await openInNewTab(phone, 'http://news.localhost/');
    await browseMarkedSite(phone, sites);
    await phone.visit('news.localhost');
    await openInNewTab(phone, MARKED);
    await clear(
        phone,
        'Menu',
        'Site settings',
        'Clear this site’s data',
        'Downloads list',
        'Permissions and exceptions',
    );
    await phone.tap('Back', 'Back');
    // This tab still has the site behind it, and must not store that again.
    await phone.visit('forum.localhost');
    await phone.press('Leave the app');
    await phone.press('Return to the app');
    await expectFilesNaming(phone, 'forum.localhost', NOT_OURS).toContain('winnow.db');
    await expectFilesNaming(phone, MARKER, NOT_OURS).toEqual([]);
    await expect(phone.control('Tabs')).toHaveText('2');
    await phone.visit('usual.localhost');
    await phone.page.expect('recall()').toContain('cookie local indexed caches worker');

    await phone.press('Skip 1 day');
    await phone.visit(MARKED);
    await phone.page.expect('recall()').toBe('');
    await phone.visit('usual.localhost/later');
    await clear(
        phone,
        'Menu',
        'Settings',
        'Clear data',
        'Time range',
        'Last hour',
        'Open tabs',
        'All site data',
        'Cookies',
    );
    await phone.tap('Back', 'Back');
    await expectFilesNaming(phone, MARKER, NOT_OURS).toEqual([]);
    await phone.page.expect('recall()').toMatch(/^local indexed caches worker/);
    await phone.tap('Menu', 'History');
    await expect(phone.control(NEWS)).toBeVisible();
});

test('what is to be cleared on exit is gone after the app is killed, and not after a switch of apps', async ({
    phone,
    sites,
}) => {
    await phone.tap('Menu', 'Settings', 'Clear on exit', 'History', 'Open tabs', 'Downloads list');
    await phone.photograph('clear-on-exit');
    await phone.tap('Permissions and exceptions', 'All site data', 'Back', 'Back');
    await browseMarkedSite(phone, sites);
    await phone.press('Leave the app');
    await phone.press('Return to the app');
    await expectAt(phone, `${MARKED}/second`);
    await phone.page.expect('recall()').toBe(ALL_STORES);

    sites.log.length = 0;
    await phone.start();
    await expectFilesNaming(phone, MARKER, NOT_OURS).toEqual([]);
    expect(sites.log.filter(({ url }) => url.includes(MARKED))).toEqual([]);
    await phone.visit(MARKED);
    await phone.page.expect('recall()').toBe('');
});

test('the app’s own requests carry no cookies', async ({ phone, sites }) => {
    sites.add('shelf', site => {
        site.get('/', c => c.html('Shelf', 200, { 'Set-Cookie': 'id=7' }));
        site.get('/list.txt', c => c.text('||nothing.localhost^'));
        site.get('/library.js', c => c.text(''));
    });
    await phone.visit('shelf.localhost');
    await phone.subscribe('shelf.localhost/list.txt');
    await install(
        phone,
        sites,
        script('Borrower', ['match http://*/*', 'require http://shelf.localhost/library.js'], ''),
    );
    await phone.visit('shelf.localhost');
    const cookieFor = (path: string) =>
        sites.log.findLast(({ url }) => url === `http://shelf.localhost${path}`).headers.cookie;
    expect(['/', '/list.txt', '/library.js'].map(cookieFor)).toEqual(['id=7', undefined, undefined]);
});
