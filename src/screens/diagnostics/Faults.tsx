import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyCard, Row, Rows, Sheet, SheetHeading, Text } from '../../components';
import type { Fault } from '../../core/diagnostics/report';

interface FaultsProps {
    faults: Fault[];
}

/** What went wrong. A row opens all that is kept about it. */
export function Faults({ faults }: FaultsProps): ReactElement {
    const { t } = useTranslation();
    const [opened, setOpened] = useState<Fault | null>(null);
    const whenOf = ({ count, lastDay }: Fault): string =>
        t('diagnostics.happened', { count, day: dayjs(lastDay).format('D MMM YYYY') });

    if (faults.length === 0) {
        return (
            <EmptyCard
                icon="check"
                tone="success"
                title={t('diagnostics.noFaults')}
                hint={t('diagnostics.noFaultsHint')}
            />
        );
    }
    return (
        <>
            <Rows>
                {faults.map(fault => (
                    <Row
                        key={fault.what + fault.trace}
                        icon="alert"
                        iconTone="warning"
                        title={fault.what}
                        detail={whenOf(fault)}
                        onPress={() => setOpened(fault)}
                    />
                ))}
            </Rows>
            {opened && (
                <Sheet label={opened.what} onClose={() => setOpened(null)}>
                    <SheetHeading title={opened.what} detail={whenOf(opened)} />
                    <Card padded>
                        <Text size="caption" face="code" selectable>
                            {opened.trace || t('diagnostics.noTrace')}
                        </Text>
                    </Card>
                </Sheet>
            )}
        </>
    );
}
