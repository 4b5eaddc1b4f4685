import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, Touchable } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';

interface KeypadProps {
    disabled: boolean;
    canSubmit: boolean;
    onDigit(digit: string): void;
    onErase(): void;
    onSubmit(): unknown;
}

const FULL_ROWS = ['123', '456', '789'];

/** Digits of our own, so that no keyboard app sees the PIN. */
export function Keypad({ disabled, canSubmit, onDigit, onErase, onSubmit }: KeypadProps): ReactElement {
    const { t } = useTranslation();
    const { card, border } = useTheme();

    function renderDigit(digit: string): ReactElement {
        return (
            <Touchable
                key={digit}
                label={digit}
                disabled={disabled}
                onPress={() => onDigit(digit)}
                style={[styles.key, styles.digit, { backgroundColor: card, borderColor: border }]}>
                <Text size="title" weight="medium" face="digits">
                    {digit}
                </Text>
            </Touchable>
        );
    }

    return (
        <View style={styles.rows}>
            {FULL_ROWS.map(row => (
                <View key={row} style={styles.row}>
                    {Array.from(row, renderDigit)}
                </View>
            ))}
            <View style={styles.row}>
                <IconButton
                    kind="plain"
                    icon="backspace"
                    size={24}
                    label={t('lock.erase')}
                    disabled={disabled}
                    onPress={onErase}
                    style={styles.key}
                />
                {renderDigit('0')}
                <IconButton
                    kind="filled"
                    icon="check"
                    size={24}
                    label={t('lock.submit')}
                    disabled={!canSubmit}
                    onPress={onSubmit}
                    style={styles.key}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { gap: SPACE.small },
    row: { flexDirection: 'row', gap: SPACE.small },
    key: { flex: 1, minHeight: 60, borderWidth: 1, borderColor: 'transparent', borderRadius: RADIUS.card },
    digit: { alignItems: 'center', justifyContent: 'center' },
});
