import { stream } from 'hono/streaming';
import { arrivals, expect, serve, test } from './support/test';
import { grants, install, reported, script, WORLDS } from './support/userscripts';

const SITE = 'match *://site.localhost/*';
const STRICT = { 'Content-Security-Policy': "default-src 'none'; require-trusted-types-for 'script'" };
const VALUES =
    'getValue setValue deleteValue listValues getValues setValues deleteValues addValueChangeListener removeValueChangeListener';

function serveApi(sites, name = 'api') {
    sites.add(name, site => {
        site.all('/echo', async c => {
            const body = Buffer.from(await c.req.arrayBuffer()).toString('latin1');
            return c.json({ ...c.req.header(), method: c.req.method, body });
        });
        site.get('/bytes', c =>
            c.body(new Uint8Array([0, 255, 128]), 404, { 'Content-Type': 'image/png', 'X-Note': 'a' }),
        );
        site.get('/japanese', c =>
            c.body(new Uint8Array([0x93, 0xfa, 0x96, 0x7b]), 200, { 'Content-Type': 'text/plain; charset=Shift_JIS' }),
        );
        site.get('/page', c => c.html('<title>Remote</title>'));
        site.get('/large', c => c.text('é'.repeat(300_000), 200, { 'Content-Length': '600000' }));
        site.get('/hang', c =>
            stream(c, async out => out.write('a').then(() => new Promise(gone => out.onAbort(gone)))),
        );
        site.get('/sign-in', c =>
            c.body(null, 302, { 'Set-Cookie': `who=${c.req.query('as')}; HttpOnly`, Location: '/echo' }),
        );
        site.get('/away', c => c.redirect('http://other.localhost/echo'));
    });
}

for (const { worlds, without } of WORLDS) {
    test.describe(worlds, () => {
        test.beforeEach(async ({ phone, sites }) => {
            serve(
                sites,
                'site',
                { '/': '<title>One</title><p>Site</p>', '/two': '<title>Two</title><p>Two</p>' },
                STRICT,
            );
            await (without.length > 0 && phone.start({ without }));
        });

        test('values are read at once, survive a reload, and are heard in other tabs', async ({ phone, sites }) => {
            const body = `
                if (location.pathname === '/two') return GM.setValue('shared', { from: 'two' });
                const round = GM_getValue('round', 0);
                if (round < 5) {
                    GM_setValue('round', round + 1);
                    return location.reload();
                }
                const heard = [];
                const id = GM_addValueChangeListener('a', (...news) => heard.push(news));
                GM_addValueChangeListener('shared', (...news) => report('remote', news));
                GM_setValue('a', [1]); GM_setValue('a', [1]); GM_getValue('a').push(2);
                const copy = GM_getValue('a');
                GM_deleteValue('a'); GM_removeValueChangeListener(id); GM_setValue('a', 2);
                await GM.setValues({ zero: 0, nothing: null, ['__proto__']: 'odd', b: 1 });
                GM_deleteValues(['a', 'b']);
                report('values', {
                    heard, copy, keys: await GM.listValues(), odd: await GM.getValue('__proto__'),
                    read: GM_getValues({ zero: 9, nothing: 9, b: 9 }),
                });`;
            await install(phone, sites, script('Values', [SITE, 'run-at document-start', ...grants(VALUES)], body));
            await phone.enter('site.localhost');
            await reported(phone.page, 'values').toEqual({
                heard: [
                    ['a', null, [1], false],
                    ['a', [1], null, false],
                ],
                copy: [1],
                keys: ['round', 'zero', 'nothing', '__proto__'],
                odd: 'odd',
                read: { zero: 0, nothing: null, b: 9 },
            });
            expect(arrivals(sites, 'site').filter(url => url.endsWith('/'))).toHaveLength(6);

            await phone.tap('Tabs', 'New tab');
            await phone.visit('site.localhost/two');
            await phone.tap('Tabs', 'One');
            await reported(phone.page, 'remote').toEqual(['shared', null, { from: 'two' }, true]);
        });

        test('a script gets what it was granted for the page, the menu, tabs and the phone', async ({
            phone,
            sites,
        }) => {
            const granted =
                'addStyle addElement log registerMenuCommand unregisterMenuCommand openInTab getTab saveTab getTabs setClipboard notification cookie window.onurlchange window.close window.focus';
            const body = `
                if (location.pathname === '/two') {
                    await GM.saveTab({ name: 'two' });
                    GM_getTabs(all => report('tabs', Object.values(all)));
                    return GM_registerMenuCommand('Close me', () => window.close());
                }
                window.own = 1;
                GM_log('Started');
                report('sandbox', [own, typeof GM_setValue, typeof GM.xmlHttpRequest, typeof window.GM_addStyle, GM_info.script.name, window.onurlchange, window.btoa('a')]);
                const style = GM_addStyle('p { color: rgb(1, 2, 3) }');
                GM_addElement(document.body, 'b', { id: 'added', textContent: 'Added' });
                window.addEventListener('urlchange', ({ url }) => report('url', url));
                GM_saveTab({ name: 'one' }, async () => report('tab', await GM.getTab()));
                await GM.cookie.set({ name: 'a', value: '1', httpOnly: true });
                await GM.cookie.set({ name: 'b', value: '2' });
                GM_cookie.delete({ name: 'b' }, () => GM_cookie.list({}, cookies => report('cookies', cookies)));

                GM_unregisterMenuCommand(GM_registerMenuCommand('Gone', () => {}));
                GM_registerMenuCommand('Old name', () => {}, { id: 'same' });
                GM_registerMenuCommand('Unstyle', () => style.remove(), { id: 'same' });
                GM_registerMenuCommand('Tell', () => {
                    GM_setClipboard('From the script');
                    GM_notification({ title: 'Tide', text: 'Low', onclick: () => report('tapped', true) });
                });
                GM_registerMenuCommand('Open two', () => {
                    const tab = GM_openInTab('/two');
                    tab.onclose = () => report('closed', tab.closed);
                });
                GM_registerMenuCommand('Peek', () => {
                    const tab = GM_openInTab('/two', { active: true });
                    window.focus();
                    GM_registerMenuCommand('Close two', () => tab.close());
                    tab.onclose = () => report('peeked', true);
                });`;
            await install(phone, sites, script('Many', [SITE, ...grants(granted)], body));
            await install(phone, sites, script('Plain', [SITE, 'grant none'], 'window.fromPlain = typeof GM_addStyle'));
            await install(phone, sites, script('Reach', [SITE, ...grants('getValue')], 'unsafeWindow.fromReach = 1'));
            await phone.visit('site.localhost');
            const { page } = phone;
            const colour = 'getComputedStyle(document.querySelector("p")).color';

            await reported(page, 'sandbox').toEqual([1, 'undefined', 'undefined', 'function', 'Many', null, 'YQ==']);
            await page
                .expect('[typeof own, typeof GM, fromPlain, fromReach, added.textContent]')
                .toEqual(['undefined', 'undefined', 'undefined', 1, 'Added']);
            await reported(page, 'tab').toEqual({ name: 'one' });
            await reported(page, 'cookies').toEqual([{ name: 'a', value: '1', domain: 'site.localhost' }]);
            await page.evaluate('history.pushState(null, "", "/?moved")');
            await reported(page, 'url').toBe('http://site.localhost/?moved');

            await page.expect(colour).toBe('rgb(1, 2, 3)');
            await phone.tap('Menu');
            await expect(phone.text(/^(Gone|Old name|Unstyle)$/)).toHaveText(['Unstyle']);
            await phone.tap('Unstyle');
            await page.expect(colour).toBe('rgb(0, 0, 0)');

            await phone.tap('Menu', 'Tell');
            await expect(phone.text('Many · Tide: Low')).toBeVisible();
            await phone.tap('Open');
            await reported(page, 'tapped').toBe(true);
            await expect(phone.panel.getByLabel('Clipboard')).toHaveValue('From the script');

            await phone.tap('Menu', 'Open two');
            await reported(page, 'tabs').toEqual([{ name: 'one' }, { name: 'two' }]);
            await phone.tap('Menu', 'Close me');
            await reported(page, 'closed').toBe(true);
            await phone.tap('Menu', 'Peek');
            await expect.poll(() => arrivals(sites, 'site').filter(url => url.endsWith('/two'))).toHaveLength(2);
            await phone.tap('Menu', 'Close two');
            await reported(page, 'peeked').toBe(true);
        });

        test('a script that is run from the menu downloads files, and writes a value before its page unloads', async ({
            phone,
            sites,
        }) => {
            serveApi(sites);
            const body = `
                addEventListener('beforeunload', () => GM_setValue('farewell', 'written'));
                await GM.download({ url: 'http://api.localhost/large', name: 'tides.txt', headers: { 'X-Note': 'mine' } });
                GM_download({ url: 'http://api.localhost/missing', onerror: ({ error }) => report('failure', error) });`;
            const header = [SITE, 'run-at context-menu', 'connect api.localhost', ...grants('download setValue')];
            await install(phone, sites, script('Saver', header, body));
            await phone.visit('site.localhost');
            await phone.tap('Menu');
            expect(arrivals(sites, 'api')).toEqual([]);
            await phone.tap('Saver');
            await reported(phone.page, 'failure').toBe('not_succeeded');
            expect(sites.log.findLast(({ url }) => url.endsWith('/large')).headers['x-note']).toBe('mine');

            await phone.visit('site.localhost/two');
            await phone.tap('Menu', 'Downloads');
            await expect(phone.text(/^tides.txt$/)).toBeVisible();
            await phone.tap('Back', 'Menu', 'Settings', 'Userscripts', 'Saver');
            await expect(phone.control('farewell')).toBeVisible();
        });

        test('GM_xmlhttpRequest sends and takes every kind of body, and can time out or be aborted', async ({
            phone,
            sites,
        }) => {
            serveApi(sites);
            const body = `
                const send = (path, details) => GM.xmlHttpRequest({ url: 'http://api.localhost' + path, ...details });
                const echo = async details => (await send('/echo', { method: 'post', responseType: 'json', ...details })).response;
                const form = new FormData();
                form.append('file', new Blob(['inside']), 'a.txt');
                const bodies = ['é', new URLSearchParams({ a: 'b c' }), new Blob(['x'], { type: 'a/b' }), new Uint8Array([0, 255]), form];
                const echoes = await Promise.all([...bodies.map(data => echo({ data })), echo({ data: '\\xff', binary: true })]);
                report('bodies', echoes.map(each => [each['content-type'], each.body]));
                report('headers', await echo({ method: 'PUT', user: 'a', password: 'b', cookie: 'c=d', headers: { 'User-Agent': 'Mine', Referer: 'http://from.localhost/', 'X-Count': 1 } }));

                const bytes = await send('/bytes', { responseType: 'arraybuffer', context: 7 });
                const blob = (await send('/bytes', { responseType: 'blob' })).response;
                report('responses', {
                    bytes: [bytes.status, bytes.context, bytes.responseText, /x-note: a\\r\\n/.test(bytes.responseHeaders), ...new Uint8Array(bytes.response)],
                    blob: [blob.type, blob.size],
                    stream: await new Response((await send('/page', { responseType: 'stream' })).response).text(),
                    title: (await send('/page', { responseType: 'document' })).response.title,
                    japanese: (await send('/japanese')).responseText,
                    overridden: (await send('/bytes', { overrideMimeType: 'text/plain; charset=windows-1251' })).response,
                    manual: (await send('/away', { redirect: 'manual' })).status,
                });

                const eventsOf = (path, details, aborts) => new Promise(done => {
                    const events = [];
                    const names = ['loadstart', 'readystatechange', 'progress', 'load', 'error', 'timeout', 'abort'];
                    const note = name => ({ readyState }) => {
                        events.push(name === 'readystatechange' ? readyState : name);
                        if (aborts && name === 'progress') request.abort();
                    };
                    const request = GM_xmlhttpRequest({
                        url: 'http://api.localhost' + path, ...details,
                        ...Object.fromEntries(names.map(name => ['on' + name, note(name)])),
                        onloadend: ({ loaded, total, responseText }) => done([...new Set(events), loaded, total, responseText.length].join(' ')),
                    });
                });
                report('events', [await eventsOf('/large'), await eventsOf('/hang', {}, true), await eventsOf('/hang', { timeout: 300 }), await eventsOf('/away', { redirect: 'error' })]);`;
            await install(
                phone,
                sites,
                script('Requests', [SITE, 'connect api.localhost', ...grants('xmlhttpRequest')], body),
            );
            await phone.visit('site.localhost');

            await reported(phone.page, 'bodies').toEqual([
                ['text/plain;charset=UTF-8', 'Ã©'],
                ['application/x-www-form-urlencoded;charset=UTF-8', 'a=b+c'],
                ['a/b', 'x'],
                [null, '\0\xff'],
                [expect.stringMatching(/^multipart\/form-data; boundary=/), expect.stringContaining('inside')],
                [null, '\xff'],
            ]);
            await reported(phone.page, 'headers').toMatchObject({
                method: 'PUT',
                authorization: 'Basic YTpi',
                cookie: 'c=d',
                'user-agent': 'Mine',
                referer: 'http://from.localhost/',
                'x-count': '1',
            });
            await reported(phone.page, 'responses').toEqual({
                bytes: [404, 7, null, true, 0, 255, 128],
                blob: ['image/png', 3],
                stream: '<title>Remote</title>',
                title: 'Remote',
                japanese: '日本',
                overridden: '\0яЂ',
                manual: 302,
            });
            await reported(phone.page, 'events').toEqual([
                'loadstart 2 3 progress 4 load 600000 600000 300000',
                'loadstart 2 3 progress 4 abort 1 0 0',
                expect.stringContaining('4 timeout'),
                'loadstart 4 error 0 0 0',
            ]);
        });
    });
}

test('each host needs @connect or approval, also after a redirect, and incognito keeps to itself', async ({
    phone,
    sites,
}) => {
    serve(sites, 'site', { '/': '<p>Site</p>' });
    serveApi(sites);
    serveApi(sites, 'other');
    const body = `
        GM_setValue('last', location.search);
        GM.xmlHttpRequest({ url: 'http://api.localhost/' + location.search.slice(1), responseType: 'json', cookie: 'own=1' })
            .then(({ response, finalUrl }) => [finalUrl, response.cookie], () => 'refused')
            .then(outcome => report('outcome', outcome));`;
    await install(
        phone,
        sites,
        script('Caller', [SITE, 'connect api.localhost', ...grants('xmlhttpRequest setValue')], body),
    );
    const question = phone.text('Let Caller contact other.localhost?');

    await phone.visit('site.localhost/?sign-in?as=ann');
    await reported(phone.page, 'outcome').toEqual(['http://api.localhost/echo', 'who=ann; own=1']);

    await phone.tap('Menu', 'Incognito');
    await phone.visit('site.localhost/?echo');
    await reported(phone.page, 'outcome').toEqual(['http://api.localhost/echo', 'own=1']);
    await phone.visit('site.localhost/?sign-in?as=nobody');
    await reported(phone.page, 'outcome').toEqual(['http://api.localhost/echo', 'who=nobody; own=1']);
    await phone.visit('site.localhost/?away');
    await phone.tap('Block');
    await reported(phone.page, 'outcome').toBe('refused');
    await phone.tap('Tabs', 'More', 'Close all tabs', 'Back');
    await phone.tap('Menu', 'Settings', 'Userscripts', 'Caller');
    await expect(phone.control('last')).toHaveText('last"?sign-in?as=ann"');
    await phone.tap('Back', 'Back', 'Back');

    await phone.visit('site.localhost/?away');
    await expect(question).toBeVisible();
    expect(arrivals(sites, 'other')).toEqual([]);
    await phone.photograph('scripts-ask');
    await phone.tap('Always allow');
    await reported(phone.page, 'outcome').toEqual(['http://other.localhost/echo', null]);
    await phone.reload();
    await reported(phone.page, 'outcome').toEqual(['http://other.localhost/echo', null]);

    await phone.tap('Menu', 'Settings', 'Userscripts', 'Caller');
    await expect(phone.text('api.localhost, other.localhost')).toBeVisible();
    await phone.photograph('scripts-hosts');
    await phone.tap('Revoke other.localhost', 'Back', 'Back', 'Back', 'Reload');
    await expect(question).toBeVisible();
    expect(arrivals(sites, 'other')).toHaveLength(2);
});
