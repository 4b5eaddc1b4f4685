import { readFileSync } from 'node:fs';
import { CHROME } from '../__tests__/library/exports';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

async function importFile(phone: Phone, content: string | Buffer) {
    const choosing = phone.window.waitForEvent('filechooser');
    await phone.tap('Import and export');
    await phone.screen.getByRole('dialog').getByRole('button', { name: 'Import bookmarks' }).click();
    await (await choosing).setFiles({ name: 'file.html', mimeType: 'text/html', buffer: Buffer.from(content) });
}

test('a page is bookmarked in one tap, then edited, moved, found, deleted and brought back', async ({ phone }) => {
    await phone.visit('http://user:secret@forum.localhost/');
    await phone.tap('Menu', 'Bookmark this page');
    await expect(phone.text('Bookmarked')).toBeVisible();
    await phone.tap('Menu');
    await phone.photograph('bookmark-star');
    await phone.tap('Edit bookmark');
    await expect(phone.screen.getByRole('textbox', { name: 'Address', exact: true })).toHaveValue(
        'http://forum.localhost/',
    );

    await phone.fill('Name', 'Harbour gossip');
    await phone.fill('Address', 'javascript:alert(1)');
    await phone.tap('Save');
    await expect(phone.text('Enter a web address')).toBeVisible();
    await phone.photograph('bookmark-edit');
    await phone.tap('Back', 'Cancel');
    await phone.fill('Address', 'news.localhost');
    await phone.tap('Bookmarks', 'New folder');
    await phone.fill('Name', 'Island');
    await phone.tap('Save');
    await expect(phone.control('Island')).toBeVisible();
    await phone.photograph('bookmark-move');
    await phone.tap('Island', 'Save');
    await expect(phone.control('Menu')).toBeVisible();

    await phone.start();
    await phone.tap('Menu', 'Bookmarks');
    await expect(phone.control('Island')).toBeVisible();
    await expect(phone.control('Harbour gossip')).toHaveCount(0);
    await phone.fill('Search bookmarks', 'goss');
    await phone.tap('More for Harbour gossip');
    await phone.photograph('bookmark-choices');
    await phone.press('System Back');
    await phone.fill('Search bookmarks', 'zebra');
    await expect(phone.text('Nothing found')).toBeVisible();

    await phone.tap('Clear search', 'More for Island', 'Delete');
    await expect(phone.text('Folder and 1 bookmark deleted')).toBeVisible();
    await expect(phone.text('No bookmarks yet')).toBeVisible();
    await phone.tap('Undo', 'Island', 'Harbour gossip');
    await expect(phone.addressBar).toHaveValue('news.localhost');
    await phone.tap('Home');
    await expect(phone.control('Harbour gossip')).toBeVisible();
    await phone.photograph('bookmarks-recent');
});

test("another browser's file is imported once, and its export fills a second phone", async ({ phone, secondPhone }) => {
    await phone.tap('Menu', 'Bookmarks');
    await importFile(phone, '<!doctype html><a href="https://a.org/">A saved page</a>');
    await expect(phone.text('It is not a bookmarks file')).toBeVisible();
    await phone.tap('Done');
    await importFile(phone, 'PK\x03\x04\x14\x00');
    await expect(phone.text('It is a ZIP archive')).toBeVisible();
    await phone.tap('Done');

    await importFile(phone, CHROME);
    await expect(phone.text('3 bookmarks imported')).toBeVisible();
    await expect(phone.text('1 was left out')).toBeVisible();
    await phone.photograph('bookmarks-imported');
    await phone.tap('Done');
    await importFile(phone, CHROME);
    await expect(phone.text('No new bookmarks in this file')).toBeVisible();
    const saving = phone.window.waitForEvent('download');
    await phone.tap('Done', 'Import and export', 'Export bookmarks');

    await secondPhone.tap('Menu', 'Bookmarks');
    await importFile(secondPhone, readFileSync(await (await saving).path()));
    await secondPhone.tap('Done', 'Bookmarks bar');
    await expect(secondPhone.control('Tide tables & charts')).toBeVisible();
    await secondPhone.photograph('bookmarks-folder');
    await secondPhone.tap('Recipes');
    await expect(secondPhone.control("Crème brûlée, Anna's way 🍮")).toBeVisible();
});

test('a long list is read as it is scrolled, to its end', async ({ phone }) => {
    const links = Array.from({ length: 160 }, (_, i) => `<DT><A HREF="https://a.example/${i}">Page ${i}</A>`);
    await phone.tap('Menu', 'Bookmarks');
    await importFile(phone, `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL>${links.join('\n')}</DL>`);
    await phone.tap('Done');
    await phone.control('Page 3').hover();
    await expect(async () => {
        await phone.window.mouse.wheel(0, 3000);
        expect(await phone.control('Page 159').count()).toBe(1);
    }).toPass({ intervals: [100] });
    await phone.tap('More for Page 158', 'Delete');
    await expect(phone.control('Page 158')).toHaveCount(0);
    await expect(phone.control('Page 159')).toBeVisible();
});
