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
}

const RUNS_PER_TAB = 1024;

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
            this.add({ script, grants: grantsOf(script.header.grants), url, sender });
        });
        this.handle('end', [], v.null(), (_, run) => this.end([run]));
        web.pages.events.on('committed', page => this.end(this.of(page).filter(run => isLeftOver(run))));
        web.pages.events.on('released', page => {
            this.end(this.of(page));
            this.byPage.delete(page);
        });
        installed.watch(scripts => {
            const activeIds = new Set(scripts.filter(isActive).map(script => script.id));
            this.end(this.all().filter(run => !activeIds.has(run.script.id)));
        });
    }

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
            return run !== undefined && to(run);
        };
        this.web.bridge.push(isWanted, `script.${topic}`, payload);
    }

    private all(): Run[] {
        return Array.from(this.byPage.keys()).flatMap(page => this.of(page));
    }

    private find(sender: Sender): Run | undefined {
        return this.byPage.get(sender.page)?.get(addressOf(sender));
    }

    private add(run: Run): void {
        const { page } = run.sender;
        const ofPage = this.byPage.get(page) ?? new Map<string, Run>();
        this.byPage.set(page, ofPage.set(addressOf(run.sender), run));
        if (ofPage.size > RUNS_PER_TAB) {
            const runs = this.of(page);
            this.end([runs.find(({ sender }) => !sender.isMainFrame) ?? runs[0]]);
        }
    }

    private end(runs: Run[]): void {
        for (const run of runs) {
            this.byPage.get(run.sender.page)?.delete(addressOf(run.sender));
            this.events.emit('ended', run);
        }
    }
}

/** A document says when it ends, but that message can be lost with it. */
function isLeftOver({ sender }: Run): boolean {
    return sender.visit !== sender.page.current;
}
