import { saveCustomRules } from './support/customRules';
import { arrivals, expect, serve, test } from './support/test';

const PROSE =
    'The tide turns twice a day in the sound, and the ferry must leave within an hour of it or wait for the next. ';
const PNG = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
);

const GUIDE = `<html lang="en"><title>Reading a tide table | The Pilot</title>
    <nav><a href="/">Home</a> <a href="/shop">Chandlery</a></nav>
    <article>
        <h1>Reading a tide table</h1><p class="byline">By Ada Muir</p>
        <p>${PROSE} See <a href="/charts">the <b>charts</b></a>, and never write &lt;b&gt;.</p>
        <h2>Three steps</h2>
        <ol start="3"><li>Find the port.<ul><li>Or the nearest one.</li></ul></li><li>Add an <em>hour</em>.</li></ol>
        <blockquote><p>Time and tide wait for no one.</p></blockquote>
        <pre>if (tide.isHigh) {\n    sail();\n}</pre>
        <table><tr><th>Port<th>High water<tr><td>Skerry<td>06:12<tr><td>North Quay<td>06:40</table>
        <div class="share-tools">Share this with a friend, and with all the others whom you know.</div>
        <p>${PROSE.repeat(3)}</p>
    </article>`;

test('the reader shows an article’s structure in the chosen look, and follows its links', async ({ phone, sites }) => {
    const article = phone.screen.getByRole('article');
    const policy = { 'Content-Security-Policy': "default-src 'none'; require-trusted-types-for 'script'" };
    await phone.visit(serve(sites, 'pilot', { '/': GUIDE, '/charts': '<h1>Charts</h1><p>None yet.</p>' }, policy));
    await phone.tap('Menu', 'Reader');
    await expect(article.getByRole('heading')).toHaveText(['Reading a tide table', 'Three steps']);
    for (const text of ['By Ada Muir', 'never write <b>.', '3.Find the port.', '•Or the nearest', '4.Add an hour.']) {
        await expect(article).toContainText(text);
    }
    await expect(article.getByRole('note')).toHaveText('Time and tide wait for no one.');
    await expect(article.getByRole('row').last().getByRole('cell')).toHaveText(['North Quay', '06:40']);
    expect(await article.getByText('tide.isHigh').textContent()).toBe('if (tide.isHigh) {\n    sail();\n}');
    await expect(article).not.toContainText(/Chandlery|Share this/);
    await phone.photograph('reader');

    await phone.tap('Text and theme', 'Raise: Font size', 'Sepia', 'Sans serif');
    await expect(phone.control('Sans serif')).toBeChecked();
    await phone.photograph('reader-look');
    await phone.loading(() => phone.start());
    await phone.tap('Menu', 'Reader');
    await expect(article.getByText('Find the port.')).toHaveCSS('font-size', '20px');
    await expect(article.getByText('Find the port.')).toHaveCSS('color', 'rgb(58, 46, 31)');

    await phone.loading(() => phone.tap('charts'));
    await phone.page.expect('location.pathname').toBe('/charts');
    await phone.tap('Menu', 'Reader');
    await expect(phone.text("This page can't be shown in reader mode.")).toBeVisible();
    await phone.photograph('reader-none');
    await phone.page.evaluate(text => (document.querySelector('p').textContent = text), PROSE.repeat(4));
    await phone.tap('Try again');
    await expect(article).toContainText('The tide turns');
});

test('the reader’s pictures obey the blocker on every hop, and carry their tab’s cookies', async ({ phone, sites }) => {
    const sources = {
        Own: '/own.png',
        Shared: 'http://cdn.localhost/shared.png',
        Blocked: 'http://cdn.localhost/unwanted.png',
        Redirected: '/moved.png',
    };
    const pictures = Object.entries(sources).map(([alt, src]) => `<p><img alt="${alt}" data-src="${src}"></p>`);
    sites.add('cdn', site => site.get('*', c => c.body(PNG, 200, { 'Set-Cookie': 'seen=1' })));
    sites.add('album', site => {
        site.get('/own.png', c => c.body(PNG));
        site.get('/moved.png', c => c.redirect('http://cdn.localhost/unwanted.png?hop'));
        site.get('/:who', c => {
            c.header('Set-Cookie', `who=${c.req.param('who')}`);
            return c.html(`<link rel="icon" href="data:,"><div><p>${PROSE.repeat(3)}</p>${pictures.join('')}</div>`);
        });
    });
    const cookiesSentTo = (path: string) =>
        sites.log.filter(({ url }) => url.endsWith(path)).map(({ headers }) => headers.cookie);

    await saveCustomRules(phone, ['||cdn.localhost/unwanted$image']);
    for (const who of ['ann', 'nobody']) {
        await phone.visit(`http://album.localhost/${who}`);
        await phone.tap('Menu', 'Reader');
        await expect(phone.screen.getByRole('img', { name: /^(Own|Shared)$/ })).toHaveCount(2);
        await expect(phone.screen.getByRole('article').getByText(/^(Blocked|Redirected)$/)).toHaveCount(2);
        await phone.tap('Back', 'Menu', 'Incognito');
    }
    expect(cookiesSentTo('/own.png')).toEqual(['who=ann', 'who=nobody']);
    expect(cookiesSentTo('/shared.png')).toEqual([undefined, undefined]);
    expect(arrivals(sites, 'cdn').filter(url => url.includes('unwanted'))).toEqual([]);
});

test('an article is read aloud, with pause, skip, speed and the paragraph marked', async ({ phone }) => {
    const spoken = phone.panel.getByLabel('Spoken');
    const marked = phone.screen.getByRole('article').getByTestId('spoken');
    await phone.panel.getByLabel('hold each sentence').check();
    await phone.visit('http://news.localhost/');
    await phone.tap('Menu', 'Read aloud');
    await expect(spoken).toHaveText('en-US, 1×: The night ferry returns to the northern islands');
    await expect(marked).toHaveText('The night ferry returns to the northern islands');
    await expect(phone.screen.getByRole('img', { name: 'The sound, seen from the quay' })).toBeVisible();

    await phone.press('Finish sentence');
    await expect(spoken).toContainText('Shortly before midnight');
    await phone.press('Finish sentence');
    await expect(marked).toContainText('Shortly before midnight');
    await phone.photograph('reader-aloud');
    await phone.tap('Pause');
    await expect(spoken).toBeEmpty();
    await phone.tap('Play', 'Speed, 1×', '1.5×');
    await expect(spoken).toHaveText('en-US, 1.5×: It was the first late crossing in nine years.');

    await phone.tap('Next paragraph', 'Next paragraph', 'Previous paragraph');
    await expect(spoken).toContainText('Nurses on the evening shift');
    await expect(marked).toContainText('Nurses on the evening shift');
    await phone.tap('Back');
    await expect(spoken).toBeEmpty();

    await phone.panel.getByLabel('voices installed').uncheck();
    await phone.tap('Menu', 'Read aloud');
    await expect(phone.text(/no voice to read with/)).toBeVisible();
    await phone.photograph('reader-no-voice');
    await phone.panel.getByLabel('voices installed').check();
    await phone.tap('Read aloud');
    await expect(spoken).toContainText('The night ferry');
    await phone.tap('Stop reading');
    await expect(marked).toHaveCount(0);
});

test('other scripts get their direction and voice, and a long article mounts only a part', async ({ phone, sites }) => {
    const spoken = phone.panel.getByLabel('Spoken');
    const article = phone.screen.getByRole('article');
    const story = (title: string, sentence: string) =>
        `<html lang="en"><h1>${title}</h1>${`<p>${sentence.repeat(3)}</p>`.repeat(3)}<ol><li>${sentence}</li></ol>`;
    const site = serve(sites, 'world', {
        '/ar': story('عودة العبّارة', 'عادت العبّارة الليلية إلى الجزر الشمالية بعد تسع سنوات. '),
        '/ja': story('夜のフェリー', '夜のフェリーが九年ぶりに北の島々へ戻ってきた。'),
        '/he': story('המעבורת חזרה', 'מעבורת הלילה חזרה אל האיים הצפוניים אחרי תשע שנים. '),
        '/long': Array.from({ length: 3000 }, (_, index) => `<p>Day ${index}: ${PROSE}</p>`).join(''),
    });
    await phone.panel.getByLabel('hold each sentence').check();

    await phone.visit(`${site}/ar`);
    await phone.tap('Menu', 'Read aloud');
    await expect(spoken).toHaveText('ar, 1×: عودة العبّارة');
    await expect(article.getByRole('heading')).toHaveCSS('direction', 'rtl');
    await expect(article.getByRole('heading')).toHaveCSS('text-align', 'right');
    await phone.photograph('reader-arabic');
    await phone.tap('Back');

    await phone.visit(`${site}/ja`);
    await phone.tap('Menu', 'Read aloud', 'Next paragraph');
    await expect(spoken).toHaveText('ja-JP, 1×: 夜のフェリーが九年ぶりに北の島々へ戻ってきた。');
    await phone.tap('Back');

    await phone.visit(`${site}/long`);
    await phone.tap('Menu', 'Read aloud', ...Array(12).fill('Next paragraph'));
    await expect(article.getByText('Day 12:')).toBeInViewport();
    expect(await article.getByText(/^Day \d+/).count()).toBeLessThan(60);
    await phone.tap('Stop reading', 'Read aloud');
    await expect(spoken).toContainText(/Day ([5-9]|1[0-2]):/);
    await phone.tap('Back');

    await phone.visit(`${site}/he`);
    await phone.tap('Menu', 'Read aloud');
    await expect(phone.text(/no voice for this language/)).toBeVisible();
});
