import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useId, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../../context/ThemeContext';
import { useProvided } from '../../../context/useProvided';
import type { Tab } from '../../../core/tabs/tab';
import { tint } from '../../../theme/palette';
import { RADIUS } from '../../../theme/tokens';
import { DraggingContext } from './context';

interface DropZoneProps {
    onDrop(tab: Tab): void;
    isOnTop?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Takes a dragged tab, and lights up while one is over it. */
export function DropZone({ onDrop, isOnTop = false, style, children }: DropZoneProps): ReactElement {
    const id = useId();
    const view = useRef<View>(null);
    const { accent } = useTheme();
    const { zones, hovered } = useProvided(DraggingContext);
    const take = useEffectEvent(onDrop);

    useEffect(() => {
        zones.set(id, { view: view.current as View, isOnTop, onDrop: tab => take(tab) });
        return () => {
            zones.delete(id);
        };
    }, [zones, id, isOnTop]);

    const lit = useAnimatedStyle(() => ({ opacity: hovered.get() === id ? 1 : 0 }));
    return (
        <View ref={view} collapsable={false} style={style}>
            {children}
            <Animated.View
                style={[
                    StyleSheet.absoluteFill,
                    styles.light,
                    { borderColor: accent, backgroundColor: tint(accent) },
                    lit,
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    light: { borderWidth: 2, borderRadius: RADIUS.card, pointerEvents: 'none' },
});
