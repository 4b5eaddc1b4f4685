import type { RequestType } from '../../core/filters/requestTypes';
import { LOADS_PER_CALL, type SeenLoad } from '../../core/filters/seenLoad';
import type { Bridge } from '../bridge';
import { watchFrames } from '../watchFrames';

/** By an element's name, or by the word that resource timing has for what began a load. */
const TYPES: Record<string, RequestType | undefined> = {
    script: 'script',
    img: 'image',
    css: 'image',
    link: 'stylesheet',
    audio: 'media',
    video: 'media',
    source: 'media',
    fetch: 'xmlhttprequest',
    xmlhttprequest: 'xmlhttprequest',
};
const BATCH_MS = 100;
const BACKLOG_LIMIT = 1000;

/** Tells the app what the page asked for, and whether it came. */
export function reportLoads(bridge: Bridge): void {
    const unsent: SeenLoad[] = [];
    const later = setTimeout.bind(window);

    function send(): void {
        void bridge.call('requests.seen', unsent.splice(0, LOADS_PER_CALL));
        if (unsent.length > 0) {
            later(send, BATCH_MS);
        }
    }

    function note(address: unknown, type: RequestType | undefined, arrived: boolean = false): void {
        const { href: url } = Object.assign(document.createElement('a'), { href: String(address) });
        if (address && type && /^(http|ws)s?:/.test(url) && unsent.length < BACKLOG_LIMIT) {
            if (unsent.push({ url, type, arrived }) === 1) {
                later(send, BATCH_MS);
            }
        }
    }

    function noteFailedElement({ target }: Event): void {
        const { localName, currentSrc, src, href } = target as HTMLImageElement & HTMLLinkElement;
        note(currentSrc || src || href, TYPES[localName]);
    }

    addEventListener('error', noteFailedElement, true);
    watchFrames(frame => note(frame.src, 'subdocument'));
    new PerformanceObserver(entries => {
        for (const { name, initiatorType } of entries.getEntries() as PerformanceResourceTiming[]) {
            note(name, TYPES[initiatorType], true);
        }
    }).observe({ type: 'resource' });

    window.fetch = new Proxy(fetch, {
        apply: (native, _, [input, init]: Parameters<typeof fetch>) =>
            native(input, init).catch((error: unknown) => {
                note(input instanceof Request ? input.url : input, 'xmlhttprequest');
                throw error;
            }),
    });
    XMLHttpRequest.prototype.open = new Proxy(XMLHttpRequest.prototype.open, {
        apply(native, request: XMLHttpRequest, values: unknown[]) {
            request.addEventListener('loadend', () => request.status || note(values[1], 'xmlhttprequest'), {
                once: true,
            });
            return Reflect.apply(native, request, values);
        },
    });
    Navigator.prototype.sendBeacon = new Proxy(navigator.sendBeacon, {
        apply(native, owner, values: unknown[]) {
            note(values[0], 'ping');
            return Reflect.apply(native, owner, values);
        },
    });
    window.WebSocket = new Proxy(WebSocket, {
        construct(native, values: unknown[], subclass) {
            note(values[0], 'websocket');
            return Reflect.construct(native, values, subclass);
        },
    });
}
