import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmDialog, Row, Section } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';

interface AccountSectionProps {
    account: string;
}

/** Whose Drive it is, and the way to stop. */
export function AccountSection({ account }: AccountSectionProps): ReactElement {
    const { t } = useTranslation();
    const { runtime } = useEnvironment();
    const attempt = useAttempt();
    const [isAsking, setAsking] = useState(false);
    return (
        <Section title={t('sync.account')} action={{ label: t('sync.disconnect'), onPress: () => setAsking(true) }}>
            <Card>
                <Row icon="cloud" title={account} detail={t('sync.accountHint')} />
            </Card>
            {isAsking && (
                <ConfirmDialog
                    title={t('sync.disconnectQuestion')}
                    message={t('sync.disconnectWarning')}
                    confirmLabel={t('sync.confirmDisconnect')}
                    onConfirm={() => attempt(() => runtime.sync.disconnect())}
                    onClose={() => setAsking(false)}
                />
            )}
        </Section>
    );
}
