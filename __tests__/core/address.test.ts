import { displayOrigin, displayUrl } from '../../src/core/address/display';
import { destinationOf, destinationOfShared } from '../../src/core/address/input';
import { browserUserAgent } from '../../src/core/address/userAgent';

const SEARCH = 'https://search.example/?q=%s';

test.each([
    ['nas:8081', 'http://nas:8081/'],
    ['nas/', 'http://nas/'],
    ['localhost', 'http://localhost/'],
    ['localhost:3000', 'http://localhost:3000/'],
    ['[::1]:8080', 'http://[::1]:8080/'],
    ['192.168.1.1', 'http://192.168.1.1/'],
    ['printer.local', 'http://printer.local/'],
    ['http://intranet/a?b=1', 'http://intranet/a?b=1'],
    ['wiki.example.org/Title:_Part', 'https://wiki.example.org/Title:_Part'],
    ['https://example.org/?q=two words', 'https://example.org/?q=two%20words'],
    ['example.org/@ann', 'https://example.org/@ann'],
    ['example.org:443', 'https://example.org/'],
    ['gov.uk', 'https://gov.uk/'],
    ['münchen.de', 'https://xn--mnchen-3ya.de/'],
    ['Example.COM ', 'https://example.com/'],
])('%j opens as %s', (input, url) => {
    expect(destinationOf(input, SEARCH)).toBe(url);
});

test.each([
    'array.prototype',
    '3.14',
    '10:30',
    'tcp/ip',
    'what is example.com',
    'site:example.com tea',
    'ann@example.com',
    '.com',
    'javascript:alert(1)',
    'JavaScript://example.com/%0aalert(1)',
    'data:text/html,<p>',
    'file:///etc/hosts',
    'a & b = $&',
])('%j is searched for', input => {
    expect(destinationOf(input, SEARCH)).toBe(`https://search.example/?q=${encodeURIComponent(input)}`);
});

test.each([
    ['Read this: https://example.org/a.', 'https://example.org/a'],
    ['(https://example.org/a)', 'https://example.org/a'],
    ['https://example.org/Tea_(meal)', 'https://example.org/Tea_(meal)'],
    ['no link', 'https://search.example/?q=no%20link'],
])('shared text %j opens %s', (text, url) => {
    expect(destinationOfShared(text, SEARCH)).toBe(url);
});

test.each([
    ['https://bank.example:secret@evil.example/', 'evil.example'],
    ['https://evil.example/x@bank.example/', 'evil.example'],
    ['http://nas:8081/a', 'nas:8081'],
    ['blob:https://example.org/1', 'example.org'],
    ['data:text/html,bank.example', 'data:'],
    ['https://münchen.de/', 'münchen.de'],
    ['https://пример.рф/', 'пример.рф'],
    ['https://日本語.jp/', '日本語.jp'],
    ['https://аpple.com/', 'xn--pple-43d.com'],
    ['https://аррӏе.com/', 'xn--80ak6aa92e.com'],
    ['https://еріс.com/', 'xn--e1awd7f.com'],
])('%s shows as %s', (url, shown) => {
    expect(displayOrigin(url)).toBe(shown);
});

test('the address that is offered for editing has no password', () => {
    expect(displayUrl('https://ann:secret@example.org/a')).toBe('https://example.org/a');
});

test('the user agent is that of the platform’s browser', () => {
    const android = {
        userAgent: 'Mozilla/5.0 (Linux; Android 15; Pixel 9; wv) Version/4.0 Chrome/150.0.1.2',
        systemVersion: '15',
    };
    const iphone = { userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 17_4_1 like Mac OS X)', systemVersion: '17.4.1' };
    expect(browserUserAgent(android, false)).toMatch(
        /\(Linux; Android 10; K\) .* Gecko\) Chrome\/150\.0\.0\.0 Mobile Safari/,
    );
    expect(browserUserAgent(android, true)).not.toMatch(/Android|Mobile/);
    expect(browserUserAgent(iphone, false)).toMatch(/iPhone.* Version\/17\.4 Mobile\/15E148 Safari/);
    expect(browserUserAgent(iphone, true)).toMatch(/Macintosh.* Version\/17\.4 Safari/);
});
