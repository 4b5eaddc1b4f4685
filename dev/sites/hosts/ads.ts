import { html } from 'hono/html';
import { layout } from '../layout';
import type { Site } from '../startSites';

const PITCHES = ['MEGA SOFA SALE: 70% OFF, TODAY ONLY', 'Your phone has 3 problems! Fix them NOW'];

const FRAME_STYLE = `body { display: grid; place-content: center; height: 100vh; padding: 0 18px; color: #fff;
    background: linear-gradient(120deg, #e6007a, #ff7a00); font-size: 20px; font-weight: 800; text-align: center }`;

const STICKY_BAR = `{
    const bar = Object.assign(document.createElement('div'), { id: 'sticky-offer', textContent: 'Spin to win 500 coins!' });
    bar.style = 'position: fixed; inset: auto 0 0; padding: 18px; background: #6a1bd8; color: #fff; text-align: center';
    document.body.append(bar);
}`;

export function define(site: Site): void {
    PITCHES.forEach((pitch, i) =>
        site.get(`/frame/${i}`, c => c.html(layout('Advertisement', html`${pitch}`, FRAME_STYLE))),
    );
    site.get('/sticky.js', c => c.body(STICKY_BAR, 200, { 'Content-Type': 'text/javascript' }));
}
