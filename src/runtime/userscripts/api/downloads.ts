import * as v from 'valibot';
import type { Downloads } from '../../downloads/downloads';
import type { Run, Runs } from '../runs';
import type { HostAccess } from './access';
import { Destination, RequestHeaders } from './requests';

const Request = v.object({ id: v.number(), url: Destination, name: v.string(), headers: RequestHeaders });

/** GM_download. A download goes on when its page has gone; only the script can stop it, or the user. */
export function serveDownloads(runs: Runs, access: HostAccess, downloads: Downloads): void {
    const unfinished = new WeakMap<Run, Map<number, Promise<string>>>();

    runs.handle('download', ['download'], Request, async ({ id, ...request }, run) => {
        const ofRun = unfinished.get(run) ?? new Map<number, Promise<string>>();
        const starting = access
            .require(run, request.url)
            .then(() => downloads.start({ ...request, pageUrl: run.url, incognito: run.sender.page.incognito }));
        unfinished.set(run, ofRun.set(id, starting));

        const downloadId = await starting;
        const unwatch = downloads.activity.watch(({ [downloadId]: activity }) => {
            if (activity) {
                const total = activity.totalBytes ?? 0;
                const progress = { id, loaded: activity.receivedBytes, total, lengthComputable: total > 0 };
                runs.push(each => each === run, 'downloaded', progress);
            }
        });
        const ended = await downloads.settled(downloadId);
        unwatch();
        ofRun.delete(id);
        return ended?.state === 'done';
    });
    runs.handle('stopDownload', ['download'], v.number(), async (id, run) => {
        const downloadId = await unfinished.get(run)?.get(id);
        await (downloadId && downloads.remove(downloadId));
    });
}
