import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceContext } from '../../context/DeviceContext';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import type { Shell } from '../../services/shell';
import { LockScreen } from './LockScreen';

interface LockGateProps {
    children: ReactNode;
}

const CONTENT_ID = 'behind-the-lock';

/** Puts its children out of sight and reach while the app is locked. They stay mounted, so that pages live on. */
export function LockGate({ children }: LockGateProps): ReactElement {
    const { runtime, services } = useEnvironment();
    const { curtain, shell } = services;
    const phase = useAppSelector(state => state.lock);
    const isOpen = phase === 'open';
    const isLocked = phase === 'locked';

    // After a launch no page loads, or makes a sound, before its owner is there.
    const [hasOpened, setOpened] = useState(isOpen);
    if (isOpen && !hasOpened) {
        setOpened(true);
    }

    // A dialog that a page opens behind the lock would otherwise be the first to hear Back.
    const device = useMemo(
        (): Shell => ({ ...shell, onBack: listener => shell.onBack(() => runtime.lock.isOpen && listener()) }),
        [runtime, shell],
    );

    useEffect(() => {
        curtain.setSealed(CONTENT_ID, isLocked);
    }, [curtain, isLocked]);

    return (
        <>
            <View
                id={CONTENT_ID}
                collapsable={false}
                aria-hidden={!isOpen}
                style={[styles.content, !isOpen && styles.hidden]}>
                <DeviceContext value={device}>{hasOpened && children}</DeviceContext>
            </View>
            {isLocked && <LockScreen />}
        </>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
    hidden: { opacity: 0, pointerEvents: 'none' },
});
