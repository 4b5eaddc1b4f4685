import { hostOf, isLocalHost, originOf, siteOf } from '../../core/address/url';
import type { RuleChange } from '../../core/blocker/quickRules';
import { notice } from '../notice/slice';
import { attempt } from '../notice/thunks';
import { overlay } from '../overlay/slice';
import { reload } from '../pages/thunks';
import { selectActiveSite } from '../settings/selectors';
import type { Thunk } from '../types';

/** The page is reloaded, since what it has loaded or been refused cannot be undone. */
export function setSiteBlocking(adblock: boolean): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        const { origin, incognito } = selectActiveSite(getState());
        await runtime.sites.change(origin, incognito, { adblock });
        await runtime.web.setup.applyToAll();
        await dispatch(reload());
    };
}

/** People type `example.com` for a site that is at `www.example.com`, so a bare name allows both. */
export function allowSite(url: string): Thunk<Promise<void>> {
    return async (_dispatch, _getState, { runtime }) => {
        const [origin, host] = [originOf(url), hostOf(url)];
        await runtime.sites.change(origin, false, { adblock: false });
        if (siteOf(host) === host && /[a-z]$/.test(host) && !isLocalHost(host)) {
            await runtime.sites.change(origin.replace('://', '://www.'), false, { adblock: false });
        }
    };
}

export function updateLists(): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime, t }) => {
        const count = await runtime.lists.updateAll();
        dispatch(
            notice.actions.shown({ text: count > 0 ? t('blocker.notUpdated', { count }) : t('blocker.upToDate') }),
        );
    };
}

/** Changes the user's rules for the page in view, reloads it, and offers to take the change back. */
export function changeRules(change: RuleChange, announcement: string): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime, t }) => {
        const tabId = getState().tabs.activeId;

        async function apply(step: RuleChange): Promise<void> {
            await runtime.customRules.change(step);
            await runtime.blocker.settled();
            await (tabId && runtime.web.port.commands.reload(tabId));
        }

        await apply(change);
        const undo = (): unknown => dispatch(attempt(() => apply({ add: change.remove, remove: change.add })));
        dispatch(notice.actions.shown({ text: announcement, action: { label: t('common.undo'), run: undo } }));
    };
}

export function startTroubleshooting(): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        const page = runtime.web.pages.get(getState().tabs.activeId ?? '');
        dispatch(overlay.actions.closed());
        await (page && runtime.troubleshooter.start(page));
    };
}
