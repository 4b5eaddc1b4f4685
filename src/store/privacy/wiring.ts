import type { Visit } from '../../runtime/pages/livePage';
import { pages } from '../pages/slice';
import type { Wiring } from '../types';

/** Of the pop-ups that no tap led to, only a document's first is offered, so that a page cannot pester. */
export function wirePrivacy({ runtime: { web }, dispatch }: Wiring): void {
    const offered = new WeakSet<Visit>();
    web.popups.events.on('withheld', ({ openerId, openerUrl, hasGesture }, url) => {
        const visit = web.pages.get(openerId)?.current;
        if (visit?.url === openerUrl && (hasGesture || !offered.has(visit))) {
            offered.add(visit);
            dispatch(pages.actions.changed({ tabId: openerId, withheldPopup: url }));
        }
    });
}
