import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { streamSSE } from 'hono/streaming';
import { define } from '../dev/sites/hosts/ai';
import type { Sites } from '../dev/sites/startSites';
import { addModels, DEMO, expectReplies, fillModel } from './support/assistant';
import type { Phone } from './support/phone';
import { arrivals, expect, serve, test } from './support/test';

const TITLE = 'The night ferry returns to the northern islands';

/** The text of each chat that reaches the demo provider. A reply to "Hang" never ends. */
function overhear(sites: Sites) {
    const heard: string[] = [];
    sites.add('ai', site => {
        site.use(async (c, next) => {
            heard.push((await c.req.json()).messages.map(message => message.content).join('\n'));
            if (!heard.at(-1).endsWith('Hang')) {
                return next();
            }
            return streamSSE(c, async stream => {
                await stream.writeSSE({ data: JSON.stringify({ choices: [{ delta: { content: 'Let me see' } }] }) });
                await new Promise<void>(resolve => stream.onAbort(resolve));
            });
        });
        define(site);
    });
    return heard;
}

async function say(phone: Phone, text: string) {
    await phone.fill('Message', text);
    await phone.tap('Send');
}

const closeSheet = (phone: Phone) => phone.press('System Back');

function filesHolding(phone: Phone, text: string) {
    const { folder } = phone.device;
    return readdirSync(folder).filter(name => name.endsWith('.db') && readFileSync(join(folder, name)).includes(text));
}

test('acceptance 5: with no model Summarise opens the manager and then goes on; summarising again reopens the chat', async ({
    phone,
    sites,
}) => {
    const heard = overhear(sites);
    await phone.visit('news.localhost');
    await phone.tap('Assistant');
    await phone.photograph('assistant-empty');
    await phone.tap('Summarise page');
    await expect(phone.text('No models yet')).toBeVisible();
    await phone.photograph('assistant-no-models');
    await phone.tap('Add your first model', 'Provider', 'Kimi', 'api.moonshot.cn');
    await expect(phone.screen.getByLabel('Base URL')).toHaveValue('https://api.moonshot.cn/v1');
    await phone.fill('Base URL', 'http://ai.example/v1');
    await phone.tap('Save');
    await expect(phone.text(/^Use https/)).toBeVisible();
    await expect(phone.text(/^Paste the key/)).toBeVisible();
    await fillModel(phone);
    expect(heard).toEqual([]);
    await phone.tap('Test');
    await expect(phone.text('It works')).toBeVisible();
    await phone.photograph('assistant-model');
    await phone.tap('Save');

    await expectReplies(phone, 1);
    await expect(phone.text(/There will be four crossings a week/)).toBeVisible();
    await expect(phone.text(/^news\.localhost · \d+ words$/)).toBeVisible();
    expect(heard[1]).toContain('the language of the locale en');
    expect(filesHolding(phone, DEMO.key)).toEqual(['keystore.db']);
    await phone.photograph('assistant-summary');
    await phone.tap('Read reply aloud');
    await expect(phone.panel.getByLabel('Spoken')).toContainText(/ferry|Sandpiper/);
    await phone
        .control(/^Show paragraph/)
        .last()
        .click();
    await expect(phone.screen.getByRole('dialog')).toHaveCount(0);
    await expect.poll(() => phone.page.evaluate(() => scrollY)).toBeGreaterThan(0);

    await phone.visit('news.localhost/market');
    await phone.start();
    await phone.visit('news.localhost/#comments');
    await phone.tap('Assistant', 'New chat', 'Summarise page');
    await expectReplies(phone, 2);
    expect(heard).toHaveLength(3);
    expect(heard[2].match(/nobody can remember/g)).toHaveLength(1);
    await phone.photograph('assistant-second-turn');

    await phone.tap('Chats');
    await expect(phone.control(/^Delete The night ferry/)).toHaveCount(1);
    await phone.photograph('assistant-chats');
    await phone.fill('Search chats', 'lighthouse');
    await expect(phone.control(TITLE)).toHaveCount(0);
    await phone.fill('Search chats', 'SANDPIPER');
    await phone.tap(TITLE);
    await expectReplies(phone, 2);
    await phone.tap('Chats', `Delete ${TITLE}`, 'Delete');
    await expect(phone.text('No chats yet')).toBeVisible();
    expect(filesHolding(phone, 'Sandpiper')).toEqual([]);
});

test('acceptance 6: a wrong key, a rate limit, a cut stream, no network and a killed app each fail with Retry', async ({
    phone,
    sites,
}) => {
    overhear(sites);
    await addModels(phone, { key: 'sk-wrong' }, { modelName: 'limited' }, { modelName: 'cut' });
    await phone.visit('news.localhost');
    await phone.tap('Assistant', 'Summarise page');
    await expect(phone.text('Key rejected')).toBeVisible();
    await expect(phone.control('Retry')).toBeVisible();
    await phone.photograph('assistant-key-rejected');
    await phone.tap('Edit model');
    await phone.fill('API key', DEMO.key);
    await phone.tap('Save', 'Model: demo', 'limited', 'Retry');
    await expect(phone.text('Rate limited, try later')).toBeVisible();
    await phone.tap('Model: limited', 'cut', 'Retry');
    await expect(phone.text('The reply was interrupted')).toBeVisible();
    await phone.setNetwork('Offline');
    await phone.tap('Model: cut', 'demo', 'Retry');
    await expect(phone.text('No connection')).toBeVisible();
    await phone.setNetwork('Wi-Fi');
    await phone.tap('Retry');
    await expectReplies(phone, 1);
    await expect(phone.text('Summarise this page')).toHaveCount(1);

    await say(phone, 'Hang');
    await expect(phone.text('Let me see')).toBeInViewport();
    await phone.tap('Stop');
    await expect(phone.text('You stopped this reply.')).toBeVisible();
    await phone.tap('Answer again');
    await expect(phone.control('Stop')).toBeVisible();
    await phone.photograph('assistant-streaming');
    await phone.start();
    await phone.tap('Assistant', 'Chats', TITLE);
    await expect(phone.text('The reply was interrupted')).toBeVisible();
    await expect(phone.control('Retry')).toBeInViewport();
    await expect(phone.text(/^Hang$/)).toHaveCount(1);
});

test('the chip decides whether the page is sent, prompts and the language apply, and a reply loads nothing', async ({
    phone,
    sites,
}) => {
    const heard = overhear(sites);
    const form = '<input value="hunter2"><textarea>dear diary</textarea>';
    const tides = '<p>High water comes an hour later each day, and the pilots keep a table of it.</p>'.repeat(500);
    await addModels(phone, {});
    await phone.tap('Menu', 'Settings', 'Summary and translation language');
    await phone.fill('Language, or nothing for the phone’s', 'Faroese');
    await phone.tap('Save');
    await phone.photograph('assistant-settings');
    await phone.tap('Prompts', 'Add prompt', 'Save');
    await expect(phone.text('Enter a name.')).toBeVisible();
    await phone.fill('Name', 'Skipper');
    await phone.fill('Instructions', 'Answer as a skipper would, in {language}.');
    await phone.photograph('assistant-prompt');
    await phone.tap('Save');
    await expect(phone.control('Skipper')).toBeVisible();
    await phone.photograph('assistant-prompts');
    await phone.tap('Back', 'Back');

    await phone.visit(serve(sites, 'tides', { '/': `<title>Tides</title><article>${form}${tides}</article>` }));
    await phone.tap('Assistant', 'Prompt: No prompt', 'Skipper');
    await phone.fill('Message', 'When is high water?');
    await closeSheet(phone);
    await phone.tap('Assistant', 'Send');
    await expectReplies(phone, 1);
    await expect(phone.text(/only the first 24,000 characters/)).toBeVisible();
    expect(heard[0]).toMatch(/^Answer as a skipper would, in Faroese\..*pilots keep/s);
    expect(heard[0]).not.toMatch(/hunter2|dear diary|tides\.localhost/);

    await phone.tap('Leave out the page: Tides');
    await say(
        phone,
        '## Tides\n![chart](http://metrics.localhost/a.png) See *the* [market](http://news.localhost/market), `a_b` or ' +
            '[this](javascript:alert(1)).\n\n```js\nconst tide = 1;\n```\n|Day|High|\n|-|-|\n|Mon|06:10|\n\n> Mind the step',
    );
    await expectReplies(phone, 2);
    expect(heard[1]).not.toContain('pilots keep');
    await expect(phone.screen.getByRole('heading', { name: 'Tides' })).toBeVisible();
    await expect(phone.control('this')).toHaveCount(0);
    await phone.control('Answer again').scrollIntoViewIfNeeded();
    await phone.photograph('assistant-markdown');
    expect(arrivals(sites, 'metrics')).toEqual([]);
    await expect(phone.screen.locator('img[src*=metrics]')).toHaveCount(0);
    await phone.loading(() => phone.tap('market', 'Open'));
    expect(await phone.page.evaluate(() => location.pathname)).toBe('/market');
});

test('a citation opens its page when the tab has left it, and Clear data erases the chat', async ({ phone }) => {
    await addModels(phone, {});
    await phone.visit('news.localhost');
    await phone.tap('Assistant', 'Summarise page');
    await expectReplies(phone, 1);
    await closeSheet(phone);
    await phone.visit('news.localhost/market');
    await phone.loading(() => phone.tap('Assistant', 'Chats', TITLE, 'Show paragraph 4'));
    expect(await phone.page.evaluate(() => location.pathname)).toBe('/');

    expect(filesHolding(phone, 'Summarise this page')).toEqual(['winnow.db']);
    await phone.tap('Menu', 'Settings', 'Clear data');
    await phone.control('Assistant chats').check();
    await phone.tap('Clear now', 'Clear');
    await expect.poll(() => filesHolding(phone, 'Summarise this page')).toEqual([]);
});

test('an incognito chat reopens no saved one, is never stored, and ends with incognito', async ({ phone }) => {
    await addModels(phone, {});
    await phone.visit('news.localhost');
    await phone.tap('Assistant', 'Summarise page');
    await expectReplies(phone, 1);
    await closeSheet(phone);

    for (const question of ['A whispered question', 'Another whispered question']) {
        await phone.tap('Menu', 'Incognito');
        await phone.visit('news.localhost');
        await phone.tap('Assistant');
        await expect(phone.text(/This chat is not saved/)).toBeVisible();
        await expect(phone.screen.getByLabel('Message')).toHaveValue('');
        await say(phone, question);
        await expectReplies(phone, 1);
        await phone.tap('Summarise page');
        await expectReplies(phone, 2);
        await phone.fill('Message', 'A whispered draft');
        await phone.photograph('assistant-incognito');
        expect(filesHolding(phone, 'whispered')).toEqual([]);
        await closeSheet(phone);
        await phone.tap('Tabs', 'More', 'Close all tabs', 'Back');
    }

    await phone.tap('Assistant');
    await expectReplies(phone, 1);
    await expect(phone.text(/whispered/)).toHaveCount(0);
});
