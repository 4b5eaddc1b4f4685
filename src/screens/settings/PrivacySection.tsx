import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Section } from '../../components';
import { useSetting } from '../../hooks/useSetting';
import { DiagnosticsRow } from '../diagnostics/DiagnosticsRow';
import { AppLockRow } from '../lock/AppLockRow';

/** The ways in to the protections, the sites' settings and clearing. */
export function PrivacySection(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [clearedOnExit] = useSetting('clearOnExit');
    return (
        <Section title={t('privacy.title')}>
            <Rows>
                <Row
                    icon="cookie"
                    title={t('privacy.protections.title')}
                    detail={t('privacy.protections.subtitle')}
                    onPress={() => navigation.navigate('Protections')}
                />
                <Row
                    icon="sliders"
                    title={t('privacy.sites.title')}
                    detail={t('privacy.sites.subtitle')}
                    onPress={() => navigation.navigate('SiteList')}
                />
                <Row
                    icon="delete"
                    title={t('privacy.clear.title')}
                    detail={t('privacy.clear.subtitle')}
                    onPress={() => navigation.navigate('ClearData')}
                />
                <Row
                    icon="logo"
                    title={t('privacy.onExit.title')}
                    detail={clearedOnExit.map(kind => t(`privacy.clear.names.${kind}`)).join(', ') || t('common.off')}
                    onPress={() => navigation.navigate('ClearOnExit')}
                />
                <AppLockRow />
                <DiagnosticsRow />
            </Rows>
        </Section>
    );
}
