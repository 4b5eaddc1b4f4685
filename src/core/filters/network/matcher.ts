import { siteOf } from '../../address/url';
import { hostAndParents, hostOfNormalised, namesOf } from '../hosts';
import { type RequestType, TYPE_BITS } from '../requestTypes';
import { rulesUnder, rulesUnderHost } from '../ruleTable';
import { type ActiveList, linesOf } from '../snapshot';
import { BLOCK, type Candidate, PARTY_SHIFT, type Probe, strongest, toCandidate, type Verdict } from './candidate';
import type { NetworkSections } from './compile';
import { FIRST_PARTY, THIRD_PARTY } from './options';
import { identityOf, parseNetworkRule } from './rule';
import { BETWEEN_TOKENS } from './tokens';

interface Target {
    /** With a dot in front, so that one `endsWith` tells the party. */
    dottedHost: string;
    candidates: Candidate[];
}

interface Page {
    dottedSite: string;
    names: string[];
    candidates: Candidate[];
}

/** Rules look at this much of a URL, so that a page cannot hold up the app with a huge one. */
const URL_LIMIT = 4096;
const CACHE_LIMIT = 4096;
/** Up to this many tokens are cheaper to search a URL for than the URL is to split. */
const FEW_TOKENS = 24;

/** Finds the network rule that decides a request, across all lists at the cost of one. */
export class NetworkMatcher {
    private readonly lists: ActiveList[];
    private readonly disabled = new Set<string>();
    private readonly disabledPatterns = new Set<string>();
    private readonly tokens: Set<string>;
    private readonly exceptionTokens: string[];
    private readonly unkeyed: Candidate[];
    private readonly unkeyedByMask = new Map<number, Candidate[]>();
    private readonly byToken = new Map<string, Candidate[]>();
    private readonly targets = new Map<string, Target>();
    private readonly pages = new Map<string, Page>();
    private lastFrameUrl = '';
    private lastPage: Page;

    constructor(
        lists: ActiveList[],
        private readonly leftOut: ReadonlySet<string>,
    ) {
        this.lists = lists;
        for (const { source } of this.collect(list => linesOf(list.badfilters))) {
            this.disabled.add(identityOf(source));
            this.disabledPatterns.add(source.pattern || '*');
        }
        this.tokens = new Set(linesOf(lists.map(list => list.snapshot.tokens).join('\n')));
        this.tokens.delete('');
        this.exceptionTokens = lists.flatMap(list => linesOf(list.snapshot.exceptionTokens));
        this.unkeyed = this.collect(list => linesOf(list.unkeyed));
        this.lastPage = this.pageOf('');
    }

    /** Both URLs are as the web view reports them. Null if no rule matches. */
    match(fullUrl: string, frameUrl: string, type: RequestType): Verdict | null {
        if (frameUrl !== this.lastFrameUrl) {
            this.lastPage = this.pageOf(frameUrl);
            this.lastFrameUrl = frameUrl;
        }
        const page = this.lastPage;
        const url = fullUrl.length > URL_LIMIT ? fullUrl.replace(/\/\/[^/]*@/, '//').slice(0, URL_LIMIT) : fullUrl;
        const lowerUrl = url.toLowerCase();
        const pathStart = lowerUrl.indexOf('/', 8);
        const origin = pathStart < 0 ? lowerUrl : lowerUrl.slice(0, pathStart);
        const target = this.targets.get(origin) ?? this.addTarget(origin);
        const party = target.dottedHost.endsWith(page.dottedSite) ? FIRST_PARTY : THIRD_PARTY;
        const mask = TYPE_BITS[type] | (party << PARTY_SHIFT);
        const probe: Probe = { url, lowerUrl, mask, pageNames: page.names };

        let best = strongest(target.candidates, probe, null);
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
        return remember(this.pages, host, { dottedSite: `.${site}`, names, candidates });
    }

    private underToken(token: string): Candidate[] {
        const find = (list: NetworkSections): string[] => rulesUnder(list.byToken, token);
        return this.byToken.get(token) ?? remember(this.byToken, token, this.collect(find));
    }

    private collect(find: (list: NetworkSections) => string[]): Candidate[] {
        const candidates: Candidate[] = [];
        this.lists.forEach(({ id, snapshot }) =>
            find(snapshot).forEach(text => {
                const rule = parseNetworkRule(text);
                if (typeof rule === 'string' || this.leftOut.has(text)) {
                    return;
                }
                if (!this.disabledPatterns.has(rule.pattern || '*') || !this.disabled.has(identityOf(rule))) {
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
