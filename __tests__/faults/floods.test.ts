import * as v from 'valibot';
import { selectActiveTab } from '../../src/store/tabs/selectors';
import { openTab } from '../../src/store/tabs/thunks';
import { scratchFolder } from '../support/files';
import { launchApp, settled } from './launchApp';

const ORIGIN = 'https://flood.example';
const times = (count, act) => Array.from({ length: count }, (_, i) => act(i));

/** An app with one page, on a clock that moves only when told to. */
async function openPage() {
    const app = await launchApp(scratchFolder());
    let now = app.services.clock.sinceBoot();
    let lastId = 0;
    app.services.clock.sinceBoot = () => now;
    app.dispatch(openTab({ url: `${ORIGIN}/` }));
    app.tell('committed', { url: `${ORIGIN}/` });
    return {
        ...app,
        spend: milliseconds => (now += milliseconds),
        send(method, payload = null, channel = 'line') {
            const data = JSON.stringify({ channel, id: ++lastId, method, payload });
            app.tell('message', { messageId: `${lastId}`, origin: ORIGIN, isMainFrame: true, world: 'page', data });
        },
        async waitUntil(isDone) {
            while (!isDone()) {
                now += 1000;
                app.phone.set({ skippedMs: app.phone.now.skippedMs + 1000 });
                await settled();
            }
        },
    };
}

test('a flood of titles and addresses changes the store a few times, and ends on the last of each', async () => {
    const page = await openPage();
    const changes = jest.fn();
    page.store.subscribe(changes);
    times(5000, i => {
        page.tell('titleChanged', { title: `Title ${i}` });
        page.tell('historyChanged', { url: `${ORIGIN}/${i}`, canGoBack: true, canGoForward: false });
    });
    expect(changes.mock.calls.length).toBeLessThan(30);

    const tab = () => selectActiveTab(page.getState());
    await page.waitUntil(() => tab().title === 'Title 4999' && tab().url === `${ORIGIN}/4999`);
});

test('a title that was held back never names the next site', async () => {
    const page = await openPage();
    const heard = [];
    page.runtime.web.port.on('titleChanged', ({ title }) => heard.push(title));
    page.runtime.web.port.on('committed', ({ url }) => heard.push(url));
    times(100, i => page.tell('titleChanged', { title: `Title ${i}` }));
    page.tell('committed', { url: 'https://next.example/' });
    page.tell('titleChanged', { title: 'Next' });
    expect(heard.slice(-3)).toEqual(['Title 99', 'https://next.example/', 'Next']);
});

test('messages that are slow to handle are spread out, and all are answered in order', async () => {
    const page = await openPage();
    const handled = [];
    page.runtime.web.bridge.handle('slow', v.number(), i => page.spend(100) && handled.push(i));
    times(40, i => page.send('slow', i));
    expect(handled.length).toBeLessThan(10);

    await page.waitUntil(() => page.replies.length === 40);
    expect(handled).toEqual(times(40, i => i));
});

test('only so much of a flood is kept waiting, and none of it is handled once its page has gone', async () => {
    const page = await openPage();
    const handler = jest.fn();
    page.runtime.web.bridge.handle('note', v.string(), handler);
    times(2100, () => page.send('note', ''));
    await settled();
    const handledAtOnce = page.replies.splice(0).length;
    expect(handledAtOnce).toBeLessThan(2100);

    times(10, () => page.send('note', 'x'.repeat(10_000_000)));
    await settled();
    expect(page.replies).toEqual(times(7, () => ({})));

    page.tell('committed', { url: 'https://next.example/' });
    await settled();
    expect([page.replies.length, handler.mock.calls.length]).toEqual([2110 - handledAtOnce, handledAtOnce]);
});

test('the lines of documents that left without a word are closed', async () => {
    const page = await openPage();
    times(50, i => {
        page.tell('committed', { url: `${ORIGIN}/${i}` });
        page.send('listen', null, `document ${i}`);
    });
    const open = [];
    page.runtime.web.bridge.push(({ channel }) => !open.push(channel), 'roll call');
    expect(open).toEqual(['document 47', 'document 48', 'document 49']);
});
