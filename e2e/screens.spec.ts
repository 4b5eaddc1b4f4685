import type { Locator } from '@playwright/test';
import { TEST_LOGINS } from '../dev/sites/directory';
import type { Phone } from './support/phone';
import { openInNewTab } from './support/tabs';
import { expect, serve, test } from './support/test';
import { confirm, grants, offer, script } from './support/userscripts';

const SITE = 'timetables-and-fares-of-the-northern-islands-ferry-company';
const TITLE = 'Winter timetable for the night ferry to the northern islands, with fares for bicycles, cars and dogs';
const WORD = 'Nordinselnnachtfaehrenwinterfahrplanaenderungsbekanntmachung';

/** Whatever the text, no control or word is pushed over the side of the phone, unless it scrolls sideways. */
async function expectToFit(phone: Phone) {
    const overflowing = () =>
        phone.screen.evaluate(screen => {
            const { left, right } = screen.getBoundingClientRect();
            const scrolls = (node: Element) =>
                node !== screen && (getComputedStyle(node).overflowX === 'auto' || scrolls(node.parentElement));
            return [...screen.querySelectorAll('[dir=auto], [role=button], [role=switch], input')]
                .filter(node => {
                    const box = node.getBoundingClientRect();
                    return box.width > 0 && (box.left < left - 1 || box.right > right + 1) && !scrolls(node);
                })
                .map(node => node.ariaLabel ?? node.textContent);
        });
    await expect.configure({ soft: true, timeout: 5000 }).poll(overflowing).toEqual([]);
}

test('a long title and address fit wherever a page is named', async ({ phone, sites }) => {
    const show = (name: string) => expectToFit(phone).then(() => phone.photograph(`long-${name}`));
    const site = serve(sites, SITE, {
        '/*': `<title>${TITLE}</title><a href="/${WORD}/${WORD}">${TITLE}</a><img src="http://ads.localhost/${WORD}">`,
    });
    await phone.visit(`${site}/${WORD}`);
    await phone.page.longPress('a');
    await expect(phone.control('Copy link')).toBeVisible();
    await show('link');
    await phone.press('System Back');
    await phone.tap(/^1 requests? blocked/);
    await show('report');
    await phone.tap('Site settings');
    await show('site-settings');
    await phone.tap('Back', 'Menu');
    await show('menu');
    await phone.tap('Bookmark this page', 'Menu', 'Bookmarks', `More for ${TITLE}`);
    await show('bookmark');
    await phone.press('System Back');
    await phone.tap('Back', 'Menu', 'History');
    await expect(phone.control(TITLE)).toBeVisible();
    await show('history');
    await phone.tap('Back');

    await openInNewTab(phone, serve(sites, 'word', { '/': `<title>${WORD}</title>` }));
    await phone.tap('Tabs', 'More', 'New group');
    await phone.fill('Group name', TITLE);
    await phone.tap('Save', `Options for ${WORD}`, /^Move to Winter/);
    await show('tabs');
    await phone.tap('Back', 'Home', 'Add shortcut');
    await phone.fill('Address', site);
    await phone.fill('Name', TITLE);
    await phone.tap('Save');
    await expect(phone.screen.getByRole('dialog')).toHaveCount(0);
    await show('new-tab');
    await phone.addressBar.click();
    await phone.addressBar.fill(TITLE);
    await show('suggestions');
});

test('long names of files, lists, scripts and models fit their screens', async ({ phone, sites }) => {
    const show = (name: string) => expectToFit(phone).then(() => phone.photograph(`long-${name}`));
    const site = serve(sites, SITE, { [`/${WORD}.txt`]: `! Title: ${TITLE}\n||old.localhost^` });
    await phone.tap('Menu', 'Downloads', 'New download');
    await phone.fill('File address', `${site}/${WORD}.txt`);
    await phone.tap('Next');
    await expect(phone.control('Download')).toBeVisible();
    await show('download-setup');
    await phone.tap('Download', `${WORD}.txt`);
    await show('download');
    await phone.press('System Back');
    await phone.tap('Back');

    await phone.subscribe(`${site}/${WORD}.txt`);
    await phone.tap('Menu', 'Settings', 'Ad blocker', /^Winter timetable/);
    await show('list');
    await phone.tap('Back', 'Back', 'Back');

    await offer(phone, sites, script(TITLE, [`description ${WORD}`, `match ${site}/*`, ...grants('setValue')]));
    await expect(phone.control('Install')).toBeVisible();
    await show('script-review');
    await confirm(phone);
    await phone.tap('Menu', 'Settings', 'Userscripts', TITLE);
    await show('script');

    const { key, baseUrl } = TEST_LOGINS['Assistant, as OpenAI'];
    await phone.tap('Back', 'Back', 'Models', 'Add model');
    await phone.fill('API key', key);
    await phone.fill('Model name', WORD);
    await phone.fill('Base URL', baseUrl);
    await phone.tap('Save');
    await expect(phone.control('Save')).toHaveCount(0);
    await phone.tap('Back', 'Back', 'Assistant');
    await phone.fill('Message', `${TITLE} ${WORD} ${TITLE}`);
    await show('assistant');
});

test('empty lists say what they are for, and a form asks before it drops what was typed', async ({ phone }) => {
    await phone.tap('Menu', 'Bookmarks', 'New folder');
    await phone.fill('Name', 'Island');
    await phone.tap('Save');
    await phone.fill('Search bookmarks', WORD);
    await expect(phone.text('Nothing found')).toBeVisible();
    await phone.photograph('nothing-found');

    await phone.tap('Back', 'Menu', 'Settings', 'Search engine');
    await expect(phone.control('Your own')).toBeVisible();
    await phone.photograph('search-engines');
    await phone.tap('Back', 'Prompts', 'Add prompt');
    await phone.fill('Name', 'Skipper');
    await phone.tap('Back');
    await expect(phone.text('Discard your changes?')).toBeVisible();
    await phone.photograph('discard-question');

    await phone.tap('Discard', 'Back', 'Back', 'Assistant', 'Chats');
    await expect(phone.text('No chats yet')).toBeVisible();
    await phone.photograph('assistant-no-chats');
});

test('a sheet stays in reach while the phone turns, and a notice does not cover it', async ({ phone }) => {
    await phone.visit('forum.localhost');
    await phone.tap('Menu', 'Bookmark this page', 'Menu');
    const topOf = async (part: Locator) => (await part.boundingBox()).y;
    await expect.poll(() => topOf(phone.text('Bookmarked'))).toBeLessThan((await topOf(phone.screen)) + 44);
    for (let turn = 0; turn < 5; turn++) {
        await phone.press('Rotate');
        await expect
            .poll(async () => {
                const { y, height } = await phone.screen.boundingBox();
                const aboveFoot = y + height - (await topOf(phone.control('Bookmarks')));
                return aboveFoot > 200 && aboveFoot < 450;
            })
            .toBe(true);
    }
    await phone.photograph('menu-turned');
});
