import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stepper } from '../../components';
import { MOST_CONNECTIONS } from '../../core/downloads/rules';

interface ConnectionsRowProps {
    value: number;
    /** False for a server that is known to send a file only whole. */
    hasRanges?: boolean;
    onChange(value: number): unknown;
}

/** How many connections a download may use. */
export function ConnectionsRow({ value, hasRanges = true, onChange }: ConnectionsRowProps): ReactElement {
    const { t } = useTranslation();
    const title = t('downloads.connections');
    return (
        <Row
            icon="connections"
            title={title}
            detail={
                hasRanges ? t('downloads.connectionsHint', { most: MOST_CONNECTIONS }) : t('downloads.oneConnection')
            }
            trailing={
                hasRanges && (
                    <Stepper label={title} value={value} least={1} most={MOST_CONNECTIONS} onChange={onChange} />
                )
            }
        />
    );
}
