import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Overlay } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppDispatch, useAttempt } from '../../hooks/useStore';
import { notice } from '../../store/notice/slice';
import { ChoosePin } from './ChoosePin';
import { EnterPin } from './EnterPin';
import { useOnLeaving } from './useOnLeaving';

export type PinTaskKind = 'choose' | 'change' | 'turnOff';

interface PinTaskProps {
    kind: PinTaskKind;
    onClose(): void;
}

/** Sets, changes or removes the PIN. The last two first ask for the present one. */
export function PinTask({ kind, onClose }: PinTaskProps): ReactElement {
    const { t } = useTranslation();
    const { lock } = useEnvironment().runtime;
    const dispatch = useAppDispatch();
    const attempt = useAttempt();
    const [isProven, setProven] = useState(false);
    useOnLeaving(() => setProven(false));

    function onProven(): unknown {
        return kind === 'turnOff' ? attempt(() => lock.turnOff()).then(onClose) : setProven(true);
    }

    function onSaved(): void {
        if (kind === 'change') {
            dispatch(notice.actions.shown({ text: t('lock.changed') }));
        }
        onClose();
    }

    const title = t(`lock.${kind}`);
    const cancel = <Button kind="plain" label={t('common.cancel')} onPress={onClose} />;
    return (
        <Overlay label={title} onClose={onClose}>
            {kind === 'choose' || isProven ? (
                <ChoosePin onSaved={onSaved}>{cancel}</ChoosePin>
            ) : (
                <EnterPin title={title} onProven={onProven}>
                    {cancel}
                </EnterPin>
            )}
        </Overlay>
    );
}
