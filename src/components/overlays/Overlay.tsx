import { PortalProvider, usePortal } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode, useEffect, useId, useLayoutEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSystemBack } from '../../context/DeviceContext';
import { ThemeContext, useTheme } from '../../context/ThemeContext';
import { useProvided } from '../../context/useProvided';

interface OverlayProps {
    label: string;
    onClose(): void;
    children: ReactNode;
}

const CountContext = createContext<((change: number) => void) | null>(null);

/** The library's own Portal passes a change on only after the frame, and a field in it then drops what is typed fast. */
function Portal({ children }: Pick<OverlayProps, 'children'>): null {
    const name = useId();
    const { updatePortal, removePortal } = usePortal();
    useLayoutEffect(() => updatePortal(name, children), [updatePortal, name, children]);
    useLayoutEffect(() => () => removePortal(name), [removePortal, name]);
    return null;
}

/** Draws overlays above its children. They stay in the app's own window, unlike a Modal, so the lock can cover them. */
export function OverlayHost({ children }: Pick<OverlayProps, 'children'>): ReactElement {
    const [open, count] = useReducer((sum: number, change: number) => sum + change, 0);
    return (
        <CountContext value={count}>
            <PortalProvider>
                <View style={styles.beneath} aria-hidden={open > 0} collapsable={false}>
                    {children}
                </View>
            </PortalProvider>
        </CountContext>
    );
}

/** The base of sheets and dialogs. While it is mounted it takes Back, and a screen reader cannot leave it. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
    const count = useProvided(CountContext);
    useEffect(() => {
        count(1);
        return () => count(-1);
    }, [count]);
    useSystemBack(() => {
        onClose();
        return true;
    });
    return (
        <Portal>
            <View
                role="dialog"
                aria-modal
                aria-label={label}
                onAccessibilityEscape={onClose}
                style={StyleSheet.absoluteFill}>
                {/* A portal's content is rendered at the host, where its own screen's theme would not reach it. */}
                <ThemeContext value={useTheme()}>{children}</ThemeContext>
            </View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    beneath: { flex: 1 },
});
