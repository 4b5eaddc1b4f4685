import { expect, test } from './support/test';

async function holdUp(phone, text) {
    await phone.panel.getByLabel('Text of a QR code').fill(text);
    await phone.press('Hold up the code');
}

test('acceptance 11: a scanned link opens in a new tab', async ({ phone }) => {
    await phone.visit('forum.localhost');
    const first = await phone.page.glass.getAttribute('data-tab');
    await phone.tap('Menu', 'Scan QR', 'Turn the torch on');
    await expect(phone.control('Turn the torch off')).toBeVisible();
    await phone.photograph('scanner');
    await holdUp(phone, 'HTTP://bank.example@NEWS.localhost/market');
    await expect(phone.text('HTTP://bank.example@NEWS.localhost/market')).toBeVisible();
    await expect(phone.text(/^news\.localhost$/)).toBeVisible();
    await phone.photograph('scanner-link');
    await phone.loading(() => phone.tap('Open'));
    expect(await phone.page.evaluate('location.host + location.pathname')).toBe('news.localhost/market');
    await expect(phone.screen.locator(`[data-tab="${first}"]`)).toHaveAttribute('data-visible', 'false');
});

test('a refused or busy camera says what to do, and a code that is no web link can only be copied', async ({
    phone,
}) => {
    await phone.panel.getByLabel('camera', { exact: true }).uncheck();
    await phone.tap('Scan QR');
    await expect(phone.text('Winnow may not use your camera')).toBeVisible();
    await phone.photograph('scanner-denied');
    await phone.tap('Open system settings');
    await expect(phone.panel).toContainText('The system shows: The app’s permissions');
    await phone.press('Leave the app');
    await phone.panel.getByLabel('camera', { exact: true }).check();
    await phone.panel.getByLabel('In use elsewhere').check();
    await phone.press('Return to the app');
    await expect(phone.text('The camera did not start')).toBeVisible();
    await phone.panel.getByLabel('In use elsewhere').uncheck();
    await phone.tap('Retry');

    for (const text of ['javascript:alert(1)', 'WIFI:S:Café 港;T:WPA;P:low-tide;;']) {
        await holdUp(phone, text);
        await expect(phone.text(text)).toBeVisible();
        await expect(phone.control('Open')).toHaveCount(0);
        await phone.photograph('scanner-text');
        await phone.tap('Copy');
        await expect(phone.panel.getByLabel('Clipboard')).toHaveValue(text);
        await phone.press('Take it away');
        await phone.tap('Scan another');
    }
});
