import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FullPageMessage } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';
import type { PageFailure } from '../../runtime/pages/navigator';
import { reload } from '../../store/pages/thunks';
import { BlockedPage } from '../blocker/BlockedPage';
import { CertificateOverride } from '../pageTools/CertificateOverride';
import { PlainHttpPage } from '../privacy/PlainHttpPage';

interface FailurePageProps {
    tabId: string;
    failure: PageFailure;
}

/** Says why a page did not load. */
export function FailurePage({ tabId, failure }: FailurePageProps): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const plainOffer = useEnvironment().runtime.privacy.addresses.plainOfferFor(tabId, failure);
    const { reason, url, verdict } = failure;
    if (plainOffer) {
        return <PlainHttpPage offer={plainOffer} />;
    }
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
