import { html } from 'hono/html';
import { layout } from '../layout';
import type { Site } from '../startSites';

/** Over https, its certificate comes from an authority that nothing trusts. */
export function define(site: Site): void {
    site.get('/', c => c.html(layout('Pier webcam', html`<h1>The pier webcam is fogged in</h1>`)));
}
