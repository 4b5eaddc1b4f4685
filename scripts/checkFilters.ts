import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as v from 'valibot';
import { parseUrl } from '../src/core/address/url';
import { compileList } from '../src/core/filters/compileList';
import { FilterEngine } from '../src/core/filters/engine';
import { type RequestType, TYPE_BITS } from '../src/core/filters/requestTypes';
import type { ActiveList } from '../src/core/filters/snapshot';
import { finish } from '../src/core/work';
import { runTool } from './runTool';

/** The names that browser extensions, and so most recorded crawls, have for some types. */
const OTHER_NAMES: Record<string, RequestType | undefined> = {
    main_frame: 'document',
    sub_frame: 'subdocument',
    xhr: 'xmlhttprequest',
    fetch: 'xmlhttprequest',
    beacon: 'ping',
};

const Address = v.pipe(
    v.string(),
    v.transform(text => parseUrl(text)?.href ?? text),
);
const Type = v.pipe(
    v.string(),
    v.transform(name => OTHER_NAMES[name] ?? name),
    v.picklist(Object.keys(TYPE_BITS) as RequestType[]),
);
const RequestLine = v.pipe(v.string(), v.parseJson(), v.object({ url: Address, frameUrl: Address, type: Type }));

function loadList(path: string): ActiveList {
    const text = legacyHookDecode(readFileSync(path));
    const { snapshot, ruleCount, skipped } = finish(compileList(text, { trusted: true, platform: 'chromium' }));
    console.error(`${path}: ${ruleCount} rules, ${skipped.length} skipped`);
    return { id: path, snapshot };
}

runTool(async paths => {
    if (paths.length === 0) {
        throw new Error('Usage: npm run -s filters:check -- LIST... < requests.jsonl');
    }
    const engine = new FilterEngine(paths.map(loadList));
    let lineNumber = 0;
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
        lineNumber++;
        if (line.trim() === '') {
            continue;
        }
        const request = v.safeParse(RequestLine, line.trim());
        if (!request.success) {
            throw new Error(`Line ${lineNumber} is not a {url, frameUrl, type} request: ${request.issues[0].message}`);
        }
        const verdict = engine.match(request.output.url, request.output.frameUrl, request.output.type);
        console.log(JSON.stringify({ blocked: verdict?.blocked ?? false, rule: verdict?.rule ?? null }));
    }
});
