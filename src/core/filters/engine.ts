import { CosmeticMatcher, type HidingSwitches } from './cosmetic/matcher';
import type { Verdict } from './network/candidate';
import { NetworkMatcher } from './network/matcher';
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
    match(url: string, frameUrl: string, type: RequestType): Verdict | null {
        return this.network.match(url, frameUrl, type);
    }

    hidingSwitches(frameUrl: string): HidingSwitches {
        return {
            generic: this.match(frameUrl, frameUrl, 'generichide') === null,
            specific: this.match(frameUrl, frameUrl, 'specifichide') === null,
        };
    }
}
