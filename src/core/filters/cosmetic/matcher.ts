import { isInScope, namesOf } from '../hosts';
import { rulesUnder } from '../ruleTable';
import type { ScriptletCall } from '../scriptlets/parse';
import { type ActiveList, linesOf } from '../snapshot';
import { type Effect, keyOf } from './effect';
import { hasName } from './nameTable';
import type { GenericHiding, Hiding } from './protocol';
import { AND_ITS_FRAMES, type CosmeticRule, parseCosmeticRule } from './rule';

/** What `generichide`, `specifichide` and `elemhide` have left on. */
export interface HidingSwitches {
    generic: boolean;
    specific: boolean;
}

export interface FramePlace extends HidingSwitches {
    /** Empty for a frame with no origin of its own. */
    host: string;
    topHost: string;
}

export interface RuleSource {
    rule: string;
    listId: string;
}

/** All that applies to one frame. */
export interface FrameRules {
    hiding: Hiding;
    scriptlets: Map<string, ScriptletCall[]>;
    /** The rule behind a key that the frame reports, if there is one. */
    sourceOf(key: string): RuleSource | undefined;
}

type ListedRule = CosmeticRule & RuleSource;

const CONTINUES_HOST = /[^,#]/;
const ALL_SCRIPTLETS = keyOf({ kind: 'scriptlets', calls: [] });

function listed(rule: string, listId: string): ListedRule[] {
    // Trust was settled when the list was compiled.
    const parsed = parseCosmeticRule(rule, true);
    return parsed === null || typeof parsed === 'string' ? [] : [{ ...parsed, rule, listId }];
}

/** A rule can name a thousand sites. Only the one that it was found by is read, and those that it leaves out. */
function filedUnder({ id, snapshot }: ActiveList, name: string, names: string[]): ListedRule[] {
    return rulesUnder(snapshot.bySite, name, CONTINUES_HOST).flatMap(line => {
        const marker = line.indexOf('#');
        const except = line.slice(0, marker).split(',~').slice(1);
        return isInScope({ only: [], except }, names) ? listed(name + line.slice(marker), id) : [];
    });
}

/** Finds the cosmetic rules and scriptlets for a frame, across all lists. */
export class CosmeticMatcher {
    private genericRules: ListedRule[] | null = null;
    private genericByList: GenericHiding[] | null = null;

    constructor(
        private readonly lists: ActiveList[],
        private readonly leftOut: ReadonlySet<string>,
    ) {}

    genericHiding(): GenericHiding {
        const all = this.genericOfEachList();
        return { tables: all.flatMap(each => each.tables), selectors: all.flatMap(each => each.selectors) };
    }

    rulesFor(place: FramePlace): FrameRules {
        const rules = this.rulesInScope(place);
        // Leaving a rule out has to silence its twins in other lists too, or nothing would change.
        const silencers = [...rules.filter(rule => rule.isException), ...[...this.leftOut].flatMap(r => listed(r, ''))];
        const silenced = new Set(silencers.map(rule => keyOf(rule.effect)));
        const isSwitchedOn = ({ effect, scope }: ListedRule): boolean =>
            effect.kind === 'scriptlets'
                ? !silenced.has(ALL_SCRIPTLETS)
                : place[scope.only.length > 0 ? 'specific' : 'generic'];

        const inForce = new Map(rules.filter(isSwitchedOn).map(rule => [keyOf(rule.effect), rule]));
        silenced.forEach(key => inForce.delete(key));
        const frame: FrameRules = {
            hiding: {
                selectors: [],
                styles: [],
                procedures: [],
                usesGeneric: place.generic,
                exceptions: silencers.flatMap(({ effect }) => (effect.kind === 'hide' ? effect.selector : [])),
            },
            scriptlets: new Map(),
            sourceOf: key =>
                inForce.get(key) ?? (place.generic && !silenced.has(key) ? this.genericSource(key) : undefined),
        };
        inForce.forEach(({ effect }, key) => addEffect(frame, key, effect));
        return frame;
    }

    private rulesInScope({ host, topHost }: FramePlace): ListedRule[] {
        const own = namesOf(host);
        const above = host ? [...new Set([...own, ...namesOf(topHost)])] : [];
        const names = [...own, ...above.map(name => name + AND_ITS_FRAMES)];
        this.genericRules ??= this.lists.flatMap(({ id, snapshot }) =>
            linesOf(snapshot.genericRules).flatMap(line => listed(line, id)),
        );
        return [
            ...this.genericRules.filter(rule => isInScope(rule.scope, names)),
            ...this.lists.flatMap(list => names.flatMap(name => filedUnder(list, name, names))),
        ];
    }

    private genericOfEachList(): GenericHiding[] {
        this.genericByList ??= this.lists.map(({ snapshot: { genericNames, genericSelectors } }) => ({
            tables: genericNames === '' ? [] : [linesOf(genericNames)],
            selectors: linesOf(genericSelectors),
        }));
        return this.genericByList;
    }

    private genericSource(selector: string): RuleSource | undefined {
        const index = this.genericOfEachList().findIndex(
            ({ tables, selectors }) => tables.some(table => hasName(table, selector)) || selectors.includes(selector),
        );
        return index < 0 ? undefined : { rule: `##${selector}`, listId: this.lists[index].id };
    }
}

function addEffect({ hiding, scriptlets }: FrameRules, key: string, effect: Effect): void {
    if (effect.kind === 'hide') {
        hiding.selectors.push(effect.selector);
    } else if (effect.kind === 'style') {
        hiding.styles.push({ key, selector: effect.selector, style: effect.style });
    } else if (effect.kind === 'procedure') {
        hiding.procedures.push({ key, ...effect.procedure });
    } else {
        scriptlets.set(key, effect.calls);
    }
}
