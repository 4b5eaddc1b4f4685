import type { Locator } from '@playwright/test';
import type { Phone } from './support/phone';
import { centreOf, expectGrid, mark, NEWS, openInNewTab } from './support/tabs';
import { expect, serve, test } from './support/test';

const [FORUM, TIDES] = ['Island Forum', 'Tide tables'];

function thumbnailOf(phone: Phone, name: string) {
    return phone.control(name).locator('img[src^="data:image/jpeg"]');
}

async function dragCard(phone: Phone, name: string, target: Locator) {
    const { mouse } = phone.window;
    await phone.control(name).hover();
    await mouse.down();
    await expect(phone.text('New group')).toBeVisible();
    const { x, y } = await centreOf(target);
    await mouse.move(x, y, { steps: 5 });
    await phone.photograph('tabs-dragging');
    await mouse.up();
}

test('tabs are switched without a reload, closed, brought back, and outlive the app', async ({ phone, sites }) => {
    await phone.visit('ferry');
    await phone.visit('news.localhost');
    await mark(phone.page);
    await phone.tap('Tabs', 'New tab');
    await phone.visit('forum.localhost');
    await openInNewTab(phone, serve(sites, 'tides', { '/': `<title>${TIDES}</title><h1>High water</h1>` }));
    await expect(phone.control('Tabs')).toHaveText('3');

    await phone.tap('Tabs');
    await expect(thumbnailOf(phone, NEWS)).toHaveCount(1);
    await expect(thumbnailOf(phone, TIDES)).toHaveCount(1);
    await phone.tap(NEWS);
    await phone.press('Rotate');
    await phone.page.expect('[innerWidth > innerHeight, window.isMarked]').toEqual([true, true]);
    await phone.press('Rotate');

    await phone.tap('Tabs', `Close ${FORUM}`);
    await expectGrid(phone).toEqual([NEWS, TIDES]);
    await phone.tap('Undo');
    await expectGrid(phone).toEqual([NEWS, FORUM, TIDES]);
    await phone.tap('More', 'Close all tabs');
    await expect(phone.text('No open tabs')).toBeVisible();
    await phone.photograph('tabs-empty');
    await phone.tap('Undo');
    await expect(phone.control(NEWS)).toBeChecked();
    await phone.tap(FORUM);
    await phone.page.expect('document.title').toBe(FORUM);

    await phone.start();
    await phone.page.expect('document.title').toBe(FORUM);
    await expect(phone.screen.locator('[data-tab]')).toHaveCount(1);
    await phone.tap('Tabs');
    await expectGrid(phone).toEqual([NEWS, FORUM, TIDES]);
    await expect(thumbnailOf(phone, TIDES)).toHaveCount(1);
    await phone.tap(NEWS);
    await phone.page.expect('document.title').toBe(NEWS);
    await phone.tap('Back');
    await expect(phone.addressBar).toHaveValue('search.localhost');

    await phone.tap('Tabs', 'More', 'Close all tabs', 'Back');
    await phone.visit('forum.localhost');
    await expect(phone.control('Tabs')).toHaveText('1');
});

test('groups are made, filled by drag or by menu, renamed, recoloured, deleted and brought back', async ({
    phone,
    sites,
}) => {
    await phone.visit('news.localhost');
    await openInNewTab(phone, 'http://forum.localhost/');
    const tides = `<title>${TIDES}</title><body style="margin: 20px; font: 24px sans-serif; background: #e4f0f8">
        <h2>High water</h2><p>Monday 06:10<p>Tuesday 07:02<p>Wednesday 07:55<p>Thursday 08:46`;
    await openInNewTab(phone, serve(sites, 'tides', { '/': tides }));
    await phone.tap('Tabs', 'More', 'New group', 'Save');
    await expect(phone.text('Give the group a name.')).toBeVisible();
    await phone.photograph('tabs-group-dialog');
    await phone.fill('Group name', 'Trip');
    await phone.tap('Save');
    await expectGrid(phone).toEqual(['Trip · 0', 'Other tabs · 3', NEWS, FORUM, TIDES]);

    await dragCard(phone, FORUM, phone.text('Hold a tab'));
    await expectGrid(phone).toEqual(['Trip · 1', FORUM, 'Other tabs · 2', NEWS, TIDES]);
    await phone.tap(`Options for ${TIDES}`, 'Move to Trip');
    await expectGrid(phone).toEqual(['Trip · 2', FORUM, TIDES, 'Other tabs · 1', NEWS]);
    await phone.photograph('tabs');
    await dragCard(phone, FORUM, phone.text('No group'));
    await expectGrid(phone).toEqual(['Trip · 1', TIDES, 'Other tabs · 2', NEWS, FORUM]);
    await dragCard(phone, FORUM, phone.control(NEWS));
    await phone.fill('Group name', 'Local');
    await phone.tap('Save', 'Edit Trip', 'Name and colour');
    await phone.fill('Group name', 'Island trip');
    await phone.tap('Rose', 'Save', 'Edit Island trip', 'Delete group');
    await expectGrid(phone).toEqual(['Local · 2', NEWS, FORUM]);
    await phone.tap('Undo');
    await expect(phone.control(TIDES)).toBeChecked();

    await phone.start();
    await phone.tap('Tabs');
    await expectGrid(phone).toEqual(['Island trip · 1', TIDES, 'Local · 2', NEWS, FORUM]);
    await phone.tap('Edit Island trip', 'Name and colour');
    await expect(phone.control('Rose')).toBeChecked();
    await phone.tap('Cancel', 'Edit Local', 'Ungroup', FORUM, 'Tabs');
    await expectGrid(phone).toEqual(['Island trip · 1', TIDES, 'Other tabs · 2', NEWS, FORUM]);
});

test('of 200 tabs one gets a web view, and the grid opens at it with few cards mounted', async ({ phone }) => {
    const { api } = await phone.device.run;
    await api.database.transact('winnow.db', [
        ['DELETE FROM tabs'],
        ...Array.from({ length: 200 }, (_, i) => [
            'INSERT INTO tabs (id, url, title, lastActive, position) VALUES (?, ?, ?, ?, ?)',
            [`tab ${i}`, 'http://forum.localhost/', `Thread ${i}`, Number(i === 150), i],
        ]),
    ]);
    await phone.start();
    await phone.page.expect('document.title').toBe(FORUM);
    await expect(phone.screen.locator('[data-tab]')).toHaveCount(1);
    await phone.tap('Tabs');
    await expect(phone.control(FORUM)).toBeInViewport({ ratio: 0.9 });
    expect(await phone.control(/^Thread/).count()).toBeLessThan(30);
    await phone.photograph('tabs-many');
    await phone.control('Thread 151').click({ delay: 1000 });
    await phone.photograph('tabs-options');
    await phone.tap('Open in split view');
    await expect(phone.screen.locator('[data-visible=true]')).toHaveCount(2);
});

test('System Back closes an overlay, goes back in the page, returns to the opener, then leaves', async ({
    phone,
    sites,
}) => {
    await phone.visit(
        serve(sites, 'wiki', {
            '/': '<title>First</title><a href="/second" target="_blank">On</a>',
            '/second': '<title>Second</title><a href="/third">On</a>',
            '/third': '<title>Third</title>',
        }),
    );
    await phone.loading(() => phone.page.tap('a'));
    await phone.loading(() => phone.page.tap('a'));
    await phone.tap('Menu');
    await expect(phone.screen.getByRole('dialog')).toHaveCount(1);
    for (const title of ['Third', 'Second', 'First']) {
        await phone.press('System Back');
        await expect(phone.screen.getByRole('dialog')).toHaveCount(0);
        await phone.page.expect('document.title').toBe(title);
        await expect(phone.control('Forward')).toBeEnabled({ enabled: title === 'Second' });
    }
    await expect(phone.control('Tabs')).toHaveText('1');
    await phone.press('System Back');
    await expect(phone.text('The app is in the background')).toBeVisible();
});

test('a page’s progress re-renders only the progress bar', async ({ phone }) => {
    // React tells its developer tools of each commit. This notes the topmost components that rendered in it.
    await phone.window.addInitScript(() => {
        const PERFORMED_WORK = 1;
        window.rendered = new Set();
        function note(parent) {
            for (let fiber = parent.child; fiber && parent.child !== parent.alternate?.child; fiber = fiber.sibling) {
                if (fiber.flags % 2 === PERFORMED_WORK) {
                    window.rendered.add(fiber.type.name);
                } else {
                    note(fiber);
                }
            }
        }
        window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
            supportsFiber: true,
            inject: () => 1,
            onCommitFiberRoot: (_, root) => note(root.current),
        };
    });
    await phone.start();
    await phone.visit('forum.localhost');
    const tab = await phone.page.tab();

    async function advanceTo(percent: number) {
        tab.notify('progressed', { progress: percent / 100 });
        await expect(phone.screen.getByRole('progressbar')).toHaveAttribute('aria-valuenow', String(percent));
    }

    // The load's own last news, such as its icon, can fall into a first round.
    await expect(async () => {
        await advanceTo(10);
        await phone.window.evaluate('rendered.clear()');
        for (const percent of [30, 50, 70, 90]) {
            await advanceTo(percent);
        }
        expect(await phone.window.evaluate('[...rendered]')).toEqual(['LoadProgress']);
    }).toPass({ timeout: 20_000 });
});
