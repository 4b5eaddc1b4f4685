import { expect, type Page, test } from '@playwright/test';
import { buildSync } from 'esbuild';
import { paragraphsOf } from '../src/core/reader/article';
import { checkExtract } from '../src/core/reader/checkExtract';
import { finish } from '../src/core/work';

const contents = "export { extract } from './extract'; export { reveal } from './reveal';";
const stdin = { contents, resolveDir: 'src/page/reader' };
const [script] = buildSync({ stdin, bundle: true, write: false, globalName: 'reader' }).outputFiles;

const text = (name: string) =>
    `${name} waited on the quay, since the ferry must leave within an hour of the tide or lie there until the next one comes in.`;
const prose = (...names: string[]) => names.map(name => `<p>${text(name)}</p>`).join('');

function run(page: Page, call: string) {
    return page.evaluate(`(() => { ${script.text}; return reader.${call}; })()`);
}

/** What the app makes of the script's answer. */
async function read(page: Page, html: string) {
    const body = `<!doctype html><meta charset="utf-8">${html}`;
    await page.route('**', route =>
        route.request().isNavigationRequest() ? route.fulfill({ contentType: 'text/html', body }) : route.abort(),
    );
    await page.goto('http://story.localhost/');
    const extract = finish(checkExtract(await run(page, 'extract()')));
    return { ...extract, paragraphs: paragraphsOf(extract.blocks) };
}

test('an article in several containers is found whole, without what stands around and among them', async ({ page }) => {
    const { title, paragraphs } = await read(
        page,
        `<title>The late boat - Times</title><h1>Times</h1>
        <div class="page has-sidebar"><h2>The late boat</h2>
            <div><div class="part">${prose('Ann', 'Bo', 'Cy', 'Di')}<p>Read more: <a href="/x">The early boat is to be sold for scrap</a></p></div></div>
            <div class="adSlot">${prose('An advertiser')}</div>
            <div><div class="part">${prose('Ed')}<p hidden>${text('Nobody')}</p></div></div>
        </div>
        <div id="comments">${prose(...Array(12).fill('A reader'))}</div>`,
    );
    expect(title).toBe('The late boat');
    expect(paragraphs).toEqual(['Ann', 'Bo', 'Cy', 'Di', 'Ed'].map(text));
});

test('old and new markup alike give paragraphs', async ({ page }) => {
    const names = ['Ann', 'Bo', 'Cy'];
    for (const html of [
        `<table><tr><td><a href="/">Home</a><td><font>${names.map(text).join('<br> <br>')}</font></table>`,
        `<form id="page"><div class="sidebar-layout">${prose(...names)}</div></form>`,
        `<x-story><template shadowrootmode="open">${prose('Ann')}<slot></slot></template>${prose('Bo', 'Cy')}</x-story>`,
        `<div style="white-space: pre-wrap">${names.map(text).join('\n\n')}</div>`,
    ]) {
        expect(await read(page, html)).toMatchObject({ isArticle: true, paragraphs: names.map(text) });
    }
});

test('an article in a container with a misleading name is preferred to its summary', async ({ page }) => {
    const names = ['Ann', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal'];
    const { paragraphs } = await read(
        page,
        `<meta property="og:type" content="article"><div><h1>The late boat</h1>${prose('In short')}</div>
        <div class="sidebar-layout">${names.map(name => `<div>${text(name)}</div>`).join('')}</div>`,
    );
    expect(paragraphs).toEqual(names.map(text));
});

test('a front page is no article, and gives the text that it shows', async ({ page }) => {
    const teaser = `<div><h2><a href="/story">The late boat</a></h2>${prose('Ann')}</div>`;
    const { isArticle, paragraphs } = await read(page, teaser.repeat(8));
    expect([isArticle, paragraphs.length, paragraphs[0]]).toEqual([false, 16, 'The late boat']);
});

test('nothing typed or chosen in a form is read', async ({ page }) => {
    const fields = `<input value="secret"><textarea>secret</textarea><select><option>secret</select>
        <div contenteditable>${prose('secret')}</div><div role="textbox">secret</div><output>secret</output>`;
    for (const html of [
        `<p>Your details</p>${fields}`,
        prose('Ann', 'Bo', 'Cy') + fields,
        `<body contenteditable>${prose('secret')}`,
        `${prose('secret')}<script>document.designMode = 'on'</script>`,
    ]) {
        expect(JSON.stringify(await read(page, html))).not.toContain('secret');
    }
});

test('lead and lazy pictures are found, with their captions, and icons are not', async ({ page }) => {
    const { blocks } = await read(
        page,
        `<h1>The late boat</h1><img src="/lead.jpg" width="800" height="400">
        <div>${prose('Ann', 'Bo', 'Cy')}<img src="/icon.png" width="16" height="16">
            <figure><img src="/blank.gif" width="1" height="1" data-src="/lazy.jpg"><figcaption>The quay</figcaption></figure>
            <img data-srcset="/w_400,h_2/a.jpg 400w,/w_900,h_5/a.jpg 900w, /w_3000/a.jpg 3000w">${prose('Di')}</div>`,
    );
    expect(blocks.filter(({ kind }) => kind !== 'paragraph')).toMatchObject([
        { src: 'http://story.localhost/lead.jpg', ratio: 2 },
        { src: 'http://story.localhost/lazy.jpg' },
        { kind: 'caption', spans: [{ text: 'The quay' }] },
        { src: 'http://story.localhost/w_900,h_5/a.jpg' },
    ]);
});

test('outsized paragraphs, tables and pages come within the app’s limits', async ({ page }) => {
    const rows = '<tr><td>Skerry<td>06:12'.repeat(500);
    const large = await read(page, `<p>${text('Ann').repeat(900)}</p><p>${'<b>a</b> '.repeat(900)}</p><table>${rows}`);
    expect(large.isCut).toBe(false);
    expect(large.paragraphs.join(' ').match(/Ann|Skerry/g)).toHaveLength(1400);
    expect(await read(page, prose('Ann').repeat(10_000))).toMatchObject({ isArticle: true, isCut: true });
});

test('a paragraph is shown in the page, also after it has moved, and the document is never changed', async ({
    page,
}) => {
    await read(page, prose(...Array.from({ length: 200 }, (_, index) => `Number ${index}`)));
    const before = await page.content();
    expect(await run(page, 'reveal({ index: 150 })')).toBe(true);
    await expect(page.getByText('Number 150 ')).toBeInViewport();
    expect(await run(page, 'reveal({ index: 3, opening: "Number 70 waited" })')).toBe(true);
    await expect(page.getByText('Number 70 ')).toBeInViewport();
    expect(await run(page, 'reveal({ index: 3, opening: "Gone" })')).toBe(false);
    expect(await page.content()).toBe(before);
});
