import type { Line } from './line';

/** Chromium would hand these to the developer's own apps, or hold the page behind a question that nobody can see. */
export function reportOtherSchemes(line: Line): void {
    const navigation: EventTarget | undefined = Reflect.get(globalThis, 'navigation');
    navigation?.addEventListener('navigate', event => {
        const { url }: { url: string } = Reflect.get(event, 'destination');
        if (!/^(https?|about|blob|data|javascript):/.test(url)) {
            event.preventDefault();
            line.send({ kind: 'otherScheme', url });
        }
    });
}
