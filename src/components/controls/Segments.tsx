import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
    label: string;
    options: readonly Value[];
    value: Value;
    labelOf(option: Value): string;
    onChange(option: Value): unknown;
}

/** A choice among a few options, all in view. */
export function Segments<Value extends string>({
    label,
    options,
    value,
    labelOf,
    onChange,
}: SegmentsProps<Value>): ReactElement {
    const theme = useTheme();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: theme.raised }]}>
            {options.map(option => (
                <Touchable
                    key={option}
                    role="radio"
                    label={labelOf(option)}
                    aria-checked={option === value}
                    onPress={() => onChange(option)}
                    style={[
                        styles.option,
                        { borderColor: theme.raised },
                        option === value && { backgroundColor: theme.card },
                    ]}>
                    <Text size="small" weight="medium" tone={option === value ? 'text' : 'muted'} centered>
                        {labelOf(option)}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', borderRadius: RADIUS.control },
    option: {
        flex: 1,
        justifyContent: 'center',
        paddingHorizontal: SPACE.tight,
        borderWidth: 3,
        borderRadius: RADIUS.control,
    },
});
