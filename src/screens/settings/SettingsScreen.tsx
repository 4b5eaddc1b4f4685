import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Screen, Section } from '../../components';
import { AssistantSection } from '../assistant/AssistantSection';
import { AboutSection } from '../licences/AboutSection';
import { SyncRow } from '../sync/SyncRow';
import { UserscriptsRow } from '../userscripts/UserscriptsRow';
import { AppearanceSection } from './AppearanceSection';
import { GeneralSection } from './GeneralSection';
import { LayoutSection } from './LayoutSection';
import { PrivacySection } from './PrivacySection';
import { ProtectionsCard } from './ProtectionsCard';

/** The way in to everything that can be set. */
export function SettingsScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Screen title={t('settings.title')} subtitle={t('settings.subtitle')}>
            <ProtectionsCard />
            <Section title={t('settings.features')}>
                <Rows>
                    <Row
                        icon="shield"
                        title={t('blocker.title')}
                        detail={t('blocker.subtitle')}
                        onPress={() => navigation.navigate('Blocker')}
                    />
                    <UserscriptsRow />
                    <Row
                        icon="download"
                        title={t('downloads.rules')}
                        detail={t('downloads.rulesHint')}
                        onPress={() => navigation.navigate('DownloadRules')}
                    />
                    <SyncRow />
                </Rows>
            </Section>
            <PrivacySection />
            <GeneralSection />
            <AssistantSection />
            <AppearanceSection />
            <LayoutSection />
            <AboutSection />
        </Screen>
    );
}
