import { arrivals, expect, serve, test } from './support/test';

const PIN = '2580';
const BLANK_IN_SWITCHER = 'The app switcher has no picture of it.';

const locked = phone => phone.screen.getByRole('heading', { name: 'Winnow is locked' });
const typePin = (phone, pin) => phone.tap(...pin, 'Enter');
const setGuard = (phone, label) => phone.panel.getByLabel('The phone’s lock').selectOption({ label });

async function turnOn(phone) {
    await phone.tap('Menu', 'Settings', 'App lock', 'Lock Winnow');
    await typePin(phone, PIN);
    await typePin(phone, PIN);
    await expect(phone.control('Lock Winnow')).toBeChecked();
}

async function leaveFor(phone, ...buttons) {
    for (const button of ['Leave the app', ...buttons, 'Return to the app']) {
        await phone.press(button);
    }
}

test('acceptance 9: after two minutes in the background the app is locked, and the right PIN opens it', async ({
    phone,
}) => {
    await phone.tap('Menu', 'Settings');
    await expect(phone.screen.getByLabel('App lock: off')).toBeVisible();
    await phone.photograph('lock-in-settings');
    await phone.tap('App lock');
    await phone.photograph('lock-off');
    await phone.tap('Lock Winnow', '1', '2', '3');
    await expect(phone.control('Enter')).toBeDisabled();
    await phone.photograph('lock-choose');
    await typePin(phone, '4');
    await typePin(phone, '1235');
    await expect(phone.text('The two did not match')).toBeVisible();
    await phone.tap('9', 'Delete digit');
    await typePin(phone, PIN);
    await typePin(phone, PIN);
    await expect(phone.control('Lock Winnow')).toBeChecked();
    await phone.photograph('lock-on');

    await leaveFor(phone, 'Skip 30 s', 'Set 1 h later');
    await expect(phone.control('Change PIN')).toBeVisible();
    await leaveFor(phone, 'Skip 2 min', 'Set 1 h earlier');
    await expect(locked(phone)).toBeVisible();
    await phone.press('Refuse');
    await typePin(phone, '1111');
    await expect(phone.text('Wrong PIN. 4 tries left.')).toBeVisible();
    await phone.photograph('lock-wrong');
    await typePin(phone, PIN);
    await phone.tap('Lock after leaving', 'At once');

    await expect(phone.text('After 1 minute')).toHaveCount(0);
    await leaveFor(phone, 'Rotate');
    await expect(phone.control('Use fingerprint')).toBeInViewport({ ratio: 1 });
    await phone.photograph('lock-landscape');
    await phone.press('Touch the reader');
    await phone.tap('Unlock with fingerprint');
    await expect(phone.control('Unlock with fingerprint')).not.toBeChecked();
    await leaveFor(phone);
    await phone.tap('1');
    await expect(phone.control('Use fingerprint')).toHaveCount(0);
    await expect(phone.panel).not.toContainText('The system asks');
});

test('a page lives on behind the lock, where nothing shows or can be reached', async ({ phone, sites }) => {
    const diary = serve(sites, 'diary', { '/': '<script>ask = () => (answer = prompt("Whose diary?"))</script>' });
    const sent = serve(sites, 'sent', { '/': '<title>Sent</title>' });
    const content = phone.screen.locator('#behind-the-lock');
    await setGuard(phone, 'Screen lock only');
    await turnOn(phone);
    await phone.start();
    await expect(locked(phone)).toBeVisible();
    const spokenOverNothing = await phone.screen.ariaSnapshot();
    await typePin(phone, PIN);
    await phone.visit(diary);
    await phone.tap('Menu');

    await leaveFor(phone, 'Skip 2 min');
    await phone.page.evaluate(() => setTimeout(window.ask));
    await expect(content).toContainText('Whose diary?');
    await phone.window.keyboard.type('intruder');
    for (let i = 0; i < 16; i++) {
        await phone.window.keyboard.press('Tab');
        await expect(content.locator(':focus')).toHaveCount(0);
    }
    await phone.press('System Back');
    await expect(phone.text(BLANK_IN_SWITCHER)).toBeVisible();
    await phone.press('Return to the app');
    expect(await phone.screen.ariaSnapshot()).toBe(spokenOverNothing);
    await expect(content).toHaveCSS('opacity', '0');

    await typePin(phone, PIN);
    await phone.screen.getByRole('dialog').getByRole('textbox').click();
    // The field selects its text one task after it gets the focus.
    await phone.window.evaluate(() => new Promise(resolve => setTimeout(resolve)));
    await phone.window.keyboard.type('mine');
    await phone.tap('OK');
    await expect.poll(() => phone.page.evaluate(() => window.answer)).toBe('mine');

    await phone.press('Leave the app');
    await expect(content).toHaveCSS('opacity', '0');
    await phone.press('Skip 2 min');
    await phone.panel.getByLabel('From another app').fill(sent);
    await phone.press('Send link');
    await phone.press('Return to the app');
    await phone.tap(...PIN);
    expect(arrivals(sites, 'sent')).toEqual([]);
    await phone.loading(() => phone.tap('Enter'));
    expect(await phone.page.evaluate(() => document.title)).toBe('Sent');

    await phone.start();
    await expect(locked(phone)).toBeVisible();
    await expect(content.locator('*')).toHaveCount(0);
    await phone.loading(() => typePin(phone, PIN));
});

test('five wrong PINs bring a wait that outlasts a restart and a changed clock', async ({ phone }) => {
    await turnOn(phone);
    await leaveFor(phone, 'Skip 2 min');
    for (let i = 0; i < 5; i++) {
        await typePin(phone, '1379');
    }
    await expect(phone.text(/Try again in \d+ s/)).toBeVisible();
    await phone.photograph('lock-wait');
    await phone.press('Set 1 h later');
    await phone.start();
    await expect(phone.text(/Try again in \d+ s/)).toBeVisible();
    await expect(phone.control('1')).toBeDisabled();
    await phone.press('Skip 30 s');
    await typePin(phone, PIN);
    await expect(phone.control('Menu')).toBeVisible();
});

test('a forgotten PIN is reset by the screen lock, and changing or removing one needs it', async ({ phone, sites }) => {
    await phone.visit(serve(sites, 'diary', { '/': '<title>Diary</title>' }));
    await turnOn(phone);
    await leaveFor(phone, 'Skip 2 min');
    await phone.press('Refuse');
    await phone.tap('Forgot PIN?');
    await phone.press('Pass the screen lock');
    await expect(phone.text('Choose a PIN')).toBeVisible();
    await leaveFor(phone);
    await phone.tap('Forgot PIN?');
    await phone.press('Pass the screen lock');
    await typePin(phone, '1470');
    await typePin(phone, '1470');

    await phone.tap('Change PIN');
    await typePin(phone, PIN);
    await expect(phone.text('Wrong PIN')).toBeVisible();
    for (const pin of ['1470', '36901', '36901']) {
        await typePin(phone, pin);
    }
    await phone.tap('Lock Winnow', 'Cancel');
    await expect(phone.control('Lock Winnow')).toBeChecked();
    await phone.tap('Lock Winnow');
    await typePin(phone, '36901');
    await expect(phone.control('Lock Winnow')).not.toBeChecked();
    await leaveFor(phone, 'Skip 2 min');
    await phone.tap('Back', 'Back');
    expect(await phone.page.evaluate(() => document.title)).toBe('Diary');
});

test('the app switcher shows nothing of an incognito tab or of their grid', async ({ phone }) => {
    async function expectBlank(isBlank) {
        await phone.press('Leave the app');
        await expect(phone.text(BLANK_IN_SWITCHER)).toHaveCount(Number(isBlank));
        await phone.press('Return to the app');
    }
    await expectBlank(false);
    await phone.tap('Tabs', 'Incognito');
    await expectBlank(true);
    await phone.tap('Back');
    await expectBlank(false);
    await phone.tap('Menu', 'Incognito');
    await expectBlank(true);
    await phone.tap('Menu', 'Settings');
    await expectBlank(true);
});
