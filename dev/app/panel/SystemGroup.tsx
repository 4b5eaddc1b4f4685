import { type ReactElement, useState } from 'react';
import type { SystemPermission } from '../../../src/services/permissions';
import { Group, type PanelProps } from './Group';

const PERMISSIONS: SystemPermission[] = ['camera', 'microphone', 'location'];
const HANDOVERS = ['link', 'text', 'search'] as const;

/** The operating system: what it permits, what other apps send, and what it was asked to show. */
export function SystemGroup({ phone }: PanelProps): ReactElement {
    const { deniedPermissions: denied, systemShows, clipboard, keyboardLearns } = phone.now;
    const [text, setText] = useState('');

    function permit(name: SystemPermission, isGranted: boolean): void {
        phone.set({ deniedPermissions: isGranted ? denied.filter(other => other !== name) : [...denied, name] });
    }

    return (
        <>
            <Group title="The system permits">
                {PERMISSIONS.map(name => (
                    <label key={name}>
                        <input
                            type="checkbox"
                            checked={!denied.includes(name)}
                            onChange={event => permit(name, event.target.checked)}
                        />
                        {name}
                    </label>
                ))}
            </Group>
            <Group title="Other apps">
                <input
                    aria-label="From another app"
                    size={30}
                    value={text}
                    onChange={event => setText(event.target.value)}
                />
                {HANDOVERS.map(kind => (
                    <button key={kind} onClick={() => phone.events.emit('handover', { kind, text })}>
                        Send {kind}
                    </button>
                ))}
                <textarea
                    aria-label="Clipboard"
                    placeholder="Clipboard"
                    rows={1}
                    cols={28}
                    value={clipboard}
                    onChange={event => phone.set({ clipboard: event.target.value })}
                />
                {!keyboardLearns && <p>The keyboard is not learning.</p>}
                <p role="status">{systemShows && `The system shows: ${systemShows}`}</p>
            </Group>
        </>
    );
}
