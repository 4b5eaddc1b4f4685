import type { ClearReach } from '../../core/library/history';
import { type ClearScope, type DataKind, isOfSite, SITE_DATA_KINDS } from '../../core/privacy/dataKinds';
import { notice } from '../notice/slice';
import { selectGroups, selectShownIds, selectTabs, selectTabsOfKind } from '../tabs/selectors';
import { tabGroups } from '../tabs/slice';
import { closeTabs, wakeTab } from '../tabs/thunks';
import type { Environment, Thunk } from '../types';

interface Clearing extends ClearScope {
    kinds: readonly DataKind[];
    reach: ClearReach;
}

const UNMOUNT_WAIT_MS = 3000;

/** The history, and all else that tells of visits. */
export async function eraseHistory(environment: Environment, scope: ClearScope, reach: ClearReach): Promise<void> {
    const { runtime, storage } = environment;
    await Promise.all([
        !scope.since && scope.site === undefined && storage.file.deleteFilesSetAside(),
        runtime.visits.clear(scope, reach),
        runtime.keepsakes.forgetAll(),
        runtime.userscripts.hosts.forgetContacts(),
    ]);
}

/** One kind that cannot be cleared does not spare the others. */
async function erase(environment: Environment, { kinds, reach, ...scope }: Clearing): Promise<void> {
    const { runtime } = environment;
    const { since, site } = scope;
    const { commands } = runtime.web.port;
    const siteData = SITE_DATA_KINDS.filter(kind => kinds.includes(kind));
    const erasers: Partial<Record<DataKind, () => Promise<unknown>>> = {
        history: () => eraseHistory(environment, scope, reach),
        downloads: () => runtime.downloads.clear({ from: since, site }),
        chats: () => runtime.assistant.chats.clear(scope),
        siteSettings: () => runtime.sites.clear(scope),
        counts: () => runtime.weeklyCount.clear(since),
    };
    const jobs = [
        ...kinds.map(kind => erasers[kind]?.()),
        siteData.length > 0 && (site === undefined ? commands.clearData(siteData) : commands.clearSiteData(site)),
    ];
    await Promise.allSettled(jobs);
    await Promise.all(jobs);
}

/** A group's name tells what its tabs were about. */
function dropEmptyGroups(isConcerned: (groupId: string) => boolean): Thunk {
    return (dispatch, getState) => {
        const inUse = new Set(selectTabs(getState()).map(tab => tab.groupId));
        const ids = selectGroups(getState()).map(group => group.id);
        dispatch(tabGroups.actions.removed(ids.filter(id => !inUse.has(id) && isConcerned(id))));
    };
}

/** The pages concerned are ended first: each has a history of its own, and could store again what it remembers. */
export function clearData(clearing: Clearing): Thunk<Promise<void>> {
    return async (dispatch, getState, environment) => {
        const { runtime, services, t } = environment;
        const { kinds, since = 0, site } = clearing;
        const concerned = selectTabsOfKind(getState(), false).filter(tab => isOfSite(tab.url, site));
        if (kinds.includes('tabs')) {
            const shownIds = selectShownIds(getState());
            const recent = concerned.filter(tab => tab.lastActive >= since || shownIds.includes(tab.id));
            await dispatch(closeTabs(recent.map(tab => tab.id)));
            dispatch(dropEmptyGroups(id => (!since && site === undefined) || recent.some(tab => tab.groupId === id)));
        }
        if (endsPages(kinds)) {
            concerned.forEach(tab => runtime.web.pages.release(tab.id));
        }
        await new Promise<void>(resolve => {
            services.scheduler.after(UNMOUNT_WAIT_MS, resolve);
            void runtime.web.pages.whenReleasedAreGone().then(resolve);
        });
        try {
            await erase(environment, clearing);
        } finally {
            await Promise.all(selectShownIds(getState()).map(id => dispatch(wakeTab(id))));
        }
        dispatch(notice.actions.shown({ text: t('privacy.clear.done') }));
    };
}

export function endsPages(kinds: readonly DataKind[]): boolean {
    return kinds.some(kind => kind === 'history' || kind === 'storage' || kind === 'cookies');
}

/** A phone ends an app without warning. So this is done at the next launch, before any tab is restored. */
export function clearAfterExit(): Thunk<Promise<void>> {
    return async (_, getState, environment) => {
        const { tabs } = environment.storage;
        const kinds = getState().settings.clearOnExit;
        await Promise.all([kinds.includes('tabs') && tabs.clear(), erase(environment, { kinds, reach: 'device' })]);
    };
}
