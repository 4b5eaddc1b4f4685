import { createContext, useEffect, useEffectEvent } from 'react';
import { useProvided } from './useProvided';

/** The little that the design system needs of the phone. */
interface Device {
    onBack(listener: () => boolean): () => void;
    tick(): void;
    setKeyboardLearning(allowed: boolean): void;
}

export const DeviceContext = createContext<Device | null>(null);

/** Takes the system's Back while mounted, ahead of whatever mounted earlier. Return false to pass it on. */
export function useSystemBack(handle: () => boolean): void {
    const device = useProvided(DeviceContext);
    const onBack = useEffectEvent(handle);
    useEffect(() => device.onBack(() => onBack()), [device]);
}
