import { getCookie, setCookie } from 'hono/cookie';
import { html } from 'hono/html';
import { TEST_LOGINS } from '../directory';
import { layout } from '../layout';
import type { Site } from '../startSites';

const LOGIN = TEST_LOGINS['Island Forum'];
const YEAR_S = 365 * 24 * 3600;

const SIGN_IN = html`
    <form method="post" action="/sign-in">
        <input name="user" aria-label="User" placeholder="User" />
        <input name="password" aria-label="Password" placeholder="Password" type="password" />
        <button>Sign in</button>
    </form>
`;

export function define(site: Site): void {
    site.get('/', c => {
        const member = getCookie(c, 'member');
        const body = html`
            <h1>Island Forum</h1>
            <p class="banner">Support the forum: buy a tea towel</p>
            <p id="who">${member ? `Signed in as ${member}` : 'Signed out'}</p>
            ${member ? '' : SIGN_IN}
            <h2>Is there parking for the night ferry?</h2>
            <details>
                <summary>Erlend replied</summary>
                Behind the ice plant, and it is free after six.
            </details>
            <details>
                <summary>Inga replied</summary>
                Not on a spring tide, unless your car floats.
            </details>
        `;
        return c.html(
            layout('Island Forum', body, '.banner { padding: 14px; background: #d8f0e0 } details { margin: 12px 0 }'),
        );
    });
    site.post('/sign-in', async c => {
        const { user, password } = await c.req.parseBody();
        if (user === LOGIN.user && password === LOGIN.password) {
            setCookie(c, 'member', user, { httpOnly: true, maxAge: YEAR_S });
        }
        return c.redirect('/', 303);
    });
}
