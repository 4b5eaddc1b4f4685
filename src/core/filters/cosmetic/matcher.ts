import { isInScope, namesOf } from '../hosts';
import { rulesUnderHost } from '../ruleTable';
import { type ActiveList, linesOf } from '../snapshot';
import type { NameTable } from './nameTable';
import { type CosmeticRule, parseCosmeticRule } from './rule';

/** What one frame hides. */
export interface Hiding {
    selectors: string[];
    /** Whether the name tables apply, and which of their names do not. */
    usesNames: boolean;
    exceptNames: string[];
}

export interface HidingSwitches {
    generic: boolean;
    specific: boolean;
}

function parseAll(texts: string[]): CosmeticRule[] {
    return texts.map(parseCosmeticRule).filter(rule => rule !== null && typeof rule !== 'string');
}

/** Finds the cosmetic rules for a host, across all lists. */
export class CosmeticMatcher {
    private readonly lists: ActiveList[];
    private genericRules: CosmeticRule[] | null = null;

    constructor(lists: ActiveList[]) {
        this.lists = lists;
    }

    nameTables(): NameTable[] {
        return this.lists.map(list => linesOf(list.snapshot.genericNames)).filter(table => table.length > 0);
    }

    hidingFor(host: string, { generic, specific }: HidingSwitches): Hiding {
        const names = namesOf(host);
        this.genericRules ??= parseAll(this.lists.flatMap(list => linesOf(list.snapshot.genericRules)));
        const filed = this.lists.flatMap(list => names.flatMap(name => rulesUnderHost(list.snapshot.bySite, name)));
        const rules = [...this.genericRules, ...parseAll(filed)].filter(rule => isInScope(rule.scope, names));

        const selectors = new Set(generic ? this.lists.flatMap(list => linesOf(list.snapshot.genericSelectors)) : []);
        rules
            .filter(rule => !rule.isException && (rule.scope.only.length > 0 ? specific : generic))
            .forEach(rule => selectors.add(rule.selector));
        const excepted = rules.filter(rule => rule.isException).map(rule => rule.selector);
        excepted.forEach(selector => selectors.delete(selector));
        return { selectors: Array.from(selectors), usesNames: generic, exceptNames: excepted };
    }
}
