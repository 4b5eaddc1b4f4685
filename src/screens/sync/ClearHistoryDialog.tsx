import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Dialog } from '../../components';
import type { ClearReach } from '../../core/library/history';
import { useAppSelector } from '../../hooks/useStore';
import { selectSyncsHistory } from '../../store/sync/selectors';

interface ClearHistoryDialogProps {
    title: string;
    message: string;
    confirmLabel: string;
    includesHistory?: boolean;
    onConfirm(reach: ClearReach): unknown;
    onClose(): void;
}

/** Asks before history is cleared and, while it is synced, whether on this device or on all. */
export function ClearHistoryDialog(props: ClearHistoryDialogProps): ReactElement {
    const { includesHistory = true, onConfirm, ...question } = props;
    const { t } = useTranslation();
    const syncsHistory = useAppSelector(selectSyncsHistory);

    async function confirm(reach: ClearReach): Promise<void> {
        await onConfirm(reach);
        question.onClose();
    }

    if (!includesHistory || !syncsHistory) {
        return <ConfirmDialog {...question} onConfirm={() => onConfirm('device')} />;
    }
    return (
        <Dialog
            title={question.title}
            message={`${question.message} ${t('sync.clear.question')}`}
            onClose={question.onClose}
            cancellable
            actions={[
                { label: t('sync.clear.device'), kind: 'destructive', onPress: () => confirm('device') },
                { label: t('sync.clear.everywhere'), kind: 'destructive', onPress: () => confirm('everywhere') },
            ]}
        />
    );
}
