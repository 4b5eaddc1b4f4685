import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { DURATION } from '../../theme/tokens';

interface ScrimProps {
    onPress?(): void;
}

/** Dims what lies behind an overlay. */
export function Scrim({ onPress }: ScrimProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Animated.View
            entering={FadeIn.duration(DURATION.change)}
            style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().scrim }]}>
            {onPress && (
                <Pressable
                    role="button"
                    aria-label={t('common.close')}
                    onPress={onPress}
                    style={StyleSheet.absoluteFill}
                />
            )}
        </Animated.View>
    );
}
