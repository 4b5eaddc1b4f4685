import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FullPageMessage } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { useAttempt } from '../../hooks/useStore';
import type { PlainOffer } from '../../runtime/privacy/addressGuard';
import { turnBack } from '../../store/blocker/blockedPage';
import { continueWithoutHttps } from '../../store/privacy/sites';

interface PlainHttpPageProps {
    offer: PlainOffer;
}

/** Asks before a page is opened, or a form sent, without https. */
export function PlainHttpPage({ offer }: PlainHttpPageProps): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const goOn = (always: boolean): unknown => attempt(continueWithoutHttps(offer, always));
    return (
        <FullPageMessage
            icon="unlocked"
            tone="warning"
            title={t(offer.isForm ? 'privacy.plain.formTitle' : 'privacy.plain.title')}
            hint={t(offer.isForm ? 'privacy.plain.formHint' : 'privacy.plain.hint', {
                site: displayOrigin(offer.url),
            })}>
            <Button label={t('privacy.plain.turnBack')} onPress={() => attempt(turnBack())} />
            <Button kind="outlined" label={t('privacy.plain.once')} onPress={() => goOn(false)} />
            <Button kind="plain" label={t('privacy.plain.always')} onPress={() => goOn(true)} />
        </FullPageMessage>
    );
}
