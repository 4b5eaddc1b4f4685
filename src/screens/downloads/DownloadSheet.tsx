import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Row, Rows, Sheet, SheetHeading } from '../../components';
import type { IconName } from '../../constants/icons';
import { displayUrl } from '../../core/address/display';
import { type Download, isMadeByPage } from '../../core/downloads/download';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';
import { deleteWithFile } from '../../store/downloads/thunks';
import { failureText } from '../../store/downloads/wording';
import { notice } from '../../store/notice/slice';
import type { Thunk } from '../../store/types';
import { AddressDialog } from '../address/AddressDialog';
import { DownloadFacts } from './DownloadFacts';
import { mainActionOf } from './mainAction';
import { useClearedNotice } from './useClearedNotice';

interface DownloadSheetProps {
    download: Download;
    onClose(): void;
}

function renderAction(icon: IconName, title: string, onPress: () => void): ReactElement {
    return (
        <Row
            icon={icon}
            iconTone={icon === 'delete' ? 'danger' : undefined}
            title={title}
            trailing={null}
            onPress={onPress}
        />
    );
}

/** One download's details and actions, and the dialogs that those lead to. */
export function DownloadSheet({ download, onClose }: DownloadSheetProps): ReactElement {
    const { t } = useTranslation();
    const { downloads } = useEnvironment().runtime;
    const attempt = useAttempt();
    const [dialog, setDialog] = useState<'link' | 'delete' | null>(null);
    const { id, url, fileName: name, state, error, folderUri } = download;
    const main = mainActionOf(download, t);
    const isDone = state === 'done';
    const hasLink = !isMadeByPage(url);

    useClearedNotice();

    function closeAndRun(action: Thunk<unknown>): void {
        onClose();
        void attempt(action);
    }

    function copy(text: string): void {
        closeAndRun(async (dispatch, _, { services }) => {
            await services.sharing.copy(text);
            dispatch(notice.actions.shown({ text: t('common.copied') }));
        });
    }

    async function replaceLink(address: string): Promise<string | boolean> {
        const failure = await downloads.replaceLink(id, address).catch(() => ({ reason: 'storage' }) as const);
        return failure === null || failureText(failure, t);
    }

    if (dialog === 'link') {
        return (
            <AddressDialog
                title={t('downloads.replaceLink')}
                label={t('downloads.newAddress')}
                confirmLabel={t('downloads.resume')}
                onSubmit={replaceLink}
                onClose={onClose}
            />
        );
    }
    if (dialog === 'delete') {
        return (
            <ConfirmDialog
                title={t(isDone ? 'downloads.deleteFileQuestion' : 'downloads.deletePartQuestion')}
                message={t(isDone ? 'downloads.deleteFileHint' : 'downloads.deletePartHint', { name })}
                confirmLabel={t('common.delete')}
                onConfirm={() => attempt(deleteWithFile(download))}
                onClose={onClose}
            />
        );
    }
    return (
        <Sheet label={name} onClose={onClose}>
            <SheetHeading title={name} />
            <DownloadFacts download={download} onCopy={copy} />
            <Rows>
                {main && renderAction(main.icon, main.title, () => closeAndRun(main.run))}
                {hasLink &&
                    error?.reason === 'folder' &&
                    folderUri !== '' &&
                    renderAction('folder', t('downloads.saveToDownloads'), () =>
                        closeAndRun(() => downloads.resume(id, { folderUri: '' })),
                    )}
                {hasLink &&
                    (state === 'failed' || state === 'paused') &&
                    renderAction('edit', t('downloads.replaceLink'), () => setDialog('link'))}
                {hasLink && renderAction('link', t('downloads.copyLink'), () => copy(displayUrl(url)))}
                {isDone &&
                    renderAction('close', t('downloads.removeEntry'), () => closeAndRun(() => downloads.remove(id)))}
                {renderAction('delete', t(isDone ? 'downloads.deleteFile' : 'downloads.deletePart'), () =>
                    setDialog('delete'),
                )}
            </Rows>
        </Sheet>
    );
}
