import { arrivals, expect, serve, test } from './support/test';

const GALLERY = `
    <p><a id="link" href="http://ann:secret@forum.localhost/?a=1">The <b>island</b> forum</a></p>
    <p><a href="http://news.localhost/"><img id="linked" src="http://office.localhost/flag.svg" alt="Blue Peter"></a></p>
    <p><img id="plain" src="http://office.localhost/flag.svg?plain"></p>
    <p><a id="own" href="/own" oncontextmenu="document.title = 'Own menu'; return false">Has its own menu</a></p>`;

test('a long press on a link or an image opens its sheet, and a page can be shared', async ({ phone, sites }) => {
    const sheet = phone.screen.getByRole('dialog');
    await phone.visit(serve(sites, 'gallery', { '/': GALLERY }));
    await phone.tap('Menu', 'Share');
    await expect(phone.panel).toContainText('The share sheet for http://gallery.localhost/');

    await phone.page.longPress('#own');
    await phone.page.expect('document.title').toBe('Own menu');
    await phone.page.longPress('#link b');
    await expect(sheet).toContainText('The island forumhttp://forum.localhost/?a=1');
    await expect(phone.control(/image/)).toHaveCount(0);
    await phone.photograph('long-press-link');
    await phone.tap('Copy link');
    await expect(phone.panel.getByLabel('Clipboard')).toHaveValue('http://forum.localhost/?a=1');

    await phone.page.longPress('#linked');
    await expect(phone.control('Open in new tab')).toBeVisible();
    await phone.photograph('long-press-both');
    await phone.tap('Copy image address');
    await expect(phone.panel.getByLabel('Clipboard')).toHaveValue('http://office.localhost/flag.svg');

    // As on iOS: a touch is held, and no `contextmenu` comes of it.
    const { session } = await phone.page.tab();
    const point = await phone.page.evaluate(() => {
        CSS.supports = () => true;
        document.addEventListener('contextmenu', event => event.stopPropagation());
        document.addEventListener('touchend', event => (document.title = `Click withheld: ${event.defaultPrevented}`));
        const { x, y } = document.querySelector('#linked').getBoundingClientRect();
        return { x: x + 20, y: y + 20 };
    });
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
    await expect(sheet).toContainText('Blue Peter');
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await phone.page.expect('document.title').toBe('Click withheld: true');
    await phone.press('System Back');

    // A new document has its `contextmenu` again.
    await phone.reload();
    await phone.page.longPress('#plain');
    await expect(phone.control('Open image in new tab')).toBeVisible();
    await expect(phone.control('Copy link')).toHaveCount(0);
    await phone.tap('Open image in new tab');
    await phone.page.expect('location.href').toBe('http://office.localhost/flag.svg?plain');
});

test('find counts what can be seen, steps round it, and ends with the page', async ({ phone, sites }) => {
    const current = () => {
        const [match] = CSS.highlights.get('winnow-current');
        const element = match.startContainer.parentElement;
        const { top } = element.getBoundingClientRect();
        return element.checkVisibility() && top > 0 && top < innerHeight && element.id;
    };
    const files = {
        '/': `<p id="first">A Caf<b>é</b> on the pier</p><p hidden>cafe</p><p>ca</p><p>fe</p>
              <div><template shadowrootmode="open"><p>The cafe in the shade</p></template></div>
              <iframe src="/menu"></iframe>${'<p>Tide and wind</p>'.repeat(3000)}
              <details><summary>More</summary><p id="last">CAFE (closed?)</p></details>`,
        '/menu': 'The cafe’s menu',
    };
    await phone.visit(serve(sites, 'guide', files, { 'Content-Security-Policy': "default-src 'self'" }));
    await phone.tap('Menu', 'Find');
    await phone.fill('Find in page', 'cafe');
    await expect(phone.text('1 of 4')).toBeVisible();
    await phone.page.expect(current).toBe('first');
    await phone.photograph('find');
    await phone.tap('Previous match');
    await expect(phone.text('4 of 4')).toBeVisible();
    await phone.page.expect(current).toBe('last');
    await phone.tap('Next match');
    await expect(phone.text('1 of 4')).toBeVisible();

    await phone.page.evaluate('document.body.append("A new cafe")');
    await phone.tap('Next match');
    await expect(phone.text('2 of 5')).toBeVisible();
    await phone.fill('Find in page', 'tide  and');
    await expect(phone.text('1 of 3,000')).toBeVisible();
    await phone.fill('Find in page', '.*');
    await expect(phone.text('No matches')).toBeVisible();
    await expect(phone.control('Next match')).toBeDisabled();

    await phone.fill('Find in page', '(closed?');
    await expect(phone.text('1 of 1')).toBeVisible();
    await phone.press('System Back');
    await phone.page.expect('CSS.highlights.size').toBe(0);
    await phone.tap('Menu', 'Find');
    await phone.fill('Find in page', "cafe's");
    await expect(phone.text('1 of 1')).toBeVisible();
    await phone.reload();
    await expect(phone.control('Close find')).toHaveCount(0);
});

test('a pull from the top reloads, but not from a map, an inner scroller or further down', async ({ phone, sites }) => {
    async function pull(selector, distance) {
        const { mouse } = phone.window;
        const glass = await phone.page.glass.boundingBox();
        const top = await phone.page.evaluate(async wanted => {
            await new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)));
            return document.querySelector(wanted).getBoundingClientRect().top;
        }, selector);
        await mouse.move(glass.x + 100, glass.y + top + 20);
        await mouse.down();
        await mouse.move(glass.x + 100, glass.y + top + 20 + distance, { steps: 4 });
        await (selector === 'h1' && distance > 100 && phone.photograph('pull'));
        await mouse.up();
    }

    serve(sites, 'feed', {
        '/': `<style>div { height: 60px }</style><h1>Feed</h1>
              <div id="map" style="touch-action: none">Map</div><div id="slider">Slider</div>
              <div id="inner" style="overflow: auto"><p style="height: 400px">Inner</p></div>
              <p id="low" style="margin: 900px 0">Further down</p>
              <script>slider.addEventListener('touchmove', event => event.preventDefault());
                      addEventListener('touchend', () => (sessionStorage.pulls = (window.pulls ??= []).push(1)))</script>`,
    });
    await phone.visit('feed.localhost');
    for (const selector of ['#map', '#slider', '#inner']) {
        await pull(selector, 200);
    }
    await pull('h1', 60);
    await phone.page.expect('sessionStorage.pulls').toBe('4');
    await phone.page.evaluate('low.scrollIntoView()');
    await pull('#low', 200);
    await phone.page.expect('sessionStorage.pulls').toBe('5');
    await phone.page.expect('scrollTo(0, 0), scrollY').toBe(0);
    await phone.loading(() => pull('h1', 200));
    expect(await phone.page.evaluate('sessionStorage.pulls')).toBe('6');
    expect(arrivals(sites, 'feed').filter(url => url.endsWith('/'))).toHaveLength(2);
});

test('the text size shows at once, and is kept', async ({ phone }) => {
    const lineHeight = () => {
        const range = new Range();
        range.selectNodeContents(document.querySelector('#who'));
        return range.getClientRects()[0].height;
    };
    await phone.visit('forum.localhost');
    const usual = await phone.page.evaluate(lineHeight);
    await phone.tap('Menu', 'Settings', 'Text size');
    for (const percent of ['110%', '125%', '150%']) {
        await phone.tap('Raise: Text size');
        await expect(phone.text(percent)).toBeVisible();
    }
    await phone.page.expect(lineHeight).toBeGreaterThan(usual * 1.4);
    await phone.photograph('text-size');
    await phone.start();
    await phone.page.expect(lineHeight).toBeGreaterThan(usual * 1.4);
    await phone.tap('Menu', 'Settings', 'Text size', 'Reset');
    await phone.page.expect(lineHeight).toBe(usual);
});
