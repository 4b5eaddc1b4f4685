import { nodeCrypto } from '../../dev/host/crypto';
import { Blocker } from '../../src/runtime/blocker/blocker';
import { Cosmetics } from '../../src/runtime/blocker/cosmetics';
import { applyNetworkRules } from '../../src/runtime/blocker/networkRules';
import { Reports } from '../../src/runtime/blocker/reports';
import { ruleSuspects } from '../../src/runtime/blocker/ruleSuspects';
import { Troubleshooter } from '../../src/runtime/blocker/troubleshooter';
import { Watched } from '../../src/runtime/watched';
import { openLists } from '../runtime/blocker/openLists';
import { eventually, startWebKit } from './webkit/startWebKit';

const SCRIPTS = ['advert', 'basket', 'counter'];
let webKit;

beforeAll(async () => (webKit = await startWebKit()));
afterAll(() => webKit.close());

test('the rule that breaks a page is found and lifted where blocking is by compiled rule lists', async () => {
    const { web, sites, server, page } = webKit;
    const services = { ...webKit.services, crypto: nodeCrypto };
    const { lists, customRules } = await openLists();
    const reports = new Reports(web.pages, services.scheduler);
    const blocker = new Blocker(web, lists, reports, new Watched({ blockingEnabled: true }), sites, services);
    const cosmetics = new Cosmetics(web, blocker, services);
    const troubleshooter = new Troubleshooter(web, [ruleSuspects({ blocker, cosmetics, customRules, reports })]);
    applyNetworkRules(web, blocker, reports, services.clock);
    await blocker.start();

    const markup = SCRIPTS.map(name => `<script src="//cdn.localhost/${name}"></script>`).join('');
    const asScript = { 'Content-Type': 'text/javascript' };
    server.add('shop', site => site.get('/', c => c.html(`<!doctype html><script>ran = []</script>${markup}`)));
    server.add('cdn', site => site.get('/:name', c => c.body(`ran.push('${c.req.param('name')}')`, 200, asScript)));
    await customRules.append(...SCRIPTS.map(name => `||cdn.localhost/${name}`));
    await blocker.settled();
    await webKit.visit('http://shop.localhost/');
    await eventually(() => expect(reports.of(page.current).blockedCount).toBe(3));

    async function scriptsRunAfter(step) {
        await Promise.all([new Promise(loaded => web.port.on('progressed', loaded)), step()]);
        return webKit.evaluate('ran');
    }

    let ran = await scriptsRunAfter(() => troubleshooter.start(page));
    expect(ran).toEqual(SCRIPTS);
    while (troubleshooter.value.stage === 'asking') {
        const works = ran.includes('basket');
        ran = await scriptsRunAfter(() => troubleshooter.answer(works));
    }
    expect(troubleshooter.value.remedies).toEqual(['@@||cdn.localhost/basket$important,domain=shop.localhost']);
    expect(await scriptsRunAfter(() => troubleshooter.saveRemedies())).toEqual(['basket']);
    expect(webKit.errors).toEqual([]);
});
