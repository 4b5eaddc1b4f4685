import type { Work } from '../../work';
import { isKeyed } from '../hosts';
import { type RuleTable, RuleTableBuilder } from '../ruleTable';
import { bucketOf, NAME_BUCKETS } from './nameTable';
import type { CosmeticRule } from './rule';

/** The plain strings hold one entry a line. */
export interface CosmeticSections {
    /** A `NameTable`. */
    genericNames: string;
    /** The other selectors that apply everywhere. */
    genericSelectors: string;
    /** All else that cannot be filed under a site. */
    genericRules: string;
    bySite: RuleTable;
}

/** Sorts a list's cosmetic rules into their sections. */
export class CosmeticCompiler {
    private readonly names: string[][] = Array.from({ length: NAME_BUCKETS }, () => []);
    private readonly selectors: string[] = [];
    private readonly rules: string[] = [];
    private readonly bySite = new RuleTableBuilder();

    /** For a `.class` or an `#id` that is hidden everywhere. */
    addName(name: string): void {
        this.names[bucketOf(name)].push(name);
    }

    add({ scope, isException, text, effect }: CosmeticRule): void {
        const { only, except } = scope;
        const hosts = (except.length > 0 ? only.concat(except.map(name => `~${name}`)) : only).join(',');
        if (isKeyed(scope)) {
            this.bySite.addUnderHosts(hosts + text, only, 0);
        } else if (hosts === '' && !isException && effect.kind === 'hide') {
            this.selectors.push(effect.selector);
        } else {
            this.rules.push((hosts || '*') + text);
        }
    }

    *build(): Work<CosmeticSections> {
        const hasNames = this.names.some(bucket => bucket.length > 0);
        return {
            genericNames: hasNames ? this.names.map(bucket => ` ${bucket.join(' ')} `).join('\n') : '',
            genericSelectors: this.selectors.join('\n'),
            genericRules: this.rules.join('\n'),
            bySite: yield* this.bySite.build(),
        };
    }
}
