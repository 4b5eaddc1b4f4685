import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard, LongList, Screen, SearchField, Segments } from '../../../components';
import { displayOrigin } from '../../../core/address/display';
import type { Reach } from '../../../core/blocker/quickRules';
import type { JudgedRequest, RequestGroup } from '../../../core/blocker/report';
import { useAppSelector } from '../../../hooks/useStore';
import { selectActiveSite } from '../../../store/settings/selectors';
import { RequestRow } from './RequestRow';
import { useRequestGroups } from './useRequestGroups';

interface Entry {
    id: string;
    name: string;
    requests: JudgedRequest[];
    count?: number;
}

const REACHES: Reach[] = ['host', 'path'];
const BEFORE_HOST = /^\w+:\/\/([^/]*@)?/;

function entriesOf({ key, host, requests, count }: RequestGroup, reach: Reach): Entry[] {
    return reach === 'host'
        ? [{ id: key, name: host, requests, count }]
        : requests.map((request, i) => ({
              id: `${i} ${key}`,
              name: request.url.replace(BEFORE_HOST, ''),
              requests: [request],
          }));
}

/** All that the page in view has asked for, blocked or not, by host or by address. */
export function RequestsScreen(): ReactElement {
    const { t } = useTranslation();
    const { origin } = useAppSelector(selectActiveSite);
    const groups = useRequestGroups();
    const [reach, setReach] = useState<Reach>('host');
    const [query, setQuery] = useState('');
    const sought = query.trim().toLowerCase();
    const entries = groups
        .flatMap(group => entriesOf(group, reach))
        .filter(({ name }) => name.toLowerCase().includes(sought));
    const lack = groups.length === 0 ? 'noRequests' : 'noMatches';
    return (
        <Screen scrolls={false} title={t('blocker.report.allRequests')} subtitle={displayOrigin(origin)}>
            <Segments<Reach>
                label={t('blocker.report.listBy')}
                options={REACHES}
                value={reach}
                labelOf={option => t(`blocker.report.by.${option}`)}
                onChange={setReach}
            />
            <SearchField label={t('blocker.report.search')} value={query} onChange={setQuery} />
            {entries.length === 0 ? (
                <EmptyCard icon="search" title={t(`blocker.report.${lack}`)} hint={t(`blocker.report.${lack}Hint`)} />
            ) : (
                <LongList
                    items={entries}
                    keyExtractor={({ id }) => id}
                    sectionOf={({ requests }) =>
                        t(requests[0].verdict?.blocked ? 'blocker.report.blocked' : 'blocker.report.allowed')
                    }
                    renderRow={entry => <RequestRow {...entry} reach={reach} />}
                />
            )}
        </Screen>
    );
}
