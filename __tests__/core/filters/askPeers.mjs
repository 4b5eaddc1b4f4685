// Reads {rules, requests} and prints, for each request, whether uBlock Origin and Ghostery block it. It is a program of
// its own because Jest cannot load the first.
import { createRequire } from 'node:module';
import { json } from 'node:stream/consumers';
import { FiltersEngine, Request } from '@ghostery/adblocker';
import { pslInit, StaticNetFilteringEngine } from '@gorhill/ubo-core';

const OTHER_NAMES = { document: 'main_frame', subdocument: 'sub_frame' };

json(process.stdin).then(async ({ rules, requests }) => {
    const ubo = await StaticNetFilteringEngine.create({ noPSL: true });
    const { buf32 } = createRequire(import.meta.url)('@gorhill/ubo-core/build/publicsuffixlist.json');
    pslInit('com').fromSelfie({ magic: 3, buf32: Uint32Array.from(Object.values(buf32)) });
    await ubo.useLists([{ name: 'rules', raw: rules }]);
    const ghostery = FiltersEngine.parse(rules, { loadCosmeticFilters: false });

    const verdicts = requests.map(({ url, frameUrl, type: name }) => {
        const type = OTHER_NAMES[name] ?? name;
        return [
            ubo.matchRequest({ url, originURL: frameUrl, type }) === 1,
            ghostery.match(Request.fromRawDetails({ url, sourceUrl: frameUrl, type })).match,
        ];
    });
    process.stdout.write(`\n${JSON.stringify(verdicts)}`);
});
