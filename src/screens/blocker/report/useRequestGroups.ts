import { useEffect, useState } from 'react';
import type { RequestGroup } from '../../../core/blocker/report';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector } from '../../../hooks/useStore';

/** The requests of the page in view, as they come in. */
export function useRequestGroups(): RequestGroup[] {
    const { reports } = useEnvironment().runtime;
    const tabId = useAppSelector(state => state.tabs.activeId ?? '');
    const [groups, setGroups] = useState(() => reports.groupsIn(tabId));
    useEffect(
        () => reports.events.on('counted', changedId => changedId === tabId && setGroups(reports.groupsIn(tabId))),
        [reports, tabId],
    );
    return groups;
}
