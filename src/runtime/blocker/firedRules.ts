import * as v from 'valibot';
import type { FrameRules } from '../../core/filters/cosmetic/matcher';
import type { FiredRule, Tally } from '../../core/filters/cosmetic/protocol';
import { hostOfNormalised } from '../../core/filters/hosts';
import type { Scheduler } from '../../services/time';
import type { PageBridge, Sender } from '../pages/bridge';
import type { Visit } from '../pages/livePage';

interface Poll {
    /** The origins that have yet to answer. */
    awaited: Set<string>;
    /** The scripts that may still answer, each once. */
    channels: Set<string>;
    found: Map<string, FiredRule>;
    close(): void;
}

const KEY_LIMIT = 300;
const Answer = v.object({
    poll: v.number(),
    tally: v.array(v.tuple([v.string(), v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(1_000_000))])),
});
/** A busy page is waited for. A frame that stays silent well after the page has answered has probably gone. */
const PAGE_WAIT_MS = 5000;
const FRAME_WAIT_MS = 500;
/** Frames of one origin share a thread, so their answers come close together. */
const SIBLING_WAIT_MS = 50;

/** Finds out which cosmetic rules have had an effect. Frames count only when asked, so that browsing pays nothing. */
export class FiredRules {
    private readonly polls = new Map<number, Poll>();
    private lastPoll = 0;

    constructor(
        private readonly bridge: PageBridge,
        private readonly scheduler: Scheduler,
        private readonly rulesFor: (sender: Sender) => FrameRules | null,
    ) {
        bridge.handle('cosmetics.tally', Answer, ({ poll: id, tally }, sender) => {
            const poll = this.polls.get(id);
            if (poll?.channels.delete(sender.channel)) {
                this.take(poll, tally, sender);
            }
        });
    }

    collect(visit: Visit): Promise<FiredRule[]> {
        return new Promise(resolve => {
            const id = ++this.lastPoll;
            const close = (): void => {
                this.polls.delete(id);
                resolve(Array.from(poll.found.values()));
            };
            const poll: Poll = { awaited: new Set(), channels: new Set(), found: new Map(), close };
            const enrol = (sender: Sender): boolean => {
                if (sender.visit === visit) {
                    poll.awaited.add(sender.origin);
                    poll.channels.add(sender.channel);
                }
                return sender.visit === visit;
            };
            this.polls.set(id, poll);
            this.bridge.push(enrol, 'cosmetics.poll', id);
            this.scheduler.after(poll.awaited.size > 0 ? PAGE_WAIT_MS : 0, close);
        });
    }

    /** A frame names keys only. The rules behind them are looked up here, so a page cannot make one up. */
    private take({ awaited, found, close }: Poll, tally: Tally, sender: Sender): void {
        const rules = tally.length > 0 ? this.rulesFor(sender) : null;
        const host = hostOfNormalised(sender.origin) || hostOfNormalised(sender.visit.origin);
        for (const [key, count] of tally.slice(0, KEY_LIMIT)) {
            const source = rules?.sourceOf(key);
            if (source) {
                const { rule, listId } = source;
                const kind = rules?.scriptlets.has(key) ? 'scriptlet' : 'element';
                const before = found.get(`${host} ${rule}`)?.count ?? 0;
                found.set(`${host} ${rule}`, { kind, rule, listId, host, count: before + count });
            }
        }
        awaited.delete(sender.origin);
        if (awaited.size === 0 || sender.isMainFrame) {
            this.scheduler.after(awaited.size === 0 ? SIBLING_WAIT_MS : FRAME_WAIT_MS, close);
        }
    }
}
