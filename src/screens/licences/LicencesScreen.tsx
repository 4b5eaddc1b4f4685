import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard, LongList, Row, Screen, SearchField } from '../../components';
import notices from './notices.json';

/** The open-source packages that ship in the app. */
export function LicencesScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [query, setQuery] = useState('');
    const { packages } = notices;
    const wanted = query.trim().toLowerCase();
    return (
        <Screen title={t('licences.title')} subtitle={t('licences.count', { count: packages.length })} scrolls={false}>
            <SearchField label={t('licences.search')} value={query} onChange={setQuery} />
            <LongList
                items={packages.filter(({ name, licence }) => `${name} ${licence}`.toLowerCase().includes(wanted))}
                keyExtractor={({ name, version }) => `${name}@${version}`}
                renderRow={item => (
                    <Row
                        title={item.name}
                        detail={`${item.version} · ${item.licence}`}
                        onPress={() => navigation.navigate('Licence', { index: packages.indexOf(item) })}
                    />
                )}
                ListEmptyComponent={
                    <EmptyCard icon="search" title={t('licences.none')} hint={t('licences.noneHint')} />
                }
            />
        </Screen>
    );
}
