import { once } from 'node:events';
import { WebSocketServer } from 'ws';
import { arrivals, expect, serve, test } from './support/test';

async function subscribeTo(phone, sites, ...rules) {
    await phone.subscribe(`${serve(sites, 'rules', { '/list.txt': rules.join('\n') })}/list.txt`);
}

test('a blocked page says why and can be opened all the same, and addresses lose their tracking', async ({
    phone,
    sites,
}) => {
    await subscribeTo(phone, sites, '0.0.0.0 scam.localhost', '$removeparam=utm_source', '$removeparam=needed');
    serve(sites, 'scam', {
        '/': '<script src="/own.js"></script><script src="//ads.localhost/sticky.js"></script>',
        '/own.js': 'ran = true',
    });
    serve(sites, 'site', {
        '/': '<a id="bad" href="//scam.localhost/">Prize</a> <a id="tagged" href="/next?a=1&utm_source=x#top">Next</a>',
        '/next': 'Next',
    });
    await phone.visit('site.localhost/?utm_source=mail');
    await phone.page.tap('#bad');
    await expect(phone.text('This page is blocked')).toBeVisible();
    await expect(phone.text('||scam.localhost^')).toBeVisible();
    await phone.photograph('blocked-page');
    await phone.tap('Go back');
    await phone.loading(() => phone.page.tap('#tagged'));
    expect(await phone.page.evaluate('location.href')).toBe('http://site.localhost/next?a=1#top');
    expect(arrivals(sites, 'site').join()).not.toContain('utm_source');
    expect(arrivals(sites, 'scam')).toEqual([]);

    await phone.enter('scam.localhost');
    await phone.loading(() => phone.tap('Continue'));
    expect(await phone.page.evaluate('ran')).toBe(true);
    expect(arrivals(sites, 'ads')).toEqual([]);

    sites.add('stubborn', site =>
        site.get('/', c => (c.req.query('needed') ? c.html('In') : c.redirect('/?needed=1'))),
    );
    await phone.enter('stubborn.localhost');
    await phone.page.expect('document.body.textContent').toBe('In');
});

test('a redirect rule answers with a neutral file, and nothing reaches the advertiser', async ({ phone, sites }) => {
    const names =
        'noopjs noop.json noopframe 1x1.gif 3x2.png 32x32.png noopmp3-0.1s noopmp4-1s google-ima.js googletagservices_gpt.js google-analytics_analytics.js amazon_apstag.js nofab.js fingerprint2.js prebid-ads.js googlesyndication_adsbygoogle.js chartbeat.js';
    await subscribeTo(phone, sites, ...names.split(' ').map(name => `||ads.localhost/${name}|$redirect-rule=${name}`));
    serve(sites, 'site', { '/': '<body>' });
    await phone.visit('site.localhost');
    const results = await phone.page.evaluate(`(async () => {
        const load = (tag, name, event = 'load') => new Promise((resolve, reject) => document.body.append(Object.assign(
            document.createElement(tag),
            { src: '//ads.localhost/' + name, ['on' + event]: ({ target }) => resolve(target), onerror: () => reject(Error(name)) },
        )));
        const using = (name, use) => load('script', name).then(() => new Promise(use));
        const queued = new Promise(done => window.googletag = { cmd: [() => done(googletag.pubads().getSlots().length)] });
        await load('script', 'googletagservices_gpt.js');
        return {
            script: await using('noopjs', done => done('loaded')),
            other: await load('script', 'other.js').catch(() => 'failed'),
            json: await (await fetch('//ads.localhost/noop.json', { credentials: 'include', headers: { 'X-Id': '1' } })).json(),
            widths: await Promise.all(['1x1.gif', '3x2.png', '32x32.png'].map(async name => (await load('img', name)).naturalWidth)),
            mp3: (await load('audio', 'noopmp3-0.1s', 'canplay')).duration > 0,
            mp4: Math.round((await load('video', 'noopmp4-1s', 'canplay')).duration),
            slots: await queued,
            videoAd: await using('google-ima.js', done => {
                const loader = new google.ima.AdsLoader(new google.ima.AdDisplayContainer());
                loader.addEventListener(google.ima.AdErrorEvent.Type.AD_ERROR, event => done(event.getError().getErrorCode()));
                loader.requestAds(new google.ima.AdsRequest());
            }),
            hit: await using('google-analytics_analytics.js', done => ga('send', { hitCallback: () =>
                dataLayer.push({ eventCallback: () => done('called back') }) })),
            bids: await using('amazon_apstag.js', done => apstag.fetchBids({}, done)),
            check: await using('nofab.js', done => blockAdBlock.onDetected(() => done('found')).onNotDetected(() => done('none'))),
            print: await using('fingerprint2.js', done => new Fingerprint2().get(id => done(typeof id))),
            flag: await using('prebid-ads.js', done => done(canRunAds)),
            adSense: await using('googlesyndication_adsbygoogle.js', done => done(adsbygoogle.push({}) && adsbygoogle.loaded)),
            widget: await using('chartbeat.js', done => done(String(pSUPERFLY.virtualPage()))),
        };
    })()`);
    expect(results).toEqual({
        script: 'loaded',
        other: 'failed',
        json: {},
        widths: [1, 3, 32],
        mp3: true,
        mp4: 1,
        slots: 0,
        videoAd: 1009,
        hit: 'called back',
        bids: [],
        check: 'none',
        print: 'string',
        flag: true,
        adSense: true,
        widget: '',
    });
    expect(arrivals(sites, 'ads')).toEqual([]);
});

test('a blocked WebSocket never connects, and any other works as ever', async ({ phone, sites }) => {
    const connected = [];
    const server = new WebSocketServer({ host: '127.0.0.1', port: 0 }).on('connection', (socket, { url }) => {
        connected.push(url);
        socket.on('message', data => socket.send(data, () => socket.close(4000, 'bye')));
    });
    await once(server, 'listening');
    const talk = path =>
        phone.page.evaluate(`new Promise(done => {
            const heard = [];
            const socket = new (class extends WebSocket {})('ws://127.0.0.1:${server.address().port}${path}', 'chat');
            socket.binaryType = 'arraybuffer';
            socket.onopen = () => socket.send(new Uint8Array(3));
            socket.onerror = () => heard.push('error');
            socket.addEventListener('message', ({ data, target }) => heard.push(data.byteLength, target.protocol));
            socket.onclose = ({ code, reason }) => done([...heard, code, reason, socket.readyState === WebSocket.CLOSED]);
        })`);
    await subscribeTo(phone, sites, '/spy$websocket');
    await phone.visit(serve(sites, 'site', { '/': 'Chat' }));
    expect(await talk('/spy')).toEqual(['error', 1006, '', true]);
    expect(await talk('/room')).toEqual([3, 'chat', 4000, 'bye', true]);
    expect(connected).toEqual(['/room']);

    await phone.tap(/^1 requests? blocked/);
    await phone.loading(() => phone.tap('Block ads on this site'));
    expect(await talk('/spy')).toContain(4000);
    server.close();
});

test('pop-ups and pop-unders that rules name are stopped, and a link that the user taps is not', async ({
    phone,
    sites,
}) => {
    await subscribeTo(phone, sites, '$popup,3p,domain=site.localhost', '*$popunder,3p,domain=site.localhost');
    serve(sites, 'casino', { '/': 'Win' });
    serve(sites, 'friend', { '/': 'Friend' });
    sites.add('hop', site => site.get('/', c => c.redirect('http://casino.localhost/')));
    serve(sites, 'site', {
        '/': `<p><button id="up" onclick="popup = window.open('//casino.localhost/')">Play</button>
              <p><button id="late" onclick="popup = window.open('/bounce')">Play</button>
              <p><button id="under" onclick="window.open('/film')">Play</button>
              <p><a href="//friend.localhost/" target="_blank">A friend</a>`,
        '/bounce': '<script>location = "//casino.localhost/"</script>',
        '/film': '<script>opener.location = "//casino.localhost/"</script>Film',
    });
    await phone.visit('site.localhost');
    await phone.page.tap('#up');
    await expect(phone.control(/^1 requests? blocked/)).toBeVisible();
    await phone.page.tap('#late');
    await expect(phone.control('2 requests blocked')).toBeVisible();
    await phone.page.expect('popup.closed').toBe(true);

    await phone.page.tap('a');
    await phone.page.expect('location.host').toBe('friend.localhost');
    await phone.press('System Back');
    await phone.page.tap('#under');
    await phone.page.expect('document.body.innerText').toBe('Film');
    await phone.press('System Back');
    await expect(phone.control('3 requests blocked')).toBeVisible();
    expect(arrivals(sites, 'casino')).toEqual([]);
});
