import { parseCosmeticRule } from '../src/core/filters/cosmetic/rule';
import { SCRIPTLETS } from '../src/core/filters/scriptlets/catalogue';
import { saveCustomRules } from './support/customRules';
import { arrivals, expect, serve, test } from './support/test';

/** A scriptlet, an inline script that it affects, and what that script then gives. All share one page. */
const CASES: [string, string, unknown][] = [
    ['set, cfg.ads.on, false', 'window.cfg = { ads: { on: true } }; return cfg.ads.on', false],
    ['set, cfg.ads.show, noopFunc', 'return typeof cfg.ads.show', 'function'],
    ['set, Object.prototype.hasAds, 0', 'const o = {}; o.hasAds = 5; return o.hasAds', 0],
    [
        'set, late, 1, runAt, interactive',
        'const early = typeof late; await loaded; return early + window.late',
        'undefined1',
    ],
    [
        "trusted-set, who, '\"); window.escaped = 1; //'",
        'return [window.who, typeof escaped]',
        ['"); window.escaped = 1; //', 'undefined'],
    ],
    ['trusted-set, shape, json:{"a":[1]}', 'return window.shape', { a: [1] }],
    ['aopr, spy.level', 'window.spy = { level: 1 }; return spy.level', 'ReferenceError'],
    ['aopw, popper', 'return (window.popper = 1)', 'ReferenceError'],
    ['acs, document.createComment, /ad(block)/', 'return document.createComment("adblock").data', 'ReferenceError'],
    [
        'aost, Math.cbrt, /^stackDepth:\\d+\\tsniff inlineScript/',
        'function sniff() { return Math.cbrt(8) } return [Math.cbrt(8), await tried(sniff)]',
        [2, 'ReferenceError'],
    ],
    [
        'nostif, nag, 5',
        'const ran = []; setTimeout(() => ran.push("nag"), 5); setTimeout(() => ran.push("nag 6"), 6); await wait(7); return ran',
        ['nag 6'],
    ],
    [
        'nosiif, /pest/, 1-9',
        'let ran = "no"; const id = setInterval(() => (ran = "pest"), 2); await wait(20); clearInterval(id); return ran',
        'no',
    ],
    [
        'norafif, flicker',
        'let ran = "no"; requestAnimationFrame(() => (ran = "flicker")); await new Promise(requestAnimationFrame); return ran',
        'no',
    ],
    [
        'nano-stb, countdown, 50000, 0.001',
        'return Promise.race([new Promise(r => setTimeout(() => r("countdown"), 50000)), wait(200)])',
        'countdown',
    ],
    [
        'nano-sib, ticking',
        'return Promise.race([new Promise(r => setInterval(() => r("ticking"), 1000)), wait(200)])',
        'ticking',
    ],
    [
        'aeld, poke, unwanted',
        'const ran = []; addEventListener("poke", () => ran.push("unwanted")); addEventListener("poke", () => ran.push("b")); dispatchEvent(new Event("poke")); return ran',
        ['b'],
    ],
    ['nowoif, #casino', 'return String(open("#casino", "_self"))', 'null'],
    [
        'nowoif, #decoy, 10',
        'const w = open("#decoy", "_self"); w.focus(); return [w.closed, w === window]',
        [false, false],
    ],
    ['noeval-if, hostile', 'return [typeof eval("\'hostile\'"), eval("1")]', ['undefined', 1]],
    ['nowebrtc', 'const peer = new RTCPeerConnection(); peer.close(); return peer instanceof EventTarget', false],
    ['nofab', 'return new Promise(r => blockAdBlock.onDetected(() => r("yes")).onNotDetected(() => r("no")))', 'no'],
    ['popads-dummy', 'return typeof PopAds', 'object'],
    [
        'prevent-innerHTML, b, wall',
        'const b = document.createElement("b"); b.innerHTML = "a"; b.innerHTML = "wall"; return b.innerHTML',
        'a',
    ],
    ['disable-newtab-links', 'return isClickHeard("#tab")', false],
    ['trusted-override-element-method, HTMLElement.prototype.click, #forced', 'return isClickHeard("#forced")', false],
    [
        'trusted-replace-argument, document.getElementById, 0, json:"tab", condition, bait',
        'return document.getElementById("bait")?.id',
        'tab',
    ],
    ['trusted-replace-argument, RegExp.prototype.test, 0, repl:/mp4$/mp3/', 'return /mp3/.test("a.mp4")', true],
    ['trusted-replace-outbound-text, atob, tracker, none', 'return atob(btoa("a tracker"))', 'a none'],
    [
        'trusted-prevent-dom-bypass, Node.prototype.appendChild, JSON.parse',
        'return document.body.appendChild(document.createElement("iframe")).contentWindow.JSON.parse === JSON.parse',
        true,
    ],

    ['set-cookie, consent, rejected', 'return document.cookie.includes("consent=rejected")', true],
    ['trusted-set-cookie, seen, at $now$; x, 1day', 'return /seen=at \\d+%3B x/.test(document.cookie)', true],
    [
        'remove-cookie, /^meter/',
        'document.cookie = "meter1=9"; await loaded; return document.cookie.includes("meter1")',
        false,
    ],
    ['set-local-storage-item, agreed, false', 'return localStorage.agreed', 'false'],
    ['set-session-storage-item, asked, emptyArr', 'return sessionStorage.asked', '[]'],
    ['trusted-set-local-storage-item, choice, {"ads":0}', 'return localStorage.choice', '{"ads":0}'],
    ['trusted-set-session-storage-item, tier, gold', 'return sessionStorage.tier', 'gold'],

    ['rmnt, script, /wipe[d]/', 'return window.inline1 ?? "never ran"', 'never ran'],
    ['rmnt, #text, /^Advert$/', 'return $("#label").textContent', ''],
    ['rpnt, script, /seconds: \\d+/, seconds: 0', 'return inline2.seconds', 0],
    ['ra, data-a|data-b, #locked', 'await loaded; return Object.keys($("#locked").dataset)', []],
    [
        'rc, blurred, , stay',
        'await loaded; $("#locked").className = "a blurred"; await painted(); return $("#locked").className',
        'a',
    ],
    ['set-attr, #label, title, [lang]', 'await loaded; return $("#label").title', 'en'],
    ['trusted-set-attr, #locked, title, any text', 'await loaded; return $("#locked").title', 'any text'],
    [
        'href-sanitizer, .out, ?to',
        'await loaded; return [...document.querySelectorAll(".out")].map(a => a.pathname)',
        ['/real', '/out'],
    ],
    ['href-sanitizer, #coded, ?u /^a1(.*)$/ -base64', 'await loaded; return $("#coded").href', 'http://b.localhost/'],
    [
        'trusted-click-element, #first\\, #second',
        'await loaded; await wait(400); return $("#first").checked && $("#second").checked',
        true,
    ],

    [
        'no-fetch-if, /bait method:HEAD',
        'return [(await fetch("/bait", { method: "HEAD" })).status, (await fetch("/bait")).status]',
        [200, 404],
    ],
    ['trusted-prevent-fetch, /vast, <VAST/>', 'return fetched("/vast")', '<VAST/>'],
    ['no-xhr-if, /bait, length:7', 'return (await xhr("/bait")).length', 7],
    ['trusted-prevent-xhr, /vast, <VAST/>', 'return xhr("/vast")', '<VAST/>'],
    [
        'json-prune, promo feed.[-].paid, feed',
        'return JSON.parse(\'{"promo":1,"feed":[{"paid":1},{"paid":1},2]}\')',
        { feed: [2] },
    ],
    ['json-prune, rows.*.slot', 'return Response.json({ rows: [{ slot: 1, a: 2 }] }).json()', { rows: [{ a: 2 }] }],
    [
        'json-edit, ..tiles.*[?.kind^="spon"]',
        'return JSON.parse(\'[{"tiles":[{"kind":"sponsor"},{"kind":"a"}]}]\')',
        [{ tiles: [{ kind: 'a' }] }],
    ],
    [
        'trusted-json-edit, [?!.spared]..shield=false',
        'return [\'{"a":{"shield":1}}\', \'{"spared":1,"shield":1}\'].map(text => JSON.parse(text))',
        [{ a: { shield: false } }, { spared: 1, shield: 1 }],
    ],
    [
        'trusted-edit-inbound-object, JSON.stringify, 0, [?.client=/^W/]+={"p":1}',
        'const o = { client: "WEB" }; return [JSON.stringify(o), o]',
        ['{"client":"WEB","p":1}', { client: 'WEB' }],
    ],
    ['json-prune-fetch-response, ads, , propsToMatch, ?a', 'return fetched("/data.json?a")', '{"items":[1,2]}'],
    ['json-prune-xhr-response, ads, , propsToMatch, url:?a', 'return xhr("/data.json?a", "json")', { items: [1, 2] }],
    [
        'json-edit-fetch-response, .items[-1], propsToMatch, ?b',
        'return fetched("/data.json?b")',
        '{"ads":"on","items":[1]}',
    ],
    [
        'json-edit-xhr-response, .items.*[?@<2], propsToMatch, ?b',
        'return xhr("/data.json?b")',
        '{"ads":"on","items":[2]}',
    ],
    [
        'trusted-json-edit-fetch-response, .items=[], propsToMatch, ?c',
        'return fetched("/data.json?c")',
        '{"ads":"on","items":[]}',
    ],
    [
        'trusted-json-edit-xhr-response, .ads=repl({"regex":"n$"\\,"replacement":"ff"}), propsToMatch, ?c',
        'return xhr("/data.json?c")',
        '{"ads":"off","items":[1,2]}',
    ],
    ['trusted-rpfr, \'"ads"\', \'"no"\', ?d', 'return fetched("/data.json?d")', '{"no":"on","items":[1,2]}'],
    ['trusted-replace-xhr-response, /\\d/g, 0, ?d', 'return xhr("/data.json?d")', '{"ads":"on","items":[0,0]}'],
    ['xml-prune, Period[id="ad"], , stream', 'return fetched("/stream.txt")', '<MPD><Period/></MPD>'],
];
/** These would disturb the others. */
const LONERS = ['noeval', 'set-cookie-reload, a, 1', 'trusted-set-cookie-reload, b, two'];

const PAGE = `<body>
    <a id="tab" target="_self"></a> <a id="forced"></a> <p id="label" lang="en">Advert</p> <p id="locked" data-a data-b></p>
    <a class="out" href="/out?to=http://b.localhost/real"></a> <a class="out" href="/out?to=javascript:alert(1)"></a>
    <a id="coded" href="/ck?u=a1${btoa('http://b.localhost/')}"></a>
    <input id="first" type="checkbox"> <input id="second" type="checkbox">
    <script>inline1 = 'wiped'</script>
    <script>inline2 = { seconds: 30 }</script>
    <script>
        const results = [];
        const $ = selector => document.querySelector(selector);
        const tried = async run => { try { return await run() } catch (error) { return error.name } };
        const wait = ms => new Promise(done => setTimeout(done, ms));
        const painted = () => new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)));
        const loaded = new Promise(done => addEventListener('load', done)).then(painted);
        const fetched = async url => (await fetch(url)).text();
        const xhr = (url, responseType = '') => new Promise(done => {
            const request = Object.assign(new XMLHttpRequest(), { responseType, onload: () => done(request.response) });
            request.open('GET', url);
            request.send();
        });
        function isClickHeard(selector, isHeard = false) {
            Object.assign($(selector), { onclick: () => (isHeard = true) }).click();
            return isHeard;
        }
    </script>
    ${CASES.map(([, code]) => `<script>results.push(tried(async () => { ${code} }))</script>`).join('\n')}`;

const FILES = {
    '/': PAGE,
    '/data.json': '{"ads":"on","items":[1,2]}',
    '/stream.txt': '<MPD><Period id="ad"/><Period/></MPD>',
};

test('every scriptlet is among those shown here', () => {
    const shown = [...CASES.map(([call]) => call), ...LONERS].map(
        call => parseCosmeticRule(`a.example##+js(${call})`, true).effect?.calls[0].name ?? call,
    );
    expect(new Set(shown)).toEqual(new Set(Object.keys(SCRIPTLETS)));
});

test('each scriptlet does its work before the page’s scripts, on its own site only', async ({ phone, sites }) => {
    await saveCustomRules(phone, [
        ...CASES.map(([call]) => `site.localhost##+js(${call})`),
        ...LONERS.map((call, i) => `lone${i}.localhost##+js(${call})`),
    ]);
    await phone.visit(serve(sites, 'site', FILES));
    const results = await phone.page.evaluate('Promise.all(results)');
    await phone.visit(serve(sites, 'other', FILES));
    const untouched = await phone.page.evaluate('Promise.all(results)');
    CASES.forEach(([call, , expected], i) => {
        expect.soft(results[i], call).toEqual(expected);
        expect.soft(untouched[i], `without ${call}`).not.toEqual(expected);
    });

    await phone.visit(serve(sites, 'lone0', { '/': '<script>result = typeof eval("1")</script>' }));
    await phone.page.expect('result').toBe('undefined');
    for (const [name, cookie] of Object.entries({ lone1: 'a=1', lone2: 'b=two' })) {
        await phone.enter(serve(sites, name, { '/': '<p>' }));
        await phone.page
            .expect('[document.cookie, performance.getEntriesByType("navigation")[0].type]')
            .toEqual([cookie, 'reload']);
        expect(arrivals(sites, name).filter(url => url.endsWith('/'))).toHaveLength(2);
    }
});

test('scriptlets run under a strict CSP and in frames that started without them, until the site is switched off', async ({
    phone,
    sites,
}) => {
    const list = [
        'site.localhost##+js(rmnt, script, nagged)',
        "site.localhost#%#//scriptlet('set-constant', 'adGuard', 'true')",
        'frame.localhost#$#override-property-read first 1; override-property-read second 2',
        'site.localhost>>##+js(set, inherited, 3)',
        'site.localhost##+js(trusted-set, untrusted, true)',
    ];
    const strict = { 'Content-Security-Policy': "script-src 'nonce-n'; require-trusted-types-for 'script'" };
    sites.add('hop', site => site.get('/', c => c.redirect('http://frame.localhost/')));
    serve(sites, 'frame', { '/': '<script nonce="n">isReady = true</script>' }, strict);
    serve(
        sites,
        'site',
        { '/': '<script nonce="n">nagged = true</script><iframe src="//hop.localhost/"></iframe>' },
        strict,
    );
    const inPage = '[self.nagged, self.adGuard, self.untrusted, self.first].join()';
    const inFrame = '[self.isReady, self.first, self.second, self.inherited, self.adGuard].join()';

    await phone.visit('site.localhost');
    await phone.subscribe(`${serve(sites, 'rules', { '/list.txt': list.join('\n') })}/list.txt`);
    await phone.page.expect(inPage).toBe('true,true,,');

    await phone.visit('site.localhost/?again');
    await phone.page.expect(inPage).toBe(',true,,');
    await phone.page.frame('http://frame.localhost').expect(inFrame).toBe('true,1,2,3,');

    await phone.tap(/requests? blocked/);
    await expect(phone.screen.getByLabel('Scripts: 5')).toBeVisible();
    await phone.loading(() => phone.tap('Block ads on this site'));
    await phone.page.expect(inPage).toBe('true,,,');
    await phone.page.frame('http://frame.localhost').expect(inFrame).toBe('true,,,,');
});
