import type { Bridge } from '../bridge';

/** Lets the app tell a link that the user opens in a new tab from a pop-up that rides on the same tap. */
export function reportPressedLinks(bridge: Bridge): void {
    function report(event: Event): void {
        const link = event.composedPath().find(target => target instanceof HTMLAnchorElement);
        if (event.isTrusted && link?.href.startsWith('http')) {
            void bridge.call('requests.linkPressed', link.href);
        }
    }

    addEventListener('pointerdown', report, { capture: true, passive: true });
    addEventListener('click', report, true);
}
