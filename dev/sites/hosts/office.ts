import { basicAuth } from 'hono/basic-auth';
import { html } from 'hono/html';
import { TEST_LOGINS } from '../directory';
import { layout } from '../layout';
import type { Site } from '../startSites';

const { user: username, password } = TEST_LOGINS['Harbour Office'];

const FLAG = `<svg xmlns="http://www.w3.org/2000/svg" width="120" height="80">
    <path fill="#14538c" d="M0 0h120v80H0z"/><path fill="#fff" d="M40 26h40v28H40z"/></svg>`;

/** A page with one of each thing that the browser has to ask about or hand on. */
export function define(site: Site): void {
    site.get('/', c => {
        const edition = c.req.header('User-Agent')?.includes('Mobile') ? 'phone' : 'desktop';
        const body = html`
            <h1>Harbour Office</h1>
            <p>You are reading the ${edition} edition.</p>
            <img src="/flag.svg" width="120" height="80" alt="The Blue Peter: about to sail" />
            <ul>
                <li><a href="mailto:office@harbour.example">Write to the harbour master</a></li>
                <li><a href="tel:+441632960123">Ring the office</a></li>
                <li>
                    <a href="intent://tides/today#Intent;scheme=tides;package=example.tides;end">Open the tides app</a>
                </li>
                <li><a href="/berths">Berth holders only</a></li>
                <li><a href="https://untrusted.localhost/">The old webcam, with a bad certificate</a></li>
            </ul>
            <button
                onclick="const boat = prompt('Which boat?'); boat && confirm('Book ' + boat + '?') && alert('Booked.')">
                Book a berth
            </button>
        `;
        return c.html(layout('Harbour Office', body, 'li { margin: 14px 0 }'));
    });
    site.get('/flag.svg', c => c.body(FLAG, 200, { 'Content-Type': 'image/svg+xml' }));
    site.get('/berths', basicAuth({ username, password, realm: 'Berth holders' }), c =>
        c.html(layout('Berths', html`<h1>Berth 14 is yours until May</h1>`)),
    );
}
