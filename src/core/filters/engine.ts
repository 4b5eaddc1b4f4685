import { CosmeticMatcher, type HidingSwitches } from './cosmetic/matcher';
import type { Verdict } from './network/candidate';
import { chooseSubstitute, removeParameters, skipToDestination } from './network/effects';
import { NetworkMatcher } from './network/matcher';
import type { Substitute } from './network/substitutes';
import type { RequestType } from './requestTypes';
import type { ActiveList } from './snapshot';

/** Answers for a fixed set of compiled lists. It is cheap to make, so a change of lists makes a new one. */
export class FilterEngine {
    private readonly network: NetworkMatcher;
    readonly cosmetic: CosmeticMatcher;

    /** `leftOut` holds rules that are not to apply, spelt as verdicts spell them. */
    constructor(
        readonly lists: ActiveList[],
        readonly leftOut: ReadonlySet<string> = new Set(),
    ) {
        this.network = new NetworkMatcher(lists, leftOut);
        this.cosmetic = new CosmeticMatcher(lists, leftOut);
    }

    /** The rule that blocks or allows a request, or null if none speaks of it. */
    match(url: string, frameUrl: string, type: RequestType, method?: string): Verdict | null {
        return this.network.match(url, frameUrl, type, method ?? 'GET');
    }

    /** What to answer a blocked request with, if it is not simply to fail. */
    substituteFor(url: string, frameUrl: string, type: RequestType, method: string = 'GET'): Substitute | null {
        return chooseSubstitute(this.network.rulesWith('redirect', url, frameUrl, type, method));
    }

    /** The address to open in place of a page's own: where a tracker's link leads, or itself less some parameters. */
    cleanAddress(url: string): string {
        const isBlocked = this.match(url, url, 'document')?.blocked === true;
        return (
            skipToDestination(url, this.network.rulesWith('urlskip', url, url, 'document', 'GET'), isBlocked) ??
            removeParameters(url, this.network.rulesWith('removeparam', url, url, 'document', 'GET'))
        );
    }

    hidingSwitches(frameUrl: string): HidingSwitches {
        return {
            generic: this.match(frameUrl, frameUrl, 'generichide') === null,
            specific: this.match(frameUrl, frameUrl, 'specifichide') === null,
        };
    }
}
