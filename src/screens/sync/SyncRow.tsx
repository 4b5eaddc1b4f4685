import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { needsUser } from '../../core/sync/status';
import { useAppSelector } from '../../hooks/useStore';
import { stateOf } from './stateOf';

/** The way from Settings to sync, which also says when sync has stopped. */
export function SyncRow(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const status = useAppSelector(({ sync }) => sync);
    const state = useAppSelector(stateOf);
    return (
        <Row
            icon="cloud"
            title={t('sync.title')}
            detail={status.account === null ? t('sync.subtitle') : t(`sync.state.${state}`)}
            detailTone={needsUser(status) ? 'danger' : 'muted'}
            onPress={() => navigation.navigate('Sync')}
        />
    );
}
