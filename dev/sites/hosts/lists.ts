import { etag } from 'hono/etag';
import type { Site } from '../startSites';

const DEMO_LIST = `[Adblock Plus 2.0]
! Title: Demo list
||ads.localhost^
||metrics.localhost/track.js$script,third-party
/collect?uid=
news.localhost##.banner
##.sponsored-result
`;

export function define(site: Site): void {
    site.get('/demo.txt', etag(), c => c.text(DEMO_LIST));
}
