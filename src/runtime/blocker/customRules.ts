import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { type CustomRule, matchLines, NO_OWN_RULES, type OwnRules, textOfRules } from '../../core/blocker/customRules';
import type { RuleChange } from '../../core/blocker/quickRules';
import type { CompiledList } from '../../core/filters/compileList';
import type { Snapshot } from '../../core/filters/snapshot';
import type { Clock } from '../../services/time';
import type { CustomRulesRepository } from '../../storage/customRules';
import { Watched } from '../watched';
import type { ListCompiler } from './listCompiler';

const LINE_END = /\r\n?|\n/;

/** The user's own rules. They are compiled as a list by themselves, so that a change recompiles no other. */
export class CustomRules extends Watched<OwnRules> {
    /** Null while there is no valid rule. */
    readonly snapshot = new Watched<Snapshot | null>(null);
    private readonly writing = new Mutex();

    constructor(
        private readonly repository: CustomRulesRepository,
        private readonly clock: Clock,
        private readonly compile: ListCompiler,
    ) {
        super(NO_OWN_RULES);
    }

    load(): Promise<void> {
        return this.writing.runExclusive(async () => {
            const stored = await this.repository.load();
            const compiled = await this.check(textOfRules(stored));
            this.publish(judged(stored, compiled), compiled);
        });
    }

    /** Compiles a text as it would be if it were saved. */
    check(text: string): Promise<CompiledList> {
        return this.compile({ text, trusted: true });
    }

    /** Saves an edit of the rules `seen`. Any that have come since, as from another device, are kept. */
    replace(text: string, seen: CustomRule[]): Promise<OwnRules> {
        const seenIds = new Set(seen.map(rule => rule.id));
        const typed = text.trim() === '' ? [] : text.trimEnd().split(LINE_END);
        return this.rewrite(() =>
            typed.concat(this.value.rules.filter(({ id }) => !seenIds.has(id)).map(rule => rule.text)),
        );
    }

    append(...rules: string[]): Promise<void> {
        return this.change({ add: rules, remove: [] });
    }

    remove(...rules: string[]): Promise<void> {
        return this.change({ add: [], remove: rules });
    }

    /** Throws unless each addition is one valid rule: they are made from what pages say. */
    async change({ add, remove }: RuleChange): Promise<void> {
        if (add.some(rule => LINE_END.test(rule)) || (await this.check(add.join('\n'))).skipped.length > 0) {
            throw new Error('A rule that is not valid was to be added');
        }
        await this.rewrite(lines => [
            ...lines.filter(line => !remove.includes(line.trim())),
            ...add.filter(rule => !lines.includes(rule)),
        ]);
    }

    private rewrite(edit: (lines: string[]) => string[]): Promise<OwnRules> {
        return this.writing.runExclusive(async () => {
            const before = this.value.rules;
            const lines = edit(before.map(rule => rule.text));
            const compiled = await this.check(lines.join('\n'));
            const updatedAt = this.clock.now();
            const matches = matchLines(lines, before);
            const rules = judged(
                lines.map((text, position) => ({
                    ...(matches[position] ?? { id: uuid.v4(), text, valid: true, updatedAt }),
                    position,
                })),
                compiled,
            );
            const kept = new Set(matches);
            await this.repository.save(
                rules.filter((rule, i) => rule.position !== matches[i]?.position || rule.valid !== matches[i].valid),
                before.filter(rule => !kept.has(rule)),
                updatedAt,
            );
            this.publish(rules, compiled);
            return this.value;
        });
    }

    private publish(rules: CustomRule[], { snapshot, ruleCount }: CompiledList): void {
        this.set({ rules, ruleCount });
        this.snapshot.set(ruleCount > 0 ? snapshot : null);
    }
}

function judged(rules: CustomRule[], { skipped }: CompiledList): CustomRule[] {
    const faulty = new Set(skipped.map(({ line }) => line));
    return rules.map((rule, i) => ({ ...rule, valid: !faulty.has(i + 1) }));
}
