import { nodeCrypto } from '../../dev/host/crypto';
import { draftOf } from '../../src/core/userscripts/script';
import { Prompts } from '../../src/runtime/prompts';
import { Userscripts } from '../../src/runtime/userscripts';
import { openStorage } from '../support/openStorage';
import { script } from '../support/userscript';
import { eventually, startWebKit } from './webkit/startWebKit';

test.each([
    ['page', 'page'],
    ['isolated', 'content'],
])('in WebKit a userscript of the %s world starts first and stores a value', async (bridgeWorld, injectInto) => {
    const webKit = await startWebKit({ bridgeWorld });
    try {
        const { storage } = await openStorage();
        const services = { ...webKit.services, crypto: nodeCrypto };
        const { installed } = new Userscripts({ services, storage, web: webKit.web, prompts: new Prompts() });
        const header = [
            'match *://site.localhost/*',
            'run-at document-start',
            `inject-into ${injectInto}`,
            'grant GM_getValue',
            'grant GM_setValue',
        ];
        const body = `GM_setValue('visits', GM_getValue('visits', 0) + 1); report('visits', GM_getValue('visits'))`;
        await installed.install(draftOf(script('Counter', header, body), null));
        const page = '<!doctype html><script nonce="a">seenFirst = document.documentElement.dataset.visits</script>';
        webKit.server.add('site', site =>
            site.get('/*', c => c.html(page, 200, { 'Content-Security-Policy': "script-src 'nonce-a'" })),
        );

        for (const visits of ['1', '2']) {
            await webKit.visit(`http://site.localhost/${visits}`);
            expect(await webKit.evaluate('seenFirst')).toBe(visits);
            await eventually(async () =>
                expect(await storage.scriptData.loadValues()).toMatchObject([{ key: 'visits', value: visits }]),
            );
            await webKit.visit('http://forum.localhost/');
        }
    } finally {
        await webKit.close();
    }
});
