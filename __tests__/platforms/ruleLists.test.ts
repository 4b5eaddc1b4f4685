import fc from 'fast-check';
import { nodeCrypto } from '../../dev/host/crypto';
import { PUBLIC_DATA, PUBLIC_LISTS, readPublicList } from '../../scripts/publicData';
import { Blocker } from '../../src/runtime/blocker/blocker';
import { Cosmetics } from '../../src/runtime/blocker/cosmetics';
import { applyNetworkRules } from '../../src/runtime/blocker/networkRules';
import { Reports } from '../../src/runtime/blocker/reports';
import { Watched } from '../../src/runtime/watched';
import { compile } from '../core/filters/engineOf';
import { ruleLike } from '../core/filters/ruleLike';
import { eventually, startWebKit } from './webkit/startWebKit';

const SITE = 'http://site.localhost';
const PAGE = `<!doctype html><p class="promo">Ad</p><p class="ad-slot-top">Ad</p><p>Story</p>
    <script src="//other.localhost/script.js"></script><script src="/own.js"></script><script src="/pvcounter.js"></script>
    <img src="//other.localhost/image42.png"><img src="/ads728x90.png"><link rel="stylesheet" href="//other.localhost/style.css">
    <iframe src="//other.localhost/frame"></iframe>
    <script>finished = Promise.allSettled([
        fetch('//other.localhost/fetch'),
        new Promise(done => { const request = new XMLHttpRequest(); request.open('GET', '/xhr'); request.onloadend = done; request.send(); }),
        new Promise(done => new WebSocket('ws://other.localhost/socket').onerror = done),
    ])</script>`;
const ASKED_FOR = 'ads728x90.png fetch frame image42.png own.js pvcounter.js script.js style.css xhr'.split(' ');

let webKit, blocker, reports, commands;
const active = new Watched([]);

beforeAll(async () => {
    webKit = await startWebKit();
    const { web, sites, server } = webKit;
    const services = { ...webKit.services, crypto: nodeCrypto };
    commands = web.port.commands;
    reports = new Reports(web.pages, services.scheduler);
    blocker = new Blocker(web, { active }, reports, new Watched({ blockingEnabled: true }), sites, services);
    applyNetworkRules(web, blocker, reports, services.clock);
    void new Cosmetics(web, blocker, services);
    await blocker.start();
    for (const name of ['site', 'other']) {
        server.add(name, site =>
            site.get('*', c => c.html(c.req.path === '/' ? PAGE : '', 200, { 'Cache-Control': 'no-store' })),
        );
    }
});
afterEach(() => expect(webKit.errors.splice(0)).toEqual([]));
afterAll(() => webKit.close());

async function putInForce(...texts) {
    active.set(texts.map((text, i) => ({ id: `${i}`, snapshot: compile(text, { platform: 'webkit' }).snapshot })));
    await blocker.settled();
}

/** Loads the page, and names what it asked for that never reached the server. */
async function missing() {
    webKit.server.log.length = 0;
    await webKit.visit(`${SITE}/`);
    await webKit.evaluate('finished');
    return ASKED_FOR.filter(name => !webKit.server.log.some(({ url }) => url.endsWith(`/${name}`))).join(' ');
}

const shown = () => webKit.evaluate('[...document.querySelectorAll("p")].filter(p => p.offsetHeight).length');
const count = () => reports.of(webKit.page.current).blockedCount;

test.each([
    ['||other.localhost^', 'fetch frame image42.png script.js style.css'],
    ['||other.localhost^$script,frame', 'frame script.js'],
    ['||other.localhost^$~xhr,~image,~frame', 'script.js style.css'],
    ['.js^$3p', 'script.js'],
    ['/\\/(image|ads)\\d{2,3}\\.png$/', 'image42.png'],
    ['*$xhr,domain=site.*', 'fetch xhr'],
    ['*$xhr,domain=~site.localhost', ''],
    ['*$xhr,domain=localhost|~site.localhost', ''],
    ['*$xhr,domain=site.localhost,denyallow=other.localhost', 'xhr'],
    ['/script.$to=other.localhost\n/own.$to=other.localhost', 'script.js'],
    ['*$xhr,method=post', ''],
    ['*$image\n@@||other.localhost^', 'ads728x90.png'],
    ['||other.localhost^$image,css\n@@.png|', 'style.css'],
    ['.png$important\n@@.png', 'ads728x90.png image42.png'],
    ['.png$important\n@@/image$important', 'ads728x90.png'],
    ['||other.localhost^\n/xhr$domain=site.localhost\n@@||site.localhost^$genericblock', 'xhr'],
    ['||other.localhost^\n||other.localhost^$badfilter', ''],
    ['||site.localhost/$frame,xhr', 'xhr'],
])('in WebKit %j, a list each, stops "%s"', async (rules, stopped) => {
    await putInForce(...rules.split('\n'));
    expect(await missing()).toBe(stopped);
});

test('a new rule compiles one part anew, a trial leaves rules out, and nothing stale is kept', async () => {
    const list = Array.from({ length: 100 }, (_, i) => `||ads${i}.example^`).join('\n');
    await putInForce(list);
    const before = await commands.storedRuleLists();
    await putInForce(list, '||other.localhost/frame\n||other.localhost/fetch');
    const after = (await commands.storedRuleLists()).sort();
    expect(after).toHaveLength(before.length);
    expect(after.filter(id => !before.includes(id))).toHaveLength(1);

    await blocker.leaveOut(webKit.page, ['||other.localhost/frame']);
    expect(await missing()).toBe('fetch');
    await blocker.leaveOut(webKit.page, []);
    expect(await missing()).toBe('fetch frame');
    expect((await commands.storedRuleLists()).sort()).toEqual(after);
});

test('WebKit takes whatever is made of garbled rules', async () => {
    await putInForce(fc.sample(ruleLike, { seed: 4, numRuns: 600 }).join('\n'));
    expect((await commands.storedRuleLists()).length).toBeGreaterThan(0);
});

(PUBLIC_DATA ? test : test.skip)(
    'the public lists block, hide and count, and yield to an exception and to the site’s switch',
    async () => {
        const lists = PUBLIC_LISTS.map(readPublicList);
        await putInForce(...lists, '||other.localhost^\n##.promo');
        expect(await missing()).toBe('ads728x90.png fetch frame image42.png pvcounter.js script.js style.css');
        expect(await shown()).toBe(1);
        // Those seven, and the socket.
        await eventually(() => expect(count()).toBe(8));

        await putInForce(...lists, '@@/pvcounter.js$domain=site.localhost');
        expect(await missing()).toBe('ads728x90.png');

        await webKit.sites.change(SITE, false, { adblock: false });
        expect(await missing()).toBe('');
        expect(await shown()).toBe(3);
        expect(count()).toBe(0);
    },
    400_000,
);
