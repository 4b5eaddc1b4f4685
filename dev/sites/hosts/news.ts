import { html } from 'hono/html';
import { layout, type Markup } from '../layout';
import type { Site } from '../startSites';
import { STORIES, type Story } from '../stories';

const STYLE = `
    header { padding: 16px 0 10px; border-bottom: 1px solid #ddd; font-size: 13px; font-weight: 700; letter-spacing: 2px }
    h1 { margin: 16px 0 6px; font: 700 28px/1.15 Georgia, 'Liberation Serif', serif }
    article p { font: 18px/1.5 Georgia, 'Liberation Serif', serif }
    article img { display: block; width: 100%; aspect-ratio: 2; margin-top: 12px; border-radius: 4px }
    .byline, footer { color: #666; font-size: 13px }
    .banner { margin: 12px 0; padding: 16px; background: #ffe14d; font-weight: 700; text-align: center }
    iframe { display: block; width: 100%; height: 110px; margin: 12px 0; border: 0 }
    nav a { display: block; padding: 12px 0; border-top: 1px solid #ddd; font-weight: 600; text-decoration: none }`;

function storyPage(story: Story, number: number): Markup {
    const [lead, ...rest] = story.paragraphs;
    const body = html`
        <header>HARBOUR TIMES</header>
        <iframe class="slot" title="Advertisement" src="http://ads.localhost/frame/0"></iframe>
        <article>
            <h1>${story.title}</h1>
            <div class="byline">By ${story.author}</div>
            <div class="banner">WIN A CRUISE! You are today’s lucky reader</div>
            <img src="/pictures/${number}" alt="The sound, seen from the quay" />
            <p>${lead}</p>
            <iframe class="slot" title="Advertisement" src="http://ads.localhost/frame/1"></iframe>
            ${rest.map(paragraph => html`<p>${paragraph}</p>`)}
        </article>
        <div class="banner">Islanders over 40 are rushing to buy this one odd lamp</div>
        <nav>
            ${STORIES.filter(other => other !== story).map(({ path, title }) => html`<a href="${path}">${title}</a>`)}
        </nav>
        <footer>Talk it over on the <a href="http://forum.localhost/">Island Forum</a>.</footer>
        <script src="http://ads.localhost/sticky.js"></script>
        <script src="http://metrics.localhost/track.js"></script>
        <img src="http://metrics.localhost/collect?uid=7" width="1" height="1" alt="" />
    `;
    return layout(story.title, body, STYLE);
}

function picture([sky, horizon, sea]: Story['colors']): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 200">
        <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
        <path d="M0 0h400v124H0z" fill="url(#sky)"/>
        <path d="M0 122q40-26 90-8t80 8h60l-5-9h14v-7h26v-7h6v7h12v7h16l-7 9h108v78H0z" fill="${sea}"/>
    </svg>`;
}

export function define(site: Site): void {
    STORIES.forEach((story, number) => {
        site.get(story.path, c => c.html(storyPage(story, number)));
        site.get(`/pictures/${number}`, c => c.body(picture(story.colors), 200, { 'Content-Type': 'image/svg+xml' }));
    });
}
