import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';

/** The way from Settings to the userscripts. */
export function UserscriptsRow(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Row
            icon="code"
            title={t('userscripts.title')}
            detail={t('userscripts.subtitle')}
            onPress={() => navigation.navigate('Userscripts')}
        />
    );
}
