import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section, Segments } from '../../components';
import { THEME_MODES } from '../../core/settings';
import { useSetting } from '../../hooks/useSetting';
import { AccentPicker } from './AccentPicker';

/** The theme and the accent colour. */
export function AppearanceSection(): ReactElement {
    const { t } = useTranslation();
    const [mode, setMode] = useSetting('theme');
    const [accent, setAccent] = useSetting('accent');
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
                <AccentPicker label={t('settings.accent')} value={accent} onChange={setAccent} />
            </Card>
        </Section>
    );
}
