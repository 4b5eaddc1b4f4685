import { pages } from '../pages/slice';
import type { Wiring } from '../types';
import { customRules, diagnosis, fetching, filterLists, weeklyCount } from './slice';

export function wireBlocker({ runtime, dispatch }: Wiring): void {
    filterLists.follow(runtime.lists.all, dispatch);
    fetching.follow(runtime.lists.fetching, dispatch);
    customRules.follow(runtime.customRules, dispatch);
    diagnosis.follow(runtime.troubleshooter, dispatch);
    weeklyCount.follow(runtime.weeklyCount, dispatch);
    runtime.reports.events.on('counted', (tabId, blockedCount) =>
        dispatch(pages.actions.changed({ tabId, blockedCount })),
    );
}
