import { useEffect, useState } from 'react';
import { useEnvironment } from '../../hooks/useEnvironment';

/** Whether the camera may run now. It is asked anew on each return to the app, as from the phone's settings. */
export function useCameraAccess(): 'waiting' | 'granted' | 'denied' {
    const { permissions, shell } = useEnvironment().services;
    const [isGranted, setGranted] = useState<boolean | null>(null);
    const [inForeground, setInForeground] = useState(true);

    useEffect(() => {
        void permissions.request('camera').then(setGranted);
        return shell.onForegroundChange(async isBack => {
            // Android's own question takes the app out of the foreground, so asking here would never end.
            if (isBack && (await permissions.isGranted('camera'))) {
                setGranted(true);
            }
        });
    }, [permissions, shell]);
    useEffect(() => shell.onForegroundChange(setInForeground), [shell]);

    if (isGranted === false) {
        return 'denied';
    }
    return isGranted && inForeground ? 'granted' : 'waiting';
}
