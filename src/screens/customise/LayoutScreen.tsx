import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { ACTIONS } from '../browser/actions';
import { MENU_RULES, TOOLBAR_RULES } from '../browser/layouts';
import { LINK_ACTIONS, LINK_MENU_RULES } from '../browser/linkActions';
import type { Routes } from '../routes';
import { LayoutEditor } from './LayoutEditor';

/** The editor of the toolbar, the menu or the long-press menu. */
export function LayoutScreen({ route }: NativeStackScreenProps<Routes, 'Layout'>): ReactElement {
    const { t } = useTranslation();
    const { setting } = route.params;
    return (
        <Screen title={t(`customise.${setting}.title`)} subtitle={t('customise.subtitle')}>
            {setting === 'linkMenu' ? (
                <LayoutEditor
                    setting={setting}
                    rules={LINK_MENU_RULES}
                    describe={id => ({ icon: LINK_ACTIONS[id].icon, title: t(`browser.linkActions.${id}`) })}
                />
            ) : (
                <LayoutEditor
                    setting={setting}
                    rules={setting === 'toolbar' ? TOOLBAR_RULES : MENU_RULES}
                    describe={id => ({ icon: ACTIONS[id].icon, title: t(`browser.actions.${id}`) })}
                />
            )}
        </Screen>
    );
}
