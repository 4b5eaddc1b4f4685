import { useEffect, useState } from 'react';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';

/** Whether the camera may run now. It is asked anew on each return to the app, as from the phone's settings. */
export function useCameraAccess(): 'waiting' | 'granted' | 'denied' {
    const { permissions, shell } = useEnvironment().services;
    const [isGranted, setGranted] = useState<boolean | null>(null);
    const [inForeground, setInForeground] = useState(true);
    const isUnlocked = useAppSelector(state => state.lock === 'open');

    useEffect(() => {
        void permissions.request('camera').then(setGranted);
        return shell.onForegroundChange(async isBack => {
            // Someone who has refused is not put the question again on each return.
            if (isBack && (await permissions.isGranted('camera'))) {
                setGranted(true);
            }
        });
    }, [permissions, shell]);
    useEffect(() => shell.onForegroundChange(setInForeground), [shell]);

    if (isGranted === false) {
        return 'denied';
    }
    return isGranted && inForeground && isUnlocked ? 'granted' : 'waiting';
}
