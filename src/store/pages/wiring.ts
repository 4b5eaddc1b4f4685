import * as v from 'valibot';
import { BLANK_URL } from '../../core/address/url';
import type { Wiring } from '../types';
import { pages, type PageState, prompts, views } from './slice';

const FIRST_PROGRESS = 0.1;
const IconUrl = v.pipe(v.string(), v.maxLength(32_768), v.regex(/^(https?:\/\/|data:image\/)/));

export function wirePages({ runtime, dispatch }: Wiring): void {
    const { port, navigator, bridge, pages: live } = runtime.web;
    const change = (tabId: string, changes: Partial<PageState>): void => {
        if (live.get(tabId) || changes.failure) {
            dispatch(pages.actions.changed({ tabId, ...changes }));
        }
    };

    views.follow(live.slots, dispatch);
    prompts.follow(runtime.prompts, dispatch);

    navigator.events.on('requested', (tabId, url) =>
        change(tabId, { requestedUrl: url === BLANK_URL ? null : url, progress: FIRST_PROGRESS }),
    );
    navigator.events.on('failed', (tabId, failure) => change(tabId, { failure, requestedUrl: null, progress: 1 }));
    live.events.on('committed', ({ tabId }) =>
        change(tabId, { failure: null, requestedUrl: null, iconUrl: null, withheldPopup: null }),
    );
    live.events.on('released', ({ tabId }) => dispatch(pages.actions.released(tabId)));
    port.on('historyChanged', ({ tabId, canGoBack, canGoForward }) => change(tabId, { canGoBack, canGoForward }));
    port.on('progressed', ({ tabId, progress }) =>
        change(tabId, { progress, ...(progress >= 1 && { requestedUrl: null }) }),
    );
    bridge.handle(
        'page.icon',
        IconUrl,
        (iconUrl, { page, isMainFrame }) => isMainFrame && change(page.tabId, { iconUrl }),
    );
}
