import { isAnyOf } from '@reduxjs/toolkit';
import { isWebUrl, NEW_TAB_URL } from '../../core/address/url';
import { type AwakeTab, tabsToSleep } from '../../core/tabs/sleep';
import type { LivePage } from '../../runtime/pages/livePage';
import { attempt } from '../notice/thunks';
import { selectPage } from '../pages/selectors';
import { pages } from '../pages/slice';
import type { Wiring } from '../types';
import { selectShownIds, selectTab } from './selectors';
import { tabs } from './slice';
import { wakeTab } from './thunks';

/** Takes the web view from each tab that has long gone unused and would lose nothing by it. */
export function putIdleTabsToSleep({ runtime, dispatch, getState, listen }: Wiring): void {
    const { web, activity, keepsakes } = runtime;

    /** A pop-up that waits to be judged has no tab yet, and is left alone. */
    function describe(page: LivePage): AwakeTab[] {
        const state = getState();
        const tab = selectTab(state, page.tabId);
        if (!tab) {
            return [];
        }
        const canBeLoadedAgain = isWebUrl(tab.url) || tab.url === NEW_TAB_URL;
        const mustStay =
            !canBeLoadedAgain ||
            selectShownIds(state).includes(tab.id) ||
            selectPage(state, tab.id).requestedUrl !== null ||
            activity.isBusy(page);
        return [{ id: tab.id, lastActive: tab.lastActive, mustStay }];
    }

    const idleIds = (): string[] => tabsToSleep(web.pages.all().flatMap(describe));

    async function putToSleep(id: string): Promise<void> {
        await keepsakes.renew(id, 'state');
        // The user may have come back to it meanwhile.
        if (idleIds().includes(id)) {
            web.pages.release(id);
        }
    }

    function review(): void {
        idleIds().forEach(id => dispatch(attempt(() => putToSleep(id))));
    }

    listen({ matcher: isAnyOf(tabs.actions.activated, tabs.actions.added, tabs.actions.closed), effect: review });
    web.port.on('progressed', ({ progress }) => progress >= 1 && review());
    activity.events.on('ended', review);
}

/** The system ends renderers to free memory. Where nobody was looking, that is no error: the tab has gone to sleep. */
export function outliveRenderers({ runtime, services, dispatch, getState }: Wiring): void {
    let inForeground = true;

    runtime.web.navigator.events.on('failed', (tabId, { reason }) => {
        const isWatched = inForeground && selectShownIds(getState()).includes(tabId);
        if (reason === 'crashed' && (!isWatched || selectTab(getState(), tabId)?.url === NEW_TAB_URL)) {
            dispatch(pages.actions.released(tabId));
        }
    });
    services.shell.onForegroundChange(isBack => {
        inForeground = isBack;
        selectShownIds(getState())
            .filter(id => isBack && !selectPage(getState(), id).failure)
            .forEach(id => dispatch(attempt(wakeTab(id))));
    });
}
