import { addressTest, declaredHosts, isDeclared } from '../../../src/core/userscripts/hosts';
import { parseInclude, parseMatch } from '../../../src/core/userscripts/parsePattern';
import { originRulesOf } from '../../../src/core/userscripts/patterns';

test.each([
    ['*://*.a.org/*', 'https://a.org/', true],
    ['*://*.a.org/*', 'http://x.y.a.org:8080/p?q', true],
    ['*://*.a.org/*', 'https://nota.org/', false],
    ['*://*.a.org/*', 'https://evil.example/x.a.org/', false],
    ['*://a.org/*', 'https://a.org@evil.example/', false],
    ['https://a.org/*', 'http://a.org/', false],
    ['http*://A.org/Path', 'https://a.org/Path?q=1#h', true],
    ['https://a.org/Path', 'https://a.org/path', false],
    ['https://a.org/watch?v=*', 'https://a.org/watch?v=1', true],
    ['https://a.org/watch?v=*', 'https://a.org/watch', false],
    ['https://a.org/#/inbox*', 'https://a.org/#/inbox/1', true],
    ['https://a.org/a*a', 'https://a.org/a', false],
    ['http://a.org:8080/*', 'http://a.org/', false],
    ['https://a.org:443/*', 'https://a.org/', true],
    ['http://[::1]/*', 'http://[::1]:3000/', true],
    ['*://www.google.*/*', 'https://www.google.co.uk/', true],
    ['*://*.google.tld/*', 'https://google.co.uk/', true],
    ['*://*.google.tld/*', 'https://google.evil.com/', false],
    ['*://*.google.tld/*', 'https://google.github.io/', false],
    ['a.org', 'https://a.org/any', true],
    ['<all_urls>', 'https://a.org/', true],
    ['<all_urls>', 'about:blank', false],
])('@match %s on %s gives %s', (pattern, url, fits) => {
    expect(addressTest(url)(parseMatch(pattern))).toBe(fits);
});

test.each([
    ['*', 'https://a.org/', true],
    ['http://*.a.org/Forum/*', 'http://www.a.org/forum/1?x', true],
    ['https://*.a.org/*', 'https://evil.example/?.a.org/', false],
    ['*/forum/*', 'https://b.org/forum/1', true],
    ['https://a.org/', 'https://a.org/#top', true],
    ['https://a.org/', 'https://a.org/?q', false],
    ['/A\\.org/t\\d+/', 'https://a.org/t12/x', true],
    ['/^https:\\/\\/a\\.org/', 'https://a.org@evil.example/', false],
    ['/^https?://(.*\\.)*a\\.org/.*$/', `https://x.y.a.org/${'z'.repeat(9000)}`, true],
    ['/^https?://([a-z]+\\.)*a\\.org//', 'https://x.y.a.org/', true],
])('@include %s on its address number %# gives the right answer', (pattern, url, fits) => {
    expect(addressTest(url)(parseInclude(pattern))).toBe(fits);
});

test.each([
    ['https://*.a.org/x', ['https://*.a.org', 'https://a.org']],
    ['*://a.org:443/*', ['http://a.org:443', 'https://a.org']],
    ['*://*/*', ['*']],
    ['*://www.google.*/*', []],
    ['*://google.tld/*', []],
    ['ftp://*/*', []],
])('%s is registered for the origins %j', (pattern, rules) => {
    expect(originRulesOf(parseMatch(pattern))).toEqual(rules);
});

test.each([
    ['a.org', 'api.a.org', true],
    ['a.org', 'nota.org', false],
    ['*.a.org', 'api.a.org', true],
    ['https://API.a.org/v1', 'api.a.org', true],
    ['self', 'cdn.page.org', true],
    ['localhost', 'localhost', true],
    ['127.0.0.1', '127.0.0.1', true],
    ['org', 'a.org', false],
    ['co.uk', 'a.co.uk', false],
    ['*', 'a.org', false],
])('@connect %s covers %s: %s', (line, host, covers) => {
    expect(isDeclared(declaredHosts({ connects: [line] }), host, 'page.org')).toBe(covers);
});
