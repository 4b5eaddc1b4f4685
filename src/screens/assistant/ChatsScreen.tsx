import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, EmptyCard, IconButton, Row, RowButton, Screen } from '../../components';
import { displayOrigin } from '../../core/address/display';
import type { Chat } from '../../core/assistant/chat';
import { timeAgo } from '../../core/dates';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { useStoredList } from '../../hooks/useStored';
import type { Stretch } from '../../storage/library/statements';
import { openChat } from '../../store/assistant/sheet';
import { selectIsIncognito } from '../../store/tabs/selectors';
import { SearchedList } from '../library/SearchedList';
import { IncognitoLook } from '../tabs/IncognitoLook';

/** The chats of the kind of tab in view, newest first. */
export function ChatsScreen(): ReactElement {
    const { t } = useTranslation();
    const { runtime, services } = useEnvironment();
    const { chats } = runtime.assistant;
    const attempt = useAttempt();
    const incognito = useAppSelector(selectIsIncognito);
    const [query, setQuery] = useState('');
    const [deleting, setDeleting] = useState<Chat | 'all' | null>(null);
    const read = useCallback(
        (stretch: Stretch) => chats.search(query.trim(), incognito, stretch),
        [chats, query, incognito],
    );
    const list = useStoredList(chats, read);

    function renderRow(chat: Chat): ReactElement {
        const { id, title, pageUrl } = chat;
        const when = timeAgo(chat.updatedAt, services.clock.now());
        const label = t('assistant.chats.delete', { title });
        return (
            <Row
                icon={pageUrl ? 'file' : 'chats'}
                title={title}
                detail={pageUrl ? `${when} · ${displayOrigin(pageUrl)}` : when}
                lines={1}
                trailing={<RowButton icon="delete" label={label} onPress={() => setDeleting(chat)} />}
                onPress={() => attempt(openChat(id))}
            />
        );
    }

    return (
        <IncognitoLook isOn={incognito}>
            <Screen
                title={t('assistant.chats.title')}
                subtitle={t(incognito ? 'assistant.chats.incognito' : 'assistant.chats.subtitle')}
                scrolls={false}
                actions={
                    !incognito && (
                        <IconButton
                            icon="delete"
                            label={t('assistant.chats.deleteAll')}
                            disabled={query === '' && list.items?.length === 0}
                            onPress={() => setDeleting('all')}
                        />
                    )
                }>
                <SearchedList
                    list={list}
                    searchLabel={t('assistant.chats.search')}
                    query={query}
                    onQuery={setQuery}
                    empty={
                        <EmptyCard
                            icon="chats"
                            title={t('assistant.chats.empty')}
                            hint={t('assistant.chats.emptyHint')}
                        />
                    }
                    renderRow={renderRow}
                />
                {deleting && (
                    <ConfirmDialog
                        title={t(`assistant.chats.${deleting === 'all' ? 'deleteAllQuestion' : 'deleteQuestion'}`)}
                        message={deleting === 'all' ? undefined : deleting.title}
                        confirmLabel={t('common.delete')}
                        onConfirm={() =>
                            attempt(() => (deleting === 'all' ? chats.clear({}) : chats.remove(deleting.id)))
                        }
                        onClose={() => setDeleting(null)}
                    />
                )}
            </Screen>
        </IncognitoLook>
    );
}
