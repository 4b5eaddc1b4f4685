import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmDialog, IconButton, Row, Screen, UnsavedGuard } from '../../../components';
import { checkForm, type FormErrors, type ModelForm } from '../../../core/assistant/model';
import type { Problem } from '../../../core/assistant/problem';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';
import { ERRANDS } from '../../../store/assistant/asking';
import { chooseModel } from '../../../store/assistant/sheet';
import type { Routes } from '../../routes';
import { ProblemCard } from '../ProblemCard';
import { ModelFields, presetOf } from './ModelFields';

/** Adds or changes a model. If an errand was waiting for it, saving returns to the sheet and goes on with that. */
export function ModelScreen({ route, navigation }: NativeStackScreenProps<Routes, 'Model'>): ReactElement {
    const { id, errand, lacksKey } = route.params;
    const { t } = useTranslation();
    const { models } = useEnvironment().runtime.assistant;
    const attempt = useAttempt();
    const saved = useAppSelector(state => state.assistant.models.find(model => model.id === id));
    const [typed, setTyped] = useState<Partial<ModelForm>>({});
    const [errors, setErrors] = useState<FormErrors>(lacksKey ? { key: 'noKey' } : {});
    const [tested, setTested] = useState<Problem | 'works' | null>(null);
    const [isDeleting, setDeleting] = useState(false);
    const [exit, setExit] = useState<'goBack' | 'popToTop' | null>(null);
    const testing = useRef<AbortController>(null);
    const form = { ...presetOf('openai'), label: '', key: '', ...saved, ...typed };
    const keyOwner = lacksKey ? undefined : saved;

    // A test's result would say nothing of what has been typed since.
    useEffect(() => () => testing.current?.abort(), [typed]);
    useEffect(() => {
        if (exit) {
            navigation[exit]();
        }
    }, [exit, navigation]);

    function change(changes: Partial<ModelForm>): void {
        setTyped({ ...typed, ...changes });
        setErrors({});
        setTested(null);
    }

    async function ifValid(act: (checked: ModelForm) => Promise<void>): Promise<void> {
        const checked = checkForm(form, keyOwner);
        setErrors(checked.errors);
        await (Object.keys(checked.errors).length === 0 && attempt(() => act(checked.form)));
    }

    async function test(checked: ModelForm): Promise<void> {
        const { signal } = (testing.current = new AbortController());
        setTested(null);
        const problem = await models.test(checked, saved, signal);
        setTested(signal.aborted ? null : (problem ?? 'works'));
    }

    async function save(checked: ModelForm): Promise<void> {
        const model = await models.save(checked, saved);
        setExit(errand ? 'popToTop' : 'goBack');
        if (errand) {
            await attempt(chooseModel(model.id));
            await attempt(ERRANDS[errand](model));
        }
    }

    return (
        <Screen
            title={t(id ? 'assistant.models.edit' : 'assistant.models.add')}
            actions={<IconButton icon="check" kind="filled" label={t('common.save')} onPress={() => ifValid(save)} />}>
            <ModelFields form={form} errors={errors} hasSavedKey={keyOwner !== undefined} onChange={change} />
            <Button kind="outlined" icon="test" label={t('assistant.models.test')} onPress={() => ifValid(test)} />
            {tested === 'works' ? (
                <Card role="alert">
                    <Row
                        icon="check"
                        iconTone="success"
                        title={t('assistant.models.works')}
                        detail={t('assistant.models.worksHint')}
                    />
                </Card>
            ) : (
                tested && <ProblemCard problem={tested} />
            )}
            {saved && <Button kind="destructive" label={t('common.delete')} onPress={() => setDeleting(true)} />}
            {saved && isDeleting && (
                <ConfirmDialog
                    title={t('assistant.models.deleteQuestion')}
                    message={t('assistant.models.deleteWarning')}
                    confirmLabel={t('common.delete')}
                    onConfirm={async () => (await attempt(() => models.remove(saved))) && setExit('goBack')}
                    onClose={() => setDeleting(false)}
                />
            )}
            <UnsavedGuard hasChanges={!exit && Object.keys(typed).length > 0} />
        </Screen>
    );
}
