import { BRIDGE_NAME } from '../../../../src/core/bridge';
import type { Line } from './line';

/** The object that Android's `addWebMessageListener` puts into a frame. As there, the page can reach it too. */
export function installMessagePort({ send, listen }: Line): void {
    const NativeMessageEvent = MessageEvent;
    const port = Object.assign(new EventTarget(), { postMessage: (data: string) => send({ kind: 'bridge', data }) });
    const dispatch = port.dispatchEvent.bind(port);
    listen(message => message.kind === 'bridge' && dispatch(new NativeMessageEvent('message', { data: message.data })));
    Reflect.set(globalThis, BRIDGE_NAME, port);
}
