import { html } from 'hono/html';
import { layout } from '../layout';
import type { Site } from '../startSites';

const THREAD_TIDY = `// ==UserScript==
// @name         Thread Tidy
// @namespace    scripts.localhost
// @version      1.0
// @description  Counts your visits to the forum, and opens every reply from the menu.
// @match        *://forum.localhost/*
// @grant        GM_getValue
// @grant        GM_setValue
// @grant        GM_addStyle
// @grant        GM_registerMenuCommand
// ==/UserScript==

const visits = GM_getValue('visits', 0) + 1;
GM_setValue('visits', visits);

const note = Object.assign(document.createElement('p'), { id: 'visits', textContent: 'Visit number ' + visits });
document.querySelector('h1').after(note);
GM_addStyle('#visits { color: #0c7368; font-weight: 600 }');

const setOpen = open => document.querySelectorAll('details').forEach(reply => (reply.open = open));
GM_registerMenuCommand('Expand all comments', () => setOpen(true));
`;

const THREAD_TIDY_NEXT = `${THREAD_TIDY.replace('1.0', '1.1').replace('// ==/', '// @grant        GM_setClipboard\n$&')}\
GM_registerMenuCommand('Copy the thread', () => GM_setClipboard(document.body.innerText));
`;

const HEADLINE = `// ==UserScript==
// @name         Harbour Headline
// @namespace    scripts.localhost
// @version      2.3
// @description  Shows the newspaper's top story in the forum. It has no @connect, so you are asked first.
// @match        *://forum.localhost/*
// @grant        GM.xmlHttpRequest
// ==/UserScript==

const { response } = await GM.xmlHttpRequest({ url: 'http://news.localhost/', responseType: 'document' });
const headline = Object.assign(document.createElement('p'), { id: 'headline' });
headline.textContent = 'In the news: ' + response.querySelector('h1').textContent;
document.body.append(headline);
`;

const SHELF = html`
    <h1>Script Shelf</h1>
    <p>Tap a script to install it, then open the <a href="http://forum.localhost/">Island Forum</a>.</p>
    <h2><a id="thread-tidy" href="/thread-tidy.user.js">Thread Tidy</a></h2>
    <p>Stores a value, adds a style and puts a command in the menu.</p>
    <form method="post" action="/publish"><button id="publish">Publish version 1.1</button></form>
    <h2><a id="headline" href="/headline.user.js">Harbour Headline</a></h2>
    <p>Fetches a page of another site, once you allow it.</p>
`;

export function define(site: Site): void {
    let isPublished = false;
    site.get('/', c => c.html(layout('Script Shelf', SHELF)));
    site.get('/thread-tidy.user.js', c => c.text(isPublished ? THREAD_TIDY_NEXT : THREAD_TIDY));
    site.get('/headline.user.js', c => c.text(HEADLINE));
    site.post('/publish', c => {
        isPublished = true;
        return c.html(
            layout('Published', html`<p>Version 1.1 is out. Check for updates in Settings, Userscripts.</p>`),
        );
    });
}
