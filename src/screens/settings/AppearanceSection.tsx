import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section, Segments } from '../../components';
import { THEME_MODES } from '../../core/settings';
import { useSetting } from '../../hooks/useSetting';
import { useAppDispatch } from '../../hooks/useStore';
import { browserWanted, overlay } from '../../store/overlay/slice';
import { AccentPicker } from './AccentPicker';

/** The theme, the accent colour and the size of pages' text. */
export function AppearanceSection(): ReactElement {
    const { t } = useTranslation();
    const [mode, setMode] = useSetting('theme');
    const [accent, setAccent] = useSetting('accent');
    const [percent] = useSetting('textZoom');
    const dispatch = useAppDispatch();

    function sizeTextOverPage(): void {
        dispatch(browserWanted());
        dispatch(overlay.actions.opened({ kind: 'textSize' }));
    }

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
            <Card>
                <Row
                    icon="textSize"
                    title={t('pageTools.textSize.title')}
                    detail={t('pageTools.textSize.percent', { percent })}
                    onPress={sizeTextOverPage}
                />
            </Card>
        </Section>
    );
}
