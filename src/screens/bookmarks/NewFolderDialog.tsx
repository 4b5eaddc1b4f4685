import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextDialog } from '../../components';
import { TITLE_LIMIT } from '../../core/tabs/tab';
import { useAttempt } from '../../hooks/useStore';
import { addBookmark } from '../../store/library/bookmarks';

interface NewFolderDialogProps {
    parentId: string | null;
    onClose(): void;
}

/** Asks for a new folder's name, and makes it. */
export function NewFolderDialog({ parentId, onClose }: NewFolderDialogProps): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();

    async function create(name: string): Promise<string | boolean> {
        const title = name.slice(0, TITLE_LIMIT);
        return title === '' ? t('bookmarks.nameMissing') : attempt(addBookmark({ parentId, title, url: null }));
    }

    return (
        <TextDialog title={t('bookmarks.newFolder')} label={t('bookmarks.name')} onSubmit={create} onClose={onClose} />
    );
}
