import type { Frame } from './frame';

/** Tells the app where the page keeps its icon, which WebKit has no way to report. */
export function reportIcon({ bridge }: Frame): void {
    if (window !== top || !location.protocol.startsWith('http')) {
        return;
    }
    addEventListener('DOMContentLoaded', () => {
        const links = document.querySelectorAll<HTMLLinkElement>('link[rel~="icon" i], link[rel="apple-touch-icon"]');
        const bitmap = Array.from(links).find(link => link.href && !/svg/i.test(link.type + link.href));
        void bridge.call('page.icon', bitmap?.href ?? `${location.origin}/favicon.ico`);
    });
}
