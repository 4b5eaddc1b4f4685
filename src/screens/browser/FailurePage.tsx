import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FullPageMessage } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { useAttempt } from '../../hooks/useStore';
import type { PageFailure } from '../../runtime/pages/navigator';
import { reload } from '../../store/pages/thunks';
import { BlockedPage } from '../blocker/BlockedPage';
import { CertificateOverride } from '../pageTools/CertificateOverride';

interface FailurePageProps {
    tabId: string;
    failure: PageFailure;
}

/** Says why a page did not load. */
export function FailurePage({ tabId, failure: { reason, url, verdict } }: FailurePageProps): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    if (verdict) {
        return <BlockedPage url={url} verdict={verdict} />;
    }
    return (
        <FullPageMessage
            icon={reason === 'offline' ? 'offline' : 'alert'}
            tone={reason === 'insecure' ? 'danger' : 'warning'}
            title={t(`browser.failure.${reason}.title`)}
            hint={t(`browser.failure.${reason}.hint`, { site: displayOrigin(url) })}>
            <Button label={t('common.retry')} onPress={() => attempt(reload())} />
            {reason === 'insecure' && <CertificateOverride tabId={tabId} url={url} />}
        </FullPageMessage>
    );
}
