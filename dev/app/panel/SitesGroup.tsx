import type { ReactElement } from 'react';
import { DEFAULTS } from '../../../src/constants/defaults';
import { browserWanted } from '../../../src/store/overlay/slice';
import { openUrl } from '../../../src/store/pages/thunks';
import { DEMO_SITES, TEST_LOGINS } from '../../sites/directory';
import { Group, type PanelProps } from './Group';

/** The demo sites with their logins, and the way out to the real web. */
export function SitesGroup({ app: { store, runtime } }: PanelProps): ReactElement {
    function open(url: string): void {
        store.dispatch(browserWanted());
        void store.dispatch(openUrl(url));
    }

    async function switchToRealWeb(): Promise<void> {
        await runtime.settings.change({ searchTemplate: DEFAULTS.settings.searchTemplate });
        for (const list of runtime.lists.all.value) {
            if (DEFAULTS.lists.some(({ sourceUrl }) => sourceUrl === list.sourceUrl)) {
                await runtime.lists.setEnabled(list.id, true);
            }
        }
    }

    return (
        <>
            <Group title="Demo sites">
                {Object.entries(DEMO_SITES).map(([name, url]) => (
                    <button key={name} onClick={() => open(url)}>
                        {name}
                    </button>
                ))}
                <p>Open the first, then tap the shield in the address bar to see its ads come back.</p>
                <button onClick={switchToRealWeb}>Use the real web</button>
            </Group>
            <Group title="Test logins">
                {Object.entries(TEST_LOGINS).map(([name, login]) => (
                    <p key={name}>
                        {name}: <code>{Object.values(login).join(' / ')}</code>
                    </p>
                ))}
            </Group>
        </>
    );
}
