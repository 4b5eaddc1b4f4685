import { NodeHttp } from '../../../dev/host/http';
import { FilterEngine } from '../../../src/core/filters/engine';
import { CustomRules } from '../../../src/runtime/blocker/customRules';
import { listCompiler } from '../../../src/runtime/blocker/listCompiler';
import { FilterLists } from '../../../src/runtime/blocker/lists';
import { openStorage } from '../../support/openStorage';

// Jest puts Node's ArrayBuffer in place of the one that typed arrays have here, so a snapshot's bytes would not be one.
global.ArrayBuffer = new Uint32Array().buffer.constructor;

/** The lists and custom rules as the app starts them, on real SQLite and HTTP. Hand `storage` on to restart. */
export async function openLists({ sitesPort = 0, offers = [], storage = null } = {}) {
    storage ??= (await openStorage()).storage;
    const time = { now: Date.UTC(2027, 0, 1) };
    const services = {
        clock: { now: () => time.now, sinceBoot: () => performance.now() },
        scheduler: { yield: async () => {}, after: () => () => {} },
        http: new NodeHttp({ sitesPort, loopbackOnly: true }),
        logger: { error: jest.fn() },
    };
    const compile = jest.fn(listCompiler(services, () => 'chromium'));
    const customRules = new CustomRules(storage.customRules, services.clock, compile);
    const lists = new FilterLists(storage, services, compile, customRules, offers);
    await lists.load();

    function blocks(host) {
        const engine = new FilterEngine(lists.active.value);
        return engine.match(`https://${host}/a.js`, 'https://site.example/', 'script')?.blocked ?? false;
    }

    return { storage, time, services, compile, customRules, lists, blocks };
}
