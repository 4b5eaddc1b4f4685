import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Text } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { type Download, isMadeByPage } from '../../core/downloads/download';
import { useAppSelector } from '../../hooks/useStore';
import { amountText, failureText, speedText } from '../../store/downloads/wording';
import { SPACE } from '../../theme/tokens';

interface DownloadFactsProps {
    download: Download;
    onCopy(text: string): unknown;
}

/** All that is known of a download, for its sheet. */
export function DownloadFacts({ download, onCopy }: DownloadFactsProps): ReactElement {
    const { t } = useTranslation();
    const { id, url, state, error, sha256 } = download;
    const activity = useAppSelector(({ downloads }) => (state === 'running' ? downloads.activity[id] : undefined));
    const isOnNetwork = activity && !isMadeByPage(url);
    return (
        <Card padded style={styles.card}>
            <Text weight="medium" face="digits" tone={error ? 'danger' : 'text'}>
                {error ? failureText(error, t) : t(`downloads.state.${state}`)}
                {isOnNetwork &&
                    ` · ${speedText(activity.bytesPerSecond, t)} · ${t('downloads.connectionCount', { count: activity.openConnections })}`}
            </Text>
            <Text size="small" tone="muted" face="digits">
                {amountText(activity ?? download, t)} · {displayOrigin(url)}
            </Text>
            {(state === 'queued' || state === 'waitingWifi' || state === 'pausedBattery') && (
                <Text size="small">{t(`downloads.stateHint.${state}`)}</Text>
            )}
            {isOnNetwork && activity.receivedBytes > 0 && !activity.isResumable && (
                <Text size="small" tone="warning">
                    {t('downloads.notResumable')}
                </Text>
            )}
            {sha256 !== null && (
                <View style={styles.hash}>
                    <View style={styles.hashTexts}>
                        <Text size="caption" weight="bold" tone="muted">
                            {t('downloads.sha256')}
                        </Text>
                        <Text size="small" face="code" selectable>
                            {sha256}
                        </Text>
                    </View>
                    <IconButton icon="copy" label={t('downloads.copyHash')} onPress={() => onCopy(sha256)} />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACE.tight },
    hash: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small, marginTop: SPACE.small },
    hashTexts: { flex: 1, gap: 2 },
});
