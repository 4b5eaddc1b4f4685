import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Footnote, IconButton, Row, Rows, Screen, Section, SwitchRow } from '../../../components';
import { SITE_DEFAULTS } from '../../../constants/defaults';
import { hostOf, siteOf } from '../../../core/address/url';
import { useAppDispatch } from '../../../hooks/useStore';
import { notice } from '../../../store/notice/slice';
import { offerReloadAfterChanges } from '../../../store/privacy/sites';
import type { Routes } from '../../routes';
import { IncognitoLook } from '../../tabs/IncognitoLook';
import { PermissionRows } from './PermissionRows';
import { ProtectionRows } from './ProtectionRows';
import { nameOfOrigin, useSite } from './useSite';

/** One origin's permissions and exceptions. */
export function SiteSettingsScreen({
    route,
    navigation,
}: NativeStackScreenProps<Routes, 'SiteSettings'>): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { origin, incognito } = route.params;
    const site = useSite(origin, incognito);

    useEffect(() => dispatch(offerReloadAfterChanges()), [dispatch]);

    async function reset(): Promise<void> {
        const action = { label: t('common.undo'), run: () => site.change(site.settings) };
        if (await site.change(SITE_DEFAULTS)) {
            // Undo could come after incognito has ended.
            dispatch(
                notice.actions.shown({ text: t('privacy.sites.wasReset'), action: incognito ? undefined : action }),
            );
        }
    }

    return (
        <IncognitoLook isOn={incognito}>
            <Screen
                title={t('privacy.sites.title')}
                subtitle={nameOfOrigin(origin)}
                actions={
                    <IconButton
                        icon="list"
                        label={t('privacy.sites.all')}
                        onPress={() => navigation.popTo('SiteList')}
                    />
                }>
                {incognito && <Footnote>{t('privacy.sites.incognito')}</Footnote>}
                <Section title={t('privacy.sites.permissions')}>
                    <PermissionRows {...site} />
                </Section>
                <Section title={t('privacy.protections.title')}>
                    <ProtectionRows {...site} />
                </Section>
                <Section title={t('common.more')}>
                    <Rows>
                        <SwitchRow
                            icon="desktop"
                            title={t('privacy.sites.names.desktop')}
                            value={site.settings.desktop}
                            onChange={desktop => site.change({ desktop })}
                        />
                        {!incognito && (
                            <Row
                                icon="delete"
                                title={t('privacy.sites.clear')}
                                onPress={() => navigation.navigate('ClearData', { site: siteOf(hostOf(origin)) })}
                            />
                        )}
                        {!shallowEqual(site.settings, SITE_DEFAULTS) && (
                            <Row icon="update" title={t('privacy.sites.reset')} trailing={null} onPress={reset} />
                        )}
                    </Rows>
                </Section>
            </Screen>
        </IncognitoLook>
    );
}
