import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedGuardProps {
    hasChanges: boolean;
}

/** Asks before its screen is left with typed text that is not saved. */
export function UnsavedGuard({ hasChanges }: UnsavedGuardProps): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);
    usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
    return (
        leaving && (
            <ConfirmDialog
                title={t('common.discardQuestion')}
                confirmLabel={t('common.discard')}
                onConfirm={() => navigation.dispatch(leaving)}
                onClose={() => setLeaving(null)}
            />
        )
    );
}
