import { changeSite, expectAt, headersOf } from './support/privacy';
import { openInNewTab } from './support/tabs';
import { arrivals, expect, serve, test } from './support/test';
import { WebPage } from './support/webPage';

const film = (page, wanted = 'video') =>
    page.evaluate(`window.outcome = null; void navigator.mediaDevices.getUserMedia({ ${wanted}: true })
        .then(() => 'granted', error => error.name).then(result => (outcome = result))`);

test('acceptance 12: a site whose camera is blocked is refused with no prompt', async ({ phone, sites }) => {
    const question = phone.screen.getByRole('dialog');
    serve(sites, 'widget', { '/': 'Widget' });
    const call = serve(sites, 'call', {
        '/': '<iframe src="http://widget.localhost/" allow="camera; microphone"></iframe>',
    });
    const widget = () => phone.page.frame('http://widget.localhost');
    await phone.tap('Menu', 'Site settings');
    await expect(phone.text('No site has settings of its own')).toBeVisible();
    await phone.photograph('sites-empty');
    await phone.tap('Back');
    await phone.visit(call);
    await phone.tap(/requests? blocked/, 'Site settings', 'Camera', 'Block');
    await phone.photograph('site-settings');

    await phone.start();
    await expectAt(phone, `${call}/`);
    for (const page of [phone.page, widget()]) {
        await film(page);
        await page.expect('outcome').toBe('NotAllowedError');
        await expect(question).toHaveCount(0);
    }

    await film(widget(), 'audio');
    await expect(question).toContainText('Allow widget.localhost to use your microphone?');
    await phone.tap('Block');
    await film(phone.page, 'audio');
    await phone.tap('Always');
    await phone.page.expect('outcome').toBe('granted');
    await film(phone.page, 'audio');
    await phone.page.expect('outcome').toBe('granted');

    await phone.panel.getByRole('checkbox', { name: 'microphone' }).uncheck();
    await film(phone.page, 'audio');
    await phone.page.expect('outcome').toBe('NotAllowedError');
    await phone.tap('Open system settings');
    await expect(phone.panel.getByText('The app’s permissions')).toBeVisible();
    await phone.panel.getByRole('checkbox', { name: 'microphone' }).check();

    await phone.tap('Menu', 'Incognito');
    await phone.visit(call);
    await film(phone.page, 'audio');
    await phone.tap('Block', 'Menu', 'Site settings');
    await phone.photograph('site-settings-incognito');
    await phone.tap('All sites');
    await expect(phone.text('Camera: Block · Microphone: Allow')).toBeVisible();
    await phone.photograph('sites');
    await phone.tap('http://call.localhost', 'Reset to defaults', 'Back');
    await expect(phone.control('http://widget.localhost')).toBeVisible();
    await expect(phone.control('http://call.localhost')).toHaveCount(0);
});

test('a tab that is out of sight gets the microphone only once it is back in view', async ({ phone, sites }) => {
    await phone.visit(serve(sites, 'call', { '/': '<title>Call</title>' }));
    const call = new WebPage(phone.screen.locator('[data-tab]').first(), phone.device);
    await film(call, 'audio');
    await phone.tap('Always');
    await call.expect('outcome').toBe('granted');

    await openInNewTab(phone, 'http://forum.localhost/');
    await film(call, 'audio');
    await phone.reload();
    expect(await call.evaluate('outcome')).toBeNull();
    await phone.tap('Tabs', 'Call');
    await call.expect('outcome').toBe('granted');
});

test('a withheld pop-up is offered in a bar, and opens as a visit from another site', async ({ phone, sites }) => {
    serve(sites, 'prize', { '/*': 'Prize' });
    const eager = serve(sites, 'eager', { '/': '<h1>Eager</h1><script>open("http://prize.localhost/won")</script>' });
    await phone.visit(eager);
    await expect(phone.text('Pop-up blocked')).toBeVisible();
    await phone.photograph('popup-bar');
    expect(arrivals(sites, 'prize')).toEqual([]);
    await phone.tap('Open');
    await expectAt(phone, 'http://prize.localhost/won');
    expect(headersOf(sites, 'http://prize.localhost/won')).toMatchObject([{ 'sec-fetch-site': 'cross-site' }]);
    await phone.tap('Back');
    await expect(phone.control('Tabs')).toHaveText('1');
    await expect(phone.text('Pop-up blocked')).toHaveCount(0);

    await changeSite(phone, 'Pop-ups', 'Allow');
    await expectAt(phone, 'http://prize.localhost/won');
    await expect(phone.control('Tabs')).toHaveText('2');
});
