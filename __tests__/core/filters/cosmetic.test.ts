import fc from 'fast-check';
import { compileList } from '../../../src/core/filters/compileList';
import { hasName } from '../../../src/core/filters/cosmetic/nameTable';
import { cosmeticException, hidingRule, parseCosmeticRule } from '../../../src/core/filters/cosmetic/rule';
import { FilterEngine } from '../../../src/core/filters/engine';
import { finish } from '../../../src/core/work';
import { compile, engineOf, rulesFor } from './engineOf';

const PAGE = 'https://www.site.example/';

const effectOf = text => parseCosmeticRule(`site.example${text}`, true).effect;

function keysOf({ hiding, scriptlets }) {
    return [
        ...hiding.selectors,
        ...[...hiding.styles, ...hiding.procedures].map(({ key }) => key),
        ...scriptlets.keys(),
    ];
}

function hides(rules, selector) {
    const engine = engineOf(rules);
    const { selectors, usesGeneric, exceptions } = rulesFor(engine, PAGE).hiding;
    const generic = engine.cosmetic.genericHiding();
    const isGeneric = generic.selectors.includes(selector) || generic.tables.some(table => hasName(table, selector));
    return (isGeneric && usesGeneric && !exceptions.includes(selector)) || selectors.includes(selector);
}

test.each([
    ['##S', true],
    ['site.example##S', true],
    ['other.example,site.*##S', true],
    ['other.example##S', false],
    ['/^w{2,3}\\.site/##S', true],
    ['/^other/##S', false],
    ['~site.example##S', false],
    ['~other.example##S', true],
    ['site.example,~www.site.example##S', false],
    ['##S\nsite.example#@#S', false],
    ['##S\nother.example#@#S', true],
    ['site.example##S\n#@#S', false],
    ['##S\n@@||site.example^$generichide', false],
    ['site.example##S\n@@||site.example^$generichide', true],
    ['site.example##S\n@@||site.example^$elemhide', false],
])('%j hides: %s', (rules, hidden) => {
    for (const selector of ['.ad', '#ad', 'div > a[href^="/ad"]']) {
        expect(hides(rules.replaceAll('#S', `#${selector}`), selector)).toBe(hidden);
    }
});

test.each([
    ['##[', 'selector'],
    ['##a[href^="x"', 'selector'],
    ['##a >', 'selector'],
    ['##p /* x', 'selector'],
    ['##p, @import "x"', 'selector'],
    ['example.org##p { color: red }', 'selector'],
    ['example.org##p { top: 0 } a { top: 0 }', 'selector'],
    ['example.org##p:style(background: url(//x.example))', 'selector'],
    ['example.org##p:style(background: URL("//x.example"))', 'selector'],
    ['example.org##p:style(background: \\75rl(x))', 'selector'],
    ['example.org##p:style(background: image-set("x" 1x))', 'selector'],
    ['example.org##p:style(top: 0 } a { top: 0)', 'selector'],
    ['example.org##p:style(top: 0; a { top: 0 })', 'selector'],
    ['example.org#$#p { background: url(x) }', 'selector'],
    ['example.org##p:has-text(/(/)', 'selector'],
    ['example.org##p:has-text(/+/)', 'selector'],
    ['example.org##p:has-text()', 'selector'],
    ['example.org##p:upward(0)', 'selector'],
    ['example.org##:matches-path(/a)', 'selector'],
    ['example.org##:remove()', 'selector'],
    ['example.org##p:remove() a', 'unsupported'],
    ['example.org##p:has-text(a):unknown(b)', 'unsupported'],
    ['example.org##p:has(a:unknown)', 'unsupported'],
    ['example.org##^script', 'unsupported'],
    ['example.org$$script[x]', 'unsupported'],
    ['example.org#%#alert(1)', 'unsupported'],
    ['[$path=/a]example.org##p, b', 'unsupported'],
    ['[$app=x]example.org##p', 'unsupported'],
    ['##+js(nowebrtc)', 'domain'],
    ['example.org##+js()', 'scriptlet'],
    ['example.org##+js(constructor)', 'scriptlet'],
    ['example.org##+js(aopr)', 'scriptlet'],
    ['example.org##+js(aopr, a, b)', 'scriptlet'],
    ['example.org##+js(nostif, /(/)', 'scriptlet'],
    ['example.org##+js(aeld, click, a, unknown, 1)', 'scriptlet'],
    ['example.org##+js(set, a, alert(1))', 'scriptlet'],
    ['example.org##+js(set-cookie, session, stolen)', 'scriptlet'],
    ['example.org##+js(set-attr, a, onclick, [title])', 'scriptlet'],
    ['example.org##+js(json-edit, .a="<script>")', 'scriptlet'],
    ['example.org##+js(prevent-fetch, a, alert(1))', 'scriptlet'],
    ['example.org#$#abort-on-property-read a; unknown b', 'scriptlet'],
    ['example.org##+js(trusted-set, a, b)', 'untrusted'],
    ['example.org##+js(rpnt, script, a, b)', 'untrusted'],
    ["example.org#%#//scriptlet('ubo-rpnt.js', 'script', 'a', 'b')", 'untrusted'],
])('%s is skipped whole', (rule, problem) => {
    expect(finish(compileList(rule))).toMatchObject({ ruleCount: 0, skipped: [{ line: 1, problem }] });
});

test('a trusted list may use a trusted scriptlet', () => {
    const { scriptlets } = rulesFor(engineOf('site.example##+js(rpnt, p, a, b)'), PAGE);
    expect([...scriptlets.values()]).toEqual([
        [{ name: 'trusted-replace-node-text', args: ['p', 'a', 'b'], options: {} }],
    ]);
});

test.each([
    ['##p:has(> a)', '#?#p:-abp-has(> a)'],
    ['##p:has-text(Ad)', '#?#p:contains(Ad)'],
    ['##p:has-text("Ad")', '#?#p:-abp-contains(Ad)'],
    ['##p:upward(2)', '#?#p:nth-ancestor(2)'],
    ['##p:matches-css-before(content: x)', '#?#p:matches-css(before, content: x)'],
    ['##p:style(top: 0;)', '#$#p { top: 0; }'],
    ['##p:matches-media((width < 9px)):style(top: 0)', '#$#@media (width < 9px) { p { top: 0 } }'],
    ['##p:style(top:0;)', '##p {top:0;}'],
    ['##p:has-text(a):remove()', '#$?#p:contains(a) { remove: true; }'],
    ['##+js(set, a.b, false)', "#%#//scriptlet('set-constant', \"a.b\", 'false')"],
    ['##+js(set.js, a.b, false)', '#$#override-property-read a.b false'],
    ['##+js(acs, $, a b)', "#$#abort-current-inline-script $ 'a b'"],
])('%s can be spelt %s', (one, other) => {
    expect(effectOf(one)).toBeDefined();
    expect(effectOf(other)).toEqual(effectOf(one));
});

test.each([
    ['a\\, b', 'a, b'],
    ["'a, b'", 'a, b'],
    ['`"it\'s"`', '"it\'s"'],
    ["'it\\'s'", "it's"],
    ['"a"+"b"', '"a"+"b"'],
    ['/\\d{1\\,2}\\\\/', '/\\d{1,2}\\\\/'],
    ['");alert(1);//', '");alert(1);//'],
])('the scriptlet argument %s is read as %s', (written, read) => {
    expect(effectOf(`##+js(nostif, ${written}, 5)`).calls[0].args).toEqual([read, '5']);
});

describe.each(['##a > b', '##p:has-text(Ad)', '#$#p { top: 0 }', '##+js(aopr, a)', "#%#//scriptlet('nowebrtc')"])(
    '%s',
    text => {
        const list = `other.example,site.example,~shop.site.example${text}`;
        const rule = `site.example${text}`;

        test('is reported with its list, and names no other site', () => {
            const rules = rulesFor(engineOf('', list), PAGE);
            expect(keysOf(rules).map(rules.sourceOf)).toMatchObject([{ rule, listId: 'list 1' }]);
            expect(rules.sourceOf('.made-up')).toBeUndefined();
        });

        test('is switched off by its exception, by being left out, and on the sites that it spares', () => {
            const excepted = engineOf(list, cosmeticException(rule, 'www.site.example'));
            expect(keysOf(rulesFor(excepted, PAGE))).toEqual([]);
            expect(keysOf(rulesFor(excepted, 'https://other.example/'))).toHaveLength(1);
            expect(keysOf(rulesFor(new FilterEngine(engineOf(list, list).lists, new Set([rule])), PAGE))).toEqual([]);
            expect(keysOf(rulesFor(engineOf(list), 'https://shop.site.example/'))).toEqual([]);
        });
    },
);

test.each([
    ['site.example#@#+js(abort-on-property-read.js, a)', 0],
    ['site.example#@#+js()', 0],
    ['#@#+js(aopr, a)', 0],
    ['site.example#@#+js(aopr, b)', 1],
    ['@@||site.example^$elemhide', 1],
])('after %s, %i scriptlets are left', (exception, left) => {
    expect(rulesFor(engineOf('site.*##+js(aopr, a)', exception), PAGE).scriptlets.size).toBe(left);
});

test('a rule for site>> reaches the frames within that site, but none that has no origin', () => {
    const engine = engineOf('site.*>>,~spared.example##a > b\nsite.example##.own\n/site/##.own');
    const keysIn = (frame, top) => keysOf(rulesFor(engine, frame, top));
    expect(keysIn('https://player.example/', PAGE)).toEqual(['a > b']);
    expect(keysIn('https://player.example/', 'https://other.example/')).toEqual([]);
    expect(keysIn('https://spared.example/', PAGE)).toEqual([]);
    expect(keysIn('null', PAGE)).toEqual([]);
});

test('a selector from a page can only become a rule that hides', () => {
    expect(hidingRule('site.example', '#a > .b')).toBe('site.example###a > .b');
    for (const forged of ['+js(nowebrtc)', 'p:remove()', 'p:style(top: 0)', '[a="\n||bank.example^\n"]', '']) {
        expect(hidingRule('site.example', forged)).toBeNull();
    }
});

test('any jumble of cosmetic syntax is either applied or skipped', () => {
    const pieces = [
        ...'()[]{}"\'`\\/,;:>+~*= a1',
        ...['.a', ':has(', ':not(', ':is(', ':has-text(', ':upward(', ':style(', ':remove()', ':matches-attr('],
        ...['top: 0', '+js(', '//scriptlet(', 'aopr, ', 'json-edit, ', '[?', '..'],
    ];
    const jumble = fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 8 });
    const property = fc.property(fc.constantFrom('##', '#?#', '#$#', '#$?#', '#%#'), jumble, (marker, body) => {
        const rule = `site.example${marker}${body.join('')}`;
        expect(keysOf(rulesFor(engineOf(rule), PAGE))).toHaveLength(compile(rule).ruleCount);
    });
    fc.assert(property, { seed: 4, numRuns: 3000 });
});
