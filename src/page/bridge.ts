import type { BridgePush, BridgeReply } from '../core/bridge';
import { bare } from './bare';
import { openTransport } from './transport';

/** A script's line to the app. */
export interface Bridge {
    /** Rejects if the app refuses the call. */
    call<Result>(method: string, payload?: unknown): Promise<Result>;
    /** The same for a result that the page must not see, as it can see into any promise of its world. */
    send(method: string, payload: unknown, onReply: (reply: BridgeReply) => void): void;
    listen<Payload>(topic: string, listener: (payload: Payload) => void): void;
}

// Taken before the page can replace them.
const { stringify } = JSON;
const NativePromise = Promise;

/** The channel is a secret of this line: it is never put into an object or a function that a page could reach. */
export function openBridge(): Bridge {
    const channel = crypto.getRandomValues(new Uint32Array(4)).join('-');
    const waiting = bare<Record<number, ((reply: BridgeReply) => void) | undefined>>({});
    const listeners = bare<Record<string, ((payload: never) => void) | undefined>>({});
    let lastId = 0;
    let isListening = false;

    const post = openTransport(channel, reply => {
        const onReply = waiting[reply.id];
        delete waiting[reply.id];
        onReply?.(reply);
    });

    const send: Bridge['send'] = (method, payload, onReply) => {
        const json = stringify(payload);
        waiting[++lastId] = onReply;
        post(`{"channel":"${channel}","id":${lastId},"method":${stringify(method)},"payload":${json}}`);
    };

    function call<Result>(method: string, payload: unknown = null): Promise<Result> {
        return new NativePromise((resolve, reject) =>
            send(method, payload, reply =>
                reply.failed ? reject(new Error('Refused')) : resolve(reply.result as Result),
            ),
        );
    }

    function collectPushes(): void {
        send('listen', null, ({ result }) => {
            const pushes = result as BridgePush[] | null | undefined;
            if (pushes) {
                collectPushes();
                for (let i = 0; i < pushes.length; i++) {
                    listeners[pushes[i].topic]?.(pushes[i].payload as never);
                }
            }
        });
    }

    return {
        call,
        send,
        listen(topic, listener) {
            listeners[topic] = listener;
            if (!isListening) {
                isListening = true;
                collectPushes();
                addEventListener('pagehide', event => event.isTrusted && call('leave'));
                addEventListener('pageshow', event => event.isTrusted && event.persisted && collectPushes());
            }
        },
    };
}
