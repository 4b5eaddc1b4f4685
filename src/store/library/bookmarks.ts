import uuid from 'react-native-uuid';
import { displayOrigin } from '../../core/address/display';
import { type Bookmark, outline, positionAt } from '../../core/library/bookmark';
import { keptUrl } from '../../core/library/page';
import { notice } from '../notice/slice';
import { selectShownUrl } from '../pages/selectors';
import { selectActiveTab } from '../tabs/selectors';
import type { State, Thunk } from '../types';

/** The address that a bookmark of the page in view would have, or null if it can have none. */
export function selectBookmarkableUrl(state: State): string | null {
    return keptUrl(selectShownUrl(state));
}

/** Adds a bookmark, or a folder if there is no address. Gives its id. */
export function addBookmark(given: Pick<Bookmark, 'parentId' | 'title' | 'url'>): Thunk<Promise<string>> {
    return async (_dispatch, _getState, { storage, services }) => {
        const [id, now] = [uuid.v4(), services.clock.now()];
        const stamps = { position: positionAt(now), createdAt: now, updatedAt: now };
        await storage.bookmarks.put([{ id, ...given, isFolder: given.url === null, ...stamps }]);
        return id;
    };
}

/** Bookmarks the page in view. If it has a bookmark already, that goes to `edit`. */
export function bookmarkPage(edit: (id: string) => void): Thunk<Promise<void>> {
    return async (dispatch, getState, { storage, t }) => {
        const url = selectBookmarkableUrl(getState());
        const tab = selectActiveTab(getState());
        if (url === null || !tab) {
            return;
        }
        const existing = await storage.bookmarks.withUrl(url);
        if (existing) {
            edit(existing.id);
            return;
        }
        // Under an error, the tab's title is still that of the page before.
        const title = (keptUrl(tab.url) === url && tab.title) || displayOrigin(url);
        const id = await dispatch(addBookmark({ parentId: null, title, url }));
        const action = { label: t('common.edit'), run: () => edit(id) };
        dispatch(notice.actions.shown({ text: t('bookmarks.added'), action }));
    };
}

/** Brings back what was deleted with `top`: to the top level, if its folder has gone meanwhile. */
function restore(top: Bookmark, removed: Bookmark[], removedAt: number): Thunk<Promise<void>> {
    return async (_dispatch, _getState, { storage, services }) => {
        const parentId = (await storage.bookmarks.get(top.parentId))?.id ?? null;
        const tree = outline(removed.map(each => (each === top ? { ...top, parentId: null } : each)));
        await storage.bookmarks.put(
            Array.from(tree, ({ bookmark, depth }) => ({
                ...bookmark,
                parentId: depth === 0 ? parentId : bookmark.parentId,
                // Later than its tombstone, which another device may have by now.
                updatedAt: Math.max(services.clock.now(), removedAt + 1, bookmark.updatedAt + 2),
            })),
        );
    };
}

export function deleteBookmark(id: string): Thunk<Promise<void>> {
    return async (dispatch, _, { storage, services, t }) => {
        const now = services.clock.now();
        const removed = await storage.bookmarks.remove(id, now);
        const top = removed.find(each => each.id === id);
        if (top) {
            const count = removed.filter(each => !each.isFolder).length;
            const text = top.isFolder ? t('bookmarks.folderDeleted', { count }) : t('bookmarks.deleted');
            const action = { label: t('common.undo'), run: () => dispatch(restore(top, removed, now)) };
            dispatch(notice.actions.shown({ text, action }));
        }
    };
}
