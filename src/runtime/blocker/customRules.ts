import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { type CustomRule, matchLines, textOfRules } from '../../core/blocker/customRules';
import type { CompiledList } from '../../core/filters/compileList';
import type { SkippedLine } from '../../core/filters/problems';
import type { Snapshot } from '../../core/filters/snapshot';
import type { Clock } from '../../services/time';
import type { CustomRulesRepository } from '../../storage/customRules';
import { Watched } from '../watched';
import type { ListCompiler } from './listCompiler';

const LINE_END = /\r\n?|\n/;

/** The user's own rules. They are compiled as a list by themselves, so that a change recompiles no other. */
export class CustomRules {
    readonly all = new Watched<CustomRule[]>([]);
    /** Null while there is no valid rule. */
    readonly snapshot = new Watched<Snapshot | null>(null);
    private readonly writing = new Mutex();

    constructor(
        private readonly repository: CustomRulesRepository,
        private readonly clock: Clock,
        private readonly compiler: ListCompiler,
    ) {}

    load(): Promise<void> {
        return this.writing.runExclusive(async () => {
            const stored = await this.repository.load();
            const compiled = await this.compile(textOfRules(stored));
            this.publish(judged(stored, compiled), compiled);
        });
    }

    async check(text: string): Promise<SkippedLine[]> {
        return (await this.compile(text)).skipped;
    }

    /** Saves an edit of the rules `seen`. Any that have come since, as from another device, are kept. */
    replace(text: string, seen: CustomRule[]): Promise<void> {
        const seenIds = new Set(seen.map(rule => rule.id));
        const typed = text.trim() === '' ? [] : text.trimEnd().split(LINE_END);
        return this.rewrite(() =>
            typed.concat(this.all.value.filter(({ id }) => !seenIds.has(id)).map(rule => rule.text)),
        );
    }

    /** Throws unless each is one valid rule: they are made from what pages say. */
    async append(...rules: string[]): Promise<void> {
        if (rules.some(rule => LINE_END.test(rule)) || (await this.check(rules.join('\n'))).length > 0) {
            throw new Error('A rule that is not valid was to be added');
        }
        await this.rewrite(lines => lines.concat(rules.filter(rule => !lines.includes(rule))));
    }

    remove(...rules: string[]): Promise<void> {
        return this.rewrite(lines => lines.filter(line => !rules.includes(line.trim())));
    }

    private rewrite(edit: (lines: string[]) => string[]): Promise<void> {
        return this.writing.runExclusive(async () => {
            const before = this.all.value;
            const lines = edit(before.map(rule => rule.text));
            const compiled = await this.compile(lines.join('\n'));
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
        });
    }

    private publish(rules: CustomRule[], { snapshot, ruleCount }: CompiledList): void {
        this.all.set(rules);
        this.snapshot.set(ruleCount > 0 ? snapshot : null);
    }

    private compile(text: string): Promise<CompiledList> {
        return this.compiler({ text, trusted: true });
    }
}

function judged(rules: CustomRule[], { skipped }: CompiledList): CustomRule[] {
    const faulty = new Set(skipped.map(({ line }) => line));
    return rules.map((rule, i) => ({ ...rule, valid: !faulty.has(i + 1) }));
}
