import { hasName } from '../../../src/core/filters/cosmetic/nameTable';
import { compile, engineOf } from './engineOf';

function hides(rules, selector) {
    const engine = engineOf(rules);
    const { selectors, usesNames, exceptNames } = engine.hidingFor('https://www.site.example/');
    const byName =
        usesNames && !exceptNames.includes(selector) && engine.nameTables().some(table => hasName(table, selector));
    return byName || selectors.includes(selector);
}

test.each([
    ['##S', true],
    ['site.example##S', true],
    ['other.example,site.*##S', true],
    ['other.example##S', false],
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

test.each(['##[', '##a[href^="x"', 'example.org##p { color: red }', '##p, @import "x"', '##a >', '##p /* x'])(
    '%s is refused',
    rule => {
        expect(compile(rule)).toMatchObject({ ruleCount: 0, skipped: [{ line: 1 }] });
    },
);
