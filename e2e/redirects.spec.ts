import { expectAt, headersOf } from './support/privacy';
import { expect, serve, test } from './support/test';

const ROOMY = '<style>a, button { display: block; margin: 20px; font-size: 30px }</style>';
const STRANGER = { site: 'cross-site', cookie: undefined };
const SIGNED_IN = 'session=1';

async function signInToBank(phone, sites, body = '') {
    serve(sites, 'bank', { '/*': ROOMY + body }, { 'Set-Cookie': 'session=1; SameSite=Strict; Secure; Path=/' });
    sites.add('hop', site => site.get('/', c => c.redirect(c.req.query('to'))));
    await phone.visit('bank.test');

    /** Waits for a page of the bank, and gives what the server was told by each request for it. */
    return async (path: string) => {
        await expectAt(phone, `https://bank.test/${path}`);
        await expect(phone.control('Reload')).toBeVisible();
        return headersOf(sites, `https://bank.test/${path}`).map(headers => ({
            site: headers['sec-fetch-site'],
            cookie: headers.cookie,
            referer: headers.referer,
        }));
    };
}

test('a link from another site stays one when a rule redirects it, and a typed address stays typed', async ({
    phone,
    sites,
}) => {
    const arrivalAt = await signInToBank(phone, sites);
    const links = `${ROOMY}
        <a id="cleaned" href="https://bank.test/cleaned?utm_source=x">Cleaned</a>
        <a id="upgraded" href="http://bank.test/upgraded" rel="noreferrer">Upgraded</a>
        <a id="hopped" href="https://hop.test/?to=http://bank.test/hopped">Hopped</a>
        <a id="window" href="https://bank.test/window?gclid=1" target="_blank">Window</a>
        <a id="fallback" href="intent://x#Intent;scheme=tides;S.browser_fallback_url=https%3A%2F%2Fbank.test%2Ffallback;end">App</a>
        <a id="script" href="https://bank.test/page.user.js">Script</a>
        <a id="desktop" href="https://bank.test/desktop">Desktop</a>`;
    serve(sites, 'other', { '/': links });
    const follow = async (id: string) => {
        await phone.visit('other.test');
        await phone.page.tap(`#${id}`);
        return arrivalAt(id);
    };
    const linked = [{ ...STRANGER, referer: 'https://other.test/' }];

    expect(await follow('cleaned')).toEqual(linked);
    await phone.tap('Back');
    await expectAt(phone, 'https://other.test/');
    expect(await follow('upgraded')).toEqual([STRANGER]);
    expect(await follow('hopped')).toEqual(linked);
    expect(await follow('window')).toMatchObject([STRANGER]);

    await phone.visit('other.test');
    await phone.page.tap('#fallback');
    await phone.tap('Open');
    expect(await arrivalAt('fallback')).toMatchObject([STRANGER]);
    await phone.visit('other.test');
    await phone.page.tap('#script');
    expect(await arrivalAt('page.user.js')).toMatchObject([{ cookie: undefined }, STRANGER]);

    await phone.enter('hop.test/?to=http://bank.test/typed?utm_source=x');
    expect(await arrivalAt('typed')).toEqual([{ site: 'none', cookie: SIGNED_IN }]);
    await phone.loading(() => phone.tap('Menu', 'Desktop site'));
    expect(await follow('desktop')).toEqual(linked);
});

test('a site’s own page vouches for a redirected navigation only if it began it', async ({ phone, sites }) => {
    serve(sites, 'advert', {
        '/': '<a href="https://bank.test/framed?utm_source=x" target="_top" style="position: fixed; inset: 0">Ad</a>',
    });
    serve(
        sites,
        'scriptless',
        { '/': `${ROOMY}<a href="http://bank.test/scriptless">Bank</a>` },
        { 'Content-Security-Policy': 'sandbox' },
    );
    const arrivalAt = await signInToBank(
        phone,
        sites,
        `<a id="own" href="/own?utm_source=x">Own</a>
        <a id="round" href="https://hop.test/?to=http://bank.test/round">Round trip</a>
        <iframe src="https://advert.test/"></iframe>`,
    );
    const own = [{ site: 'same-origin', cookie: SIGNED_IN }];

    await phone.page.tap('#own');
    expect(await arrivalAt('own')).toMatchObject(own);
    await phone.page.evaluate(`location.href = '/scripted?fbclid=1'`);
    expect(await arrivalAt('scripted')).toMatchObject(own);

    await phone.page.tap('iframe');
    expect(await arrivalAt('framed')).toEqual([STRANGER]);
    await phone.page.tap('#round');
    expect(await arrivalAt('round')).toEqual([STRANGER]);
    await phone.tap('Back');
    await expectAt(phone, 'https://bank.test/framed');

    await phone.visit('scriptless.test');
    await phone.page.glass.click({ position: { x: 60, y: 40 } });
    expect(await arrivalAt('scriptless')).toEqual([STRANGER]);
});
