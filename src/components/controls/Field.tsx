import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../theme/tokens';
import { Text } from '../display/Text';
import { Input, type InputProps } from './Input';

interface FieldProps extends Omit<InputProps, 'onFocus' | 'onBlur'> {
    error?: string | null;
}

/** A form's text field, with its label above and its error below. */
export function Field({ error, style, ...input }: FieldProps): ReactElement {
    const theme = useTheme();
    const [isFocused, setFocused] = useState(false);
    const borderColor = error ? theme.danger : theme[isFocused ? 'accent' : 'border'];
    return (
        <View style={styles.field}>
            <Text size="small" tone="muted" aria-hidden>
                {input.label}
            </Text>
            <Input
                {...input}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                style={[
                    styles.box,
                    input.multiline && styles.lines,
                    { borderColor, backgroundColor: theme.card },
                    style,
                ]}
            />
            {error ? (
                <Text size="small" tone="danger" role="alert">
                    {error}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    box: { minHeight: 48, paddingHorizontal: 12, borderWidth: 1, borderRadius: RADIUS.control },
    lines: { minHeight: 120, paddingVertical: 12, textAlignVertical: 'top' },
});
