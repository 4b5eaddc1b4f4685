import * as v from 'valibot';
import type { BridgeCall, BridgePush, BridgeReply } from '../../core/bridge';
import type { World } from '../../services/webView';
import type { WebViewEvents } from '../../services/webViewClient';
import type { LivePage, Visit } from './livePage';
import type { LivePages } from './livePages';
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
}

const MESSAGE_LIMIT = 16_000_000;
const MAILBOXES_PER_TAB = 256;
const QUEUE_LIMIT = 1000;

const Call = v.pipe(
    v.string(),
    v.maxLength(MESSAGE_LIMIT),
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

    constructor(
        private readonly port: WebViewPort,
        private readonly pages: LivePages,
    ) {
        port.on('message', async message => port.commands.reply(message.messageId, await this.replyTo(message)));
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

    private async replyTo({ tabId, origin, isMainFrame, world, data }: WebViewEvents['message']): Promise<string> {
        const page = this.pages.get(tabId);
        const call = v.safeParse(Call, data);
        if (!page || !call.success) {
            return '{}';
        }
        const { channel, id, method, payload }: BridgeCall = call.output;
        const sender = { page, visit: page.visitFrom(origin), origin, isMainFrame, world, channel };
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
        const mailbox = ofPage.get(addressOf(sender)) ?? { sender, queue: [], deliver: null };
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
