import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { type Accent, ACCENTS } from '../../core/settings';
import { accentColor } from '../../theme/palette';

interface AccentPickerProps {
    label: string;
    value: Accent;
    onChange(accent: Accent): unknown;
}

/** A choice among the six colours. */
export function AccentPicker({ label, value, onChange }: AccentPickerProps): ReactElement {
    const { t } = useTranslation();
    const { scheme } = useTheme();
    return (
        <View role="radiogroup" aria-label={label} style={styles.accents}>
            {ACCENTS.map(accent => (
                <Touchable
                    key={accent}
                    role="radio"
                    label={t(`settings.accents.${accent}`)}
                    aria-checked={accent === value}
                    onPress={() => onChange(accent)}
                    style={styles.centered}>
                    <View style={[styles.swatch, styles.centered, { backgroundColor: accentColor(accent, scheme) }]}>
                        {accent === value && <Icon name="check" size={18} tone="onAccent" />}
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    accents: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    centered: { alignItems: 'center', justifyContent: 'center' },
    swatch: { width: 34, height: 34, borderRadius: 17 },
});
