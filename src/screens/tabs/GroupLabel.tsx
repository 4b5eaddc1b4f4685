import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import type { Accent } from '../../core/settings';
import { accentColor } from '../../theme/palette';

interface GroupLabelProps {
    text: string;
    color?: Accent;
}

/** A group's name, behind a dot of its colour. */
export function GroupLabel({ text, color }: GroupLabelProps): ReactElement {
    const { scheme } = useTheme();
    return (
        <View style={styles.label}>
            {color && <View style={[styles.dot, { backgroundColor: accentColor(color, scheme) }]} />}
            <Text
                role="heading"
                size="caption"
                weight="bold"
                tone="muted"
                numberOfLines={1}
                ellipsizeMode="middle"
                style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: 9, height: 9, borderRadius: 5 },
    text: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.8 },
});
