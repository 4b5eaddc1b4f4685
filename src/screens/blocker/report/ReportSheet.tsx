import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Footnote, Row, Rows, Section, Sheet, Switch } from '../../../components';
import { displayOrigin } from '../../../core/address/display';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';
import { setSiteBlocking } from '../../../store/blocker/thunks';
import { selectActiveSite } from '../../../store/settings/selectors';
import { ReportTools } from './ReportTools';
import { RequestRow } from './RequestRow';
import { Tallies } from './Tallies';
import { useRequestGroups } from './useRequestGroups';

interface ReportSheetProps {
    onClose(): void;
}

/** More would push the tools out of view. */
const HOSTS_SHOWN = 3;

function BlockedHosts({ onShowAll }: { onShowAll(): void }): ReactElement {
    const { t } = useTranslation();
    const { capabilities } = useEnvironment().runtime.web.port;
    const blocked = useRequestGroups().filter(({ verdict }) => verdict?.blocked);
    return (
        <Section
            title={t('blocker.blockedOnPage')}
            action={{ label: t('blocker.report.allRequests'), onPress: onShowAll }}>
            <Rows>
                {blocked.slice(0, HOSTS_SHOWN).map(({ key, host, requests, count }) => (
                    <RequestRow key={key} name={host} requests={requests} count={count} reach="host" />
                ))}
                {blocked.length > HOSTS_SHOWN && (
                    <Row title={t('blocker.andMore', { count: blocked.length - HOSTS_SHOWN })} onPress={onShowAll} />
                )}
                {blocked.length === 0 && (
                    <Row title={t('blocker.report.nothing')} detail={t('blocker.report.nothingHint')} />
                )}
            </Rows>
            {capabilities.blocking === 'ruleLists' && <Footnote>{t('blocker.report.estimated')}</Footnote>}
        </Section>
    );
}

/** What the blocker did on this page, with the site's own switch. */
export function ReportSheet({ onClose }: ReportSheetProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const attempt = useAttempt();
    const site = useAppSelector(selectActiveSite);
    const isOnAnywhere = useAppSelector(state => state.settings.blockingEnabled);
    const isOn = isOnAnywhere && site.settings.adblock;

    function leaveFor(screen: 'Blocker' | 'Requests'): void {
        onClose();
        navigation.navigate(screen);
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
            {isOn && <Tallies />}
            {isOn && <BlockedHosts onShowAll={() => leaveFor('Requests')} />}
            <ReportTools isBlocking={isOn} onOpenBlocker={() => leaveFor('Blocker')} />
        </Sheet>
    );
}
