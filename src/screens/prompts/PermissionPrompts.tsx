import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { displayOrigin } from '../../core/address/display';
import type { PagePermission } from '../../services/webViewClient';
import type { PromptProps } from './promptProps';

function inWords(permissions: PagePermission[], t: TFunction): string {
    return permissions.map(permission => t(`permissions.names.${permission}`)).join(t('permissions.and'));
}

/** Asks whether a site may use the camera, the microphone, the location or protected media. */
export function PermissionPrompt({ details, onAnswer }: PromptProps<'permission'>): ReactElement {
    const { t } = useTranslation();
    return (
        <Dialog
            title={t('permissions.question', {
                site: displayOrigin(details.origin),
                what: inWords(details.permissions, t),
            })}
            onClose={() => onAnswer(null)}
            actions={[
                { label: t('permissions.once'), onPress: () => onAnswer('once') },
                { label: t('permissions.always'), kind: 'outlined', onPress: () => onAnswer('always') },
                { label: t('permissions.block'), kind: 'outlined', onPress: () => onAnswer('block') },
            ]}
        />
    );
}

/** Says that the phone, not the user's choice for this site, refused the page. */
export function SystemDeniedPrompt({ details, onAnswer }: PromptProps<'systemDenied'>): ReactElement {
    const { t } = useTranslation();
    return (
        <Dialog
            title={t('permissions.systemDenied', { what: inWords(details.permissions, t) })}
            message={t('permissions.systemDeniedHint')}
            onClose={() => onAnswer(null)}
            actions={[
                { label: t('common.close'), kind: 'outlined', onPress: () => onAnswer(null) },
                { label: t('permissions.openSettings'), onPress: () => onAnswer('openSettings') },
            ]}
        />
    );
}
