import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ConfirmDialog, EmptyCard, IconButton, LongList, Screen } from '../../components';
import { type Download, hasEnded } from '../../core/downloads/download';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { selectDownloads, selectDownloadSpeed } from '../../store/downloads/selectors';
import { speedText } from '../../store/downloads/wording';
import { selectIsIncognito } from '../../store/tabs/selectors';
import { SPACE } from '../../theme/tokens';
import { AddressDialog } from '../address/AddressDialog';
import { DownloadRow } from './DownloadRow';
import { DownloadSheet } from './DownloadSheet';
import { OfferedDownload } from './OfferedDownload';

type OpenDialog = { kind: 'add' | 'clear' } | { kind: 'details'; id: string } | null;

/** The downloads in progress, then the others by day. */
export function DownloadsScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { runtime, services } = useEnvironment();
    const attempt = useAttempt();
    const all = useAppSelector(selectDownloads);
    const speed = useAppSelector(state => speedText(selectDownloadSpeed(state), t));
    const isIncognito = useAppSelector(selectIsIncognito);
    const [dialog, setDialog] = useState<OpenDialog>(null);
    const showDetails = useCallback((id: string) => setDialog({ kind: 'details', id }), []);
    const add = (): void => setDialog({ kind: 'add' });
    const close = (): void => setDialog(null);
    const unfinished = all.filter(download => !hasEnded(download));
    const running = unfinished.filter(({ state }) => state === 'running').length;
    const detailed = dialog?.kind === 'details' && all.find(({ id }) => id === dialog.id);

    function sectionOf({ endedAt }: Download): string {
        if (endedAt === null) {
            return t('downloads.inProgress', { count: unfinished.length });
        }
        const day = dayjs(endedAt).startOf('day');
        return (
            [t('downloads.today'), t('downloads.yesterday')][dayjs(services.clock.now()).diff(day, 'day')] ??
            day.format('D MMMM YYYY')
        );
    }

    async function offer(url: string): Promise<boolean> {
        runtime.downloadOffers.offerAddress(url, isIncognito);
        return true;
    }

    return (
        <Screen
            title={t('downloads.title')}
            subtitle={running > 0 ? t('downloads.running', { count: running, speed }) : t('downloads.subtitle')}
            scrolls={false}
            actions={
                <>
                    <IconButton
                        icon="settings"
                        label={t('downloads.rules')}
                        onPress={() => navigation.navigate('DownloadRules')}
                    />
                    <IconButton icon="add" kind="filled" label={t('downloads.add')} onPress={add} />
                </>
            }>
            <LongList
                items={all}
                keyExtractor={({ id }) => id}
                sectionOf={sectionOf}
                renderRow={download => <DownloadRow download={download} onDetails={showDetails} />}
                ListEmptyComponent={
                    <EmptyCard icon="download" title={t('downloads.empty')} hint={t('downloads.emptyHint')}>
                        <Button icon="link" label={t('downloads.pasteAddress')} onPress={add} />
                    </EmptyCard>
                }
                ListFooterComponent={
                    all.length > unfinished.length ? (
                        <Button
                            kind="plain"
                            label={t('downloads.clear')}
                            style={styles.clear}
                            onPress={() => setDialog({ kind: 'clear' })}
                        />
                    ) : null
                }
            />
            {detailed && <DownloadSheet download={detailed} onClose={close} />}
            {dialog?.kind === 'add' && (
                <AddressDialog
                    title={t('downloads.add')}
                    label={t('downloads.address')}
                    confirmLabel={t('downloads.next')}
                    onSubmit={offer}
                    onClose={close}
                />
            )}
            {dialog?.kind === 'clear' && (
                <ConfirmDialog
                    title={t('downloads.clearQuestion')}
                    message={t('downloads.clearHint')}
                    confirmLabel={t('downloads.clearConfirm')}
                    onConfirm={() => attempt(() => runtime.downloads.clear())}
                    onClose={close}
                />
            )}
            <OfferedDownload from="address" />
        </Screen>
    );
}

const styles = StyleSheet.create({
    clear: { marginTop: SPACE.small },
});
