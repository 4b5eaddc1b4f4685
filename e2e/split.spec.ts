import { dragBy, mark, NEWS, openInNewTab } from './support/tabs';
import { expect, test } from './support/test';
import { WebPage } from './support/webPage';

test('two pages share the screen, stacked or side by side, and neither reloads on the way in or out', async ({
    phone,
}) => {
    const [news, forum] = [0, 1].map(i => new WebPage(phone.screen.locator('[data-tab]').nth(i), phone.device));
    const divider = phone.screen.getByRole('slider', { name: 'Divider' });
    await phone.visit('news.localhost');
    await mark(news);
    await openInNewTab(phone, 'http://forum.localhost/');
    await mark(forum);

    await phone.tap('Menu', 'Split');
    await phone.photograph('split-choice');
    await phone.tap(NEWS);
    await expect(phone.addressBar).toHaveValue('news.localhost');
    const [upper, lower] = [await forum.glass.boundingBox(), await news.glass.boundingBox()];
    expect(upper.y + upper.height).toBeLessThan(lower.y);
    await forum.tap('h1');
    await expect(phone.addressBar).toHaveValue('forum.localhost');
    await phone.photograph('split');

    await dragBy(phone, divider, 0, 100);
    await forum.expect('innerHeight').toBeGreaterThan(upper.height + 80);
    await news.expect('innerHeight').toBeLessThan(lower.height - 80);

    await phone.press('Rotate');
    await expect.poll(async () => (await news.glass.boundingBox()).y - (await forum.glass.boundingBox()).y).toBe(0);
    await dragBy(phone, divider, -500, 0);
    await expect(divider).toHaveAttribute('aria-valuenow', '20');
    await phone.photograph('split-landscape');
    await phone.press('Rotate');

    await phone.tap('Close pane: forum.localhost');
    await expect(divider).toHaveCount(0);
    await expect(phone.addressBar).toHaveValue('news.localhost');
    await expect(phone.control('Tabs')).toHaveText('2');
    await news.expect('window.isMarked').toBe(true);
    await forum.expect('window.isMarked').toBe(true);
});

test('a new pane takes the address bar, the split outlasts a killed app, and the menu ends it', async ({ phone }) => {
    await phone.visit('news.localhost');
    await phone.tap('Menu', 'Split', 'New tab');
    await expect(phone.addressBar).toHaveValue('');
    await phone.photograph('split-new-tab');
    await phone.enter('forum.localhost');
    await expect(phone.control('Focus forum.localhost')).toBeChecked();
    await expect(phone.control('Focus news.localhost')).not.toBeChecked();

    await phone.tap('Tabs');
    await expect(phone.control('Island Forum')).toBeVisible();
    await phone.tap('Back');
    await phone.start();
    await expect(phone.control('Focus forum.localhost')).toBeChecked();
    await expect(phone.screen.locator('[data-visible=true]')).toHaveCount(2);

    await phone.tap('Menu');
    await expect(phone.control('Split')).toBeChecked();
    await phone.photograph('menu');
    await phone.tap('Split');
    await expect(phone.screen.locator('[data-visible=true]')).toHaveCount(1);
    await phone.page.expect('document.title').toBe('Island Forum');
});
