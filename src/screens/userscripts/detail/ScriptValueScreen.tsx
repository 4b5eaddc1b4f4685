import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEditor, IconButton, Screen, UnsavedGuard } from '../../../components';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppDispatch, useAttempt } from '../../../hooks/useStore';
import { notice } from '../../../store/notice/slice';
import type { Routes } from '../../routes';

/** Null if the text is not JSON. */
function laidOut(text: string, indent: number): string | null {
    try {
        return JSON.stringify(JSON.parse(text), null, indent);
    } catch {
        return null;
    }
}

/** Edits one stored value. Scripts that are running hear of the change. */
export function ScriptValueScreen({ route, navigation }: NativeStackScreenProps<Routes, 'ScriptValue'>): ReactElement {
    const { t } = useTranslation();
    const { scriptId, valueKey } = route.params;
    const { values } = useEnvironment().runtime.userscripts;
    const dispatch = useAppDispatch();
    const attempt = useAttempt();
    const [stored] = useState(() => values.of(scriptId, false).entries.get(valueKey) ?? 'null');
    const [initial] = useState(() => laidOut(stored, 2) ?? stored);
    const [text, setText] = useState(initial);
    const [state, setState] = useState<'editing' | 'invalid' | 'done'>('editing');
    const put = (json: string | null): Promise<number> => values.change(scriptId, false, [[valueKey, json]]);

    useEffect(() => {
        if (state === 'done') {
            navigation.goBack();
        }
    }, [state, navigation]);

    async function save(): Promise<void> {
        const json = laidOut(text, 0);
        await (json !== null && put(json));
        setState(json === null ? 'invalid' : 'done');
    }

    async function remove(): Promise<void> {
        await put(null);
        const action = { label: t('common.undo'), run: () => put(stored) };
        dispatch(notice.actions.shown({ text: t('userscripts.value.deleted'), action }));
        setState('done');
    }

    return (
        <Screen
            title={valueKey}
            subtitle={t('userscripts.value.label')}
            scrolls={false}
            actions={
                <>
                    <IconButton icon="delete" label={t('common.delete')} onPress={() => attempt(remove)} />
                    <IconButton icon="check" kind="filled" label={t('common.save')} onPress={() => attempt(save)} />
                </>
            }>
            <CodeEditor
                label={t('userscripts.value.label')}
                value={text}
                errors={state === 'invalid' ? [{ line: 1, message: t('userscripts.value.notJson') }] : []}
                onChange={changed => {
                    setText(changed);
                    setState('editing');
                }}
            />
            <UnsavedGuard hasChanges={text !== initial && state !== 'done'} />
        </Screen>
    );
}
