import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { useEnvironment } from '../../hooks/useEnvironment';
import { DURATION } from '../../theme/tokens';

interface PullIndicatorProps {
    tabId: string;
}

const SIZE = 40;
const TRAVEL = 64;

/** Comes down over a page that is being pulled, and is ringed once letting go will reload it. It never re-renders. */
export function PullIndicator({ tabId }: PullIndicatorProps): ReactElement {
    const { card, border, accent } = useTheme();
    const { gestures } = useEnvironment().runtime.pageTools;
    const pull = useSharedValue(0);
    const following = useAnimatedStyle(() => ({
        opacity: Math.min(1, pull.get() * 2),
        borderColor: pull.get() === 1 ? accent : border,
        transform: [{ translateY: pull.get() * TRAVEL }, { rotate: `${pull.get() * 360}deg` }],
    }));

    useEffect(
        () =>
            gestures.events.on('pulled', (id, progress) => {
                if (id === tabId) {
                    pull.set(withTiming(progress, { duration: DURATION.press }));
                }
            }),
        [gestures, pull, tabId],
    );

    return (
        <Animated.View aria-hidden style={[styles.disc, { backgroundColor: card }, following]}>
            <Icon name="reload" tone="accent" />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    disc: {
        position: 'absolute',
        top: -SIZE,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        width: SIZE,
        height: SIZE,
        borderWidth: 1.5,
        borderRadius: SIZE / 2,
        pointerEvents: 'none',
    },
});
