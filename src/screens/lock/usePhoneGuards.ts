import { useEffect, useState } from 'react';
import { useEnvironment } from '../../hooks/useEnvironment';
import type { Sensor } from '../../services/owner';

interface PhoneGuards {
    sensor: Sensor | null;
    hasScreenLock: boolean;
}

/** What guards the phone itself. It is asked anew on each return to the app, as from the phone's settings. */
export function usePhoneGuards(): PhoneGuards {
    const { owner, shell } = useEnvironment().services;
    const [guards, setGuards] = useState<PhoneGuards>({ sensor: null, hasScreenLock: true });
    useEffect(() => {
        async function ask(): Promise<void> {
            setGuards({ sensor: await owner.sensor(), hasScreenLock: await owner.hasScreenLock() });
        }
        void ask();
        return shell.onForegroundChange(inForeground => inForeground && ask());
    }, [owner, shell]);
    return guards;
}
