import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyCard, IconButton, Row, Rows, Screen } from '../../../components';
import { displayOrigin } from '../../../core/address/display';
import { labelOf } from '../../../core/assistant/model';
import { PROVIDERS } from '../../../core/assistant/providers';
import { useAppSelector } from '../../../hooks/useStore';
import { selectModel } from '../../../store/assistant/selectors';
import type { Routes } from '../../routes';

/** The saved models. */
export function ModelsScreen({ route, navigation }: NativeStackScreenProps<Routes, 'Models'>): ReactElement {
    const { t } = useTranslation();
    const models = useAppSelector(state => state.assistant.models);
    const inUse = useAppSelector(selectModel);
    const edit = (id?: string): void => navigation.navigate('Model', { ...route.params, id });
    return (
        <Screen
            title={t('assistant.models.title')}
            subtitle={t('assistant.models.subtitle')}
            actions={<IconButton icon="add" kind="filled" label={t('assistant.models.add')} onPress={() => edit()} />}>
            {models.length === 0 ? (
                <EmptyCard icon="key" title={t('assistant.models.empty')} hint={t('assistant.models.emptyHint')}>
                    <Button label={t('assistant.models.addFirst')} onPress={() => edit()} />
                </EmptyCard>
            ) : (
                <Rows>
                    {models.map(model => (
                        <Row
                            key={model.id}
                            icon="assistant"
                            title={labelOf(model)}
                            detail={`${PROVIDERS[model.provider].name} · ${displayOrigin(model.baseUrl)}`}
                            trailing={model === inUse ? <Badge text={t('assistant.models.inUse')} /> : undefined}
                            onPress={() => edit(model.id)}
                        />
                    ))}
                </Rows>
            )}
        </Screen>
    );
}
