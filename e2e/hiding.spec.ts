import { OPERATORS } from '../src/core/filters/cosmetic/operators';
import { saveCustomRules } from './support/customRules';
import { expect, serve, test } from './support/test';

const STRICT = {
    'Content-Security-Policy':
        "default-src 'nonce-n'; frame-src *; require-trusted-types-for 'script'; trusted-types 'none'",
};

/** A rule, where `&` is its own section, and that section's content. It is to take away just the `gone` elements. */
const CASES = [
    ['##& p:has(> b)', '<p gone><b></b></p><p kept></p>'],
    ['#?#& p:-abp-has(b)', '<p gone><b></b></p><p kept></p>'],
    ['##& div:has(p:has(> b))', '<div gone><p><b></b></p></div><div kept><p></p><b></b></div>'],
    ["##& p:has-text(it's an ad)", "<p gone>So it's an ad</p><p kept>News</p>"],
    ['#?#& p:contains(/^ad$/i)', '<p gone>AD</p><p kept>Adder</p>'],
    ['#?#& p:-abp-contains(Ad) + i', '<p kept>Ad</p><i gone></i><i kept></i>'],
    ['##& p:has-text(Ad).x > b', '<p class="x">Ad<b gone></b></p><p>Ad<b kept></b></p>'],
    ['#?#& p:contains(A), & i:contains(B)', '<p gone>A</p><i gone>B</i><i kept>A</i>'],
    ['##& div:has(> p:has-text(Ad))', '<div gone><p>Ad</p></div><div kept>Ad<p></p></div>'],
    ['##& p:not(:has-text(News))', '<p gone>Ad</p><p kept>News</p>'],
    ['##& p:if-not(b)', '<p gone></p><p kept><b></b></p>'],
    ['#?#& > :is(i, p:contains(Ad))', '<p gone>Ad</p><i gone></i><b kept>Ad</b>'],
    ['##& b:upward(2)', '<div kept><div gone><p><b></b></p></div></div>'],
    ['#?#& b:nth-ancestor(1)', '<div kept><p gone><b></b></p></div>'],
    ['##& b:upward(div)', '<div kept><div gone><p><b></b></p></div></div>'],
    ['##& b:xpath(../following-sibling::i)', '<p kept><b></b></p><i gone></i>'],
    ['##:xpath(//u[contains(text(),"Ad")])', '<u gone>Ad</u><u kept>News</u>'],
    ['##& p:min-text-length(5)', '<p gone>Lengthy</p><p kept>Ad</p>'],
    ['##& p:matches-css(position: relative)', '<p gone class="moved"></p><p kept></p>'],
    ['##& p:matches-css-before(content: /Ad/)', '<p gone class="before"></p><p kept class="after"></p>'],
    ['##& p:matches-css-after(content: "Ad")', '<p kept class="before"></p><p gone class="after"></p>'],
    ['##& p:matches-attr("/^data-/"="/^\\d+$/")', '<p gone data-x="12"></p><p kept data-x="a"></p>'],
    ['##:matches-path(/story) & p', '<p gone></p>'],
    ['##:not(:matches-path(/story)) & p', '<p kept></p>'],
    ['##& p:matches-media((max-width: 900px))', '<p gone></p>'],
    ['#$#@media (min-width: 900px) { & p { display: none } }', '<p kept></p>'],
    [
        '##& div:has(:shadow(b))',
        '<div gone><template shadowrootmode="open"><b></b></template></div><div kept><b></b></div>',
    ],
    ['##& p:style(display: block !important)', '<p kept class="veiled"></p>'],
    ['#$#& p { display: none; }', '<p gone></p>'],
    ['#$?#& p:contains(Go) { display: block !important }', '<p kept hidden>Go</p><p gone hidden></p>'],
    ['##& b:remove()', '<p gone class="filled"><b></b></p>'],
    ['#$?#& b { remove: true; }', '<p gone class="filled"><b></b></p>'],
    ['##& p:remove-attr(/^hid/)', '<p kept hidden></p>'],
    ['##& p:watch-attr(class):remove-class(veiled)', '<p kept class="veiled"></p>'],
    ['##& .nothing', '<p gone class="hidden-everywhere"></p>'],
    ['##& p', '<p gone id="stubborn"></p>'],
    ['##& p:nth-child(rejected)', '<p kept></p>'],
];

const STYLE = `<style nonce="n">
    .moved { position: relative } .before::before, .after::after { content: "Ad" } .veiled, .filled:empty { display: none }
    #stubborn#stubborn { display: block !important }
</style>`;
const SECTIONS = CASES.map(([, html], i) => `<section id="s${i}">${html}</section>`).join('');

/** The sections in which something is shown that is to be gone, or the other way round. */
function faults() {
    const wrong = [...document.querySelectorAll('[gone], [kept]')].filter(
        element => element.checkVisibility() === element.hasAttribute('gone'),
    );
    return document.querySelector('section') ? wrong.map(element => element.closest('section').id) : 'no content';
}

test('each operator works from the first paint, in frames and on late content, under a strict CSP', async ({
    phone,
    sites,
}) => {
    const rules = CASES.map(([rule], i) => `site.localhost,frame.localhost${rule.replaceAll('&', `#s${i}`)}`);
    rules.push('##.hidden-everywhere', '[$path=/only]site.localhost##:is(#a, #b):others()');
    expect([...OPERATORS.keys()].filter(name => !rules.join().includes(`:${name}(`))).toEqual([]);
    await phone.subscribe(`${serve(sites, 'rules', { '/list.txt': rules.join('\n') })}/list.txt`);
    sites.add('hop', site => site.get('/', c => c.redirect('http://frame.localhost/story')));
    serve(sites, 'frame', { '/story': STYLE + SECTIONS }, STRICT);
    const atFirstPaint = `new Promise(done => requestAnimationFrame(() => done((${faults})())))`;
    const pages = {
        '/story': `${STYLE}${SECTIONS}<script nonce="n">first = ${atFirstPaint}</script><iframe src="//hop.localhost/"></iframe>`,
        '/story/late': `${STYLE}<body><template id="late">${SECTIONS}</template>`,
        '/only':
            '<section><p gone></p><div kept><p id="a"><b kept></b></p><i gone></i></div><p id="b" kept></p></section>',
    };
    serve(sites, 'site', pages, STRICT);

    await phone.visit('site.localhost/story');
    expect(await phone.page.evaluate('first')).toEqual([]);
    await phone.page.frame('http://frame.localhost').expect(faults).toEqual([]);

    await phone.visit('site.localhost/story/late');
    await phone.page.evaluate('document.adoptedStyleSheets = []; document.body.append(late.content)');
    await phone.page.expect(faults).toEqual([]);
    await phone.page.evaluate('document.querySelector("#s3 [gone]").firstChild.data = "News after all"');
    await phone.page.expectShown('#s3 p').toBe(2);

    await phone.visit('site.localhost/only');
    await phone.page.expect(faults).toEqual([]);
});

test('a blocked image gives up its room until it has a new source, and a broken one keeps it', async ({
    phone,
    sites,
}) => {
    const image = (id, src) => `<img id="${id}" src="${src}" width="300" height="250">`;
    serve(sites, 'site', { '/': image('blocked', 'http://ads.localhost/a.png') + image('broken', '/missing.png') });
    await phone.visit('site.localhost');
    await phone.page.expectShown('#blocked').toBe(0);
    await phone.page.expectShown('#broken').toBe(1);
    await phone.page.evaluate(`blocked.src = 'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg"/>'`);
    await phone.page.expectShown('#blocked').toBe(1);
});

test('a frame is told the user’s rules for its own site only, and a sandboxed one none', async ({ phone, sites }) => {
    await saveCustomRules(phone, [
        'site.localhost##.of-site',
        'site.localhost##+js(set, of-site, 1)',
        'bank.localhost,frame.localhost##.of-frame',
        '~bank.localhost##p.of-all',
    ]);
    const ask = `<script>
        winnowBridge.claim('asking', reply => top.postMessage(JSON.stringify(reply), '*'));
        const payload = { hiding: null, generic: null, scriptlets: [] };
        winnowBridge.postMessage(JSON.stringify({ channel: 'asking', id: 1, method: 'cosmetics.sync', payload }));
    </script>`;
    serve(sites, 'frame', { '/': ask });
    serve(sites, 'site', {
        '/': `<script>told = {}; onmessage = ({ origin, data }) => (told[origin] = data.match(/of-\\w+|bank|lateScript/g).sort())</script>
              <iframe src="//frame.localhost/"></iframe><iframe sandbox="allow-scripts" src="//frame.localhost/"></iframe>`,
    });
    await phone.visit('site.localhost');
    await phone.page.expect('told').toEqual({ 'http://frame.localhost': ['of-all', 'of-frame'], null: ['of-all'] });
});

test('an element is tapped, widened, previewed and hidden for good', async ({ phone, sites }) => {
    const page = `<style nonce="n">body { font: 17px/1.5 sans-serif; margin: 20px } .offer-box { padding: 24px; background: #fde8c8 }</style>
        <h1>The night ferry returns</h1><p>After nine years without a late crossing, the first sailing left on time.</p>
        <main><aside class="css-1x9k2f offer-box"><h3>Never miss a story</h3><a class="sign-up" href="/away">Sign up now</a></aside></main>`;
    await phone.visit(serve(sites, 'site', { '/': page }, STRICT));

    async function startPicking() {
        await phone.tap(/requests? blocked/, 'Hide an element');
        await phone.page.expectShown('winnow-picker').toBe(1);
    }

    await startPicking();
    await expect(phone.control('Hide')).toBeDisabled();
    await phone.photograph('picker-empty');
    await phone.press('System Back');
    await phone.page.expectShown('winnow-picker').toBe(0);

    await startPicking();
    await phone.page.tap('a');
    await expect(phone.text('site.localhost##.sign-up')).toBeVisible();
    await expect(phone.control('Narrower')).toBeDisabled();
    await phone.tap('Wider', 'Wider');
    await expect(phone.control('Wider')).toBeDisabled();
    await phone.tap('Narrower');
    await expect(phone.text('site.localhost##.offer-box')).toBeVisible();
    await phone.photograph('picker-picked');
    await phone.tap('Preview');
    await phone.page.expectShown('aside').toBe(0);
    await phone.tap('Show');
    await phone.page.expectShown('aside').toBe(1);

    await phone.tap('Hide');
    await phone.page.expectShown('aside, winnow-picker').toBe(0);
    await phone.tap('Undo');
    await phone.page.expectShown('aside').toBe(1);

    await startPicking();
    await phone.page.tap('h3');
    await expect(phone.text('site.localhost##.offer-box > h3')).toBeVisible();
    await phone.tap('Hide');
    await expect(phone.text('Saved to your custom rules')).toBeVisible();
    await phone.photograph('picker-saved');
    await phone.reload();
    await phone.page.expectShown('h3').toBe(0);
    await phone.page.expectShown('h1, a').toBe(2);
});
