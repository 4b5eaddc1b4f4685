import type { Phone } from './support/phone';
import { dragBy, NEWS } from './support/tabs';
import { expect, serve, test } from './support/test';

function expectLabels(phone: Phone, role: 'toolbar' | 'dialog') {
    const controls = phone.screen.getByRole(role).locator('[role=button], [role=switch]');
    return expect.poll(() => controls.evaluateAll(all => all.map(each => each.ariaLabel).join()));
}

function handleOf(phone: Phone, name: string) {
    return phone.screen.getByRole('listitem').filter({ hasText: name }).locator('svg').last();
}

test('the toolbar and the menu are put in order, filled, emptied and reset, and always lead to Settings', async ({
    phone,
}) => {
    const rows = phone.screen.getByRole('listitem');
    const removable = phone.control(/^Remove /);

    async function removeAll() {
        await expect(removable.first()).toBeVisible();
        for (let left = await removable.count(); left > 0; left--) {
            await removable.first().click();
            await expect(removable).toHaveCount(left - 1);
        }
    }

    await phone.tap('Menu', 'Settings', 'Toolbar');
    await phone.photograph('toolbar-editor');
    await removeAll();
    for (const name of ['Home', 'New tab', 'Tabs', 'Close tab', 'Incognito', 'Split']) {
        await phone.tap(`Add ${name}`);
        await expect(rows.last()).toHaveText(name);
    }
    await expect(phone.control('Add Forward')).toBeDisabled();
    await dragBy(phone, handleOf(phone, 'Menu'), 0, 120);
    await expect(rows.nth(2)).toHaveText('Menu');
    await phone.tap('Split');
    await phone.photograph('toolbar-editor-row');
    await phone.tap('Move to the top', 'Back', 'Main menu');
    await removeAll();

    await phone.start();
    await expectLabels(phone, 'toolbar').toBe('Split,Home,New tab,Menu,Tabs,Close tab,Incognito');
    await phone.tap('New tab');
    await expect(phone.control('Tabs')).toHaveText('2');
    await phone.tap('Menu');
    await expectLabels(phone, 'dialog').toBe('Close,Settings');
    await phone.tap('Settings', 'Toolbar', 'Reset');
    await expect(rows.first()).toHaveText('Back');
    await phone.tap('Undo');
    await expect(rows.first()).toHaveText('Split');
});

test('the long-press menu follows its editor, and opens, copies and shares links', async ({ phone }) => {
    const market = 'http://news.localhost/market';
    async function choose(action: string) {
        await phone.page.longPress('a[href$=market]');
        await phone.tap(action);
    }

    await phone.tap('Menu', 'Settings', 'Long-press menu', 'Remove Open in incognito');
    await expect(phone.control('Add Open in incognito')).toBeVisible();
    await phone.tap('Copy link', 'Move to the top', 'Back', 'Back');
    await phone.visit('news.localhost');
    await phone.page.longPress('a[href$=market]');
    await expectLabels(phone, 'dialog').toContain('Copy link,Open in new tab,Open in background,Open in split view');
    await phone.tap('Share link');
    await expect(phone.panel.getByText(/The system shows/)).toContainText(market);

    await choose('Open in new tab');
    await phone.page.expect('location.href').toBe(market);
    await phone.tap('Tabs', NEWS);
    await choose('Open in split view');
    await expect(phone.screen.locator('[data-visible=true]')).toHaveCount(2);
    await choose('Copy link');
    await expect(phone.panel.getByLabel('Clipboard')).toHaveValue(market);
    await choose('Open in background');
    await expect(phone.control('Tabs')).toHaveText('4');
    await phone.page.expect('location.pathname').toBe('/');
    await phone.tap('Show');
    await expect(phone.screen.locator('[data-tab]').last()).toHaveAttribute('data-visible', 'true');
});

test('the new tab page’s shortcuts and sections are the user’s to arrange', async ({ phone }) => {
    const tiles = phone.screen.getByRole('link');
    async function addShortcut(address: string, name: string) {
        await phone.fill('Address', address);
        await phone.fill('Name', name);
        await phone.tap('Save');
    }

    await phone.visit('news.localhost');
    await phone.tap('Menu', 'Bookmark this page', 'Home');
    await expect(phone.control(NEWS)).toBeVisible();
    await expect(phone.screen.getByRole('alert')).toHaveCount(0);
    await phone.tap('Add shortcut');
    await addShortcut('javascript:alert(1)', 'Harbour');
    await expect(phone.text('Enter a web address')).toBeVisible();
    await addShortcut('news.localhost', 'Harbour');
    await phone.tap('Add shortcut');
    await addShortcut('http://news.localhost/', '');
    await expect(phone.text('There is a shortcut to this address already.')).toBeVisible();
    await addShortcut('forum.localhost', '');
    await expect(tiles).toHaveText([/Harbour/, /forum\.localhost/]);
    await phone.control('forum.localhost').click({ delay: 800 });
    await phone.tap('Edit');
    await addShortcut('forum.localhost', 'Forum');
    await expect(tiles).toHaveText([/Harbour/, /Forum/]);
    await expect(phone.text('Recent bookmarks')).toBeVisible();
    await expect(phone.text('This week')).toBeVisible();
    await phone.photograph('new-tab-shortcuts');

    await phone.tap('Edit', 'Remove Requests blocked');
    await dragBy(phone, handleOf(phone, 'Harbour'), 0, 60);
    await expect(phone.screen.getByRole('listitem').first()).toContainText('Forum');
    await phone.photograph('new-tab-editor');
    await phone.tap('Remove Forum', 'Undo', 'Back');
    await expect(tiles).toHaveText([/Forum/, /Harbour/]);
    await expect(phone.text('This week')).toHaveCount(0);
    await phone.tap('Forum');
    await phone.page.expect('document.title').toBe('Island Forum');
});

test('the theme, accent, home page and search engine take effect at once', async ({ phone, sites }) => {
    const finder = serve(sites, 'finder', { '/find': 'Results' });
    await phone.tap('Menu', 'Settings', 'Dark', 'Orange', 'Home page');
    await phone.fill('Address, or nothing for the new tab page', 'forum.localhost');
    await phone.tap('Save', 'Search engine', 'DuckDuckGo');
    await expect(phone.control('DuckDuckGo')).toBeChecked();
    await phone.tap('Your own');
    await phone.fill('Search address, with %s for the terms', `${finder}/find`);
    await phone.tap('Save');
    await expect(phone.text('Enter an address such as')).toBeVisible();
    await phone.fill('Search address, with %s for the terms', `${finder}/find?for=%s`);
    await phone.tap('Save', 'Back', 'Back');

    await expect(phone.screen.getByRole('toolbar')).toHaveCSS('background-color', 'rgb(20, 21, 24)');
    await expect(phone.text('Edit')).toHaveCSS('color', 'rgb(240, 140, 74)');
    await phone.visit('fish & chips');
    await phone.page.expect('location.href').toBe(`${finder}/find?for=fish%20%26%20chips`);
    await phone.tap('Home');
    await phone.page.expect('document.title').toBe('Island Forum');
});
