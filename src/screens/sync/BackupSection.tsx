import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Row, Rows, Section } from '../../components';
import { FILE_LIMIT_MB, type SyncFile } from '../../core/sync/file';
import { useAttempt } from '../../hooks/useStore';
import { type BackupRefusal, mergeBackup, pickBackup, saveBackup } from '../../store/sync/thunks';
import { BackupDialog } from './BackupDialog';

type OpenDialog =
    { kind: 'save' } | { kind: 'merge'; file: SyncFile } | { kind: 'refused'; refusal: BackupRefusal } | null;

/** Saving a backup file, and merging one. */
export function BackupSection(): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const [dialog, setDialog] = useState<OpenDialog>(null);
    const close = (): void => setDialog(null);

    function pick(): Promise<boolean> {
        return attempt(async dispatch => {
            const picked = await dispatch(pickBackup());
            setDialog(
                typeof picked === 'string'
                    ? { kind: 'refused', refusal: picked }
                    : picked && { kind: 'merge', file: picked },
            );
        });
    }

    return (
        <Section title={t('sync.backup.title')}>
            <Rows>
                <Row
                    icon="upload"
                    title={t('sync.backup.save')}
                    detail={t('sync.backup.saveHint')}
                    onPress={() => setDialog({ kind: 'save' })}
                />
                <Row
                    icon="download"
                    title={t('sync.backup.merge')}
                    detail={t('sync.backup.mergeHint')}
                    onPress={pick}
                />
            </Rows>
            {dialog?.kind === 'save' && (
                <BackupDialog
                    title={t('sync.backup.save')}
                    message={t('sync.backup.saveWarning')}
                    confirmLabel={t('common.save')}
                    onConfirm={categories => attempt(saveBackup(categories))}
                    onClose={close}
                />
            )}
            {dialog?.kind === 'merge' && (
                <BackupDialog
                    title={t('sync.backup.merge')}
                    message={t('sync.backup.mergeWarning')}
                    confirmLabel={t('sync.backup.confirmMerge')}
                    file={dialog.file}
                    onConfirm={categories => attempt(mergeBackup(dialog.file, categories))}
                    onClose={close}
                />
            )}
            {dialog?.kind === 'refused' && (
                <Dialog
                    title={t('sync.backup.refused')}
                    message={t(`sync.backup.refusal.${dialog.refusal}`, { limit: FILE_LIMIT_MB })}
                    actions={[{ label: t('common.done'), onPress: close }]}
                    onClose={close}
                />
            )}
        </Section>
    );
}
