import type { ReactElement } from 'react';
import { ConditionBox } from './ConditionBox';
import { Group, type PanelProps } from './Group';

/** What downloads depend on besides the network, and the notification that keeps them going. */
export function PowerGroup({ phone }: PanelProps): ReactElement {
    const { battery, notification } = phone.now;
    return (
        <Group title="Battery and storage">
            <label>
                <input
                    type="range"
                    aria-label="Battery"
                    value={battery.percent ?? 0}
                    onChange={event => phone.set({ battery: { ...battery, percent: event.target.valueAsNumber } })}
                />
                {battery.percent}%
            </label>
            <label>
                <input
                    type="checkbox"
                    checked={battery.isPluggedIn}
                    onChange={event => phone.set({ battery: { ...battery, isPluggedIn: event.target.checked } })}
                />
                charging
            </label>
            <ConditionBox phone={phone} condition="isNearlyFull" label="storage nearly full" />
            <p aria-label="Notification">{notification}</p>
        </Group>
    );
}
