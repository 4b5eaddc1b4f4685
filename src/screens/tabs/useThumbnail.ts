import { useEffect, useState } from 'react';
import type { Tab } from '../../core/tabs/tab';
import { useEnvironment } from '../../hooks/useEnvironment';

/** A tab's picture, which is read only once its card is in view. */
export function useThumbnail({ id, incognito }: Tab): string | null {
    const { runtime, services } = useEnvironment();
    const [picture, setPicture] = useState<{ id: string; uri: string | null } | null>(null);

    useEffect(() => {
        let isWanted = true;
        runtime.keepsakes.load({ id, incognito }, 'thumbnail').then(
            uri => isWanted && setPicture({ id, uri }),
            error => services.logger.error('A thumbnail could not be read', error),
        );
        const stopListening = runtime.keepsakes.events.on('saved', (tabId, kind, uri) => {
            if (tabId === id && kind === 'thumbnail') {
                setPicture({ id, uri });
            }
        });
        return () => {
            isWanted = false;
            stopListening();
        };
    }, [runtime, services, id, incognito]);

    // The list hands a card on from one tab to the next.
    return picture?.id === id ? picture.uri : null;
}
