import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard, IconButton, Row, Rows, Screen, Section } from '../../../components';
import { isBuiltIn, type SystemPrompt } from '../../../core/assistant/prompts';
import { usePrompts } from './usePrompts';

/** The system prompts that a chat can be held under. */
export function PromptsScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const prompts = usePrompts();
    const own = prompts.filter(({ id }) => !isBuiltIn(id));
    const edit = (id?: string): void => navigation.navigate('Prompt', { id });

    function renderRow({ id, name, systemText }: SystemPrompt): ReactElement {
        return <Row key={id} title={name} detail={systemText} onPress={() => edit(id)} />;
    }

    return (
        <Screen
            title={t('assistant.prompts.title')}
            subtitle={t('assistant.prompts.subtitle')}
            actions={<IconButton icon="add" kind="filled" label={t('assistant.prompts.add')} onPress={() => edit()} />}>
            <Section title={t('assistant.prompts.builtIn')}>
                <Rows>{prompts.filter(({ id }) => isBuiltIn(id)).map(renderRow)}</Rows>
            </Section>
            <Section title={t('assistant.prompts.own')}>
                {own.length > 0 ? (
                    <Rows>{own.map(renderRow)}</Rows>
                ) : (
                    <EmptyCard
                        icon="edit"
                        title={t('assistant.prompts.empty')}
                        hint={t('assistant.prompts.emptyHint')}
                    />
                )}
            </Section>
        </Screen>
    );
}
