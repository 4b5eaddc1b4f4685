import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Section, TextDialog } from '../../components';
import { useSetting } from '../../hooks/useSetting';
import { useAppSelector } from '../../hooks/useStore';

/** The assistant's part of Settings. */
export function AssistantSection(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const count = useAppSelector(state => state.assistant.models.length);
    const [language, setLanguage] = useSetting('assistantLanguage');
    const [isEditing, setEditing] = useState(false);
    return (
        <Section title={t('assistant.title')}>
            <Rows>
                <Row
                    icon="assistant"
                    title={t('assistant.models.title')}
                    detail={t('assistant.models.count', { count })}
                    onPress={() => navigation.navigate('Models', {})}
                />
                <Row
                    icon="edit"
                    title={t('assistant.prompts.title')}
                    detail={t('assistant.prompts.subtitle')}
                    onPress={() => navigation.navigate('Prompts')}
                />
                <Row
                    icon="globe"
                    title={t('assistant.language.title')}
                    detail={language || t('assistant.language.phone')}
                    onPress={() => setEditing(true)}
                />
                <Row icon="chats" title={t('assistant.chats.title')} onPress={() => navigation.navigate('Chats')} />
            </Rows>
            {isEditing && (
                <TextDialog
                    title={t('assistant.language.title')}
                    label={t('assistant.language.field')}
                    placeholder={t('assistant.language.example')}
                    initial={language}
                    onSubmit={setLanguage}
                    onClose={() => setEditing(false)}
                />
            )}
        </Section>
    );
}
