import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Row, Rows, Switch } from '../../components';
import type { SyncFile } from '../../core/sync/file';
import { CATEGORIES, type Category } from '../../core/sync/records';

interface BackupDialogProps {
    title: string;
    message: string;
    confirmLabel: string;
    /** The backup that is to be merged, if it is not one that is to be saved. */
    file?: SyncFile;
    onConfirm(categories: Category[]): Promise<unknown>;
    onClose(): void;
}

/** Asks which categories go into a backup, or are taken from one. History goes into one only if asked for. */
export function BackupDialog({ file, confirmLabel, onConfirm, onClose, ...texts }: BackupDialogProps): ReactElement {
    const { t } = useTranslation();
    const offered = CATEGORIES.filter(category => !file || file[category]?.length);
    const [isOn, setOn] = useState({ bookmarks: true, history: Boolean(file), settings: true, userscripts: true });
    const chosen = offered.filter(category => isOn[category]);
    return (
        <Dialog
            {...texts}
            onClose={onClose}
            cancellable
            actions={[
                { label: confirmLabel, disabled: chosen.length === 0, onPress: () => onConfirm(chosen).then(onClose) },
            ]}>
            <Rows>
                {offered.map(category => (
                    <Row
                        key={category}
                        title={t(`sync.category.${category}`)}
                        detail={file && t('sync.backup.items', { count: file[category]?.length ?? 0 })}
                        trailing={
                            <Switch
                                label={t('sync.backup.include', { category: t(`sync.category.${category}`) })}
                                value={isOn[category]}
                                onChange={value => setOn({ ...isOn, [category]: value })}
                            />
                        }
                    />
                ))}
            </Rows>
        </Dialog>
    );
}
