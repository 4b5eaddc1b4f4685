import fc from 'fast-check';
import { secureUrlOf, withoutTracking, withSchemeLeftOpen } from '../../src/core/privacy/addresses';
import { publicDescription } from '../../src/core/privacy/candidates';
import { isOfSite } from '../../src/core/privacy/dataKinds';
import { overridesFor } from '../../src/core/sites';

const TRACKERS =
    `utm_source utm_anything fbclid gclid dclid msclkid yclid mc_eid mkt_tok oly_anon_id oly_enc_id _openstat
    vero_conv vero_id wickedid __s rb_clickid s_cid ml_subscriber ml_subscriber_hash _hsenc __hssc __hstc __hsfp
    hsCtaTracking`.split(/\s+/);

test.each([
    ['https://a.example/?utm_source=x', 'https://a.example/'],
    ['https://a.example/?UTM_Source&fbclid=1#part', 'https://a.example/#part'],
    ['https://a.example/?q=a+b%2fc&gclid=1&&flag', 'https://a.example/?q=a+b%2fc&&flag'],
])('%s loses its tracking and nothing else', (url, cleaned) => {
    expect(withoutTracking(url)).toBe(cleaned);
});

test.each([
    'https://a.example/?',
    'https://a.example/?__session=1&not_gclid=2&q=utm_source',
    'https://a.example/?next=https://b.example/?utm_source=x',
    'https://a.example/#/page?utm_source=x',
    'mailto:ann@a.example?utm_source=x',
])('%s stays as it is', url => {
    expect(withoutTracking(url)).toBe(url);
});

test('every known parameter comes off wherever it stands, and the others keep their order', () => {
    const names = fc.array(fc.oneof(fc.constantFrom(...TRACKERS), fc.constantFrom('id', 'q', 'utm', 's')));
    const urlOf = all => `https://a.example/?${['first', ...all].map(name => `${name}=1`).join('&')}`;
    fc.assert(
        fc.property(names, all => withoutTracking(urlOf(all)) === urlOf(all.filter(name => !TRACKERS.includes(name)))),
        { seed: 1, examples: [[TRACKERS]] },
    );
});

test.each(['localhost:3000', 'router', 'nas.local', '192.168.1.1', '10.0.0.2', '[::1]'])('%s is left on http', host => {
    expect(secureUrlOf(`http://${host}/`)).toBe(`http://${host}/`);
});

test.each([
    ['example.com/a', 'http://example.com/a'],
    ['https://example.com/', null],
    ['nas.local:443', null],
    ['two words', null],
])('typed as “%s”, the address that may fall back to http is %s', (input, url) => {
    expect(withSchemeLeftOpen(input)).toBe(url);
});

test('a description keeps its public candidates and no other address', () => {
    const sdp = lines => `${lines.join('\r\n')}\r\n`;
    const reflected = 'a=candidate:3 1 udp 16 203.0.113.7 5000 typ srflx';
    expect(
        publicDescription(
            sdp([
                'c=IN IP6 2001:db8::5',
                'a=rtcp:4000 IN IP4 192.168.1.5',
                'a=candidate:1 1 udp 21 192.168.1.5 4000 typ host generation 0',
                'a=candidate:2 1 tcp 15 2001:db8::5 9 typ host',
                'c=IN IP4 203.0.113.7',
                `${reflected} raddr 192.168.1.5 rport 4000`,
            ]),
        ),
    ).toBe(
        sdp([
            'c=IN IP4 0.0.0.0',
            'a=rtcp:4000 IN IP4 0.0.0.0',
            'c=IN IP4 203.0.113.7',
            `${reflected} raddr 0.0.0.0 rport 0`,
        ]),
    );
});

test('a site takes in its subdomains, and not names that merely end like it', () => {
    const urls = ['https://a.example/', 'http://www.a.example:81/', 'https://ba.example/', 'about:newtab'];
    expect(urls.map(url => isOfSite(url, 'a.example'))).toEqual([true, true, false, false]);
});

test('incognito keeps a site’s refusals, and asks again for what it was allowed', () => {
    const all = { saved: { 'https://a.example': { camera: 'allow', location: 'block' } }, incognito: {} };
    const { camera, location } = overridesFor(all, 'https://a.example', true);
    expect([camera, location]).toEqual([undefined, 'block']);
});
