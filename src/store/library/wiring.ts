import { selectPage } from '../pages/selectors';
import { pages } from '../pages/slice';
import type { Wiring } from '../types';

/** An icon is fetched once its page has named it and the visit is recorded, which can happen in either order. */
export function wireLibrary({ runtime, services, getState, listen }: Wiring): void {
    function offerIcon(tabId: string): void {
        const page = runtime.web.pages.get(tabId);
        const { iconUrl } = selectPage(getState(), tabId);
        if (page && iconUrl !== null) {
            runtime.siteIcons.offer(page, iconUrl).catch(error => services.logger.error('An icon was not kept', error));
        }
    }

    runtime.visits.events.on('recorded', page => offerIcon(page.tabId));
    listen({
        actionCreator: pages.actions.changed,
        effect({ payload: { tabId, iconUrl } }, { getOriginalState }) {
            if (iconUrl && selectPage(getOriginalState(), tabId).iconUrl === null) {
                offerIcon(tabId);
            }
        },
    });
}
