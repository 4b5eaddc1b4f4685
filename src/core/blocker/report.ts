import { hostOfNormalised } from '../filters/hosts';
import type { Verdict } from '../filters/network/candidate';
import type { RequestType } from '../filters/requestTypes';

export interface JudgedRequest {
    url: string;
    type: RequestType;
    /** The frame that it was judged for. */
    frameUrl: string;
    /** Null if no rule speaks of it. */
    verdict: Verdict | null;
}

/** A page's requests to one host that the same rule, or none, decided. */
export interface RequestGroup {
    key: string;
    host: string;
    verdict: Verdict | null;
    count: number;
    /** The first few that differ. */
    requests: JudgedRequest[];
}

// A page that asks without end must not fill the memory, nor crowd what was blocked out of its own report.
const ALLOWED_GROUP_LIMIT = 200;
const GROUP_LIMIT = 400;
const REQUESTS_PER_GROUP = 20;
const URL_LIMIT = 500;

/** What became of the requests of one page. */
export class Report {
    blockedCount = 0;
    private readonly byKey = new Map<string, RequestGroup>();

    add(request: JudgedRequest): void {
        const { verdict, type, frameUrl } = request;
        const host = hostOfNormalised(request.url).slice(-URL_LIMIT);
        const key = verdict ? `${host} ${verdict.rule}` : host;
        this.blockedCount += verdict?.blocked ? 1 : 0;
        if (!this.byKey.has(key) && this.byKey.size < (verdict?.blocked ? GROUP_LIMIT : ALLOWED_GROUP_LIMIT)) {
            this.byKey.set(key, { key, host, verdict, count: 0, requests: [] });
        }
        const group = this.byKey.get(key);
        if (group) {
            const url = request.url.slice(0, URL_LIMIT);
            const isSame = (seen: JudgedRequest): boolean =>
                seen.url === url && seen.type === type && seen.frameUrl === frameUrl;
            group.count++;
            if (group.requests.length < REQUESTS_PER_GROUP && !group.requests.some(isSame)) {
                group.requests.push({ url, type, frameUrl, verdict });
            }
        }
    }

    /** A copy, with the blocked ones first, and among those the most frequent. */
    groups(): RequestGroup[] {
        const rank = ({ verdict }: RequestGroup): number => (verdict?.blocked ? 0 : 1);
        return Array.from(this.byKey.values(), group => ({ ...group, requests: [...group.requests] })).sort(
            (a, b) => rank(a) - rank(b) || b.count - a.count || (a.key < b.key ? -1 : 1),
        );
    }
}
