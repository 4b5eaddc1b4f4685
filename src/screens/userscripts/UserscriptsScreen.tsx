import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceSheet, EmptyCard, IconButton, LongList, Row, Rows, Screen } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppDispatch, useAppSelector, useAttempt } from '../../hooks/useStore';
import {
    checkForUpdates,
    noticingRefusal,
    orRefusal,
    reviewFromFile,
    reviewFromUrl,
} from '../../store/userscripts/thunks';
import { AddressDialog } from '../address/AddressDialog';
import { ScriptRow } from './ScriptRow';

/** The installed scripts, and the ways to add one. */
export function UserscriptsScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const attempt = useAttempt();
    const { pageScripts } = useEnvironment().runtime.web.port.capabilities;
    const scripts = useAppSelector(state => state.userscripts.installed);
    const [dialog, setDialog] = useState<'add' | 'address' | null>(null);
    const close = (): void => setDialog(null);
    const add = { label: t('userscripts.add'), onPress: () => setDialog('add') };

    const actions = scripts.length > 0 && (
        <>
            <IconButton
                icon="update"
                label={t('userscripts.check.action')}
                onPress={() => attempt(checkForUpdates())}
            />
            <IconButton icon="add" kind="filled" {...add} />
        </>
    );
    const warning = pageScripts ? null : (
        <Rows>
            <Row
                icon="alert"
                iconTone="warning"
                title={t('userscripts.unsupported')}
                detail={t('userscripts.unsupportedHint')}
            />
        </Rows>
    );

    return (
        <Screen title={t('userscripts.title')} subtitle={t('userscripts.subtitle')} actions={actions} scrolls={false}>
            <LongList
                items={scripts}
                keyExtractor={script => script.id}
                sectionOf={() => t('userscripts.installed', { count: scripts.length })}
                renderRow={script => <ScriptRow script={script} />}
                ListHeaderComponent={warning}
                ListEmptyComponent={
                    <EmptyCard icon="code" title={t('userscripts.empty')} hint={t('userscripts.emptyHint')}>
                        <Button icon="add" {...add} />
                    </EmptyCard>
                }
            />
            {dialog === 'add' && (
                <ChoiceSheet
                    title={t('userscripts.add')}
                    onClose={close}
                    choices={[
                        { icon: 'link', title: t('userscripts.fromUrl'), onPress: () => setDialog('address') },
                        {
                            icon: 'file',
                            title: t('userscripts.fromFile'),
                            onPress: () => dispatch(noticingRefusal(reviewFromFile())),
                        },
                        {
                            icon: 'edit',
                            title: t('userscripts.write'),
                            onPress: () => navigation.navigate('ScriptEditor', {}),
                        },
                    ]}
                />
            )}
            {dialog === 'address' && (
                <AddressDialog
                    title={t('userscripts.fromUrl')}
                    label={t('userscripts.address')}
                    confirmLabel={t('userscripts.next')}
                    onSubmit={url => dispatch(orRefusal(reviewFromUrl(url)))}
                    onClose={close}
                />
            )}
        </Screen>
    );
}
