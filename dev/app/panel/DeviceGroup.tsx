import type { ReactElement } from 'react';
import type { Connection } from '../../../src/services/network';
import { Group, type PanelProps } from './Group';

/** The phone's buttons, and its network. */
export function DeviceGroup({ phone }: PanelProps): ReactElement {
    const { connection, inForeground, isRotated } = phone.now;
    return (
        <Group title={`Device ${phone.number}`}>
            <button onClick={() => phone.pressBack()}>System Back</button>
            <button onClick={() => phone.set({ isRotated: !isRotated })}>Rotate</button>
            <select
                aria-label="Network"
                value={connection}
                onChange={event => phone.set({ connection: event.target.value as Connection })}>
                <option value="unmetered">Wi-Fi</option>
                <option value="metered">Cellular</option>
                <option value="offline">Offline</option>
            </select>
            <button onClick={() => phone.set({ inForeground: !inForeground })}>
                {inForeground ? 'Leave the app' : 'Return to the app'}
            </button>
            <button onClick={() => location.reload()}>Kill and restart</button>
            <button onClick={() => open(`?device=${phone.number + 1}`, '_blank', 'noopener')}>Another device</button>
        </Group>
    );
}
