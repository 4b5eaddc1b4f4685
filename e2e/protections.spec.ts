import { changeProtections, changeSite, expectAt, headersOf } from './support/privacy';
import { expect, serve, test } from './support/test';
import { troubleshoot } from './support/troubleshoot';

const ROOMY = '<style>a, button { display: block; margin: 30px; font-size: 30px }</style>';
const plainArrivals = sites =>
    sites.log.map(({ url }) => url).filter(url => /^http:\/\/\w+\.test\/(?!favicon)/.test(url));

test('http addresses open by https, and nothing goes out in the clear before the user agrees', async ({
    phone,
    sites,
}) => {
    const warning = phone.text('This site has no secure connection');
    serve(sites, 'modern', {
        '/*': `${ROOMY}<a href="http://old.test/page">Old</a>
            <form method="post" action="http://desk.test/sent?utm_source=form"><button>Send</button></form>`,
    });
    serve(sites, 'old', { '/*': 'Old' });
    serve(sites, 'desk', { '/*': 'Desk' });
    sites.setHttps('old', 'none');
    sites.add('stubborn', site =>
        site.get('/', c => (c.req.url.startsWith('https') ? c.redirect('http://stubborn.test/') : c.html('Plain'))),
    );

    await phone.visit('http://modern.test/');
    await expectAt(phone, 'https://modern.test/');
    await phone.page.tap('button');
    await expect(phone.text('This form is not secure')).toBeVisible();
    expect(plainArrivals(sites)).toEqual([]);
    await phone.tap('Continue this time');
    await phone.page.tap('button');
    await expectAt(phone, 'http://desk.test/sent?utm_source=form');

    sites.log.length = 0;
    await phone.visit('modern.test');
    await phone.page.tap('a');
    await expect(warning).toBeVisible();
    await phone.photograph('no-https');
    expect(plainArrivals(sites)).toEqual([]);
    await phone.tap('Continue this time');
    await expectAt(phone, 'http://old.test/page');

    await phone.enter('stubborn.test');
    await phone.tap('Always for this site');
    await expectAt(phone, 'http://stubborn.test/');

    await phone.start();
    await phone.visit('stubborn.test');
    await expectAt(phone, 'http://stubborn.test/');
    await phone.enter('https://old.test/');
    await expect(phone.control('Retry')).toBeVisible();
    await phone.enter('old.test');
    await expect(warning).toBeVisible();
    await changeProtections(phone, 'HTTPS first');
    await phone.enter('http://modern.test/');
    await expectAt(phone, 'http://modern.test/');
});

test('tracking comes off links that are opened, copied and shared, unless the site is excepted', async ({
    phone,
    sites,
}) => {
    const tracked = 'http://shop.localhost/item?id=7&utm_source=mail&fbclid=x#top';
    const clean = 'http://shop.localhost/item?id=7#top';
    serve(sites, 'shop', { '/*': `${ROOMY}<a href="${tracked}">Item</a>` });
    sites.add('insistent', site => site.get('/', c => (c.req.query('gclid') ? c.html('In') : c.redirect('/?gclid=1'))));
    await phone.visit('shop.localhost');
    await phone.page.longPress('a');
    await phone.tap('Copy link');
    await expect(phone.panel.getByLabel('Clipboard')).toHaveValue(clean);
    await phone.page.tap('a');
    await expectAt(phone, clean);
    expect(sites.log.filter(({ url }) => url.includes('utm_'))).toEqual([]);
    await phone.page.evaluate(`history.replaceState(null, '', '?id=8&mc_eid=5')`);
    await phone.tap('Menu', 'Share');
    await expect(phone.panel.getByText(/The share sheet for http:\S+\?id=8(?!&)/)).toBeVisible();

    await phone.enter('insistent.localhost/?gclid=1');
    await expectAt(phone, 'http://insistent.localhost/?gclid=1');

    await phone.visit('shop.localhost');
    await changeSite(phone, 'Clean links');
    await phone.page.tap('a');
    await expectAt(phone, tracked);
});

test('third-party cookies are kept back and Global Privacy Control is sent, until either is lifted', async ({
    phone,
    sites,
}) => {
    const signal = 'navigator.globalPrivacyControl === true';
    const framed = () => headersOf(sites, 'https://social.test/button').at(-1);
    serve(sites, 'social', { '/*': 'Social' }, { 'Set-Cookie': 'id=7; SameSite=None; Secure; Path=/' });
    for (const name of ['blog', 'zine']) {
        serve(sites, name, { '/': '<iframe src="https://social.test/button"></iframe>' });
    }
    await phone.tap('Menu', 'Settings');
    await expect(phone.screen.getByLabel('Cookie blocking: on')).toBeVisible();
    await phone.photograph('settings');
    await phone.tap('Protections');
    await phone.photograph('protections');
    await phone.tap('Back', 'Back');

    await phone.visit('social.test');
    await phone.visit('blog.test');
    expect(framed().cookie).toBeUndefined();
    expect([framed(), ...headersOf(sites, 'https://blog.test/')]).toMatchObject([
        { 'sec-gpc': '1' },
        { 'sec-gpc': '1' },
    ]);
    await phone.page.frame('https://social.test').expect(signal).toBe(true);

    await changeSite(phone, 'Block third-party cookies', 'Global Privacy Control');
    expect(framed().cookie).toBe('id=7');
    await phone.page.frame('https://social.test').expect(signal).toBe(false);
    await phone.visit('zine.test');
    expect(framed().cookie).toBeUndefined();
    await phone.page.expect(signal).toBe(true);

    await changeProtections(phone, 'Block third-party cookies', 'Global Privacy Control');
    await phone.reload();
    expect([framed().cookie, framed()['sec-gpc']]).toEqual(['id=7', undefined]);
    await phone.page.expect(signal).toBe(false);
    await phone.tap('Menu', 'Settings');
    await expect(phone.screen.getByLabel('Cookie blocking: off')).toBeVisible();
    await phone.photograph('settings-some-off');
});

test('“Page looks broken?” tries the protections too, and lifts only those that break the site', async ({
    phone,
    sites,
}) => {
    const asked = 'http://fussy.test/?mkt_tok=1';
    const works = `location.href === '${asked}' && !navigator.globalPrivacyControl`;
    serve(sites, 'fussy', { '/': 'Fussy' });
    await phone.visit(asked);
    await expectAt(phone, 'https://fussy.test/');
    await troubleshoot(phone, works);
    await expect(phone.text('HTTPS first: off for this site')).toBeVisible();
    await phone.photograph('repair-protections');
    await phone.loading(() => phone.tap('Save exception'));
    await phone.visit(asked);
    await phone.page.expect(works).toBe(true);
    await phone.tap('Menu', 'Site settings');
    await expect(phone.control('Clean links')).not.toBeChecked();
    await expect(phone.control('Block third-party cookies')).toBeChecked();
    await expect(phone.control('Limit WebRTC')).toBeChecked();
});
