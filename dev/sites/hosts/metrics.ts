import type { Site } from '../startSites';

const TRACKER = "navigator.sendBeacon('http://metrics.localhost/collect?uid=7', location.href);";

export function define(site: Site): void {
    site.get('/track.js', c => c.body(TRACKER, 200, { 'Content-Type': 'text/javascript' }));
    site.all('/collect', c => c.body(null, 204));
}
