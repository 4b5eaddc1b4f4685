import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/palette';
import { RADIUS } from '../../theme/tokens';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress(): unknown;
    kind?: 'outlined' | 'filled' | 'plain';
    tone?: Tone;
    size?: number;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** A square button with an icon for its face. */
export function IconButton(props: IconButtonProps): ReactElement {
    const {
        icon,
        onPress,
        kind = 'outlined',
        tone = kind === 'filled' ? 'onAccent' : 'text',
        size,
        style,
        ...rest
    } = props;
    const theme = useTheme();
    const { press, isBusy } = useSinglePress(onPress);
    const ground = {
        outlined: { backgroundColor: theme.card, borderColor: theme.border, borderWidth: 1 },
        filled: { backgroundColor: theme.accent },
        plain: null,
    }[kind];
    return (
        <Touchable {...rest} onPress={press} aria-busy={isBusy} style={[styles.button, ground, style]}>
            {isBusy && kind !== 'plain' ? (
                <ActivityIndicator color={theme[tone]} aria-hidden />
            ) : (
                <Icon name={icon} tone={tone} size={size} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
