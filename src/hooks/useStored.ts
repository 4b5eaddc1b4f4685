import { useEffect, useRef, useState } from 'react';
import type { Unsubscribe } from '../services/subscription';
import type { Stretch } from '../storage/library/statements';
import { useAttempt } from './useStore';

interface Source {
    events: { on(event: 'changed', listener: () => void): Unsubscribe };
}

export interface StoredList<Item> {
    /** Undefined until the first stretch has been read. */
    items: Item[] | undefined;
    hasFailed: boolean;
    /** Reads the next stretch, or tries again after a failure. */
    readMore(): void;
}

const STRETCH = 50;

/**
 * What `read` gives, read again whenever it or its source changes. The last value stays until the next has come, so
 * nothing flickers. It is undefined at first.
 */
export function useStored<Value>(source: Source, read: () => Promise<Value>): Value | undefined {
    const attempt = useAttempt();
    const [value, setValue] = useState<Value>();
    useEffect(() => {
        let isCurrent = true;
        const refresh = (): unknown => attempt(() => read().then(fresh => isCurrent && setValue(fresh)));
        const stop = source.events.on('changed', refresh);
        refresh();
        return () => {
            isCurrent = false;
            stop();
        };
    }, [source, read, attempt]);
    return value;
}

/** The same for a list of any length, which is read only as far as the user scrolls. */
export function useStoredList<Item>(source: Source, read: (stretch: Stretch) => Promise<Item[]>): StoredList<Item> {
    const [state, setState] = useState<Omit<StoredList<Item>, 'readMore'>>({ items: undefined, hasFailed: false });
    const readMore = useRef(() => {});

    useEffect(() => {
        let items: Item[] = [];
        let wanted = STRETCH;
        let latestRun = 0;

        async function fill(): Promise<void> {
            const run = ++latestRun;
            let next: Item[] | null;
            do {
                next = await read({ offset: items.length, limit: STRETCH }).catch(() => null);
                if (run !== latestRun) {
                    return;
                }
                items = items.concat(next ?? []);
            } while (next?.length === STRETCH && items.length < wanted);
            setState({ items, hasFailed: next === null });
        }

        readMore.current = () => {
            if (items.length % STRETCH === 0) {
                wanted = Math.max(wanted, items.length + STRETCH);
                void fill();
            }
        };
        const stop = source.events.on('changed', () => {
            items = [];
            void fill();
        });
        void fill();
        return () => {
            latestRun++;
            stop();
        };
    }, [source, read]);

    return { ...state, readMore: () => readMore.current() };
}
