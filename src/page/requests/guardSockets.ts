import type { Bridge } from '../bridge';

const EVENTS = ['open', 'message', 'error', 'close'];
const STATES = { CONNECTING: 0, OPEN: 1, CLOSING: 2, CLOSED: 3 };
const CLOSED_ABNORMALLY = 1006;

/** Android never offers a WebSocket to the app. So pages get one that connects only once the app has let it. */
export function guardSockets(bridge: Bridge): void {
    const NativeSocket = WebSocket;

    class GuardedSocket extends EventTarget {
        readonly url: string;
        #socket: WebSocket | null = null;
        #stateWithoutSocket = STATES.CONNECTING;
        #binaryType: BinaryType = 'blob';

        constructor(address: string | URL, protocols?: string | string[]) {
            super();
            this.url = socketUrlOf(address);
            bridge
                .call<boolean>('requests.maySocketOpen', this.url)
                .then(mayOpen =>
                    mayOpen && this.#stateWithoutSocket === STATES.CONNECTING ? this.#connect(protocols) : this.#fail(),
                )
                .catch(() => this.#fail());
        }

        get readyState(): number {
            return this.#socket?.readyState ?? this.#stateWithoutSocket;
        }

        get bufferedAmount(): number {
            return this.#socket?.bufferedAmount ?? 0;
        }

        get protocol(): string {
            return this.#socket?.protocol ?? '';
        }

        get extensions(): string {
            return this.#socket?.extensions ?? '';
        }

        get binaryType(): BinaryType {
            return this.#binaryType;
        }

        set binaryType(type: BinaryType) {
            this.#binaryType = type;
            if (this.#socket) {
                this.#socket.binaryType = type;
            }
        }

        send(data: Parameters<WebSocket['send']>[0]): void {
            if (this.readyState === STATES.CONNECTING) {
                throw new DOMException('The socket is still connecting.', 'InvalidStateError');
            }
            this.#socket?.send(data);
        }

        close(...reason: Parameters<WebSocket['close']>): void {
            this.#stateWithoutSocket = Math.max(this.#stateWithoutSocket, STATES.CLOSING);
            this.#socket?.close(...reason);
        }

        #connect(protocols: string | string[] = []): void {
            const socket = (this.#socket = new NativeSocket(this.url, protocols));
            const passOn = (event: Event): boolean =>
                super.dispatchEvent(new (event.constructor as typeof Event)(event.type, event));
            socket.binaryType = this.#binaryType;
            EVENTS.forEach(type => socket.addEventListener(type, passOn));
        }

        /** Just as if the server could not be reached. */
        #fail(): void {
            this.#stateWithoutSocket = STATES.CLOSED;
            super.dispatchEvent(new Event('error'));
            super.dispatchEvent(new CloseEvent('close', { code: CLOSED_ABNORMALLY }));
        }
    }

    EVENTS.forEach(type => defineHandler(GuardedSocket.prototype, type));
    Object.assign(GuardedSocket.prototype, STATES);
    Object.defineProperty(GuardedSocket.prototype, Symbol.toStringTag, { value: 'WebSocket' });
    Object.defineProperty(GuardedSocket, 'name', { value: 'WebSocket' });
    Object.assign(window, { WebSocket: Object.assign(GuardedSocket, STATES) });
}

function socketUrlOf(address: string | URL): string {
    const url = new URL(address, document.baseURI).href.replace(/^http/, 'ws');
    if (!/^wss?:[^#]*$/.test(url)) {
        throw new DOMException(`The URL '${address}' is invalid.`, 'SyntaxError');
    }
    return url;
}

/** Adds a property such as `onmessage`. */
function defineHandler(prototype: EventTarget, type: string): void {
    const handlers = new WeakMap<EventTarget, EventListener | null>();
    function callHandler(this: EventTarget, event: Event): void {
        handlers.get(this)?.call(this, event);
    }
    Object.defineProperty(prototype, `on${type}`, {
        configurable: true,
        enumerable: true,
        get(this: EventTarget) {
            return handlers.get(this) ?? null;
        },
        set(this: EventTarget, handler: EventListener | null) {
            handlers.set(this, typeof handler === 'function' ? handler : null);
            this.addEventListener(type, callHandler);
        },
    });
}
