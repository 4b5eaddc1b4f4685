import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote, Screen, Section } from '../../../components';
import { RECORD_KINDS, SITE_DATA_KINDS } from '../../../core/privacy/dataKinds';
import { useSetting } from '../../../hooks/useSetting';
import { KindRows } from './KindRows';

/** The kinds of data that do not outlive a run of the app. */
export function ClearOnExitScreen(): ReactElement {
    const { t } = useTranslation();
    const [chosen, setChosen] = useSetting('clearOnExit');
    return (
        <Screen title={t('privacy.onExit.title')} subtitle={t('privacy.onExit.subtitle')}>
            <Footnote>{t('privacy.onExit.hint')}</Footnote>
            <Section title={t('privacy.clear.records')}>
                <KindRows offered={RECORD_KINDS} chosen={chosen} onChange={setChosen} />
            </Section>
            <Section title={t('privacy.clear.siteData')}>
                <KindRows offered={SITE_DATA_KINDS} chosen={chosen} onChange={setChosen} />
            </Section>
        </Screen>
    );
}
