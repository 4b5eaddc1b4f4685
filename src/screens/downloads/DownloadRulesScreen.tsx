import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Screen, Section, Stepper, SwitchRow } from '../../components';
import { BATTERY_MARGIN, HIGHEST_BATTERY_LIMIT } from '../../core/downloads/rules';
import { useSetting } from '../../hooks/useSetting';
import { ConnectionsRow } from './ConnectionsRow';
import { FolderSheet } from './FolderSheet';

/** Where downloads go, and when they may run. */
export function DownloadRulesScreen(): ReactElement {
    const { t } = useTranslation();
    const [folder, setFolder] = useSetting('downloadFolder');
    const [connections, setConnections] = useSetting('downloadConnections');
    const [wifiOnly, setWifiOnly] = useSetting('wifiOnly');
    const [limit, setLimit] = useSetting('lowBatteryPct');
    const [isChoosingFolder, setChoosingFolder] = useState(false);
    return (
        <Screen title={t('downloads.rules')} subtitle={t('downloads.rulesHint')}>
            <Section title={t('downloads.newDownloads')}>
                <Rows>
                    <Row
                        icon="folder"
                        title={t('downloads.saveLocation')}
                        detail={folder?.name ?? t('downloads.publicFolder')}
                        onPress={() => setChoosingFolder(true)}
                    />
                    <ConnectionsRow value={connections} onChange={setConnections} />
                </Rows>
            </Section>
            <Section title={t('downloads.whenToRun')}>
                <Rows>
                    <SwitchRow
                        icon="wifi"
                        title={t('downloads.wifiOnly')}
                        detail={t('downloads.wifiOnlyHint')}
                        value={wifiOnly}
                        onChange={setWifiOnly}
                    />
                    <Row
                        icon="battery"
                        title={t('downloads.batteryLimit')}
                        lines={3}
                        detail={
                            limit > 0
                                ? t('downloads.batteryLimitHint', { resume: limit + BATTERY_MARGIN })
                                : t('downloads.noBatteryLimit')
                        }
                        trailing={
                            <Stepper
                                label={t('downloads.batteryLimit')}
                                value={limit}
                                least={0}
                                most={HIGHEST_BATTERY_LIMIT}
                                step={5}
                                text={limit > 0 ? t('downloads.percent', { value: limit }) : t('common.off')}
                                onChange={setLimit}
                            />
                        }
                    />
                </Rows>
            </Section>
            {isChoosingFolder && (
                <FolderSheet folder={folder} onChange={setFolder} onClose={() => setChoosingFolder(false)} />
            )}
        </Screen>
    );
}
