import { useRef, useState } from 'react';

/** Ignores further taps until the promise of the first, if it gave one, has settled. */
export function useSinglePress(onPress: () => unknown): { press(): void; isBusy: boolean } {
    const [isBusy, setBusy] = useState(false);
    // State would come a render too late for a quick double tap.
    const pending = useRef<Promise<unknown> | null>(null);

    function press(): void {
        const outcome = pending.current ? null : onPress();
        if (outcome instanceof Promise) {
            setBusy(true);
            pending.current = outcome.finally(() => {
                pending.current = null;
                setBusy(false);
            });
        }
    }

    return { press, isBusy };
}
