import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FullPageMessage } from '../../components';
import type { LaunchState } from '../../store/launch/slice';

interface TroubleProps {
    kind: Exclude<LaunchState, 'starting' | 'ready'> | 'crashed';
    onRetry(): unknown;
}

/** Shown in place of the whole app when it cannot go on. */
export function Trouble({ kind, onRetry }: TroubleProps): ReactElement {
    const { t } = useTranslation();
    return (
        <FullPageMessage
            icon="alert"
            tone="danger"
            title={t(`common.trouble.${kind}.title`)}
            hint={t(`common.trouble.${kind}.hint`)}>
            <Button label={t('common.retry')} onPress={onRetry} />
        </FullPageMessage>
    );
}
