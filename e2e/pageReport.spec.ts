import { arrivals, expect, serve, test } from './support/test';
import { troubleshoot } from './support/troubleshoot';

const BADGE = /^\d+ requests? blocked$/;

test('the report names each host’s rule and list, and one tap allows or blocks on this site only', async ({
    phone,
    sites,
}) => {
    await phone.visit('news.localhost');
    await phone.tap('5 requests blocked');
    await expect(phone.text('||ads.localhost^')).toBeVisible();
    await expect(phone.text('Demo list')).toHaveCount(3);
    await expect(phone.screen.getByLabel('Hidden: 2')).toBeVisible();
    await phone.loading(() => phone.tap('Allow ads.localhost'));
    await phone.page.expectShown('iframe').toBe(2);
    await phone.photograph('report-allowed');

    await phone.tap('All requests');
    await expect(phone.text('@@||ads.localhost^$important,domain=news.localhost')).toBeVisible();
    await phone.photograph('requests');
    await phone.tap('Addresses');
    await phone.photograph('requests-addresses');
    await phone.fill('Search requests', 'pictures');
    await phone.tap('Block news.localhost/pictures/0');
    await expect(phone.control('Allow news.localhost/pictures/0')).toBeVisible();
    await phone.tap('Undo');
    await expect(phone.control('Block news.localhost/pictures/0')).toBeVisible();
    await phone.tap('Back');

    await phone.visit(serve(sites, 'other', { '/': '<script src="http://ads.localhost/sticky.js?other"></script>' }));
    await expect(phone.control('1 request blocked')).toBeVisible();
    expect(arrivals(sites, 'ads').join()).not.toContain('other');
});

test('the week’s count outlives a restart, leaves out incognito, and forgets after seven days', async ({ phone }) => {
    await phone.visit('news.localhost');
    await phone.tap('Menu', 'Incognito');
    await phone.visit('news.localhost');
    await phone.tap('5 requests blocked', 'Allow ads.localhost');
    await expect(phone.text('Keep this beyond incognito?')).toBeVisible();
    await phone.tap('Cancel', 'Ad blocker');
    await expect(phone.text(/^No rules$/)).toBeVisible();
    await phone.press('Skip 1 day');
    await phone.tap('Back');

    await phone.start();
    await expect(phone.control('5 requests blocked')).toBeVisible();
    await phone.tap('Home');
    await expect(phone.text('10 requests blocked')).toBeVisible();
    await phone.photograph('weekly-count');
    await phone.press('Leave the app');
    for (let day = 0; day < 7; day++) {
        await phone.press('Skip 1 day');
    }
    await phone.press('Return to the app');
    await expect(phone.text('This week')).toHaveCount(0);
});

async function openBrokenShop(phone, sites) {
    const hosts = ['a', 'b', 'basket', 'c', 'd'];
    const rules = [...hosts, 'payment'].map(host => `||${host}.localhost^`);
    rules.push('##.advert', '##.offer', 'shop.localhost##+js(set, isShut, true)');
    serve(sites, 'rules', { '/list.txt': rules.join('\n') });
    await phone.subscribe('rules.localhost/list.txt');
    serve(sites, 'basket', { '/a.js': `document.write('<script src="http://payment.localhost/a.js"></script>')` });
    serve(sites, 'payment', { '/a.js': 'canPay = true' });
    const scripts = hosts.map(host => `<script src="http://${host}.localhost/a.js"></script>`).join('');
    await phone.visit(
        serve(sites, 'shop', { '/': `<h1>Shop</h1><p class="advert">Ad</p><p class="offer">Buy</p>${scripts}` }),
    );
}

test('“Page looks broken?” finds the two rules that break a shop, and lifts only those, only there', async ({
    phone,
    sites,
}) => {
    await openBrokenShop(phone, sites);
    await troubleshoot(phone, 'window.canPay');
    await expect(phone.text('@@||payment.localhost^$important,domain=shop.localhost')).toBeVisible();
    await phone.photograph('repair-found');
    await phone.loading(() => phone.tap('Save exception'));
    await phone.start();
    await phone.page.expect('window.canPay').toBe(true);
    await expect(phone.control('4 requests blocked')).toBeVisible();
    await phone.page.expectShown('p').toBe(0);

    await phone.visit(serve(sites, 'other', { '/': '<script src="http://basket.localhost/a.js"></script>' }));
    await expect(phone.control('1 request blocked')).toBeVisible();
});

test('it also finds a hiding rule and a scriptlet', async ({ phone, sites }) => {
    await openBrokenShop(phone, sites);
    await phone.tap(BADGE);
    await expect(phone.screen.getByLabel('Scripts: 1')).toBeVisible();
    await phone.press('System Back');
    const works = "document.querySelector('.offer').checkVisibility() && window.isShut === undefined";
    await troubleshoot(phone, works);
    await expect(phone.text('shop.localhost#@#.offer')).toBeVisible();
    await phone.loading(() => phone.tap('Save exception'));
    await phone.page.expect(works).toBe(true);
    await phone.page.expectShown('.advert').toBe(0);
    await expect(phone.control('5 requests blocked')).toBeVisible();
});

test('rules are back in force when the search finds nothing, or the tab leaves the site', async ({ phone, sites }) => {
    await openBrokenShop(phone, sites);
    await troubleshoot(phone, 'false');
    await expect(phone.text('No cause was found')).toBeVisible();
    await expect(phone.control('5 requests blocked')).toBeVisible();
    await phone.photograph('repair-not-found');
    await phone.tap('Stop checking');

    await phone.loading(() => phone.tap(BADGE, 'Page looks broken?', 'Start'));
    await phone.visit(serve(sites, 'other', { '/': '<script src="http://a.localhost/other.js"></script>' }));
    await expect(phone.text('Does the page work now?')).toHaveCount(0);
    expect(arrivals(sites, 'a').join()).not.toContain('other');
});
