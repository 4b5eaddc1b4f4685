import * as v from 'valibot';
import { isWebUrl } from '../../core/address/url';
import { type RequestType, TYPE_BITS } from '../../core/filters/requestTypes';
import { LOADS_PER_CALL, type SeenLoad } from '../../core/filters/seenLoad';
import requestsOnChromium from '../../generated/requestsOnChromium';
import requestsOnWebKit from '../../generated/requestsOnWebKit';
import type { Web } from '../pages';
import type { Sender } from '../pages/bridge';
import type { WantedScript } from '../pages/setup';
import { type Blocker, platformOf } from './blocker';
import type { Reports } from './reports';

const URL_LIMIT = 4096;

const Url = v.pipe(
    v.string(),
    v.transform(url => url.slice(0, URL_LIMIT)),
);
const SeenLoads = v.pipe(
    v.array(v.object({ url: Url, type: v.picklist(Object.keys(TYPE_BITS) as RequestType[]), arrived: v.boolean() })),
    v.maxLength(LOADS_PER_CALL),
);

/** Has pages name the requests that the web view does not: WebSockets on Android, and all of them on iOS. */
export function judgeUnofferedRequests(web: Web, blocker: Blocker, reports: Reports): void {
    const script: WantedScript = {
        id: 'requests',
        origins: ['*'],
        world: 'page',
        source: () => (platformOf(web) === 'webkit' ? requestsOnWebKit : requestsOnChromium),
    };

    function judge({ url, type, arrived }: SeenLoad, { page, visit, origin }: Sender): 'blocked' | 'allowed' {
        if (!blocker.isOnFor(visit.origin, page.incognito)) {
            return 'allowed';
        }
        // WebKit's rules know only the top page.
        const frameUrl = `${isWebUrl(origin) && platformOf(web) === 'chromium' ? origin : visit.origin}/`;
        const found = blocker.engineFor(page).match(url, frameUrl, type);
        const verdict = arrived && found?.blocked ? null : found;
        reports.record(page, visit, { url, type, verdict, frameUrl });
        return verdict?.blocked ? 'blocked' : 'allowed';
    }

    web.setup.add({ scripts: page => (blocker.isOnFor(page.upcoming.origin, page.incognito) ? [script] : []) });
    web.bridge.handle('requests.seen', SeenLoads, (loads, sender) => loads.forEach(load => judge(load, sender)));
    web.bridge.handle(
        'requests.maySocketOpen',
        Url,
        (url, sender) => judge({ url, type: 'websocket', arrived: false }, sender) === 'allowed',
    );
}
