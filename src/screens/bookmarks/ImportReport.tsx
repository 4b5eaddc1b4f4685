import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { IMPORT_LIMIT_MB, type ImportOutcome } from '../../store/library/bookmarkFiles';

interface ImportReportProps {
    outcome: ImportOutcome;
    onClose(): void;
}

const REMARKS = ['known', 'skipped', 'garbled'] as const;

/** Says what an import added and left out, or why the file was refused. */
export function ImportReport({ outcome, onClose }: ImportReportProps): ReactElement {
    const { t } = useTranslation();
    const dialog = { actions: [{ label: t('common.done'), onPress: onClose }], onClose };
    if (typeof outcome === 'string') {
        const reason = t(`bookmarks.refusal.${outcome}`, { limit: IMPORT_LIMIT_MB });
        return <Dialog {...dialog} title={t('bookmarks.refused')} message={reason} />;
    }
    const remarks = REMARKS.filter(kind => outcome[kind] > 0).map(kind =>
        t(`bookmarks.imported.${kind}`, { count: outcome[kind] }),
    );
    const title = t('bookmarks.imported.added', { count: outcome.added });
    return <Dialog {...dialog} title={title} message={remarks.join(' ')} />;
}
