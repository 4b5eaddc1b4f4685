import { PUBLIC_DATA, readPublicList } from '../scripts/publicData';
import { arrivals, expect, serve, test } from './support/test';

test('acceptance 2: ads are absent and counted, and appear once blocking is off for the site', async ({
    phone,
    sites,
}) => {
    await phone.visit('news.localhost');
    await expect(phone.control('5 requests blocked')).toBeVisible();
    await phone.page.expectShown('iframe, .banner, #sticky-offer').toBe(0);
    await phone.page.expectShown('article p').toBe(4);
    expect([...arrivals(sites, 'ads'), ...arrivals(sites, 'metrics')]).toEqual([]);
    await phone.photograph('page');

    await phone.tap('5 requests blocked');
    await phone.photograph('report');
    await phone.loading(() => phone.tap('Block ads on this site'));
    await phone.press('System Back');
    await phone.page.expectShown('iframe, .banner, #sticky-offer').toBe(5);
    await expect(phone.control('0 requests blocked')).toBeVisible();
    expect(arrivals(sites, 'ads')).toHaveLength(3);
    await phone.photograph('page-unblocked');

    serve(sites, 'other', { '/': '<script src="http://ads.localhost/sticky.js?other"></script>' });
    await phone.visit('other.localhost');
    await expect(phone.control('1 request blocked')).toBeVisible();
    expect(arrivals(sites, 'ads')).toHaveLength(3);
});

test('elements are hidden before the page’s first script, under a strict CSP, in frames and when added late', async ({
    phone,
    sites,
}) => {
    const rules = '##.promo\n##.kept\nsite.localhost#@#.kept\nsite.localhost###own\nframe.localhost##.inner';
    await phone.subscribe(`${serve(sites, 'rules', { '/list.txt': rules })}/list.txt`);
    serve(sites, 'frame', { '/': '<p class="inner">a</p><p class="promo">b</p><p class="kept">c</p><p>d</p>' });
    serve(
        sites,
        'site',
        {
            '/': `<p class="promo">a</p><p id="own">b</p><p class="kept">c</p><p class="inner">d</p>
                  <script nonce="n">atStart = [...document.querySelectorAll('p')].map(p => p.checkVisibility())</script>
                  <iframe src="http://frame.localhost/"></iframe>`,
        },
        { 'Content-Security-Policy': "default-src 'none'; script-src 'nonce-n'; frame-src *" },
    );
    await phone.visit('site.localhost');
    expect(await phone.page.evaluate('atStart')).toEqual([false, false, true, true]);
    await phone.page.frame('http://frame.localhost').expectShown('p').toBe(1);
    await phone.page.evaluate("document.querySelector('.inner').className = 'promo'");
    await phone.page.expectShown('p').toBe(1);
});

test('a frame that no script was registered for is sent what it missed', async ({ phone, sites }) => {
    sites.add('hop', site => site.get('/', c => c.redirect('http://news.localhost/')));
    serve(sites, 'site', { '/': '<iframe src="http://hop.localhost/"></iframe>' });
    await phone.visit('site.localhost');
    const frame = phone.page.frame('http://news.localhost');
    await frame.expectShown('h1').toBe(1);
    await frame.expectShown('.banner').toBe(0);
});

test('stored rules block from the first page after a restart, with no new fetch', async ({ phone, sites }) => {
    await phone.visit('news.localhost');
    await phone.start();
    await expect(phone.control('5 requests blocked')).toBeVisible();
    expect(arrivals(sites, 'ads')).toEqual([]);
    expect(arrivals(sites, 'lists')).toHaveLength(1);
});

test('an address that gives no list is refused with the reason', async ({ phone }) => {
    await phone.tap('Menu', 'Settings', 'Ad blocker');
    await phone.photograph('blocker');
    await phone.tap('Add list');
    await phone.fill('List address', 'news.localhost');
    await phone.tap('Add');
    await expect(phone.text('not a filter list')).toBeVisible();
    await phone.fill('List address', 'lists.localhost/missing.txt');
    await phone.tap('Add');
    await expect(phone.text('The server has no list at this address')).toBeVisible();
});

test.describe('with public data', () => {
    test.skip(!PUBLIC_DATA, 'WINNOW_DATA is not set');

    test('the real EasyList and EasyPrivacy can be subscribed, and block', async ({ phone, sites }) => {
        serve(sites, 'mirror', { '/a.txt': readPublicList('easylist'), '/b.txt': readPublicList('easyprivacy') });
        await phone.subscribe('mirror.localhost/a.txt');
        await phone.subscribe('mirror.localhost/b.txt');
        serve(sites, 'site', {
            '/': '<div class="ad-slot-top">Ad</div><img src="/ads728x90.png"><img src="/logo.png"><script src="/pvcounter.js"></script>',
        });
        await phone.visit('site.localhost');
        await expect(phone.control('2 requests blocked')).toBeVisible();
        await phone.page.expectShown('div').toBe(0);
        expect(arrivals(sites, 'site').filter(url => /png|js/.test(url))).toEqual(['http://site.localhost/logo.png']);
    });
});
