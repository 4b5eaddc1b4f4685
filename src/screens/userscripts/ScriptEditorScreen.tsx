import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEditor, IconButton, Screen, UnsavedGuard } from '../../components';
import { linesOf } from '../../core/userscripts/changes';
import { parseHeader } from '../../core/userscripts/header';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectScript } from '../../store/userscripts/selectors';
import { noticingRefusal, saveEdit } from '../../store/userscripts/thunks';
import type { Routes } from '../routes';

function templateFor(name: string): string {
    const entries = [`name     ${name}`, 'version  1.0', 'match    https://example.com/*', 'grant    none'];
    return ['// ==UserScript==', ...entries.map(entry => `// @${entry}`), '// ==/UserScript==', '', ''].join('\n');
}

function errorsIn(source: string, t: TFunction): { line: number; message: string }[] {
    const header = parseHeader(source);
    return 'refused' in header
        ? [{ line: header.line, message: t(`userscripts.refusal.${header.refused}`) }]
        : header.skipped.map(({ line, key }) => ({ line, message: t('userscripts.editor.unusable', { key }) }));
}

/** Writes or edits a script, with the errors of its header by line. */
export function ScriptEditorScreen({
    route,
    navigation,
}: NativeStackScreenProps<Routes, 'ScriptEditor'>): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const script = useAppSelector(state => selectScript(state, route.params.scriptId));
    const title = script?.header.name ?? t('userscripts.editor.newScript');
    const [initial] = useState(() => (script ? linesOf(script.source).join('\n') : templateFor(title)));
    const [text, setText] = useState(initial);
    const [submitted, setSubmitted] = useState<string | null>(null);
    const isSaved = useAppSelector(
        state => text === submitted && state.userscripts.installed.some(each => each.source === text),
    );
    const settledText = useDeferredValue(text);
    const errors = useMemo(() => errorsIn(settledText, t), [settledText, t]);

    useEffect(() => {
        if (isSaved) {
            navigation.goBack();
        }
    }, [isSaved, navigation]);

    function save(): Promise<void> {
        setSubmitted(text);
        return dispatch(noticingRefusal(saveEdit(text, script)));
    }

    return (
        <Screen
            title={title}
            subtitle={t('userscripts.editor.subtitle')}
            scrolls={false}
            actions={<IconButton icon="check" kind="filled" label={t('common.save')} onPress={save} />}>
            <CodeEditor label={t('userscripts.editor.label')} value={text} errors={errors} onChange={setText} />
            <UnsavedGuard hasChanges={text !== initial && !isSaved} />
        </Screen>
    );
}
