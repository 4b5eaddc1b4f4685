import { BRIDGE_NAME, type BridgeReply } from '../core/bridge';
import { bare } from './bare';

type Receiver = (reply: BridgeReply) => void;
type Send = (text: string) => void;

/** Android's form. Every listener hears every reply. */
interface SharedPort extends EventTarget {
    postMessage: Send;
}

/** What takes its place. A reply goes only to whoever first claimed its channel. */
interface Switchboard {
    postMessage: Send;
    claim(channel: string, receive: Receiver): void;
}

/** WebKit's form. Each message gives its reply. */
interface MessageHandler {
    postMessage(text: string): Promise<string>;
}

// Taken before the page can replace them.
const { parse } = JSON;
const { apply, defineProperty } = Reflect;
const { hasOwn } = Object;
const { then } = Promise.prototype;
const readData = Object.getOwnPropertyDescriptor(MessageEvent.prototype, 'data')?.get as () => string;

/** Whether it comes as a true event or as a plain object. */
function textOf(event: Event): string {
    return hasOwn(event, 'data') ? (event as MessageEvent<string>).data : apply(readData, event, []);
}

/** The first script of a world does this, so that no later one, nor the page, can listen in. */
function hideBehindSwitchboard(port: SharedPort): Switchboard {
    const receivers = bare<Record<string, Receiver | undefined>>({});
    port.addEventListener('message', event => {
        const reply = bare<BridgeReply>(parse(textOf(event)));
        const receive = receivers[reply.channel];
        receive?.(reply);
    });
    const switchboard = Object.freeze<Switchboard>({
        postMessage: port.postMessage.bind(port),
        claim(channel, receive) {
            receivers[channel] ??= receive;
        },
    });
    defineProperty(globalThis, BRIDGE_NAME, { value: switchboard, writable: false, configurable: false });
    return switchboard;
}

function sendThrough(handler: MessageHandler, receive: Receiver): Send {
    const post = handler.postMessage.bind(handler);
    return text => {
        const replying = post(text);
        // `then` looks up the constructor, and a page's getter for it would be handed the promise.
        defineProperty(replying, 'constructor', bare({ value: undefined }));
        apply(then, replying, [(reply: string) => receive(bare(parse(reply)))]);
    };
}

/** Gives the function that sends a message. The replies on `channel` go to `receive` alone. */
export function openTransport(channel: string, receive: Receiver): Send {
    const scope = globalThis as {
        [BRIDGE_NAME]?: SharedPort | Switchboard;
        webkit?: { messageHandlers?: { [BRIDGE_NAME]?: MessageHandler } };
    };
    const port = scope[BRIDGE_NAME];
    if (port?.postMessage) {
        const switchboard = 'claim' in port ? port : hideBehindSwitchboard(port);
        switchboard.claim(channel, receive);
        return switchboard.postMessage;
    }
    const handler = scope.webkit?.messageHandlers?.[BRIDGE_NAME];
    return handler ? sendThrough(handler, receive) : () => {};
}
