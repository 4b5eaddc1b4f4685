import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextDialog } from '../../components';
import { typedAddress } from '../../core/address/input';
import { isWebUrl } from '../../core/address/url';

/** A dialog that asks for a web address. `onSubmit` is given nothing else. */
export function AddressDialog({ onSubmit, ...dialog }: ComponentProps<typeof TextDialog>): ReactElement {
    const { t } = useTranslation();

    async function submit(text: string): Promise<string | boolean> {
        const url = typedAddress(text);
        return url !== null && isWebUrl(url) ? onSubmit(url) : t('common.notAnAddress');
    }

    return <TextDialog {...dialog} content="address" onSubmit={submit} />;
}
