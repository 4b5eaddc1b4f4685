import type { Download } from '../../core/downloads/download';
import type { Choices, Offer } from '../../runtime/downloads/offers';
import { notice } from '../notice/slice';
import type { Thunk } from '../types';

/** Gives the download's id. `showList` is null where the list is in view already. */
export function acceptOffer(offer: Offer, choices: Choices, showList: (() => void) | null): Thunk<Promise<string>> {
    return async (dispatch, _, { runtime, t }) => {
        const id = await runtime.downloadOffers.accept(offer, choices);
        const download = runtime.downloads.find(id);
        if (download && showList) {
            const text = t('downloads.added', {
                name: download.fileName,
                state: t(`downloads.state.${download.state}`),
            });
            dispatch(notice.actions.shown({ text, action: { label: t('downloads.view'), run: showList } }));
        }
        return id;
    };
}

export function openDownload({ folderUri, fileUri, fileName }: Download): Thunk<Promise<void>> {
    return async (dispatch, _, { services, t }) => {
        const outcome = fileUri ? await services.files.open(folderUri, { uri: fileUri, name: fileName }) : 'missing';
        if (outcome !== 'opened') {
            dispatch(notice.actions.shown({ text: t(`downloads.cannotOpen.${outcome}`) }));
        }
    };
}

export function openWhenDone(id: string): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime }) => {
        const download = await runtime.downloads.settled(id);
        await (download?.state === 'done' && dispatch(openDownload(download)));
    };
}

/** The entry stays if its file cannot be deleted. */
export function deleteWithFile({ id, folderUri, fileUri, fileName }: Download): Thunk<Promise<void>> {
    return async (_, __, { runtime, services }) => {
        await (fileUri && services.files.remove(folderUri, { uri: fileUri, name: fileName }));
        await runtime.downloads.remove(id);
    };
}
