import { openBridge } from '../bridge';
import { apply, bareCopy } from './natives';

/** One script's line to the app. */
export interface Line {
    ask<Result>(method: string, payload?: unknown, onResult?: (result: Result) => void, onRefusal?: () => void): void;
    listen<Payload>(topic: string, listener: (payload: Payload) => void): void;
    /** Calls one of the script's callbacks, if it gave one. What that throws is reported, and stops nothing. */
    callBack(callback: unknown, ...values: unknown[]): void;
    report(error: unknown): void;
    /** For a page that comes back from the back-and-forward cache, of which the app has forgotten all. */
    onReturn(listener: () => void): void;
}

const NativeUrl = URL;
const hrefOf = Object.getOwnPropertyDescriptor(URL.prototype, 'href')?.get as () => string;

/** Against the document's own address, which unlike its base a page cannot point elsewhere. Empty if it is none. */
export function absolute(url: unknown): string {
    try {
        return apply(hrefOf, new NativeUrl(`${url}`, location.href), []);
    } catch {
        return '';
    }
}

export function openLine(token: string): Line {
    const bridge = openBridge();
    const url = location.href;
    const line: Line = {
        ask(method, payload = null, onResult = undefined, onRefusal = undefined) {
            bridge.send(`script.${method}`, bareCopy(payload), reply =>
                reply.failed ? onRefusal?.() : onResult?.(reply.result as never),
            );
        },
        listen: (topic, listener) => bridge.listen(`script.${topic}`, listener),
        callBack(callback, ...values) {
            try {
                return typeof callback === 'function' && apply(callback, values[0], values);
            } catch (error) {
                line.report(error);
            }
        },
        report: error => line.ask('error', String(error)),
        onReturn: listener => addEventListener('pageshow', event => event.isTrusted && event.persisted && listener()),
    };
    const start = (): void => line.ask('start', { token, url });
    start();
    line.onReturn(start);
    addEventListener('pagehide', event => event.isTrusted && line.ask('end'));
    return line;
}
