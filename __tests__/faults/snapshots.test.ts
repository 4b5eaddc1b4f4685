import fc from 'fast-check';
import { FilterEngine } from '../../src/core/filters/engine';
import { rulesUnder } from '../../src/core/filters/ruleTable';
import { fromSections, toSections } from '../../src/core/filters/snapshot';
import { compile, rulesFor } from '../core/filters/engineOf';

const LIST = String.raw`
||ads.example^$third-party
||cdn.example/ad.js$script,redirect=noopjs
@@||ads.example/ok^$image,domain=news.example|~m.news.example
/banner/*/img^
@@/banner/house/
/^https?:\/\/[a-z]{3,9}\.example\/(pop|pup)\d+/$script,match-case
*$script,domain=news.example,denyallow=cdn.example
$removeparam=/^utm_/
||go.example/out$urlskip=?to
||old.example^$badfilter
@@||shop.example^$genericblock,generichide
##.advert
##div[id^="ad-"]
~shop.example,/^news\./##.promo
news.example##.story:has-text(/sponsor(ed)?/i):upward(2)
news.example##.wall:style(display: none !important)
news.example##+js(set-constant, adsOn, false)
news.example#@#.advert`;
const PAGES = ['https://news.example/', 'https://shop.example/'];
const URLS = [
    'https://ads.example/ok?utm_source=a',
    'https://cdn.example/ad.js',
    'https://cdn.example/banner/house/img/',
    'https://other.example/pop12',
    'https://go.example/out?to=https://news.example/',
];
const SECTIONS = toSections(compile(LIST).snapshot);

function flipped(flips) {
    const parts = SECTIONS.flatMap(({ text, index }) => [Buffer.from(text), new Uint8Array(index?.slice(0) ?? 0)]);
    const filled = parts.filter(bytes => bytes.length > 0);
    for (const [part, place, change] of flips) {
        const bytes = filled[part % filled.length];
        bytes[place % bytes.length] += change;
    }
    return SECTIONS.map(({ name }, i) => ({ name, text: parts[2 * i].toString(), index: parts[2 * i + 1].buffer }));
}

test('a snapshot with flipped bytes is refused, or answers every question without throwing', () => {
    const flip = fc.noBias(fc.tuple(fc.nat(), fc.nat(), fc.integer({ min: 1, max: 255 })));
    let answered = 0;
    const property = fc.property(fc.array(flip, { minLength: 1, maxLength: 6 }), flips => {
        const snapshot = fromSections(flipped(flips));
        const engine = new FilterEngine(snapshot ? [{ id: 'list', snapshot }] : []);
        engine.cosmetic.genericHiding();
        for (const page of PAGES) {
            rulesFor(engine, page).sourceOf('.advert');
            for (const url of URLS) {
                ['script', 'image'].forEach(type => engine.match(url, page, type));
                engine.substituteFor(url, page, 'script');
                engine.cleanAddress(url);
            }
        }
        answered += snapshot ? 1 : 0;
    });
    fc.assert(property, { seed: 11, numRuns: 1500 });
    expect(answered).toBeGreaterThan(500);
});

test('a bucket whose bounds are damaged is not followed beyond its table', () => {
    const { text, index } = compile([...'abcdefghi'].map(name => `||${name}.example^`).join('\n')).snapshot.byHost;
    // Where the bucket of hash 0 ends.
    index[2] = 0xffffffff;
    let reads = 0;
    const counted = new Proxy(index, {
        get(words, key) {
            expect(++reads).toBeLessThan(1000);
            return words[key];
        },
    });
    expect(rulesUnder({ text, index: counted }, 'other.example', /\w/, 0)).toEqual([]);
});
