import { createBirpc } from 'birpc';
import { createNanoEvents, type Emitter } from 'nanoevents';
import type { WebViewClient } from '../../src/services/webViewClient';
import { type AppFunctions, type HostApi, type HostFunctions, SOCKET_PATH, TOKEN_PATH, WIRE } from '../protocol';

export interface HostLink {
    host: HostApi;
    /** The pictures of each tab, by its id. */
    pictures: Emitter<Record<string, (picture: string) => void>>;
    setClient(client: WebViewClient): void;
}

function lazily<Whole extends object>(member: (name: string) => unknown): Whole {
    return new Proxy({} as Whole, { get: (_, name) => (typeof name === 'string' ? member(name) : undefined) });
}

export async function connectToHost(device: number, onLost: () => void): Promise<HostLink> {
    const { token } = await (await fetch(TOKEN_PATH)).json();
    const socket = new WebSocket(`ws://${location.host}${SOCKET_PATH}?device=${device}&token=${token}`);
    socket.binaryType = 'arraybuffer';
    socket.addEventListener('close', onLost);
    await new Promise(resolve => socket.addEventListener('open', resolve));

    const pictures: HostLink['pictures'] = createNanoEvents();
    let client: WebViewClient | undefined;
    const rpc = createBirpc<HostFunctions, AppFunctions>(
        {
            notify: (kind, event) => client?.notify(kind, event),
            ask: (kind, question) => new Promise(answer => client?.ask(kind, question, answer)),
            paint: (tabId, picture) => pictures.emit(tabId, picture),
        },
        {
            ...WIRE,
            post: bytes => socket.readyState === WebSocket.OPEN && socket.send(bytes),
            on: receive => socket.addEventListener('message', event => receive(event.data)),
        },
    );
    const callerOf =
        (group: string) =>
        (method: string) =>
        (...args: unknown[]) =>
            rpc.call(group as keyof HostApi, method, args);
    return { host: lazily(group => lazily(callerOf(group))), pictures, setClient: given => (client = given) };
}
