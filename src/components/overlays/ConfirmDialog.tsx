import type { ReactElement } from 'react';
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
    async function confirm(): Promise<void> {
        await onConfirm();
        onClose();
    }

    return (
        <Dialog
            {...texts}
            onClose={onClose}
            cancellable
            actions={[{ label: confirmLabel, kind: 'destructive', onPress: confirm }]}
        />
    );
}
