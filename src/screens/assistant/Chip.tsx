import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../context/ThemeContext';
import { tint } from '../../theme/palette';
import { RADIUS, SPACE } from '../../theme/tokens';

interface ChipProps {
    text: string;
    /** For a screen reader, where the text does not say enough. */
    label?: string;
    icon?: IconName;
    endIcon?: IconName;
    isOn?: boolean;
    onPress(): unknown;
}

/** A small button. Its target is taller than its face. */
export function Chip({ text, label = text, icon, endIcon, isOn, onPress }: ChipProps): ReactElement {
    const { accent, card, border } = useTheme();
    const tone = isOn ? 'accent' : 'text';
    const ground = isOn ? { backgroundColor: tint(accent) } : { backgroundColor: card, borderColor: border };
    const renderIcon = (name: IconName): ReactElement => (
        <View>
            <Icon name={name} size={15} tone={tone} />
        </View>
    );
    return (
        <Touchable label={label} onPress={onPress} style={styles.target}>
            <View style={[styles.face, ground]}>
                {icon && renderIcon(icon)}
                <Text size="small" weight="medium" tone={tone} numberOfLines={1} style={styles.text}>
                    {text}
                </Text>
                {endIcon && renderIcon(endIcon)}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    // Chips shrink in proportion to their width, so an unbounded one would crush its neighbour.
    target: { minWidth: 88, maxWidth: 200, flexShrink: 1, justifyContent: 'center' },
    face: {
        minHeight: 34,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: SPACE.small,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: RADIUS.control,
    },
    text: { flexGrow: 1, flexShrink: 1 },
});
