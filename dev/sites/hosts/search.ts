import { html } from 'hono/html';
import { DEMO_SITES } from '../directory';
import { layout } from '../layout';
import type { Site } from '../startSites';
import { STORIES } from '../stories';

const PAGES = [
    ...STORIES.map(({ title, path, paragraphs }) => ({
        title,
        url: `http://news.localhost${path}`,
        text: paragraphs[0],
    })),
    ...Object.entries(DEMO_SITES).map(([title, url]) => ({ title, url, text: url })),
];

export function define(site: Site): void {
    site.get('/', c => {
        const query = c.req.query('q') ?? '';
        const words = query.toLowerCase().split(/\s+/);
        const found = PAGES.filter(({ title, text }) =>
            words.some(word => `${title} ${text}`.toLowerCase().includes(word)),
        );
        const body = html`
            <form><input name="q" aria-label="Search" value="${query}" /></form>
            <p class="sponsored-result">Sponsored: buy ${query} at half price</p>
            ${found.length === 0 ? html`<p>Nothing matches. These are all the demo pages.</p>` : ''}
            ${(found.length > 0 ? found : PAGES).map(({ title, url, text }) => html`<p><a href="${url}">${title}</a><br />${text}</p>`)}
        `;
        return c.html(layout(`${query} - Demo search`, body));
    });
}
