import { isMadeByPage, isWanted } from '../../core/downloads/download';
import { type Notice, notice } from '../notice/slice';
import type { Wiring } from '../types';
import { downloadActivity, downloadList, downloadOffers } from './slice';
import { openDownload } from './thunks';
import { failureText, ongoingWorkOf } from './wording';

function announce({ runtime, dispatch, t }: Wiring): void {
    const { downloads, downloadOffers: offers } = runtime;
    const show = (text: string, action?: Notice['action']): unknown => dispatch(notice.actions.shown({ text, action }));

    downloads.events.on('ended', download => {
        const { id, url, error, fileName: name } = download;
        if (error) {
            const retry = { label: t('common.retry'), run: () => downloads.resume(id) };
            show(t('downloads.failed', { name, reason: failureText(error, t) }), isMadeByPage(url) ? undefined : retry);
        } else {
            show(t('downloads.finished', { name }), {
                label: t('common.open'),
                run: () => dispatch(openDownload(download)),
            });
        }
    });
    downloads.events.on('abandoned', count => show(t('downloads.abandoned', { count })));
    offers.events.on('formLost', () => show(t('downloads.form.lost')));
    offers.events.on('silenced', () => show(t('downloads.silenced')));
}

/** Waiting downloads keep the hold too, since Android lets none begin while the app is out of view. */
function holdInBackground({ runtime: { downloads }, services, t }: Wiring): void {
    const { background, logger, shell } = services;
    let shown = 'null';

    function update(): void {
        const wanted = downloads.all.value.filter(isWanted);
        const work = wanted.length > 0 ? ongoingWorkOf(wanted, downloads.activity.value, t) : null;
        if (JSON.stringify(work) !== shown) {
            shown = JSON.stringify(work);
            (work ? background.hold(work) : background.release()).catch(error =>
                logger.error('The download notification could not be changed', error),
            );
        }
    }

    downloads.all.watch(update);
    downloads.activity.watch(update);
    // The system may have ended the hold in the meantime.
    shell.onForegroundChange(inForeground => {
        if (inForeground && shown !== 'null') {
            shown = '';
            update();
        }
    });
}

export function wireDownloads(wiring: Wiring): void {
    const { runtime, dispatch } = wiring;
    downloadList.follow(runtime.downloads.all, dispatch);
    downloadActivity.follow(runtime.downloads.activity, dispatch);
    downloadOffers.follow(runtime.downloadOffers.all, dispatch);
    announce(wiring);
    holdInBackground(wiring);
}
