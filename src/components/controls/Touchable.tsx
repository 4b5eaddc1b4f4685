import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATION, TOUCH_SIZE } from '../../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
    /** What a screen reader says. No control goes without. */
    label: string;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: labelled, large enough for a thumb, and sinking when pressed. */
export function Touchable({ label, style, role = 'button', disabled, ...rest }: TouchableProps): ReactElement {
    const depth = useSharedValue(0);
    const sinking = useAnimatedStyle(() => ({
        opacity: disabled ? 0.4 : 1 - depth.get() * 0.3,
        transform: [{ scale: 1 - depth.get() * 0.02 }],
    }));
    return (
        <AnimatedPressable
            {...rest}
            role={role}
            aria-label={label}
            disabled={disabled}
            onPressIn={() => depth.set(withTiming(1, { duration: DURATION.press }))}
            onPressOut={() => depth.set(withTiming(0, { duration: DURATION.change }))}
            style={[styles.target, style, sinking]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
});
