import { createNanoEvents } from 'nanoevents';
import * as v from 'valibot';
import { originOf } from '../../core/address/url';
import { type Grant, grantsOf } from '../../core/userscripts/grants';
import { addressTest } from '../../core/userscripts/hosts';
import { isInScope } from '../../core/userscripts/patterns';
import { isActive, type Userscript } from '../../core/userscripts/script';
import type { Web } from '../pages';
import { addressOf, type Sender } from '../pages/bridge';
import type { LivePage } from '../pages/livePage';
import type { Injection } from './injection';
import type { InstalledScripts } from './installed';

/** One script in one document. */
export interface Run {
    /** The version that was started. */
    script: Userscript;
    grants: Grant[];
    url: string;
    sender: Sender;
    /** Its last calls are still answered: a value that is written as a page unloads can arrive after this. */
    hasEnded: boolean;
}

const RUNS_PER_TAB = 1024;
const ENDED_RUNS_KEPT = 64;

export const Address = v.pipe(v.string(), v.maxLength(32_768));
const Claim = v.object({ token: v.string(), url: Address });

/**
 * The gate for all that scripts ask. A script shows its token as it starts. From then on it is known by its line:
 * the same secret channel, in the tab, origin, frame and world that the web view reports.
 */
export class Runs {
    readonly events = createNanoEvents<{ ended: (run: Run) => void }>();
    private readonly byPage = new Map<LivePage, Map<string, Run>>();

    constructor(
        private readonly web: Web,
        installed: InstalledScripts,
        injection: Injection,
    ) {
        web.bridge.handle('script.start', Claim, ({ token, url }, sender) => {
            const script = injection.holderOf(token, sender);
            const isOwnUrl = script && originOf(url) === sender.origin;
            if (!isOwnUrl || !isInScope(script.header.scope, addressTest(url), sender.isMainFrame)) {
                throw new Error('No script may start here');
            }
            this.add({ script, grants: grantsOf(script.header.grants), url, sender, hasEnded: false });
        });
        this.handle('end', [], v.null(), (_, run) => this.end([run]));
        web.pages.events.on('committed', page => this.end(this.of(page).filter(isLeftOver)));
        web.pages.events.on('released', page => {
            this.end(this.of(page));
            this.byPage.delete(page);
        });
        installed.watch(scripts => {
            const activeIds = new Set(scripts.filter(isActive).map(script => script.id));
            this.byPage.forEach((_, page) => this.forget(this.of(page).filter(run => !activeIds.has(run.script.id))));
        });
    }

    /** Oldest first. */
    of(page: LivePage): Run[] {
        return Array.from(this.byPage.get(page)?.values() ?? []);
    }

    /** Answers a call from a script that has one of `grants`, or from any script if none is named. */
    handle<Payload>(
        method: string,
        grants: Grant[],
        schema: v.GenericSchema<unknown, Payload>,
        handler: (payload: Payload, run: Run) => unknown,
    ): void {
        this.web.bridge.handle(`script.${method}`, v.unknown(), (payload, sender) => {
            const run = this.find(sender);
            if (!run || (grants.length > 0 && !grants.some(grant => run.grants.includes(grant)))) {
                throw new Error('Not granted');
            }
            return handler(v.parse(schema, payload), run);
        });
    }

    push(to: (run: Run) => boolean, topic: string, payload: unknown = null): void {
        const isWanted = (sender: Sender): boolean => {
            const run = this.find(sender);
            return run !== undefined && !run.hasEnded && to(run);
        };
        this.web.bridge.push(isWanted, `script.${topic}`, payload);
    }

    private find(sender: Sender): Run | undefined {
        return this.byPage.get(sender.page)?.get(addressOf(sender));
    }

    private add(run: Run): void {
        const { page, isMainFrame } = run.sender;
        const earlier = this.of(page);
        this.end(earlier.filter(each => isMainFrame && each.sender.isMainFrame && each.script.id === run.script.id));
        this.forget(earlier.filter(each => each.hasEnded).slice(0, -ENDED_RUNS_KEPT));
        if (earlier.length >= RUNS_PER_TAB) {
            this.forget([earlier.find(each => each.hasEnded || !each.sender.isMainFrame) ?? earlier[0]]);
        }
        this.byPage.set(page, (this.byPage.get(page) ?? new Map<string, Run>()).set(addressOf(run.sender), run));
    }

    private end(runs: Run[]): void {
        for (const run of runs.filter(each => !each.hasEnded)) {
            run.hasEnded = true;
            this.events.emit('ended', run);
        }
    }

    private forget(runs: Run[]): void {
        this.end(runs);
        runs.forEach(({ sender }) => this.byPage.get(sender.page)?.delete(addressOf(sender)));
    }
}

/** A document's word that it ends can be lost with it. The new one's scripts may have started before its commit. */
function isLeftOver({ sender: { page, visit, isMainFrame }, url }: Run): boolean {
    return visit !== page.current && !(isMainFrame && url === page.current.url);
}
