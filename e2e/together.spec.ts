import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { define as defineProvider } from '../dev/sites/hosts/ai';
import { addModels, DEMO, expectReplies } from './support/assistant';
import type { Phone } from './support/phone';
import { expectFilesNaming } from './support/privacy';
import { mark } from './support/tabs';
import { arrivals, expect, serve, test } from './support/test';
import { WebPage } from './support/webPage';

/** The page of the newest web view, also once another has the focus. */
async function newestPage(phone: Phone) {
    const tabId = await phone.screen.locator('[data-tab]').last().getAttribute('data-tab');
    return new WebPage(phone.screen.locator(`[data-tab="${tabId}"]`), phone.device);
}

async function openBeside(phone: Phone, url: string) {
    await phone.tap('Menu', 'Split', 'New tab');
    await phone.enter(url);
    await expect(phone.screen.locator('[data-visible=true]')).toHaveCount(2);
    const page = await newestPage(phone);
    await page.expect('[location.origin, document.readyState]').toEqual([new URL(url).origin, 'complete']);
    return page;
}

test('two incognito panes share their cookies, and never the screen with a normal tab', async ({ phone, sites }) => {
    const club = serve(sites, 'club', { '/': '<title>Club</title><a href="/">Door</a>', '/hushed': 'Back room' });
    const divider = phone.screen.getByRole('slider', { name: 'Divider' });
    await phone.visit('forum.localhost');
    const normal = await openBeside(phone, club);
    await normal.evaluate('document.cookie = "member=ann"');

    await normal.longPress('a');
    await phone.loading(() => phone.tap('Open in incognito'));
    await expect(divider).toHaveCount(0);
    expect(await phone.page.evaluate('document.cookie')).toBe('');
    await phone.page.evaluate('document.cookie = "guest=hushed"');
    await phone.tap('Menu', 'Split');
    await expect(phone.control('New tab')).toBeVisible();
    await expect(phone.control('Club')).toHaveCount(0);
    await phone.press('System Back');
    const second = await openBeside(phone, `${club}/hushed`);
    expect(await second.evaluate('document.cookie')).toBe('guest=hushed');

    await phone.tap('Tabs', 'More', 'Close all tabs', 'Back');
    await expect(divider).toHaveCount(0);
    await phone.page.expect('document.cookie').toBe('member=ann');
    await expectFilesNaming(phone, 'hushed').toEqual([]);
});

test('the badge, find and permissions follow the focused pane, and either pane’s dialog is heard', async ({
    phone,
    sites,
}) => {
    await phone.visit('news.localhost');
    const news = await newestPage(phone);
    await openBeside(phone, serve(sites, 'notes', { '/': '<h1>ferry, ferry</h1>' }));
    await expect(phone.control('0 requests blocked')).toBeVisible();

    const answer = news.evaluate('confirm("Stay signed in?")');
    await expect(phone.screen.getByRole('dialog')).toContainText('news.localhost');
    await phone.tap('OK');
    expect(await answer).toBe(true);

    const camera = news.evaluate('navigator.mediaDevices.getUserMedia({ video: true }).then(each => each.active)');
    await phone.tap('Menu', 'Find');
    await phone.fill('Find in page', 'ferry');
    await expect(phone.text('1 of 2')).toBeVisible();
    await phone.tap('Focus news.localhost');
    await expect(phone.text('Allow news.localhost to use your camera?')).toBeVisible();
    await phone.tap('Allow once');
    expect(await camera).toBe(true);
    await expect(phone.control('Close find')).toHaveCount(0);
    await expect(phone.control('5 requests blocked')).toBeVisible();
});

test('the assistant reads only the focused pane, under each built-in prompt', async ({ phone, sites }) => {
    const heard: string[] = [];
    sites.add('ai', site => {
        site.use(async (c, next) => heard.push(JSON.stringify(await c.req.json())) && next());
        defineProvider(site);
    });
    await addModels(phone, DEMO);
    await phone.visit(serve(sites, 'notes', { '/': '<p>The safe’s number is 4417</p>' }));
    await openBeside(phone, 'http://news.localhost');
    await phone.tap('Assistant');
    for (const [i, prompt] of ['Translator', 'Code expert'].entries()) {
        await phone.tap(/^Prompt: /, prompt);
        await phone.fill('Message', 'This page, please');
        await phone.tap('Send');
        await expectReplies(phone, i + 1);
    }
    expect(heard).toEqual([expect.stringMatching(/Translate.*ferry/), expect.stringMatching(/programmer.*ferry/)]);
    expect(heard.join()).not.toContain('4417');
});

test('clearing the open tabs leaves no group’s name behind', async ({ phone }) => {
    await phone.tap('Tabs', 'More', 'New group');
    await phone.fill('Group name', 'Job hunt');
    await phone.tap('Save', 'Back');
    await expectFilesNaming(phone, 'Job hunt').not.toEqual([]);
    await phone.tap('Menu', 'Settings', 'Clear data', 'Clear now', 'Clear');
    await expectFilesNaming(phone, 'Job hunt').toEqual([]);
});

test('the lock covers an incognito download’s sheet, which keeps what was typed', async ({ phone }) => {
    const pin = [...'2580', 'Enter'];
    await phone.panel.getByLabel('The phone’s lock').selectOption({ label: 'Screen lock only' });
    await phone.tap('Menu', 'Settings', 'App lock', 'Lock Winnow', ...pin, ...pin);
    await expect(phone.control('Lock Winnow')).toBeChecked();
    await phone.tap('Back', 'Back', 'Menu', 'Incognito');
    await phone.visit('files.localhost');
    await phone.page.tap('a[href$=pdf]');
    await phone.fill('File name', 'getaway.pdf');

    for (const button of ['Leave the app', 'Skip 2 min', 'Return to the app', 'System Back', 'Return to the app']) {
        await phone.press(button);
    }
    await expect(phone.text('Winnow is locked')).toBeVisible();
    expect(await phone.screen.ariaSnapshot()).not.toMatch(/getaway|Download|files\.localhost/);
    await phone.tap(...pin, 'Download');
    await expect(phone.text('Saved getaway.pdf')).toBeVisible();

    await phone.tap('Tabs', 'More', 'Close all tabs', 'Back', 'Menu', 'Downloads');
    await expect(phone.text('No downloads yet')).toBeVisible();
    expect(readdirSync(join(phone.device.folder, 'shared/Downloads'))).toEqual(['getaway.pdf']);
    await expectFilesNaming(phone, 'getaway', { except: /^shared/ }).toEqual([]);
});

test('bookmarks that are imported while a sync runs all reach the other phone, once', async ({
    phone,
    secondPhone,
}) => {
    const count = 3000;
    const links = Array.from({ length: count }, (_, i) => `<DT><A HREF="https://a.example/${i}">Page ${i}</A>`);
    const file = `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><H3>Charts</H3><DL>${links.join('\n')}</DL></DL>`;
    const connect = async (each: Phone) => {
        await each.tap('Menu', 'Settings', 'Sync and backup', 'Connect Google account');
        await expect(each.text('Up to date')).toBeVisible();
        await each.tap('Back', 'Back', 'Menu', 'Bookmarks', 'Import and export');
    };
    await connect(phone);
    const choosing = phone.window.waitForEvent('filechooser');
    await phone.screen.getByRole('dialog').getByRole('button', { name: 'Import bookmarks' }).click();
    await (await choosing).setFiles({ name: 'file.html', mimeType: 'text/html', buffer: Buffer.from(file) });
    // Each return to the app begins a sync.
    do {
        await phone.press('Leave the app');
        await phone.press('Return to the app');
    } while (!(await phone.text('3,000 bookmarks imported').isVisible()));
    await phone.tap('Done', 'Back', 'Menu', 'Settings', 'Sync and backup', 'Sync now');
    await expect(phone.text('Up to date')).toBeVisible();

    await connect(secondPhone);
    const saving = secondPhone.window.waitForEvent('download');
    await secondPhone.tap('Export bookmarks');
    const exported = Buffer.concat(await (await (await saving).createReadStream()).toArray()).toString();
    expect(exported.match(/Charts|Page \d+|<\/DL>/g)).toEqual([
        'Charts',
        ...links.map((_, i) => `Page ${i}`),
        '</DL>',
        '</DL>',
    ]);
});

test('no request slips through while a list is updated under a loading page', async ({ phone, sites }) => {
    const filler = Array.from({ length: 20_000 }, (_, i) => `||filler-${i}.example^`).join('\n');
    let rules = '||always.localhost^\n||before.localhost^';
    sites.add('rules', site => site.get('/list.txt', c => c.text(`! Title: Island ads\n${rules}`)));
    ['always', 'before', 'after'].forEach(name => serve(sites, name, { '/a.txt': '' }));
    const busy = `<p class="promo">Offer</p><script>
        (async () => {
            for (window.rounds = 0; ; rounds++) {
                const names = ['always', 'before', 'after'];
                const asked = names.map(name => fetch('//' + name + '.localhost/a.txt?' + rounds, { mode: 'no-cors' }));
                const results = await Promise.allSettled(asked);
                window.reached = names.filter((_, i) => results[i].value);
            }
        })();
    </script>`;
    await phone.subscribe('rules.localhost/list.txt');
    await phone.visit(serve(sites, 'busy', { '/': busy }));
    const page = await newestPage(phone);
    await page.expect('reached').toEqual(['after']);
    await mark(page);

    rules = `${filler}\n||always.localhost^\n||after.localhost^\nbusy.localhost##.promo`;
    await phone.tap('Menu', 'Settings', 'Ad blocker', 'Update now', 'Back', 'Back');
    await page.expect('[reached, isMarked]').toEqual([['before'], true]);
    await page.expectShown('.promo').toBe(0);
    expect(arrivals(sites, 'always')).toEqual([]);
});
