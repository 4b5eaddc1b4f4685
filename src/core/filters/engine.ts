import { CosmeticMatcher, type Hiding } from './cosmetic/matcher';
import type { NameTable } from './cosmetic/nameTable';
import { hostOfNormalised } from './hosts';
import type { Verdict } from './network/candidate';
import { NetworkMatcher } from './network/matcher';
import type { RequestType } from './requestTypes';
import type { ActiveList } from './snapshot';

/** Answers for a fixed set of compiled lists. It is cheap to make, so a change of lists makes a new one. */
export class FilterEngine {
    private readonly network: NetworkMatcher;
    private readonly cosmetic: CosmeticMatcher;

    /** `leftOut` holds rules that are not to apply, spelt as verdicts spell them. */
    constructor(
        readonly lists: ActiveList[],
        readonly leftOut: ReadonlySet<string> = new Set(),
    ) {
        this.network = new NetworkMatcher(lists, leftOut);
        this.cosmetic = new CosmeticMatcher(lists);
    }

    /** The rule that blocks or allows a request, or null if none speaks of it. */
    match(url: string, frameUrl: string, type: RequestType): Verdict | null {
        return this.network.match(url, frameUrl, type);
    }

    hidingFor(frameUrl: string): Hiding {
        return this.cosmetic.hidingFor(hostOfNormalised(frameUrl), {
            generic: this.match(frameUrl, frameUrl, 'generichide') === null,
            specific: this.match(frameUrl, frameUrl, 'specifichide') === null,
        });
    }

    nameTables(): NameTable[] {
        return this.cosmetic.nameTables();
    }
}
