import { readFileSync } from 'node:fs';
import type { Phone } from './support/phone';
import { arrivals, expect, serve, test } from './support/test';
import { install, script } from './support/userscripts';

const PAGES = { '/tides': '<title>Tides</title>', '/ferry': '<title>Ferry</title>', '/isles': '<title>Isles</title>' };
const OPEN_SYNC = ['Menu', 'Settings', 'Sync and backup'];

async function connect(phone: Phone, ...first: string[]) {
    await phone.tap(...OPEN_SYNC, ...first, 'Connect Google account');
    await expect(phone.text('Up to date')).toBeVisible();
    await phone.tap('Back', 'Back');
}

async function syncNow(phone: Phone, sites) {
    await phone.tap(...OPEN_SYNC);
    const before = arrivals(sites, 'drive').length;
    await phone.tap('Sync now');
    await expect.poll(() => arrivals(sites, 'drive').length).toBeGreaterThan(before);
    await expect(phone.text('Up to date')).toBeVisible();
    await phone.tap('Back', 'Back');
}

async function bookmark(phone: Phone, url: string) {
    await phone.visit(url);
    await phone.tap('Menu', 'Bookmark this page');
}

async function comeBack(phone: Phone) {
    await phone.press('Leave the app');
    await phone.press('Return to the app');
}

async function pickBackup(phone: Phone, content: string | Buffer) {
    const choosing = phone.window.waitForEvent('filechooser');
    await phone.tap('Merge a backup');
    await (
        await choosing
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

test('acceptance 10: a bookmark added on one phone and another deleted on the other leave both the same', async ({
    phone,
    secondPhone,
    sites,
}) => {
    const site = serve(sites, 'pages', PAGES);
    await bookmark(phone, `${site}/tides`);
    await bookmark(phone, `${site}/ferry`);
    expect(arrivals(sites, 'drive')).toEqual([]);
    await connect(phone);
    await connect(secondPhone);

    await bookmark(phone, `${site}/isles`);
    await secondPhone.tap('Menu', 'Bookmarks', 'More for Tides', 'Delete', 'Back');
    for (const each of [phone, secondPhone, phone]) {
        await syncNow(each, sites);
    }
    for (const each of [phone, secondPhone]) {
        await each.tap('Menu', 'Bookmarks');
        await expect(each.control(/^(Tides|Ferry|Isles)$/)).toHaveText([/Ferry/, /Isles/]);
    }
    await phone.tap('Back', ...OPEN_SYNC);
    await expect(phone.text('ann@harbour.example')).toBeVisible();
    await phone.photograph('sync-connected');
    await phone.control('Merge a backup').scrollIntoViewIfNeeded();
    await phone.photograph('sync-connected-end');
});

test('sync waits for the network across a restart, asks to reconnect, reports a full Drive, and disconnects', async ({
    phone,
    sites,
}) => {
    const site = serve(sites, 'pages', PAGES);
    await connect(phone);
    await phone.visit(`${site}/tides`);
    await phone.setNetwork('Offline');
    await phone.tap('Menu', 'Bookmark this page', 'Menu', 'Bookmarks');
    await expect(phone.control('Tides')).toBeVisible();
    await phone.start();
    await phone.tap(...OPEN_SYNC);
    await expect(phone.text('Waiting for the network')).toBeVisible();
    await phone.setNetwork('Wi-Fi');
    await expect(phone.text('1 sent')).toBeVisible();

    async function inAccount(button: string, action: string) {
        await phone.press(button);
        await expect.poll(() => arrivals(sites, 'drive')).toContain(`https://drive.localhost/account/${action}`);
    }
    await inAccount('Withdraw access', 'revoke');
    await comeBack(phone);
    await expect(phone.text('Signed out of Google')).toBeVisible();
    await phone.photograph('sync-reconnect');
    await inAccount('Wipe the app folder', 'wipe');
    await inAccount('Fill Drive', 'fill');
    await phone.tap('Reconnect');
    await expect(phone.text(/Your Google Drive is full/).first()).toBeVisible();
    await phone.photograph('sync-full');

    await phone.tap('Disconnect', 'Stop syncing');
    await expect(phone.control('Connect Google account')).toBeVisible();
    await phone.tap('Back', 'Sync and backup');
    await phone.photograph('sync-disconnected');
    await phone.tap('Back', 'Back', 'Menu', 'Bookmarks');
    await expect(phone.control('Tides')).toBeVisible();
});

test('synced history is cleared on one phone or on all, and a script that arrives waits for review', async ({
    phone,
    secondPhone,
    sites,
}) => {
    const site = serve(sites, 'pages', PAGES);
    await install(phone, sites, script('Tidy', [`match ${site}/*`]));
    await phone.visit(`${site}/tides`);
    await phone.tap('Menu', 'History');
    await expect(phone.control('Tides')).toBeVisible();
    await phone.tap('Back');
    await connect(phone, 'Sync history');
    await connect(secondPhone, 'Sync history');
    await secondPhone.tap('Menu', 'Settings', 'Userscripts');
    await expect(secondPhone.text('Review it before it runs here')).toBeVisible();

    await phone.tap('Menu', 'History', 'Clear history', 'All time');
    await phone.photograph('sync-clear');
    await phone.tap('This device only', 'Back');
    await phone.visit(`${site}/ferry`);
    await syncNow(phone, sites);
    await secondPhone.tap('Back', 'Back');
    await syncNow(secondPhone, sites);
    await secondPhone.tap('Menu', 'History');
    await expect(secondPhone.control('Tides')).toBeVisible();

    await phone.tap('Menu', 'History');
    await expect(phone.control(/^(Tides|Ferry)$/)).toHaveText([/Ferry/]);
    await phone.tap('Clear history', 'All time', 'All devices', 'Back');
    await syncNow(phone, sites);
    await comeBack(secondPhone);
    await expect(secondPhone.text('No history')).toBeVisible();
});

test('a backup reaches a build without Google, and deleting what it brought makes a synced phone ask', async ({
    phone,
    secondPhone,
    sites,
}) => {
    const bookmarks = ['Trips', 'Tides', 'Ferry', 'Isles', 'Maps', 'Inns'].map((title, i) => {
        const place =
            i === 0 ? { parentId: null, url: null } : { parentId: 'Trips', url: `http://pages.localhost/${i}` };
        return { id: title, updatedAt: 1, createdAt: 1, position: i, title, isFolder: i === 0, ...place };
    });
    await phone.tap(...OPEN_SYNC);
    await pickBackup(phone, '<html>');
    await expect(phone.text(/not a Winnow backup/)).toBeVisible();
    await phone.tap('Done');
    await pickBackup(phone, JSON.stringify({ format: 'winnow-sync', version: 1, bookmarks }));
    await expect(phone.text('6 items')).toBeVisible();
    await phone.photograph('backup-merge');
    const saving = phone.window.waitForEvent('download');
    await phone.tap('Merge', 'Save a backup');
    await phone.photograph('backup-save');
    await phone.tap('Save', 'Back', 'Back');

    await secondPhone.start({ without: ['googleClient'] });
    await secondPhone.tap(...OPEN_SYNC);
    await expect(secondPhone.text('This build cannot use Google Drive')).toBeVisible();
    await secondPhone.photograph('sync-unregistered');
    await pickBackup(secondPhone, readFileSync(await (await saving).path()));
    await secondPhone.tap('Merge');
    await expect(secondPhone.text('6 items were added or updated.')).toBeVisible();

    await connect(phone);
    await connect(await secondPhone.start());
    await phone.tap('Menu', 'Bookmarks', 'More for Trips', 'Delete', 'Back');
    await syncNow(phone, sites);
    await comeBack(secondPhone);
    await expect(secondPhone.text(/Sync needs you/)).toBeVisible();
    await secondPhone.tap(...OPEN_SYNC);
    await expect(secondPhone.text('Delete 6 bookmarks here too?')).toBeVisible();
    await secondPhone.photograph('sync-deletion');
    await secondPhone.tap('Keep them');
    await expect(secondPhone.text('6 sent')).toBeVisible();
    await comeBack(phone);
    await phone.tap('Menu', 'Bookmarks', 'Trips');
    await expect(phone.control('Inns')).toBeVisible();
});
