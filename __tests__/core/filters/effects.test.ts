import { compile, engineOf } from './engineOf';

test.each([
    ['||x.example^$redirect=noopjs', true, 'js'],
    ['||x.example^$rewrite=abp-resource:blank-mp4', true, 'mp4'],
    ['||x.example^$empty', true, 'text'],
    ['||x.example^$redirect-rule=1x1.gif', false, 'gif'],
    ['||x.example^$redirect=noop.js\n/a.js$redirect-rule=google-ima.js:5', true, 'videoAds'],
    ['||x.example^$redirect=noop.js\n/a.js$redirect-rule=none:5', true, null],
    ['||x.example^$redirect=noop.js\n@@/a.js$redirect-rule', true, null],
    ['||x.example^$redirect=noop.js\n@@/a.js$redirect=noopjs', true, null],
    ['||x.example^$redirect=noop.js\n@@/a.js$redirect=noop.txt', true, 'js'],
    ['||x.example^$redirect=noop.js,important\n@@/a.js$redirect-rule', true, 'js'],
    ['||x.example^$redirect=unheard-of.js', false, null],
])('%j blocks: %s, with the substitute %s', (rules, blocked, substitute) => {
    const request = ['https://x.example/a.js', 'https://site.example/', 'script'];
    const engine = engineOf(...rules.split('\n'));
    expect(engine.match(...request)?.blocked ?? false).toBe(blocked);
    expect(engine.substituteFor(...request)).toBe(substitute);
});

test.each([
    ['$removeparam=utm_id', '/?a=%7e+b&utm_id=1&x_utm_id=2&c#utm_id=3', '/?a=%7e+b&x_utm_id=2&c#utm_id=3'],
    ['$removeparam=a\n||x.example^$removeparam=b', '/?a=1&b=2', '/'],
    ['$removeparam=a', '/#?a=1', '/#?a=1'],
    ['$removeparam=a', '/?&b=&', '/?&b=&'],
    ['||x.example^$removeparam', '/p?a=1&b#c', '/p#c'],
    ['$removeparam=/^ut{1,2}m_/i,doc', '/?UTM_a=1&b=utm_', '/?b=utm_'],
    ['$removeparam=~id', '/?a=1&id=2', '/?id=2'],
    ['$removeparam=a\n$removeparam=b\n@@||x.example^$removeparam=a', '/?a=1&b=2', '/?a=1'],
    ['$removeparam=a\n@@||x.example^$removeparam', '/?a=1', '/?a=1'],
    ['$removeparam=a,to=other.example', '/?a=1', '/?a=1'],
    ['||x.example^$urlskip=?to', '/?to=https%3A%2F%2Fshop.example%2F%3Fa%3D1', 'https://shop.example/?a=1'],
    ['||x.example^$urlskip=?to -base64 +https', '/?to=c2hvcC5leGFtcGxlL2E', 'https://shop.example/a'],
    ['||x.example^$urlskip=/\\/go\\/(.+)/ -uricomponent', '/go/http%3A%2F%2Fshop.example', 'http://shop.example/'],
    ['||x.example^$urlskip=&2', '/?a&https://shop.example/', 'https://shop.example/'],
    ['||x.example^$urlskip=?to', '/?to=javascript:alert(1)', '/?to=javascript:alert(1)'],
    ['||x.example^$urlskip=?to -base64', '/?to=%25', '/?to=%25'],
    ['||x.example^$urlskip=?to\n||x.example^', '/?to=http://shop.example/', '/?to=http://shop.example/'],
    ['||x.example^$urlskip=?to -blocked\n||x.example^', '/?to=http://shop.example/', 'http://shop.example/'],
])('%j opens %s as %s', (rules, path, expected) => {
    const cleaned = engineOf(...rules.split('\n')).cleanAddress(`https://x.example${path}`);
    expect(cleaned.replace('https://x.example', '')).toBe(expected);
});

test('a rule that only changes an address blocks nothing', () => {
    expect(
        engineOf('||x.example^$removeparam').match('https://x.example/?a', 'https://x.example/', 'document'),
    ).toBeNull();
});

test('a list that is not trusted cannot send a tab elsewhere', () => {
    expect(compile('||x.example^$urlskip=?to', { trusted: false }).skipped).toEqual([
        { line: 1, problem: 'untrusted' },
    ]);
});
