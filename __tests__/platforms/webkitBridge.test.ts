import * as v from 'valibot';
import { startWebKit } from './webkit/startWebKit';

test.each(['page', 'isolated'])('in WebKit a script of the %s world calls the app, and gets its reply', async world => {
    const webKit = await startWebKit({ bridgeWorld: world });
    const source = `webkit.messageHandlers.winnowBridge
        .postMessage('{"channel": "c", "id": 1, "method": "double", "payload": 21}')
        .then(reply => sessionStorage.setItem('reply', JSON.parse(reply).result))`;
    try {
        webKit.web.bridge.handle('double', v.number(), number => number * 2);
        webKit.web.setup.add({ scripts: () => [{ id: 'call', origins: ['*'], world, source: () => source }] });
        await webKit.visit('http://news.localhost/');
        const replied = 'new Promise(done => setInterval(() => sessionStorage.reply && done(sessionStorage.reply)))';
        expect(await webKit.evaluate(replied)).toBe('42');
    } finally {
        await webKit.close();
    }
});
