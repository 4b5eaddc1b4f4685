import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '../../components';
import { useAppSelector } from '../../hooks/useStore';

interface BlockingStatusProps {
    trailing?: ReactNode;
    onPress?(): void;
}

/** Whether the blocker is on, and how many rules it has. */
export function BlockingStatus(props: BlockingStatusProps): ReactElement {
    const { t } = useTranslation();
    const isOn = useAppSelector(state => state.settings.blockingEnabled);
    const inUse = useAppSelector(state => state.blocker.lists).filter(list => list.enabled && list.ruleCount > 0);
    const rules = t('blocker.rules', { count: inUse.reduce((sum, list) => sum + list.ruleCount, 0) });
    return (
        <Card>
            <Row
                {...props}
                icon={isOn ? 'shield' : 'shieldOff'}
                iconTone={isOn ? 'accent' : 'muted'}
                title={t(isOn ? 'blocker.isOn' : 'blocker.isOff')}
                detail={isOn ? t('blocker.rulesFromLists', { rules, count: inUse.length }) : t('blocker.offEverywhere')}
            />
        </Card>
    );
}
