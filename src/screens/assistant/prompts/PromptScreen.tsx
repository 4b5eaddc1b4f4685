import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { Button, ConfirmDialog, Field, Footnote, IconButton, Screen, UnsavedGuard } from '../../../components';
import { isBuiltIn, PROMPT_LIMIT, type SystemPrompt } from '../../../core/assistant/prompts';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAttempt } from '../../../hooks/useStore';
import { useLeaveWhen } from '../../bookmarks/useLeaveWhen';
import type { Routes } from '../../routes';
import { usePrompts } from './usePrompts';

const NAME_LIMIT = 100;

/** Writes a prompt. A built-in one is never changed, but can be the start of the user's own. */
export function PromptScreen({ route }: NativeStackScreenProps<Routes, 'Prompt'>): ReactElement {
    const { t } = useTranslation();
    const { prompts } = useEnvironment().runtime.assistant;
    const attempt = useAttempt();
    const opened = usePrompts().find(prompt => prompt.id === route.params.id);
    const [typed, setTyped] = useState<Partial<SystemPrompt>>({});
    const [showsErrors, setShowsErrors] = useState(false);
    const [isDeleting, setDeleting] = useState(false);
    const [isOver, setOver] = useState(false);
    useLeaveWhen(isOver);

    const isCopy = opened !== undefined && isBuiltIn(opened.id);
    const start = isCopy ? { ...opened, id: '', name: t('assistant.prompts.copyName', { name: opened.name }) } : opened;
    const { id, name, systemText } = { id: '', name: '', systemText: '', ...start, ...typed };

    async function save(): Promise<void> {
        const prompt = { id: id || uuid.v4(), name: name.trim(), systemText: systemText.trim() };
        setShowsErrors(true);
        setOver(prompt.name !== '' && prompt.systemText !== '' && (await attempt(() => prompts.save(prompt))));
    }

    return (
        <Screen
            title={t(id ? 'assistant.prompts.edit' : 'assistant.prompts.add')}
            subtitle={isCopy ? t('assistant.prompts.copyHint') : undefined}
            actions={<IconButton icon="check" kind="filled" label={t('common.save')} onPress={save} />}>
            <Field
                label={t('assistant.prompts.name')}
                value={name}
                maxLength={NAME_LIMIT}
                error={showsErrors && name.trim() === '' ? t('assistant.prompts.noName') : null}
                onChangeText={text => setTyped({ ...typed, name: text })}
            />
            <Field
                label={t('assistant.prompts.text')}
                value={systemText}
                multiline
                numberOfLines={10}
                maxLength={PROMPT_LIMIT}
                error={showsErrors && systemText.trim() === '' ? t('assistant.prompts.noText') : null}
                onChangeText={text => setTyped({ ...typed, systemText: text })}
            />
            <Footnote>{t('assistant.prompts.textHint')}</Footnote>
            {id !== '' && <Button kind="destructive" label={t('common.delete')} onPress={() => setDeleting(true)} />}
            {isDeleting && (
                <ConfirmDialog
                    title={t('assistant.prompts.deleteQuestion')}
                    confirmLabel={t('common.delete')}
                    onConfirm={async () => setOver(await attempt(() => prompts.remove(id)))}
                    onClose={() => setDeleting(false)}
                />
            )}
            <UnsavedGuard hasChanges={!isOver && Object.keys(typed).length > 0} />
        </Screen>
    );
}
