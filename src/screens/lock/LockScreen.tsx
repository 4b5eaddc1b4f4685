import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { useSystemBack } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';
import type { Sensor } from '../../services/owner';
import { ChoosePin } from './ChoosePin';
import { EnterPin } from './EnterPin';
import { useOnLeaving } from './useOnLeaving';

/** Asks for the fingerprint, over a PIN pad to fall back on. */
export function LockScreen(): ReactElement {
    const { t } = useTranslation();
    const { runtime, services } = useEnvironment();
    const { lock } = runtime;
    const { scheme } = useTheme();
    const attempt = useAttempt();
    const [sensor, setSensor] = useState<Sensor | null>(null);
    const [isResetting, setResetting] = useState(false);

    const askSensor = useCallback(
        () => lock.unlockBySensor({ title: t('lock.unlockQuestion'), cancelLabel: t('lock.usePin') }),
        [lock, t],
    );
    useEffect(() => {
        void lock.sensor().then(setSensor).then(askSensor);
    }, [lock, askSensor]);
    useOnLeaving(() => setResetting(false));
    useSystemBack(() => {
        services.shell.leave();
        return true;
    });

    return (
        <View role="dialog" aria-modal aria-label={t('lock.locked')} style={StyleSheet.absoluteFill}>
            {/* An incognito tab behind the lock has set the bar to its own colours. */}
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            {isResetting ? (
                <ChoosePin>
                    <Button kind="plain" label={t('lock.turnOff')} onPress={() => attempt(() => lock.turnOff())} />
                </ChoosePin>
            ) : (
                <EnterPin title={t('lock.locked')} onProven={by => (by === 'pin' ? lock.unlock() : setResetting(true))}>
                    {sensor && <Button kind="plain" label={t(`lock.sensor.${sensor}.use`)} onPress={askSensor} />}
                </EnterPin>
            )}
        </View>
    );
}
