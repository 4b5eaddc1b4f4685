import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Button,
    Card,
    ConfirmDialog,
    Footnote,
    IconButton,
    Row,
    Rows,
    Screen,
    Section,
    Text,
} from '../../../components';
import { catalogueEntryAt } from '../../../constants/listCatalogue';
import { displayUrl } from '../../../core/address/display';
import { type SkippedRule, STARTER_LIST_ID } from '../../../core/filters/list';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';
import type { Routes } from '../../routes';
import { ListRow } from './ListRow';
import { SkippedSheet } from './SkippedSheet';

type OpenDialog = { kind: 'remove' } | { kind: 'skipped'; rules: SkippedRule[] } | null;

/** Where one list comes from, how fresh it is, and how much of it is in use. */
export function FilterListScreen({
    route,
    navigation,
}: NativeStackScreenProps<Routes, 'FilterList'>): ReactElement | null {
    const { t } = useTranslation();
    const { runtime, services } = useEnvironment();
    const attempt = useAttempt();
    const { id } = route.params;
    const list = useAppSelector(state => state.blocker.lists.find(each => each.id === id));
    const [dialog, setDialog] = useState<OpenDialog>(null);
    const close = (): void => setDialog(null);

    if (!list) {
        return null;
    }
    const status = (
        <Card>
            <ListRow list={list} />
        </Card>
    );
    if (id === STARTER_LIST_ID) {
        return (
            <Screen title={t('blocker.list.title')}>
                {status}
                <Text tone="muted">{t('blocker.list.starterHint')}</Text>
            </Screen>
        );
    }

    async function showSkipped(): Promise<void> {
        setDialog({ kind: 'skipped', rules: await runtime.lists.skippedIn(id) });
    }

    return (
        <Screen
            title={t('blocker.list.title')}
            actions={
                <IconButton
                    icon="update"
                    label={t('blocker.list.update')}
                    disabled={!list.enabled}
                    onPress={() => attempt(() => runtime.lists.update(id))}
                />
            }>
            {status}
            {list.failure && (
                <Card>
                    <Row icon="alert" iconTone="danger" lines={4} title={t(`blocker.failure.${list.failure.reason}`)} />
                </Card>
            )}
            <Section title={t('blocker.list.details')}>
                <Rows>
                    <Row
                        title={t('blocker.listAddress')}
                        detail={displayUrl(list.sourceUrl)}
                        lines={4}
                        trailing={
                            <IconButton
                                icon="share"
                                label={t('common.share')}
                                onPress={() => attempt(() => services.sharing.share(displayUrl(list.sourceUrl)))}
                            />
                        }
                    />
                    <Row
                        title={t('blocker.list.lastUpdate')}
                        detail={
                            list.lastFetched === null
                                ? t('blocker.list.never')
                                : dayjs(list.lastFetched).format('D MMMM YYYY, HH:mm')
                        }
                    />
                    <Row
                        title={t('blocker.list.rules')}
                        detail={t('blocker.list.counts', { used: list.ruleCount, skipped: list.skippedCount })}
                        trailing={
                            list.skippedCount > 0 && (
                                <IconButton
                                    icon="list"
                                    label={t('blocker.list.skipped')}
                                    onPress={() => attempt(showSkipped)}
                                />
                            )
                        }
                    />
                    {catalogueEntryAt(list.sourceUrl)?.trusted && (
                        <Row title={t('blocker.list.trusted')} detail={t('blocker.list.trustedHint')} lines={3} />
                    )}
                </Rows>
            </Section>
            <Footnote>{t('blocker.list.schedule')}</Footnote>
            <Button kind="destructive" label={t('blocker.list.remove')} onPress={() => setDialog({ kind: 'remove' })} />
            {dialog?.kind === 'skipped' && <SkippedSheet rules={dialog.rules} onClose={close} />}
            {dialog?.kind === 'remove' && (
                <ConfirmDialog
                    title={t('blocker.list.removeQuestion', { name: list.name })}
                    confirmLabel={t('common.remove')}
                    onConfirm={() => attempt(() => runtime.lists.remove(id).then(() => navigation.goBack()))}
                    onClose={close}
                />
            )}
        </Screen>
    );
}
