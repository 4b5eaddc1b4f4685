import { siteOf } from '../../address/url';
import { hostAndParents, hostOfNormalised, namesOf } from '../hosts';
import { type RequestType, TYPE_BITS } from '../requestTypes';
import { hashOf, rulesUnder } from '../ruleTable';
import { type ActiveList, linesOf } from '../snapshot';
import {
    ASKED_BITS,
    BLOCK,
    Candidate,
    PARTY_SHIFT,
    type Probe,
    strongest,
    SWITCHED_OFF_SHIFT,
    type Verdict,
} from './candidate';
import type { NetworkSections } from './compile';
import { Exclusions } from './exclusions';
import { type Effect, SAME_HOST, SAME_SITE, THIRD_PARTY } from './options';
import type { NetworkRule } from './rule';
import { BETWEEN_TOKENS, surroundingsOf } from './tokens';

interface Target {
    /** With a dot in front, so that one `endsWith` tells the party. */
    dottedHost: string;
    candidates: Candidate[];
}

interface Page extends Target {
    dottedSite: string;
    names: string[];
}

/** The rules, of those that no host leads to, that can bear on requests of one mask. */
interface Fitting {
    unkeyed: Candidate[];
    tokenExceptions: Candidate[];
}

/** Rules look at this much of a URL, so that a page cannot hold up the app with a huge one. */
const URL_LIMIT = 4096;
const CACHE_LIMIT = 4096;
/** Up to this many rules are cheaper to try than a URL is to split. */
const FEW_RULES = 24;
const CONTINUES_TOKEN = /[a-z\d]/;
const CONTINUES_HOST = /[\w.-]/;

/** Finds the network rule that decides a request, across all lists at the cost of one. */
export class NetworkMatcher {
    private readonly exclusions: Exclusions;
    private readonly hasSwitches: boolean;
    private readonly tokens: Set<string>;
    private readonly tokenExceptions: Candidate[];
    private readonly unkeyed: Candidate[];
    private readonly byMask = new Map<number, Fitting>();
    private readonly byHost = new Map<string, Candidate[]>();
    private readonly byPage = new Map<string, Candidate[]>();
    private readonly byToken = new Map<string, Candidate[]>();
    private readonly surroundings = new Map<string, string[]>();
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
        this.tokenExceptions = this.collect(list => linesOf(list.tokenExceptions));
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
        const { unkeyed, tokenExceptions } = this.byMask.get(mask) ?? this.addMask(mask);

        let best = candidates.length > 0 ? strongest(candidates, probe, null) : null;
        best = page.candidates.length > 0 ? strongest(page.candidates, probe, best) : best;
        best = unkeyed.length > 0 ? strongest(unkeyed, probe, best) : best;
        // Splitting the path is the dearest step, and only an exception could change a verdict of blocked.
        const isSettled =
            best?.rank === BLOCK &&
            tokenExceptions.length <= FEW_RULES &&
            strongest(tokenExceptions, probe, best) === best;
        if (pathStart >= 0 && !isSettled) {
            const tokens = lowerUrl.slice(pathStart + 1).split(BETWEEN_TOKENS);
            for (let i = 0, count = tokens.length, known = this.tokens; i < count; i++) {
                if (known.has(tokens[i])) {
                    best = strongest(this.underToken(tokens[i]), probe, best);
                }
            }
        }
        return best?.parsed?.verdict ?? null;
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

    private addTarget(origin: string): Target {
        const host = hostOfNormalised(origin);
        let candidates = this.underHosts('byHost', hostAndParents(host));
        const tokens = origin.split(BETWEEN_TOKENS);
        for (let i = 0; i < tokens.length; i++) {
            if (this.tokens.has(tokens[i])) {
                candidates = candidates.concat(this.underTokenOf(`${origin}/`, tokens[i]));
            }
        }
        return remember(this.targets, origin, { dottedHost: `.${host}`, candidates });
    }

    private addMask(mask: number): Fitting {
        const fits = (candidate: Candidate): boolean => candidate.fits(mask);
        const fitting = { unkeyed: this.unkeyed.filter(fits), tokenExceptions: this.tokenExceptions.filter(fits) };
        return remember(this.byMask, mask, fitting);
    }

    private pageOf(frameUrl: string): Page {
        const host = hostOfNormalised(frameUrl).toLowerCase();
        const known = this.pages.get(host);
        if (known) {
            return known;
        }
        const site = siteOf(host);
        const names = namesOf(host, site);
        const candidates = this.underHosts('byPage', names);
        return remember(this.pages, host, { dottedHost: `.${host}`, dottedSite: `.${site}`, names, candidates });
    }

    /** A parent's rules come first: once one blocks a whole site, its other rules need no trying. */
    private underHosts(table: 'byHost' | 'byPage', names: string[]): Candidate[] {
        let all: Candidate[] = [];
        for (let i = 0; i < names.length; i++) {
            const found = this[table].get(names[i]) ?? this.lookUp(table, names[i]);
            all = found.length > 0 ? found.concat(all) : all;
        }
        return all;
    }

    private underToken(token: string): Candidate[] {
        return this.byToken.get(token) ?? this.lookUp('byToken', token);
    }

    /** `/static/ad.js` need not be tried on each request to `static.example.org`. */
    private underTokenOf(root: string, token: string): Candidate[] {
        const candidates = this.underToken(token);
        const surroundings =
            this.surroundings.get(token) ??
            remember(
                this.surroundings,
                token,
                candidates.map(({ pattern }) => surroundingsOf(token, pattern)),
            );
        return candidates.filter((_, i) => root.includes(surroundings[i]));
    }

    private lookUp(table: 'byHost' | 'byPage' | 'byToken', key: string): Candidate[] {
        const continuesKey = table === 'byToken' ? CONTINUES_TOKEN : CONTINUES_HOST;
        const hash = hashOf(key);
        return remember(
            this[table],
            key,
            this.collect(list => rulesUnder(list[table], key, continuesKey, hash)),
        );
    }

    private collect(find: (list: NetworkSections) => string[]): Candidate[] {
        const candidates: Candidate[] = [];
        for (let list = 0; list < this.lists.length; list++) {
            const { id, snapshot } = this.lists[list];
            for (let i = 0, texts = find(snapshot); i < texts.length; i++) {
                candidates.push(new Candidate(texts[i], id, this.exclusions));
            }
        }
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
