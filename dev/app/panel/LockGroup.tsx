import type { ReactElement } from 'react';
import type { Conditions } from '../phone';
import { Group, type PanelProps } from './Group';

const TEST_PIN = '2468';
const ANSWERS = { sensor: 'Touch the reader', screenLock: 'Pass the screen lock' };

/** The phone's own lock and fingerprint reader, and a quick way to try the app's lock. */
export function LockGroup({ app, phone }: PanelProps): ReactElement {
    const { guard, ownerQuestion } = phone.now;

    async function lockWithTestPin(): Promise<void> {
        if (!app.runtime.settings.value.lockEnabled) {
            await app.runtime.lock.setPin(TEST_PIN);
        }
        location.reload();
    }

    function reboot(): void {
        phone.set({ bootedAt: Date.now() + phone.now.skippedMs });
        location.reload();
    }

    return (
        <Group title="Locks">
            <select
                aria-label="The phone’s lock"
                value={guard}
                onChange={event => phone.set({ guard: event.target.value as Conditions['guard'] })}>
                <option value="fingerprint">Screen lock and fingerprint</option>
                <option value="screenLock">Screen lock only</option>
                <option value="none">No screen lock</option>
            </select>
            {ownerQuestion && (
                <>
                    <p>The system asks: {ownerQuestion.title}</p>
                    <button onClick={() => phone.events.emit('ownerAnswered', true)}>
                        {ANSWERS[ownerQuestion.by]}
                    </button>
                    <button onClick={() => phone.events.emit('ownerAnswered', false)}>Refuse</button>
                </>
            )}
            <button onClick={lockWithTestPin}>Lock the app</button>
            <button onClick={reboot}>Reboot</button>
            <p>Unless you have set your own, the PIN is {TEST_PIN}.</p>
        </Group>
    );
}
