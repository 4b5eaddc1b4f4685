import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { PUBLIC_DATA, PUBLIC_LISTS, readPublicList, readRecordedRequests } from '../../../scripts/publicData';
import { parseCosmeticRule } from '../../../src/core/filters/cosmetic/rule';
import { Conditions } from '../../../src/core/filters/directives';
import { guessType } from '../../../src/core/filters/guessType';
import { parseNetworkRule } from '../../../src/core/filters/network/rule';
import { compile, engineOf } from './engineOf';
import { requestsFor } from './requestsFor';

const easyEngine = () => engineOf(readPublicList('easylist'), readPublicList('easyprivacy'));
const isBlocked = (engine, { url, frameUrl, type, method }) =>
    engine.match(url, frameUrl, type, method)?.blocked ?? false;

/** What Chromium has put on a request by the time that Android offers it. */
function headersOf({ url, frameUrl, type }) {
    const accept = { image: 'image/avif,image/webp,*/*', stylesheet: 'text/css,*/*;q=0.1' }[type] ?? '*/*';
    const isCrossOrigin = url.split('/')[2] !== frameUrl.split('/')[2];
    const sendsOrigin = type === 'font' || type === 'ping' || (type === 'xmlhttprequest' && isCrossOrigin);
    return { accept, origin: sendsOrigin ? frameUrl : undefined, range: type === 'media' ? 'bytes=0-' : undefined };
}

function networkLinesOf(text) {
    const conditions = new Conditions('chromium');
    return text.split(/\s*\n\s*/).filter(line => {
        const isRule = conditions.hold && /^[^![]/.test(line);
        conditions.read(line);
        return isRule && parseCosmeticRule(line, true) === null;
    });
}

(PUBLIC_DATA ? describe : describe.skip)('with the public data of WINNOW_DATA', () => {
    test('EasyList and EasyPrivacy give all 95,624 recorded verdicts', () => {
        const engine = easyEngine();
        const requests = readRecordedRequests();
        expect(requests).toHaveLength(95_624);
        expect(requests.filter(request => isBlocked(engine, request) !== request.blocked)).toEqual([]);
    });

    test('guessing each request’s type changes under 0.1% of those verdicts', () => {
        const engine = easyEngine();
        const requests = readRecordedRequests();
        const changed = requests.filter(
            request =>
                isBlocked(engine, { ...request, type: guessType(request.url, headersOf(request)) }) !== request.blocked,
        );
        expect(changed.length / requests.length).toBeLessThan(0.001);
    });

    test('99.9% of EasyList and EasyPrivacy are applied, and 99% of all the lists', () => {
        const lists = PUBLIC_LISTS.map(name => compile(readPublicList(name)));
        const shareApplied = some => {
            const applied = some.reduce((sum, list) => sum + list.ruleCount, 0);
            return applied / some.reduce((sum, list) => sum + list.skipped.length, applied);
        };
        expect(shareApplied([lists[0]])).toBeGreaterThanOrEqual(0.999);
        expect(shareApplied([lists[1]])).toBeGreaterThanOrEqual(0.999);
        expect(shareApplied(lists)).toBeGreaterThanOrEqual(0.99);
    });

    test.each(PUBLIC_LISTS)('requests made for every network rule of %s get the verdict that both peers give', name => {
        const lines = networkLinesOf(readPublicList(name));
        // The peers are older than `reason`, and cannot be told a request's method.
        const rules = lines.join('\n').replace(/,reason=\w+$/gm, '');
        const requests = lines
            .map(line => parseNetworkRule(line))
            .flatMap(rule => (rule.options ? requestsFor(rule) : []));
        const input = JSON.stringify({ rules, requests });
        const output = execFileSync(process.execPath, [join(__dirname, 'askPeers.mjs')], {
            input,
            maxBuffer: Infinity,
        });
        const verdicts = JSON.parse(output.toString().split('\n').pop());
        const agreed = requests.flatMap((request, i) =>
            verdicts[i][0] === verdicts[i][1] ? { ...request, method: '', blocked: verdicts[i][0] } : [],
        );

        const engine = engineOf(rules);
        expect(agreed.length / requests.length).toBeGreaterThan(0.98);
        expect(agreed.filter(request => isBlocked(engine, request) !== request.blocked)).toEqual([]);
    });
});
