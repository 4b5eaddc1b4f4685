import { Finder } from '../../src/runtime/pageTools/finder';
import { eventually, startWebKit } from './webkit/startWebKit';

test('in WebKit find counts the matches in sight, and scrolls to the current one', async () => {
    const webKit = await startWebKit();
    const finder = new Finder(webKit.web);
    const page = '<!doctype html><p>A Caf<b>é</b><p hidden>cafe<p style="margin-top: 5000px">The CAFE';
    try {
        webKit.server.add('guide', site => site.get('/', c => c.html(page)));
        await webKit.visit('http://guide.localhost/');
        await finder.open(webKit.page.tabId);
        finder.search('cafe');
        await eventually(() => expect(finder.value.result).toEqual({ position: 1, count: 2 }));
        finder.step(1);
        await eventually(() => expect(finder.value.result).toEqual({ position: 2, count: 2 }));
        expect(await webKit.evaluate('scrollY')).toBeGreaterThan(4000);
    } finally {
        await webKit.close();
    }
});
