import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useReducer } from 'react';
import { useProvided } from '../../context/useProvided';

interface SheetWatchProps {
    children: ReactNode;
}

const CountContext = createContext<((change: number) => void) | null>(null);
const IsOpenContext = createContext(false);

/** Knows whether any sheet within it is open. */
export function SheetWatch({ children }: SheetWatchProps): ReactElement {
    const [open, count] = useReducer((sum: number, change: number) => sum + change, 0);
    return (
        <CountContext value={count}>
            <IsOpenContext value={open > 0}>{children}</IsOpenContext>
        </CountContext>
    );
}

export function useCountAsSheet(): void {
    const count = useProvided(CountContext);
    useEffect(() => {
        count(1);
        return () => count(-1);
    }, [count]);
}

export function useIsSheetOpen(): boolean {
    return useContext(IsOpenContext);
}
