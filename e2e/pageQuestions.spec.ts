import { arrivals, expect, serve, test } from './support/test';

test('a page’s dialogs name their frame, give their answers back, and can be silenced', async ({ phone, sites }) => {
    serve(sites, 'widget', { '/': 'A widget' });
    serve(sites, 'chatty', {
        '/': `<button onclick="onbeforeunload = event => event.preventDefault()">Edit</button>
              <a href="http://forum.localhost/">Away</a><iframe src="http://widget.localhost/"></iframe>`,
    });
    await phone.visit('chatty.localhost');
    const page = await phone.page.tab();
    const ask = async expression => (await page.session.send('Runtime.evaluate', { expression })).result.value;

    const boat = ask('prompt("Which boat?", "Puffin")');
    await expect(phone.text('chatty.localhost says')).toBeVisible();
    await expect(phone.control('Silence this site')).toHaveCount(0);
    await phone.photograph('dialog-prompt');
    await phone.fill('Your answer', ' Skua ');
    await phone.tap('OK');
    expect(await boat).toBe(' Skua ');

    const sure = phone.page.frame('http://widget.localhost').evaluate('confirm("Are you sure? ".repeat(5000))');
    await expect(phone.text('widget.localhost says')).toBeVisible();
    await expect(phone.control('Silence this site')).toBeInViewport();
    await phone.photograph('dialog-long');
    await phone.press('System Back');
    expect(await sure).toBe(false);

    await phone.page.tap('button');
    await phone.page.tap('a');
    await expect(phone.text('Leave chatty.localhost?')).toBeVisible();
    await phone.tap('Stay');

    const flood = ask('for (let i = 0; i < 50; i++) alert(i); "over"');
    await phone.tap('Silence this site');
    expect(await flood).toBe('over');
    await phone.reload();
    expect(await ask('confirm("Again?")')).toBe(false);
    expect(arrivals(sites, 'forum')).toEqual([]);

    await phone.visit('forum.localhost');
    const hello = ask('confirm("Hello")');
    await phone.tap('OK');
    expect(await hello).toBe(true);

    await phone.tap('Menu', 'Incognito');
    await expect(phone.addressBar).toHaveValue('');
    expect(await ask('confirm("From a tab that is out of sight")')).toBe(false);
});

test('a server’s demand for a password is put to the user, unless it comes from another site', async ({
    phone,
    sites,
}) => {
    async function signIn(password) {
        await phone.fill('User name', 'erlend');
        await phone.screen.getByLabel('Password').fill(password);
        await phone.tap('Sign in');
    }

    serve(sites, 'blog', { '/': '<iframe src="http://office.localhost/berths"></iframe>' });
    await phone.visit('blog.localhost');
    expect(arrivals(sites, 'office')).toEqual(['http://office.localhost/berths']);
    await expect(phone.screen.getByRole('dialog')).toHaveCount(0);

    await phone.enter('office.localhost/berths');
    await expect(phone.text('others on the network could read your password')).toBeVisible();
    await signIn('wrong');
    await expect(phone.text('were not accepted')).toBeVisible();
    await expect(phone.screen.getByLabel('User name')).toHaveValue('erlend');
    await phone.photograph('sign-in');
    await phone.tap('Cancel');
    await phone.page.expect('document.body.innerText').toBe('Unauthorized');

    await phone.enter('https://office.localhost/berths');
    await expect(phone.text('Sign in to office.localhost')).toBeVisible();
    await expect(phone.text(/could read your password|not accepted/)).toHaveCount(0);
    await signIn('slack-water');
    await phone.page.expect('document.title').toBe('Berths');
});

test('the lock is closed only for a verified page, and a bad certificate takes two taps to pass', async ({
    phone,
    sites,
}) => {
    sites.add('slow', site => site.get('/', () => new Promise(() => {})));
    serve(sites, 'shop', {
        '/': '<img src="https://untrusted.localhost/pixel"><a href="https://untrusted.localhost/">Cam</a>',
    });
    await phone.panel.getByLabel('From another app').fill('https://slow.localhost/');
    await phone.press('Send link');
    await expect(phone.addressBar).toHaveValue('slow.localhost');
    await expect(phone.control(/connection/i)).toHaveCount(0);

    await phone.visit('http://office.localhost');
    await phone.tap('Connection is not secure');
    await expect(phone.text('Anyone on the network can read')).toBeVisible();
    await phone.photograph('connection');
    await phone.press('System Back');

    await phone.visit('https://shop.localhost');
    await expect(phone.control('Secure connection')).toBeVisible();
    await phone.page.tap('a');
    await expect(phone.text('This connection is not private')).toBeVisible();
    await expect(phone.addressBar).toHaveValue('untrusted.localhost');
    await expect(phone.control('Secure connection')).toHaveCount(0);
    await phone.photograph('certificate');
    await phone.tap('Back');
    await expect(phone.addressBar).toHaveValue('shop.localhost');
    await expect(phone.control('Secure connection')).toBeVisible();
    expect(arrivals(sites, 'untrusted')).toEqual([]);

    await phone.tap('Menu', 'Incognito');
    await phone.enter('https://untrusted.localhost');
    await phone.tap('Go on anyway');
    await phone.photograph('certificate-question');
    await phone.loading(() => phone.tap('Accept the risk'));
    await phone.page.expect('document.title').toBe('Pier webcam');
    await expect(phone.control('Connection is not verified')).toBeVisible();

    await phone.panel.getByLabel('From another app').fill('https://untrusted.localhost/');
    await phone.press('Send link');
    await expect(phone.control('Go on anyway')).toBeVisible();
});

test('another app gets a link only after a tap and a question, and never a component', async ({ phone, sites }) => {
    const systemShows = phone.panel.getByText('The system shows');
    serve(sites, 'links', {
        '/': `<style>a { display: block; padding: 12px }</style>
              <a id="mail" href="mailto:ann@example.org?subject=Hi">Mail</a>
              <a id="call" href="tel:+441632960123">Call</a>
              <a id="map" href="intent:58.98,-2.96#Intent;scheme=geo;package=org.maps;component=org.maps/.Secret;S.a=b;end">Map</a>
              <a id="file" href="intent:///sdcard/x#Intent;scheme=file;end">File</a>
              <a id="unknown" href="tides://today">Tides</a>
              <a id="fallback" href="intent://x#Intent;scheme=tides;S.browser_fallback_url=http%3A%2F%2Fforum.localhost%2F;end">App</a>
              <script>onload = () => (location = 'tel:0900')</script>`,
    });
    await phone.visit('links.localhost');
    await phone.page.tap('#file');
    await phone.page.tap('#mail');
    await expect(phone.screen.getByRole('dialog')).toContainText('Write an email?links.localhost');
    await phone.photograph('other-app');
    await phone.tap('Cancel');
    await expect(systemShows).toHaveCount(0);

    await phone.page.tap('#map');
    await phone.tap('Open');
    await expect(systemShows).toHaveText('The system shows: org.maps with geo:58.98,-2.96');

    await phone.page.tap('#call');
    await phone.tap('Open');
    await expect(systemShows).toContainText('tel:+441632960123');

    await phone.page.tap('#unknown');
    await phone.tap('Open');
    await expect(phone.text('No app on this phone can open that link.')).toBeVisible();
    await phone.page.tap('#fallback');
    await phone.tap('Open');
    await expect(phone.addressBar).toHaveValue('forum.localhost');
});
