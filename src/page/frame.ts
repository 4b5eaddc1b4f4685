import { HANDOFF_EVENT, type Handoffs } from '../core/bridge';
import { type Bridge, openBridge } from './bridge';

/** What the features of the every-page script share. */
export interface Frame {
    bridge: Bridge;
    /** Takes data that the app registered ahead. Only scripts that run before the page's own can hand any in. */
    onHandoff<Feature extends keyof Handoffs>(feature: Feature, listener: (data: Handoffs[Feature]) => void): void;
    /** Runs once all that was registered has been handed in, and before any script of the page. */
    onStart(listener: () => void): void;
}

export function openFrame(): Frame {
    const starting = new AbortController();
    const { signal } = starting;
    // The parser lets observers run before each script. A blank frame has no parser at work, so it needs the timer.
    const observer = new MutationObserver(() => starting.abort());
    observer.observe(document, { childList: true, subtree: true });
    signal.addEventListener('abort', () => observer.disconnect());
    setTimeout(() => starting.abort());

    return {
        bridge: openBridge(),
        onHandoff(feature, listener) {
            const take = (event: Event): void => listener((event as CustomEvent).detail);
            document.addEventListener(`${HANDOFF_EVENT}:${feature}`, take, { signal });
        },
        onStart: listener => signal.addEventListener('abort', listener),
    };
}
