import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectPage } from '../../store/pages/selectors';
import { DURATION } from '../../theme/tokens';

function Line({ progress }: { progress: number }): ReactElement {
    const { t } = useTranslation();
    const growing = useAnimatedStyle(() => ({
        transform: [{ scaleX: withTiming(progress, { duration: DURATION.change }) }],
    }));
    return (
        <Animated.View
            role="progressbar"
            aria-label={t('browser.loading')}
            aria-valuenow={Math.round(progress * 100)}
            style={[styles.line, { backgroundColor: useTheme().accent }, growing]}
        />
    );
}

/** The line under the address bar. It alone follows a page's progress, so that nothing else renders for it. */
export function LoadProgress(): ReactElement | null {
    const progress = useAppSelector(state => selectPage(state).progress);
    return progress < 1 ? <Line progress={progress} /> : null;
}

const styles = StyleSheet.create({
    line: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2, transformOrigin: 'left' },
});
