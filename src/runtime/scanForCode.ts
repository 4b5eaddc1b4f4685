import { readQrCode } from '../core/readQrCode';
import type { FrameSource } from '../services/camera';
import type { Unsubscribe } from '../services/subscription';
import type { Scheduler } from '../services/time';

/** Leaves most of the thread's time to touches and to the pages that are loading. */
const REST_MS = 80;

/** Reads frames until one has a code. Those that arrive while it is busy are never asked for. */
export function scanForCode(source: FrameSource, scheduler: Scheduler, onCode: (text: string) => void): Unsubscribe {
    let isStopped = false;

    async function readNext(): Promise<void> {
        const frame = await source.nextFrame();
        if (isStopped) {
            return;
        }
        const text = readQrCode(frame);
        if (text) {
            onCode(text);
        } else {
            scheduler.after(REST_MS, () => isStopped || readNext());
        }
    }

    void readNext();
    return () => (isStopped = true);
}
