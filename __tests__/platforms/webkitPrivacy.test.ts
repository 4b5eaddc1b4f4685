import { DEFAULTS } from '../../src/constants/defaults';
import { Protections } from '../../src/runtime/privacy/protections';
import { eventually, startWebKit } from './webkit/startWebKit';

const SITE = 'http://maps.localhost';
/** WebKit runs no script of ours in a frame until its document has arrived. */
const NEW_FRAME = `document.body.appendChild(Object.assign(document.createElement('iframe'), { src: '/' })).contentWindow`;

let webKit;

beforeAll(async () => {
    webKit = await startWebKit();
    webKit.server.add('maps', site => site.get('*', c => c.html('<p>Maps</p>')));
    webKit.protections = new Protections(webKit.web, { value: DEFAULTS.settings }, webKit.sites);
    await webKit.visit(`${SITE}/`);
}, 120_000);

afterAll(() => webKit.close());

test('WebKit’s pages and their new frames see Global Privacy Control', async () => {
    const signals = `[window, ${NEW_FRAME}].map(scope => scope.navigator.globalPrivacyControl)`;
    expect(await webKit.evaluate(signals)).toEqual([true, true]);
});

test('a wish for the location is put to the app, from a new frame too', async () => {
    const asked = [];
    webKit.web.port.on('message', ({ data, origin }) => data.includes('permissions.location') && asked.push(origin));
    await webKit.sites.change(SITE, false, { location: 'block' });
    for (const call of [
        'navigator.geolocation.getCurrentPosition',
        `${NEW_FRAME}.navigator.geolocation.watchPosition`,
    ]) {
        expect(await webKit.evaluate(`new Promise(done => ${call}(done, error => done(error.code)))`)).toBe(1);
    }
    expect(asked).toEqual([SITE, SITE]);
});

test('a blank document opens a site’s address as a stranger', async () => {
    await webKit.web.navigator.openAsStranger({ id: webKit.page.tabId, incognito: false }, `${SITE}/next`);
    await eventually(() => {
        const { headers } = webKit.server.log.find(({ url }) => url === `${SITE}/next`);
        expect([headers['sec-fetch-site'], headers.referer]).toEqual(['cross-site', undefined]);
    });
});
