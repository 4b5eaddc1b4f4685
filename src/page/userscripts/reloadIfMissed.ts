import type { Frame } from '../frame';

/** Loads the document once more if it has started without a userscript that was due in it. */
export function reloadIfMissed({ bridge, onHandoff, onStart }: Frame): void {
    const url = location.href;
    let hasUserscripts = false;

    async function ask(): Promise<void> {
        if (await bridge.call<boolean>('scripts.missed', url).catch(() => false)) {
            // The app cannot tell whether a frame came from a form. Replacing it sends none again.
            return window === top || location.hash ? location.reload() : location.replace(url);
        }
    }

    onHandoff('userscripts', () => (hasUserscripts = true));
    // By then the scripts of both worlds have told the app that they are here.
    onStart(() => hasUserscripts && url.startsWith('http') && setTimeout(ask));
}
