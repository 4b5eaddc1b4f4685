import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Section } from '../../components';

const LAYOUTS = [
    { setting: 'toolbar', icon: 'toolbar' },
    { setting: 'menu', icon: 'menu' },
    { setting: 'linkMenu', icon: 'link' },
] as const;

/** The way to the editors of the toolbar, the menus and the new tab page. */
export function LayoutSection(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Section title={t('customise.title')}>
            <Rows>
                {LAYOUTS.map(({ setting, icon }) => (
                    <Row
                        key={setting}
                        icon={icon}
                        title={t(`customise.${setting}.title`)}
                        detail={t(`customise.${setting}.hint`)}
                        onPress={() => navigation.navigate('Layout', { setting })}
                    />
                ))}
                <Row
                    icon="shortcuts"
                    title={t('customise.newTab.title')}
                    detail={t('customise.newTab.hint')}
                    onPress={() => navigation.navigate('NewTabEditor')}
                />
            </Rows>
        </Section>
    );
}
