import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FullPageMessage } from '../../components';
import { useAppDispatch } from '../../hooks/useStore';
import { startAfresh, startDespiteDamage } from '../../store/launch/recovery';
import type { LaunchState } from '../../store/launch/slice';

interface TroubleProps {
    kind: Exclude<LaunchState, 'starting' | 'ready'> | 'crashed';
    onRetry(): unknown;
}

/** Shown in place of the whole app when it cannot go on. */
export function Trouble({ kind, onRetry }: TroubleProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [isConfirming, setIsConfirming] = useState(false);
    const isDamaged = kind === 'damaged' || kind === 'partlyDamaged';

    if (isDamaged && isConfirming) {
        return (
            <FullPageMessage
                key="afresh"
                icon="alert"
                tone="warning"
                title={t('common.trouble.afresh.title')}
                hint={t('common.trouble.afresh.hint')}>
                <Button label={t('common.trouble.afresh.confirm')} onPress={() => dispatch(startAfresh())} />
                <Button kind="outlined" label={t('common.cancel')} onPress={() => setIsConfirming(false)} />
            </FullPageMessage>
        );
    }
    return (
        <FullPageMessage
            icon="alert"
            tone="danger"
            title={t(`common.trouble.${kind}.title`)}
            hint={t(`common.trouble.${kind}.hint`)}>
            {kind === 'partlyDamaged' ? (
                <Button label={t('common.trouble.carryOn')} onPress={() => dispatch(startDespiteDamage())} />
            ) : (
                <Button label={t('common.retry')} onPress={onRetry} />
            )}
            {isDamaged && (
                <Button
                    kind="outlined"
                    label={t('common.trouble.afresh.offer')}
                    onPress={() => setIsConfirming(true)}
                />
            )}
        </FullPageMessage>
    );
}
