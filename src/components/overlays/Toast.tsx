import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { CONTENT_WIDTH, DURATION, PAGE_MARGIN, SPACE } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';
import { useIsSheetOpen } from './SheetWatch';

interface ToastProps {
    text: string;
    action?: { label: string; onPress(): unknown };
}

const CLEAR_OF_TOOLBAR = 68;

/** A passing message at the foot of the screen, or at its head while it would cover a sheet's controls. */
export function Toast({ text, action }: ToastProps): ReactElement {
    const { top, bottom } = useSafeAreaInsets();
    const edge = useIsSheetOpen() ? { top: top + SPACE.tight } : { bottom: bottom + CLEAR_OF_TOOLBAR };
    useEffect(() => {
        // VoiceOver has no live regions.
        if (Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
        }
    }, [text]);
    return (
        <Animated.View entering={FadeIn.duration(DURATION.change)} style={[styles.place, edge]}>
            <Card role="alert" aria-live="polite" style={[styles.toast, { backgroundColor: useTheme().raised }]}>
                <Text style={styles.text}>{text}</Text>
                {action && <Button kind="plain" {...action} />}
            </Card>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    place: { position: 'absolute', left: PAGE_MARGIN, right: PAGE_MARGIN, alignItems: 'center' },
    toast: { width: '100%', maxWidth: CONTENT_WIDTH - 2 * PAGE_MARGIN, flexDirection: 'row', alignItems: 'center' },
    text: { flex: 1, minWidth: 0, paddingHorizontal: SPACE.medium, paddingVertical: 14 },
});
