import { siteOf } from '../../address/url';
import { hostAndParents, hostOfNormalised, namesOf } from '../hosts';
import { type RequestType, TYPE_BITS } from '../requestTypes';
import { rulesUnder, rulesUnderHost } from '../ruleTable';
import { type ActiveList, linesOf } from '../snapshot';
import {
    ASKED_BITS,
    BLOCK,
    type Candidate,
    PARTY_SHIFT,
    type Probe,
    strongest,
    SWITCHED_OFF_SHIFT,
    toCandidate,
    type Verdict,
} from './candidate';
import type { NetworkSections } from './compile';
import { Exclusions } from './exclusions';
import { type Effect, SAME_HOST, SAME_SITE, THIRD_PARTY } from './options';
import type { NetworkRule } from './rule';
import { BETWEEN_TOKENS } from './tokens';

interface Target {
    /** With a dot in front, so that one `endsWith` tells the party. */
    dottedHost: string;
    candidates: Candidate[];
}

interface Page extends Target {
    dottedSite: string;
    names: string[];
}

/** Rules look at this much of a URL, so that a page cannot hold up the app with a huge one. */
const URL_LIMIT = 4096;
const CACHE_LIMIT = 4096;
/** Up to this many tokens are cheaper to search a URL for than the URL is to split. */
const FEW_TOKENS = 24;

/** Finds the network rule that decides a request, across all lists at the cost of one. */
export class NetworkMatcher {
    private readonly exclusions: Exclusions;
    private readonly hasSwitches: boolean;
    private readonly tokens: Set<string>;
    private readonly exceptionTokens: string[];
    private readonly unkeyed: Candidate[];
    private readonly unkeyedByMask = new Map<number, Candidate[]>();
    private readonly byToken = new Map<string, Candidate[]>();
    private readonly targets = new Map<string, Target>();
    private readonly pages = new Map<string, Page>();
    private frameUrl = '';
    private page: Page;
    private switchedOff = 0;

    constructor(
        private readonly lists: ActiveList[],
        leftOut: ReadonlySet<string>,
    ) {
        this.exclusions = new Exclusions(lists, leftOut);
        this.hasSwitches = lists.some(list => list.snapshot.blockingSwitches !== '');
        this.tokens = new Set(linesOf(lists.map(list => list.snapshot.tokens).join('\n')));
        this.tokens.delete('');
        this.exceptionTokens = lists.flatMap(list => linesOf(list.snapshot.exceptionTokens));
        this.unkeyed = this.collect(list => linesOf(list.unkeyed));
        this.page = this.pageOf('');
    }

    /** Both URLs are as the web view reports them. Null if no rule matches. */
    match(url: string, frameUrl: string, type: RequestType, method: string): Verdict | null {
        return this.search(url, frameUrl, TYPE_BITS[type] | ASKED_BITS.verdict, method, null);
    }

    /** All the rules and exceptions with a kind of effect that match a request. */
    rulesWith(kind: Effect['kind'], url: string, frameUrl: string, type: RequestType, method: string): NetworkRule[] {
        const all = new Set<NetworkRule>();
        this.search(url, frameUrl, TYPE_BITS[type] | ASKED_BITS[kind], method, all);
        return Array.from(all);
    }

    private search(
        fullUrl: string,
        frameUrl: string,
        asked: number,
        method: string,
        all: Probe['all'],
    ): Verdict | null {
        if (frameUrl !== this.frameUrl) {
            this.enter(frameUrl);
        }
        const { page } = this;
        const url = fullUrl.length > URL_LIMIT ? fullUrl.replace(/\/\/[^/]*@/, '//').slice(0, URL_LIMIT) : fullUrl;
        const lowerUrl = url.toLowerCase();
        const pathStart = lowerUrl.indexOf('/', 8);
        const origin = pathStart < 0 ? lowerUrl : lowerUrl.slice(0, pathStart);
        const { dottedHost, candidates } = this.targets.get(origin) ?? this.addTarget(origin);
        const party =
            dottedHost === page.dottedHost ? SAME_HOST : dottedHost.endsWith(page.dottedSite) ? SAME_SITE : THIRD_PARTY;
        const mask = asked | (party << PARTY_SHIFT) | this.switchedOff;
        const probe: Probe = { url, lowerUrl, method, mask, pageNames: page.names, all };

        let best = strongest(candidates, probe, null);
        best = strongest(page.candidates, probe, best);
        best = strongest(this.unkeyedByMask.get(mask) ?? this.addUnkeyed(mask), probe, best);
        if (pathStart >= 0 && (best === null || best.rank !== BLOCK || this.mayBeExcepted(lowerUrl))) {
            const tokens = lowerUrl.slice(pathStart + 1).split(BETWEEN_TOKENS);
            for (let i = 0, known = this.tokens; i < tokens.length; i++) {
                if (known.has(tokens[i])) {
                    best = strongest(this.underToken(tokens[i]), probe, best);
                }
            }
        }
        return best === null ? null : best.verdict;
    }

    private enter(frameUrl: string): void {
        this.frameUrl = frameUrl;
        this.page = this.pageOf(frameUrl);
        if (this.hasSwitches) {
            const ifOff = (bit: number): number =>
                this.search(frameUrl, frameUrl, bit | ASKED_BITS.verdict, 'GET', null) ? bit << SWITCHED_OFF_SHIFT : 0;
            this.switchedOff = ifOff(TYPE_BITS.genericblock) | ifOff(TYPE_BITS.specificblock);
        }
    }

    private mayBeExcepted(lowerUrl: string): boolean {
        const tokens = this.exceptionTokens;
        let found = tokens.length > FEW_TOKENS;
        for (let i = 0; !found && i < tokens.length; i++) {
            found = lowerUrl.indexOf(tokens[i]) >= 0;
        }
        return found;
    }

    private addTarget(origin: string): Target {
        const host = hostOfNormalised(origin);
        const hosts = hostAndParents(host);
        let candidates = this.collect(list => hosts.flatMap(name => rulesUnderHost(list.byHost, name)));
        for (const token of origin.split(BETWEEN_TOKENS)) {
            if (this.tokens.has(token)) {
                candidates = candidates.concat(this.underToken(token));
            }
        }
        return remember(this.targets, origin, { dottedHost: `.${host}`, candidates });
    }

    private addUnkeyed(mask: number): Candidate[] {
        const fitting = this.unkeyed.filter(candidate => (candidate.mask & mask) === mask);
        return remember(this.unkeyedByMask, mask, fitting);
    }

    private pageOf(frameUrl: string): Page {
        const host = hostOfNormalised(frameUrl).toLowerCase();
        const known = this.pages.get(host);
        if (known) {
            return known;
        }
        const site = siteOf(host);
        const names = namesOf(host, site);
        const candidates = this.collect(list => names.flatMap(name => rulesUnderHost(list.byPage, name)));
        return remember(this.pages, host, { dottedHost: `.${host}`, dottedSite: `.${site}`, names, candidates });
    }

    private underToken(token: string): Candidate[] {
        const find = (list: NetworkSections): string[] => rulesUnder(list.byToken, token);
        return this.byToken.get(token) ?? remember(this.byToken, token, this.collect(find));
    }

    private collect(find: (list: NetworkSections) => string[]): Candidate[] {
        const candidates: Candidate[] = [];
        this.lists.forEach(({ id, snapshot }) =>
            find(snapshot).forEach(text => {
                const rule = this.exclusions.inForce(text);
                if (rule) {
                    candidates.push(toCandidate(rule, id));
                }
            }),
        );
        return candidates;
    }
}

/** Emptying a full cache costs a few look-ups now and then; keeping an order of use would cost every request. */
function remember<Key, Value>(cache: Map<Key, Value>, key: Key, value: Value): Value {
    if (cache.size >= CACHE_LIMIT) {
        cache.clear();
    }
    cache.set(key, value);
    return value;
}
