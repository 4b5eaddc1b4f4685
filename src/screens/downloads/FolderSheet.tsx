import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';
import type { SavedFile } from '../../services/files';

interface FolderSheetProps {
    /** Null is the phone's own Downloads. */
    folder: SavedFile | null;
    onChange(folder: SavedFile | null): unknown;
    onClose(): void;
}

/** The choice between the phone's Downloads and a folder of the user's own. */
export function FolderSheet({ folder, onChange, onClose }: FolderSheetProps): ReactElement {
    const { t } = useTranslation();
    const { files } = useEnvironment().services;
    const attempt = useAttempt();
    return (
        <ChoiceSheet
            title={t('downloads.saveLocation')}
            onClose={onClose}
            choices={[
                {
                    icon: 'download',
                    title: t('downloads.publicFolder'),
                    detail: t('downloads.publicFolderHint'),
                    checked: folder === null,
                    onPress: () => onChange(null),
                },
                {
                    icon: 'folder',
                    title: t('downloads.chooseFolder'),
                    detail: folder?.name,
                    checked: folder !== null,
                    onPress: () => attempt(async () => onChange((await files.pickFolder()) ?? folder)),
                },
            ]}
        />
    );
}
