import { useEffect, useState } from 'react';
import { useEnvironment } from '../../../hooks/useEnvironment';

/** A script's saved values, as keys and JSON, kept up to date while it runs. */
export function useStoredValues(scriptId: string): [string, string][] {
    const { values } = useEnvironment().runtime.userscripts;
    const [store] = useState(() => values.of(scriptId, false));
    const [entries, setEntries] = useState(() => Array.from(store.entries));
    useEffect(
        () => values.events.on('changed', changed => changed === store && setEntries(Array.from(store.entries))),
        [store, values],
    );
    return entries;
}
