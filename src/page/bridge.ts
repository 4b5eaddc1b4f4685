import { BRIDGE_NAME, type BridgeCall, type BridgePush, type BridgeReply } from '../core/bridge';

/** A script's line to the app. */
export interface Bridge {
    /** Rejects if the app refuses the call. */
    call<Result>(method: string, payload?: unknown): Promise<Result>;
    listen<Payload>(topic: string, listener: (payload: Payload) => void): void;
}

/** Android's form. Replies arrive as events. */
interface MessagePortLike extends EventTarget {
    postMessage(text: string): void;
}

/** WebKit's form. Each message gives its reply. */
interface MessageHandler {
    postMessage(text: string): Promise<string>;
}

// Taken before the page can replace them.
const { parse, stringify } = JSON;
const NativePromise = Promise;

function openTransport(receive: (text: string) => void): (text: string) => void {
    const scope = globalThis as {
        [BRIDGE_NAME]?: MessagePortLike;
        webkit?: { messageHandlers?: { [BRIDGE_NAME]?: MessageHandler } };
    };
    const port = scope[BRIDGE_NAME];
    if (port?.postMessage) {
        port.addEventListener('message', event => receive((event as MessageEvent<string>).data));
        return port.postMessage.bind(port);
    }
    const handler = scope.webkit?.messageHandlers?.[BRIDGE_NAME];
    const post = handler?.postMessage.bind(handler);
    return text => post?.(text).then(receive);
}

export function openBridge(): Bridge {
    const channel = crypto.getRandomValues(new Uint32Array(3)).join('-');
    const waiting: Record<number, ((reply: BridgeReply) => void) | undefined> = Object.create(null);
    const listeners: Record<string, ((payload: never) => void) | undefined> = Object.create(null);
    let lastId = 0;
    let isListening = false;

    const send = openTransport(text => {
        const reply: BridgeReply = parse(text);
        if (reply.channel === channel) {
            waiting[reply.id]?.(reply);
            delete waiting[reply.id];
        }
    });

    function call<Result>(method: string, payload: unknown = null): Promise<Result> {
        return new NativePromise((resolve, reject) => {
            const id = ++lastId;
            waiting[id] = reply => (reply.failed ? reject(new Error('Refused')) : resolve(reply.result as Result));
            send(stringify({ channel, id, method, payload } satisfies BridgeCall));
        });
    }

    async function collectPushes(): Promise<void> {
        const pushes = await call<BridgePush[] | null>('listen');
        if (pushes) {
            void collectPushes();
            pushes.forEach(({ topic, payload }) => listeners[topic]?.(payload as never));
        }
    }

    return {
        call,
        listen(topic, listener) {
            listeners[topic] = listener;
            if (!isListening) {
                isListening = true;
                void collectPushes();
                addEventListener('pagehide', () => call('leave'));
                addEventListener('pageshow', event => event.persisted && collectPushes());
            }
        },
    };
}
