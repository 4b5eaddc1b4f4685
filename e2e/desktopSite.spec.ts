import { expect, serve, test } from './support/test';

const LOOK =
    '`${/Mobile/.test(navigator.userAgent) ? "phone" : "desktop"} ${document.documentElement.clientWidth > 900}`';
const [DESKTOP, PHONE] = ['desktop true', 'phone false'];

/** The edition that each request for a page asked for. */
function editionsAsked(sites, url) {
    const asked = sites.log.filter(arrival => arrival.url === url);
    return asked.map(({ headers }) => (headers['user-agent'].includes('Mobile') ? 'phone' : 'desktop'));
}

test('desktop site takes one tap, is kept for the site, and is right from the first request on', async ({
    phone,
    sites,
}) => {
    const links = to => `<style>a, button { display: block; margin: 60px; font-size: 50px }</style>
        <a id="link" href="http://${to}.localhost/linked">Link</a>
        <a id="hop" href="http://hop.localhost/${to}">Redirect</a>
        <a id="window" href="http://${to}.localhost/window" target="_blank">New window</a>
        <form method="post" action="http://${to}.localhost/posted"><button id="post">Post</button></form>
        <button id="sign-in" onclick="window.open('http://${to}.localhost/sign-in')">Sign in</button>`;
    serve(sites, 'wide', { '/*': links('narrow') });
    serve(sites, 'narrow', { '/*': links('wide') });
    sites.add('hop', site => site.get('/:to', c => c.redirect(`http://${c.req.param('to')}.localhost/redirected`)));
    const follow = async (selector, url, look) => {
        await phone.page.tap(selector);
        await phone.page.expect(`[location.href, document.readyState, ${LOOK}]`).toEqual([url, 'complete', look]);
        expect(editionsAsked(sites, url)).toEqual([look.split(' ')[0]]);
    };

    await phone.visit('wide.localhost');
    await phone.loading(() => phone.tap('Menu', 'Desktop site'));
    await phone.page.expect(LOOK).toBe(DESKTOP);
    await phone.page.expect('Math.round(visualViewport.width)').toBe(1024);
    expect(editionsAsked(sites, 'http://wide.localhost/')).toEqual(['phone', 'desktop']);

    await follow('#link', 'http://narrow.localhost/linked', PHONE);
    await follow('#hop', 'http://wide.localhost/redirected', DESKTOP);
    await phone.tap('Back');
    await phone.page.expect(`location.host + ${LOOK}`).toBe(`narrow.localhost${PHONE}`);
    await phone.tap('Forward');
    await phone.page.expect(`location.host + ${LOOK}`).toBe(`wide.localhost${DESKTOP}`);
    await expect(phone.control('Reload')).toBeVisible();

    await follow('#sign-in', 'http://narrow.localhost/sign-in', DESKTOP);
    expect(await phone.page.evaluate('setTimeout(close), opener !== null')).toBe(true);
    await expect(phone.addressBar).toHaveValue('wide.localhost');
    await follow('#window', 'http://narrow.localhost/window', PHONE);
    // A form is sent once, even at the price of the wrong edition.
    await follow('#post', 'http://wide.localhost/posted', PHONE);

    await phone.start();
    await phone.visit('wide.localhost/later');
    expect(editionsAsked(sites, 'http://wide.localhost/later')).toEqual(['desktop']);
});

test('a site’s editions share the choice, and one made in incognito stays there', async ({ phone, sites }) => {
    for (const [name, other] of [
        ['m', 'www'],
        ['www', 'm'],
    ]) {
        sites.add(`${name}.paper`, site =>
            site.get('/', c =>
                c.req.header('User-Agent').includes('Mobile') === (name === 'm')
                    ? c.html(`<title>${name}</title>`)
                    : c.redirect(`http://${other}.paper.localhost/`),
            ),
        );
    }
    sites.add('paper', site => site.get('/', c => c.redirect('http://www.paper.localhost/')));
    await phone.tap('Menu', 'Incognito');
    await phone.visit('paper.localhost');
    await expect(phone.addressBar).toHaveValue('m.paper.localhost');
    await phone.loading(() => phone.tap('Menu', 'Desktop site'));
    await expect(phone.addressBar).toHaveValue('www.paper.localhost');
    await phone.loading(() => phone.tap('Menu', 'Desktop site'));
    await expect(phone.addressBar).toHaveValue('m.paper.localhost');
    await phone.loading(() => phone.tap('Menu', 'Desktop site'));
    await expect(phone.addressBar).toHaveValue('www.paper.localhost');

    await phone.panel.getByLabel('From another app').fill('http://www.paper.localhost/');
    await phone.press('Send link');
    await expect(phone.addressBar).toHaveValue('m.paper.localhost');
});
