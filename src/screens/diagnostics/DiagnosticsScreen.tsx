import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton, Row, Rows, Screen, Section, Switch, Text } from '../../components';
import { COUNTERS, type Report, reportText } from '../../core/diagnostics/report';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSetting';
import { useAttempt } from '../../hooks/useStore';
import { useStored } from '../../hooks/useStored';
import { Faults } from './Faults';

function useReport(): Report | undefined {
    const { runtime, storage } = useEnvironment();
    const read = useCallback(
        () => runtime.diagnostics.save().then(() => storage.diagnostics.load()),
        [runtime, storage],
    );
    return useStored(storage.diagnostics, read);
}

/** All that the app has recorded about itself, to read, share or clear. */
export function DiagnosticsScreen(): ReactElement {
    const { t } = useTranslation();
    const { runtime, services } = useEnvironment();
    const attempt = useAttempt();
    const [isOn, setOn] = useSetting('statsEnabled');
    const [isClearing, setClearing] = useState(false);
    const report = useReport();
    const isEmpty = !report || Object.keys(report.counts).length + report.faults.length === 0;

    function share(): Promise<boolean> {
        const heading = `${t('common.appName')} ${services.crashes.versions()}`;
        return attempt(() => report && services.sharing.share(reportText(report, heading)));
    }

    const actions = (
        <>
            <IconButton
                icon="delete"
                label={t('diagnostics.clear')}
                disabled={isEmpty}
                onPress={() => setClearing(true)}
            />
            <IconButton kind="filled" icon="share" label={t('diagnostics.share')} disabled={isEmpty} onPress={share} />
        </>
    );
    return (
        <Screen title={t('diagnostics.title')} subtitle={t('diagnostics.subtitle')} actions={actions}>
            <Rows>
                <Row
                    icon="statistics"
                    iconTone={isOn ? 'accent' : 'muted'}
                    title={t(isOn ? 'diagnostics.isOn' : 'diagnostics.isOff')}
                    detail={t('diagnostics.promise')}
                    lines={8}
                    trailing={<Switch label={t('diagnostics.switch')} value={isOn} onChange={setOn} />}
                />
            </Rows>
            {report && (
                <>
                    <Section title={t('diagnostics.counts')}>
                        <Rows>
                            {COUNTERS.map(name => (
                                <Row
                                    key={name}
                                    title={t(`diagnostics.counters.${name}`)}
                                    trailing={
                                        <Text face="digits" tone="muted">
                                            {(report.counts[name] ?? 0).toLocaleString()}
                                        </Text>
                                    }
                                />
                            ))}
                        </Rows>
                    </Section>
                    <Section title={t('diagnostics.faults')}>
                        <Faults faults={report.faults} />
                    </Section>
                </>
            )}
            {isClearing && (
                <ConfirmDialog
                    title={t('diagnostics.clearQuestion')}
                    message={t('diagnostics.clearHint')}
                    confirmLabel={t('diagnostics.confirmClear')}
                    onConfirm={() => attempt(() => runtime.diagnostics.clear())}
                    onClose={() => setClearing(false)}
                />
            )}
        </Screen>
    );
}
