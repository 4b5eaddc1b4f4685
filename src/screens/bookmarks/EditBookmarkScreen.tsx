import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, IconButton, Row, Rows, Screen, Section, UnsavedGuard } from '../../components';
import { typedAddress } from '../../core/address/input';
import { keptUrl, URL_LIMIT } from '../../core/library/page';
import { TITLE_LIMIT } from '../../core/tabs/tab';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';
import { useStored } from '../../hooks/useStored';
import { deleteBookmark } from '../../store/library/bookmarks';
import type { Routes } from '../routes';
import { useLeaveWhen } from './useLeaveWhen';

type Fields = Partial<Record<'name' | 'address', string>>;

/** A bookmark's name, address and folder. A folder has no address. */
export function EditBookmarkScreen({
    route,
    navigation,
}: NativeStackScreenProps<Routes, 'EditBookmark'>): ReactElement {
    const { id } = route.params;
    const { t } = useTranslation();
    const { storage, services } = useEnvironment();
    const attempt = useAttempt();
    const [typed, setTyped] = useState<Fields>({});
    const [errors, setErrors] = useState<Fields>({});
    const [isSaved, setSaved] = useState(false);

    const read = useCallback(async () => {
        const found = await storage.bookmarks.get(id);
        return found && { ...found, folder: await storage.bookmarks.get(found.parentId) };
    }, [storage, id]);
    const bookmark = useStored(storage.bookmarks, read);
    useLeaveWhen(isSaved || bookmark === null);
    if (!bookmark) {
        return <Screen title={t('common.edit')}>{null}</Screen>;
    }

    const { isFolder } = bookmark;
    const stored = { name: bookmark.title, address: bookmark.url ?? '' };
    const { name, address } = { ...stored, ...typed };

    async function save(): Promise<void> {
        const page = { title: name.trim(), url: keptUrl(typedAddress(address) ?? '') };
        if (isFolder && page.title === '') {
            setErrors({ name: t('bookmarks.nameMissing') });
        } else if (!isFolder && page.url === null) {
            setErrors({ address: t('common.notAnAddress') });
        } else {
            setSaved(await attempt(() => storage.bookmarks.edit(id, page, services.clock.now())));
        }
    }

    return (
        <Screen
            title={t(isFolder ? 'bookmarks.editFolder' : 'bookmarks.edit')}
            actions={<IconButton icon="check" kind="filled" label={t('common.save')} onPress={save} />}>
            <Field
                label={t('bookmarks.name')}
                value={name}
                error={errors.name}
                maxLength={TITLE_LIMIT}
                onChangeText={text => setTyped({ ...typed, name: text })}
                onSubmitEditing={save}
            />
            {!isFolder && (
                <Field
                    label={t('bookmarks.address')}
                    content="address"
                    value={address}
                    error={errors.address}
                    maxLength={URL_LIMIT}
                    onChangeText={text => setTyped({ ...typed, address: text })}
                    onSubmitEditing={save}
                />
            )}
            <Section title={t('bookmarks.folder')}>
                <Rows>
                    <Row
                        icon="folder"
                        iconTone="accent"
                        title={bookmark.folder?.title ?? t('bookmarks.title')}
                        onPress={() => navigation.navigate('MoveBookmark', { id })}
                    />
                </Rows>
            </Section>
            <Button kind="destructive" label={t('common.delete')} onPress={() => attempt(deleteBookmark(id))} />
            <UnsavedGuard hasChanges={!isSaved && (name !== stored.name || address !== stored.address)} />
        </Screen>
    );
}
