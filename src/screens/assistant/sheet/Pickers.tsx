import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Choice, ChoiceSheet, IconButton } from '../../../components';
import { displayOrigin } from '../../../core/address/display';
import { labelOf } from '../../../core/assistant/model';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';
import { selectModel, selectSheet } from '../../../store/assistant/selectors';
import { changeSheet, chooseModel } from '../../../store/assistant/sheet';
import { Chip } from '../Chip';
import { usePrompts } from '../prompts/usePrompts';

interface PickersProps {
    hasChat: boolean;
}

const PICKERS = ['models', 'prompts'] as const;
type Picker = (typeof PICKERS)[number];

/** The head of the sheet: who answers, under which prompt, and the way to other chats. */
export function Pickers({ hasChat }: PickersProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const attempt = useAttempt();
    const [picking, setPicking] = useState<Picker | null>(null);
    const models = useAppSelector(state => state.assistant.models);
    const model = useAppSelector(selectModel);
    const promptId = useAppSelector(state => selectSheet(state).promptId);
    const prompts = [{ id: null, name: t('assistant.prompts.none') }, ...usePrompts()];
    const prompt = prompts.find(({ id }) => id === promptId) ?? prompts[0];

    const names = { models: model ? labelOf(model) : t('assistant.models.none'), prompts: prompt.name };
    const choices: Record<Picker, Choice[]> = {
        models: [
            ...models.map(other => ({
                title: labelOf(other),
                detail: displayOrigin(other.baseUrl),
                checked: other === model,
                onPress: () => attempt(chooseModel(other.id)),
            })),
            { icon: 'sliders', title: t('assistant.models.manage'), onPress: () => navigation.navigate('Models', {}) },
        ],
        prompts: [
            ...prompts.map(({ id, name }) => ({
                title: name,
                checked: id === prompt.id,
                onPress: () => attempt(changeSheet({ promptId: id })),
            })),
            { icon: 'sliders', title: t('assistant.prompts.manage'), onPress: () => navigation.navigate('Prompts') },
        ],
    };

    return (
        <View style={styles.row}>
            <View style={[styles.row, styles.fill]}>
                {PICKERS.map(picker => (
                    <Chip
                        key={picker}
                        text={names[picker]}
                        label={t(`assistant.${picker}.picker`, { name: names[picker] })}
                        endIcon="down"
                        onPress={() => setPicking(picker)}
                    />
                ))}
            </View>
            {hasChat && (
                <IconButton
                    icon="add"
                    label={t('assistant.newChat')}
                    onPress={() => attempt(changeSheet({ chatId: null }))}
                />
            )}
            <IconButton icon="chats" label={t('assistant.chats.title')} onPress={() => navigation.navigate('Chats')} />
            {picking && (
                <ChoiceSheet
                    title={t(`assistant.${picking}.title`)}
                    choices={choices[picking]}
                    onClose={() => setPicking(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    fill: { flex: 1 },
});
