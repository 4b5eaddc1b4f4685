import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Section, TextDialog } from '../../components';
import { searchEngineName } from '../../constants/searchEngines';
import { displayOrigin } from '../../core/address/display';
import { typedAddress } from '../../core/address/input';
import { NEW_TAB_URL } from '../../core/address/url';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSetting';
import { useAttempt } from '../../hooks/useStore';

/** The search engine, the home page and the default browser. */
export function GeneralSection(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { shell } = useEnvironment().services;
    const attempt = useAttempt();
    const [template] = useSetting('searchTemplate');
    const [homePage, setHomePage] = useSetting('homePage');
    const [isEditingHome, setEditingHome] = useState(false);
    const ownHome = homePage === NEW_TAB_URL ? '' : homePage;

    async function saveHome(text: string): Promise<string | boolean> {
        const url = text === '' ? NEW_TAB_URL : typedAddress(text);
        return url === null ? t('common.notAnAddress') : setHomePage(url);
    }

    return (
        <Section title={t('settings.general')}>
            <Rows>
                <Row
                    icon="search"
                    title={t('settings.searchEngine')}
                    detail={searchEngineName(template) ?? displayOrigin(template)}
                    onPress={() => navigation.navigate('SearchEngine')}
                />
                <Row
                    icon="home"
                    title={t('settings.homePage')}
                    detail={ownHome || t('settings.newTabPage')}
                    onPress={() => setEditingHome(true)}
                />
                <Row
                    icon="globe"
                    title={t('settings.defaultBrowser')}
                    detail={t('settings.defaultBrowserHint')}
                    onPress={() => attempt(() => shell.openDefaultBrowserSettings())}
                />
            </Rows>
            {isEditingHome && (
                <TextDialog
                    title={t('settings.homePage')}
                    label={t('settings.homePageField')}
                    content="address"
                    initial={ownHome}
                    onSubmit={saveHome}
                    onClose={() => setEditingHome(false)}
                />
            )}
        </Section>
    );
}
