import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../context/ThemeContext';
import { tint } from '../../theme/palette';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

export interface ButtonProps {
    label: string;
    onPress(): unknown;
    kind?: keyof typeof TONES;
    icon?: IconName;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

const TONES = { filled: 'onAccent', outlined: 'text', plain: 'accent', destructive: 'danger' } as const;

/** A labelled action. While a promise that it returned is pending, it spins and takes no second tap. */
export function Button({ label, onPress, kind = 'filled', icon, disabled, style }: ButtonProps): ReactElement {
    const theme = useTheme();
    const { press, isBusy } = useSinglePress(onPress);
    const tone = TONES[kind];
    const ground = {
        filled: { backgroundColor: theme.accent },
        outlined: { backgroundColor: theme.card, borderColor: theme.border },
        plain: null,
        destructive: { backgroundColor: tint(theme.danger) },
    }[kind];
    return (
        <Touchable
            label={label}
            onPress={press}
            disabled={disabled}
            aria-busy={isBusy}
            style={[styles.button, ground, style]}>
            {isBusy ? (
                <ActivityIndicator color={theme[tone]} aria-hidden />
            ) : (
                icon && <Icon name={icon} size={18} tone={tone} />
            )}
            <Text weight="medium" tone={tone} centered style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: SPACE.large,
        borderRadius: RADIUS.control,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    label: { flexShrink: 1 },
});
