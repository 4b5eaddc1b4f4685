import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, LongList, Row, Screen, Tile } from '../../components';
import { outline } from '../../core/library/bookmark';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';
import { useStored } from '../../hooks/useStored';
import { SPACE } from '../../theme/tokens';
import { nameOf } from '../library/PageRow';
import type { Routes } from '../routes';
import { NewFolderDialog } from './NewFolderDialog';
import { useLeaveWhen } from './useLeaveWhen';

interface Place {
    folderId: string | null;
    title: string;
    level: number;
}

/** Deeper folders are drawn at this level, so that their names still have room. */
const DEEPEST_LEVEL = 6;

/** The tree of folders, to pick the one that a bookmark goes to. A folder is not offered itself or its content. */
export function MoveBookmarkScreen({ route }: NativeStackScreenProps<Routes, 'MoveBookmark'>): ReactElement {
    const { id } = route.params;
    const { t } = useTranslation();
    const { storage, services } = useEnvironment();
    const attempt = useAttempt();
    const [isNaming, setNaming] = useState(false);
    const [isMoved, setMoved] = useState(false);

    const read = useCallback(async () => {
        const [moved, folders] = await Promise.all([storage.bookmarks.get(id), storage.bookmarks.folders()]);
        const places: Place[] = [{ folderId: null, title: t('bookmarks.title'), level: 0 }];
        for (const { bookmark, depth } of outline(folders.filter(folder => folder.id !== id))) {
            places.push({ folderId: bookmark.id, title: bookmark.title, level: depth + 1 });
        }
        return moved && { moved, places };
    }, [storage, id, t]);
    const tree = useStored(storage.bookmarks, read);
    useLeaveWhen(isMoved || tree === null);

    async function moveTo(folderId: string | null): Promise<void> {
        setMoved(await attempt(() => storage.bookmarks.move(id, folderId, services.clock.now())));
    }

    function renderRow({ folderId, title, level }: Place): ReactElement {
        return (
            <Row
                title={title}
                lines={1}
                leading={
                    <View style={{ marginStart: Math.min(level, DEEPEST_LEVEL) * SPACE.large }}>
                        <Tile icon={folderId ? 'folder' : 'bookmark'} tone="accent" />
                    </View>
                }
                checked={folderId === tree?.moved.parentId}
                onPress={() => moveTo(folderId)}
            />
        );
    }

    return (
        <Screen
            title={t('bookmarks.move')}
            subtitle={tree ? nameOf(tree.moved) : undefined}
            scrolls={false}
            actions={<IconButton icon="newFolder" label={t('bookmarks.newFolder')} onPress={() => setNaming(true)} />}>
            {tree && (
                <LongList items={tree.places} keyExtractor={place => place.folderId ?? ''} renderRow={renderRow} />
            )}
            {isNaming && <NewFolderDialog parentId={tree?.moved.parentId ?? null} onClose={() => setNaming(false)} />}
        </Screen>
    );
}
