import { etag } from 'hono/etag';
import { Phone } from './support/phone';
import { arrivals, expect, serve, test } from './support/test';

const TO_BLOCKER = ['Menu', 'Settings', 'Ad blocker'];

test('a list is updated after four days on Wi-Fi, keeps its rules through a failure, and can be removed', async ({
    phone,
    sites,
}) => {
    let text = '! Title: Island ads\n||old.localhost^\n||other.localhost^$nonsense';
    sites.add('rules', site => site.get('/list.txt', etag(), c => c.text(text)));
    await phone.subscribe('rules.localhost/list.txt');
    await phone.tap(...TO_BLOCKER);
    await expect(phone.text('1 rule · updated')).toBeVisible();

    text += '\n||new.localhost^';
    await phone.setNetwork('Cellular');
    for (let day = 0; day < 4; day++) {
        await phone.press('Skip 1 day');
    }
    await phone.tap('Island ads');
    await expect(phone.text('1 rule · updated 4 days ago')).toBeVisible();
    expect(arrivals(sites, 'rules')).toHaveLength(1);
    await phone.setNetwork('Wi-Fi');
    await expect(phone.text('2 in use · 1 skipped')).toBeVisible();
    await expect(phone.text('http://rules.localhost/list.txt')).toBeVisible();
    await phone.tap('Skipped rules');
    await expect(phone.text('||other.localhost^$nonsense')).toBeVisible();
    await phone.photograph('list-skipped');
    await phone.press('System Back');

    text = '<!doctype html><h1>Sign in to Ferry Wi-Fi</h1>';
    await phone.tap('Update this list');
    await expect(phone.text('not a filter list')).toBeVisible();
    await phone.photograph('list-failed');
    await phone.tap('Back', 'Update now');
    await expect(phone.text('1 list could not be updated')).toBeVisible();
    await expect(phone.text(/Update failed \d+ \w+ · using saved rules/)).toBeVisible();

    await phone.tap('Test an address');
    await phone.fill('Address', 'new.localhost/a.js');
    await expect(phone.text('This rule blocks it')).toBeVisible();
    await expect(phone.text('Island ads')).toBeVisible();
    await phone.photograph('address-test');
    await phone.tap('Back', 'Island ads', 'Remove list', 'Remove', 'Test an address');
    await phone.fill('Address', 'new.localhost/a.js');
    await expect(phone.text('No rule matches it')).toBeVisible();
    expect(arrivals(sites, 'new')).toEqual([]);
});

test('a first fetch that failed is made again when the network returns', async ({ page, host, sites }) => {
    sites.add('lists', site => site.get('*', c => c.text('Busy', 503)));
    const phone = await new Phone(page, host, 1).start();
    await phone.setNetwork('Offline');
    await phone.tap(...TO_BLOCKER);
    await expect(phone.text(/Download failed .* will try again/)).toBeVisible();
    await expect(phone.text(/rules from 1 list/)).toBeVisible();

    await phone.tap('More lists', 'Add AdGuard Mobile Ads');
    await expect(phone.text('The list could not be downloaded')).toBeVisible();
    await phone.photograph('catalogue');
    await phone.tap('Back');

    serve(sites, 'lists', { '/demo.txt': '||ads.localhost^' });
    await phone.setNetwork('Cellular');
    await expect(phone.text(/rules from 2 lists/)).toBeVisible();
    expect(phone.errors).toEqual([]);
});

test('a subscribe link adds its list only after a question', async ({ phone, sites }) => {
    const list = `${serve(sites, 'rules', { '/list.txt': '##.promo' })}/list.txt`;
    const link = `abp:subscribe?location=${encodeURIComponent(list)}&title=EasyList`;
    await phone.visit(serve(sites, 'site', { '/': `<p class="promo">Ad</p><a href="${link}">Subscribe</a>` }));
    await phone.page.tap('a');
    await expect(phone.text('Add a filter list from rules.localhost?')).toBeVisible();
    await phone.photograph('subscribe');
    await phone.tap('Cancel');
    expect(arrivals(sites, 'rules')).toEqual([]);

    await phone.page.tap('a');
    await phone.tap('Add list');
    await expect(phone.text('List added')).toBeVisible();
    await phone.reload();
    await phone.page.expectShown('.promo').toBe(0);
});

test('acceptance 3: a custom rule hides its elements, and an invalid one shows a line error', async ({
    phone,
    sites,
}) => {
    await phone.visit(serve(sites, 'site', { '/': '<p class="banner">Ad</p><p>Story</p>' }));
    await phone.page.expectShown('p').toBe(2);
    await phone.tap('0 requests blocked', 'Ad blocker', 'Custom rules');
    await phone.photograph('rules-empty');
    await phone.fill('Custom rules', '! Banners, wherever they are and however long the line\n##.banner\n##[');
    await expect(phone.control('Line 3: The selector is not valid.')).toBeVisible();
    await phone.photograph('rules-error');
    await phone.tap('Back');
    await expect(phone.text('Discard your changes?')).toBeVisible();
    await phone.tap('Cancel', 'Save');
    await expect(phone.text('Rules saved')).toBeVisible();
    await phone.tap('Back');
    await phone.text('1 error').scrollIntoViewIfNeeded();
    await phone.photograph('blocker-rules');
    await phone.tap('Back');
    await phone.reload();
    await phone.page.expectShown('.banner').toBe(0);
    await phone.page.expectShown('p').toBe(1);
});

test('thousands of rules are edited a part at a time, and an error leads to its line', async ({ phone, context }) => {
    const rules = Array.from({ length: 5000 }, (_, i) => (i === 4321 ? '##[' : `||host${i}.example^`));
    const editor = phone.screen.getByRole('textbox', { name: 'Custom rules' });
    await phone.tap(...TO_BLOCKER, 'Custom rules');
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await editor.evaluate((_, text) => navigator.clipboard.writeText(text), rules.join('\n'));
    await editor.press('ControlOrMeta+V');
    await expect(phone.text('Lines 1 to 400')).toBeVisible();
    await phone.tap(/^Line 4322:/);
    await expect(phone.text(/^4322$/)).toBeInViewport();
    await phone.photograph('rules-long');
    await editor.fill((await editor.inputValue()).replace('##[', '##.mended'));
    await phone.tap('Save');
    await expect(phone.text('Rules saved')).toBeVisible();
    await phone.start();
    await phone.tap(...TO_BLOCKER);
    await expect(phone.text(/^5,000 rules$/)).toBeVisible();
});

test('an allowed site shows its ads until it is taken off the list, and the global switch frees all', async ({
    phone,
}) => {
    await phone.visit('news.localhost');
    await phone.tap('5 requests blocked', 'Ad blocker', 'Allowed sites');
    await phone.photograph('allowed-empty');
    await phone.tap('Allow a site');
    await phone.fill('Site address', 'not a site');
    await phone.tap('Add');
    await expect(phone.text('Enter a web address')).toBeVisible();
    await phone.fill('Site address', 'news.localhost/any/page');
    await phone.tap('Add', 'Allow a site');
    await phone.fill('Site address', 'shop.example');
    await phone.tap('Add');
    await expect(phone.control('Remove www.shop.example')).toBeVisible();
    await phone.photograph('allowed');
    await phone.tap('Back', 'Back');
    await phone.reload();
    await phone.page.expectShown('iframe, .banner').toBe(4);

    await phone.tap('0 requests blocked', 'Ad blocker', 'Allowed sites', 'Remove news.localhost', 'Back');
    await expect(phone.text('2 sites')).toBeVisible();
    await phone.tap('Back');
    await phone.reload();
    await phone.page.expectShown('iframe, .banner').toBe(0);

    await phone.tap('5 requests blocked', 'Ad blocker', 'Block ads and trackers');
    await expect(phone.text('Switched off for all sites')).toBeVisible();
    await phone.tap('Back');
    await phone.reload();
    await phone.page.expectShown('iframe, .banner').toBe(4);
});
