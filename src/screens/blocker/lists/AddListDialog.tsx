import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextDialog } from '../../../components';
import { typedAddress } from '../../../core/address/input';
import { offeredList } from '../../../core/blocker/subscribeLink';
import { useSubscribe } from './useSubscribe';

interface AddListDialogProps {
    onClose(): void;
}

/** Asks for a list's address, and stays open until the list has been fetched. */
export function AddListDialog({ onClose }: AddListDialogProps): ReactElement {
    const { t } = useTranslation();
    const subscribe = useSubscribe();

    async function add(text: string): Promise<string | boolean> {
        const url = offeredList(text) ?? typedAddress(text);
        return url === null ? t('common.notAnAddress') : ((await subscribe(url)) ?? true);
    }

    return (
        <TextDialog
            title={t('blocker.addList')}
            label={t('blocker.listAddress')}
            content="address"
            confirmLabel={t('common.add')}
            onSubmit={add}
            onClose={onClose}
        />
    );
}
