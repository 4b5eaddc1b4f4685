import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyCard, LongList, SearchField } from '../../components';
import type { StoredList } from '../../hooks/useStored';

interface SearchedListProps<Item> {
    list: StoredList<Item>;
    searchLabel: string;
    query: string;
    onQuery(query: string): void;
    /** Shown when there is nothing, and nothing is searched for. */
    empty: ReactElement;
    renderRow(item: Item): ReactElement;
    sectionOf?(item: Item): string;
}

/** A stored list under its search field, with what to show when it has no rows. */
export function SearchedList<Item extends { id: string }>(props: SearchedListProps<Item>): ReactElement {
    const { list, searchLabel, query, onQuery, empty, ...rows } = props;
    const { t } = useTranslation();

    function content(items: Item[]): ReactElement {
        if (items.length > 0) {
            return <LongList {...rows} items={items} keyExtractor={item => item.id} onEndReached={list.readMore} />;
        }
        if (list.hasFailed) {
            return (
                <EmptyCard
                    icon="alert"
                    tone="danger"
                    title={t('library.unreadable')}
                    hint={t('library.unreadableHint')}>
                    <Button kind="outlined" label={t('common.retry')} onPress={list.readMore} />
                </EmptyCard>
            );
        }
        if (query.trim() !== '') {
            return <EmptyCard icon="search" title={t('library.noMatches')} hint={t('library.noMatchesHint')} />;
        }
        return empty;
    }

    return (
        <>
            <SearchField label={searchLabel} value={query} onChange={onQuery} />
            {list.items && content(list.items)}
        </>
    );
}
