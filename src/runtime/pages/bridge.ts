import * as v from 'valibot';
import type { BridgeCall, BridgePush, BridgeReply } from '../../core/bridge';
import type { World } from '../../services/webView';
import type { WebViewEvents } from '../../services/webViewClient';
import type { LivePage, Visit } from './livePage';
import type { LivePages } from './livePages';
import { Pacer, type PacerTime } from './pacer';
import type { WebViewPort } from './port';

/** Who sent a message. All but `channel` is the web view's word, which a page cannot forge. */
export interface Sender {
    page: LivePage;
    visit: Visit;
    origin: string;
    isMainFrame: boolean;
    world: World;
    channel: string;
}

/** A script that listens for pushes keeps one call open, and is sent them as its result. */
interface Mailbox {
    sender: Sender;
    queue: BridgePush[];
    deliver: ((pushes: BridgePush[] | null) => void) | null;
    /** How many documents its tab has committed since it last listened. */
    age: number;
}

/** The messages of one visit that wait for their turn. */
interface Inbox {
    pacer: Pacer;
    weight: number;
}

type Message = WebViewEvents['message'];

/** The reply to a message that was not read. */
const UNREAD = '{}';
const MESSAGE_LIMIT = 16_000_000;
const MESSAGE_PACE_MS = 1;
/** In characters. A short message weighs more than its length, so that their number is limited too. */
const INBOX_LIMIT = 2 * MESSAGE_LIMIT;
const LEAST_WEIGHT = 4000;
/** A document can listen before the news of its own commit, so one commit does not prove that it has gone. */
const MAILBOX_AGE_LIMIT = 2;
const MAILBOXES_PER_TAB = 256;
const QUEUE_LIMIT = 1000;

const Call = v.pipe(
    v.string(),

    v.parseJson(),
    v.object({
        channel: v.pipe(v.string(), v.maxLength(64)),
        id: v.number(),
        method: v.string(),
        payload: v.unknown(),
    }),
);

/** The same for every message of one line, within its tab. */
export function addressOf({ origin, isMainFrame, world, channel }: Sender): string {
    return `${origin} ${isMainFrame} ${world} ${channel}`;
}

/** Calls from page scripts, and pushes to them. Every payload is checked, since any page can send one. */
export class PageBridge {
    private readonly handlers = new Map<string, (payload: unknown, sender: Sender) => unknown>();
    private readonly mailboxes = new WeakMap<LivePage, Map<string, Mailbox>>();
    private readonly inboxes = new WeakMap<LivePage, Map<Visit, Inbox>>();

    constructor(
        port: WebViewPort,
        private readonly pages: LivePages,
        private readonly time: PacerTime,
    ) {
        port.on('message', async message => port.commands.reply(message.messageId, await this.receive(message)));
        pages.events.on('committed', page => this.clearUpAfterDocuments(page));
        pages.events.on('released', page => this.clearUpAfterDocuments(page));
        this.handle('listen', v.null(), (_, sender) => this.listen(sender));
        this.handle('leave', v.null(), (_, sender) => this.close(sender));
    }

    handle<Payload>(
        method: string,
        schema: v.GenericSchema<unknown, Payload>,
        handler: (payload: Payload, sender: Sender) => unknown,
    ): void {
        this.handlers.set(method, (payload, sender) => handler(v.parse(schema, payload), sender));
    }

    /** Sends to each listening script that `to` picks. */
    push(to: (sender: Sender) => boolean, topic: string, payload: unknown = null): void {
        const all = this.pages.all().flatMap(page => Array.from(this.mailboxes.get(page)?.values() ?? []));
        for (const mailbox of all.filter(({ sender }) => to(sender))) {
            if (mailbox.queue.push({ topic, payload }) > QUEUE_LIMIT) {
                this.close(mailbox.sender);
            }
            flush(mailbox);
        }
    }

    private receive(message: Message): string | Promise<string> {
        const page = this.pages.get(message.tabId);
        if (!page || message.data.length > MESSAGE_LIMIT) {
            return UNREAD;
        }
        const visit = page.visitFrom(message.origin);
        const inbox = this.inboxOf(page, visit);
        const weight = Math.max(message.data.length, LEAST_WEIGHT);
        if (inbox.weight + weight > INBOX_LIMIT) {
            return UNREAD;
        }
        inbox.weight += weight;
        return new Promise(resolve =>
            inbox.pacer.add(message.messageId, () => {
                inbox.weight -= weight;
                resolve(this.isOver(page, visit) ? UNREAD : this.replyTo(message, page, visit));
            }),
        );
    }

    private inboxOf(page: LivePage, visit: Visit): Inbox {
        const ofPage = this.inboxes.get(page) ?? new Map<Visit, Inbox>();
        const inbox = ofPage.get(visit) ?? { pacer: new Pacer(this.time, MESSAGE_PACE_MS), weight: 0 };
        this.inboxes.set(page, ofPage.set(visit, inbox));
        return inbox;
    }

    private isOver(page: LivePage, visit: Visit): boolean {
        return this.pages.get(page.tabId) !== page || (visit !== page.current && visit !== page.pending);
    }

    /** A document's word that it leaves is often lost with it, and its mailbox would keep all of its visit in memory. */
    private clearUpAfterDocuments(page: LivePage): void {
        this.mailboxes.get(page)?.forEach(mailbox => ++mailbox.age > MAILBOX_AGE_LIMIT && this.close(mailbox.sender));
        this.inboxes.get(page)?.forEach(({ pacer }, visit, ofPage) => {
            if (this.isOver(page, visit)) {
                ofPage.delete(visit);
                pacer.runAll();
            }
        });
    }

    private async replyTo(
        { origin, isMainFrame, world, data }: Message,
        page: LivePage,
        visit: Visit,
    ): Promise<string> {
        const call = v.safeParse(Call, data);
        if (!call.success) {
            return UNREAD;
        }
        const { channel, id, method, payload }: BridgeCall = call.output;
        const sender = { page, visit, origin, isMainFrame, world, channel };
        const handler = this.handlers.get(method);
        let reply: BridgeReply = { channel, id, failed: true };
        try {
            reply = handler ? { channel, id, result: await handler(payload, sender) } : reply;
        } catch {
            // The page learns that its call failed, and nothing of why.
        }
        return JSON.stringify(reply);
    }

    private listen(sender: Sender): Promise<BridgePush[] | null> {
        const ofPage = this.mailboxes.get(sender.page) ?? new Map<string, Mailbox>();
        const mailbox = ofPage.get(addressOf(sender)) ?? { sender, queue: [], deliver: null, age: 0 };
        mailbox.age = 0;
        this.mailboxes.set(sender.page, ofPage.set(addressOf(sender), mailbox));
        if (ofPage.size > MAILBOXES_PER_TAB) {
            const senders = Array.from(ofPage.values(), box => box.sender);
            this.close(senders.find(old => !old.isMainFrame || old.visit !== sender.visit) ?? senders[0]);
        }
        return new Promise(resolve => {
            mailbox.deliver?.(null);
            mailbox.deliver = resolve;
            flush(mailbox);
        });
    }

    private close(sender: Sender): void {
        const ofPage = this.mailboxes.get(sender.page);
        ofPage?.get(addressOf(sender))?.deliver?.(null);
        ofPage?.delete(addressOf(sender));
    }
}

function flush(mailbox: Mailbox): void {
    if (mailbox.deliver && mailbox.queue.length > 0) {
        mailbox.deliver(mailbox.queue);
        mailbox.deliver = null;
        mailbox.queue = [];
    }
}
