import { useEffect, useEffectEvent } from 'react';
import { useEnvironment } from '../../hooks/useEnvironment';

/** For dropping what the next person to open the app must not find. */
export function useOnLeaving(handle: () => void): void {
    const { shell } = useEnvironment().services;
    const onLeaving = useEffectEvent(handle);
    useEffect(() => shell.onForegroundChange(inForeground => inForeground || onLeaving()), [shell]);
}
