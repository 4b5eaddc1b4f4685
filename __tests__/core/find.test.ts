import fc from 'fast-check';
import { findAll } from '../../src/core/find';

const found = (text, query) => findAll(text, query).map(([start, end]) => text.slice(start, end));

test.each([
    ['Café, CAFE, cafe', 'café', ['Café', 'CAFE', 'cafe']],
    ['İİİ İstanbul', 'istanbul', ['İstanbul']],
    ['re\u0301sume', 'resume', ['re\u0301sume']],
    ['night\n\t ferry, night\u00a0ferry', 'night ferry', ['night\n\t ferry', 'night\u00a0ferry']],
    ['light\u00adhouse', 'lighthouse', ['light\u00adhouse']],
    ['it’s', "it's", ['it’s']],
    ['ΟΔΟΣ οδός', 'οδοσ', ['ΟΔΟΣ', 'οδός']],
    ['мой мои', 'МОЙ', ['мой']],
    ['夜のフェリー 🚢', 'リー 🚢', ['リー 🚢']],
    ['a.*b [c] \\d', '.*b [c] \\', ['.*b [c] \\']],
    ['aaaaa', 'aa', ['aa', 'aa']],
    ['some text', '  ', []],
])('in %j, %j finds %j', (text, query, matches) => {
    expect(found(text, query)).toEqual(matches);
});

test('a word is found at its true place, whatever stands before it', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary' }), before => {
            expect(findAll(`${before} Skerry`, 'skerry')).toEqual([[before.length + 1, before.length + 7]]);
        }),
        { seed: 1 },
    );
});
