import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, EmptyCard, IconButton, Rows, Screen, Section, Switch, Text, TextDialog } from '../../components';
import { typedAddress } from '../../core/address/input';
import type { FilterList } from '../../core/filters/list';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSetting';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { BlockingStatus } from './BlockingStatus';
import { ListRow } from './ListRow';

type OpenDialog = { kind: 'add' } | { kind: 'list'; list: FilterList } | null;

/** The blocker's switch and its filter lists. */
export function BlockerScreen(): ReactElement {
    const { t } = useTranslation();
    const { lists } = useEnvironment().runtime;
    const attempt = useAttempt();
    const all = useAppSelector(state => state.filterLists);
    const [isOn, setOn] = useSetting('blockingEnabled');
    const [dialog, setDialog] = useState<OpenDialog>(null);
    const close = (): void => setDialog(null);

    async function subscribe(text: string): Promise<string | boolean> {
        const url = typedAddress(text);
        if (url === null) {
            return t('common.notAnAddress');
        }
        const failure = await lists.subscribe(url).catch(() => 'storage' as const);
        return failure === null || t(`blocker.failure.${failure}`);
    }

    return (
        <Screen
            title={t('blocker.title')}
            subtitle={t('blocker.subtitle')}
            actions={
                <>
                    <IconButton
                        icon="update"
                        label={t('blocker.updateNow')}
                        onPress={() => attempt(() => lists.updateAll())}
                    />
                    <IconButton
                        icon="add"
                        kind="filled"
                        label={t('blocker.addList')}
                        onPress={() => setDialog({ kind: 'add' })}
                    />
                </>
            }>
            <BlockingStatus trailing={<Switch label={t('blocker.globalSwitch')} value={isOn} onChange={setOn} />} />
            <Section title={t('blocker.lists', { count: all.length })}>
                {all.length === 0 ? (
                    <EmptyCard icon="list" title={t('blocker.noLists')} hint={t('blocker.noListsHint')} />
                ) : (
                    <Rows>
                        {all.map(list => (
                            <ListRow key={list.id} list={list} onPress={() => setDialog({ kind: 'list', list })} />
                        ))}
                    </Rows>
                )}
            </Section>
            {dialog?.kind === 'add' && (
                <TextDialog
                    title={t('blocker.addList')}
                    label={t('blocker.listAddress')}
                    content="address"
                    confirmLabel={t('common.add')}
                    onSubmit={subscribe}
                    onClose={close}
                />
            )}
            {dialog?.kind === 'list' && (
                <Dialog
                    title={dialog.list.name}
                    message={dialog.list.sourceUrl}
                    onClose={close}
                    actions={[
                        {
                            label: t('common.remove'),
                            kind: 'destructive',
                            onPress: () => attempt(() => lists.remove(dialog.list.id).then(close)),
                        },
                        { label: t('common.done'), onPress: close },
                    ]}>
                    <Text>
                        {t('blocker.skipped', {
                            rules: t('blocker.rules', { count: dialog.list.ruleCount }),
                            count: dialog.list.skippedCount,
                        })}
                    </Text>
                    {dialog.list.failure && (
                        <Text tone="danger">{t(`blocker.failure.${dialog.list.failure.reason}`)}</Text>
                    )}
                </Dialog>
            )}
        </Screen>
    );
}
