import { isWebUrl, originOf, withoutHash } from '../../core/address/url';
import type { Clock } from '../../services/time';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
import type { Navigation, Ruling } from '../pages/navigator';
import type { Blocker } from './blocker';

/** A site that sends a tab back to the same parameters this often, this quickly, insists on them. */
const REWRITE_LIMIT = 3;
const REWRITE_MEMORY_MS = 10_000;

/** Applies the rules about top documents: cleans their addresses, and stops those that are blocked. */
export function applyDocumentRules({ navigator }: Web, blocker: Blocker, clock: Pick<Clock, 'sinceBoot'>): void {
    const rewrites = new WeakMap<LivePage, { url: string; count: number; at: number }>();

    function isGoingInCircles(page: LivePage, url: string): boolean {
        const at = clock.sinceBoot();
        const last = rewrites.get(page);
        const count = last?.url === url && at - last.at < REWRITE_MEMORY_MS ? last.count + 1 : 1;
        rewrites.set(page, { url, count, at });
        return count > REWRITE_LIMIT;
    }

    navigator.addRule(({ page, url, method, isHistoryStep }: Navigation): Ruling | null => {
        if (!isWebUrl(url) || !blocker.isOnFor(originOf(url), page.incognito)) {
            return null;
        }
        const engine = blocker.engineFor(page);
        // A form's body would be lost on the way to another address, and a jump within the page would reload it.
        const mayMove = method === 'GET' && !isHistoryStep && withoutHash(url) !== withoutHash(page.current.url);
        const cleaned = mayMove ? engine.cleanAddress(url) : url;
        if (cleaned !== url && !isGoingInCircles(page, cleaned.split('?', 1)[0])) {
            return { action: 'redirect', url: cleaned };
        }
        const verdict = engine.match(url, url, 'document', method);
        return verdict?.blocked && !blocker.isLetThrough(url, page.incognito)
            ? { action: 'fail', failure: { url, reason: 'blocked', verdict } }
            : null;
    });
}
