import type { RunAt } from '../../core/userscripts/header';

/** Runs `task` at the first change of the document after which `isReady` holds, or at once if it does already. */
function when(isReady: () => unknown, task: () => void): void {
    if (isReady()) {
        task();
        return;
    }
    const observer = new MutationObserver(() => {
        if (isReady()) {
            observer.disconnect();
            task();
        }
    });
    observer.observe(document, { childList: true, subtree: true });
}

/** A document's loading, followed from its start. */
export class Timing {
    private readonly missed = new Map<string, Event>();

    constructor() {
        const note = (event: Event): unknown => event.isTrusted && this.missed.set(event.type, event);
        addEventListener('DOMContentLoaded', note, true);
        addEventListener('load', note);
    }

    at(moment: Exclude<RunAt, 'context-menu'>, task: () => void): void {
        if (moment === 'document-start' || moment === 'document-body') {
            when(() => (moment === 'document-start' ? document.documentElement : document.body), task);
            return;
        }
        const run = moment === 'document-idle' ? () => setTimeout(task) : task;
        if (this.missed.has('DOMContentLoaded') || document.readyState === 'complete') {
            run();
        } else {
            document.addEventListener('DOMContentLoaded', () => run(), { once: true });
        }
    }

    /** Runs a script so that the listeners which it adds for loading events that are over are called all the same. */
    replayingMissed(run: () => void): void {
        const restorers = [window, document].map(target => {
            const [before, add] = [
                Object.getOwnPropertyDescriptor(target, 'addEventListener'),
                target.addEventListener,
            ];
            target.addEventListener = (...given: Parameters<EventTarget['addEventListener']>) => {
                const [type, listener] = given;
                const event = this.missed.get(type);
                if (event && typeof listener === 'function') {
                    setTimeout(() => listener.call(target, event));
                } else {
                    Reflect.apply(add, target, given);
                }
            };
            const ours = target.addEventListener;
            return () =>
                target.addEventListener === ours &&
                (before
                    ? Reflect.defineProperty(target, 'addEventListener', before)
                    : Reflect.deleteProperty(target, 'addEventListener'));
        });
        run();
        restorers.forEach(restore => restore());
    }
}
