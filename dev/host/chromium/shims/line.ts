import { bare } from '../../../../src/page/bare';
import type { PagePermission } from '../../../../src/services/webViewClient';

export const BINDING = '__winnowToHost';
export const RECEIVER = '__winnowFromHost';

/** What passes between the host and the shims, which do in each frame what Android's web view does natively. */
export type ShimMessage =
    | { kind: 'bridge'; data: string }
    | { kind: 'title'; title: string }
    | { kind: 'otherScheme'; url: string }
    | { kind: 'permission'; id: number; permissions: PagePermission[] }
    | { kind: 'permitted'; id: number; allow: boolean };

export interface Line {
    send(message: ShimMessage): void;
    listen(listener: (message: ShimMessage) => void): void;
}

export function openLine(): Line {
    const { stringify } = JSON;
    const toHost: (text: string) => void = Reflect.get(globalThis, BINDING);
    const listeners: ((message: ShimMessage) => void)[] = [];
    Reflect.deleteProperty(globalThis, BINDING);
    Object.defineProperty(globalThis, RECEIVER, {
        value(message: ShimMessage) {
            for (let i = 0; i < listeners.length; i++) {
                listeners[i](message);
            }
        },
    });
    return { send: message => toHost(stringify(bare(message))), listen: listener => listeners.push(listener) };
}
