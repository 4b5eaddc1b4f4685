import fc from 'fast-check';
import { grantsOf } from '../../../src/core/userscripts/grants';
import { parseHeader } from '../../../src/core/userscripts/header';
import { addressTest } from '../../../src/core/userscripts/hosts';
import { isInScope } from '../../../src/core/userscripts/patterns';

const CLEAN =
    '// ==UserScript==\n// @name Tidy\n// @version 1.2\n// @match https://a.org/*\n// ==/UserScript==\nrun();';
const headerWith = (...lines) =>
    ['// ==UserScript==', ...lines.map(line => `// @${line}`), '// ==/UserScript=='].join('\n');

test.each([
    ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
    ['bare CR', CLEAN.replaceAll('\n', '\r')],
    ['a byte order mark', `\ufeff${CLEAN}`],
    ['text above it', `/* Licence */\n\n${CLEAN}`],
    ['no spaces', CLEAN.replaceAll('// ', '//')],
    ['tabs and indents', CLEAN.replaceAll(' ', '\t').replaceAll('\n', '  \n  ')],
    ['blank and bare lines', CLEAN.replaceAll('\n', '\n\n//\n')],
    ['capitals', CLEAN.replace('@version', '@Version')],
    [
        'repeated, localised and unknown keys',
        CLEAN.replace('// @version', '// @name Other\n// @name:de Sauber\n// @constructor x\n$&'),
    ],
])('a header with %s reads as a clean one does', (_, source) => {
    expect(parseHeader(source)).toMatchObject({
        name: 'Tidy',
        namespace: '',
        version: '1.2',
        matches: ['https://a.org/*'],
    });
});

test.each([
    ['run();', { refused: 'noHeader', line: 1 }],
    ['\n// ==UserScript==\n// @name A', { refused: 'unclosedHeader', line: 2 }],
    [headerWith('name', 'match *://*/*'), { refused: 'noName', line: 1 }],
    [headerWith('name A'), { refused: 'noSites', line: 1 }],
    [headerWith('name A', 'include /(/'), { refused: 'noSites', line: 3 }],
])('%j is refused', (source, refusal) => {
    expect(parseHeader(source)).toEqual(refusal);
});

test('a pattern that is invalid, or that an address could keep busy, is skipped by its line', () => {
    const { skipped } = parseHeader(
        headerWith('name A', 'match *://a.org/*', 'match not a pattern', 'include /^(a+)+$/'),
    );
    expect(skipped.map(entry => entry.line)).toEqual([4, 5]);
});

test('either spelling grants a function, and none wins', () => {
    expect(grantsOf(['GM.xmlHttpRequest', 'GM_xmlhttpRequest', 'GM.getResourceUrl', 'GM_unknown'])).toEqual([
        'xmlhttpRequest',
        'getResourceURL',
    ]);
    expect(grantsOf(['GM_setValue', 'none'])).toEqual([]);
});

test('no header or address makes the parsers throw or hang', () => {
    const piece = fc.constantFrom(
        ...'* ** / :// . .tld http a ( ) [ ] + .* \\ | ? # : $ ^ {2,} (a+)+ (.*a)*'.split(' '),
    );
    const value = fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.string({ unit: piece, maxLength: 30 }),
        fc.string({ unit: piece }).map(text => `/${text}/`),
    );
    const key = fc.constantFrom('match', 'include', 'exclude', 'exclude-match', 'resource', 'run-at', '__proto__', '');
    const urls = ['http://a.org/', `https://${'a.'.repeat(100)}a/${'a'.repeat(20_000)}!`, 'about:blank'];
    const property = fc.property(fc.array(fc.tuple(key, value)), fc.nat(2000), (entries, cut) => {
        const source = headerWith('name A', ...entries.map(entry => entry.join(' ')));
        for (const header of [parseHeader(source), parseHeader(source.slice(0, cut))].filter(each => !each.refused)) {
            urls.forEach(url => expect(isInScope(header.scope, addressTest(url), true)).toEqual(expect.any(Boolean)));
        }
    });
    fc.assert(property, { seed: 7, numRuns: 1500 });
});
