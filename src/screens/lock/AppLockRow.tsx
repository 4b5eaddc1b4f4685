import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { useAppSelector } from '../../hooks/useStore';

/** The way from Settings to the lock. */
export function AppLockRow(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOn = useAppSelector(state => state.settings.lockEnabled);
    return (
        <Row
            icon="lock"
            title={t('lock.title')}
            detail={t(isOn ? 'common.on' : 'common.off')}
            onPress={() => navigation.navigate('AppLock')}
        />
    );
}
