import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows } from '../../../components';
import { displayOrigin } from '../../../core/address/display';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';
import { reviewKept } from '../../../store/userscripts/thunks';
import { type ScriptProps, ScriptSwitch } from '../ScriptSwitch';

/** Whether a script runs, and whatever about it needs the user. */
export function StatusCard({ script }: ScriptProps): ReactElement {
    const { t } = useTranslation();
    const { review } = useEnvironment().runtime.userscripts;
    const attempt = useAttempt();
    const error = useAppSelector(state => state.userscripts.errors[script.id]);
    const { id: scriptId, header, source, installUrl, enabled, offeredVersion } = script;
    return (
        <Rows>
            {script.confirmed ? (
                <Row
                    icon="code"
                    iconTone={enabled ? 'accent' : 'muted'}
                    title={t(enabled ? 'userscripts.detail.on' : 'userscripts.detail.off')}
                    detail={header.description}
                    lines={4}
                    trailing={<ScriptSwitch script={script} />}
                />
            ) : (
                <Row
                    icon="alert"
                    iconTone="warning"
                    title={t('userscripts.detail.unconfirmed')}
                    detail={t('userscripts.detail.unconfirmedHint')}
                    lines={4}
                    onPress={() => review.set({ scriptId, header, source, installUrl })}
                />
            )}
            {offeredVersion !== null && (
                <Row
                    icon="download"
                    iconTone="accent"
                    title={t('userscripts.state.offered', { version: offeredVersion })}
                    detail={t('userscripts.detail.offeredHint')}
                    onPress={() => attempt(reviewKept(script, 'offered'))}
                />
            )}
            {error && (
                <Row
                    icon="alert"
                    iconTone="danger"
                    title={t('userscripts.detail.error', { site: displayOrigin(error.origin) })}
                    detail={error.message}
                    detailTone="danger"
                    lines={8}
                />
            )}
        </Rows>
    );
}
