import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../controls/Field';
import type { InputProps } from '../controls/Input';
import { Dialog } from './Dialog';

interface TextDialogProps extends Pick<InputProps, 'label' | 'content' | 'placeholder'> {
    title: string;
    initial?: string;
    confirmLabel?: string;
    /** Gives an error to show beside the field, or whether the dialog has done its job. */
    onSubmit(text: string): Promise<string | boolean>;
    onClose(): void;
}

/** A dialog that asks for one line of text. */
export function TextDialog({
    title,
    initial = '',
    confirmLabel,
    onSubmit,
    onClose,
    ...field
}: TextDialogProps): ReactElement {
    const { t } = useTranslation();
    const [text, setText] = useState(initial);
    const [error, setError] = useState<string | null>(null);
    const [isBusy, setBusy] = useState(false);

    async function submit(): Promise<void> {
        if (isBusy) {
            return;
        }
        setBusy(true);
        const outcome = await onSubmit(text.trim()).finally(() => setBusy(false));
        setError(typeof outcome === 'string' ? outcome : null);
        if (outcome === true) {
            onClose();
        }
    }

    return (
        <Dialog
            title={title}
            onClose={onClose}
            cancellable
            actions={[{ label: confirmLabel ?? t('common.save'), onPress: submit, disabled: isBusy }]}>
            <Field {...field} autoFocus value={text} error={error} onChangeText={setText} onSubmitEditing={submit} />
        </Dialog>
    );
}
