import { useCallback, useEffect, useState } from 'react';
import { useEnvironment } from '../../hooks/useEnvironment';

/** The whole seconds that are left, and a function that starts the count from a span of milliseconds. */
export function useCountdown(): [number, (span: number) => void] {
    const { clock, scheduler } = useEnvironment().services;
    const [count, setCount] = useState({ endsAt: 0, left: 0 });

    useEffect(() => {
        const { endsAt, left } = count;
        const tick = (): void => setCount({ endsAt, left: Math.max(0, endsAt - clock.sinceBoot()) });
        return left > 0 ? scheduler.after(left % 1000 || 1000, tick) : undefined;
    }, [clock, scheduler, count]);

    const start = useCallback((span: number) => setCount({ endsAt: clock.sinceBoot() + span, left: span }), [clock]);
    return [Math.ceil(count.left / 1000), start];
}
