import { fetchList } from '../../../src/runtime/blocker/fetchList';
import { compile, engineOf } from './engineOf';

/** Which of a.example to e.example a compiled list names. */
const hostsIn = ({ snapshot }) =>
    [...'abcde'].filter(name => snapshot.byHost.text.includes(`||${name}.example^`)).join('');

test('a hosts file blocks the hosts that it sends nowhere, and leaves the machine’s own names alone', () => {
    const list = compile(`## Section
        127.0.0.1 localhost
        255.255.255.255\tbroadcasthost
        fe80::1%lo0 localhost
        0.0.0.0 0.0.0.0
        0.0.0.0 a.example B.example ## ads
        :: c.example.#trackers
        192.0.2.7 d.example
        127.0.1.1 com`);
    expect([hostsIn(list), list.ruleCount]).toEqual(['abc', 3]);
    expect(list.skipped.map(({ line }) => line)).toEqual([8, 9]);
});

test('a plain domain blocks that host and its subdomains only, and a file name stays a pattern', () => {
    const engine = engineOf('Ads.com # a note\nmünchen.de\nbanner.gif');
    const blocks = url => engine.match(`https://${url}`, 'https://site.example/', 'image') !== null;
    expect(['x.ads.com/', 'xn--mnchen-3ya.de/', 'x.example/banner.gif'].every(blocks)).toBe(true);
    expect(['roads.com/', 'ads.com.au/', 'x.example/?ads.com'].some(blocks)).toBe(false);
});

test.each([
    ['!#if env_chromium;a;!#else;b;!#endif;c', 'ac', 'bc'],
    ['!#if !env_mobile;!#if env_safari;a;!#else;b;!#endif;c;!#endif;d', 'd', 'd'],
    ['!#if (env_safari || adguard) && !(cap_html_filtering && ext_ublock);a;!#endif', '', 'a'],
    ['!#if env_mobile &&;a;!#else;b;!#endif;c', 'c', 'c'],
    ['!#endif;!#else;a', 'a', 'a'],
    ['!+ PLATFORM(ios);a;b;!+ NOT_PLATFORM(ios);c;!+ NOT_OPTIMIZED NOT_PLATFORM(mac, ext_ublock);d', 'bc', 'bc'],
])('%s gives "%s" on Android and "%s" on iOS', (outline, chromium, webkit) => {
    const text = outline.replace(/\b[a-e]\b/g, '||$&.example^').replaceAll(';', '\r\n');
    expect([hostsIn(compile(text)), hostsIn(compile(text, { platform: 'webkit' }))]).toEqual([chromium, webkit]);
    expect(compile(text).skipped).toEqual([]);
});

describe('!#include', () => {
    /** Fetches the first of the files. One that starts with `->` redirects. */
    async function fetchFrom(files) {
        const asked = [];
        const send = ({ url }) => {
            const text = files[url.replace('https://lists.example', '')];
            const location = text?.match(/^->(.*)/)?.[1];
            const status = location ? 302 : text === undefined ? 404 : 200;
            const pieces = [text];
            asked.push(url);
            return {
                head: { status, headers: { location, etag: '"1"' } },
                readText: () => pieces.pop() ?? null,
                close() {},
            };
        };
        return { fetched: await fetchList({ send }, `https://lists.example${Object.keys(files)[0]}`, null), asked };
    }

    test('brings in the files of the list’s own origin, once each, and no others', async () => {
        const { fetched, asked } = await fetchFrom({
            '/x/main.txt':
                '\ufeff!#include sub/a.txt\r\n!#include https://other.example/e.txt\r\n! !#include note.txt\r\n' +
                '!#if env_safari\r\n!#include /c.txt\r\n!#endif\r\n!#if env_firefox\r\n!#include missing.txt\r\n!#endif\r\n||d.example^',
            '/x/sub/a.txt': '||a.example^\n!#include b.txt\n!#include ../main.txt',
            '/x/sub/b.txt': '\ufeff||b.example^',
            '/c.txt': '||c.example^',
        });
        expect(hostsIn(compile(fetched.text))).toBe('abd');
        expect(hostsIn(compile(fetched.text, { platform: 'webkit' }))).toBe('abcd');
        expect(compile(fetched.text).skipped).toHaveLength(1);
        expect(fetched.etag).toBeNull();
        expect(asked).toHaveLength(4);
    });

    test.each([
        ['is missing', undefined, 'status'],
        ['is a web page', '<html>', 'notAList'],
        ['redirects to another origin', '->https://other.example/', 'status'],
    ])('fails the list if the file %s', async (_, part, failure) => {
        const { fetched, asked } = await fetchFrom({
            '/main.txt': '||a.example^\n!#include part.txt',
            '/part.txt': part,
        });
        expect(fetched).toEqual({ failure });
        expect(asked).toHaveLength(2);
    });
});
