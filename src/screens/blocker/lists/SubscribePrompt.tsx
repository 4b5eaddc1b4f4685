import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Text } from '../../../components';
import { displayOrigin, displayUrl } from '../../../core/address/display';
import { useAppDispatch } from '../../../hooks/useStore';
import { notice } from '../../../store/notice/slice';
import type { PromptProps } from '../../prompts/promptProps';
import { useSubscribe } from './useSubscribe';

/** Asks before adding the list that a link offers. The link's own title for it is not shown, as it could be a lie. */
export function SubscribePrompt({ details: { sourceUrl }, onAnswer }: PromptProps<'subscribe'>): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const subscribe = useSubscribe();
    const [error, setError] = useState<string | null>(null);
    const close = (): void => onAnswer(null);

    async function add(): Promise<void> {
        const failure = await subscribe(sourceUrl);
        setError(failure);
        if (failure === null) {
            dispatch(notice.actions.shown({ text: t('blocker.listAdded') }));
            close();
        }
    }

    return (
        <Dialog
            title={t('blocker.subscribeQuestion', { site: displayOrigin(sourceUrl) })}
            message={t('blocker.subscribeHint')}
            onClose={close}
            cancellable
            actions={[{ label: t('blocker.addList'), onPress: add }]}>
            <Text size="small" face="code" numberOfLines={4}>
                {displayUrl(sourceUrl)}
            </Text>
            {error !== null && (
                <Text size="small" tone="danger" role="alert">
                    {error}
                </Text>
            )}
        </Dialog>
    );
}
