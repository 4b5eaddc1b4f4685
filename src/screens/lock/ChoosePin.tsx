import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PIN_LENGTH } from '../../core/lock/rules';
import { useEnvironment } from '../../hooks/useEnvironment';
import { PinPad } from './PinPad';

interface ChoosePinProps {
    onSaved?(): void;
    /** Buttons for under the pad. */
    children: ReactNode;
}

/** Takes a new PIN twice, and stores it. */
export function ChoosePin({ onSaved, children }: ChoosePinProps): ReactElement {
    const { t } = useTranslation();
    const { runtime, services } = useEnvironment();
    const [first, setFirst] = useState<string | null>(null);
    const [problem, setProblem] = useState('');

    function startAgain(reason: string): void {
        setFirst(null);
        setProblem(reason);
    }

    async function take(pin: string): Promise<void> {
        setProblem('');
        if (first === null) {
            setFirst(pin);
        } else if (pin !== first) {
            startAgain(t('lock.mismatch'));
        } else {
            await runtime.lock.setPin(pin).then(onSaved, error => {
                services.logger.error('The PIN could not be stored', error);
                startAgain(t('lock.unsaved'));
            });
        }
    }

    return (
        <PinPad
            title={t(first === null ? 'lock.choose' : 'lock.repeat')}
            hint={first === null ? t('lock.chooseHint', PIN_LENGTH) : t('lock.repeatHint')}
            problem={problem}
            onSubmit={take}>
            {children}
        </PinPad>
    );
}
