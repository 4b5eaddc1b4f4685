import { createHash } from 'node:crypto';
import { arrivals, expect, serve, test } from './support/test';
import { confirm, grants, install, offer, reported, script } from './support/userscripts';

const SITE = 'match *://site.localhost/*';

async function pickFile(phone, buffer: Buffer) {
    const choosing = phone.window.waitForEvent('filechooser');
    await phone.tap('Add script', 'Install from a file');
    await (await choosing).setFiles({ name: 'a.user.js', mimeType: 'text/javascript', buffer });
}

test('acceptance 4: a script from a URL runs on its one site, and its value shows in the detail view', async ({
    phone,
}) => {
    await phone.tap('Menu', 'Settings', 'Userscripts');
    await phone.photograph('scripts-empty');
    await phone.tap('Add script', 'Install from an address');
    await phone.fill('Script address', 'http://scripts.localhost/');
    await phone.tap('Next');
    await expect(phone.text('That is a web page, not a script.')).toBeVisible();
    await phone.fill('Script address', 'http://scripts.localhost/thread-tidy.user.js');
    await phone.tap('Next');
    await expect(phone.text('forum.localhost')).toBeVisible();
    await expect(phone.text('Keep its own data on this phone')).toBeVisible();
    await phone.photograph('scripts-install');
    await confirm(phone);
    await phone.tap('Back', 'Back');

    await phone.visit('forum.localhost');
    await phone.page.expect('visits.textContent').toBe('Visit number 1');
    await phone.tap('Menu');
    await phone.photograph('scripts-menu');
    await phone.tap('Expand all comments');
    await phone.page.expectShown('details[open]').toBe(2);
    await phone.visit('news.localhost');
    await phone.tap('Menu');
    await expect(phone.text('Script commands')).toHaveCount(0);

    await phone.tap('Settings', 'Userscripts', 'Thread Tidy');
    await expect(phone.control('visits')).toHaveText('visits1');
    await phone.photograph('scripts-detail');
    await phone.tap('visits');
    await phone.fill('Value as JSON', 'forty');
    await phone.tap('Save');
    await expect(phone.text(/This is not JSON/)).toBeVisible();
    await phone.fill('Value as JSON', '40');
    await phone.tap('Save');
    await expect(phone.control('visits')).toHaveText('visits40');

    await phone.start();
    await phone.visit('forum.localhost');
    await phone.page.expect('visits.textContent').toBe('Visit number 41');
});

test('an update is found daily, shown as a diff, applied only when confirmed, and can be undone', async ({
    phone,
    sites,
}) => {
    await phone.press('Script Shelf');
    await phone.page.tap('#thread-tidy');
    await confirm(phone);
    await phone.loading(() => phone.page.tap('#publish'));
    await phone.tap('Menu', 'Settings', 'Userscripts');
    expect(arrivals(sites, 'scripts').filter(url => url.endsWith('.js'))).toHaveLength(1);
    await phone.press('Skip 1 day');
    await expect(phone.text(/Update to 1.1 available/)).toBeVisible();

    await phone.tap('Thread Tidy', 'Update to 1.1 available');
    await expect(phone.text('Copy to the clipboard')).toBeVisible();
    await expect(phone.text(/^\+ GM_registerMenuCommand\('Copy the thread'/)).toBeVisible();
    await phone.photograph('scripts-update');
    await phone.tap('Cancel');
    await expect(phone.text('Version 1.0 · from scripts.localhost')).toBeVisible();
    await phone.tap('Update to 1.1 available');
    await confirm(phone, 'Update');
    await expect(phone.text('Version 1.1 · from scripts.localhost')).toBeVisible();

    await phone.tap('Restore the previous version');
    await confirm(phone, 'Replace');
    await expect(phone.text('Version 1.0 · from scripts.localhost')).toBeVisible();
    await phone.setNetwork('Offline');
    await phone.tap('Check for updates');
    await expect(phone.text('1 script could not be checked.')).toBeVisible();
    await phone.setNetwork('Wi-Fi');
    await phone.tap('Check for updates');
    await expect(phone.text('1 update is ready to review.')).toBeVisible();

    await phone.tap('Delete script', 'Delete');
    await expect(phone.text('No userscripts yet')).toBeVisible();
});

test('scripts come from files and the editor, and a bad one is refused with its reason', async ({ phone, sites }) => {
    serve(sites, 'site', { '/': '<p>Site</p>' });
    const counter = (step: number) =>
        script(
            'Zähler',
            [SITE, ...grants('getValue setValue')],
            `GM_setValue('n', GM_getValue('n', 0) + ${step}); report('n', GM_getValue('n'))`,
        );
    await phone.tap('Menu', 'Settings', 'Userscripts');
    await pickFile(phone, Buffer.from(script('Nowhere', [])));
    await expect(phone.text(/no usable @match or @include/)).toBeVisible();
    await pickFile(phone, Buffer.alloc(11 * 1024 * 1024, ' '));
    await expect(phone.text(/over the limit of 10 MB/)).toBeVisible();
    await pickFile(phone, Buffer.from(`\ufeff${counter(1).replaceAll('\n', '\r\n')}`, 'utf16le'));
    await confirm(phone);
    await phone.tap('Back', 'Back');
    await phone.visit('site.localhost');
    await reported(phone.page, 'n').toBe(1);

    await phone.tap('Menu', 'Settings', 'Userscripts', 'Add script', 'Write a script');
    await phone.fill('Script code', counter(10).replace('@name', '@title'));
    await expect(phone.text(/The header has no @name/)).toBeVisible();
    await phone.photograph('scripts-editor');
    await phone.tap('Back', 'Cancel');
    await phone.fill('Script code', counter(10));
    await phone.tap('Save');
    await confirm(phone, 'Replace');
    await expect(phone.text('Installed · 1')).toBeVisible();
    await phone.tap('Zähler', 'Edit code');
    await phone.fill('Script code', counter(100));
    await phone.tap('Save');
    await expect(phone.control('Edit code')).toBeVisible();
    await phone.tap('Back', 'Back', 'Back');
    await phone.reload();
    await reported(phone.page, 'n').toBe(101);

    await install(phone, sites, script('Witness', [SITE, ...grants('getValue')], `report('witness', true)`));
    await phone.tap('Menu', 'Settings', 'Userscripts', 'Run Zähler', 'Back', 'Back');
    await phone.reload();
    await reported(phone.page, 'witness').toBe(true);
    await reported(phone.page, 'n').toBe(null);
});

test('what a script requires is checked and kept at install, and a failure installs nothing', async ({
    phone,
    sites,
}) => {
    serve(sites, 'site', { '/': '<script>define = Object.assign(() => {}, { amd: true })</script>' });
    const library = `"use strict"; (root => typeof define === 'function' ? define() : (root.$ = () => 'library'))(this)`;
    const files = { '/library.js': library, '/note.txt': 'héllo' };
    const needing = (hash: string, note = 'note.txt') =>
        script(
            'Needy',
            [SITE, `require library.js#${hash}`, `resource note ${note}`, ...grants('getResourceText getResourceURL')],
            `sloppy = 1; report('got', [$(), GM_getResourceText('note'), await GM.getResourceUrl('note')])`,
        );
    const rightHash = `sha256-${createHash('sha256').update(library).digest('base64')}`;

    await offer(phone, sites, needing('md5=00'), files);
    await phone.tap('Install');
    await expect(phone.text(/library.js. It does not have the hash/)).toBeVisible();
    await phone.photograph('scripts-refused');
    await phone.tap('Cancel');
    await offer(phone, sites, needing(rightHash, 'gone.txt'), files);
    await phone.tap('Install');
    await expect(phone.text(/gone.txt. The server did not give the file/)).toBeVisible();
    await phone.tap('Cancel');

    await install(phone, sites, needing(rightHash), files);
    await phone.start();
    sites.log.length = 0;
    await phone.visit('site.localhost');
    await reported(phone.page, 'got').toEqual(['library', 'héllo', 'data:text/plain;base64,aMOpbGxv']);
    expect(await phone.page.evaluate('typeof window.$')).toBe('undefined');
    expect(sites.log.filter(({ url }) => url.includes('shelf'))).toEqual([]);

    sites.add('code', site => site.get('/blob/a.user.js', c => c.html('<h1>The code, as a page</h1>')));
    await phone.visit('http://code.localhost/blob/a.user.js');
    await phone.page.expectShown('h1').toBe(1);
});

test('scripts run at their time and in their frames under a strict policy, and a broken one harms no other', async ({
    phone,
    sites,
}) => {
    const policy = "default-src 'none'; script-src 'self'; frame-src *; require-trusted-types-for 'script'";
    const mark = (name: string) =>
        `document.documentElement.dataset.order = (document.documentElement.dataset.order ?? '') + '${name} '`;
    const page =
        '<script src="/head.js"></script><body><script src="/body.js"></script><iframe src="http://frame.localhost/"></iframe>';
    serve(
        sites,
        'site',
        { '/': page, '/private': page, '/head.js': mark('head'), '/body.js': mark('page') },
        { 'Content-Security-Policy': policy },
    );
    serve(sites, 'frame', { '/': '<p>Frame</p>' });

    await install(phone, sites, script('Unparsable', [SITE, 'run-at document-start'], 'if ('));
    await install(phone, sites, script('Thrower', [SITE, 'run-at document-start'], 'missing()'));
    const late = `document.addEventListener('DOMContentLoaded', () => report('replayed', true))`;
    for (const moment of ['idle', 'end', 'body', 'start']) {
        const body = `${mark(moment)}; ${moment === 'idle' ? late : ''}`;
        await install(phone, sites, script(moment, [SITE, `run-at document-${moment}`], body));
    }
    await install(phone, sites, script('Top', ['include *', 'noframes', 'exclude */private'], `report('top', true)`));
    await install(
        phone,
        sites,
        script(
            'Framed',
            ['include /^http://(frame|site)\\./', 'exclude-match *://*/private'],
            `report('framed', top !== self)`,
        ),
    );

    await phone.visit('site.localhost');
    await phone.page.expect('document.documentElement.dataset.order').toBe('start head body page end idle ');
    await reported(phone.page, 'replayed').toBe(true);
    await reported(phone.page, 'top').toBe(true);
    await reported(phone.page, 'framed').toBe(false);
    await reported(phone.page.frame('http://frame.localhost'), 'framed').toBe(true);
    await reported(phone.page.frame('http://frame.localhost'), 'top').toBe(null);
    await phone.visit('site.localhost/private');
    await reported(phone.page, 'replayed').toBe(true);
    await reported(phone.page, 'top').toBe(null);
    await reported(phone.page, 'framed').toBe(null);

    await phone.tap('Menu', 'Settings', 'Userscripts');
    await phone.photograph('scripts-list');
    await phone.tap('Thrower');
    await expect(phone.text('ReferenceError: missing is not defined')).toBeVisible();
    await phone.photograph('scripts-error');
    await phone.tap('Back', 'Unparsable');
    await expect(phone.text(/^SyntaxError/)).toBeVisible();
});

test('a document that starts before its script is registered still gets it', async ({ phone, sites }) => {
    sites.add('hop', site => site.get('/:to', c => c.redirect(`http://${c.req.param('to')}.localhost/`)));
    serve(sites, 'site', {
        '/': '<a href="http://hop.localhost/late-top">Go</a><iframe src="http://hop.localhost/late-frame"></iframe>',
    });
    serve(sites, 'late-top', { '/': '<p>Top</p>' });
    serve(sites, 'late-frame', { '/': '<p>Frame</p>' });
    await install(
        phone,
        sites,
        script('Late', ['include http://late-*/', 'run-at document-start'], `report('state', document.readyState)`),
    );

    await phone.visit('site.localhost');
    await reported(phone.page.frame('http://late-frame.localhost'), 'state').toBe('loading');
    await phone.page.tap('a');
    await reported(phone.page, 'state').toBe('loading');
    expect(arrivals(sites, 'site').filter(url => url.endsWith('/'))).toHaveLength(1);
});

test('a script that waits for confirmation on this device runs only after it', async ({ phone, sites }) => {
    serve(sites, 'site', { '/': '<p>Site</p>' });
    await install(phone, sites, script('Arrival', [SITE, 'run-at document-start'], `report('ran', true)`));
    await (await phone.device.run).api.database.query('winnow.db', 'UPDATE userscripts SET confirmed = 0');
    await phone.start();
    await phone.visit('site.localhost');
    await reported(phone.page, 'ran').toBe(null);

    await phone.tap('Menu', 'Settings', 'Userscripts');
    await expect(phone.text(/Review it before it runs here/)).toBeVisible();
    await phone.tap('Arrival', 'Review this script');
    await confirm(phone, 'Allow to run');
    await phone.tap('Back', 'Back', 'Back');
    await phone.reload();
    await reported(phone.page, 'ran').toBe(true);
});
