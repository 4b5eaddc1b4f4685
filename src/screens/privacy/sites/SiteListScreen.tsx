import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard, LongList, Row, Screen, SearchField } from '../../../components';
import { useAppSelector } from '../../../hooks/useStore';
import { SiteIcon } from '../../library/SiteIcon';
import { overridesInWords } from '../wording';
import { nameOfOrigin } from './useSite';

/** Every site that has a setting of its own. */
export function SiteListScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const saved = useAppSelector(state => state.sites.saved);
    const [query, setQuery] = useState('');
    const all = useMemo(
        () =>
            Object.entries(saved)
                .map(([origin, overrides = {}]) => ({ origin, overrides, name: nameOfOrigin(origin) }))
                .sort((a, b) => (a.origin.split('//')[1] < b.origin.split('//')[1] ? -1 : 1)),
        [saved],
    );
    return (
        <Screen scrolls={false} title={t('privacy.sites.title')} subtitle={t('privacy.sites.subtitle')}>
            {all.length === 0 ? (
                <EmptyCard icon="sliders" title={t('privacy.sites.empty')} hint={t('privacy.sites.emptyHint')} />
            ) : (
                <>
                    <SearchField label={t('privacy.sites.search')} value={query} onChange={setQuery} />
                    <LongList
                        items={all.filter(({ name }) => name.includes(query.trim().toLowerCase()))}
                        keyExtractor={({ origin }) => origin}
                        ListEmptyComponent={
                            <EmptyCard
                                icon="search"
                                title={t('privacy.sites.noMatch')}
                                hint={t('privacy.sites.noMatchHint')}
                            />
                        }
                        renderRow={({ origin, name, overrides }) => (
                            <Row
                                leading={<SiteIcon url={origin} />}
                                title={name}
                                detail={overridesInWords(overrides, t)}
                                onPress={() => navigation.navigate('SiteSettings', { origin, incognito: false })}
                            />
                        )}
                    />
                </>
            )}
        </Screen>
    );
}
