import fc from 'fast-check';
import { boundedRegex } from '../../../src/core/filters/regex/bounded';
import { divideIntoParts } from '../../../src/core/filters/webkit/parts';
import { finish } from '../../../src/core/work';
import { compile, engineOf } from './engineOf';
import { ruleLike } from './ruleLike';

// A hang shows as the test running out of time.

function tryEveryWay(text) {
    const engine = engineOf(text);
    for (const url of ['https://ads.example.org/ads?a=1&u=http://a.org', `https://a.org/${'a'.repeat(4000)}!`]) {
        engine.match(url, 'https://a.org/', 'script');
        engine.substituteFor(url, 'https://a.org/', 'script');
        expect(engine.cleanAddress(url)).toMatch(/^http/);
    }
    finish(divideIntoParts(engine.lists, new Set())).forEach(part => JSON.parse(finish(part.toJson())));
}

test('garbled lines neither throw nor hang, and cost the rule after them nothing', () => {
    const line = fc.oneof(ruleLike, ruleLike, ruleLike, fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
        fc.property(fc.array(line), lines => {
            tryEveryWay(lines.join('\n'));
            expect(compile([...lines, '||last.example^'].join('\n')).snapshot.byHost.text).toContain('||last.example^');
        }),
        { seed: 4, numRuns: 1000 },
    );
});

test.each([...'a.*^|/$,#~!(é1: ', 'a.', '\\,', '/|'])(
    'a line of %j 40,000 times is dealt with in each place',
    piece => {
        for (const start of [
            '',
            '||',
            '/',
            '0.0.0.0 ',
            '!#if ',
            '!+ ',
            '$domain=',
            '$removeparam=',
            '$urlskip=',
            '$redirect=',
            '$method=',
        ]) {
            tryEveryWay(`${start}${piece.repeat(40_000)}é/`);
        }
    },
);

test.each([
    '(a+)+$',
    '(a|a)*b',
    '(a|ab?)*c',
    '(.*a){20}',
    'a*a*a*a*a*b',
    '(\\w+\\d+)+!',
    '(?=(a+)+b)',
    '([a-z]|A)*!',
    `${'a?'.repeat(30)}a{30}`,
    '(a*)\\1*b',
    '((a{99}){99}){999}',
])('the regex %s, which can hang, is refused wherever a rule can have one', source => {
    const rules = [`/${source}/`, `$removeparam=/${source}/i`, `$urlskip=/${source}/i`];
    expect(compile(rules.join('\n')).skipped).toHaveLength(3);
});

test('the slower a regex can be, the less of a text it looks at', () => {
    const reaches = ['^(\\w+\\.)+com/', '^https://.*/.*\\.js$', '^https://.*/.*/.*\\.js$'].map(
        source => boundedRegex(source)?.reach,
    );
    expect(boundedRegex('^https://\\w+\\.com/').reach).toBe(4096);
    expect(reaches).toEqual([1024, 512, undefined]);
});

test('a regex rule matches the start of a URL beyond its reach, but never takes the cut for the end', () => {
    const url = `https://x.example/ad${'1'.repeat(3000)}x`;
    expect(engineOf('/ad\\d+/').match(url, url, 'script')?.blocked).toBe(true);
    expect(engineOf('/ad\\d+$/').match(url, url, 'script')).toBeNull();
});
