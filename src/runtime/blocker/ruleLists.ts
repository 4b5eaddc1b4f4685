import { Mutex } from 'async-mutex';
import type { FilterEngine } from '../../core/filters/engine';
import { divideIntoParts, type Part } from '../../core/filters/webkit/parts';
import type { Services } from '../../services';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
import { runInSlices } from '../slices';
import type { Watched } from '../watched';

export type RuleListServices = Pick<Services, 'clock' | 'crypto' | 'logger' | 'scheduler'>;

/**
 * Keeps WebKit's compiled rule lists in step with the engine. The old ones stay on every tab until all of the new ones
 * are ready, and are then deleted, so what WebKit has stored is what was last in force.
 */
export class RuleLists {
    private shared: string[] = [];
    private compiledFrom: FilterEngine | null = null;
    private readonly trials = new WeakMap<LivePage, string[]>();
    private readonly compiling = new Mutex();

    constructor(
        private readonly web: Web,
        private readonly engine: Watched<FilterEngine>,
        private readonly services: RuleListServices,
    ) {
        web.setup.add({ options: page => ({ ruleLists: this.trials.get(page) ?? this.shared }) });
        engine.watch(() => this.update());
    }

    /** Resolves once pages can load with rules on them, which is at once unless none are stored. */
    async load(): Promise<void> {
        await this.compiling.runExclusive(async () => {
            this.shared = await this.web.port.commands.storedRuleLists();
        });
        if (this.shared.length === 0) {
            await this.update();
        }
    }

    /** Resolves once every tab has the engine's present rules. */
    update(): Promise<void> {
        return this.change(async () => {
            const engine = this.engine.value;
            if (engine !== this.compiledFrom) {
                this.shared = await this.compile(engine);
                this.compiledFrom = engine;
            }
        });
    }

    /** Gives one tab the rules of another engine, or the shared ones again. */
    tryOut(page: LivePage, engine: FilterEngine | undefined): Promise<void> {
        return this.change(async () => {
            if (engine) {
                this.trials.set(page, await this.compile(engine));
            } else {
                this.trials.delete(page);
            }
        });
    }

    private change(choose: () => Promise<void>): Promise<void> {
        const { port, pages, setup } = this.web;
        return this.compiling
            .runExclusive(async () => {
                await choose();
                await setup.applyToAll();
                const inUse = this.shared.concat(pages.all().flatMap(page => this.trials.get(page) ?? []));
                const stale = (await port.commands.storedRuleLists()).filter(id => !inUse.includes(id));
                await Promise.all(stale.map(id => port.commands.removeRuleList(id)));
            })
            .catch(error => this.services.logger.error('The rule lists could not be changed', error));
    }

    private async compile({ lists, leftOut }: FilterEngine): Promise<string[]> {
        const stored = await this.web.port.commands.storedRuleLists();
        const ids: string[] = [];
        for (const part of await runInSlices(divideIntoParts(lists, leftOut), this.services)) {
            ids.push(...(await this.compilePart(part, stored)));
        }
        return ids;
    }

    /** If WebKit refuses a part, its last version stays in force. */
    private async compilePart(part: Part, stored: string[]): Promise<string[]> {
        const { crypto, logger } = this.services;
        const id = `${part.name}-${await crypto.sha256OfText(part.fingerprint)}`;
        try {
            if (!stored.includes(id)) {
                await this.web.port.commands.compileRuleList(id, await runInSlices(part.toJson(), this.services));
            }
            return [id];
        } catch (error) {
            logger.error('WebKit refused a rule list', error);
            return this.shared.filter(old => old.startsWith(`${part.name}-`));
        }
    }
}
