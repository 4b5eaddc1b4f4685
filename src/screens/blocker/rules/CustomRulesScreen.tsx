import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEditor, IconButton, Screen, UnsavedGuard } from '../../../components';
import { textOfRules } from '../../../core/blocker/customRules';
import type { CompiledList } from '../../../core/filters/compileList';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppDispatch, useAttempt } from '../../../hooks/useStore';
import { notice } from '../../../store/notice/slice';
import { ExamplesSheet } from './ExamplesSheet';

/** Most rules are invalid while half typed, so they are judged in the pauses. */
const CHECK_AFTER_MS = 300;

function useCheck(text: string): CompiledList | null {
    const { runtime, services } = useEnvironment();
    const [checked, setChecked] = useState<CompiledList | null>(null);
    useEffect(() => {
        let isLatest = true;
        const cancel = services.scheduler.after(CHECK_AFTER_MS, async () => {
            const outcome = await runtime.customRules.check(text);
            setChecked(before => (isLatest ? outcome : before));
        });
        return () => {
            isLatest = false;
            cancel();
        };
    }, [runtime, services, text]);
    return checked;
}

/** The user's own rules, checked as they are typed. A line with an error is saved too, but not applied. */
export function CustomRulesScreen(): ReactElement {
    const { t } = useTranslation();
    const { customRules } = useEnvironment().runtime;
    const dispatch = useAppDispatch();
    const attempt = useAttempt();
    const [saved, setSaved] = useState(() => ({ ...customRules.value, text: textOfRules(customRules.value.rules) }));
    const [text, setText] = useState(saved.text);
    const [showsExamples, setShowsExamples] = useState(false);
    const checked = useCheck(text);

    async function save(): Promise<void> {
        const stored = await customRules.replace(text, saved.rules);
        const storedText = textOfRules(stored.rules);
        setSaved({ ...stored, text: storedText });
        setText(typed => (typed === text ? storedText : typed));
        dispatch(notice.actions.shown({ text: t('blocker.custom.saved') }));
    }

    return (
        <Screen
            scrolls={false}
            title={t('blocker.custom.title')}
            subtitle={t('blocker.rules', { count: (checked ?? saved).ruleCount })}
            actions={
                <>
                    <IconButton
                        icon="info"
                        label={t('blocker.custom.examples')}
                        onPress={() => setShowsExamples(true)}
                    />
                    <IconButton
                        icon="check"
                        kind="filled"
                        label={t('common.save')}
                        disabled={text === saved.text}
                        onPress={() => attempt(save)}
                    />
                </>
            }>
            <CodeEditor
                label={t('blocker.custom.title')}
                placeholder={t('blocker.custom.placeholder')}
                value={text}
                onChange={setText}
                errors={checked?.skipped.map(({ line, problem }) => ({
                    line,
                    message: t(`blocker.problems.${problem}`),
                }))}
            />
            <UnsavedGuard hasChanges={text !== saved.text} />
            {showsExamples && (
                <ExamplesSheet
                    onPick={rule => setText(text.trim() === '' ? rule : `${text.trimEnd()}\n${rule}`)}
                    onClose={() => setShowsExamples(false)}
                />
            )}
        </Screen>
    );
}
