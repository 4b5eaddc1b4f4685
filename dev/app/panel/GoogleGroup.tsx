import type { ReactElement } from 'react';
import { GOOGLE_ACCOUNT } from '../../sites/drive/account';
import { askAccount } from '../standIns/google';
import { Group, type PanelProps } from './Group';

const ACTIONS = { revoke: 'Withdraw access', wipe: 'Wipe the app folder', fill: 'Fill Drive', free: 'Make room' };

/** The test account that all simulated phones sign in to, and what its owner could do on Google's own pages. */
export function GoogleGroup({ app }: PanelProps): ReactElement {
    return (
        <Group title="Google account">
            {Object.entries(ACTIONS).map(([action, label]) => (
                <button key={action} onClick={() => askAccount(app.services.http, action)}>
                    {label}
                </button>
            ))}
            <p>
                Sync signs in as <code>{GOOGLE_ACCOUNT}</code>, with no password.
            </p>
        </Group>
    );
}
