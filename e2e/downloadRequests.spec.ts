import { expectSaved, sha256 } from './support/downloads';
import { expect, serve, test } from './support/test';

test('a form’s file is never fetched by GET, and the form is sent again only with consent', async ({
    phone,
    sites,
}) => {
    const attachment = { 'Content-Type': 'text/csv', 'Content-Disposition': 'attachment; filename=statement.csv' };
    const form = `<meta name="viewport" content="width=device-width"><style>button, a { display: block; margin: 12px }</style>
        <form method="POST" action="/export"><input type="hidden" name="action" value="March">
            <button id="top">Here</button>
            <button id="moved" formaction="/moved">Moved</button>
            <button id="framed" formtarget="sink" formaction="/export?framed">Framed</button>
            <button id="blank" formtarget="_blank">New tab</button>
            <button id="once" formaction="/once">Once</button>
            <button id="prepared" formaction="/prepare">Prepared</button>
        </form>
        <form id="hidden" method="post" action="/export?scripted" target="sink"><input type="hidden" name="action" value="March"></form>
        <button id="scripted" onclick="document.forms.hidden.submit()">Scripted</button>
        <p id="shaded" style="width: fit-content"><template shadowrootmode="closed">
            <form method="post" action="/export?shaded" target="sink"><button name="action" value="March">Shaded</button></form>
        </template></p>
        <a href="/export">Everything</a><iframe name="sink" hidden></iframe>`;
    let tickets = 1;
    sites.add('bank', site => {
        site.get('/', c => c.html(form));
        site.post('/once', c => (tickets-- > 0 ? c.body('March', 200, attachment) : c.html('This form has expired')));
        site.post('/moved', c => c.redirect('/export?moved', 307));
        site.post('/prepare', c => c.redirect('/export?month=March', 303));
        site.post('/export', async c => c.body((await c.req.parseBody()).action, 200, attachment));
        site.get('/export', c => c.body(c.req.query('month') ?? 'Every month', 200, attachment));
    });
    await phone.visit('bank.localhost');
    const posts = () => sites.log.filter(({ method }) => method === 'POST').length;
    const saved = {};
    async function save(content: string) {
        const count = Object.keys(saved).length;
        saved[count ? `statement (${count}).csv` : 'statement.csv'] = sha256(content);
        await phone.tap('Download');
        await expectSaved(phone).toEqual(saved);
    }

    await phone.page.tap('#top');
    await expect(phone.text('Send the form again?')).toBeVisible();
    await phone.photograph('download-form');
    await phone.tap('Cancel');
    await phone.page.tap('#once');
    await expect(phone.control('Send again')).toBeVisible();
    expect(posts()).toBe(2);
    await phone.tap('Send again');
    await expect(phone.text('Not saved.')).toBeVisible();

    for (const id of ['top', 'moved', 'framed', 'scripted', 'blank']) {
        await phone.page.tap(`#${id}`);
        await phone.tap('Send again');
        await save('March');
    }
    await phone.page.tap('#shaded');
    await expect(phone.text('Not saved.')).toBeVisible();
    expect(sites.log.filter(({ url, method }) => url.includes('/export') && method !== 'POST')).toEqual([]);

    await phone.page.tap('#prepared');
    await save('March');
    await phone.page.tap('a');
    await save('Every month');
});

test('a download carries its own tab’s cookies, referrer and agent, and no cookie follows it to another site', async ({
    phone,
    sites,
}) => {
    sites.add('club', site => {
        site.get('/as/:user', c =>
            c.html('<a href="/file">File</a>', 200, { 'Set-Cookie': `user=${c.req.param('user')}; Path=/; HttpOnly` }),
        );
        // Only the app asks for a range, so the web view never learns of the mirror.
        site.get('/file', c =>
            c.req.header('range')
                ? c.redirect('http://mirror.localhost/minutes.txt')
                : c.body('', 200, { 'Content-Disposition': 'attachment; filename=minutes.txt' }),
        );
    });
    serve(sites, 'mirror', { '/minutes.txt': 'minutes' });
    const lastTo = (path: string) => sites.log.findLast(({ url }) => url.endsWith(path)).headers;

    for (const [user, name] of [
        ['ann', 'minutes.txt'],
        ['guest', 'minutes (1).txt'],
    ]) {
        await (user === 'guest' && phone.tap('Menu', 'Incognito'));
        await phone.visit(`http://club.localhost/as/${user}`);
        await phone.page.tap('a');
        await phone.tap('Download');
        await expect(phone.text(`Saved ${name}`)).toBeVisible();
        expect(lastTo('/file')).toMatchObject({
            range: 'bytes=0-',
            cookie: `user=${user}`,
            referer: `http://club.localhost/as/${user}`,
            'user-agent': lastTo(`/as/${user}`)['user-agent'],
        });
        expect(lastTo('/minutes.txt').cookie).toBeUndefined();
    }
    await phone.start();
    await phone.tap('Menu', 'Downloads');
    await expect(phone.control(/^minutes/)).toHaveCount(1);
    await expectSaved(phone).toEqual({ 'minutes.txt': sha256('minutes'), 'minutes (1).txt': sha256('minutes') });
});

test('another site’s download carries no strict cookie, and a typed one names no page', async ({ phone, sites }) => {
    sites.add('club', site => {
        site.get('/', c => c.html('Club', 200, { 'Set-Cookie': ['lax=1', 'strict=1; SameSite=Strict'] }));
        site.get('/:name', c => c.body('minutes', 200, { 'Content-Disposition': 'attachment' }));
    });
    const sentWith = (name: string) =>
        new Set(
            sites.log
                .filter(({ url }) => url.endsWith(name))
                .map(({ headers }) => `${headers.cookie.split('; ').sort().join('; ')}, ${headers.referer}`),
        );
    await phone.visit('club.localhost');
    await phone.visit(serve(sites, 'blog', { '/': '<a href="http://club.localhost/linked.txt">Minutes</a>' }));

    await phone.page.tap('a');
    await phone.tap('Download');
    await expect(phone.text('Saved linked.txt')).toBeVisible();
    expect(sentWith('linked.txt')).toEqual(new Set(['lax=1, http://blog.localhost/']));

    await phone.enter('http://club.localhost/typed.txt');
    await phone.tap('Download');
    await expect(phone.text('Saved typed.txt')).toBeVisible();
    expect(sentWith('typed.txt')).toEqual(new Set(['lax=1; strict=1, undefined']));
});
