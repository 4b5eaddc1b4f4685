import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Row, Rows } from '../../../components';
import { useAttempt } from '../../../hooks/useStore';
import { startTroubleshooting } from '../../../store/blocker/thunks';
import { SiteSettingsRow } from '../../privacy/sites/SiteSettingsRow';
import { PickerRow } from '../picker/PickerRow';

interface ReportToolsProps {
    isBlocking: boolean;
    onOpenBlocker(): void;
}

/** What the user can do about the page, at the foot of its report. */
export function ReportTools({ isBlocking, onOpenBlocker }: ReportToolsProps): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const [isExplaining, setExplaining] = useState(false);
    const close = (): void => setExplaining(false);
    return (
        <>
            <Rows>
                {isBlocking && <PickerRow />}
                <Row icon="repair" title={t('blocker.repair.title')} onPress={() => setExplaining(true)} />
                <SiteSettingsRow />
                <Row icon="list" title={t('blocker.title')} onPress={onOpenBlocker} />
            </Rows>
            {isExplaining && (
                <Dialog
                    title={t('blocker.repair.intro')}
                    message={t('blocker.repair.introHint')}
                    onClose={close}
                    cancellable
                    actions={[{ label: t('blocker.repair.start'), onPress: () => attempt(startTroubleshooting()) }]}
                />
            )}
        </>
    );
}
