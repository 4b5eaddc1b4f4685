import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Footnote, Screen, Section } from '../../../components';
import { readableHost } from '../../../core/address/display';
import { type ClearReach, startOfRange, type TimeRange } from '../../../core/library/history';
import { type DataKind, RECORD_KINDS, SITE_DATA_KINDS } from '../../../core/privacy/dataKinds';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAttempt } from '../../../hooks/useStore';
import { clearData, endsPages } from '../../../store/privacy/clearData';
import { SPACE } from '../../../theme/tokens';
import type { Routes } from '../../routes';
import { ClearHistoryDialog } from '../../sync/ClearHistoryDialog';
import { KindRows } from './KindRows';
import { ScopeRows } from './ScopeRows';

/** Clears chosen kinds of data, for a time range and for one site or all. */
export function ClearDataScreen({ route }: NativeStackScreenProps<Routes, 'ClearData'>): ReactElement {
    const { t } = useTranslation();
    const { runtime, services } = useEnvironment();
    const attempt = useAttempt();
    const [range, setRange] = useState<TimeRange>('all');
    const [site, setSite] = useState(route.params?.site);
    const [chosen, setChosen] = useState<DataKind[]>(['history', 'tabs', 'storage']);
    const [isConfirming, setConfirming] = useState(false);

    const ofOneSite: DataKind[] = runtime.web.port.capabilities.siteDataClearing ? ['storage'] : [];
    const siteData = site === undefined ? SITE_DATA_KINDS : ofOneSite;
    // The counts know no site.
    const records = RECORD_KINDS.filter(kind => site === undefined || kind !== 'counts');
    const kinds = [...records, ...siteData].filter(kind => chosen.includes(kind));

    function clear(reach: ClearReach): Promise<boolean> {
        return attempt(clearData({ kinds, reach, site, since: startOfRange(range, services.clock.now()) }));
    }

    return (
        <Screen scrolls={false} title={t('privacy.clear.title')} subtitle={t('privacy.clear.subtitle')}>
            <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.choices}>
                <ScopeRows range={range} site={site} onRange={setRange} onSite={setSite} />
                <Footnote>{t('privacy.clear.rangeLimit')}</Footnote>
                <Section title={t('privacy.clear.records')}>
                    <KindRows offered={records} chosen={chosen} onChange={setChosen} />
                </Section>
                <Section title={t('privacy.clear.siteData')}>
                    {siteData.length > 0 ? (
                        <KindRows offered={siteData} chosen={chosen} onChange={setChosen} />
                    ) : (
                        <Footnote>{t('privacy.clear.siteLimit')}</Footnote>
                    )}
                </Section>
            </ScrollView>
            <Button
                label={t('privacy.clear.now')}
                disabled={kinds.length === 0}
                onPress={() => setConfirming(true)}
                style={styles.button}
            />
            {isConfirming && (
                <ClearHistoryDialog
                    title={
                        site === undefined
                            ? t('privacy.clear.question')
                            : t('privacy.clear.siteQuestion', { site: readableHost(site) })
                    }
                    message={t(endsPages(kinds) ? 'privacy.clear.reloadWarning' : 'privacy.clear.warning', {
                        kinds: kinds.map(kind => t(`privacy.clear.names.${kind}`)).join(', '),
                    })}
                    confirmLabel={t('privacy.clear.confirm')}
                    includesHistory={kinds.includes('history')}
                    onConfirm={clear}
                    onClose={() => setConfirming(false)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    choices: { gap: SPACE.small, paddingBottom: SPACE.small },
    button: { marginBottom: SPACE.medium },
});
