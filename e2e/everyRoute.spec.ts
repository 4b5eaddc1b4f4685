import { saveCustomRules } from './support/customRules';
import { arrivals, expect, serve, test } from './support/test';

const SPY = 'http://spy.localhost';
const ROUTES =
    'beacon event-stream favicon fetch font frame image media nested-frame object script service-worker socket style worker xhr';

const PAGE = `<title>Every route</title>
    <link rel="icon" href="${SPY}/favicon"><link rel="stylesheet" href="${SPY}/style">
    <style>@font-face { font-family: spy; src: url(${SPY}/font) } p { font-family: spy }</style>
    <script src="${SPY}/script"></script>
    <p>Text</p><img src="${SPY}/image"><object data="${SPY}/object"></object>
    <iframe src="${SPY}/frame"></iframe><iframe src="http://middle.localhost/"></iframe>
    <script>
        const heard = (target, type) => new Promise(done => (target['on' + type] = () => done(target)));
        const request = new XMLHttpRequest();
        request.open('GET', '${SPY}/xhr');
        request.send();
        navigator.sendBeacon('${SPY}/beacon');
        navigator.serviceWorker.register('/service.js');
        navigator.serviceWorker.ready.then(({ active }) => active.postMessage(''));
        Promise.allSettled([
            fetch('${SPY}/fetch'),
            document.fonts.load('1em spy'),
            heard(request, 'loadend'),
            heard(new Audio('${SPY}/media'), 'error'),
            heard(new EventSource('${SPY}/event-stream'), 'error').then(stream => stream.close()),
            heard(new WebSocket('ws://spy.localhost/socket'), 'close'),
            heard(new Worker('/worker.js'), 'message'),
            heard(navigator.serviceWorker, 'message'),
        ]).then(() => (window.hasTriedAll = true));
    </script>`;

test('a page reaches a blocked host by no route, and by all with blocking off', async ({ phone, sites }) => {
    const routesTaken = () => [...new Set(arrivals(sites, 'spy').map(url => url.split('/').pop()))].sort().join(' ');
    serve(sites, 'spy', { '/*': '' });
    serve(sites, 'middle', { '/': `<iframe src="${SPY}/nested-frame"></iframe>` });
    const leaky = serve(sites, 'leaky', {
        '/': PAGE,
        '/worker.js': `fetch('${SPY}/worker').catch(() => {}).then(() => postMessage(''))`,
        '/service.js': `onmessage = ({ source }) => fetch('${SPY}/service-worker').catch(() => {}).then(() => source.postMessage(''))`,
    });
    await saveCustomRules(phone, ['||spy.localhost^']);
    await phone.visit(leaky);
    await phone.page.expect('window.hasTriedAll').toBe(true);
    // The app fetches an icon once the visit is in the history.
    await phone.tap('Menu', 'History');
    await expect(phone.control('Every route')).toBeVisible();
    await phone.tap('Back', /requests? blocked/);
    await phone.photograph('report-one-host');
    expect(routesTaken()).toBe('');

    await phone.loading(() => phone.tap('Block ads on this site'));
    await expect.poll(routesTaken).toBe(ROUTES);
});
