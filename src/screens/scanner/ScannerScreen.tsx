import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyCard, Screen } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';
import { ScanningView } from './ScanningView';
import { ScanResult } from './ScanResult';
import { useCameraAccess } from './useCameraAccess';

type Outcome = { kind: 'read'; text: string } | { kind: 'failed' };

/** Reads a QR code, and shows what it says before anything is done with it. */
export function ScannerScreen(): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const { permissions, shell } = useEnvironment().services;
    const access = useCameraAccess();
    const [outcome, setOutcome] = useState<Outcome | null>(null);
    const isScanning = access === 'granted' && !outcome;

    function show(text: string): void {
        shell.tick();
        setOutcome({ kind: 'read', text });
    }

    function content(): ReactNode {
        if (outcome?.kind === 'read') {
            return <ScanResult text={outcome.text} onAgain={() => setOutcome(null)} />;
        }
        if (access === 'denied') {
            return (
                <EmptyCard icon="camera" title={t('scanner.denied.title')} hint={t('scanner.denied.hint')}>
                    <Button label={t('permissions.openSettings')} onPress={() => attempt(permissions.openSettings)} />
                </EmptyCard>
            );
        }
        if (outcome) {
            return (
                <EmptyCard
                    icon="alert"
                    tone="warning"
                    title={t('scanner.failed.title')}
                    hint={t('scanner.failed.hint')}>
                    <Button label={t('common.retry')} onPress={() => setOutcome(null)} />
                </EmptyCard>
            );
        }
        return isScanning && <ScanningView onCode={show} onFailed={() => setOutcome({ kind: 'failed' })} />;
    }

    return (
        <Screen title={t('scanner.title')} subtitle={t('scanner.subtitle')} scrolls={!isScanning}>
            {content()}
        </Screen>
    );
}
