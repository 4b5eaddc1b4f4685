import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';
import { selectActiveSite } from '../../../store/settings/selectors';
import type { Thunk } from '../../../store/types';

/** A saved rule names its site, so in incognito the user is asked first. Gives a way to save, and the question. */
export function useRuleConsent(): [save: (saving: Thunk<unknown>) => unknown, question: ReactElement | null] {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const { incognito } = useAppSelector(selectActiveSite);
    const [waiting, setWaiting] = useState<{ saving: Thunk<unknown> } | null>(null);
    return [
        saving => (incognito ? setWaiting({ saving }) : attempt(saving)),
        waiting && (
            <ConfirmDialog
                title={t('blocker.report.incognitoQuestion')}
                message={t('blocker.report.incognitoHint')}
                confirmLabel={t('common.save')}
                onConfirm={() => attempt(waiting.saving)}
                onClose={() => setWaiting(null)}
            />
        ),
    ];
}
