import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Row } from '../../components';
import { timeAgo } from '../../core/dates';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { connectSync } from '../../store/sync/thunks';
import { SPACE } from '../../theme/tokens';
import { STATE_LOOKS, stateOf } from './stateOf';

/** How sync stands, and the one thing to do about it. */
export function StatusCard(): ReactElement {
    const { t } = useTranslation();
    const { runtime, services } = useEnvironment();
    const attempt = useAttempt();
    const { problem, syncedAt, isSyncing } = useAppSelector(({ sync }) => sync);
    const state = useAppSelector(stateOf);
    const lastSync =
        syncedAt === null
            ? t('sync.neverSynced')
            : t('sync.lastSync', { when: timeAgo(syncedAt, services.clock.now()) });
    return (
        <Card aria-live="polite">
            <Row
                {...STATE_LOOKS[state]}
                title={t(`sync.state.${state}`)}
                detail={problem && !isSyncing ? `${t(`sync.advice.${problem}`)} ${lastSync}.` : lastSync}
                lines={5}
            />
            {problem === 'reconnect' ? (
                <Button label={t('sync.reconnect')} style={styles.button} onPress={() => attempt(connectSync())} />
            ) : (
                <Button
                    label={t('sync.syncNow')}
                    icon="update"
                    disabled={isSyncing}
                    style={styles.button}
                    onPress={() => runtime.sync.syncNow()}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    button: { margin: SPACE.medium, marginTop: SPACE.tight },
});
