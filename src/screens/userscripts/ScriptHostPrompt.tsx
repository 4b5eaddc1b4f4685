import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import type { PromptProps } from '../prompts/promptProps';

const ANSWERS = ['once', 'always', 'all', 'block'] as const;

/** Asks whether a script may contact a host that its header does not name. */
export function ScriptHostPrompt({ details, onAnswer }: PromptProps<'scriptHost'>): ReactElement {
    const { t } = useTranslation();
    const { name, host, offersAll } = details;
    return (
        <Dialog
            title={t('userscripts.ask.title', { name, host })}
            message={t('userscripts.ask.hint')}
            onClose={() => onAnswer(null)}
            actions={ANSWERS.filter(answer => answer !== 'all' || offersAll).map(answer => ({
                label: t(`userscripts.ask.${answer}`),
                kind: answer === 'once' ? 'filled' : 'outlined',
                onPress: () => onAnswer(answer),
            }))}
        />
    );
}
