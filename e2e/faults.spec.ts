import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { damageTable, fillDisk, freeDisk } from '../dev/host/diskFaults';
import { expect, serve, test } from './support/test';

/** The running app's own connection to its data. */
function databaseOf(phone) {
    return { query: async sql => (await phone.device.run).api.database.query('winnow.db', sql) };
}

function takeErrors(phone, expected: RegExp) {
    expect(phone.errors.splice(0).filter(error => !expected.test(error))).toEqual([]);
}

test('a full disk is named as the cause, and what was typed is saved once there is room', async ({ phone }) => {
    const rules = Array.from({ length: 300 }, (_, i) => `||ads-${i}.example^`).join('\n');
    const editor = phone.screen.getByRole('textbox', { name: 'Custom rules' });
    await phone.tap('Menu', 'Settings', 'Ad blocker', /^Custom rules/);
    await editor.fill(rules);
    await fillDisk(databaseOf(phone));
    await phone.tap('Save');
    await expect(phone.text('That could not be saved: the phone is out of space.')).toBeVisible();
    await phone.photograph('fault-disk-full');

    await freeDisk(databaseOf(phone));
    await phone.tap('Save');
    await expect.poll(() => databaseOf(phone).query('SELECT id FROM customRules')).toHaveLength(300);
    await phone.start();
    await phone.tap('Menu', 'Settings', 'Ad blocker', /^Custom rules/);
    await expect(editor).toHaveValue(rules);
    takeErrors(phone, /disk is full/);
});

test('data from a newer version is left as it is, and a start with no room says so', async ({ phone }) => {
    const path = join(phone.device.folder, 'winnow.db');
    await databaseOf(phone).query('PRAGMA user_version = 999');
    await phone.device.switchOff();
    const newer = readFileSync(path);
    await phone.start();
    await expect(phone.text('Update Winnow to go on')).toBeVisible();
    await expect(phone.control('Start afresh')).toHaveCount(0);
    await phone.photograph('fault-too-new');
    expect(readFileSync(path).equals(newer)).toBe(true);

    await (await phone.device.run).api.database.destroy('winnow.db');
    await fillDisk(databaseOf(phone));
    await phone.tap('Retry');
    await expect(phone.text('The phone is out of space')).toBeVisible();
    await phone.photograph('fault-no-room');
    await freeDisk(databaseOf(phone));
    await phone.tap('Retry');
    await phone.visit('news.localhost');
    takeErrors(phone, /The app could not start|disk is full|no such table/);
});

test('damaged data is never replaced unasked, whether the damage shows at the start or later', async ({ phone }) => {
    const { folder } = phone.device;
    const path = join(folder, 'winnow.db');
    await phone.visit('news.localhost');
    await phone.tap('Menu', 'Bookmark this page');
    await expect.poll(() => databaseOf(phone).query('SELECT id FROM bookmarks')).toHaveLength(1);
    await phone.device.switchOff();
    damageTable(path, 'bookmarks');

    await phone.start();
    await phone.tap('Menu');
    await expect(phone.text('Some of your data is damaged. Restart Winnow to deal with it.')).toBeVisible();
    await phone.start();
    await expect(phone.control('Start afresh')).toBeVisible();
    await phone.photograph('fault-partly-damaged');
    await phone.tap('Carry on');
    await phone.page.expect('location.host').toBe('news.localhost');

    await phone.device.switchOff();
    writeFileSync(path, readFileSync(path).fill(0, 0, 100));
    const damaged = readFileSync(path);
    await phone.start();
    await phone.tap('Start afresh', 'Cancel', 'Retry');
    await expect(phone.text(/^Your data is damaged/)).toBeVisible();
    await phone.photograph('fault-damaged');
    await phone.tap('Start afresh');
    await phone.photograph('fault-afresh');
    await phone.tap('Set it aside and start');
    await expect(phone.text(/rules from 2 lists/)).toBeVisible();
    const setAside = readdirSync(folder).filter(name => name.startsWith('winnow-damaged-'));
    expect(setAside.map(name => readFileSync(join(folder, name)).equals(damaged))).toEqual([true]);
    takeErrors(phone, /malformed|not a database/);
});

const FLOOD = `<script>
    const mega = 'Long '.repeat(200_000);
    const times = (length, act) => Array.from({ length }, act).length;
    let count = 0;
    const send = (method, payload) =>
        winnowBridge.postMessage(JSON.stringify({ channel: 'c' + ++count, id: 1, method, payload }));
    const floods = {
        messages: () => times(5, () => [send('page.icon', location.origin + '/' + count), send('listen', null)]),
        history: () => history.pushState(null, '', '/' + ++count),
        titles: () => (document.title = 'Title ' + ++count),
        downloads: () =>
            times(5, () => Object.assign(document.createElement('a'), { download: 'a', href: 'data:,' + ++count }).click()),
        dialogs: () => prompt(mega, mega),
    };
    const timers = {};
    const begin = name => (timers[name] = setInterval(floods[name], name === 'dialogs' ? 500 : 50));
    const end = name => clearInterval(timers[name]);

    document.title = mega;
    history.replaceState(null, '', '#' + mega.replaceAll(' ', '-'));
    send('page.icon', mega.repeat(5));
    times(250, floods.messages);
    ['messages', 'history', 'titles', 'downloads'].forEach(begin);
</script>`;

test('the app stays usable under a page that floods it in every way', async ({ phone, sites }) => {
    test.slow();
    await phone.enter(serve(sites, 'flood', { '/': FLOOD, '/popup': 'Pop-up' }));
    // The page's offers wait their turn behind its own thousands of messages. Taps get no such patience.
    await expect(phone.text('Download file (1 of 20)')).toBeVisible({ timeout: 90_000 });
    await phone.tap('Cancel all', 'Menu', 'Downloads');
    await expect(phone.text('No downloads yet')).toBeVisible();
    await phone.tap('Back');

    await Promise.all([
        phone.page.evaluate('end("downloads"); times(8, () => open("/popup"))'),
        phone.tap('Menu', 'Settings', 'Back'),
    ]);
    await expect(phone.control('Tabs')).toHaveText('1');
    await phone.page.evaluate('begin("dialogs")');
    await phone.tap('Cancel', 'Silence this site');

    await phone.page.evaluate('["dialogs", "titles"].forEach(end); document.title = "Last " + mega; null');
    await expect
        .poll(() => databaseOf(phone).query('SELECT title FROM tabs'))
        .toEqual([{ title: `Last ${'Long '.repeat(59)}` }]);

    await phone.visit('news.localhost');
    await phone.page.expectShown('.banner').toBe(0);
});
