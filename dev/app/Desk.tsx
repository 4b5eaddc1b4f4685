import { type ReactElement, useMemo, useSyncExternalStore } from 'react';
import { App } from '../../App';
import { Panel } from './panel/Panel';
import type { PanelProps } from './panel/Group';

/** The phone, and the panel beside it. */
export function Desk({ app, phone }: PanelProps): ReactElement {
    const { isRotated, inForeground, isConnected, isHiddenFromSwitcher } = useSyncExternalStore(
        listener => phone.conditions.watch(listener),
        () => phone.now,
    );
    const screen = useMemo(() => <App app={app} />, [app]);
    return (
        <>
            <main className={isRotated ? 'phone rotated' : 'phone'}>
                {screen}
                {!inForeground && (
                    <div
                        className={isHiddenFromSwitcher ? 'phone-cover blank' : 'phone-cover'}
                        onClick={() => phone.set({ inForeground: true })}>
                        The app is in the background. Click to return to it.
                        {isHiddenFromSwitcher && <p>The app switcher has no picture of it.</p>}
                    </div>
                )}
                {!isConnected && (
                    <div className="phone-cover">
                        This device has stopped, or is open in another window. Reload to start it here.
                    </div>
                )}
            </main>
            <Panel app={app} phone={phone} />
        </>
    );
}
