import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row, Rows, Section } from '../../components';
import { DEFAULTS } from '../../constants/defaults';
import { laidOut, type LayoutRules } from '../../core/layout';
import { useSetting } from '../../hooks/useSetting';
import { useAppDispatch } from '../../hooks/useStore';
import { notice } from '../../store/notice/slice';
import { SPACE } from '../../theme/tokens';
import { type Description, OrderedRows } from './OrderedRows';

interface LayoutEditorProps<Id extends string> {
    setting: 'toolbar' | 'menu' | 'linkMenu' | 'newTabSections';
    rules: LayoutRules<Id>;
    describe(id: Id): Description;
    title?: string;
}

/** Chooses what one of the user's layouts shows, and in what order. */
export function LayoutEditor<Id extends string>({
    setting,
    rules,
    describe,
    title,
}: LayoutEditorProps<Id>): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [stored, store] = useSetting(setting);
    const { all, required, limit } = rules;
    const shown = laidOut(stored, rules);
    const available = all.filter(id => !shown.includes(id));
    const isFull = shown.length === limit;

    /** What only a newer version knows stays in, for the device that it was synced from. */
    function change(ids: Id[]): Promise<boolean> {
        return store([...ids, ...stored.filter(id => !all.includes(id as Id))]);
    }

    async function reset(): Promise<void> {
        if (await store(DEFAULTS.settings[setting])) {
            const action = { label: t('common.undo'), run: () => store(stored) };
            dispatch(notice.actions.shown({ text: t('customise.wasReset'), action }));
        }
    }

    return (
        <>
            <Section
                title={
                    title ?? (limit ? t('customise.shownOf', { count: shown.length, limit }) : t('customise.shown'))
                }>
                <OrderedRows
                    ids={shown}
                    required={required}
                    emptyHint={t('customise.noneShown')}
                    describe={describe}
                    onChange={change}
                    onRemove={removed => change(shown.filter(id => id !== removed))}
                />
            </Section>
            {available.length > 0 && (
                <Section title={t(isFull ? 'customise.full' : 'customise.available')}>
                    <Rows>
                        {available.map(id => (
                            <Row
                                key={id}
                                {...describe(id)}
                                trailing={
                                    <IconButton
                                        kind="plain"
                                        tone="accent"
                                        icon="add"
                                        label={t('customise.add', { name: describe(id).title })}
                                        disabled={isFull}
                                        onPress={() => change([...shown, id])}
                                        style={styles.add}
                                    />
                                }
                            />
                        ))}
                    </Rows>
                </Section>
            )}
            <Button kind="outlined" label={t('customise.reset')} onPress={reset} style={styles.reset} />
        </>
    );
}

const styles = StyleSheet.create({
    add: { marginEnd: -SPACE.medium },
    reset: { marginTop: SPACE.small },
});
