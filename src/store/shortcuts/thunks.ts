import { displayOrigin, displayUrl } from '../../core/address/display';
import { type Shortcut, SHORTCUT_LIMIT } from '../../core/settings';
import { notice } from '../notice/slice';
import { selectActiveTab } from '../tabs/selectors';
import type { Thunk } from '../types';

/** Adds a tile to the new tab page, or puts it in the place of `old`. Gives the reason if it cannot. */
export function saveShortcut(given: Shortcut, old?: Shortcut): Thunk<Promise<string | null>> {
    return async (_, getState, { runtime, t }) => {
        const tiles = getState().settings.newTabTiles;
        const url = displayUrl(given.url);
        if (url !== old?.url && tiles.some(tile => tile.url === url)) {
            return t('customise.shortcut.duplicate');
        }
        if (!old && tiles.length >= SHORTCUT_LIMIT) {
            return t('customise.shortcut.full', { count: SHORTCUT_LIMIT });
        }
        const shortcut = { url, title: given.title.trim() || displayOrigin(url).replace(/^www\./, '') };
        const newTabTiles = old ? tiles.map(tile => (tile.url === old.url ? shortcut : tile)) : [...tiles, shortcut];
        await runtime.settings.change({ newTabTiles });
        return null;
    };
}

export function addShortcutToPage(): Thunk<Promise<void>> {
    return async (dispatch, getState, { t }) => {
        const tab = selectActiveTab(getState());
        if (tab) {
            const refusal = await dispatch(saveShortcut(tab));
            dispatch(notice.actions.shown({ text: refusal ?? t('customise.shortcut.added') }));
        }
    };
}

export function removeShortcut(url: string): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime, t }) => {
        const before = getState().settings.newTabTiles;
        const place = before.findIndex(tile => tile.url === url);
        const others = (): Shortcut[] => getState().settings.newTabTiles.filter(tile => tile.url !== url);

        function putBack(): Promise<void> {
            const tiles = [...others().slice(0, place), before[place], ...others().slice(place)];
            return runtime.settings.change({ newTabTiles: tiles.slice(0, SHORTCUT_LIMIT) });
        }

        if (place >= 0) {
            await runtime.settings.change({ newTabTiles: others() });
            const action = { label: t('common.undo'), run: putBack };
            dispatch(notice.actions.shown({ text: t('customise.shortcut.removed'), action }));
        }
    };
}
