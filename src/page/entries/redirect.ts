import type { RedirectOrder } from '../../core/redirect';
import { openBridge } from '../bridge';
import { lastDeparture } from '../departures';

const { url, firstUrl, keptToHost, strangerOrigin } = INPUT as RedirectOrder;
const own = lastDeparture()?.url === firstUrl ? lastDeparture() : undefined;
const mayGo = location.origin === strangerOrigin || (own !== undefined && keptToHost);

openBridge().send('page.redirecting', mayGo, () => {});

if (mayGo && (location.href === 'about:blank' || (own?.replaces && !own.referrerPolicy))) {
    location.replace(url);
} else if (mayGo) {
    const link = document.createElementNS('http://www.w3.org/1999/xhtml', 'a');
    Object.assign(link, { href: url, target: '_self', referrerPolicy: own?.referrerPolicy ?? 'no-referrer' }).click();
}
