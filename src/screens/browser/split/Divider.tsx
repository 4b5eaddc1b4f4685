import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../../context/ThemeContext';
import { TOUCH_SIZE } from '../../../theme/tokens';
import { DIVIDER_SIZE } from './frames';
import type { Room } from './useRoom';

interface DividerProps {
    room: Room;
    /** The first pane's part of the room. */
    share: number;
    onChange(share: number): void;
}

const LEAST_SHARE = 0.2;
const MOST_SHARE = 0.8;
const STEPS: Record<string, number> = { increment: 0.1, decrement: -0.1 };
const READER_ACTIONS = Object.keys(STEPS).map(name => ({ name }));

/** The bar between the panes. They follow when it is let go, so two pages are not laid out anew on every frame. */
export function Divider({ room: { width, height, isLandscape }, share, onChange }: DividerProps): ReactElement {
    const { t } = useTranslation();
    const theme = useTheme();
    const length = isLandscape ? width : height;
    const place = useSharedValue(share);
    useEffect(() => place.set(share), [place, share]);

    const drag = usePanGesture({
        minDistance: 1,
        onUpdate: ({ translationX, translationY }) => {
            'worklet';
            place.set(clamp(share + (isLandscape ? translationX : translationY) / length, LEAST_SHARE, MOST_SHARE));
        },
        onDeactivate: () => {
            'worklet';
            scheduleOnRN(onChange, place.get());
        },
    });
    const following = useAnimatedStyle(() => {
        const offset = place.get() * length - TOUCH_SIZE / 2;
        return { transform: [{ translateX: isLandscape ? offset : 0 }, { translateY: isLandscape ? 0 : offset }] };
    });

    const shape = isLandscape ? upright : level;
    return (
        <Animated.View style={[styles.strip, styles.centred, shape.strip, following]}>
            <View style={[styles.bar, shape.bar, { backgroundColor: theme.border }]} />
            <GestureDetector gesture={drag}>
                <View
                    accessible
                    role="slider"
                    aria-label={t('tabs.split.divider')}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={Math.round(share * 100)}
                    accessibilityActions={READER_ACTIONS}
                    onAccessibilityAction={({ nativeEvent }) =>
                        onChange(clamp(share + STEPS[nativeEvent.actionName], LEAST_SHARE, MOST_SHARE))
                    }
                    style={[styles.centred, shape.target]}>
                    <View style={[styles.grip, shape.grip, { backgroundColor: theme.muted }]} />
                </View>
            </GestureDetector>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    strip: { position: 'absolute', top: 0, left: 0, pointerEvents: 'box-none' },
    centred: { alignItems: 'center', justifyContent: 'center' },
    bar: { position: 'absolute' },
    grip: { borderRadius: 2 },
});

const level = StyleSheet.create({
    strip: { width: '100%', height: TOUCH_SIZE },
    bar: { width: '100%', height: DIVIDER_SIZE },
    target: { width: 2 * TOUCH_SIZE, height: TOUCH_SIZE },
    grip: { width: 36, height: 4 },
});

const upright = StyleSheet.create({
    strip: { height: '100%', width: TOUCH_SIZE },
    bar: { height: '100%', width: DIVIDER_SIZE },
    target: { height: 2 * TOUCH_SIZE, width: TOUCH_SIZE },
    grip: { height: 36, width: 4 },
});
