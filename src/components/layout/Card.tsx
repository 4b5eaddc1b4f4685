import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';

interface CardProps extends ViewProps {
    padded?: boolean;
}

/** A bordered surface. */
export function Card({ padded, style, ...rest }: CardProps): ReactElement {
    const { card, border } = useTheme();
    return (
        <View
            {...rest}
            style={[styles.card, padded && styles.padded, { backgroundColor: card, borderColor: border }, style]}
        />
    );
}

const styles = StyleSheet.create({
    card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
    padded: { padding: SPACE.medium, gap: SPACE.medium },
});
