import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceSheet, Row, Rows, Screen, Section, Switch, SwitchRow, Text } from '../../components';
import { LOCK_TIMEOUTS_SEC } from '../../core/lock/rules';
import { useSetting } from '../../hooks/useSetting';
import { useAppSelector } from '../../hooks/useStore';
import { PinTask, type PinTaskKind } from './PinTask';
import { usePhoneGuards } from './usePhoneGuards';

/** The lock's switch and its options. */
export function AppLockScreen(): ReactElement {
    const { t } = useTranslation();
    const isOn = useAppSelector(state => state.settings.lockEnabled);
    const [timeoutSec, setTimeoutSec] = useSetting('lockTimeoutSec');
    const [usesSensor, setUsesSensor] = useSetting('lockUsesSensor');
    const { sensor, hasScreenLock } = usePhoneGuards();
    const [overlay, setOverlay] = useState<PinTaskKind | 'timeout' | null>(null);
    const close = (): void => setOverlay(null);
    const timeoutText = (seconds: number): string =>
        seconds === 0 ? t('lock.atOnce') : t('lock.afterMinutes', { count: seconds / 60 });
    const sensorLabel = sensor && t(`lock.sensor.${sensor}.allow`);

    return (
        <Screen title={t('lock.title')} subtitle={t('lock.subtitle')}>
            <Rows>
                <Row
                    icon={isOn ? 'lock' : 'unlocked'}
                    iconTone={isOn ? 'accent' : 'muted'}
                    title={t(isOn ? 'lock.isOn' : 'lock.isOff')}
                    detail={t('lock.purpose')}
                    lines={4}
                    trailing={
                        <Switch
                            label={t('lock.switch')}
                            value={isOn}
                            onChange={() => setOverlay(isOn ? 'turnOff' : 'choose')}
                        />
                    }
                />
            </Rows>
            {isOn && (
                <Section title={t('lock.options')}>
                    <Rows>
                        <Row
                            icon="timer"
                            title={t('lock.timeout')}
                            detail={timeoutText(timeoutSec)}
                            onPress={() => setOverlay('timeout')}
                        />
                        {sensorLabel && (
                            <SwitchRow
                                icon="fingerprint"
                                title={sensorLabel}
                                value={usesSensor}
                                onChange={setUsesSensor}
                            />
                        )}
                        <Row icon="key" title={t('lock.change')} onPress={() => setOverlay('change')} />
                    </Rows>
                </Section>
            )}
            <Section title={t('lock.notes')}>
                <Card padded>
                    <Text size="small" tone={hasScreenLock ? 'muted' : 'warning'}>
                        {t(hasScreenLock ? 'lock.resetNote' : 'lock.noResetNote')}
                    </Text>
                    <Text size="small" tone="muted">
                        {t('lock.switcherNote')}
                    </Text>
                </Card>
            </Section>
            {overlay === 'timeout' ? (
                <ChoiceSheet
                    title={t('lock.timeout')}
                    choices={LOCK_TIMEOUTS_SEC.map(seconds => ({
                        title: timeoutText(seconds),
                        checked: seconds === timeoutSec,
                        onPress: () => setTimeoutSec(seconds),
                    }))}
                    onClose={close}
                />
            ) : (
                overlay && <PinTask kind={overlay} onClose={close} />
            )}
        </Screen>
    );
}
