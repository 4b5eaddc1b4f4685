import dayjs from 'dayjs';
import uuid from 'react-native-uuid';
import { decodeText } from '../../core/decodeText';
import { type ImportCounts, planImport } from '../../core/library/planImport';
import { readBookmarksFile } from '../../core/library/readBookmarksFile';
import { writeBookmarksFile } from '../../core/library/writeBookmarksFile';
import { runInSlices } from '../../runtime/slices';
import { notice } from '../notice/slice';
import type { Thunk } from '../types';

export type ImportOutcome = ImportCounts | 'tooLarge' | 'archive' | 'notBookmarks';

/** Browsers put each bookmark's icon in the file, so ten thousand can come to 15 MB. */
export const IMPORT_LIMIT_MB = 50;
const ZIP_SIGNATURE = 'UEsDB';

/** Has the user pick a file, and imports it. Null if they pick none. */
export function importBookmarks(): Thunk<Promise<ImportOutcome | null>> {
    return async (_dispatch, _getState, { storage, services }) => {
        const file = await services.documents.pick(IMPORT_LIMIT_MB * 1_000_000);
        if (typeof file === 'string') {
            return file === 'cancelled' ? null : file;
        }
        if (file.base64.startsWith(ZIP_SIGNATURE)) {
            return 'archive';
        }
        const html = await runInSlices(decodeText(file.base64), services);
        const entries = await runInSlices(readBookmarksFile(html), services);
        if (entries === null) {
            return 'notBookmarks';
        }
        const planning = planImport(entries, await storage.bookmarks.all(), services.clock.now(), () => uuid.v4());
        const { additions, counts } = await runInSlices(planning, services);
        await storage.bookmarks.put(additions);
        return counts;
    };
}

export function exportBookmarks(): Thunk<Promise<void>> {
    return async (dispatch, _, { storage, services, t }) => {
        const html = await runInSlices(writeBookmarksFile(await storage.bookmarks.all()), services);
        const name = `bookmarks-${dayjs(services.clock.now()).format('YYYY-MM-DD')}.html`;
        if (await services.documents.save(name, 'text/html', html)) {
            dispatch(notice.actions.shown({ text: t('bookmarks.exported') }));
        }
    };
}
