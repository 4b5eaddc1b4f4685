import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyCard, Screen } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { connectSync } from '../../store/sync/thunks';
import { AccountSection } from './AccountSection';
import { BackupSection } from './BackupSection';
import { CategorySection } from './CategorySection';
import { DeletionCard } from './DeletionCard';
import { LastChanges } from './LastChanges';
import { StatusCard } from './StatusCard';

/** Connecting to Drive, choosing what goes there, and the backup file. */
export function SyncScreen(): ReactElement {
    const { t } = useTranslation();
    const { isRegistered } = useEnvironment().services.google;
    const attempt = useAttempt();
    const { account, heldDeletion, lastChanges } = useAppSelector(state => state.sync);
    const texts = isRegistered ? 'invitation' : 'unregistered';
    return (
        <Screen title={t('sync.title')} subtitle={t('sync.subtitle')}>
            {account === null ? (
                <EmptyCard
                    icon="cloud"
                    tone={isRegistered ? 'accent' : 'muted'}
                    title={t(`sync.${texts}.title`)}
                    hint={t(`sync.${texts}.hint`)}>
                    {isRegistered && <Button label={t('sync.connect')} onPress={() => attempt(connectSync())} />}
                </EmptyCard>
            ) : (
                <StatusCard />
            )}
            {heldDeletion && <DeletionCard {...heldDeletion} />}
            {isRegistered && <CategorySection />}
            {lastChanges && <LastChanges {...lastChanges} />}
            {account !== null && <AccountSection account={account} />}
            <BackupSection />
        </Screen>
    );
}
