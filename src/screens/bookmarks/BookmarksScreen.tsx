import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Choice, ChoiceSheet, EmptyCard, IconButton, Row, RowButton, Screen } from '../../components';
import type { Bookmark } from '../../core/library/bookmark';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';
import { useStored, useStoredList } from '../../hooks/useStored';
import type { Stretch } from '../../storage/library/statements';
import { exportBookmarks, importBookmarks, type ImportOutcome } from '../../store/library/bookmarkFiles';
import { deleteBookmark } from '../../store/library/bookmarks';
import { nameOf, PageRow } from '../library/PageRow';
import { SearchedList } from '../library/SearchedList';
import { usePageChoices } from '../library/usePageChoices';
import type { Routes } from '../routes';
import { ImportReport } from './ImportReport';
import { NewFolderDialog } from './NewFolderDialog';
import { useLeaveWhen } from './useLeaveWhen';

type OpenDialog =
    | { kind: 'files' | 'newFolder' }
    | { kind: 'bookmark'; bookmark: Bookmark }
    | { kind: 'imported'; outcome: ImportOutcome }
    | null;

/** One folder of bookmarks, or the top level. A search covers all of them. */
export function BookmarksScreen({ route, navigation }: NativeStackScreenProps<Routes, 'Bookmarks'>): ReactElement {
    const folderId = route.params?.folderId ?? null;
    const { t } = useTranslation();
    const { bookmarks } = useEnvironment().storage;
    const attempt = useAttempt();
    const { open, choicesFor } = usePageChoices();
    const [query, setQuery] = useState('');
    const [isImporting, setImporting] = useState(false);
    const [dialog, setDialog] = useState<OpenDialog>(null);
    const close = (): void => setDialog(null);

    const readFolder = useCallback(() => bookmarks.get(folderId), [bookmarks, folderId]);
    const folder = useStored(bookmarks, readFolder);
    const read = useCallback(
        (stretch: Stretch) => (query.trim() ? bookmarks.search(query, stretch) : bookmarks.inFolder(folderId, stretch)),
        [bookmarks, folderId, query],
    );
    const list = useStoredList(bookmarks, read);
    useLeaveWhen(folderId !== null && folder === null);

    async function importFile(): Promise<void> {
        setImporting(true);
        await attempt(async dispatch => {
            const outcome = await dispatch(importBookmarks());
            setDialog(outcome && { kind: 'imported', outcome });
        });
        setImporting(false);
    }

    function choicesOf({ id, url }: Bookmark): Choice[] {
        return [
            ...(url === null ? [] : choicesFor(url)),
            { icon: 'edit', title: t('common.edit'), onPress: () => navigation.navigate('EditBookmark', { id }) },
            { icon: 'folder', title: t('bookmarks.move'), onPress: () => navigation.navigate('MoveBookmark', { id }) },
            {
                icon: 'delete',
                title: t('common.delete'),
                destructive: true,
                onPress: () => attempt(deleteBookmark(id)),
            },
        ];
    }

    function renderRow(bookmark: Bookmark): ReactElement {
        const { id, url, title } = bookmark;
        const choose = (): void => setDialog({ kind: 'bookmark', bookmark });
        const more = (
            <RowButton icon="more" label={t('library.moreFor', { name: nameOf(bookmark) })} onPress={choose} />
        );
        const row = { title, trailing: more, onLongPress: choose };
        return url === null ? (
            <Row
                {...row}
                icon="folder"
                iconTone="accent"
                lines={1}
                onPress={() => navigation.push('Bookmarks', { folderId: id })}
            />
        ) : (
            <PageRow {...row} url={url} onPress={() => open(url)} />
        );
    }

    const empty = folderId ? (
        <EmptyCard icon="folder" title={t('bookmarks.emptyFolder')} hint={t('bookmarks.emptyFolderHint')} />
    ) : (
        <EmptyCard icon="bookmark" title={t('bookmarks.empty')} hint={t('bookmarks.emptyHint')}>
            <Button label={t('bookmarks.import')} disabled={isImporting} onPress={importFile} />
        </EmptyCard>
    );
    const subtitle = t(folderId ? 'bookmarks.folderSubtitle' : 'bookmarks.subtitle');
    return (
        <Screen
            title={folderId ? (folder?.title ?? '') : t('bookmarks.title')}
            subtitle={isImporting ? t('bookmarks.importing') : subtitle}
            scrolls={false}
            actions={
                <>
                    {folderId === null && (
                        <IconButton
                            icon="more"
                            label={t('bookmarks.files')}
                            disabled={isImporting}
                            onPress={() => setDialog({ kind: 'files' })}
                        />
                    )}
                    <IconButton
                        icon="newFolder"
                        kind="filled"
                        label={t('bookmarks.newFolder')}
                        onPress={() => setDialog({ kind: 'newFolder' })}
                    />
                </>
            }>
            <SearchedList
                list={list}
                searchLabel={t('bookmarks.search')}
                query={query}
                onQuery={setQuery}
                empty={empty}
                renderRow={renderRow}
            />
            {dialog?.kind === 'files' && (
                <ChoiceSheet
                    title={t('bookmarks.files')}
                    onClose={close}
                    choices={[
                        {
                            icon: 'download',
                            title: t('bookmarks.import'),
                            detail: t('bookmarks.importHint'),
                            onPress: importFile,
                        },
                        {
                            icon: 'upload',
                            title: t('bookmarks.export'),
                            detail: t('bookmarks.exportHint'),
                            onPress: () => attempt(exportBookmarks()),
                        },
                    ]}
                />
            )}
            {dialog?.kind === 'bookmark' && (
                <ChoiceSheet title={nameOf(dialog.bookmark)} choices={choicesOf(dialog.bookmark)} onClose={close} />
            )}
            {dialog?.kind === 'newFolder' && <NewFolderDialog parentId={folderId} onClose={close} />}
            {dialog?.kind === 'imported' && <ImportReport outcome={dialog.outcome} onClose={close} />}
        </Screen>
    );
}
