import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Icon } from '../display/Icon';
import { Card } from '../layout/Card';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
    label: string;
    value: string;
    onChange(text: string): void;
}

/** Narrows the list below it. */
export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Card style={styles.field}>
            <Icon name="search" size={18} tone="muted" />
            <Input
                label={label}
                placeholder={label}
                value={value}
                onChangeText={onChange}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
            />
            {value !== '' && (
                <IconButton
                    kind="plain"
                    icon="close"
                    tone="muted"
                    size={18}
                    label={t('common.clearSearch')}
                    onPress={() => onChange('')}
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
