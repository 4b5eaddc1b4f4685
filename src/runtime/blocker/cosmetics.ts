import * as v from 'valibot';
import { isWebUrl } from '../../core/address/url';
import { handoffScript, withInput } from '../../core/bridge';
import type { FramePlace, FrameRules } from '../../core/filters/cosmetic/matcher';
import type { CosmeticUpdate, FiredRule } from '../../core/filters/cosmetic/protocol';
import type { FilterEngine } from '../../core/filters/engine';
import { hostOfNormalised } from '../../core/filters/hosts';
import { guardedByOrigin } from '../../core/originGuard';
import procedures from '../../generated/procedures';
import scriptlets from '../../generated/scriptlets';
import type { Services } from '../../services';
import type { Web } from '../pages';
import type { Sender } from '../pages/bridge';
import type { LivePage } from '../pages/livePage';
import type { WantedScript } from '../pages/setup';
import type { Blocker } from './blocker';
import { FiredRules } from './firedRules';

type Frame = Pick<Sender, 'page' | 'visit' | 'origin'>;

const Held = v.object({
    hiding: v.nullable(v.string()),
    generic: v.nullable(v.string()),
    scriptlets: v.pipe(v.array(v.string()), v.maxLength(1000)),
});
const Loads = v.pipe(v.array(v.tuple([v.string(), v.picklist(['subdocument', 'image'])])), v.maxLength(100));

/** It holds no rule, and only waits to be called. A frame under a strict CSP could not be sent it later. */
const PROCEDURES: WantedScript = { id: 'procedures', origins: ['*'], world: 'page', source: () => procedures };
const TOP_ORIGIN = '(location.ancestorOrigins[location.ancestorOrigins.length - 1] ?? location.origin)';
/** A late answer is large, so a page that asks without end is refused. Real pages have far fewer new frames. */
const LATE_ANSWERS = { limit: 200, perMs: 10_000 };

function scriptletSource(rules: FrameRules, alreadyRun: string[] = []): string {
    const calls = Array.from(rules.scriptlets).flatMap(([key, each]) => (alreadyRun.includes(key) ? [] : each));
    return calls.length > 0 ? withInput(scriptlets, calls) : '';
}

function updateFor(rules: FrameRules, version: string): CosmeticUpdate {
    return { hiding: { version, value: rules.hiding }, scriptlets: Array.from(rules.scriptlets.keys()) };
}

/** Gets each frame its hiding rules and scriptlets: ahead of time where that works, and on request where not. */
export class Cosmetics {
    private readonly fired: FiredRules;
    private readonly serials = new WeakMap<object, string>();
    private readonly genericScripts = new WeakMap<object, string>();
    private readonly lateAnswers = new WeakMap<object, { since: number; count: number }>();
    private lastSerial = 0;

    constructor(
        private readonly web: Web,
        private readonly blocker: Blocker,
        private readonly time: Pick<Services, 'clock' | 'scheduler'>,
    ) {
        const { setup, bridge } = web;
        this.fired = new FiredRules(bridge, time.scheduler, frame => (this.isOn(frame) ? this.rulesFor(frame) : null));
        setup.add({ scripts: page => this.scriptsFor(page) });
        blocker.engine.watch(() => {
            void setup.applyToAll();
            bridge.push(() => true, 'cosmetics.changed');
        });
        bridge.handle('cosmetics.sync', Held, (held, sender) => this.whatIsMissing(held, sender));
        bridge.handle('cosmetics.blocked', Loads, (loads, sender) => {
            const engine = this.isOn(sender) ? blocker.engineFor(sender.page) : null;
            return loads.map(([url, type]) => engine?.match(url, `${sender.origin}/`, type)?.blocked === true);
        });
    }

    /** Asks a tab's frames what they have hidden, and which scriptlets they have run. */
    async firedOn(tabId: string): Promise<FiredRule[]> {
        const page = this.web.pages.get(tabId);
        return page ? this.fired.collect(page.current) : [];
    }

    private scriptsFor(page: LivePage): WantedScript[] {
        const visit = page.upcoming;
        if (!this.blocker.isOnFor(visit.origin, page.incognito)) {
            return [PROCEDURES];
        }
        const frames = Array.from(visit.frameOrigins, origin => this.frameScript({ page, visit, origin }));
        return [PROCEDURES, this.genericScript(this.blocker.engineFor(page)), ...frames];
    }

    private genericScript(engine: FilterEngine): WantedScript {
        const source = (): string => {
            const script = this.genericScripts.get(engine.lists) ?? handoffScript('cosmetics', this.generic(engine));
            this.genericScripts.set(engine.lists, script);
            return script;
        };
        return { id: `generic ${this.serialOf(engine.lists)}`, origins: ['*'], world: 'page', source };
    }

    private frameScript(frame: Frame): WantedScript {
        const { origin, visit } = frame;
        const version = this.versionFor(frame);
        const source = (): string => {
            const rules = this.rulesFor(frame);
            const script = handoffScript('cosmetics', updateFor(rules, version)) + scriptletSource(rules);
            // Its removal can come late too, and the next site may be one where blocking is off.
            return `if (${TOP_ORIGIN} === ${JSON.stringify(visit.origin)}) {${script}}`;
        };
        return { id: `cosmetics ${version} ${origin} in ${visit.origin}`, origins: [origin], world: 'page', source };
    }

    private whatIsMissing(held: v.InferOutput<typeof Held>, sender: Sender): CosmeticUpdate {
        if (!this.isOn(sender)) {
            return { hiding: null };
        }
        const engine = this.blocker.engineFor(sender.page);
        const hasGeneric = held.generic === this.serialOf(engine.lists);
        const hasRules = held.hiding === this.versionFor(sender);
        if ((hasGeneric && hasRules) || !this.mayAnswerLate(sender)) {
            return {};
        }
        return { ...(!hasGeneric && this.generic(engine)), ...(!hasRules && this.lateRules(sender, held.scriptlets)) };
    }

    private lateRules(sender: Sender, alreadyRun: string[]): CosmeticUpdate {
        const { page, visit, origin, isMainFrame } = sender;
        const rules = this.rulesFor(sender);
        const update = updateFor(rules, this.versionFor(sender));
        const source = scriptletSource(rules, alreadyRun);
        if (source === '' || !isWebUrl(origin)) {
            return update;
        }
        if (isMainFrame) {
            void this.web.port.commands.run(page.tabId, guardedByOrigin(source, [origin]));
            return update;
        }
        this.web.setup.expectFrame(page, visit, origin);
        return { ...update, lateScript: source };
    }

    private mayAnswerLate({ visit }: Sender): boolean {
        const now = this.time.clock.sinceBoot();
        const known = this.lateAnswers.get(visit);
        const period = known && now - known.since < LATE_ANSWERS.perMs ? known : { since: now, count: 0 };
        this.lateAnswers.set(visit, period);
        return ++period.count <= LATE_ANSWERS.limit;
    }

    private isOn({ page, visit }: Frame): boolean {
        return this.blocker.isOnFor(visit.origin, page.incognito);
    }

    private generic(engine: FilterEngine): CosmeticUpdate {
        return { generic: { version: this.serialOf(engine.lists), value: engine.cosmetic.genericHiding() } };
    }

    private rulesFor(frame: Frame): FrameRules {
        return this.blocker.engineFor(frame.page).cosmetic.rulesFor(this.placeOf(frame));
    }

    /** Any site can make a sandboxed frame, so one of those has no host, and is told no site's rules. */
    private placeOf({ page, visit, origin }: Frame): FramePlace {
        const isTopSite = origin === visit.origin || !isWebUrl(origin);
        return {
            host: hostOfNormalised(origin),
            topHost: hostOfNormalised(visit.origin),
            ...this.blocker.engineFor(page).hidingSwitches(isTopSite ? visit.url : `${origin}/`),
        };
    }

    private versionFor(frame: Frame): string {
        const { generic, specific } = this.placeOf(frame);
        return `${this.serialOf(this.blocker.engineFor(frame.page))} ${generic} ${specific}`;
    }

    private serialOf(value: object): string {
        const serial = this.serials.get(value) ?? String(++this.lastSerial);
        this.serials.set(value, serial);
        return serial;
    }
}
