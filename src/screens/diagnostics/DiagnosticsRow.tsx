import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { useAppSelector } from '../../hooks/useStore';

/** The way from Settings to the statistics. */
export function DiagnosticsRow(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const detail = t(useAppSelector(state => state.settings.statsEnabled) ? 'diagnostics.isOn' : 'common.off');
    return (
        <Row
            icon="statistics"
            title={t('diagnostics.title')}
            detail={detail}
            onPress={() => navigation.navigate('Diagnostics')}
        />
    );
}
