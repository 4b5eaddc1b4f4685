import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { PinPad } from './PinPad';
import { useCountdown } from './useCountdown';

interface EnterPinProps {
    title: string;
    onProven(by: 'pin' | 'screenLock'): unknown;
    /** Further buttons for under the pad. */
    children?: ReactNode;
}

/** Has the user prove who they are: by the PIN, or by the phone's screen lock if they forgot it. */
export function EnterPin({ title, onProven, children }: EnterPinProps): ReactElement {
    const { t } = useTranslation();
    const { runtime, services } = useEnvironment();
    const { lock } = runtime;
    const [problem, setProblem] = useState('');
    const [seconds, countDown] = useCountdown();

    useEffect(() => {
        lock.waitLeft().then(countDown, () => setProblem(t('lock.unchecked')));
    }, [lock, countDown, t]);

    async function check(pin: string): Promise<void> {
        setProblem('');
        try {
            const verdict = await lock.proveByPin(pin);
            if (verdict.kind === 'right') {
                await onProven('pin');
            } else if (verdict.kind === 'wrong') {
                setProblem(t('lock.wrong', { count: verdict.triesLeft }));
            } else if (verdict.kind === 'mustWait') {
                countDown(await lock.waitLeft());
            } else {
                setProblem(t('lock.missing'));
            }
        } catch (error) {
            services.logger.error('The PIN could not be checked', error);
            setProblem(t('lock.unchecked'));
        }
    }

    async function askScreenLock(): Promise<void> {
        const answer = await lock.proveByScreenLock({
            title: t('lock.resetQuestion'),
            cancelLabel: t('common.cancel'),
        });
        if (answer === 'proven') {
            await onProven('screenLock');
        } else if (answer === 'unavailable') {
            setProblem(t('lock.noReset'));
        }
    }

    return (
        <PinPad
            title={title}
            hint={seconds > 0 ? t('lock.wait', { seconds }) : t('lock.enter')}
            problem={problem}
            disabled={seconds > 0}
            onSubmit={check}>
            <Button kind="plain" label={t('lock.forgot')} onPress={askScreenLock} />
            {children}
        </PinPad>
    );
}
