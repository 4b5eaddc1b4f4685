import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
    title: string;
    message?: string;
    confirmLabel: string;
    onConfirm(): unknown;
    onClose(): void;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({ confirmLabel, onConfirm, onClose, ...texts }: ConfirmDialogProps): ReactElement {
    const { t } = useTranslation();

    async function confirm(): Promise<void> {
        await onConfirm();
        onClose();
    }

    return (
        <Dialog
            {...texts}
            onClose={onClose}
            actions={[
                { label: t('common.cancel'), kind: 'outlined', onPress: onClose },
                { label: confirmLabel, kind: 'destructive', onPress: confirm },
            ]}
        />
    );
}
