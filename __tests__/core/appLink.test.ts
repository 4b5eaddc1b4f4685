import fc from 'fast-check';
import { appLinkOf } from '../../src/core/address/appLink';
import { commonOriginOf, desktopAddressOf } from '../../src/core/address/editions';

test.each([
    ['MAILTO:Ann@example.org?subject=Hi', { url: 'mailto:Ann@example.org?subject=Hi', packageName: null }],
    [
        'intent://scan/#Intent;scheme=zxing;package=com.zxing.app;end',
        { url: 'zxing://scan/', packageName: 'com.zxing.app' },
    ],
    ['intent:tel:123#Intent;action=android.intent.action.CALL;end', { url: 'tel:123', scheme: 'tel' }],
    ['intent://a.org/#top#Intent;scheme=https;end', { url: 'https://a.org/#top', fallbackUrl: 'https://a.org/#top' }],
    ['intent://x#Intent;scheme=a;S.browser_fallback_url=https%3A%2F%2Fa.org;end', { fallbackUrl: 'https://a.org/' }],
    ['intent://x#Intent;scheme=a;S.browser_fallback_url=javascript%3Aalert(1);end', { fallbackUrl: null }],
    ['intent://x#Intent;scheme=a;S.browser_fallback_url=%E0%A4%A;end', { fallbackUrl: null }],
    ['intent://x#Intent;scheme=a;package=a.b/.Secret;end', { packageName: null }],
])('%s is handed on as %j', (address, link) => {
    expect(appLinkOf(address)).toMatchObject(link);
});

test.each([
    'https://example.org/',
    'file:///data/data/app.winnow.browser/',
    'Content://contacts/people',
    'javascript:alert(1)',
    ' javascript:alert(1)',
    'data:text/html,hi',
    'android-app://a.b/#Intent;component=a.b/.Secret;end',
    'intent:#Intent;component=a.b/.Secret;end',
    'intent:intent:#Intent;component=a.b/.Secret;end#Intent;end',
    'intent:///sdcard/x#Intent;scheme=%46ile;end',
    'intent:x#Intent;scheme=content://a.b/;end',
    `tel:${'1'.repeat(70_000)}`,
])('no app is given address %#', address => {
    expect(appLinkOf(address)).toBeNull();
});

test('no field of an intent but its scheme, package and fallback has any effect', () => {
    const name = fc.constantFrom('component', 'action', 'category', 'type', 'launchFlags', 'S.extra', 'SEL;component');
    const field = fc.tuple(name, fc.string()).map(([key, value]) => `${key}=${encodeURIComponent(value)};`);
    const linkWith = fields => appLinkOf(`intent://x#Intent;scheme=a;${fields.join('')}package=a.b;end`);
    fc.assert(
        fc.property(fc.array(field), fields => {
            expect(linkWith(fields)).toEqual({ url: 'a://x', scheme: 'a', packageName: 'a.b', fallbackUrl: null });
        }),
        { seed: 1 },
    );
});

test.each([
    ['https://m.example.org', 'https://example.org', 'https://example.org'],
    ['https://en.m.wikipedia.org', 'https://en.wikipedia.org', 'https://en.wikipedia.org'],
    ['http://www.example.org:8080', 'http://www.example.org:8080', 'http://example.org:8080'],
    ['https://mobile.de', 'https://mobile.de', 'https://mobile.de'],
    ['https://www.mobile.de', 'https://www.mobile.de', 'https://mobile.de'],
    ['https://shop.mobile.co.uk', 'https://shop.mobile.co.uk', 'https://shop.mobile.co.uk'],
    ['https://m.github.io', 'https://m.github.io', 'https://m.github.io'],
])('the desktop edition of %s is %s, and both belong to %s', (origin, desktop, common) => {
    expect(desktopAddressOf(`${origin}/m.a.b?c`)).toBe(`${desktop}/m.a.b?c`);
    expect(commonOriginOf(origin)).toBe(common);
});
