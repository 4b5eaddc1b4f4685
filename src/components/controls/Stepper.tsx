import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../display/Text';
import { IconButton } from './IconButton';

interface StepperProps {
    label: string;
    value: number;
    least: number;
    most: number;
    step?: number;
    /** The value as it is shown. */
    text?: string;
    onChange(value: number): unknown;
}

/** A small whole number between two buttons. */
export function Stepper({
    label: name,
    value,
    least,
    most,
    step = 1,
    text = String(value),
    onChange,
}: StepperProps): ReactElement {
    const { t } = useTranslation();

    function move(by: number): void {
        onChange(Math.min(most, Math.max(least, value + by)));
    }

    return (
        <View style={styles.stepper}>
            <IconButton
                icon="remove"
                label={t('common.lower', { name })}
                disabled={value <= least}
                onPress={() => move(-step)}
            />
            <Text weight="medium" face="digits" centered aria-live="polite" style={styles.value}>
                {text}
            </Text>
            <IconButton
                icon="add"
                label={t('common.raise', { name })}
                disabled={value >= most}
                onPress={() => move(step)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    value: { minWidth: 48 },
});
