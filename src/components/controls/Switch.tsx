import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { DeviceContext } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { useProvided } from '../../context/useProvided';
import { DURATION } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface SwitchProps {
    label: string;
    value: boolean;
    onChange(value: boolean): unknown;
    disabled?: boolean;
}

const TRAVEL = 18;

/** An on-off switch that looks the same on both platforms, and ticks. */
export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
    const theme = useTheme();
    const device = useProvided(DeviceContext);
    const sliding = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: DURATION.change }) }],
    }));

    function toggle(): void {
        device.tick();
        onChange(!value);
    }

    return (
        <Touchable
            role="switch"
            label={label}
            aria-checked={value}
            disabled={disabled}
            onPress={toggle}
            style={styles.target}>
            <View style={[styles.track, { backgroundColor: value ? theme.accent : `${theme.muted}59` }]}>
                <Animated.View style={[styles.thumb, sliding]} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center' },
    track: { width: 44, padding: 3, borderRadius: 13 },
    thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: '#FFFFFF' },
});
