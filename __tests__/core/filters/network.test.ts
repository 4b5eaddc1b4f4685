import { exceptionTo } from '../../../src/core/filters/network/exceptionTo';
import { compile, engineOf, rulesFor } from './engineOf';

const PAGE = 'https://www.site.co.uk/';

test.each([
    ['||ads.example^', 'https://x.ads.example:8443/a', 'https://bads.example/ads.example/'],
    ['||ads.example^', 'https://ann@ads.example./a', 'https://ads.example@good.example/'],
    ['||ADS.example/Path', 'https://ads.example/PATH/a', 'https://ads.example/a/path'],
    ['||ads.*/pixel', 'https://ads.other.example/pixel', 'https://x.example/ads.a/pixel'],
    ['|http://plain.', 'http://plain.example/', 'https://x.example/?http://plain.example'],
    ['.swf|', 'https://x.example/a.swf', 'https://x.example/a.swf?b'],
    ['/banner/*/img^', 'https://x.example/banner/a/b/img?c', 'https://x.example/banner/a/imgs'],
    ['/ads/banner', 'https://x.example/ads/banners.png', 'https://x.example/uploads/banner'],
    ['advert', 'https://x.example/myadverts', 'https://x.example/adver'],
    ['/\\/ad[0-9]+\\.gif$/', 'https://x.example/ad42.gif', 'https://x.example/ad.gif'],
    ['/colou?r|shade/', 'https://x.example/shade', 'https://x.example/colr'],
    ['/Ad.js$match-case', 'https://x.example/Ad.js', 'https://x.example/ad.js'],
    ['/a.js$third-party', 'https://other.co.uk/a.js', 'https://cdn.site.co.uk/a.js'],
    ['/a.js$~third-party', 'https://site.co.uk/a.js', 'https://mysite.co.uk/a.js'],
    ['://static.ads.*/a', 'https://static.ads.example/a', 'https://static.example/ads./a'],
    ['/static/ad.', 'https://static.example/static/ad.js', 'https://static.example/ad.js'],
    ['/\\/ads\\/\\d+/', 'https://x.example/ads/1', 'https://x.example/ads/a'],
    ['/$web/ad.js$script', 'https://x.example/$web/ad.js', 'https://x.example/web/ad.js'],
    ['/a.js$strict1p', 'https://www.site.co.uk/a.js', 'https://cdn.site.co.uk/a.js'],
    ['/a.js$1p,strict-third-party', 'https://cdn.site.co.uk/a.js', 'https://www.site.co.uk/a.js'],
    ['/a.js$to=ads.*|~good.ads.org', 'https://x.ads.org/a.js', 'https://good.ads.org/a.js'],
    ['*$script,domain=site.*,denyallow=cdn.org|b.org', 'https://x.example/', 'https://a.b.org/'],
    ['||münchen.de^', 'https://xn--mnchen-3ya.de/', 'https://munchen.de/'],
])('%s blocks %s and not %s', (rule, hit, miss) => {
    const engine = engineOf(rule);
    expect(engine.match(hit, PAGE, 'script')?.blocked).toBe(true);
    expect(engine.match(miss, PAGE, 'script')).toBeNull();
});

test.each([
    ['/a.js$image', 'script', false],
    ['/a.js$~image', 'script', true],
    ['/a.js$xhr,font', 'xmlhttprequest', true],
    ['/a.js$popup', 'script', false],
    ['/a.js$domain=site.co.uk', 'script', true],
    ['/a.js$domain=site.*', 'script', true],
    ['/a.js$domain=~www.site.co.uk|site.co.uk', 'script', false],
    ['/a.js$domain=~other.example', 'script', true],
    ['$script,from=other.example|SITE.co.uk', 'script', true],
    ['||x.example^\n@@/a.js|', 'script', false],
    ['||x.example^$important\n@@/a.js|', 'script', true],
    ['||x.example^\n@@||x.example^\n/a.js|$important', 'script', true],
    ['||x.example^$3p,script\n||x.example^$script,third-party,badfilter', 'script', false],
    ['||x.example^$script\n||x.example^$badfilter', 'script', true],
    ['*$script,domain=a.org|site.co.uk\n$script,domain=site.co.uk,badfilter', 'script', false],
    ['*$script,domain=a.org|site.co.uk\n$script,domain=a.org,badfilter', 'script', true],
    ['/a.js$domain=a.org|/^w{2,3}\\.(site|other)\\./', 'script', true],
    ['/a.js$domain=~/^www\\./', 'script', false],
    ['/a.js$method=GET|head', 'script', true],
    ['/a.js$method=~get', 'script', false],
    ['/a.js$script,___,reason=ads', 'script', true],
    ['||x.example^\n@@||site.co.uk^$genericblock', 'script', false],
    ['||x.example^$domain=site.co.uk\n@@||site.co.uk^$genericblock', 'script', true],
    ['||x.example^$domain=site.co.uk\n@@||site.co.uk^$urlblock', 'script', false],
    ['||x.example^\n@@||other.co.uk^$urlblock', 'script', true],
    ['||x.example^', 'document', true],
    ['||x.example/a.js', 'document', false],
    ['||x.example^$script', 'document', false],
    ['||x.example^$all\n@@/a.js', 'document', false],
    ['||x.example^', 'popup', false],
    ['||x.example^$all', 'popup', true],
    ['*$popunder,domain=site.co.uk', 'popunder', true],
])('%j on a %s blocks: %s, in one list or in several', (rules, type, blocked) => {
    for (const engine of [engineOf(rules), engineOf(...rules.split('\n'))]) {
        expect(engine.match('https://x.example/a.js', PAGE, type)?.blocked ?? false).toBe(blocked);
    }
});

test.each([
    ['||x.example^', 'script'],
    ['||x.example^$important,redirect=noopjs', 'script'],
    ['/\\/a\\.js$/$popup,important,domain=site.co.uk|other.example', 'popup'],
    ['$script,from=site.*|other.example,denyallow=cdn.example', 'script'],
])('the exception made for %s undoes it on one site only', (rule, type) => {
    const engine = engineOf(rule, exceptionTo(rule, 'site.co.uk'));
    expect(engine.match('https://x.example/a.js', PAGE, type).blocked).toBe(false);
    expect(engine.match('https://x.example/a.js', 'https://other.example/', type).blocked).toBe(true);
});

test('a verdict names its rule and its list', () => {
    expect(engineOf('/b.js', '||x.example^').match('https://x.example/', PAGE, 'image')).toMatchObject({
        rule: '||x.example^',
        listId: 'list 1',
    });
});

test('a line that is not understood is skipped whole, with its number and the reason', () => {
    const { ruleCount, skipped } = compile('! note\n||a.example^$unheard-of\n/(/\n/a$domain=\n##[\n*\n||b.example^');
    expect(ruleCount).toBe(1);
    expect(skipped.map(({ line, problem }) => `${line} ${problem}`)).toEqual([
        '2 option',
        '3 pattern',
        '4 domain',
        '5 selector',
        '6 pattern',
    ]);
});

test.each([
    ['a BOM', text => `\ufeff${text}`],
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['CR', text => text.replaceAll('\n', '\r')],
    ['blank lines and stray spaces', text => text.replaceAll('\n', ' \n\n\t')],
])('a list with %s gives the same results', (_, resave) => {
    const clean = '||a.example^\n! Title: Mine\n##.ad\n/b/*$image\nsite.co.uk##p\n';
    const resultsOf = text => {
        const engine = engineOf(text);
        const { title, ruleCount, skipped } = compile(text);
        return [
            title,
            ruleCount,
            skipped,
            engine.match('https://a.example/', PAGE, 'font'),
            rulesFor(engine, PAGE).hiding,
            engine.cosmetic.genericHiding(),
        ];
    };
    expect(resultsOf(resave(clean))).toEqual(resultsOf(clean));
});
