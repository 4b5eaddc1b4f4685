import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, Row, RowButton, Rows, Section } from '../../components';
import { searchEngineName } from '../../constants/searchEngines';
import { displayOrigin } from '../../core/address/display';
import { typedAddress } from '../../core/address/input';
import { bareUrl, URL_LIMIT } from '../../core/library/page';
import type { Suggestion } from '../../core/library/suggestions';
import { TITLE_LIMIT } from '../../core/tabs/tab';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useStored } from '../../hooks/useStored';
import { pasteAndGo, suggest, suggestRecent, takeSuggestion } from '../../store/library/suggestions';
import { submitAddress } from '../../store/pages/thunks';
import type { Thunk } from '../../store/types';
import { nameOf, PageRow } from '../library/PageRow';

interface SuggestionsProps {
    /** Empty until the user has typed something. */
    query: string;
    onGo(action: Thunk<unknown>): void;
    /** Puts an address into the field, to be edited further. */
    onFill(text: string): void;
}

/** Where the typed text leads, and the tabs, bookmarks and history that fit it. */
export function Suggestions({ query, onGo, onFill }: SuggestionsProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { history } = useEnvironment().storage;
    const template = useAppSelector(state => state.settings.searchTemplate);
    const read = useCallback(
        async () => ({ areRecent: query === '', all: await dispatch(query === '' ? suggestRecent() : suggest(query)) }),
        [dispatch, query],
    );
    const found = useStored(history, read);

    function trailingOf(suggestion: Suggestion): ReactElement {
        if (suggestion.source === 'tab') {
            return <Badge tone="accent" text={t('address.openTab')} />;
        }
        const label = t('address.fill', { name: nameOf(suggestion) });
        return (
            <>
                {suggestion.source === 'bookmark' && <Icon name="star" size={16} tone="accent" />}
                <RowButton icon="fill" label={label} onPress={() => onFill(suggestion.url)} />
            </>
        );
    }

    const isAddress = typedAddress(query.slice(0, URL_LIMIT)) !== null;
    const engine = searchEngineName(template) ?? displayOrigin(template);
    const rows = found && found.all.length > 0 && (
        <Rows>
            {found.all.map(suggestion => (
                <PageRow
                    key={suggestion.url}
                    url={suggestion.url}
                    title={suggestion.title}
                    detail={bareUrl(suggestion.url).slice(0, TITLE_LIMIT).replace(/\/$/, '')}
                    trailing={trailingOf(suggestion)}
                    onPress={() => onGo(takeSuggestion(suggestion))}
                />
            ))}
        </Rows>
    );
    return (
        <>
            <Rows>
                {query === '' ? (
                    <Row
                        icon="paste"
                        title={t('address.pasteAndGo')}
                        trailing={null}
                        onPress={() => onGo(pasteAndGo())}
                    />
                ) : (
                    <Row
                        icon={isAddress ? 'globe' : 'search'}
                        iconTone="accent"
                        title={query.slice(0, TITLE_LIMIT)}
                        detail={isAddress ? t('address.go') : t('address.searchWith', { engine })}
                        lines={1}
                        trailing={null}
                        onPress={() => onGo(submitAddress(query))}
                    />
                )}
            </Rows>
            {rows && found.areRecent ? <Section title={t('address.recent')}>{rows}</Section> : rows}
        </>
    );
}
