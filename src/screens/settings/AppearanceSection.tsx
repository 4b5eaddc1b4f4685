import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Section, Segments, Touchable } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { ACCENTS, THEME_MODES } from '../../core/settings';
import { useSetting } from '../../hooks/useSetting';
import { createTheme } from '../../theme/palette';

/** The theme and the accent colour. */
export function AppearanceSection(): ReactElement {
    const { t } = useTranslation();
    const { scheme } = useTheme();
    const [mode, setMode] = useSetting('theme');
    const [chosen, setAccent] = useSetting('accent');
    return (
        <Section title={t('settings.appearance')}>
            <Card padded>
                <Segments
                    label={t('settings.theme')}
                    options={THEME_MODES}
                    value={mode}
                    labelOf={option => t(`settings.themes.${option}`)}
                    onChange={setMode}
                />
                <View role="radiogroup" aria-label={t('settings.accent')} style={styles.accents}>
                    {ACCENTS.map(accent => (
                        <Touchable
                            key={accent}
                            role="radio"
                            label={t(`settings.accents.${accent}`)}
                            aria-checked={accent === chosen}
                            onPress={() => setAccent(accent)}
                            style={styles.centered}>
                            <View
                                style={[
                                    styles.swatch,
                                    styles.centered,
                                    { backgroundColor: createTheme(scheme, accent).accent },
                                ]}>
                                {accent === chosen && <Icon name="check" size={18} tone="onAccent" />}
                            </View>
                        </Touchable>
                    ))}
                </View>
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    accents: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    centered: { alignItems: 'center', justifyContent: 'center' },
    swatch: { width: 34, height: 34, borderRadius: 17 },
});
