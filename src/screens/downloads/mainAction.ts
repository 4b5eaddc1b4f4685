import type { TFunction } from 'i18next';
import type { IconName } from '../../constants/icons';
import { type Download, isMadeByPage, isWanted } from '../../core/downloads/download';
import { openDownload } from '../../store/downloads/thunks';
import type { Thunk } from '../../store/types';

interface MainAction {
    title: string;
    icon: IconName;
    run: Thunk<unknown>;
}

/** Null for a page's own file that is not saved yet, which can be neither paused nor retried. */
export function mainActionOf(download: Download, t: TFunction): MainAction | null {
    const { id, state, url } = download;
    if (state === 'done') {
        return { title: t('common.open'), icon: 'external', run: openDownload(download) };
    }
    if (isMadeByPage(url)) {
        return null;
    }
    if (isWanted(download)) {
        return { title: t('downloads.pause'), icon: 'pause', run: (_, __, { runtime }) => runtime.downloads.pause(id) };
    }
    const run: Thunk<unknown> = (_, __, { runtime }) => runtime.downloads.resume(id);
    return state === 'paused'
        ? { title: t('downloads.resume'), icon: 'play', run }
        : { title: t('common.retry'), icon: 'reload', run };
}
