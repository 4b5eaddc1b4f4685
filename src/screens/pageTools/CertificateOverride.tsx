import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';

interface CertificateOverrideProps {
    tabId: string;
    url: string;
}

/** The way past a bad certificate, as to a router at home. It takes a second tap, after a warning. */
export function CertificateOverride({ tabId, url }: CertificateOverrideProps): ReactElement | null {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const { connections } = useEnvironment().runtime.pageTools;
    const [isAsking, setAsking] = useState(false);
    if (!connections.canOverrule(tabId, url)) {
        return null;
    }
    return (
        <>
            <Button kind="plain" label={t('pageTools.certificate.goOn')} onPress={() => setAsking(true)} />
            {isAsking && (
                <ConfirmDialog
                    title={t('pageTools.certificate.question', { site: displayOrigin(url) })}
                    message={t('pageTools.certificate.warning')}
                    confirmLabel={t('pageTools.certificate.confirm')}
                    onConfirm={() => attempt(() => connections.overrule(tabId, url))}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
