import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Field } from '../../components';
import { typedAddress } from '../../core/address/input';
import { isWebUrl } from '../../core/address/url';
import type { Shortcut } from '../../core/settings';
import { TITLE_LIMIT } from '../../core/tabs/tab';
import { useAttempt } from '../../hooks/useStore';
import { saveShortcut } from '../../store/shortcuts/thunks';

interface ShortcutDialogProps {
    /** Left out for a new one. */
    shortcut?: Shortcut;
    onClose(): void;
}

/** Asks for a shortcut's address and name. */
export function ShortcutDialog({ shortcut, onClose }: ShortcutDialogProps): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const [address, setAddress] = useState(shortcut?.url ?? '');
    const [title, setTitle] = useState(shortcut?.title ?? '');
    const [error, setError] = useState<string | null>(null);

    function save(): Promise<boolean> {
        return attempt(async dispatch => {
            const url = typedAddress(address) ?? '';
            const refusal = isWebUrl(url)
                ? await dispatch(saveShortcut({ title, url }, shortcut))
                : t('common.notAnAddress');
            setError(refusal);
            if (refusal === null) {
                onClose();
            }
        });
    }

    return (
        <Dialog
            title={t(shortcut ? 'customise.shortcut.edit' : 'customise.shortcut.add')}
            onClose={onClose}
            cancellable
            actions={[{ label: t('common.save'), onPress: save }]}>
            <Field
                label={t('customise.shortcut.address')}
                content="address"
                autoFocus
                defaultValue={shortcut?.url}
                error={error}
                onChangeText={setAddress}
                onSubmitEditing={save}
            />
            <Field
                label={t('customise.shortcut.name')}
                maxLength={TITLE_LIMIT}
                defaultValue={shortcut?.title}
                onChangeText={setTitle}
                onSubmitEditing={save}
            />
        </Dialog>
    );
}
