import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { overlay } from '../../../store/overlay/slice';
import { selectActiveSite } from '../../../store/settings/selectors';

/** Leads from a sheet over the page to its site's settings. */
export function SiteSettingsRow(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { origin, incognito } = useAppSelector(selectActiveSite);

    function open(): void {
        dispatch(overlay.actions.closed());
        navigation.navigate('SiteSettings', { origin, incognito });
    }

    return <Row icon="sliders" title={t('privacy.sites.title')} onPress={open} />;
}
