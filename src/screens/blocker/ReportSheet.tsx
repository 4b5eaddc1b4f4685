import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Sheet, Switch } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { setSiteBlocking } from '../../store/blocker/thunks';
import { selectPage } from '../../store/pages/selectors';
import { selectActiveSite } from '../../store/settings/selectors';

interface ReportSheetProps {
    onClose(): void;
}

/** What the blocker did on this page, with the site's own switch. */
export function ReportSheet({ onClose }: ReportSheetProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const attempt = useAttempt();
    const site = useAppSelector(selectActiveSite);
    const isOnAnywhere = useAppSelector(state => state.settings.blockingEnabled);
    const count = useAppSelector(state => selectPage(state).blockedCount);
    const isOn = isOnAnywhere && site.settings.adblock;

    function openBlocker(): void {
        onClose();
        navigation.navigate('Blocker');
    }

    return (
        <Sheet label={t('blocker.blockedOnPage')} onClose={onClose}>
            <Card>
                <Row
                    icon={isOn ? 'shield' : 'shieldOff'}
                    iconTone={isOn ? 'accent' : 'muted'}
                    title={t(isOn ? 'blocker.isOn' : 'blocker.isOff')}
                    detail={isOnAnywhere ? displayOrigin(site.origin) : t('blocker.offEverywhere')}
                    trailing={
                        <Switch
                            label={t('blocker.siteSwitch')}
                            value={isOn}
                            disabled={!isOnAnywhere}
                            onChange={value => attempt(setSiteBlocking(value))}
                        />
                    }
                />
            </Card>
            <Card>
                <Row
                    icon="list"
                    title={t('blocker.title')}
                    detail={t('blocker.blocked', { count })}
                    onPress={openBlocker}
                />
            </Card>
        </Sheet>
    );
}
