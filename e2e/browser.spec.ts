import { arrivals, expect, serve, test } from './support/test';

test('acceptance 1: a fresh install shows the new tab page, no prompt and no bookmarks', async ({ phone, sites }) => {
    await expect(phone.screen.getByRole('heading', { name: 'Winnow' })).toBeVisible();
    await expect(phone.addressBar).toHaveValue('');
    await expect(phone.screen.getByRole('dialog')).toHaveCount(0);
    await expect(phone.text(/sign in|account/i)).toHaveCount(0);
    await expect.poll(() => sites.log.map(({ url }) => url)).toEqual(['http://lists.localhost/demo.txt']);
    await phone.photograph('new-tab');
    await phone.tap('Menu', 'Bookmarks');
    await expect(phone.text('No bookmarks yet')).toBeVisible();
    await phone.photograph('bookmarks-empty');
});

test('terms are searched for, links are followed, and back, forward and home work', async ({ phone }) => {
    await phone.visit('skerry light');
    await expect(phone.addressBar).toHaveValue('search.localhost');
    await phone.loading(() => phone.page.tap('a[href$=lighthouse]'));
    await expect(phone.addressBar).toHaveValue('news.localhost');
    await phone.tap('Back');
    await expect(phone.addressBar).toHaveValue('search.localhost');
    await expect(phone.control('Back')).toBeDisabled();
    await phone.tap('Forward');
    await expect(phone.addressBar).toHaveValue('news.localhost');
    await phone.tap('Home');
    await expect(phone.screen.getByRole('heading', { name: 'Winnow' })).toBeVisible();
    await phone.press('System Back');
    await phone.page.expect('document.title').toBe('Volunteers relight the Skerry lamp');
});

test('a pasted javascript: address is searched for and never runs', async ({ phone, sites }) => {
    await phone.visit('forum.localhost');
    await phone.visit("javascript:fetch('/stolen')");
    await expect(phone.addressBar).toHaveValue('search.localhost');
    expect(arrivals(sites, 'forum')).not.toContain('http://forum.localhost/stolen');
});

test('the bar names the page in view, and not a user name or a page that is still on its way', async ({
    phone,
    sites,
}) => {
    sites.add('slow', site => site.get('/', () => new Promise(() => {})));
    serve(sites, 'evil', { '/': '<a href="http://slow.localhost/">Your bank</a>' });
    await phone.visit('http://bank.example@evil.localhost/');
    await expect(phone.addressBar).toHaveValue('evil.localhost');
    await phone.page.tap('a');
    await expect(phone.screen.getByRole('progressbar')).toBeVisible();
    await expect(phone.addressBar).toHaveValue('evil.localhost');
    await phone.tap('Stop');
    await expect(phone.control('Reload')).toBeVisible();
});

test('a page that cannot load says why, and Retry loads it', async ({ phone }) => {
    await phone.enter('nowhere.example');
    await expect(phone.text('This site cannot be found')).toBeVisible();
    await phone.setNetwork('Offline');
    await phone.enter('forum.localhost');
    await expect(phone.text('You are offline')).toBeVisible();
    await phone.photograph('page-failed');
    await phone.setNetwork('Wi-Fi');
    await phone.tap('Retry');
    await phone.page.expect('document.title').toBe('Island Forum');
});

test('the open tab, its history, a sign-in and the settings survive a restart', async ({ phone }) => {
    await phone.visit('news.localhost');
    await phone.visit('forum.localhost');
    await phone.page.type('[name=user]', 'ann');
    await phone.page.type('[name=password]', 'low-tide');
    await phone.loading(() => phone.page.tap('button'));
    await phone.tap('Menu', 'Settings');
    await phone.photograph('settings');
    await phone.tap('Dark', 'Violet', 'Home page');
    await phone.fill('Address, or nothing for the new tab page', 'two words');
    await phone.tap('Save');
    await expect(phone.text('Enter a web address')).toBeVisible();
    await phone.photograph('text-dialog');
    await phone.fill('Address, or nothing for the new tab page', 'news.localhost/market');
    await phone.tap('Save');
    await expect(phone.text('http://news.localhost/market')).toBeVisible();

    await phone.start();
    await phone.page.expect('document.querySelector("#who").textContent').toBe('Signed in as ann');
    await expect(phone.control('Back')).toBeEnabled();
    await phone.tap('Home');
    await phone.page.expect('location.pathname').toBe('/market');
    await phone.tap('Menu', 'Settings');
    await expect(phone.control('Dark')).toBeChecked();
    await expect(phone.control('Violet')).toBeChecked();
});

test('links, shared text and searches from other apps open over whatever screen is up', async ({ phone }) => {
    await phone.tap('Menu', 'Settings');
    for (const [kind, text, url] of [
        ['link', 'http://forum.localhost/', 'http://forum.localhost/'],
        ['text', 'Look (http://news.localhost/market).', 'http://news.localhost/market'],
        ['search', 'night ferry', 'http://search.localhost/?q=night%20ferry'],
    ]) {
        await phone.panel.getByLabel('From another app').fill(text);
        await phone.press(`Send ${kind}`);
        await phone.page.expect('location.href').toBe(url);
        await expect(phone.addressBar).toBeVisible();
    }
});

test('a pop-up that was tapped for opens with its opener, and one that was not never loads', async ({
    phone,
    sites,
}) => {
    serve(sites, 'login', {
        '/': `<button onclick="opener.postMessage('signed in', '*'); window.close()">Go</button>`,
    });
    serve(sites, 'shop', {
        '/': `<button onclick="window.open('http://login.localhost/')">Sign in</button>
              <script>onmessage = event => (document.title = event.data); unasked = open('http://login.localhost/unasked')</script>`,
    });
    await phone.visit('shop.localhost');
    await phone.page.expect('unasked.closed').toBe(true);
    await phone.page.tap('button');
    await expect(phone.addressBar).toHaveValue('login.localhost');
    await phone.page.tap('button');
    await expect(phone.addressBar).toHaveValue('shop.localhost');
    await phone.page.expect('document.title').toBe('signed in');
    expect(arrivals(sites, 'login')).not.toContain('http://login.localhost/unasked');
});

test('a page gets the camera and protected media only after a question', async ({ phone }) => {
    await phone.visit('forum.localhost');
    const camera = phone.page.evaluate(
        'navigator.mediaDevices.getUserMedia({ video: true }).then(stream => stream.active)',
    );
    await expect(phone.text('Allow forum.localhost to use your camera?')).toBeVisible();
    await phone.photograph('permission');
    await phone.tap('Allow once');
    expect(await camera).toBe(true);

    const media = phone.page.evaluate(
        "navigator.requestMediaKeySystemAccess('com.widevine.alpha', [{}]).catch(error => error.name)",
    );
    await expect(phone.text(/protected media/)).toBeVisible();
    await phone.press('System Back');
    expect(await media).toBe('NotAllowedError');
});

test('a page whose process dies can be loaded again', async ({ phone }) => {
    await phone.visit('forum.localhost');
    void (await phone.page.tab()).session.offer('Page.crash');
    await expect(phone.text('This page stopped working')).toBeVisible();
    await phone.tap('Retry');
    await phone.page.expect('document.title').toBe('Island Forum');
});
