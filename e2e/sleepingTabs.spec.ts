import { AWAKE_LIMIT } from '../src/core/tabs/sleep';
import type { Phone } from './support/phone';
import { openInNewTab } from './support/tabs';
import { expect, serve, test } from './support/test';
import { WebPage } from './support/webPage';

const SILENT_WAVE = `'data:audio/wav;base64,UklGRlQfAABXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YTAfAACA' + 'gICA'.repeat(2661)`;

const PAGES = {
    '/plain': '<a href="/further">On</a>',
    '/further': '<title>Further</title>',
    '/typed': '<title>Typed</title><textarea></textarea>',
    '/sound': `<button onclick="window.player = new Audio(${SILENT_WAVE}); player.loop = true; player.play()">Play</button>`,
    '/synth': `<button onclick="window.audio = new AudioContext(); const tone = audio.createOscillator();
                                tone.connect(audio.destination); tone.start()">Play</button>`,
    '/call': `<script>
        const [near, far] = [new RTCPeerConnection(), new RTCPeerConnection()];
        far.addTransceiver('audio');
        far.createOffer().then(offer => near.setRemoteDescription(offer));
    </script>`,
    '/shop': `<button onclick="window.open('/sign-in')">Sign in</button>`,
    '/sign-in': 'Who are you?',
    '/other': 'Nothing happens here.',
};

/** The paths of the pages that have a web view, apart from those that only fill the limit. */
function expectAwake(phone: Phone) {
    return expect.poll(async () => {
        const views = await phone.screen.locator('[data-tab]').evaluateAll(all => all.map(view => view.dataset.tab));
        const { engine } = await phone.device.run;
        const states = await Promise.all(views.map(id => engine.tab(id)?.loads.saveState()));
        const paths = states.map(state => state && new URL(JSON.parse(state).urls.at(-1)).pathname);
        return paths.filter(path => path !== '/other');
    });
}

test('idle tabs sleep and wake with their history, and a tab in the middle of something stays awake', async ({
    phone,
    sites,
}) => {
    test.slow();
    const site = serve(sites, 'busy', PAGES);
    await phone.visit(`${site}/plain`);
    await phone.loading(() => phone.page.tap('a'));
    await openInNewTab(phone, `${site}/typed`);
    await phone.page.type('textarea', 'Dear Inga');
    await openInNewTab(phone, `${site}/sound`);
    await phone.page.tap('button');
    await phone.page.expect('player.currentTime').toBeGreaterThan(0);
    const sounding = new WebPage(phone.screen.locator(`[data-tab="${(await phone.page.tab()).tabId}"]`), phone.device);
    await openInNewTab(phone, `${site}/synth`);
    await phone.page.tap('button');
    await phone.page.expect('audio.state').toBe('running');
    await openInNewTab(phone, `${site}/call`);
    await openInNewTab(phone, `${site}/shop`);
    await phone.loading(() => phone.page.tap('button'));
    for (let i = 0; i < AWAKE_LIMIT; i++) {
        await openInNewTab(phone, `${site}/other`);
    }
    await expectAwake(phone).toEqual(['/typed', '/sound', '/synth', '/call', '/shop', '/sign-in']);

    await sounding.evaluate('player.pause()');
    await expectAwake(phone).toEqual(['/typed', '/synth', '/call', '/shop', '/sign-in']);

    for (const title of ['Typed', 'Further']) {
        await phone.tap('Tabs');
        await phone.screen.hover();
        await expect(async () => {
            await phone.window.mouse.wheel(0, -3000);
            await phone.control(title).click({ timeout: 2000 });
        }).toPass();
        await phone.page.expect('document.title').toBe(title);
        await phone.page
            .expect('document.querySelector("textarea")?.value')
            .toBe(title === 'Typed' ? 'Dear Inga' : undefined);
    }
    await phone.tap('Back');
    await phone.page.expect('location.pathname').toBe('/plain');
});

test('a tab whose renderer dies keeps its history, and shows an error only if it was being looked at', async ({
    phone,
    sites,
}) => {
    const site = serve(sites, 'busy', PAGES);
    const views = phone.screen.locator('[data-tab]');
    await phone.visit(`${site}/plain`);
    await phone.loading(() => phone.page.tap('a'));
    const behind = await phone.page.tab();
    await phone.press('Leave the app');
    await phone.press('Return to the app');
    await openInNewTab(phone, 'http://forum.localhost/');

    void behind.session.offer('Page.crash');
    await expect(views).toHaveCount(1);
    await phone.tap('Tabs', 'Further');
    await phone.page.expect('document.title').toBe('Further');

    await phone.press('Leave the app');
    void (await phone.page.tab()).session.offer('Page.crash');
    await expect(views).toHaveCount(1);
    await phone.press('Return to the app');
    await phone.page.expect('document.title').toBe('Further');

    void (await phone.page.tab()).session.offer('Page.crash');
    await phone.tap('Retry');
    await phone.page.expect('document.title').toBe('Further');
    await phone.tap('Back');
    await phone.page.expect('location.pathname').toBe('/plain');
});
