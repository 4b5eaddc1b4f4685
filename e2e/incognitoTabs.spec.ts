import type { Phone } from './support/phone';
import { expectGrid, NEWS } from './support/tabs';
import { expect, test } from './support/test';

const WHO = 'document.querySelector("#who").textContent';
const STORED_TABS = 'SELECT id FROM tabs UNION SELECT tabId FROM tabStates UNION SELECT tabId FROM tabThumbnails';

async function signIn(phone: Phone) {
    await phone.page.type('[name=user]', 'ann');
    await phone.page.type('[name=password]', 'low-tide');
    await phone.loading(() => phone.page.tap('button'));
    await phone.page.expect(WHO).toBe('Signed in as ann');
}

test('acceptance 8: an incognito sign-in ends with its last tab, and leaves no history', async ({ phone }) => {
    const toolbar = phone.screen.getByRole('toolbar');
    await phone.visit('news.localhost');
    const usualColor = await toolbar.evaluate(bar => getComputedStyle(bar).backgroundColor);
    await phone.tap('Menu', 'Incognito');
    await expect(phone.screen.getByRole('heading', { name: 'Incognito' })).toBeVisible();
    await expect(toolbar).not.toHaveCSS('background-color', usualColor);
    await phone.photograph('incognito-new-tab');
    await phone.visit('forum.localhost');
    await expect(phone.panel.getByText('The keyboard is not learning.')).toBeVisible();
    await signIn(phone);
    await phone.photograph('incognito-page');
    await phone.tap('Tabs', 'New incognito tab');
    await phone.visit('forum.localhost');
    await phone.page.expect(WHO).toBe('Signed in as ann');

    await phone.tap('Tabs');
    await expect(phone.control('Island Forum').locator('img[src^="data:image/jpeg"]')).toHaveCount(2);
    await phone.photograph('incognito-tabs');
    expect(await (await phone.device.run).api.database.query('winnow.db', STORED_TABS)).toHaveLength(1);
    await phone.tap('More', 'Close all tabs');
    await expect(phone.text('No incognito tabs')).toBeVisible();
    await expect(phone.control('Undo')).toHaveCount(0);
    await phone.tap('Tabs');
    await expectGrid(phone).toEqual([NEWS]);

    await phone.tap('Back', 'Menu', 'Incognito');
    await phone.visit('forum.localhost');
    await phone.page.expect(WHO).toBe('Signed out');

    await phone.start();
    await expect(phone.control('Tabs')).toHaveText('1');
    await phone.tap('Menu', 'History');
    await expect(phone.control(NEWS)).toBeVisible();
    await expect(phone.text('forum')).toHaveCount(0);
});

test('where the web view cannot isolate, no route opens an incognito tab', async ({ phone }) => {
    const refusal = phone.text('Incognito cannot be kept apart on this phone');
    await phone.start({ without: ['profiles'] });
    await phone.visit('news.localhost');
    await phone.tap('Menu', 'Incognito');
    await expect(refusal).toBeVisible();
    await phone.page.longPress('a[href$=market]');
    await phone.tap('Open in incognito', 'Tabs', 'Incognito');
    await phone.control('New incognito tab').first().click();
    await expect(refusal).toBeVisible();
    await expect(phone.text('No incognito tabs')).toBeVisible();
    await phone.photograph('incognito-refused');
    await expect(phone.screen.locator('[data-tab]')).toHaveCount(1);
});
