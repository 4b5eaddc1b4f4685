import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { tint, type Tone } from '../../theme/palette';
import { RADIUS } from '../../theme/tokens';
import { Text } from './Text';

interface BadgeProps {
    text: string;
    tone?: Tone;
}

/** A count or a one-word state. */
export function Badge({ text, tone = 'accent' }: BadgeProps): ReactElement {
    return (
        <View style={[styles.badge, { backgroundColor: tint(useTheme()[tone]) }]}>
            <Text size="caption" weight="bold" face="digits" tone={tone} style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADIUS.badge },
    text: { textTransform: 'uppercase', letterSpacing: 0.4 },
});
