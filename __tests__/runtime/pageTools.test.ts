import { setImmediate as settled } from 'node:timers/promises';
import { createWeb } from '../../src/runtime/pages';
import { createPageTools } from '../../src/runtime/pageTools';
import { Prompts } from '../../src/runtime/prompts';
import { Sites } from '../../src/runtime/sites';

/** One tab on a web view that the test speaks for, for what the Chromium stand-in cannot be made to do. */
async function openTab({ blocking = 'requestHook', opening = null } = {}) {
    const commands = new Proxy({}, { get: (made, name) => (made[name] ??= jest.fn(async () => null)) });
    const services = {
        webView: { commands, connect() {}, capabilities: async () => ({ blocking, userAgent: 'Chrome/150.1' }) },
        logger: { error: jest.fn() },
        clock: { sinceBoot: () => 0 },
        scheduler: { after() {} },
        shell: { openInApp: jest.fn(async () => true) },
    };
    const sites = new Sites({ save: async () => {} }, { now: () => 0 });
    const prompts = new Prompts();
    const web = createWeb(services, sites, prompts);
    const tools = createPageTools({ web, prompts, sites, services, settings: { value: { textZoom: 100 } } });
    await web.port.open();
    web.pages.add('tab', false, opening);

    async function tell(kind, event = {}) {
        web.port.notify(kind, { tabId: 'tab', ...event });
        await settled();
    }
    async function navigate(url, details = {}) {
        const request = { tabId: 'tab', url, method: 'GET', isMainFrame: true, hasGesture: false, isRedirect: false };
        const { allow } = await new Promise(give => web.port.ask('navigation', { ...request, ...details }, give));
        await settled();
        return allow;
    }
    await tell('attached');
    return { ...tools, ...services, commands, sites, prompts, web, tell, navigate };
}

test('on WebKit a link changes the user agent in place, and a redirect is begun anew', async () => {
    const { commands, sites, navigate } = await openTab({ blocking: 'ruleLists' });
    await sites.change('https://wide.example', false, { desktop: true });
    expect(await navigate('https://wide.example/')).toBe(true);
    expect(commands.configure.mock.lastCall[1]).toMatchObject({ desktop: true });

    expect(await navigate('https://narrow.example/', { isRedirect: true })).toBe(false);
    expect(commands.configure.mock.lastCall[1]).toMatchObject({ desktop: false });
    expect(commands.run.mock.calls).toEqual([['tab', expect.stringContaining('https://narrow.example/')]]);
});

test('two sites of different modes that redirect to each other end in a failure', async () => {
    const { commands, sites, web, navigate } = await openTab();
    const failed = jest.fn();
    web.navigator.events.on('failed', failed);
    await sites.change('https://0.example', false, { desktop: true });
    for (let hop = 0; hop < 20 && commands.run.mock.calls.length === hop; hop++) {
        await navigate(`https://${hop % 2}.example/`, { isRedirect: true });
    }
    expect(failed.mock.calls).toEqual([['tab', expect.objectContaining({ reason: 'redirectLoop' })]]);
});

test('a redirect or a frame may offer another app only after a tap, and one at a time', async () => {
    const { prompts, navigate } = await openTab();
    const offered = () => prompts.value.map(({ details }) => `${details.origin} ${details.link.url}`);
    await navigate('https://ads.example/');
    await navigate('market://unasked', { isRedirect: true });
    await navigate('market://unasked', { isMainFrame: false });
    expect(offered()).toEqual([]);

    await navigate('https://login.example/', { hasGesture: true });
    expect(await navigate('bank://signed-in', { isRedirect: true })).toBe(false);
    await navigate('bank://again', { hasGesture: true });
    expect(offered()).toEqual(['https://login.example bank://signed-in']);

    prompts.withdraw('tab');
    await settled();
    expect(await navigate('tel:123', { isMainFrame: false, hasGesture: true })).toBe(false);
    expect(offered()).toEqual([' tel:123']);
});

test('a window that was opened only for another app’s link is done with after it', async () => {
    const opening = { popupId: 'popup', openerId: 'opener', openerUrl: 'https://shop.example/', hasGesture: true };
    const { otherApps, prompts, shell, navigate } = await openTab({ opening });
    const spent = new Promise(resolve => otherApps.events.on('spent', resolve));
    await navigate('mailto:help@shop.example');
    expect(prompts.value[0].details.origin).toBe('https://shop.example');
    prompts.answer(prompts.value[0], 'open');
    expect(await spent).toBe('tab');
    expect(shell.openInApp.mock.calls).toEqual([['mailto:help@shop.example', null]]);
});

test('a part that came without https opens the lock, for that document only', async () => {
    const { connections, tell } = await openTab();
    await tell('committed', { url: 'https://shop.example/' });
    await tell('mixedContent');
    expect(connections.value).toEqual({ tab: 'mixed' });
    await tell('committed', { url: 'https://shop.example/basket' });
    expect(connections.value).toEqual({ tab: 'secure' });
});

test('a page that forges long presses gets one sheet', async () => {
    const { prompts, tell } = await openTab();
    const payload = { linkUrl: 'https://ads.example/', imageUrl: null, text: '' };
    const data = JSON.stringify({ channel: 'c', id: 1, method: 'page.longPress', payload });
    const press = () => tell('message', { origin: 'https://ads.example', isMainFrame: true, world: 'page', data });
    await press();
    await press();
    expect(prompts.value).toHaveLength(1);
    prompts.withdraw('tab');
    await settled();
    await press();
    expect(prompts.value).toEqual([]);
});
