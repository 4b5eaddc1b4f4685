import type { Line } from '../line';
import type { Globals } from '../sandbox';

type Listening = Parameters<EventTarget['addEventListener']>;

/** `window.onurlchange`. The event is the script's alone: neither the page nor another script hears it. */
export function followUrl(line: Line, globals: Globals): void {
    const events = new EventTarget();
    const targetFor = (type: string): EventTarget => (type === 'urlchange' ? events : window);
    let url = location.href;

    function check(): void {
        if (location.href !== url) {
            url = location.href;
            const event = Object.assign(new Event('urlchange'), { url });
            line.callBack(globals.onurlchange, event);
            events.dispatchEvent(event);
        }
    }

    globals.onurlchange = null;
    globals.addEventListener = (...given: Listening) => targetFor(given[0]).addEventListener(...given);
    globals.removeEventListener = (...given: Listening) => targetFor(given[0]).removeEventListener(...given);
    line.listen('moved', check);
    addEventListener('popstate', check);
    (window as { navigation?: EventTarget }).navigation?.addEventListener('currententrychange', () =>
        queueMicrotask(check),
    );
}
