import { reversal } from '../../../src/core/blocker/quickRules';
import { Report } from '../../../src/core/blocker/report';
import { FilterEngine } from '../../../src/core/filters/engine';
import { OWN_RULES_ID } from '../../../src/core/filters/list';
import { compile } from '../filters/engineOf';

const SITE = 'https://site.example/';

/** A list, and the user's rules as taps in the report leave them. */
function blockerWith(listText) {
    let own = [];
    const judge = (url, type = 'script', frameUrl = SITE) => {
        const lists = [
            { id: OWN_RULES_ID, snapshot: compile(own.join('\n')).snapshot },
            { id: 'list', snapshot: compile(listText).snapshot },
        ];
        return { url, type, frameUrl, verdict: new FilterEngine(lists).match(url, frameUrl, type) };
    };
    return {
        blocks: (...request) => judge(...request).verdict?.blocked ?? false,
        tap(reach, ...request) {
            const { add, remove } = reversal([judge(...request)], reach);
            return (own = own.filter(rule => !remove.includes(rule)).concat(add));
        },
    };
}

describe.each(['host', 'path'])('a tap on a %s', reach => {
    test.each([
        ['', 'https://cdn.example/a.js?v=1', 'script'],
        ['', 'http://user@cdn.example:8080/', 'image'],
        ['', 'https://cdn.example/a$script,domain=bank.example|^*/b', 'script'],
        ['', 'wss://cdn.example/live', 'websocket'],
        ['', `https://cdn.example/${'long'.repeat(200)}`, 'script'],
        ['||cdn.example^', 'https://cdn.example/a.js', 'script'],
        ['||cdn.example^$important', 'https://cdn.example/a.js', 'script'],
        ['||cdn.example^$popup', 'https://cdn.example/offer', 'popup'],
        ['||cdn.example^\n@@||cdn.example/a.js', 'https://cdn.example/a.js', 'script'],
    ])('reverses what %j says of its request, on that site only, and a second takes it back', (list, url, type) => {
        const { blocks, tap } = blockerWith(list);
        const before = blocks(url, type);
        tap(reach, url, type);
        expect([blocks(url, type), blocks(url, type, 'https://bank.example/')]).toEqual([!before, before]);
        expect(tap(reach, url, type)).toEqual([]);
    });
});

test('a tap on an address covers its other queries, and not the rest of its host', () => {
    const { blocks, tap } = blockerWith('');
    expect(tap('path', 'https://cdn.example/a.js?v=1')).toEqual(['||cdn.example/a.js^$important,domain=site.example']);
    expect([blocks('https://cdn.example/a.js?v=2'), blocks('https://cdn.example/a.json')]).toEqual([true, false]);
});

test('an address that the report cut short can still be blocked', () => {
    const url = `https://cdn.example/${'a'.repeat(2000)}`;
    const report = new Report();
    report.add({ url, type: 'script', frameUrl: SITE, verdict: null });
    const { blocks, tap } = blockerWith('');
    tap('path', report.groups()[0].requests[0].url);
    expect(blocks(url)).toBe(true);
});

test('a page that floods is counted in full, kept in part, and cannot crowd out what was blocked', () => {
    const report = new Report();
    const verdict = { blocked: true, rule: '||ads.example^', listId: 'list' };
    const request = { type: 'image', frameUrl: SITE };
    for (let i = 0; i < 5000; i++) {
        report.add({ ...request, url: `https://host${i}.example/`, verdict: null });
    }
    for (let i = 0; i < 5000; i++) {
        report.add({ ...request, url: `https://ads.example/${i}?${'x'.repeat(10_000)}`, verdict });
    }
    expect(report.blockedCount).toBe(5000);
    expect(report.groups()[0]).toMatchObject({ host: 'ads.example', verdict, count: 5000 });
    expect(JSON.stringify(report.groups()).length).toBeLessThan(100_000);
});
