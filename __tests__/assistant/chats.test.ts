import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { stream } from 'hono/streaming';
import { startSites } from '../../dev/sites/startSites';
import { copyPage } from '../../src/core/assistant/pageCopy';
import { delta, openAssistant, sse } from './support';

const FORM = { provider: 'openai', baseUrl: 'http://echo.localhost', modelName: 'echo', label: '', key: 'sk-selkie' };
const ALL = { offset: 0, limit: 50 };
const pageOf = (host, words) =>
    copyPage({ url: `https://${host}/a#top`, title: `About ${words}`, paragraphs: [words] });

let sites;
let sent;

beforeAll(async () => {
    sites = await startSites();
    // It repeats the last line, and never finishes a reply to "Hang".
    sites.add('echo', site =>
        site.post('*', async c => {
            sent = (await c.req.json()).messages.map(message => message.content);
            const asked = sent.at(-1).split('\n').at(-1);
            return stream(c, async body => {
                await body.write(sse(delta(`Re: ${asked}`, asked === 'Hang' ? null : 'stop')));
                await (asked === 'Hang' && new Promise(resolve => body.onAbort(resolve)));
            });
        }),
    );
});
afterAll(() => sites.close());

async function open() {
    const app = await openAssistant(sites);
    const { chats, folder } = app;
    const responder = { model: await app.models.save(FORM), promptId: null, systemText: '' };
    const lastOf = id => chats.opened.value.find(thread => thread.id === id)?.messages.at(-1);

    async function until(id, holds = reply => reply.status !== 'sending') {
        while (!holds(lastOf(id))) {
            await new Promise(resolve => chats.opened.watch(resolve));
        }
        return (await chats.open(id)).messages.at(-1);
    }

    async function ask(chatId, text, page = null, incognito = false) {
        await chats.ask({ chatId, text, page, incognito }, responder);
        return until(chatId, text === 'Hang' ? reply => reply.text !== '' : undefined);
    }

    const disk = () =>
        readdirSync(folder, { withFileTypes: true })
            .filter(entry => entry.isFile() && entry.name !== 'keystore.db')
            .map(entry => readFileSync(join(folder, entry.name), 'latin1'))
            .join();
    return { ...app, responder, until, ask, isOnDisk: text => disk().includes(text) };
}

test('only the page of the newest question is sent, without its address, and none once it is left out', async () => {
    const { ask, chats } = await open();
    await ask('a', 'First', pageOf('news.example', 'puffins'));
    await ask('a', 'Second', pageOf('news.example', 'gannets'));
    expect(sent.slice(1)).toEqual(['First', 'Re: First', '<page>\nAbout gannets\n[¶1] gannets\n</page>\n\nSecond']);
    await ask('a', 'Third');
    expect(sent).toEqual(['First', 'Re: First', 'Second', 'Re: Second', 'Third']);
    expect((await chats.openAbout('https://news.example/a', false)).id).toBe('a');
});

test('offline a reply fails, Retry takes its place, and a failed exchange is not sent again', async () => {
    const { ask, chats, http, responder, until, folder } = await open();
    http.setOnline(false);
    await ask('a', 'Lost');
    expect(await ask('a', 'Hello')).toMatchObject({ status: 'failed', problem: { reason: 'unreachable' } });
    http.setOnline(true);
    expect(await Promise.all([chats.retry('a', responder), chats.retry('a', responder)])).toEqual([true, false]);
    await until('a');
    expect(sent).toEqual(['Hello']);
    const { messages } = await (await openAssistant(sites, folder)).chats.open('a');
    expect(messages.map(({ text }) => text)).toEqual(['Lost', '', 'Hello', 'Re: Hello']);
});

test('a reply shows as it comes; Stop keeps it, and a killed app finds it failed', async () => {
    const { ask, chats, until, folder } = await open();
    expect(await ask('a', 'Hang')).toMatchObject({ text: 'Re: Hang', status: 'sending' });
    const { messages } = await (await openAssistant(sites, folder)).chats.open('a');
    expect(messages).toMatchObject([{ text: 'Hang' }, { status: 'failed', problem: { reason: 'interrupted' } }]);
    chats.stop('a');
    expect(await until('a')).toMatchObject({ text: 'Re: Hang', status: 'done', problem: { reason: 'stopped' } });
});

test('an incognito chat touches no file, finds no saved chat, and ends with incognito', async () => {
    const { ask, chats, pages, isOnDisk } = await open();
    await ask('saved', 'Hello', pageOf('news.example', 'puffins'));
    expect(await chats.openAbout('https://news.example/a', true)).toBeUndefined();
    await ask('hidden', 'Whisper', pageOf('secret.example', 'otters'), true);
    await ask('hidden', 'Hang', null, true);
    expect(await chats.search('', true, ALL)).toMatchObject([{ id: 'hidden' }]);
    expect(await chats.search('', false, ALL)).toMatchObject([{ id: 'saved' }]);
    expect(await chats.openAbout('https://secret.example/a', false)).toBeUndefined();

    pages.events.emit('incognitoEnded');
    expect(await chats.open('hidden')).toBeUndefined();
    await ask('saved', 'Still here');
    expect(chats.opened.value).toMatchObject([{ id: 'saved' }]);
    expect(['puffins', 'Whisper', 'otters', 'secret.example'].filter(isOnDisk)).toEqual(['puffins']);
});

test('clearing by site and by time leaves no byte of what it covers, and keeps the rest', async () => {
    const { ask, chats, time, isOnDisk } = await open();
    await ask('news', 'Hang', pageOf('www.news.example', 'puffins '.repeat(2000)));
    await ask('other', 'Hello', pageOf('fakenews.example', 'gannets'));
    await ask('old', 'Yesterday');
    time.now = 5000;
    await ask('old', 'Today', pageOf('late.example', 'otters'));
    await ask('new', 'Tonight');
    const traces = ['puffins', 'www.news', 'gannets', 'Yesterday', 'Today', 'late.example', 'otters', 'Tonight'];
    expect(traces.filter(isOnDisk)).toEqual(traces);

    await chats.clear({ site: 'news.example' });
    expect(traces.filter(isOnDisk)).toEqual(traces.slice(2));
    await chats.clear({ since: 3000 });
    await ask('other', 'Again');
    expect(traces.filter(isOnDisk)).toEqual(['gannets', 'Yesterday']);
    expect(await chats.open('old')).toMatchObject({ updatedAt: 1000, pageUrl: null, messages: [{}, {}] });
    await chats.clear({});
    expect(traces.filter(isOnDisk)).toEqual([]);
});

test('search ignores case in any alphabet, and takes wildcards as text', async () => {
    const { ask, chats } = await open();
    await ask('a', 'Hello');
    await ask('a', 'Паром über Straße');
    await ask('b', 'Is a[0] * 2 ^ 50%?');
    const found = async query => (await chats.search(query, false, ALL)).map(chat => chat.id).join();
    const queries = ['пАРОМ Über straß', '*', 'A[0]', '^ 50%?', 'h?llo'];
    expect(await Promise.all(queries.map(found))).toEqual(['a', 'b', 'b', 'b', '']);
});

test('a key is kept in secure storage alone, and goes when it is replaced or its model is deleted', async () => {
    const { ask, models, secrets, responder, isOnDisk } = await open();
    const renamed = await models.save({ ...FORM, key: '', label: 'Mine' }, responder.model);
    expect(await secrets.get(renamed.keyRef)).toBe('sk-selkie');
    const rekeyed = await models.save({ ...FORM, key: 'sk-kelpie' }, renamed);
    expect(await ask('a', 'Hello')).toMatchObject({ problem: { reason: 'noKey' } });
    expect(models.all.value).toEqual([rekeyed]);
    expect(JSON.stringify(rekeyed)).not.toContain('sk-');
    expect(['sk-selkie', 'sk-kelpie'].filter(isOnDisk)).toEqual([]);
    await models.remove(rekeyed);
    expect(await secrets.get(rekeyed.keyRef)).toBeNull();

    secrets.set = () => Promise.reject(new Error('The keystore is locked'));
    await expect(models.save(FORM)).rejects.toThrow('keystore');
    expect(models.all.value).toEqual([]);
});
