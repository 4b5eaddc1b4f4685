/** A navigation that this document began itself. */
export interface Departure {
    url: string;
    referrerPolicy: string;
    replaces: boolean;
}

const LAST_DEPARTURE = Symbol.for('lastDeparture');

export function lastDeparture(): Departure | undefined {
    return Reflect.get(window, LAST_DEPARTURE);
}

function note(url: string, details: Partial<Departure>): void {
    const known = lastDeparture()?.url === url ? lastDeparture() : { url, referrerPolicy: '', replaces: false };
    Reflect.set(window, LAST_DEPARTURE, { ...known, ...details });
}

/** Neither event fires for a navigation that a frame or window of another origin begins. */
export function noteDepartures(): void {
    if (window !== top) {
        return;
    }
    addEventListener(
        'click',
        event => {
            const link = event.composedPath().find(target => target instanceof HTMLAnchorElement);
            if (link) {
                note(link.href, { referrerPolicy: /noreferrer/i.test(link.rel) ? 'no-referrer' : link.referrerPolicy });
            }
        },
        true,
    );
    (Reflect.get(window, 'navigation') as EventTarget | undefined)?.addEventListener('navigate', event => {
        const { destination, navigationType } = event as Event & {
            destination: { url: string };
            navigationType: string;
        };
        note(destination.url, { replaces: navigationType !== 'push' });
    });
}
