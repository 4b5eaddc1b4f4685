import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { BlockingStatus } from './BlockingStatus';

/** How much was blocked this week. Until something has been, it shows how the blocker stands. */
export function WeeklyCountCard(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { weeklyCount } = useEnvironment().runtime;
    const count = useAppSelector(state => state.blocker.weeklyCount);
    const isOn = useAppSelector(state => state.settings.blockingEnabled);
    const open = (): void => navigation.navigate('Blocker');

    useEffect(() => {
        void weeklyCount.refresh();
    }, [weeklyCount]);

    return isOn && count ? (
        <Card>
            <Row
                icon="shield"
                iconTone="accent"
                title={t('blocker.weeklyCount', { count })}
                detail={t('blocker.weeklyHint')}
                onPress={open}
            />
        </Card>
    ) : (
        <BlockingStatus onPress={open} />
    );
}
