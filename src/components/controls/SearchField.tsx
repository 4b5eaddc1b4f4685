import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Icon } from '../display/Icon';
import { Card } from '../layout/Card';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'> {
    value: string;
    icon?: IconName;
    /** For a field whose cross does more than empty it. */
    clear?: { label: string; onPress(): unknown };
    onChange(text: string): void;
}

/** Narrows the list below it. */
export function SearchField({ icon = 'search', clear, onChange, ...input }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const theme = useTheme();
    const [isFocused, setFocused] = useState(false);
    return (
        <Card style={[styles.field, isFocused && { borderColor: theme.accent }]}>
            <Icon name={icon} size={18} tone="muted" />
            <Input
                placeholder={input.label}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                {...input}
                onChangeText={onChange}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                style={styles.input}
            />
            {input.value !== '' && (
                <IconButton
                    kind="plain"
                    icon="close"
                    tone="muted"
                    size={18}
                    label={t('common.clearSearch')}
                    onPress={() => onChange('')}
                    {...clear}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.small,
        paddingStart: 12,
        borderRadius: RADIUS.control,
    },
    input: { flex: 1 },
});
