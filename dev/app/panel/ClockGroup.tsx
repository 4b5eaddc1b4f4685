import type { ReactElement } from 'react';
import { Group, type PanelProps } from './Group';

const HOUR = 3_600_000;
const SKIPS = { '30 s': 30_000, '2 min': 120_000, '1 day': 24 * HOUR };

/** Lets time pass, or sets the wall clock wrong as a user could. */
export function ClockGroup({ phone }: PanelProps): ReactElement {
    const { skippedMs, clockErrorMs } = phone.now;
    return (
        <Group title="Clock">
            {Object.entries(SKIPS).map(([name, span]) => (
                <button key={name} onClick={() => phone.set({ skippedMs: skippedMs + span })}>
                    Skip {name}
                </button>
            ))}
            <button onClick={() => phone.set({ clockErrorMs: clockErrorMs - HOUR })}>Set 1 h earlier</button>
            <button onClick={() => phone.set({ clockErrorMs: clockErrorMs + HOUR })}>Set 1 h later</button>
        </Group>
    );
}
