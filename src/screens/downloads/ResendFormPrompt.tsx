import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { displayOrigin } from '../../core/address/display';
import type { PromptProps } from '../prompts/promptProps';

/** Asks before a form is sent a second time for the file that it brings. */
export function ResendFormPrompt({ details: { name, origin }, onAnswer }: PromptProps<'resendForm'>): ReactElement {
    const { t } = useTranslation();
    return (
        <Dialog
            title={t('downloads.form.question')}
            message={t('downloads.form.hint', { name, site: displayOrigin(origin) })}
            onClose={() => onAnswer(null)}
            cancellable
            actions={[{ label: t('downloads.form.send'), onPress: () => onAnswer('send') }]}
        />
    );
}
