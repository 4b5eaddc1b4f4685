import { pages } from '../pages/slice';
import type { Wiring } from '../types';
import { filterLists } from './slice';

export function wireBlocker({ runtime, dispatch }: Wiring): void {
    filterLists.follow(runtime.lists.all, dispatch);
    runtime.reports.events.on('counted', (tabId, blockedCount) =>
        dispatch(pages.actions.changed({ tabId, blockedCount })),
    );
}
