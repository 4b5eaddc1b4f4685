import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '../../components';
import type { Problem } from '../../core/assistant/problem';

interface ProblemCardProps {
    problem: Problem;
    children?: ReactNode;
}

/** Why a model gave no reply, and what to do about it. */
export function ProblemCard({ problem: { reason, status }, children }: ProblemCardProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Card role="alert">
            <Row
                icon={reason === 'unreachable' ? 'offline' : 'alert'}
                iconTone={reason === 'stopped' ? 'muted' : 'danger'}
                title={t(`assistant.problems.${reason}.title`)}
                detail={t(`assistant.problems.${reason}.hint`, { status })}
                lines={4}
            />
            {children}
        </Card>
    );
}
